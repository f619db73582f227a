import { addDays } from '../../functions/contract/calendarDates';
import { toggleItem } from '../../utils/collections';
import { applyPass } from '../passes/passService';
import { listWritablePasses } from '../passes/subscriptionService';
import { getMovedExpiryDate, getTermOnDate } from '../passes/termService';
import { updatePass } from '../records/ledgerService';
import { arePassesParallel, isWithinTerm } from '../records/termRuleService';
import {
  countEnterableParks,
  listCoveredParkIds,
  listUnloggedParkIds,
} from './partyService';
import { createVisit, putVisits, removeActivities } from './visitService';

const OFFER_AFTER_DAYS = 7;

export const shouldOfferPastVisits = ({ pass, visits }, today) =>
  pass.kind === 'annual' &&
  visits.length === 0 &&
  addDays(pass.purchaseDate, OFFER_AFTER_DAYS) <= today;

/** One annual term for each person whose pass at the resort overlaps `leadPass`. */
export const listPastVisitPasses = (context, leadPass) =>
  context.holders
    .map(({ id }) =>
      id === leadPass.holderId
        ? leadPass
        : listWritablePasses(context).find(
            pass => pass.holderId === id && arePassesParallel(pass, leadPass),
          ),
    )
    .filter(Boolean);

/** `parkIdsByDate` has the ticked days. The earliest of them moves the term's start, if it is before it. */
export const createPastVisitsValues = pass => ({
  holderIds: [pass.holderId],
  parkingUsed: false,
  parkIdsByDate: {},
});

export const toggleParkOnDate = (parkIdsByDate, date, parkId) => {
  const { [date]: parkIds = [], ...otherDays } = parkIdsByDate;
  const nextIds = toggleItem(parkIds, parkId, !parkIds.includes(parkId));
  return nextIds.length > 0 ? { ...otherDays, [date]: nextIds } : otherDays;
};

/** The new dates of the lead's pass, and of those of the party that began on the same day. */
const listTermChanges = (context, leadPass, { holderIds, parkIdsByDate }) => {
  const [startDate] = Object.keys(parkIdsByDate).sort();
  return startDate < leadPass.purchaseDate
    ? listPastVisitPasses(context, leadPass)
        .filter(
          pass =>
            pass === leadPass ||
            (holderIds.includes(pass.holderId) &&
              !pass.renewedFromId &&
              pass.purchaseDate === leadPass.purchaseDate),
        )
        .map(pass => ({
          id: pass.id,
          purchaseDate: startDate,
          expiryDate: getMovedExpiryDate(context.catalog, pass, startDate),
        }))
    : [];
};

/** Returns the ledgers. */
const applyTermChanges = (context, termChanges) =>
  termChanges.reduce(
    (ledgers, fields) => applyPass({ ...context, ledgers }, fields).ledgers,
    context.ledgers,
  );

/**
 * Returns { termChanges, visits }. A person gets the ticked parks that their pass covers and that
 * they have not logged. A companion is left off a day on which they are blocked.
 */
export const readPastVisitsForm = (context, leadPass, values, createId) => {
  const { catalog } = context;
  const termChanges = listTermChanges(context, leadPass, values);
  const ledgers = termChanges.reduce(
    (current, fields) => updatePass(current, fields.id, fields),
    context.ledgers,
  );
  const passes = listPastVisitPasses(context, leadPass).filter(pass =>
    values.holderIds.includes(pass.holderId),
  );
  const visits = Object.keys(values.parkIdsByDate)
    .sort()
    .flatMap(date => {
      const day = { date, parkIds: values.parkIdsByDate[date] };
      const terms = passes
        .map(({ id }) => getTermOnDate(ledgers, ledgers[id].pass, date))
        .filter(term => isWithinTerm(term, date));
      const admittedTerms = terms.filter(
        term => countEnterableParks(catalog, term, day) > 0,
      );
      const groupId = createId();
      return (admittedTerms.length > 0 ? admittedTerms : terms).map(term =>
        createVisit({
          id: createId(),
          passId: term.id,
          groupId,
          date,
          parkIds: listUnloggedParkIds(ledgers[term.id], {
            date,
            parkIds: listCoveredParkIds(catalog, term, day),
          }),
          parkingUsed: values.parkingUsed,
        }),
      );
    });
  return {
    termChanges,
    visits: visits.filter(visit => visit.parkIds.length > 0),
  };
};

export const applyPastVisits = (context, { termChanges, visits }) => ({
  ledgers: putVisits(
    { ...context, ledgers: applyTermChanges(context, termChanges) },
    visits,
  ),
});

/** `termChanges` has the dates from before. */
export const revertPastVisits = (context, { termChanges, visits }) => ({
  ledgers: applyTermChanges(
    { ...context, ...removeActivities(context, visits) },
    termChanges,
  ),
});
