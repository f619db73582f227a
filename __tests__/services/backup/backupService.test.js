import fc from 'fast-check';
import {
  serializeBackup,
  serializeRawData,
} from '../../../services/backup/backupService';
import { mergeBackup } from '../../../services/backup/restoreService';
import { countLoggedRecords } from '../../../services/records/limitService';
import {
  getLedgerKey,
  serializeStoredValue,
} from '../../../services/records/storedValueService';
import { sumBy } from '../../../utils/collections';
import { ledgersArbitrary } from '../../support/arbitraryLedgers';
import {
  buildContext,
  buildLedger,
  buildVisit,
  buildVisits,
  TODAY,
} from '../../support/builders';
import { readFixture } from '../../support/fixtures';
import {
  listDamagedRecords,
  readBackupText,
} from '../../support/testHousehold';

const CREATED_AT = '2026-10-01T16:00:00.000Z';

const serializeLedgers = (...ledgerList) =>
  serializeBackup(
    { ...buildContext(ledgerList), ledgers: ledgerList },
    CREATED_AT,
  );
const serializeVisits = (...visits) =>
  serializeLedgers(buildLedger({}, { visits }));

const visit = buildVisit();
const backupText = serializeVisits(visit);

test('every record survives backup and restore', () => {
  fc.assert(
    fc.property(ledgersArbitrary, ledgers => {
      expect(
        mergeBackup(
          buildContext([]),
          readBackupText(serializeLedgers(...Object.values(ledgers))),
        ).records.ledgers,
      ).toEqual(ledgers);
    }),
    { seed: 6, numRuns: 200 },
  );
});

test.each([
  ['cut off', backupText.slice(0, -20), /cut off/],
  ['foreign', '{"photos":[]}', /isn’t a Gateworth backup/],
  ['a spreadsheet', 'Date,Park', /isn’t a Gateworth backup/],
  ['newer', backupText.replace('"version":2', '"version":3'), /newer version/],
  [
    'over the entry limit',
    serializeVisits(...buildVisits(Array(2001).fill(TODAY))),
    /at most 2,000 entries/,
  ],
  [
    'over the pass limit',
    serializeLedgers(
      ...Array.from({ length: 201 }, (_, index) =>
        buildLedger({ id: `pass-${index}` }),
      ),
    ),
    /at most 200 passes/,
  ],
])('refuses a file that is %s', (_name, text, message) => {
  expect(() => readBackupText(text)).toThrow(message);
});

test.each([
  ['a negative amount', buildVisit({ entrySavingCents: -1 })],
  ['a missing field', buildVisit({ parkIds: undefined })],
  ['a date outside its term', buildVisit({ date: '2020-01-01' })],
  ['a note over the limit', buildVisit({ note: 'x'.repeat(201) })],
  ['a repeated id', visit],
  ['no content', null],
])(
  'a visit with %s is set aside, and the rest is read',
  (_name, damagedVisit) => {
    expect(readBackupText(serializeVisits(visit, damagedVisit))).toMatchObject({
      ledgers: { pass: { visits: [visit] } },
      damagedRecords: [
        { kind: 'visit', passName: 'Gold', json: JSON.stringify(damagedVisit) },
      ],
    });
  },
);

test('a pass keyed by __proto__ is set aside', () => {
  expect(
    readBackupText(backupText.replace('"id":"pass"', '"id":"__proto__"'))
      .damagedRecords,
  ).toMatchObject([{ kind: 'pass' }]);
});

test('a pass that renews itself is unlinked', () => {
  expect(
    readBackupText(serializeLedgers(buildLedger({ renewedFromId: 'pass' })))
      .ledgers.pass.pass.renewedFromId,
  ).toBeNull();
});

test.each([
  ['version 1', readFixture('version1/family-backup.json')],
  [
    'version 2',
    serializeLedgers(
      ...Object.values(
        readBackupText(readFixture('version1/family-backup.json')).ledgers,
      ),
    ),
  ],
])(
  'one corrupted value in a %s ledger costs at most that pass, and leaves valid records',
  (_name, text) => {
    const ledgersIndex = text.indexOf('"ledgers"');
    const values = [
      ...text.matchAll(/(?<=:)("[^"]*"|\[\]|\d+|null|false)(?=[,}])/g),
    ].filter(({ index }) => index > ledgersIndex);
    fc.assert(
      fc.property(
        fc.constantFrom(...values),
        fc.json({ maxDepth: 1 }),
        (match, replacement) => {
          const backup = readBackupText(
            text.slice(0, match.index) +
              replacement +
              text.slice(match.index + match[0].length),
          );
          const { records } = mergeBackup(buildContext([]), backup);
          expect(Object.keys(records.ledgers).length).toBeGreaterThanOrEqual(6);
          expect(listDamagedRecords(records)).toEqual([]);
        },
      ),
      { seed: 7, numRuns: 600 },
    );
  },
);

describe.each([
  ['three-byte characters', '楽'],
  ['characters that JSON escapes', '"'],
])('at every limit, with notes of %s', (_name, character) => {
  const ledgerList = Array.from({ length: 15 }, (_, index) => {
    const passId = `pass-number${index}`;
    const fields = {
      passId,
      note: character.repeat(200),
      parkIds: [
        'universal-studios-florida',
        'islands-of-adventure',
        'volcano-bay',
      ],
    };
    return buildLedger(
      { id: passId },
      { visits: buildVisits(Array(2000).fill(TODAY), fields) },
    );
  });
  const rawText = serializeRawData(
    Object.fromEntries(
      ledgerList.map(ledger => [
        getLedgerKey(ledger.pass.id),
        serializeStoredValue(ledger),
      ]),
    ),
    CREATED_AT,
  );

  test('the raw data, the largest file, is under the limit for restoring', () => {
    expect(Buffer.byteLength(rawText)).toBeLessThan(64e6);
  });

  test('a stored pass stays under Android’s 2 MB', () => {
    expect(Buffer.byteLength(serializeStoredValue(ledgerList[0]))).toBeLessThan(
      1.9e6,
    );
  });

  test('every visit is read back from the raw data', () => {
    expect(
      sumBy(Object.values(readBackupText(rawText).ledgers), countLoggedRecords),
    ).toBe(30000);
  });
});
