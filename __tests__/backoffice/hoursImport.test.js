import fc from 'fast-check';
import { validateChanges } from '../../backoffice/services/changeService';
import {
  NO_CHOICES,
  previewHoursImport,
  SKIPPED_PARK_ID,
} from '../../backoffice/services/hoursImportService';
import { MAX_CHANGE_COUNT } from '../../functions/contract/editingRules';
import { STORED_INDEX } from '../support/storedRecords';

const VALID_ROW = 'MK,2030-07-04,09:00,25:00';

const previewText = (text, choices) =>
  previewHoursImport(STORED_INDEX, text, { ...NO_CHOICES, ...choices });

const previewRows = (rows, choices) =>
  previewText(['park,date,open,close', ...rows].join('\n'), choices);

it.each([
  ['a CSV file', `park,date,open,close,note\n${VALID_ROW},x`],
  [
    'pasted cells',
    'Date\tPark\tOpens\tCloses\n7/4/2030\tmagic kingdom\t9:00 AM\t1:00 AM',
  ],
  [
    'semicolons under a title',
    'July hours\r\n\r\nPark;Date;Open;Close\r\nMK;4 Jul 2030;9am;1am\r\n',
  ],
  [
    'a stray quotation mark',
    `park,date,open,close,note\n${VALID_ROW},"Boo" party`,
  ],
  ['concatenated files', `park,date,open,close\n${VALID_ROW}\n`.repeat(2)],
])('reads %s', (_description, text) => {
  expect(previewText(text)).toMatchObject({
    rowErrors: [],
    changes: [
      {
        record: {
          parkId: 'magic-kingdom',
          date: '2030-07-04',
          open: '09:00',
          close: '01:00',
        },
      },
    ],
  });
});

it.each([
  ['XX,2030-07-05,9am,5pm', 'Choose which park “XX” is.'],
  ['EP,2030-02-30,9am,5pm', '2030-02-30'],
  ['EP,2030-07-05,9am,late', '“late” is not a time.'],
  ['EP,2030-07-05,9am,', 'Give both times'],
  ['EP,2030-07-05,9:00,5am', 'Check AM and PM.'],
])('reports the row %s and keeps the others', (row, expectedMessage) => {
  const { rowErrors, changes } = previewRows([VALID_ROW, row]);
  expect(rowErrors).toMatchObject([
    { line: 3, error: expect.stringContaining(expectedMessage) },
  ]);
  expect(changes).toHaveLength(1);
});

describe('a time without AM or PM', () => {
  it.each([
    ['09:00,09:00', 'close', '09:00'],
    ['09:00,11:00', 'close', '11:00'],
    ['9,10', 'close', '10'],
    ['0900,1100', 'close', '1100'],
    ['9:00,12:00', 'close', '12:00'],
    ['10:00,4:00', 'close', '4:00'],
    ['1:00,9:00 PM', 'open', '1:00'],
  ])('in %s is asked, even beside a 24-hour row', (times, column, text) => {
    expect(previewRows([VALID_ROW, `MK,2030-07-05,${times}`])).toMatchObject({
      timeQuestions: [{ line: 3, column, text }],
      rowErrors: [{ line: 3, error: `Choose AM or PM for “${text}”.` }],
      changes: [{ record: { date: '2030-07-04' } }],
    });
  });

  it('is not settled by another row’s leading zero', () => {
    expect(
      previewRows(['MK,2030-07-04,09:00,09:00', 'MK,2030-07-05,09:00,11:00'])
        .changes,
    ).toEqual([]);
  });

  it('is answered once for all of its rows', () => {
    const rows = ['MK,2030-07-04,9:00,11:00', 'EP,2030-07-05,11:00,11'];
    const [{ key, readings }] = previewRows(rows).timeQuestions;
    expect(
      previewRows(rows, { times: new Map([[key, readings.pm]]) }).changes,
    ).toMatchObject([
      { record: { open: '09:00', close: '23:00' } },
      { record: { open: '11:00', close: '23:00' } },
    ]);
  });

  it('is after midnight for the close 01:00 in a 24-hour file', () => {
    const { changes } = previewRows([VALID_ROW, 'MK,2030-07-05,09:00,01:00']);
    expect(changes[1].record.close).toBe('01:00');
  });

  it('is not settled by a refused 24-hour row', () => {
    expect(
      previewRows(['MK,soon,09:00,21:00', 'MK,2030-07-05,09:00,04:00'])
        .timeQuestions,
    ).toMatchObject([{ text: '04:00' }]);
  });
});

describe('April with one 14/3/2027', () => {
  const listRows = firstDay => [
    ...Array.from(
      { length: 10 },
      (_, index) => `MK,4/${firstDay + index}/2027,8am,11pm`,
    ),
    'MK,14/3/2027,8am,11pm',
  ];
  const expectOnlyAprilImported = ({ changes, rowErrors }) => {
    expect(changes.map(({ record }) => record.date.slice(0, 7))).toEqual(
      Array(10).fill('2027-04'),
    );
    expect(rowErrors).toMatchObject([
      { line: 12, error: expect.stringContaining('14/3/2027') },
    ]);
  };

  it('names that row and imports the rest', () => {
    expectOnlyAprilImported(previewRows(listRows(5)));
  });

  it('asks where no other date settles the order', () => {
    expect(previewRows(listRows(1)).dateFormat).toMatchObject({
      order: null,
      outlier: { line: 12 },
    });
  });

  it('follows the answer', () => {
    expectOnlyAprilImported(
      previewRows(listRows(1), { dateOrder: 'monthFirst' }),
    );
  });
});

it('skips the rows of a matched park that is set to skip', () => {
  expect(
    previewRows([VALID_ROW], { parkIds: new Map([['MK', SKIPPED_PARK_ID]]) }),
  ).toMatchObject({
    changes: [],
    rowErrors: [{ error: '“MK” is set to be skipped.' }],
  });
});

it('reads a dash beside “closed” as blank', () => {
  expect(previewRows(['MK,2030-07-04,Closed,-']).changes).toMatchObject([
    { record: { closed: true } },
  ]);
});

it('uses the park chosen for an unknown code', () => {
  expect(
    previewRows(['XX,2030-07-05,closed,'], {
      parkIds: new Map([['XX', 'epcot']]),
    }).changes,
  ).toMatchObject([{ record: { parkId: 'epcot', closed: true } }]);
});

it('reports both of two rows that disagree', () => {
  expect(previewRows([VALID_ROW, 'MK,2030-07-04,9am,5pm'])).toMatchObject({
    changes: [],
    rowErrors: [{ line: 2 }, { line: 3 }],
  });
});

it('skips a row that is already saved', () => {
  expect(previewRows(['Volcano Bay,2027-01-08,closed,closed'])).toMatchObject({
    changes: [],
    unchangedCount: 1,
  });
});

it('names the missing columns', () => {
  expect(previewText('park,date\nMK,2030-07-04').fileError).toContain(
    'open, close',
  );
});

it('refuses more rows than one save takes', () => {
  expect(
    previewRows(Array(MAX_CHANGE_COUNT + 1).fill(VALID_ROW)).fileError,
  ).toContain('5,000 rows');
});

it('accounts for every row, keeps a valid one, and produces only valid changes', () => {
  const createCell = (...values) =>
    fc.oneof(
      { arbitrary: fc.constantFrom(...values), weight: 4 },
      fc.stringMatching(/^[\w:/.-]{1,12}$/),
    );
  const timeCell = createCell('9am', '25:00', '5:00', 'closed', '');
  const arbitraryRow = fc
    .tuple(
      createCell('MK', 'EP', '__proto__'),
      createCell('2030-07-04', '7/5/30'),
      timeCell,
      timeCell,
    )
    .map(String);
  fc.assert(
    fc.property(fc.array(arbitraryRow, { minLength: 1 }), rows => {
      const { changes, rowErrors, unchangedCount } = previewRows([
        ...rows,
        'AK,2031-01-02,9am,5pm',
      ]);
      expect(
        new Set(rowErrors.map(({ line }) => line)).size +
          changes.length +
          unchangedCount,
      ).toBe(rows.length + 1);
      expect(changes.at(-1).record.date).toBe('2031-01-02');
      expect(validateChanges(STORED_INDEX, changes)).toEqual({ changes });
    }),
    { seed: 6, numRuns: 300 },
  );
});
