import { getWeekday, HOUR_MS } from './calendarDates.js';
import { toClosingMinutes, toMinutes } from './parkTime.js';

export const MAX_PARK_DAY_COUNT = 366;
export const CROWD_MAX_AGE_MS = 2 * HOUR_MS;

const getUsualHours = (park, date) =>
  park.closedMonths?.includes(Number(date.slice(5, 7)))
    ? null
    : park.usualHours[getWeekday(date)];

/**
 * Builds a ParkDay, without its crowd word, from the park's usual hours and an
 * editor's `exception` ({ closed?, open?, close?, scheduledClose? }).
 */
export const buildParkDay = (park, date, exception = {}) => {
  const usualHours = getUsualHours(park, date);
  const open = exception.open ?? usualHours?.open;
  const close = exception.close ?? usualHours?.close;
  if (exception.closed || !open || !close) {
    return { parkId: park.id, date, closed: true, earlyClose: false };
  }
  const reference = usualHours ?? { open, close };
  const expectedClosingMinutes = Math.max(
    toClosingMinutes(reference.open, reference.close),
    toClosingMinutes(open, exception.scheduledClose ?? close),
  );
  return {
    parkId: park.id,
    date,
    closed: false,
    open,
    close,
    usualClose: reference.close,
    earlyClose: toClosingMinutes(open, close) < expectedClosingMinutes,
  };
};

/** Returns null where the word is missing or older than CROWD_MAX_AGE_MS. */
export const getFreshCrowd = ({ crowd, updatedAt }, now) =>
  crowd && now - Date.parse(updatedAt) <= CROWD_MAX_AGE_MS ? crowd : null;

/** `time` counts from the ParkDay's own midnight, so 00:20 the next morning is 24:20. */
export const isOpenAt = ({ closed, open, close }, time) =>
  !closed && time >= open && toMinutes(time) < toClosingMinutes(open, close);
