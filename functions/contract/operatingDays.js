// An operating day runs from a park's opening to its close, which may be after midnight.
// `index` has the `parks` and `hoursExceptions` Maps of indexRecords.
import { addDays } from './calendarDates.js';
import { buildParkDay, isOpenAt } from './parkDays.js';
import { getParkDate, getParkTime } from './parkTime.js';
import { getHoursExceptionId } from './recordTypes.js';

// The latest close is 04:00.
export const OPERATING_HOUR_COUNT = 28;

export const getParkDay = (index, parkId, date) =>
  buildParkDay(
    index.parks.get(parkId),
    date,
    index.hoursExceptions.get(getHoursExceptionId({ parkId, date })),
  );

/**
 * Returns { date, time } on the park's operating day: 00:20 becomes 24:20 of the
 * date before, if the park is still open from then.
 */
export const toOperatingTime = (index, { parkId, date, time }) => {
  const overnightHour = Number(time.slice(0, 2)) + 24;
  if (overnightHour >= OPERATING_HOUR_COUNT) {
    return { date, time };
  }
  const overnight = {
    date: addDays(date, -1),
    time: `${overnightHour}${time.slice(2)}`,
  };
  return isOpenAt(getParkDay(index, parkId, overnight.date), overnight.time)
    ? overnight
    : { date, time };
};

/** As toOperatingTime, for epoch milliseconds. */
export const getOperatingTime = (index, parkId, timestamp) =>
  toOperatingTime(index, {
    parkId,
    date: getParkDate(timestamp),
    time: getParkTime(timestamp),
  });
