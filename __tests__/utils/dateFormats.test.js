import { HOUR_MS } from '../../functions/contract/calendarDates';
import {
  formatAge,
  formatDateList,
  formatDateRange,
  formatLongDate,
  formatTime,
} from '../../utils/dateFormats';

test('spells a date out', () => {
  expect(formatLongDate('2026-09-01')).toBe('Tuesday, September 1, 2026');
});

test.each([
  ['00:00', '12:00 AM'],
  ['12:30', '12:30 PM'],
  ['16:00', '4:00 PM'],
])('formats %s as %s', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test('names both years of a range that spans two', () => {
  expect(formatDateRange('2026-11-21', '2027-01-03')).toBe(
    'Nov 21, 2026 – Jan 3, 2027',
  );
});

test.each([
  [-1, 'just now'],
  [0.5, '30m ago'],
  [3.9, '3h ago'],
  [100, '4 days ago'],
])('formats an age of %d hours as %s', (hourCount, expected) => {
  expect(formatAge(hourCount * HOUR_MS)).toBe(expected);
});

test.each([
  [
    'joins consecutive days',
    ['2026-03-01', '2026-03-02', '2026-03-07'],
    'Mar 1–2 and Mar 7',
  ],
  [
    'ends a range with its month',
    ['2026-03-31', '2026-04-01'],
    'Mar 31 and Apr 1',
  ],
  [
    'counts the days that it omits',
    ['2026-03-01', '2026-03-03', '2026-03-05', '2026-03-06'],
    'Mar 1, Mar 3 and 2 more days',
  ],
])('a list of dates %s', (_name, dates, expected) => {
  expect(formatDateList(dates, 2)).toBe(expected);
});
