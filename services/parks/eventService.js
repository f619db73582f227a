import {
  compareDates,
  countDaysBetween,
} from '../../functions/contract/calendarDates';
import { groupBy } from '../../utils/collections';
import {
  formatDateRange,
  formatMonth,
  getDayOfMonth,
} from '../../utils/dateFormats';
import { formatCount, formatList, joinDetails } from '../../utils/text';
import { getParkName, listActiveRecords } from '../catalog/catalogService';

/** Events at any of `parkIds` whose season overlaps the range. */
const listOverlappingEvents = (catalog, parkIds, startDate, endDate) =>
  listActiveRecords(catalog.events).filter(
    event =>
      event.dates[0] <= endDate &&
      event.dates.at(-1) >= startDate &&
      event.parkIds.some(parkId => parkIds.includes(parkId)),
  );

/** Shortest season first, so that a long festival never hides a single night. */
export const listEventsOnDate = (catalog, parkIds, date) =>
  listOverlappingEvents(catalog, parkIds, date, date)
    .filter(event => event.dates.includes(date))
    .sort((first, second) => first.dates.length - second.dates.length);

/** Each event with its `dates` inside the range, in order of the first of them. */
export const listEventsInRange = (catalog, parkIds, startDate, endDate) =>
  listOverlappingEvents(catalog, parkIds, startDate, endDate)
    .map(event => ({
      event,
      dates: event.dates.filter(date => date >= startDate && date <= endDate),
    }))
    .filter(({ dates }) => dates.length > 0)
    .sort(
      (first, second) =>
        compareDates(first.dates[0], second.dates[0]) ||
        first.event.dates.length - second.event.dates.length,
    );

const describeFrequency = ({ dates, open }) => {
  const unit = open >= '16:00' ? 'night' : 'day';
  if (dates.length === 1) {
    return `One ${unit} only`;
  }
  const isDaily = dates.length === countDaysBetween(dates[0], dates.at(-1)) + 1;
  return isDaily
    ? `Every ${unit}`
    : formatCount(dates.length, `select ${unit}`);
};

export const describeEvent = (catalog, event) => ({
  event,
  parkNames: formatList(
    event.parkIds.map(parkId => getParkName(catalog, parkId)),
  ),
  season: joinDetails([
    formatDateRange(event.dates[0], event.dates.at(-1)),
    !event.provisional && describeFrequency(event),
  ]),
  badges: [
    event.provisional && { label: 'Dates to be confirmed', tone: 'warning' },
    event.separateTicket && { label: 'Separate ticket', tone: 'neutral' },
  ].filter(Boolean),
});

// [1, 2, 3, 7] becomes "1–3, 7".
const formatDayRanges = days =>
  [...groupBy(days, day => day - days.indexOf(day)).values()]
    .map(range => (range.length > 1 ? `${range[0]}–${range.at(-1)}` : range[0]))
    .join(', ');

export const listEventMonths = event =>
  [...groupBy(event.dates, formatMonth)].map(([title, dates]) => ({
    title,
    days: formatDayRanges(dates.map(getDayOfMonth)),
  }));
