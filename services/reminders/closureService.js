import { addDays } from '../../functions/contract/calendarDates';
import { buildParkDay } from '../../functions/contract/parkDays';
import { toTimestamp } from '../../functions/contract/parkTime';
import { getAdmission, mayEnter } from '../parks/admissionService';
import { findSchedule, getClosingTimestamp } from '../parks/parkDayService';
import { listPasses } from '../records/ledgerService';

const ALERT_TIME = '08:00';

/**
 * @typedef {object} Closure An early close, or the first or the last two days of an unusual closure, at a
 * park that an annual pass gets into that day.
 * @property {string} id Changes with the closing time, so that a moved close alerts again.
 * @property {object} parkDay
 * @property {number} fireAt
 * @property {number} endAt Epoch milliseconds after which a new alert is of no use.
 */

const getAlertEnd = ({ catalog, parkDays }, parkDay) => {
  if (!parkDay.closed) {
    return parkDay.earlyClose ? getClosingTimestamp(parkDay) : null;
  }
  const park = catalog.parks[parkDay.parkId];
  const usualDay = park && buildParkDay(park, parkDay.date);
  // A park that is shut for months must not alert every morning.
  const isNearOpenDay = [-1, 1, 2].some(offset => {
    const schedule = findSchedule(
      parkDays,
      parkDay.parkId,
      addDays(parkDay.date, offset),
    );
    return schedule && !schedule.closed;
  });
  return usualDay && !usualDay.closed && isNearOpenDay
    ? getClosingTimestamp(usualDay)
    : null;
};

const isAnyoneAdmitted = ({ catalog, ledgers }, { parkId, date }) =>
  listPasses(ledgers).some(
    pass =>
      pass.kind === 'annual' &&
      mayEnter(getAdmission(catalog, pass, parkId, date)),
  );

/** @returns {Closure[]} from today on. */
export const listClosures = context =>
  Object.values(context.parkDays.index)
    .flatMap(Object.values)
    .filter(
      parkDay =>
        parkDay.date >= context.today && (parkDay.earlyClose || parkDay.closed),
    )
    .map(parkDay => ({ parkDay, endAt: getAlertEnd(context, parkDay) }))
    .filter(({ parkDay, endAt }) => endAt && isAnyoneAdmitted(context, parkDay))
    .map(({ parkDay, endAt }) => ({
      id: `early-close:${parkDay.parkId}:${parkDay.date}:${parkDay.close ?? 'closed'}`,
      parkDay,
      fireAt: toTimestamp(parkDay.date, ALERT_TIME),
      endAt,
    }));
