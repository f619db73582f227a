// The layout of the device store, which docs/formats.md describes.
import * as v from 'valibot';
import { memoizeByObject } from '../../utils/collections';
import { RECORDS_VERSION } from './migrationService';

export const KEY_PREFIX = 'records:';
const LEDGER_KEY_PREFIX = `${KEY_PREFIX}pass:`;

/** The parts of Records that have one key each. */
export const PART_NAMES = [
  'holders',
  'ownHouses',
  'plannedVisits',
  'damagedRecords',
  'settings',
  'deliveryLog',
];

export const getPartKey = partName => KEY_PREFIX + partName;

export const getLedgerKey = passId => LEDGER_KEY_PREFIX + passId;

/** Memoized, so that a backup reuses the text of each unchanged ledger. */
export const stringifyRecords = memoizeByObject(records =>
  JSON.stringify(records),
);

export const serializeStoredValue = data =>
  `{"version":${RECORDS_VERSION},"data":${stringifyRecords(data)}}`;

export const VersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const StoredValueSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: VersionSchema, data: v.unknown() }),
);

/** The Snapshot in `textsByKey`. A value that cannot be parsed stays text, and so counts as damaged. */
export const parseStoredValues = textsByKey => {
  const snapshot = { ledgers: [] };
  const versions = [];
  Object.entries(textsByKey).forEach(([key, text]) => {
    const { success, output } = v.safeParse(StoredValueSchema, text);
    const partName = PART_NAMES.find(name => getPartKey(name) === key);
    if (success) {
      versions.push(output.version);
    }
    const data = success ? output.data : text;
    if (key.startsWith(LEDGER_KEY_PREFIX)) {
      snapshot.ledgers.push(data);
    } else if (partName) {
      snapshot[partName] = data;
    }
  });
  // A migration rewrites every value in one step, so they all have the same version.
  snapshot.version =
    versions.length > 0 ? Math.max(...versions) : RECORDS_VERSION;
  return snapshot;
};
