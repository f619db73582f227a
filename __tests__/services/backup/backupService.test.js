import fc from 'fast-check';
import {
  parseBackup,
  serializeBackup,
} from '../../../services/backup/backupService';
import { mergeBackup } from '../../../services/backup/restoreService';
import { applyNight } from '../../../services/nights/nightService';
import { findIntegrityFault } from '../../../services/records/integrityService';
import { RuleError } from '../../../services/records/ruleError';
import { ledgersArbitrary } from '../../support/arbitraryLedgers';
import {
  buildContext,
  buildLedger,
  buildVisit,
  buildVisits,
  EVENT_PASS_FIELDS,
  TODAY,
} from '../../support/builders';

const RENEWAL = {
  renewedFromId: 'pass',
  purchaseDate: '2027-01-10',
  expiryDate: '2028-01-09',
};

const serializeLedgers = (...ledgerList) =>
  serializeBackup({
    createdAt: '2026-10-01T16:00:00.000Z',
    celebratedPassIds: [],
    ledgers: ledgerList,
  });
const serializeVisits = (...visits) =>
  serializeLedgers(buildLedger({}, { visits }));
const restoreText = (text, ...savedLedgers) =>
  mergeBackup(buildContext(savedLedgers).ledgers, parseBackup(text));

const visit = buildVisit();
const backupText = serializeVisits(visit);

test('every record survives backup and restore', () => {
  fc.assert(
    fc.property(ledgersArbitrary, ledgers => {
      expect(
        restoreText(serializeLedgers(...Object.values(ledgers))).ledgers,
      ).toEqual(ledgers);
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('restoring twice changes nothing', () => {
  expect(
    restoreText(backupText, restoreText(backupText).ledgers.pass).hasChanges,
  ).toBe(false);
});

test('the phone keeps its own entries and edits', () => {
  const savedVisits = [
    { ...visit, note: 'Edited' },
    buildVisit({ date: '2026-10-02' }),
  ];
  const olderVisit = buildVisit();
  expect(
    restoreText(
      serializeVisits(visit, olderVisit),
      buildLedger({}, { visits: savedVisits }),
    ).ledgers.pass.visits,
  ).toEqual([...savedVisits, olderVisit]);
});

test('an entry outside the pass’s edited dates is counted as a conflict', () => {
  expect(
    restoreText(backupText, buildLedger({ expiryDate: '2026-06-01' })),
  ).toMatchObject({ conflictCount: 1, addedEntryCount: 0 });
});

test('a visit that was typed again is not doubled', () => {
  expect(
    restoreText(backupText, buildLedger({}, { visits: [buildVisit()] })),
  ).toMatchObject({ conflictCount: 1, addedEntryCount: 0 });
});

test('a deleted first term is linked to its renewal again', () => {
  const text = serializeLedgers(
    buildLedger(),
    buildLedger({ ...RENEWAL, id: 'renewal' }),
  );
  const savedRenewal = buildLedger({
    ...RENEWAL,
    id: 'renewal',
    renewedFromId: null,
  });
  expect(
    restoreText(text, savedRenewal).ledgers.renewal.pass.renewedFromId,
  ).toBe('pass');
});

test('a night logged on both sides is kept once', () => {
  const context = buildContext([buildLedger(EVENT_PASS_FIELDS)], {
    isPro: true,
  });
  const buildSeason = id =>
    applyNight(context, {
      id,
      visitId: `${id}-visit`,
      passId: 'event-pass',
      date: TODAY,
    })['event-pass'];
  expect(
    restoreText(serializeLedgers(buildSeason('old')), buildSeason('new'))
      .ledgers['event-pass'],
  ).toEqual(buildSeason('new'));
});

test('a second renewal of one term comes back as its own pass', () => {
  const text = serializeLedgers(
    buildLedger(),
    buildLedger({ ...RENEWAL, id: 'theirs' }),
  );
  expect(
    restoreText(text, buildLedger(), buildLedger({ ...RENEWAL, id: 'ours' }))
      .ledgers.theirs.pass.renewedFromId,
  ).toBeNull();
});

test.each([
  ['cut off', backupText.slice(0, -20), /cut off/],
  ['foreign', '{"photos":[]}', /isn’t a Gateworth backup/],
  ['a spreadsheet', 'Date,Park', /isn’t a Gateworth backup/],
  ['newer', backupText.replace('"version":1', '"version":2'), /newer version/],
  [
    'negative',
    serializeVisits(buildVisit({ entrySavingCents: -1 })),
    /a visit has a missing or invalid amount/,
  ],
  [
    'outside its term',
    serializeVisits(buildVisit({ date: '2020-01-01' })),
    /entry outside its dates/,
  ],
  ['duplicated', serializeVisits(visit, visit), /appears twice/],
  [
    'its own renewal',
    serializeLedgers(buildLedger({ renewedFromId: 'pass' })),
    /overlaps/,
  ],
  [
    'keyed by __proto__',
    backupText.replace('"id":"pass"', '"id":"__proto__"'),
    /a pass has/,
  ],
  [
    'over the note limit',
    serializeVisits(buildVisit({ note: 'x'.repeat(201) })),
    /at most 200 characters/,
  ],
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
  expect(() => parseBackup(text)).toThrow(message);
});

test('a corrupted backup gives valid records or a RuleError', () => {
  const values = [
    ...backupText.matchAll(/(?<=:)("[^"]*"|\[\]|\d+|null|false)(?=[,}])/g),
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...values),
      fc.json({ maxDepth: 1 }),
      (match, replacement) => {
        const text =
          backupText.slice(0, match.index) +
          replacement +
          backupText.slice(match.index + match[0].length);
        try {
          return (
            findIntegrityFault(Object.values(restoreText(text).ledgers)) ===
            null
          );
        } catch (error) {
          return error instanceof RuleError;
        }
      },
    ),
    { seed: 7, numRuns: 2000 },
  );
});

describe('at every limit', () => {
  const ledgerList = Array.from({ length: 15 }, (_, index) => {
    const passId = `pass-number${index}`;
    const fields = {
      passId,
      note: '楽'.repeat(200),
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

  test('a backup stays under the 30 MB file limit', () => {
    expect(Buffer.byteLength(serializeLedgers(...ledgerList))).toBeLessThan(
      30e6,
    );
  });

  test('a stored pass stays under Android’s 2 MB', () => {
    expect(Buffer.byteLength(JSON.stringify(ledgerList[0]))).toBeLessThan(
      1.75e6,
    );
  });

  test('every entry is restored', () => {
    expect(restoreText(serializeLedgers(...ledgerList)).addedEntryCount).toBe(
      30000,
    );
  });
});

test('last year’s term joins this year’s, added on a new phone', () => {
  const currentTerm = buildLedger({
    ...RENEWAL,
    id: 'current',
    renewedFromId: null,
  });
  expect(
    restoreText(backupText, currentTerm).ledgers.current.pass.renewedFromId,
  ).toBe('pass');
});

test('a restored pass that overlaps one of the same name gets a number', () => {
  expect(
    restoreText(backupText, buildLedger({ id: 'current' })).ledgers.pass.pass
      .nickname,
  ).toBe('Gold 2');
});
