import fc from 'fast-check';
import { listActivities } from '../../../services/records/activityService';
import { RuleError } from '../../../services/records/ruleError';
import { serializeHistory } from '../../../services/spreadsheets/exportService';
import { SpreadsheetImport } from '../../../services/spreadsheets/importService';
import { readSpreadsheet } from '../../../services/spreadsheets/spreadsheetService';
import { revalueChangedDays } from '../../../services/visits/dayValueService';
import { listActivitiesByDate } from '../../../services/visits/historyService';
import { indexById } from '../../../utils/collections';
import {
  emptyPassesContext,
  ledgersArbitrary,
} from '../../support/arbitraryLedgers';
import {
  buildContext,
  buildLedger,
  buildVisit,
  EVENT_PASS_FIELDS,
} from '../../support/builders';
import { listDamagedRecords } from '../../support/testHousehold';

const CLEAN_SHEET =
  'Date,Park,Saving,Parking,Note\n2026-03-04,Castle Park,150.50,yes,Fun\n2026-03-25,Future Park,,no,\n';

const importText = (
  text,
  context = buildContext([buildLedger()]),
  options = {},
) => {
  const sheet = { ...readSpreadsheet(text), ...options };
  const sheetImport = new SpreadsheetImport(context, sheet);
  sheet.rows.forEach((row, index) =>
    sheetImport.addRow(row, `imported-${index}`),
  );
  const ledgers = revalueChangedDays(
    context.catalog,
    context.ledgers,
    sheetImport.ledgers,
  );
  const activitiesById = indexById(
    Object.values(ledgers).flatMap(listActivities),
  );
  return {
    ledgers,
    skippedRows: sheetImport.skippedRows,
    entries: sheetImport.entries.map(({ id }) => activitiesById[id]),
  };
};

test('reads a clean sheet, with the default for a missing saving', () => {
  expect(importText(CLEAN_SHEET).entries).toMatchObject([
    {
      date: '2026-03-04',
      parkIds: ['castle'],
      entrySavingCents: 15050,
      extraSavingCents: 3500,
      note: 'Fun',
    },
    {
      date: '2026-03-25',
      parkIds: ['future'],
      entrySavingCents: 15900,
      extraSavingCents: 0,
    },
  ]);
});

test.each([
  [
    'semicolons and a decimal comma',
    CLEAN_SHEET.replaceAll(',', ';').replace('.', ','),
  ],
  ['tabs', CLEAN_SHEET.replaceAll(',', '\t')],
  [
    'a byte-order mark and CRLF',
    `\ufeff${CLEAN_SHEET.replaceAll('\n', '\r\n')}`,
  ],
  ['upper case', CLEAN_SHEET.toUpperCase().replace('FUN', 'Fun')],
  ['a title', `Our park days, 2026\n\n${CLEAN_SHEET}`],
  ['empty rows', CLEAN_SHEET.replaceAll('\n', '\n,,,,\n\n')],
  ['a totals row', `${CLEAN_SHEET},Total,309.50,,`],
  [
    'days first',
    CLEAN_SHEET.replace('2026-03-04', '4/3/2026').replace(
      '2026-03-25',
      '25/3/2026',
    ),
  ],
  ['fans’ names', CLEAN_SHEET.replace('Castle Park', 'cp')],
  [
    'other headers',
    CLEAN_SHEET.replace(
      'Date,Park,Saving',
      'Visit Date,Where,Ticket value ($)',
    ),
  ],
])('a sheet with %s gives the clean result', (_name, text) => {
  const { entries, skippedRows } = importText(text);
  expect({ entries, skippedRows }).toEqual({
    entries: importText(CLEAN_SHEET).entries,
    skippedRows: [],
  });
});

test.each([
  ['soon,CP', /is not a date/],
  ['2025-03-04,CP', /outside the dates of your passes/],
  ['2026-03-04,Moon Base', /No park is called “Moon Base”/],
  ['2026-03-04,', /park is missing/],
  ['2026-03-04,Reef Park', /covers Reef Park/],
  ['2026-03-04,CP,-5', /negative/],
  [`2026-03-04,CP,,${'x'.repeat(201)}`, /at most 200 characters/],
  ['2026-03-04,CP,,,Nobody', /None of your passes is called/],
])('row %# is left out with its line and reason', (row, reason) => {
  expect(
    importText(
      `Date,Park,Saving,Note,Pass\n2026-02-01,CP,,"two\nlines"\n\n${row}`,
    ).skippedRows,
  ).toEqual([{ line: 5, reason: expect.stringMatching(reason) }]);
});

test('several parks in a cell make one visit', () => {
  expect(importText('Date,Park\n2026-03-04,CP & FP').entries).toMatchObject([
    { parkIds: ['castle', 'future'], entrySavingCents: 24900 },
  ]);
});

test('parking counts once on a day with two rows', () => {
  expect(
    importText(
      'Date,Park,Parking\n2026-03-04,CP,35\n2026-03-04,FP,35',
    ).entries.map(visit => visit.parkingCents),
  ).toEqual([3500, 0]);
});

test('rows already logged are skipped', () => {
  const context = buildContext(Object.values(importText(CLEAN_SHEET).ledgers));
  expect(
    importText(CLEAN_SHEET, context).skippedRows.map(({ reason }) => reason),
  ).toEqual(['Already logged.', 'Already logged.']);
});

test('a row goes to the term that holds its date', () => {
  const renewal = buildLedger({
    id: 'renewal',
    renewedFromId: 'pass',
    purchaseDate: '2027-01-10',
    expiryDate: '2028-01-09',
  });
  const { entries } = importText(
    'Date,Park\n2027-01-09,CP\n2027-01-10,CP',
    buildContext([buildLedger(), renewal]),
  );
  expect(entries.map(entry => entry.passId)).toEqual(['pass', 'renewal']);
});

test('a locked pass takes no rows', () => {
  const context = buildContext([
    buildLedger(),
    buildLedger({ id: 'second', tierId: 'ocean' }),
  ]);
  expect(
    importText('Date,Park\n2026-03-04,Reef Park', context).skippedRows[0]
      .reason,
  ).toMatch(/oldest annual pass/);
});

test('corrected columns are used in a sheet with no header', () => {
  expect(
    importText('CP,2026-03-04\nFP,2026-03-05', undefined, {
      columnIndexes: { park: 0, date: 1 },
    }).entries,
  ).toHaveLength(2);
});

test.each([
  ['a workbook', 'PK\u0003\u0004content', /save it as CSV/],
  ['an empty file', '', /no rows/],
  [
    'an open quote',
    'Date,Park\n2026-03-04,"CP\n2026-03-05,FP',
    /Line 2 has a quotation mark/,
  ],
  [
    '30,001 rows',
    `Date,Park\n${'2026-03-04,CP\n'.repeat(30001)}`,
    /at most 30,000/,
  ],
  ['a million rows', `Date,Park\n${'a,b\n'.repeat(1000000)}`, /at most 30,000/],
])('refuses %s by cause', (_name, text, message) => {
  expect(() => readSpreadsheet(text)).toThrow(message);
});

test('an exported formula stays text', () => {
  expect(
    serializeHistory(
      buildContext([
        buildLedger({}, { visits: [buildVisit({ note: '=1+1' })] }),
      ]),
    ),
  ).toContain(`"'=1+1"`);
});

test('every entry survives export and import', () => {
  const listContent = ledgers =>
    listActivitiesByDate(Object.values(ledgers))
      .flat()
      .map(({ id, groupId, typedParkingCents, ...content }) => content);
  fc.assert(
    fc.property(ledgersArbitrary, ledgers => {
      const text = serializeHistory({ ...emptyPassesContext, ledgers });
      expect(listContent(importText(text, emptyPassesContext).ledgers)).toEqual(
        listContent(ledgers),
      );
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a corrupted sheet gives valid records or a RuleError', () => {
  fc.assert(
    fc.property(
      fc.nat(CLEAN_SHEET.length),
      fc.nat(10),
      fc.string({ unit: 'binary-ascii' }),
      (index, removedCount, insertion) => {
        const text =
          CLEAN_SHEET.slice(0, index) +
          insertion +
          CLEAN_SHEET.slice(index + removedCount);
        try {
          return listDamagedRecords(importText(text)).length === 0;
        } catch (error) {
          return error instanceof RuleError;
        }
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});

test('a row that overlaps a saved visit is left out', () => {
  const context = buildContext([buildLedger({}, { visits: [buildVisit()] })]);
  expect(
    importText('Date,Park,Saving\n2026-10-01,CP + FP,249', context).entries,
  ).toEqual([]);
});

test('a row that names no pass never lands on an event pass', () => {
  const context = buildContext(
    [
      buildLedger({ purchaseDate: '2026-11-01' }),
      buildLedger(EVENT_PASS_FIELDS),
    ],
    { isPro: true },
  );
  expect(
    importText('Date,Park\n2026-10-01,CP', context, { preferredPassId: 'pass' })
      .entries,
  ).toEqual([]);
});

test.each(['Future', 'FP (food & wine)'])('%p matches Future Park', name => {
  expect(importText(`Date,Park\n2026-03-04,${name}`).entries).toMatchObject([
    { parkIds: ['future'] },
  ]);
});

test('a name that fits two of the pass’s parks is left out', () => {
  expect(
    importText('Date,Park\n2026-03-04,e Park').skippedRows[0].reason,
  ).toMatch(/fits both Castle Park and Future Park/);
});

test('a parking fee saves nothing on a tier without parking', () => {
  const context = buildContext([buildLedger({ tierId: 'silver' })]);
  expect(
    importText('Date,Park,Parking\n2026-03-04,CP,35', context).entries,
  ).toMatchObject([{ parkingUsed: true, parkingCents: 0 }]);
});
