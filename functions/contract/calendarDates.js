// Arithmetic on `YYYY-MM-DD` strings. No result depends on the host's time zone.
import { addMonths as addMonthsToLocalDate } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';

const DATE_PATTERN = /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export const toUtcDate = timestamp =>
  new Date(timestamp).toISOString().slice(0, 10);

/** True for an existing calendar day from MIN_DATE to MAX_DATE. */
export const isValidDate = value =>
  typeof value === 'string' &&
  DATE_PATTERN.test(value) &&
  (value.slice(8) <= '28' || toUtcDate(Date.parse(value)) === value);

/** Noon, because some zones skip midnight when the clocks change. */
export const toLocalNoon = date => {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

export const fromLocalDate = localDate => lightFormat(localDate, 'yyyy-MM-dd');

export const addDays = (date, dayCount) =>
  toUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** Clamps to the last day of a shorter month. */
export const addMonths = (date, monthCount) =>
  fromLocalDate(addMonthsToLocalDate(toLocalNoon(date), monthCount));

export const addYears = (date, yearCount) => addMonths(date, yearCount * 12);

export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

const getMonthIndex = date =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** The largest count for which addMonths(startDate, count) is not after `endDate`. */
export const countWholeMonths = (startDate, endDate) => {
  const count = getMonthIndex(endDate) - getMonthIndex(startDate);
  return addMonths(startDate, count) > endDate ? count - 1 : count;
};

/** 0 is Sunday. */
export const getWeekday = date => new Date(date).getUTCDay();

export const getMonthStart = date => `${date.slice(0, 7)}-01`;

export const getMonthEnd = date =>
  addDays(addMonths(getMonthStart(date), 1), -1);

/** Both bounds are inclusive. */
export const listDates = (startDate, endDate) =>
  Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );

export const getEarlierDate = (first, second) =>
  first < second ? first : second;

export const getLaterDate = (first, second) =>
  first > second ? first : second;

export const clampDate = (date, startDate, endDate) =>
  getEarlierDate(getLaterDate(date, startDate), endDate);

/** Ascending comparator for dates and ISO timestamps. */
export const compareDates = (first, second) => {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
};
