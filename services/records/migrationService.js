import * as v from 'valibot';
import { subtractItems } from '../../utils/collections';
import {
  createDamagedRecord,
  hasLedgerShape,
  separateDamagedRecords,
} from './integrityService';
import { DamagedRecordSchema } from './recordSchemas';
import { migrateToVersion2 } from './version2Migration';

/**
 * Each is a pure function from a Snapshot of one version to the next. It runs before
 * validation, so it must pass a damaged record through without throwing.
 */
const MIGRATIONS = [migrateToVersion2];

export const RECORDS_VERSION = MIGRATIONS.length + 1;

export class NewerVersionError extends Error {}

/**
 * @typedef {object} Snapshot Unchecked records from the device store, a backup or raw data.
 * It has the parts of Records, any of which may be missing, with `ledgers` as a list.
 * @property {number} version
 */

/**
 * A generator that yields between ledgers. Migrates and checks a Snapshot. `settings` and
 * `deliveryLog` are returned unchecked, and `newDamagedRecords` are those found by this call.
 */
export function* readSnapshot({ version, ledgers, ...parts }) {
  if (version > RECORDS_VERSION) {
    throw new NewerVersionError(
      `Snapshot version ${version} exceeds ${RECORDS_VERSION}`,
    );
  }
  const ledgerList = ledgers.filter(hasLedgerShape);
  const snapshot = MIGRATIONS.slice(version - 1).reduce(
    (current, migrateSnapshot) => migrateSnapshot(current),
    { ...parts, ledgers: ledgerList },
  );
  const records = yield* separateDamagedRecords(snapshot);
  const newDamagedRecords = subtractItems(ledgers, ledgerList)
    .map(ledger => createDamagedRecord('pass', ledger))
    .concat(records.damagedRecords);
  const knownDamagedRecords = []
    .concat(snapshot.damagedRecords)
    .filter(record => v.is(DamagedRecordSchema, record));
  return {
    ...records,
    settings: snapshot.settings,
    deliveryLog: snapshot.deliveryLog,
    damagedRecords: knownDamagedRecords.concat(newDamagedRecords),
    newDamagedRecords,
  };
}
