import { normalizeName } from '../../functions/contract/csvTable';
import { readDateColumn } from '../../functions/contract/dateParser';
import { listUnique, memoizeByKey } from '../../utils/collections';
import { formatList } from '../../utils/text';
import { coversPark, getPerkTitle } from '../catalog/catalogService';
import { getLockReason } from '../passes/subscriptionService';
import { validateRedemption } from '../perks/redemptionService';
import { listEntryKeys } from '../records/ledgerService';
import { RuleError } from '../records/ruleError';
import { isRedemption } from '../visits/historyService';
import {
  getDefaultEntrySaving,
  getTierParkingSaving,
  hasParkingSaving,
  isParkingPerk,
} from '../visits/savingService';
import { validateVisit } from '../visits/visitService';
import { createParkMatcher, createPassMatcher } from './nameMatchingService';
import {
  quoteCell,
  readAmountCell,
  readCells,
  readParkingCells,
} from './spreadsheetService';

const getKey = (...parts) => parts.join(' ');

/** Adds a sheet's rows, one at a time, to a copy of the ledgers. */
export class SpreadsheetImport {
  entries = [];
  skippedRows = [];
  ledgers = {};

  savedEntryKeys = new Set();
  parkIdsByPassDay = new Map();
  parkingResortDays = new Set();

  constructor(context, { rows, columnIndexes, preferredPassId }) {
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
      this.indexEntry(entry);
      listEntryKeys(entry).forEach(key => this.savedEntryKeys.add(key));
    });
  }

  indexEntry(entry) {
    const { pass } = this.ledgers[entry.passId];
    if (hasParkingSaving(this.catalog, entry)) {
      this.parkingResortDays.add(getKey(pass.resortId, entry.date));
    }
    if (!isRedemption(entry)) {
      const parkIds = listUnique([
        ...this.listLoggedParkIds(pass, entry.date),
        ...entry.parkIds,
      ]);
      this.parkIdsByPassDay.set(getKey(pass.id, entry.date), parkIds);
    }
  }

  listLoggedParkIds(pass, date) {
    return this.parkIdsByPassDay.get(getKey(pass.id, date)) ?? [];
  }

  isParkingCounted(pass, date) {
    return this.parkingResortDays.has(getKey(pass.resortId, date));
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
    // A fee may be what the user paid, so it saves no more than the tier does.
    const tierSaving = getTierParkingSaving(catalog, pass.tierId, date);
    const parkingCents =
      parking.isUsed && !this.isParkingCounted(pass, date)
        ? (parking.cents ??
          Math.min(parking.feeCents ?? tierSaving, tierSaving))
        : 0;
    return validateVisit(catalog, pass, {
      id,
      passId: pass.id,
      date,
      parkIds,
      entrySavingCents:
        readAmountCell(texts, 'saving') ??
        getDefaultEntrySaving(
          catalog,
          pass,
          parkIds,
          this.listLoggedParkIds(pass, date),
        ),
      extraSavingCents:
        parkingCents + (readAmountCell(texts, 'otherSaving') ?? 0),
      parkingUsed: parking.isUsed,
      parkingCents,
      note: texts.note,
    });
  }

  readRedemption(id, texts, date) {
    const { catalog } = this;
    const title = normalizeName(texts.perk);
    const findPerk = pass =>
      catalog.perks[
        catalog.tiers[pass.tierId]?.perkIds.find(
          perkId => normalizeName(getPerkTitle(catalog, perkId)) === title,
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

    const defaultCents =
      isParkingPerk(catalog, perk.id) && this.isParkingCounted(pass, date)
        ? 0
        : perk.defaultSavingCents;
    const savingCents = readAmountCell(texts, 'saving') ?? defaultCents;
    return validateRedemption(catalog, this.ledgers[pass.id], {
      id,
      passId: pass.id,
      perkId: perk.id,
      date,
      savingCents,
    });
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
      this.indexEntry(entry);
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
