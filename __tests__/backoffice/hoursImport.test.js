import fc from 'fast-check';
import { validateChanges } from '../../backoffice/services/changeService';
import { previewHoursImport } from '../../backoffice/services/hoursImportService';
import { MAX_CHANGE_COUNT } from '../../functions/contract/editingRules';
import { STORED_INDEX } from '../support/storedRecords';

const VALID_ROW = 'MK,2030-07-04,09:00,25:00';

const previewText = (text, chosenParkIds = []) =>
  previewHoursImport(STORED_INDEX, text, new Map(chosenParkIds));

const previewRows = (rows, chosenParkIds) =>
  previewText(['park,date,open,close', ...rows].join('\n'), chosenParkIds);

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
  ['EP,2030-07-05,9:00,5:00', 'Check AM and PM.'],
])('reports the row %s and keeps the others', (row, expectedMessage) => {
  const { rowErrors, changes } = previewRows([VALID_ROW, row]);
  expect(rowErrors).toMatchObject([
    { line: 3, error: expect.stringContaining(expectedMessage) },
  ]);
  expect(changes).toHaveLength(1);
});

it.each(['10', '11:00', '12:00', '4:00'])(
  'asks for AM or PM on the close %s',
  close => {
    expect(
      previewRows([`MK,2030-07-04,9:00,${close}`]).rowErrors,
    ).toMatchObject([
      { error: `Add AM or PM to the closing time “${close}”.` },
    ]);
  },
);

it('reads a close without AM or PM where another is in 24-hour time', () => {
  const { changes } = previewRows([VALID_ROW, 'MK,2030-07-05,9:00,1:00']);
  expect(changes[1].record.close).toBe('01:00');
});

it('reads a dash beside “closed” as blank', () => {
  expect(previewRows(['MK,2030-07-04,Closed,-']).changes).toMatchObject([
    { record: { closed: true } },
  ]);
});

it('uses the park chosen for an unknown code', () => {
  expect(
    previewRows(['XX,2030-07-05,closed,'], [['XX', 'epcot']]).changes,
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

it('accounts for every row, and produces only valid changes', () => {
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
      const { changes, rowErrors, unchangedCount } = previewRows(rows);
      expect(
        new Set(rowErrors.map(({ line }) => line)).size +
          changes.length +
          unchangedCount,
      ).toBe(rows.length);
      expect(validateChanges(STORED_INDEX, changes)).toEqual({ changes });
    }),
    { seed: 6, numRuns: 300 },
  );
});
