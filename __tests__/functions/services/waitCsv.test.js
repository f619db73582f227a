import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { CsvError } from '../../../functions/contract/csvTable';
import { openCsvFile } from '../../../functions/repositories/csvFileRepository';
import { readWaitsCsv } from '../../../functions/services/waitCsvService';

const directory = mkdtempSync(path.join(tmpdir(), 'waits-'));

afterAll(() => rmSync(directory, { recursive: true }));

const readWaits = async contents => {
  const csvPath = path.join(directory, 'waits.csv');
  writeFileSync(csvPath, contents);
  const chunks = [];
  await readWaitsCsv(await openCsvFile(csvPath), rows => chunks.push(rows));
  return chunks.flat();
};

const readRow = async (time, minutes = '45') =>
  (await readWaits(`Park;Ride;Time;Wait (min)\nMK;1;${time};${minutes}`))[0];

it.each([
  '2019-07-04T14:30',
  '2019-07-04 14:30:00',
  '7/4/2019 2:30 PM',
  'July 4, 2019, 2:30pm',
  '2019-07-04T18:30:00.000Z',
  '2019-07-04T11:30:00-07:00',
  '43650.6041666667',
])('reads %s in Florida time', async text => {
  expect(await readRow(text)).toMatchObject({
    date: '2019-07-04',
    time: '14:30',
  });
});

it('reads separate date and time columns', async () => {
  expect(
    await readWaits('date,time,park,ride,minutes\n7/4/19,2:30 PM,MK,1,45'),
  ).toEqual([
    { park: 'MK', ride: '1', date: '2019-07-04', time: '14:30', minutes: 45 },
  ]);
});

it.each([
  ['45 min', 45],
  ['45,0', 45],
  ['4.5E+01', 45],
  ['Closed', null],
  ['', null],
])('reads the wait "%s" as %s', async (text, expectedMinutes) => {
  expect((await readRow('2019-07-04T14:30', text)).minutes).toBe(
    expectedMinutes,
  );
});

it.each([
  ['2019-02-30T14:30', '45', /Line 2: .*2019-02-30/],
  ['2019-07-04', '45', /Line 2: .*not a date and time/],
  ['2019-07-04T14:30', 'long', /Line 2: "long"/],
])(
  'refuses the time %s with the wait %s',
  async (time, minutes, expectedMessage) => {
    await expect(readRow(time, minutes)).rejects.toThrow(expectedMessage);
  },
);

it('names missing columns', async () => {
  await expect(readWaits('park,time\nMK,2019-07-04T14:30')).rejects.toThrow(
    'ride, minutes',
  );
});

it('returns a valid time or throws CsvError for any time cell', async () => {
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
  const readOutcome = async text => {
    try {
      return (await readRow(text)).time;
    } catch (error) {
      return error instanceof CsvError ? 'refused' : error.stack;
    }
  };
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fragment, maxLength: 6 }),
      async text => {
        expect(await readOutcome(text)).toMatch(/^(refused|[0-2]\d:[0-5]\d)$/);
      },
    ),
    { seed: 6, numRuns: 500 },
  );
});

it('refuses a file without rows', async () => {
  await expect(readWaits('park,ride,time,minutes\n')).rejects.toThrow(
    'no rows',
  );
});

describe('a file of several chunks', () => {
  const CHUNK_BYTES = 64 * 1024;
  const FIRST_ROWS = 'park,ride,time,minutes,note\r\nMK,1,3/4/2019 14:30,45,';

  /** The first chunk ends `overlapBytes` into `lastRows`. */
  const buildText = (lastRows, overlapBytes = 0) =>
    `${FIRST_ROWS.padEnd(CHUNK_BYTES - overlapBytes - 2, 'x')}\r\n${lastRows}`;

  it('reads the same rows wherever a chunk ends', async () => {
    const lastRows =
      'EP,Café,3/4/2019 9:00,5,\r\nEP,"Soarin’,\r\n""2""" ,3/4/2019 9:00,5,';
    for (let overlapBytes = 20; overlapBytes < 55; overlapBytes += 1) {
      const waits = await readWaits(buildText(lastRows, overlapBytes));
      expect(waits.map(({ ride }) => ride)).toEqual([
        '1',
        'Café',
        'Soarin’,\n"2"',
      ]);
    }
  });

  it('counts a line break that spans two chunks once', async () => {
    await expect(
      readWaits(buildText('MK,1,3/4/2019 9:00,long,', -1)),
    ).rejects.toThrow('Line 3:');
  });

  it('detects an encoding that only a later chunk shows', async () => {
    const waits = await readWaits(buildText('EP,Soarin’,3/4/2019 9:00,5,'));
    expect(waits[1].ride).toBe('Soarin’');
  });

  it('applies the day-first order of a later chunk to the first', async () => {
    const waits = await readWaits(buildText('MK,1,13/4/2019 9:00,5,'));
    expect(waits[0].date).toBe('2019-04-03');
  });

  it('names the line of a quotation mark that is never closed', async () => {
    await expect(
      readWaits(buildText('MK,"1,3/4/2019 9:00,5,')),
    ).rejects.toThrow('Line 3 has a quotation mark');
  });
});
