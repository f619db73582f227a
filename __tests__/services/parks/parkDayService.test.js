import { HOUR_MS } from '../../../functions/contract/calendarDates';
import { toTimestamp } from '../../../functions/contract/parkTime';
import {
  describeParkDay,
  getCrowdBadge,
  hasClosedForToday,
} from '../../../services/parks/parkDayService';
import { buildPass, TODAY } from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const describeDay = (date, passes = []) =>
  describeParkDay(
    { catalog, parkDays: {}, passes },
    catalog.parks.castle,
    date,
  );

test.each([
  [2 * HOUR_MS, 'Packed'],
  [2 * HOUR_MS + 1, 'Crowd unavailable'],
])('a crowd word %i ms old reads "%s"', (ageMs, label) => {
  expect(
    getCrowdBadge(
      { crowd: 'packed', updatedAt: new Date(0).toISOString() },
      ageMs,
    ).label,
  ).toBe(label);
});

test('a day that the server has not sent is marked as usual hours', () => {
  expect(describeDay(TODAY).hours).toBe('Usually 9:00 AM – 9:00 PM');
});

test('an event’s hours show beside the day’s', () => {
  expect(describeDay(TODAY).eventHours).toEqual([
    'Fright Nights: 6:30 PM – 2:00 AM',
  ]);
});

test.each([
  ['2026-07-02', true],
  ['2026-07-03', false],
  ['2026-12-01', false],
])('on %s all passes get in: %s', (date, expected) => {
  expect(
    describeDay(date, [
      buildPass(),
      buildPass({ tierId: 'silver' }),
      buildPass({ tierId: 'ocean' }),
    ]).admitsAllPasses,
  ).toBe(expected);
});

test.each([
  ['21:00', true],
  ['01:00', false],
])('at 23:30 a park that closes at %s has closed: %s', (close, expected) => {
  expect(
    hasClosedForToday(
      { closed: false, open: '09:00', close },
      toTimestamp(TODAY, '23:30'),
    ),
  ).toBe(expected);
});
