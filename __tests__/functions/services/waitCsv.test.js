import fc from 'fast-check';
import { CsvError } from '../../../functions/contract/csvTable';
import { readWaitsCsv } from '../../../functions/services/waitCsvService';

const readRow = (time, minutes = '45') =>
  readWaitsCsv(`Park;Ride;Time;Wait (min)\nMK;1;${time};${minutes}`)[0];

it.each([
  '2019-07-04T14:30',
  '2019-07-04 14:30:00',
  '7/4/2019 2:30 PM',
  'July 4, 2019, 2:30pm',
  '2019-07-04T18:30:00.000Z',
  '2019-07-04T11:30:00-07:00',
  '43650.6041666667',
])('reads %s in Florida time', text => {
  expect(readRow(text)).toMatchObject({ date: '2019-07-04', time: '14:30' });
});

it('reads separate date and time columns', () => {
  expect(
    readWaitsCsv('date,time,park,ride,minutes\n7/4/19,2:30 PM,MK,1,45'),
  ).toEqual([
    { park: 'MK', ride: '1', date: '2019-07-04', time: '14:30', minutes: 45 },
  ]);
});

it.each([
  ['45 min', 45],
  ['45,0', 45],
  ['Closed', null],
  ['', null],
])('reads the wait "%s" as %s', (text, expectedMinutes) => {
  expect(readRow('2019-07-04T14:30', text).minutes).toBe(expectedMinutes);
});

it.each([
  ['2019-02-30T14:30', '45', /Line 2: .*2019-02-30/],
  ['2019-07-04', '45', /Line 2: .*not a date and time/],
  ['2019-07-04T14:30', 'long', /Line 2: "long"/],
])('refuses the time %s with the wait %s', (time, minutes, expectedMessage) => {
  expect(() => readRow(time, minutes)).toThrow(expectedMessage);
});

it('names missing columns', () => {
  expect(() => readWaitsCsv('park,time\nMK,2019-07-04T14:30')).toThrow(
    'ride, minutes',
  );
});

it('returns a valid time or throws CsvError for any time cell', () => {
  const fragment = fc.constantFrom(
    '2019-07-04',
    'T',
    ' ',
    '14:30',
    '99',
    ':',
    '+',
    '-',
    'Z',
    'pm',
    '.',
    '"',
    '43650',
  );
  const readOutcome = text => {
    try {
      return readRow(text).time;
    } catch (error) {
      return error instanceof CsvError ? 'refused' : error.stack;
    }
  };
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 6 }), text => {
      expect(readOutcome(text)).toMatch(/^(refused|[0-2]\d:[0-5]\d)$/);
    }),
    { seed: 6, numRuns: 1000 },
  );
});
