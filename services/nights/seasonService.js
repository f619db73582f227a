import { groupBy, sortBy, sumBy } from '../../utils/collections';
import { getAdmission } from '../parks/admissionService';
import { listWritablePasses } from '../passes/subscriptionService';
import { listCurrentTerms } from '../passes/termService';
import { isWithinTerm } from '../records/termRuleService';
import {
  countEnterableParks,
  isUsualCompanion,
  listPartyPasses,
  listRecentVisits,
} from '../visits/partyService';
import { listHouseStamps, listSeasonHouses } from './houseService';
import { findNightOnDate } from './nightService';

/** The scare tally counts stamps. `averageRating` counts only rated ones, and is null without any. */
export const summarizeStamps = stamps => {
  const ratedStamps = stamps.filter(stamp => stamp.rating !== null);
  return {
    tally: stamps.length,
    walkCount: sumBy(stamps, stamp => stamp.walkCount),
    averageRating:
      ratedStamps.length === 0
        ? null
        : sumBy(ratedStamps, stamp => stamp.rating) / ratedStamps.length,
  };
};

export const listNightStamps = (ledgers, night) =>
  ledgers[night.passId].stamps.filter(stamp => stamp.nightId === night.id);

/** An annual pass has a season only where its tier was corrected from an event pass. */
export const getSeasonEventId = ({ pass, nights }) =>
  pass.eventId ?? nights[0]?.eventId;

export const summarizeSeason = (context, ledger) => {
  const { nights, stamps } = ledger;
  const stampsByNight = groupBy(stamps, stamp => stamp.nightId);
  const houses = listSeasonHouses(
    context,
    getSeasonEventId(ledger),
    stamps,
  ).map(house => ({
    ...house,
    ...summarizeStamps(listHouseStamps(house, stamps)),
  }));
  return {
    ...summarizeStamps(stamps),
    nights: sortBy(nights, night => night.date)
      .map((night, index) => ({
        ...night,
        number: index + 1,
        ...summarizeStamps(stampsByNight.get(night.id) ?? []),
      }))
      .reverse(),
    rankedHouses: sortBy(
      houses.filter(house => house.tally > 0),
      house => -house.averageRating,
      house => -house.walkCount,
      house => house.name,
    ),
    unwalkedHouses: houses.filter(house => house.tally === 0),
  };
};

/** The event's dates: tonight, then earlier nights (latest first), then later ones. */
export const listNightOptions = ({ catalog, tonightDate }, ledger) => {
  const { pass } = ledger;
  const { dates = [], parkIds = [] } = catalog.events[pass.eventId] ?? {};
  return [
    ...dates.filter(date => date <= tonightDate).reverse(),
    ...dates.filter(date => date > tonightDate),
  ].map(date => ({
    date,
    isTonight: date === tonightDate,
    isUpcoming: date > tonightDate,
    isInTerm: isWithinTerm(pass, date),
    isSkipped: parkIds.some(
      parkId => getAdmission(catalog, pass, parkId, date).status === 'blocked',
    ),
    loggedNightId: findNightOnDate(ledger, date)?.id,
  }));
};

/** The other holders of a pass for this event, and the `usualIds` of those who came last time. */
export const listNightCompanions = (context, pass) => {
  const recentVisits = listRecentVisits(context, pass);
  const otherPasses = listWritablePasses(context).filter(
    other => other.eventId === pass.eventId && other.holderId !== pass.holderId,
  );
  return {
    companions: context.holders.filter(holder =>
      otherPasses.some(other => other.holderId === holder.id),
    ),
    usualIds: otherPasses
      .filter(other => isUsualCompanion(context, recentVisits, other))
      .map(other => other.holderId),
  };
};

/** The lead's pass, and those of `companionIds` that get in on `date` and have not logged it. */
export const listNightPassIds = (context, leadPass, { companionIds, date }) => {
  const { catalog, ledgers } = context;
  const day = { date, parkIds: catalog.events[leadPass.eventId].parkIds };
  const companionPasses = listPartyPasses(context, leadPass, day).filter(
    pass =>
      companionIds.includes(pass.holderId) &&
      countEnterableParks(catalog, pass, day) > 0 &&
      !findNightOnDate(ledgers[pass.id], date),
  );
  return [leadPass, ...companionPasses].map(pass => pass.id);
};

/** True where Home has an event pass of `eventId` or, with no `eventId`, of any Halloween event. */
export const hasCoveringPass = (context, eventId) =>
  listCurrentTerms(context).some(pass =>
    eventId
      ? pass.eventId === eventId
      : pass.kind === 'event' &&
        (context.catalog.events[pass.eventId]?.kind ?? 'halloween') ===
          'halloween',
  );
