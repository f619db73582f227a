import { normalizeName } from '../../functions/contract/csvTable';
import { readDateColumn } from '../../functions/contract/dateParser';
import { listUnique, memoizeByKey } from '../../utils/collections';
import { formatList } from '../../utils/text';
import { coversPark } from '../catalog/catalogService';
import { getLockReason } from '../passes/subscriptionService';
import { getPerkTitle } from '../perks/perkService';
import { assertUsesLeft } from '../perks/redemptionService';
import { isRedemption } from '../records/activityService';
import { RuleError } from '../records/ruleError';
import { createVisit, validateVisit } from '../visits/visitService';
import { createParkMatcher, createPassMatcher } from './nameMatchingService';
import {
  quoteCell,
  readAmountCell,
  readCells,
  readParkingCells,
} from './spreadsheetService';

const listEntryKeys = ({ passId, date, parkIds, perkId }) =>
  (parkIds ?? [perkId]).map(id => `${passId} ${date} ${id}`);

/** Adds a sheet's rows, one at a time, to a copy of the ledgers. */
export class SpreadsheetImport {
  entries = [];
  skippedRows = [];
  ledgers = {};

  savedEntryKeys = new Set();

  constructor(context, { rows, columnIndexes, preferredPassId }) {
    this.context = context;
    this.catalog = context.catalog;
    this.columnIndexes = columnIndexes;
    this.datesByText = readDateColumn(
      rows.map(({ cells }) => cells[columnIndexes.date] ?? ''),
    );
    this.matchParks = createParkMatcher(context.catalog);
    this.matchPasses = createPassMatcher(context, preferredPassId);
    this.getLockReason = memoizeByKey(pass => getLockReason(context, pass));
    Object.values(context.ledgers).forEach(ledger => this.copyLedger(ledger));
  }

  copyLedger(ledger) {
    const { pass, visits, redemptions } = ledger;
    this.ledgers[pass.id] = {
      ...ledger,
      visits: [...visits],
      redemptions: [...redemptions],
    };
    [...visits, ...redemptions].forEach(entry => {
      listEntryKeys(entry).forEach(key => this.savedEntryKeys.add(key));
    });
  }

  assertImportable(pass, entry) {
    const keys = listEntryKeys({ ...entry, passId: pass.id });
    const savedKeys = keys.filter(key => this.savedEntryKeys.has(key));
    if (savedKeys.length > 0) {
      throw new RuleError(
        savedKeys.length === keys.length
          ? 'Already logged.'
          : 'One of these parks is already logged that day. Add the other to that visit in History.',
      );
    }
    if (this.getLockReason(pass)) {
      throw new RuleError(this.getLockReason(pass));
    }
  }

  readVisit(id, texts, date) {
    const { catalog } = this;
    const parkChoices = this.matchParks(texts.park);
    const findCoveredPark = (pass, parks) => {
      const coveredParks = parks.filter(park =>
        coversPark(catalog, pass.tierId, park.id),
      );
      if (coveredParks.length > 1) {
        throw new RuleError(
          `${quoteCell(texts.park)} fits both ${coveredParks[0].name} and ${coveredParks[1].name}.`,
        );
      }
      return coveredParks[0];
    };
    const pass = this.matchPasses(texts, date).find(term =>
      parkChoices.every(parks => findCoveredPark(term, parks)),
    );
    if (!pass) {
      throw new RuleError(
        `No pass of that date covers ${formatList(parkChoices.map(parks => parks[0].name))}.`,
      );
    }
    const parkIds = listUnique(
      parkChoices.map(parks => findCoveredPark(pass, parks).id),
    );
    this.assertImportable(pass, { date, parkIds });

    const parking = readParkingCells(texts);
    const entrySavingCents = readAmountCell(texts, 'saving');
    return validateVisit(
      catalog,
      pass,
      createVisit({
        id,
        passId: pass.id,
        groupId: id,
        date,
        parkIds,
        ...(entrySavingCents !== null && {
          entrySavingCents,
          entrySource: 'typed',
        }),
        extraSavingCents: readAmountCell(texts, 'otherSaving') ?? 0,
        parkingUsed: parking.isUsed,
        typedParkingCents: parking.cents ?? null,
        note: texts.note,
      }),
    );
  }

  readRedemption(id, texts, date) {
    const { catalog } = this;
    const title = normalizeName(texts.perk);
    const findPerk = pass =>
      catalog.perks[
        catalog.tiers[pass.tierId]?.perkIds.find(
          perkId =>
            normalizeName(getPerkTitle(catalog, pass, perkId)) === title,
        )
      ];
    const pass = this.matchPasses(texts, date).find(findPerk);
    if (!pass) {
      throw new RuleError(
        `No pass of that date has the perk ${quoteCell(texts.perk)}.`,
      );
    }
    const perk = findPerk(pass);
    this.assertImportable(pass, { date, perkId: perk.id });

    const typedSavingCents = readAmountCell(texts, 'saving');
    const redemption = {
      id,
      passId: pass.id,
      perkId: perk.id,
      date,
      quantity: 1,
      billCents: null,
      savingCents: typedSavingCents ?? perk.defaultSavingCents,
      typedSavingCents,
      note: '',
    };
    assertUsesLeft(this.context, this.ledgers[pass.id], redemption);
    return redemption;
  }

  readEntry(id, cells) {
    const texts = readCells(cells, this.columnIndexes);
    const { date, error } = this.datesByText.get(
      cells[this.columnIndexes.date] ?? '',
    );
    if (error) {
      throw new RuleError(error);
    }
    return texts.perk && !texts.park
      ? this.readRedemption(id, texts, date)
      : this.readVisit(id, texts, date);
  }

  /** Adds the row as an entry with this `id`, or records why it is left out. */
  addRow({ line, cells }, id) {
    try {
      const entry = this.readEntry(id, cells);
      this.ledgers[entry.passId][
        isRedemption(entry) ? 'redemptions' : 'visits'
      ].push(entry);
      this.entries.push(entry);
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      const reason =
        error.field === 'note'
          ? `The note is too long. ${error.message}`
          : error.message;
      this.skippedRows.push({ line, reason });
    }
  }

  /** The ledgers that gained an entry, by pass id. */
  getChangedLedgers() {
    const passIds = listUnique(this.entries.map(entry => entry.passId));
    return Object.fromEntries(
      passIds.map(passId => [passId, this.ledgers[passId]]),
    );
  }
}
