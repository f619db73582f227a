import { listOnDate } from '../records/activityService';
import { requireLedger } from '../records/ledgerService';
import { applyDay } from '../visits/dayService';
import { createVisitValues, prefillVisitValues } from '../visits/visitForm';
import { readVisitForm } from '../visits/visitFormReader';

/** The visit that answers a reminder: the pass's own or, where it was blocked, a companion's. */
export const findRemindedVisit = (ledgers, { passId, date, parkId }) =>
  listOnDate(requireLedger(ledgers, passId).visits, date)[0] ??
  Object.values(ledgers)
    .flatMap(ledger => listOnDate(ledger.visits, date))
    .find(visit => visit.parkIds.includes(parkId));

/** Saves what Log Visit would open with. It does nothing where the day is already logged. */
export const applyUsualDay = (context, request) => {
  if (findRemindedVisit(context.ledgers, request)) {
    return {};
  }
  const { passId, date, parkId } = request;
  const values = {
    ...createVisitValues(context, { passId, date, parkIds: [parkId] }),
    date,
  };
  return applyDay(
    context,
    readVisitForm(
      context,
      [],
      prefillVisitValues(context, values),
      context.createId,
    ).day,
  );
};
