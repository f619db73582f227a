import { previewFile, readTable } from '../../support/testImport';

const CLEAN_CSV =
  'Date,Park,Saving,Parking,Note\n2026-03-04,EPCOT,150.50,yes,Fun\n2026-03-25,Animal Kingdom,,no,\n';

const listContent = ({ activities }) =>
  activities.map(({ id, groupId, ...content }) => content);

test.each([
  [
    'semicolons and a decimal comma',
    CLEAN_CSV.replaceAll(',', ';').replace('.', ','),
  ],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['a byte-order mark and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['upper case', CLEAN_CSV.toUpperCase().replace('FUN', 'Fun')],
  ['a title', `Our park days, 2026\n\n${CLEAN_CSV}`],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,,\n\n')],
  ['a comma after each row', CLEAN_CSV.replace(/^2026.*$/gm, '$&,')],
  ['a totals row', `${CLEAN_CSV},Total,309.50,,`],
  ['a template’s unused rows', `${CLEAN_CSV},,$0.00,FALSE,\n,, $-   ,,`],
  ['a repeated header', `${CLEAN_CSV}Date,Park,Saving,Parking,Note`],
  [
    'other headers',
    CLEAN_CSV.replace('Date,Park,Saving', 'Went on,Where,Ticket value ($)'),
  ],
])('a CSV file with %s gives the clean result', async (_name, text) => {
  const preview = await previewFile(text);
  expect(preview.skippedRows).toEqual([]);
  expect(listContent(preview)).toEqual(
    listContent(await previewFile(CLEAN_CSV)),
  );
});

const ACCENTED_CSV = 'Date,Park,Note\r\n3/4/2026,EPCOT,Café Mom’s day\r\n';

test.each([
  ['Windows-1252', Buffer.from(ACCENTED_CSV.replace('’', '\x92'), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${ACCENTED_CSV}`, 'utf16le')],
  ['UTF-8', Buffer.from(ACCENTED_CSV)],
])('a note in %s keeps its text', async (_encoding, bytes) => {
  expect((await previewFile(bytes)).activities).toMatchObject([
    { note: 'Café Mom’s day' },
  ]);
});

test('one visit and a million empty rows is one visit', async () => {
  const table = await readTable(
    `Date,Park\n3/4/2026,EPCOT\n${',\n'.repeat(1000000)}`,
  );
  expect(table.rows).toHaveLength(1);
});

test('a note that equals a column name is not taken for a header', async () => {
  expect(
    (await readTable('3/4/2026,EPCOT,Fun\n3/5/2026,MK,Drove')).rows,
  ).toHaveLength(2);
});

describe('16,384 mostly empty columns', () => {
  const padding = ','.repeat(16382);

  test('are dropped where they are empty', async () => {
    const table = await readTable(
      `Date,Park${padding}\n${`3/4/2026,EPCOT${padding}\n`.repeat(20)}`,
    );
    expect(table.rows.map(({ cells }) => cells)).toEqual(
      Array(20).fill(['3/4/2026', 'EPCOT']),
    );
  });

  test('are refused by the column limit where the last one is used', async () => {
    await expect(
      readTable(
        `Date,Park${padding}\n${`3/4/2026,EPCOT${padding}x\n`.repeat(1900)}`,
      ),
    ).rejects.toThrow('too many columns. The limit is 100.');
  });
});

test.each([
  ['an empty file', '', /no rows/],
  [
    'two million empty lines',
    `Date,Park${'\n'.repeat(2000000)}`,
    /too many lines/,
  ],
  ['a header alone', 'Date,Park\n', /no rows/],
  [
    'an .xls file',
    Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
    /save it as Excel \(\.xlsx\) or CSV/,
  ],
  [
    'a million rows',
    `Date,Park\n${'a,b\n'.repeat(1000000)}`,
    /The limit is 60,000/,
  ],
])('refuses %s by its cause', async (_name, content, message) => {
  await expect(readTable(content)).rejects.toThrow(message);
});
