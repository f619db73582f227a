import { groupBy, memoizeByKey } from '../../utils/collections';
import { getPercentOf } from '../../utils/money';
import { listTerms } from '../passes/termService';
import { applyOwnPerk, isBillDiscount } from '../perks/perkService';
import { assertUsesLeft } from '../perks/redemptionService';
import { listOnDate } from '../records/activityService';
import { indexLedgers } from '../records/ledgerService';
import { countLoggedRecords } from '../records/limitService';
import { MAX_TITLE_LENGTH, RedemptionSchema } from '../records/recordSchemas';
import { validateRecord } from '../records/ruleError';
import { syncNights } from '../visits/visitService';

const getUntypedSaving = (perk, { billCents, quantity }) =>
  isBillDiscount(perk) && billCents !== null
    ? getPercentOf(billCents, perk.percentOff)
    : perk.defaultSavingCents * quantity;

/** A copy of the ledgers that takes activities in place, so that the cost of an import stays linear. */
export class LedgerDraft {
  parkedDates = new Set();
  visitBillIds = new Set();

  /** `context` is an ActionContext. */
  constructor(context) {
    this.context = context;
    this.ledgers = indexLedgers(
      Object.values(context.ledgers).map(ledger => ({
        ...ledger,
        visits: [...ledger.visits],
        redemptions: [...ledger.redemptions],
      })),
    );
    this.listGroups = memoizeByKey(date => this.listSavedGroups(date));
  }

  getGroupKey({ passId, parkIds }) {
    return `${this.ledgers[passId].pass.eventId} ${[...parkIds].sort()}`;
  }

  listSavedGroups(date) {
    const visits = Object.values(this.context.ledgers).flatMap(ledger =>
      listOnDate(ledger.visits, date),
    );
    return [...groupBy(visits, visit => visit.groupId)].map(
      ([id, members]) => ({
        id,
        key: this.getGroupKey(members[0]),
        holderIds: new Set(
          members.map(({ passId }) => this.ledgers[passId].pass.holderId),
        ),
      }),
    );
  }

  /** Different people's visits of one date and parks become one group. */
  addVisit(visit) {
    const { pass, visits } = this.ledgers[visit.passId];
    const groups = this.listGroups(visit.date);
    const key = this.getGroupKey(visit);
    let group = groups.find(
      other => other.key === key && !other.holderIds.has(pass.holderId),
    );
    if (!group) {
      group = { id: visit.groupId, key, holderIds: new Set() };
      groups.push(group);
    }
    group.holderIds.add(pass.holderId);
    if (visit.parkingUsed) {
      this.parkedDates.add(visit.date);
    }
    visits.push({ ...visit, groupId: group.id });
  }

  /** The perk with this title on any term of the pass, or else a new one without a limit. */
  findOrCreateOwnPerk({ pass, title: fullTitle, typedSavingCents, quantity }) {
    const title = fullTitle.slice(0, MAX_TITLE_LENGTH).trim();
    const term = this.ledgers[pass.id].pass;
    const savedPerk = [term, ...listTerms(this.ledgers, term)]
      .flatMap(({ ownPerks }) => ownPerks)
      .find(perk => perk.title === title);
    return (
      savedPerk ?? {
        id: this.context.createId(),
        title,
        defaultSavingCents: Math.round((typedSavingCents ?? 0) / quantity),
        usesPerPeriod: null,
        period: 'none',
      }
    );
  }

  /** `perkUse` is a RowDraft's. Throws RuleError, and then changes nothing. */
  addPerkUse(perkUse, { checksAllowance }) {
    const { pass, date, quantity, billCents, typedSavingCents, note } = perkUse;
    const perk = perkUse.perk ?? this.findOrCreateOwnPerk(perkUse);
    const redemption = validateRecord(RedemptionSchema, {
      id: this.context.createId(),
      passId: pass.id,
      perkId: perk.id,
      date,
      quantity,
      billCents,
      typedSavingCents,
      savingCents: typedSavingCents ?? getUntypedSaving(perk, perkUse),
      note,
    });
    if (checksAllowance) {
      assertUsesLeft(this.context, this.ledgers[pass.id], redemption);
    }
    const isNewPerk =
      !perkUse.perk && !this.ledgers[pass.id].pass.ownPerks.includes(perk);
    if (isNewPerk) {
      const context = { ...this.context, ledgers: this.ledgers };
      this.ledgers = applyOwnPerk(context, {
        ...perk,
        passId: pass.id,
      }).ledgers;
    }
    if (perkUse.isPartOfVisit) {
      this.visitBillIds.add(redemption.id);
    }
    this.ledgers[pass.id].redemptions.push(redemption);
    return { id: redemption.id, isNewPerk };
  }

  // A stated $0 stops the day's parking from moving to a companion. On other days it would only be stale.
  clearUnusedParking(visit) {
    return visit.typedParkingCents === null || this.parkedDates.has(visit.date)
      ? visit
      : { ...visit, typedParkingCents: null };
  }

  // Not in addPerkUse, because a sorted file can have a bill before its visit.
  linkBillToVisit(redemption, visits) {
    const visit =
      this.visitBillIds.has(redemption.id) &&
      listOnDate(visits, redemption.date)[0];
    return visit ? { ...redemption, visitGroupId: visit.groupId } : redemption;
  }

  /** The finished ledger, with a night for each new date of an event pass. An unchanged one keeps its identity. */
  finishLedger(passId) {
    const savedLedger = this.context.ledgers[passId];
    const ledger = this.ledgers[passId];
    if (
      ledger.pass === savedLedger.pass &&
      countLoggedRecords(ledger) === countLoggedRecords(savedLedger)
    ) {
      return savedLedger;
    }
    const newVisits = ledger.visits
      .slice(savedLedger.visits.length)
      .map(visit => this.clearUnusedParking(visit));
    // Release 1.0.0 could log a second visit on a night, and so can its export.
    const firstVisits = [
      ...groupBy(newVisits, visit => visit.date).values(),
    ].map(([visit]) => visit);
    const visits = savedLedger.visits.concat(newVisits);
    return {
      ...ledger,
      visits,
      redemptions: ledger.redemptions.map(use =>
        this.linkBillToVisit(use, visits),
      ),
      nights: syncNights(this.context, savedLedger, firstVisits),
    };
  }
}
