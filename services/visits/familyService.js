import { coversPark } from '../catalog/catalogService';
import { listWritablePasses } from '../passes/subscriptionService';
import { getFirstTerm } from '../passes/termService';
import { isWithinTerm, updatePass } from '../records/ledgerService';
import { applyVisit } from './visitService';

const hasLoggedParks = (ledger, { date, parkIds }) =>
  parkIds.every(parkId =>
    ledger.visits.some(
      visit => visit.date === date && visit.parkIds.includes(parkId),
    ),
  );

/** The other passes that cover these parks on this date and have not logged them yet. */
export const listCompanionPasses = (context, pass, day) =>
  listWritablePasses(context).filter(
    other =>
      other.id !== pass.id &&
      other.kind === pass.kind &&
      isWithinTerm(other, day.date) &&
      getFirstTerm(context.ledgers, other) !==
        getFirstTerm(context.ledgers, pass) &&
      day.parkIds.every(parkId =>
        coversPark(context.catalog, other.tierId, parkId),
      ) &&
      !hasLoggedParks(context.ledgers[other.id], day),
  );

/** True where `companion`, in any of its terms, was included in the last group visit. */
export const isUsualCompanion = (ledgers, pass, companion) =>
  pass.companionPassIds.some(
    passId =>
      getFirstTerm(ledgers, ledgers[passId].pass) ===
      getFirstTerm(ledgers, companion),
  );

/**
 * Saves one visit for each pass. Each pass stores the others as its companions, with
 * the usual companions who could not be offered for this day.
 */
export const applyGroupVisit = (context, visits) => {
  const ledgers = visits.reduce(
    (current, visit) => applyVisit({ ...context, ledgers: current }, visit),
    context.ledgers,
  );
  const [ownVisit, ...companionVisits] = visits;
  const { pass } = context.ledgers[ownVisit.passId];
  const getFirstTermId = passId =>
    getFirstTerm(ledgers, ledgers[passId].pass).id;
  const presentIds = companionVisits.map(visit => visit.passId);
  const offeredIds = listCompanionPasses(context, pass, ownVisit).map(
    ({ id }) => id,
  );
  const decidedIds = [...offeredIds, ...presentIds].map(getFirstTermId);
  const retainedIds = pass.companionPassIds.filter(
    passId => !decidedIds.includes(getFirstTermId(passId)),
  );
  const groupIds = [...retainedIds, pass.id, ...presentIds];
  return visits.reduce(
    (current, { passId }) =>
      updatePass(current, passId, {
        companionPassIds: groupIds.filter(id => id !== passId),
      }),
    ledgers,
  );
};
