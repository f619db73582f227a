import {
  addDays,
  countDaysBetween,
} from '../../functions/contract/calendarDates';
import { buildParkDay } from '../../functions/contract/parkDays';
import { toTimestamp } from '../../functions/contract/parkTime';
import { memoizeByKey } from '../../utils/collections';

export const FORECAST_DAY_COUNT = 14;

/**
 * @typedef {object} ParkDays The cached hours, crowd words and outlooks.
 * @property {object} index The days around today, by date and then by park id.
 * @property {object | null} year The later days, from packParkDays.
 */

export const indexParkDays = parkDays => {
  const index = {};
  parkDays.forEach(parkDay => {
    index[parkDay.date] ??= {};
    index[parkDay.date][parkDay.parkId] = parkDay;
  });
  return index;
};

/**
 * A year of park days has few distinct schedules, so each is stored once. `scheduleIndexes`
 * has each park's index into `schedules`, by the number of days from `startDate`.
 */
export const packParkDays = (parkDays, startDate) => {
  const schedules = [];
  const getScheduleIndex = memoizeByKey(
    json => schedules.push(JSON.parse(json)) - 1,
  );
  const getDayIndex = memoizeByKey(date => countDaysBetween(startDate, date));
  const scheduleIndexes = {};
  parkDays.forEach(({ parkId, date, ...schedule }) => {
    scheduleIndexes[parkId] ??= [];
    scheduleIndexes[parkId][getDayIndex(date)] = getScheduleIndex(
      JSON.stringify(schedule),
    );
  });
  return { startDate, schedules, scheduleIndexes };
};

/** The server's hours and outlook for the day, or undefined where they are not cached. */
export const findSchedule = ({ index, year }, parkId, date) =>
  index[date]?.[parkId] ??
  year?.schedules[
    year.scheduleIndexes[parkId]?.[countDaysBetween(year.startDate, date)]
  ];

/** The server's record or, marked `isEstimate`, the park's usual hours. */
export const resolveParkDay = (parkDays, park, date) => ({
  parkId: park.id,
  date,
  ...(findSchedule(parkDays, park.id, date) ?? {
    ...buildParkDay(park, date),
    isEstimate: true,
  }),
});

/** Epoch milliseconds at which an open day closes, which can be on the next morning. */
export const getClosingTimestamp = ({ date, open, close }) =>
  toTimestamp(close <= open ? addDays(date, 1) : date, close);

export const hasClosed = (parkDay, now) =>
  parkDay.closed || now >= getClosingTimestamp(parkDay);

/** Yesterday's record while the park is still open past midnight, or else undefined. */
export const findOvernightDay = ({ parkDays, today }, park, now) => {
  const parkDay = resolveParkDay(parkDays, park, addDays(today, -1));
  return hasClosed(parkDay, now) ? undefined : parkDay;
};
