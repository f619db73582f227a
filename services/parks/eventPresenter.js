import { countDaysBetween } from '../../functions/contract/calendarDates';
import { groupBy } from '../../utils/collections';
import {
  formatDateRange,
  formatDayRange,
  formatMonth,
  listDayRanges,
} from '../../utils/dateFormats';
import { formatCount, joinDetails } from '../../utils/text';
import { getParkNames } from '../catalog/catalogService';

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
  parkNames: getParkNames(catalog, event.parkIds),
  season: joinDetails([
    formatDateRange(event.dates[0], event.dates.at(-1)),
    !event.provisional && !event.partialDates && describeFrequency(event),
  ]),
  badges: [
    event.provisional && { label: 'Dates to be confirmed', tone: 'warning' },
    event.partialDates && { label: 'Not all dates are known', tone: 'warning' },
    event.separateTicket && { label: 'Separate ticket', tone: 'neutral' },
  ].filter(Boolean),
});

export const listEventMonths = event =>
  [...groupBy(event.dates, formatMonth)].map(([title, dates]) => ({
    title,
    days: listDayRanges(dates).map(formatDayRange).join(', '),
  }));
