import { computePayback } from '../services/payback/paybackService';
import { findById } from '../utils/collections';
import {
  selectCatalog,
  selectHasCatalog,
  selectIsRefreshing,
  selectLedgers,
  selectRecords,
  selectToday,
} from './selectors';

const hasLedgerTarget = (
  ledger,
  { visitId, redemptionId, nightId, upgradeId, ownPerkId },
) =>
  Boolean(ledger) &&
  [
    [visitId, ledger.visits],
    [redemptionId, ledger.redemptions],
    [nightId, ledger.nights],
    [upgradeId, ledger.pass.upgrades],
    [ownPerkId, ledger.pass.ownPerks.filter(perk => !perk.retired)],
  ].every(([id, records]) => !id || findById(records, id));

// An Undo toast outlives navigation, so it can remove what an open share card shows.
const hasCardContent = (ledger, { kind }, today) => {
  if (kind === 'paidBack') {
    return computePayback(ledger, today).breakEvenDate !== null;
  }
  return kind !== 'season' || ledger.nights.length > 0;
};

/** Whether the records that a route's `params` name exist: 'found', 'waiting' or 'missing'. */
export const selectTargetStatus = (state, params = {}) => {
  const { passId, parkId, eventId, plannedVisitId } = params;
  if (plannedVisitId) {
    return findById(selectRecords(state).plannedVisits, plannedVisitId)
      ? 'found'
      : 'missing';
  }
  if (passId) {
    const ledger = selectLedgers(state)[passId];
    return hasLedgerTarget(ledger, params) &&
      hasCardContent(ledger, params, selectToday(state))
      ? 'found'
      : 'missing';
  }
  const { parks, events } = selectCatalog(state);
  if ((!parkId || parks[parkId]) && (!eventId || events[eventId])) {
    return 'found';
  }
  return selectIsRefreshing(state) || !selectHasCatalog(state)
    ? 'waiting'
    : 'missing';
};
