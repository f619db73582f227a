import { groupBy, listUnique, sumBy } from '../../utils/collections';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { getTierPrice, listPurchasableTiers } from '../catalog/catalogService';
import { getAdmission, isRestricted } from '../parks/admissionService';
import { getDefaultExpiryDate } from '../passes/termService';
import {
  getTicketPrice,
  getTierParkingSaving,
  isParkingPerk,
} from '../visits/savingService';

const MIN_VISITS_FOR_VERDICT = 3;

const listVisitDays = (catalog, { visits, redemptions }) => {
  const parkingDates = new Set(
    [
      ...visits.filter(visit => visit.parkingUsed),
      ...redemptions.filter(({ perkId }) => isParkingPerk(catalog, perkId)),
    ].map(entry => entry.date),
  );
  return [...groupBy(visits, visit => visit.date)].map(([date, dayVisits]) => ({
    date,
    parkIds: listUnique(dayVisits.flatMap(visit => visit.parkIds)),
    hasParking: parkingDates.has(date),
  }));
};

// The catalog lists blockouts from some year on; it says nothing of earlier years.
const getFirstListedYear = (catalog, tier) =>
  Object.keys(catalog.blockouts[tier.id] ?? {})
    .sort()[0]
    ?.slice(0, 4) ?? '';

const replayTier = ({ catalog, pass, days, parkingRateCents }, tier) => {
  const firstListedYear = getFirstListedYear(catalog, tier);
  const expiryDate = tier.endsWithCalendarYear
    ? getDefaultExpiryDate(pass.purchaseDate, tier)
    : pass.expiryDate;
  const replayedPass = { ...pass, tierId: tier.id, expiryDate };
  const outcomes = days.map(({ date, parkIds, hasParking }) => {
    const admissions = parkIds.map(parkId => ({
      parkId,
      ...getAdmission(catalog, replayedPass, parkId, date),
    }));
    const refusals = admissions.filter(
      admission =>
        isRestricted(admission) ||
        ['notCovered', 'notValid'].includes(admission.status),
    );
    const isPassUnusable =
      refusals.length > 0 && refusals.length === admissions.length;
    const parkingSaving = isPassUnusable
      ? 0
      : getTierParkingSaving(catalog, tier.id, date);
    const isBlocked = refusals.some(isRestricted);
    return {
      isBlocked,
      isUncovered: !isBlocked && refusals.length > 0,
      isUnknown:
        date < firstListedYear ||
        admissions.some(({ status }) => status === 'unpublished'),
      ticketCents: getTicketPrice(
        catalog,
        refusals.map(({ parkId }) => parkId),
      ),
      parkingCents: hasParking
        ? Math.max(parkingRateCents - parkingSaving, 0)
        : 0,
    };
  });
  return {
    tierId: tier.id,
    name: tier.name,
    priceCents: getTierPrice(tier, pass.isResident),
    blockedDayCount: outcomes.filter(day => day.isBlocked).length,
    uncoveredDayCount: outcomes.filter(day => day.isUncovered).length,
    unknownDayCount: outcomes.filter(day => day.isUnknown).length,
    ticketCents: sumBy(outcomes, day => day.ticketCents),
    parkingCents: sumBy(outcomes, day => day.parkingCents),
  };
};

const replayDayTickets = ({ catalog, days, parkingRateCents }) => ({
  tierId: null,
  name: 'Day tickets',
  priceCents: 0,
  blockedDayCount: 0,
  uncoveredDayCount: days.length,
  unknownDayCount: 0,
  ticketCents: sumBy(days, day => getTicketPrice(catalog, day.parkIds)),
  parkingCents: days.filter(day => day.hasParking).length * parkingRateCents,
});

// An unknown blockout can only raise a total, so it matters only for the cheapest option.
const decideVerdict = (visitCount, [cheapest, runnerUp]) => {
  if (!runnerUp) {
    return { reason: 'There are no passes of this resort to compare.' };
  }
  if (visitCount < MIN_VISITS_FOR_VERDICT) {
    return {
      reason: `It takes at least three visits to tell, and this term has ${visitCount}.`,
    };
  }
  if (cheapest.unknownDayCount > 0) {
    return {
      reason: `${cheapest.name} looks cheapest, but its blockouts aren’t known for ${formatCount(cheapest.unknownDayCount, 'day')} that you went.`,
    };
  }
  const marginCents = runnerUp.totalCents - cheapest.totalCents;
  const margin = `${runnerUp.unknownDayCount > 0 ? 'at least ' : ''}${formatMoney(marginCents)}`;
  return {
    winner: cheapest,
    reason:
      marginCents === 0
        ? `For the days that you went, it ties with ${runnerUp.name}.`
        : `For the days that you went, it beats ${runnerUp.name} by ${margin}.`,
  };
};

/** Replays a term's visits against each annual tier and day tickets, cheapest first. */
export const compareRenewalOptions = (catalog, ledger) => {
  const { pass } = ledger;
  const days = listVisitDays(catalog, ledger);
  const tiers = listPurchasableTiers(catalog, pass).filter(
    tier => !tier.eventId,
  );
  const parkingRateCents =
    catalog.resorts[pass.resortId]?.parkingCents ??
    Math.max(
      0,
      ...tiers.map(tier =>
        getTierParkingSaving(catalog, tier.id, pass.expiryDate),
      ),
    );
  const replay = { catalog, pass, days, parkingRateCents };
  const options = [
    ...tiers.map(tier => replayTier(replay, tier)),
    replayDayTickets(replay),
  ]
    .map(option => ({
      ...option,
      totalCents: option.priceCents + option.ticketCents + option.parkingCents,
    }))
    .sort((first, second) => first.totalCents - second.totalCents);
  return {
    options,
    dayCount: days.length,
    parkingRateCents,
    verdict: decideVerdict(ledger.visits.length, options),
  };
};
