import { HOUR_MS } from '../../functions/contract/calendarDates';
import {
  formatAge,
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
