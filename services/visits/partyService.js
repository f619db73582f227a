// Who can be on a day, and who usually is.
import { MIN_DATE } from '../../functions/contract/calendarDates';
import {
  groupBy,
  memoizeByObject,
  sortBy,
  subtractItems,
} from '../../utils/collections';
import { coversPark } from '../catalog/catalogService';
import { getAdmission, mayEnter } from '../parks/admissionService';
import { listWritablePasses } from '../passes/subscriptionService';
import {
  getTermOnDate,
  getTierIdOnDate,
  listTerms,
} from '../passes/termService';
import {
  indexByDate,
  listOnDate,
  listVisitedParkIds,
} from '../records/activityService';
import { isWithinTerm } from '../records/termRuleService';
import { getActivityHolderId, listGroupVisits } from './groupService';

// How far back the usual companions and park are looked for.
const RECENT_VISIT_COUNT = 10;

export const listCoveredParkIds = (catalog, pass, { parkIds, date }) =>
  parkIds.filter(parkId =>
    coversPark(catalog, getTierIdOnDate(pass, date), parkId),
  );

export const countEnterableParks = (catalog, pass, { parkIds, date }) =>
  parkIds.filter(parkId => mayEnter(getAdmission(catalog, pass, parkId, date)))
    .length;

/** The pass of `passes` that best serves `day`: by the parks that it gets into, then by those that it covers. */
export const findBestPass = (catalog, passes, day) =>
  sortBy(
    passes.filter(pass => isWithinTerm(pass, day.date)),
    pass => -countEnterableParks(catalog, pass, day),
    pass => -listCoveredParkIds(catalog, pass, day).length,
  )[0];

/**
 * One pass for each person who could share `day` with the holder of `leadPass`, in the household's
 * order. The lead's is the term that holds the date, or `leadPass` itself where none does.
 */
export const listPartyPasses = (context, leadPass, day) => {
  const { catalog, ledgers, holders } = context;
  const passesByHolder = groupBy(
    listWritablePasses(context).filter(
      pass =>
        pass.resortId === leadPass.resortId &&
        pass.eventId === leadPass.eventId,
    ),
    pass => pass.holderId,
  );
  return holders
    .map(({ id }) =>
      id === leadPass.holderId
        ? getTermOnDate(ledgers, leadPass, day.date)
        : findBestPass(catalog, passesByHolder.get(id) ?? [], day),
    )
    .filter(Boolean);
};

export const listVisitsLatestFirst = memoizeByObject(visits =>
  [...indexByDate(visits).keys()]
    .sort()
    .flatMap(date => listOnDate(visits, date))
    .reverse(),
);

/** The pass's last visits up to today, in any of its terms, latest first. */
export const listRecentVisits = ({ ledgers, today }, pass) => {
  const terms = listTerms(ledgers, pass);
  let visits = [];
  while (terms.length > 0 && visits.length < RECENT_VISIT_COUNT) {
    const termVisits = listVisitsLatestFirst(ledgers[terms.pop().id].visits);
    visits = visits.concat(termVisits.filter(visit => visit.date <= today));
  }
  return visits.slice(0, RECENT_VISIT_COUNT);
};

/** True where anyone in the group of the pass's last visit used parking. */
export const wasParkingUsedLastVisit = (context, pass) => {
  const [lastVisit] = listRecentVisits(context, pass);
  return (
    Boolean(lastVisit) &&
    listGroupVisits(context.ledgers, lastVisit).some(visit => visit.parkingUsed)
  );
};

/** True where the holder of `pass` came on the latest of `recentVisits` that they could have joined. */
export const isUsualCompanion = ({ catalog, ledgers }, recentVisits, pass) => {
  const hasJoined = visit =>
    listGroupVisits(ledgers, visit).some(
      other => getActivityHolderId(ledgers, other) === pass.holderId,
    );
  const couldJoin = visit =>
    countEnterableParks(
      catalog,
      getTermOnDate(ledgers, pass, visit.date),
      visit,
    ) > 0;
  const decidingVisit = recentVisits.find(
    visit => couldJoin(visit) || hasJoined(visit),
  );
  return Boolean(decidingVisit) && hasJoined(decidingVisit);
};

export const listUnloggedParkIds = (ledger, { parkIds, date }) =>
  subtractItems(parkIds, listVisitedParkIds(listOnDate(ledger.visits, date)));

/** The lead and their usual companions, without those who are blocked or have logged the day already. */
export const listUsualHolderIds = (context, leadPass, day) => {
  const { catalog, ledgers } = context;
  const recentVisits = listRecentVisits(context, leadPass);
  const partyPasses = listPartyPasses(context, leadPass, day);
  const isLead = pass => pass.holderId === leadPass.holderId;
  const companionIds = partyPasses
    .filter(
      pass =>
        !isLead(pass) &&
        countEnterableParks(catalog, pass, {
          ...day,
          parkIds: listUnloggedParkIds(ledgers[pass.id], day),
        }) > 0 &&
        isUsualCompanion(context, recentVisits, pass),
    )
    .map(pass => pass.holderId);
  const isLeadExcluded =
    companionIds.length > 0 &&
    countEnterableParks(catalog, partyPasses.find(isLead), day) === 0;
  return isLeadExcluded ? companionIds : [leadPass.holderId, ...companionIds];
};

/** For each resort, the writable annual pass that was used last, most recent resort first. */
export const listLeadPasses = context => {
  const { ledgers, today } = context;
  const passes = listWritablePasses(context).filter(
    pass => pass.kind === 'annual' && isWithinTerm(pass, today),
  );
  const getLastUse = pass =>
    listVisitsLatestFirst(ledgers[pass.id].visits).find(
      visit => visit.date <= today,
    )?.date ?? MIN_DATE;
  const passesByResort = groupBy(
    sortBy(passes, pass => -Date.parse(getLastUse(pass))),
    pass => pass.resortId,
  );
  return [...passesByResort.values()].map(([pass]) => pass);
};

/** The passes behind a household's logging buttons: the annual one used last, and an event pass in season. */
export const listHouseholdLogPasses = context => {
  const { catalog, ledgers, tonightDate } = context;
  const [eventPass] = sortBy(
    listWritablePasses(context).filter(
      pass => pass.kind === 'event' && isWithinTerm(pass, tonightDate),
    ),
    pass => listOnDate(ledgers[pass.id].visits, tonightDate).length === 0,
    pass => !catalog.events[pass.eventId]?.dates.includes(tonightDate),
  );
  return [listLeadPasses(context)[0], eventPass].filter(Boolean);
};
