import { findById } from '../utils/collections';
import {
  selectCatalog,
  selectHasCatalog,
  selectIsRefreshing,
  selectLedgers,
} from './selectors';

const hasLedgerTarget = (ledger, { visitId, redemptionId, nightId }) =>
  Boolean(ledger) &&
  (!visitId || findById(ledger.visits, visitId)) &&
  (!redemptionId || findById(ledger.redemptions, redemptionId)) &&
  (!nightId || findById(ledger.nights, nightId));

/** Whether the records that a route's `params` name exist: 'found', 'waiting' or 'missing'. */
export const selectTargetStatus = (state, params = {}) => {
  const { passId, parkId, eventId } = params;
  if (passId) {
    return hasLedgerTarget(selectLedgers(state)[passId], params)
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
