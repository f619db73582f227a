import fc from 'fast-check';
import { isValidDate } from '../../../functions/contract/calendarDates';
import { readDateColumn } from '../../../functions/contract/dateParser';

const readFirstDate = (...texts) => readDateColumn(texts).get(texts[0]);

test.each([
  '2026-03-04',
  '2026/3/4',
  '20260304',
  '3/4/2026',
  '03-04-26',
  'March 4, 2026',
  'MAR 4TH 2026',
  '4 March 2026',
  '04-Mar-26',
  'Wednesday, March 4, 2026',
  'Wed 3/4/26',
  '2026-03-04T00:00:00Z',
  '3/4/2026 9:30 PM',
  '46085',
])('reads %p as March 4', text => {
  expect(readFirstDate(text)).toEqual({ date: '2026-03-04' });
});

test('reads the day first where another date shows that it comes first', () => {
  expect(readFirstDate('3/4/2026', '25/4/2026')).toEqual({
    date: '2026-04-03',
  });
});

test('refuses an ambiguous date in a file that mixes both orders', () => {
  expect(readFirstDate('3/4/2026', '25/4/2026', '4/25/2026').error).toMatch(
    /could be two dates/,
  );
});

test.each(['2/30/2026', '3/4', 'March 2026', 'soon'])('refuses %p', text => {
  expect(readFirstDate(text).error).toMatch(/is not a date/);
});

test('returns a valid date or an error for any text', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string(),
        fc.stringMatching(/^\d{1,5}[/ .-](\d{1,2}|mar|may)[/ .-]\d{1,5}$/),
      ),
      text => {
        const { date, error } = readFirstDate(text);
        expect(isValidDate(date)).toBe(!error);
      },
    ),
    { seed: 3, numRuns: 2000 },
  );
});
