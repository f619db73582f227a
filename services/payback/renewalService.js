import { addYears } from '../../functions/contract/calendarDates';
import { sortBy, sumBy } from '../../utils/collections';
import { getTierPrice, listPurchasableTiers } from '../catalog/catalogService';
import { getParkingFee, getTicketPrice } from '../catalog/priceService';
import {
  getAdmission,
  isBlockedOut,
  isRestricted,
} from '../parks/admissionService';
import {
  clampToTerm,
  getDefaultExpiryDate,
  isMonthly,
} from '../passes/termService';
import { getTierParkingSaving } from '../perks/parkingPerkService';
import {
  indexByDate,
  listOnDate,
  listVisitedParkIds,
} from '../records/activityService';
import { listGroupVisits } from '../visits/groupService';
import { listParkingUses } from '../visits/parkingService';

export const MIN_VISITS_FOR_VERDICT = 3;

/** The term's park days. Of a month-to-month term, only those of its last twelve months. */
const listVisitDays = ({ catalog, ledgers, today }, ledger) => {
  const { pass, visits } = ledger;
  const startDate = isMonthly(pass)
    ? addYears(clampToTerm(pass, today), -1)
    : pass.purchaseDate;
  return [...indexByDate(visits).keys()]
    .filter(date => date >= startDate)
    .sort()
    .map(date => {
      const dayVisits = listOnDate(visits, date);
      const groupVisits = dayVisits.flatMap(visit =>
        listGroupVisits(ledgers, visit),
      );
      // Parking that a companion's pass covered would be covered again.
      const isParkingCovered = groupVisits.some(
        visit => visit.passId !== pass.id && visit.parkingCents > 0,
      );
      return {
        date,
        parkIds: listVisitedParkIds(dayVisits),
        isShared: groupVisits.length > dayVisits.length,
        hasParking:
          !isParkingCovered &&
          (dayVisits.some(visit => visit.parkingUsed) ||
            listParkingUses(catalog, ledger, date).length > 0),
      };
    });
};

// The catalog lists blockouts from some year on; it says nothing of earlier years.
const getFirstListedYear = (catalog, tier) =>
  Object.keys(catalog.blockouts[tier.id] ?? {})
    .sort()[0]
    ?.slice(0, 4) ?? '';

const replayDay = (catalog, pass, day) => {
  const { date, parkIds, hasParking } = day;
  const admissions = parkIds.map(parkId => ({
    parkId,
    ...getAdmission(catalog, pass, parkId, date),
  }));
  const refusals = admissions.filter(isRestricted);
  const parkingSaving =
    refusals.length === admissions.length
      ? 0
      : getTierParkingSaving(catalog, pass.tierId, day);
  const isBlocked = refusals.some(isBlockedOut);
  return {
    ...day,
    isBlocked,
    isUncovered: !isBlocked && refusals.length > 0,
    isUnpublished: admissions.some(({ status }) => status === 'unpublished'),
    ticketCents: getTicketPrice(
      catalog,
      refusals.map(({ parkId }) => parkId),
    ),
    parkingCents: hasParking
      ? getParkingFee(catalog, parkIds) - parkingSaving
      : 0,
  };
};

const summarizeOption = (fields, outcomes) => {
  const ticketCents = sumBy(outcomes, day => day.ticketCents);
  const parkingCents = sumBy(outcomes, day => day.parkingCents);
  return {
    unknownDates: [],
    missedSharedDayCount: 0,
    ...fields,
    ticketCents,
    parkingCents,
    totalCents: fields.priceCents + ticketCents + parkingCents,
    blockedDayCount: outcomes.filter(day => day.isBlocked).length,
    uncoveredDayCount: outcomes.filter(day => day.isUncovered).length,
  };
};

const replayTier = (catalog, pass, days, tier) => {
  const firstListedYear = getFirstListedYear(catalog, tier);
  const expiryDate = tier.endsWithCalendarYear
    ? getDefaultExpiryDate(pass.purchaseDate, tier)
    : pass.expiryDate;
  const replayedPass = { ...pass, tierId: tier.id, upgrades: [], expiryDate };
  const outcomes = days.map(day => replayDay(catalog, replayedPass, day));
  return summarizeOption(
    {
      tierId: tier.id,
      name: tier.name,
      priceCents: getTierPrice(tier, pass.isResident),
      unknownDates: outcomes
        .filter(day => day.isUnpublished || day.date < firstListedYear)
        .map(day => day.date),
      missedSharedDayCount: outcomes.filter(
        day => day.isShared && (day.isBlocked || day.isUncovered),
      ).length,
    },
    outcomes,
  );
};

const replayDayTickets = (catalog, pass, days) =>
  summarizeOption(
    { tierId: null, name: 'Day tickets', priceCents: 0 },
    days.map(day =>
      replayDay(catalog, { ...pass, tierId: null, upgrades: [] }, day),
    ),
  );

/**
 * Replays a term's visits against each annual tier and day tickets, cheapest first. `winner` and
 * `runnerUp` are among the options whose blockouts are known, and are missing with too few visits.
 * `optionToCheck` is a cheaper one whose blockouts are not.
 */
export const compareRenewalOptions = (context, ledger) => {
  const { catalog } = context;
  const { pass } = ledger;
  const days = listVisitDays(context, ledger);
  const tiers = listPurchasableTiers(catalog, pass).filter(
    tier => !tier.eventId,
  );
  const options = sortBy(
    [
      ...tiers.map(tier => replayTier(catalog, pass, days, tier)),
      replayDayTickets(catalog, pass, days),
    ],
    option => option.totalCents,
  );
  const hasVerdict =
    tiers.length > 0 && ledger.visits.length >= MIN_VISITS_FOR_VERDICT;
  const [winner, runnerUp] = hasVerdict
    ? options.filter(option => option.unknownDates.length === 0)
    : [];
  return {
    options,
    dayCount: days.length,
    winner,
    runnerUp,
    optionToCheck:
      options[0].totalCents < winner?.totalCents ? options[0] : undefined,
  };
};
