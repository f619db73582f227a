import {
  countDaysBetween,
  getLaterDate,
} from '../../functions/contract/calendarDates';
import {
  clampToTerm,
  getNextPaymentDate,
  isOpenEnded,
} from '../passes/termService';

const MAX_INTERVAL_COUNT = 4;
const MIN_TICK_CENTS = 100;

const listValueTicks = maxCents => {
  const minStep = Math.max(maxCents / MAX_INTERVAL_COUNT, MIN_TICK_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = [1, 2, 5, 10]
    .map(factor => factor * magnitude)
    .find(candidate => candidate >= minStep);
  // One step more than fits, so that no line touches the top edge.
  return Array.from(
    { length: Math.floor(maxCents / step) + 2 },
    (_, index) => index * step,
  );
};

const getProjectionEnd = (pass, projection, lastPoint) => {
  if (!projection.centsPerDay) {
    return null;
  }
  if (projection.status === 'onTrack' && projection.projectedDate) {
    return { date: projection.projectedDate, cents: pass.pricePaid };
  }
  const remainingDays = countDaysBetween(lastPoint.date, pass.expiryDate);
  return {
    date: pass.expiryDate,
    cents: lastPoint.cents + remainingDays * projection.centsPerDay,
  };
};

/** The payback chart in dates and cents; the component scales it to pixels. */
export const buildPaybackChart = ({ pass, payback, projection }, today) => {
  const lastActivityDate = payback.points.at(-1)?.date ?? pass.purchaseDate;
  const lastPoint = {
    date: getLaterDate(clampToTerm(pass, today), lastActivityDate),
    cents: payback.recoveredCents,
  };
  const projectedDate =
    projection.status === 'onTrack' ? projection.projectedDate : null;
  return {
    startDate: pass.purchaseDate,
    endDate: isOpenEnded(pass)
      ? getNextPaymentDate(pass, lastPoint.date)
      : pass.expiryDate,
    priceCents: payback.priceCents,
    upgradeDates: pass.upgrades.map(upgrade => upgrade.date),
    valueTicks: listValueTicks(
      Math.max(payback.priceCents, payback.recoveredCents),
    ),
    points: [...payback.points, lastPoint],
    projectionEnd: getProjectionEnd(pass, projection, lastPoint),
    breakEvenDate: payback.breakEvenDate ?? projectedDate,
    isPaidBack: projection.status === 'paidBack',
  };
};
