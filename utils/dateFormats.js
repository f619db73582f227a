// Table lookups, because these run in list rows and Intl is slow on Hermes.
import {
  addDays,
  DAY_MS,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
} from '../functions/contract/calendarDates';
import { getParkDate } from '../functions/contract/parkTime';
import { listUnique } from './collections';
import { formatCount, formatList } from './text';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const getYear = date => date.slice(0, 4);
const getMonthName = date => MONTH_NAMES[Number(date.slice(5, 7)) - 1];

export const getDayOfMonth = date => Number(date.slice(8));

/** "Sep" */
export const formatShortMonth = date => getMonthName(date).slice(0, 3);

/** "Tue" */
export const formatShortWeekday = date =>
  WEEKDAY_NAMES[getWeekday(date)].slice(0, 3);

/** "September 2026" */
export const formatMonth = date => `${getMonthName(date)} ${getYear(date)}`;

/** "Sep 1" */
export const formatShortDate = date =>
  `${formatShortMonth(date)} ${getDayOfMonth(date)}`;

/** "Sep 1, 2026" */
export const formatDate = date => `${formatShortDate(date)}, ${getYear(date)}`;

/** "Tue, Sep 1" */
export const formatWeekdayDate = date =>
  `${formatShortWeekday(date)}, ${formatShortDate(date)}`;

/** "Tue, Sep 1", with the year where it is not that of `today`. */
export const formatNearbyDate = (date, today) =>
  getYear(date) === getYear(today)
    ? formatWeekdayDate(date)
    : `${formatWeekdayDate(date)}, ${getYear(date)}`;

/** "Tuesday, September 1, 2026" */
export const formatLongDate = date =>
  `${WEEKDAY_NAMES[getWeekday(date)]}, ${getMonthName(date)} ${getDayOfMonth(date)}, ${getYear(date)}`;

/** "Aug 28 – Nov 1, 2026" */
export const formatDateRange = (startDate, endDate) => {
  if (startDate === endDate) {
    return formatDate(startDate);
  }
  const formatStart =
    getYear(startDate) === getYear(endDate) ? formatShortDate : formatDate;
  return `${formatStart(startDate)} – ${formatDate(endDate)}`;
};

/** "4:00 PM" */
export const formatTime = time => {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
};

export const formatHours = ({ open, close }) =>
  `${formatTime(open)} – ${formatTime(close)}`;

/** "3h ago" */
export const formatAge = ageMs => {
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)}m ago`;
  }
  return ageMs < 3 * DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)}h ago`
    : `${Math.floor(ageMs / DAY_MS)} days ago`;
};

/** The Florida date of an ISO timestamp: "Sep 1, 2026" */
export const formatTimestamp = timestamp =>
  formatDate(getParkDate(Date.parse(timestamp)));

/** Splits sorted `dates` into runs of consecutive days, each within one month. */
export const listDayRanges = dates => {
  const ranges = [];
  dates.forEach((date, index) => {
    if (getDayOfMonth(date) > 1 && dates[index - 1] === addDays(date, -1)) {
      ranges.at(-1).push(date);
    } else {
      ranges.push([date]);
    }
  });
  return ranges;
};

/** "1–3" or "7", for a range from listDayRanges. */
export const formatDayRange = range =>
  listUnique([range[0], range.at(-1)])
    .map(getDayOfMonth)
    .join('–');

/** "Mar 1–3, Mar 7 and 4 more days", for sorted `dates`. */
export const formatDateList = (dates, maxRangeCount) => {
  const ranges = listDayRanges(dates);
  const labels = ranges
    .slice(0, maxRangeCount)
    .map(range => `${formatShortMonth(range[0])} ${formatDayRange(range)}`);
  const omittedCount = ranges.slice(maxRangeCount).flat().length;
  return formatList(
    omittedCount > 0
      ? [...labels, formatCount(omittedCount, 'more day')]
      : labels,
  );
};
