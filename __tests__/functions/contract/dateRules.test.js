import { execFileSync } from 'node:child_process';
import path from 'node:path';

// [function name, arguments, expected result]. In 2026 Florida's clocks change on
// March 8 and November 1, London's on March 29 and Auckland's on September 27.
const CASES = [
  ['isValidDate', ['2028-02-29'], true],
  ['isValidDate', ['2027-02-29'], false],
  ['isValidDate', ['2027-1-8'], false],
  ['isValidDate', ['1999-12-31'], false],
  ['isValidDate', [['2027-01-08']], false],
  ['roundTripLocalDate', ['2026-09-01'], '2026-09-01'],
  ['roundTripLocalDate', ['2026-03-29'], '2026-03-29'],
  ['roundTripLocalDate', ['2026-09-27'], '2026-09-27'],
  ['addDays', ['2026-03-07', 2], '2026-03-09'],
  ['addDays', ['2026-11-02', -2], '2026-10-31'],
  ['addMonths', ['2026-01-31', 1], '2026-02-28'],
  ['addMonths', ['2026-01-31', 2], '2026-03-31'],
  ['addMonths', ['2026-10-01', 1], '2026-11-01'],
  ['addYears', ['2028-02-29', 1], '2029-02-28'],
  ['countDaysBetween', ['2026-03-01', '2026-04-01'], 31],
  ['countDaysBetween', ['2026-10-31', '2026-11-02'], 2],
  ['getWeekday', ['2026-11-01'], 0],
  ['getMonthStart', ['2026-09-30'], '2026-09-01'],
  ['getMonthEnd', ['2028-02-10'], '2028-02-29'],
  [
    'listDates',
    ['2026-10-31', '2026-11-02'],
    ['2026-10-31', '2026-11-01', '2026-11-02'],
  ],
  ['listDates', ['2026-11-02', '2026-10-31'], []],
  ['clampDate', ['2025-01-01', '2026-01-01', '2026-12-31'], '2026-01-01'],
  ['clampDate', ['2027-01-01', '2026-01-01', '2026-12-31'], '2026-12-31'],
  ['compareDates', ['2026-01-01', '2026-01-02'], -1],
  ['getParkDate', [Date.parse('2026-09-30T21:30-04:00')], '2026-09-30'],
  ['getParkDate', [Date.parse('2026-10-01T00:00-04:00')], '2026-10-01'],
  ['getParkDate', [Date.parse('2026-11-01T23:59-05:00')], '2026-11-01'],
  ['getParkTime', [Date.parse('2026-03-08T06:59Z')], '01:59'],
  ['getParkTime', [Date.parse('2026-03-08T07:00Z')], '03:00'],
  ['getParkTime', [Date.parse('2026-11-01T05:59Z')], '01:59'],
  ['getParkTime', [Date.parse('2026-11-01T06:00Z')], '01:00'],
  [
    'toTimestamp',
    ['2026-03-08', '01:30'],
    Date.parse('2026-03-08T01:30-05:00'),
  ],
  [
    'toTimestamp',
    ['2026-03-08', '04:00'],
    Date.parse('2026-03-08T04:00-04:00'),
  ],
  [
    'toTimestamp',
    ['2026-11-01', '00:30'],
    Date.parse('2026-11-01T00:30-04:00'),
  ],
  [
    'toTimestamp',
    ['2026-11-01', '04:00'],
    Date.parse('2026-11-01T04:00-05:00'),
  ],
];

describe.each(['America/Los_Angeles', 'Europe/London', 'Pacific/Auckland'])(
  'with the host in %s',
  timeZone => {
    let output;

    beforeAll(() => {
      output = JSON.parse(
        execFileSync(
          process.execPath,
          [
            path.join(__dirname, 'callDateFunctions.mjs'),
            JSON.stringify(CASES),
          ],
          {
            env: { ...process.env, TZ: timeZone },
          },
        ),
      );
    });

    it('runs in that time zone', () => {
      expect(output.timeZone).toBe(timeZone);
    });

    it.each(CASES.map((testCase, index) => [...testCase, index]))(
      '%s of %j is %j',
      (_name, _arguments, expected, index) => {
        expect(output.results[index]).toEqual(expected);
      },
    );
  },
);
