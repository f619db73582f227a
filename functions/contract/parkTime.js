// Converts between epoch milliseconds and Florida's wall clock.
import { addDays, HOUR_MS, MINUTE_MS, toUtcDate } from './calendarDates.js';

const MINUTES_PER_DAY = 24 * 60;
const NIGHT_END_TIME = '04:00';
const MAX_CACHED_OFFSETS = 1000;

const hourFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/New_York',
  hour: 'numeric',
  hour12: false,
});

const offsetsByEpochHour = new Map();

// The only Intl call: it is slow on Hermes, where formatToParts is also unreliable.
const getUtcOffsetMs = timestamp => {
  const epochHour = Math.floor(timestamp / HOUR_MS);
  if (!offsetsByEpochHour.has(epochHour)) {
    if (offsetsByEpochHour.size >= MAX_CACHED_OFFSETS) {
      offsetsByEpochHour.clear();
    }
    const parkHour = parseInt(hourFormat.format(new Date(timestamp)), 10);
    const hoursBehindUtc = (epochHour - parkHour) % 24;
    offsetsByEpochHour.set(epochHour, -hoursBehindUtc * HOUR_MS);
  }
  return offsetsByEpochHour.get(epochHour);
};

/** The `YYYY-MM-DD` date in Florida. */
export const getParkDate = timestamp =>
  toUtcDate(timestamp + getUtcOffsetMs(timestamp));

/** The `HH:MM` time in Florida. */
export const getParkTime = timestamp =>
  new Date(timestamp + getUtcOffsetMs(timestamp)).toISOString().slice(11, 16);

/** The date of the night in progress, which runs until NIGHT_END_TIME. */
export const getTonightDate = timestamp =>
  getParkTime(timestamp) < NIGHT_END_TIME
    ? addDays(getParkDate(timestamp), -1)
    : getParkDate(timestamp);

export const toMinutes = time =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Minutes from the opening day's midnight: a `close` before `open` is the next morning. */
export const toClosingMinutes = (open, close) =>
  toMinutes(close) + (close <= open ? MINUTES_PER_DAY : 0);

/** Epoch milliseconds of a Florida date and `HH:MM` time. */
export const toTimestamp = (date, time) => {
  const wallClockMs = Date.parse(date) + toMinutes(time) * MINUTE_MS;
  // The second lookup corrects an estimate on the wrong side of a clock change.
  const estimate = wallClockMs - getUtcOffsetMs(wallClockMs);
  return wallClockMs - getUtcOffsetMs(estimate);
};
