import { toggleItem } from '../../utils/collections';
import { getMovedExpiryDate, getTermOnDate } from '../passes/termService';
import { isWithinTerm } from '../records/termRuleService';
import {
  countEnterableParks,
  listCoveredParkIds,
  listUnloggedParkIds,
} from './partyService';
import { listPastVisitPasses, previewTermChanges } from './pastVisitsService';
import { createVisit } from './visitService';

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

/** @returns {TermChange[]} for the lead's pass, and for the party's passes that began on the same day. */
const listTermChanges = (context, leadPass, { holderIds, parkIdsByDate }) => {
  const [startDate] = Object.keys(parkIdsByDate).sort();
  if (!startDate || startDate >= leadPass.purchaseDate) {
    return [];
  }
  return listPastVisitPasses(context, leadPass)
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
    }));
};

/**
 * Returns { termChanges, visits }. A person gets the ticked parks that their pass covers and that
 * they have not logged. A companion is left off a day on which they are blocked.
 */
export const readPastVisitsForm = (context, leadPass, values, createId) => {
  const { catalog } = context;
  const termChanges = listTermChanges(context, leadPass, values);
  const ledgers = previewTermChanges(context.ledgers, termChanges);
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
