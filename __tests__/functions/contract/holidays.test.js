import { listDates } from '../../../functions/contract/calendarDates';
import { getHolidayName } from '../../../functions/contract/holidays';

it('names exactly the holidays of 2027', () => {
  const holidays = listDates('2027-01-01', '2027-12-31')
    .filter(getHolidayName)
    .map(date => `${date.slice(5)} ${getHolidayName(date)}`);
  expect(holidays).toEqual([
    '01-01 New Year’s Day',
    '01-18 Martin Luther King Jr. Day',
    '02-15 Presidents’ Day',
    '03-28 Easter',
    '05-31 Memorial Day',
    '06-19 Juneteenth',
    '07-04 Independence Day',
    '09-06 Labor Day',
    '10-11 Columbus Day',
    '10-31 Halloween',
    '11-11 Veterans Day',
    '11-25 Thanksgiving',
    '12-24 Christmas Eve',
    '12-25 Christmas Day',
    '12-31 New Year’s Eve',
  ]);
});

it.each([
  ['2029-11-22', 'Thanksgiving'],
  ['2029-11-29', null],
  ['2030-11-28', 'Thanksgiving'],
  ['2026-05-25', 'Memorial Day'],
  ['2025-09-01', 'Labor Day'],
  ['2038-04-25', 'Easter'],
])('at the limit of a moving holiday, %s is %s', (date, expectedName) => {
  expect(getHolidayName(date)).toBe(expectedName);
});
