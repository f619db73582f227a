// An observation is { parkId, ride, date, time, minutes }, in Florida time. Observations
// are stored as readings, { ride, hour, time, minutes }: the last of each ride and hour.
// A park that is open past midnight has times from 24:00, on the date that it opened.
import { normalizeName } from '../contract/csvTable.js';
import { isOpenAt } from '../contract/parkDays.js';
import { toMinutes } from '../contract/parkTime.js';
import { ApiError } from './ApiError.js';

// Keeps one faulty source from filling the document that all parks share.
export const MAX_RIDE_COUNT = 200;
const MAX_WAIT_MINUTES = 600;
export const MAX_RIDE_NAME_LENGTH = 100;

/** Sources report a closed ride as null, 0, a negative number or a sentinel such as 999. */
export const isRideOperating = ({ minutes }) =>
  minutes > 0 && minutes <= MAX_WAIT_MINUTES;

/** Loaded readings are stored whatever the hours, and an editor may change hours afterwards. */
export const selectOpenReadings = (parkDay, readings) =>
  readings.filter(({ time }) => isOpenAt(parkDay, time));

const compareReadings = (first, second) =>
  toMinutes(first.time) - toMinutes(second.time) ||
  first.minutes - second.minutes;

/** The result does not depend on the order of the readings or on repeats. */
export const mergeReadings = (storedReadings, newReadings) => {
  const oldestFirst = [...storedReadings, ...newReadings].sort(compareReadings);
  return [
    ...new Map(
      oldestFirst.map(reading => [`${reading.hour} ${reading.ride}`, reading]),
    ).values(),
  ];
};

/** One key for "Soarin’" and "SOARIN", and for the ids "12" and "12.0". */
const getRideKey = ride =>
  Number.isSafeInteger(Number(ride))
    ? String(Number(ride))
    : normalizeName(ride);

/** Returns { [date]: { [parkId]: readings } }, not yet merged. */
export const groupObservations = observations => {
  const readingsByDate = {};
  for (const { parkId, ride, date, time, minutes } of observations) {
    const hour = Number(time.slice(0, 2));
    readingsByDate[date] ??= {};
    readingsByDate[date][parkId] ??= [];
    readingsByDate[date][parkId].push({
      ride: getRideKey(ride),
      hour,
      time,
      minutes,
    });
  }
  return readingsByDate;
};

/** Returns a stored `day` with `newReadings`, { [parkId]: readings }, merged in. */
export const addReadings = (day, newReadings) => {
  const readings = { ...day.readings };
  for (const parkId of Object.keys(newReadings)) {
    readings[parkId] = mergeReadings(
      readings[parkId] ?? [],
      newReadings[parkId],
    );
    if (
      new Set(readings[parkId].map(({ ride }) => ride)).size > MAX_RIDE_COUNT
    ) {
      throw new ApiError(
        400,
        'too_many_rides',
        `The park "${parkId}" has more than ${MAX_RIDE_COUNT} rides on one date.`,
      );
    }
  }
  return { ...day, readings };
};
