import fc from 'fast-check';
import { strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { RuleError } from '../../../services/records/ruleError';
import { readSpreadsheet } from '../../../services/spreadsheets/spreadsheetService';
import {
  createWorkbookBatches,
  isWorkbookPath,
  splitSharedStrings,
} from '../../../services/spreadsheets/workbookBatchService';
import { readWorkbook } from '../../../services/spreadsheets/workbookService';
import { unzipParts } from '../../../services/spreadsheets/zipService';
import { runToCompletion } from '../../../utils/tasks';
import { previewFile } from '../../support/testImport';
import { buildTextWorkbook, buildWorkbook } from '../../support/testWorkbook';

const FIXTURE_BYTES = readFileSync(
  path.join(__dirname, '../../fixtures/spreadsheets/park-days.xlsx'),
);
const MANY_ROWS = Array.from({ length: 3000 }, (_, index) => [
  'EPCOT',
  `Café ${index}`,
]);

const readRows = async bytes => (await readWorkbook(bytes))[0].rows;

const zipAsStream = contentsByPath => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  Object.entries(contentsByPath).forEach(([partPath, content]) => {
    const file = new ZipDeflate(partPath, { level: 1 });
    zip.add(file);
    file.push(content, true);
  });
  zip.end();
  return Buffer.concat(chunks);
};

test('reads date cells, formulas, booleans and rich text', async () => {
  expect(await previewFile(FIXTURE_BYTES)).toMatchObject({
    skippedRows: [],
    changeMessages: [],
    activities: [
      {
        date: '2026-03-04',
        entrySavingCents: 15910,
        parkingUsed: true,
        note: 'Café Mom’s day 🎆',
      },
      {
        date: '2026-06-07',
        entrySavingCents: 16930,
        parkingUsed: false,
        note: '<b> & "c" r="A9"',
      },
    ],
  });
});

test('the worksheet with dates and parks comes first', async () => {
  const tables = await readSpreadsheet(FIXTURE_BYTES);
  expect(tables.map(({ name }) => name)).toEqual(['Park days', 'Budget']);
});

test('rows keep their numbers and texts across batches', async () => {
  expect(await readRows(buildTextWorkbook(MANY_ROWS))).toEqual(
    MANY_ROWS.map((cells, index) => ({ line: index + 1, cells })),
  );
});

test('no batch is compressed, so that reading it starts no Worker', () => {
  const parts = runToCompletion(
    unzipParts(buildTextWorkbook(MANY_ROWS), isWorkbookPath),
  );
  const methods = new Set();
  for (const { bytes } of createWorkbookBatches(
    parts,
    runToCompletion(splitSharedStrings(parts)),
  )) {
    unzipSync(bytes, { filter: ({ compression }) => methods.add(compression) });
  }
  expect([...methods]).toEqual([0]);
});

test('reads a row after a million empty ones', async () => {
  const bytes = buildWorkbook(
    '<row r="3"/><row r="1048576"><c r="A1048576"><v>7</v></c></row>',
  );
  expect(await readRows(bytes)).toEqual([{ line: 1048576, cells: ['7'] }]);
});

test('refuses a value in column 16,384', async () => {
  await expect(
    readRows(buildWorkbook('<row r="1"><c r="XFD1"><v>7</v></c></row>')),
  ).rejects.toThrow('too many columns');
});

test('reads an archive that gives each part’s size after it', async () => {
  expect(await readWorkbook(zipAsStream(unzipSync(FIXTURE_BYTES)))).toEqual(
    await readWorkbook(FIXTURE_BYTES),
  );
});

test('refuses an archive that expands past the limit', async () => {
  const bytes = zipAsStream({
    'xl/worksheets/sheet1.xml': new Uint8Array(51 * 1024 * 1024),
  });
  await expect(readRows(bytes)).rejects.toThrow('over 50 MB once unpacked');
});

test.each([
  ['another kind of archive', zipSync({ 'content.xml': strToU8('<office/>') })],
  ['a workbook that is cut off', FIXTURE_BYTES.subarray(0, 3000)],
])('refuses %s', async (_name, bytes) => {
  await expect(readRows(bytes)).rejects.toThrow('can’t be read as a workbook');
});

test('a corrupted workbook is read or refused with a RuleError', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(FIXTURE_BYTES.length - 1)),
      fc.nat(255),
      async (index, byte) => {
        const bytes = Uint8Array.from(FIXTURE_BYTES).fill(
          byte,
          index,
          index + 1,
        );
        const outcome = await readWorkbook(bytes).then(
          () => 'read',
          error => (error instanceof RuleError ? 'refused' : error),
        );
        outcomes.add(outcome);
      },
    ),
    { seed: 9, numRuns: 100 },
  );
  expect(outcomes).toEqual(new Set(['read', 'refused']));
});
