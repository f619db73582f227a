import {
  addDays,
  countDaysBetween,
  getLaterDate,
} from '../../functions/contract/calendarDates';
import { memoizeByObject, sumBy } from '../../utils/collections';
import { getTicketPrice } from '../catalog/priceService';
import {
  getCostPerVisit,
  getTermPrice,
  isMonthly,
} from '../passes/termService';
import {
  getActivitySaving,
  indexByDate,
  listActivities,
  sumSavings,
} from '../records/activityService';
import {
  listOpenPlannedVisits,
  listOpenShares,
} from '../visits/plannedVisitService';

const MIN_VISITS_FOR_PROJECTION = 2;
const MAX_PROJECTION_DAYS = 3650;

// Memoized by list, so that a save recomputes only the list that it changed.
const sumListSavings = memoizeByObject(sumSavings);

export const getRecoveredCents = ({ visits, redemptions }) =>
  sumListSavings(visits) + sumListSavings(redemptions);

const listCumulativePoints = memoizeByObject(ledger => {
  const centsByDate = new Map();
  listActivities(ledger).forEach(activity =>
    centsByDate.set(
      activity.date,
      (centsByDate.get(activity.date) ?? 0) + getActivitySaving(activity),
    ),
  );
  let cents = 0;
  return [...centsByDate.keys()].sort().map(date => {
    cents += centsByDate.get(date);
    return { date, cents };
  });
});

/** The recovered share of the price of `terms`. Rounded down, so that 100% always means paid back. */
export const getPaybackPercent = (terms, recoveredCents, today) => {
  // A month-to-month term costs $0 until it starts, without being paid back.
  if (recoveredCents === 0 && terms.some(isMonthly)) {
    return 0;
  }
  const priceCents = sumBy(terms, term => getTermPrice(term, today));
  return priceCents === 0
    ? 100
    : Math.floor((recoveredCents * 100) / priceCents);
};

/**
 * @typedef {object} Payback A term's figures, in cents.
 * @property {{ date: string, cents: number }[]} points The cumulative value on each date that has any.
 * @property {number} priceCents
 * @property {number} recoveredCents
 * @property {number} remainingCents Negative once the pass is ahead.
 * @property {number} visitCount
 * @property {number} parkDayCount
 * @property {number} visitCents
 * @property {number} costPerVisitCents
 * @property {number} percent
 * @property {string | null} breakEvenDate
 */

/** @returns {Payback} */
export const computePayback = (ledger, today) => {
  const { pass, visits } = ledger;
  const priceCents = getTermPrice(pass, today);
  const points = listCumulativePoints(ledger);
  const recoveredCents = getRecoveredCents(ledger);
  const crossingDate =
    priceCents === 0
      ? pass.purchaseDate
      : points.find(point => point.cents >= priceCents)?.date;
  return {
    points,
    priceCents,
    recoveredCents,
    remainingCents: priceCents - recoveredCents,
    visitCount: visits.length,
    parkDayCount: indexByDate(visits).size,
    visitCents: sumListSavings(visits),
    costPerVisitCents: getCostPerVisit(ledger, today),
    percent: getPaybackPercent([pass], recoveredCents, today),
    breakEvenDate: isMonthly(pass) ? null : (crossingDate ?? null),
  };
};

/**
 * `status` is 'monthly', 'paidBack', 'expired', 'unknown', 'onTrack' or 'afterExpiry'. The last
 * three come with `visitsNeeded`, and the last two with `projectedDate` (null beyond ten years).
 */
export const projectPayback = (pass, payback, today) => {
  const {
    points,
    recoveredCents,
    remainingCents,
    visitCount,
    parkDayCount,
    visitCents,
  } = payback;
  if (isMonthly(pass)) {
    return { status: 'monthly' };
  }
  if (payback.breakEvenDate) {
    return { status: 'paidBack' };
  }
  if (today > pass.expiryDate) {
    return { status: 'expired' };
  }
  const visitsNeeded =
    visitCents === 0
      ? null
      : Math.ceil((remainingCents * parkDayCount) / visitCents);
  if (visitCount < MIN_VISITS_FOR_PROJECTION || recoveredCents === 0) {
    return { status: 'unknown', visitsNeeded };
  }
  const startDate = getLaterDate(today, points.at(-1).date);
  const elapsedDays = Math.max(
    countDaysBetween(pass.purchaseDate, startDate),
    1,
  );
  const remainingDays = Math.ceil(
    (remainingCents * elapsedDays) / recoveredCents,
  );
  return {
    status:
      remainingDays > countDaysBetween(startDate, pass.expiryDate)
        ? 'afterExpiry'
        : 'onTrack',
    projectedDate:
      remainingDays > MAX_PROJECTION_DAYS
        ? null
        : addDays(startDate, remainingDays),
    visitsNeeded,
    centsPerDay: recoveredCents / elapsedDays,
  };
};

/** The planned day whose gate prices would close the pass's gap, or undefined. */
export const findPaybackPlannedVisit = (context, pass, { remainingCents }) => {
  if (isMonthly(pass) || remainingCents <= 0) {
    return undefined;
  }
  let plannedCents = 0;
  return listOpenPlannedVisits(context).find(plannedVisit => {
    const share = listOpenShares(context, plannedVisit).find(
      planned => planned.pass.id === pass.id,
    );
    if (share) {
      plannedCents +=
        context.catalog.events[pass.eventId]?.nightPriceCents ??
        getTicketPrice(context.catalog, share.parkIds);
    }
    return plannedCents >= remainingCents;
  });
};

/** The ids of changed passes that are paid back and were never celebrated. */
export const listPassIdsToCelebrate = (
  previousLedgers,
  { ledgers, settings },
) =>
  Object.keys(ledgers).filter(passId => {
    const { pass } = ledgers[passId];
    return (
      ledgers[passId] !== previousLedgers[passId] &&
      pass.pricePaid > 0 &&
      !isMonthly(pass) &&
      !settings.celebratedPassIds.includes(passId) &&
      getRecoveredCents(ledgers[passId]) >= pass.pricePaid
    );
  });
