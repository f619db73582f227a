import {
  addDays,
  countDaysBetween,
  getLaterDate,
} from '../../functions/contract/calendarDates';
import { sumBy } from '../../utils/collections';
import { getVisitSaving } from '../records/ledgerService';

const MIN_VISITS_FOR_PROJECTION = 2;
const MAX_PROJECTION_DAYS = 3650;

const getRedemptionSaving = redemption => redemption.savingCents;

export const getRecoveredCents = ({ visits, redemptions }) =>
  sumBy(visits, getVisitSaving) + sumBy(redemptions, getRedemptionSaving);

const listCumulativePoints = ({ visits, redemptions }) => {
  const centsByDate = new Map();
  const addSaving = (date, cents) =>
    centsByDate.set(date, (centsByDate.get(date) ?? 0) + cents);
  visits.forEach(visit => addSaving(visit.date, getVisitSaving(visit)));
  redemptions.forEach(({ date, savingCents }) => addSaving(date, savingCents));

  let cents = 0;
  return [...centsByDate.keys()].sort().map(date => {
    cents += centsByDate.get(date);
    return { date, cents };
  });
};

/** The figures that depend on the ledger alone. */
export const computePayback = ledger => {
  const { pass, visits } = ledger;
  const points = listCumulativePoints(ledger);
  const recoveredCents = points.at(-1)?.cents ?? 0;
  const crossingDate =
    points.find(point => point.cents >= pass.pricePaid)?.date ?? null;
  return {
    points,
    recoveredCents,
    remainingCents: pass.pricePaid - recoveredCents,
    visitCount: visits.length,
    visitCents: sumBy(visits, getVisitSaving),
    costPerVisitCents: Math.round(pass.pricePaid / Math.max(visits.length, 1)),
    // Rounded down, so that 100% always means paid back.
    percent:
      pass.pricePaid === 0
        ? 100
        : Math.floor((recoveredCents * 100) / pass.pricePaid),
    breakEvenDate: pass.pricePaid === 0 ? pass.purchaseDate : crossingDate,
  };
};

/**
 * `status` is 'paidBack', 'expired', 'unknown', 'onTrack' or 'afterExpiry'. The
 * last two come with `projectedDate` (null beyond ten years) and `visitsNeeded`.
 */
export const projectPayback = (pass, payback, today) => {
  const { points, recoveredCents, remainingCents, visitCount, visitCents } =
    payback;
  if (payback.breakEvenDate) {
    return { status: 'paidBack' };
  }
  if (today > pass.expiryDate) {
    return { status: 'expired' };
  }
  if (visitCount < MIN_VISITS_FOR_PROJECTION || recoveredCents === 0) {
    return { status: 'unknown' };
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
    visitsNeeded:
      visitCents === 0
        ? null
        : Math.ceil((remainingCents * visitCount) / visitCents),
    centsPerDay: recoveredCents / elapsedDays,
  };
};

const PERK_SOURCE_LABELS = {
  parking: 'Parking',
  dining: 'Dining',
  merch: 'Merchandise',
  guest: 'Guest tickets',
};

/** Where the recovered value came from: { label, cents }, largest first. */
export const listSavingSources = ({ visits, redemptions }, catalog) => {
  const centsByLabel = {
    Entry: sumBy(visits, visit => visit.entrySavingCents),
    Parking: sumBy(visits, visit => visit.parkingCents),
    'Other savings': sumBy(
      visits,
      visit => visit.extraSavingCents - visit.parkingCents,
    ),
  };
  redemptions.forEach(({ perkId, savingCents }) => {
    const label =
      PERK_SOURCE_LABELS[catalog.perks[perkId]?.category] ??
      'Rewards and offers';
    centsByLabel[label] = (centsByLabel[label] ?? 0) + savingCents;
  });
  return Object.entries(centsByLabel)
    .map(([label, cents]) => ({ label, cents }))
    .filter(({ cents }) => cents > 0)
    .sort((first, second) => second.cents - first.cents);
};

/** The ids of changed passes that are paid back and were never celebrated. */
export const listPassIdsToCelebrate = (
  previousLedgers,
  { ledgers, settings },
) =>
  Object.keys(ledgers).filter(
    passId =>
      ledgers[passId] !== previousLedgers[passId] &&
      !settings.celebratedPassIds.includes(passId) &&
      getRecoveredCents(ledgers[passId]) >= ledgers[passId].pass.pricePaid,
  );
