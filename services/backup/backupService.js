import * as v from 'valibot';
import { TimestampSchema } from '../../functions/contract/fieldSchemas';
import { hasLedgerShape } from '../records/integrityService';
import { createLedger } from '../records/ledgerService';
import { assertWithinLimits } from '../records/limitService';
import { readSnapshot, RECORDS_VERSION } from '../records/migrationService';
import { RuleError } from '../records/ruleError';
import {
  parseStoredValues,
  stringifyRecords,
  VersionSchema,
} from '../records/storedValueService';

const BACKUP_FORMAT = 'gateworth-backup';

const BackupSchema = v.looseObject({
  version: VersionSchema,
  createdAt: TimestampSchema,
  ledgers: v.array(v.unknown()),
});

const RawDataSchema = v.object({
  createdAt: TimestampSchema,
  rawValues: v.record(v.string(), v.unknown()),
});

const serializeFile = content =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    version: RECORDS_VERSION,
    ...content,
  });

const pickBackupParts = records => ({
  ledgers: records.ledgers,
  holders: records.holders,
  ownHouses: records.ownHouses,
  plannedVisits: records.plannedVisits,
  damagedRecords: records.damagedRecords,
});

/** A backup of `records`. It holds neither the subscription nor the install id. */
export const serializeBackup = (records, createdAt) => {
  const { ledgers, ...otherParts } = pickBackupParts(records);
  const textWithoutLedgers = serializeFile({
    createdAt,
    celebratedPassIds: records.settings.celebratedPassIds,
    ...otherParts,
  });
  // Joined as text, so that unchanged ledgers are not serialized again.
  const ledgersText = Object.values(ledgers).map(stringifyRecords).join();
  return `${textWithoutLedgers.slice(0, -1)},"ledgers":[${ledgersText}]}`;
};

/** A file of every stored value, verbatim. parseBackup reads it as the device store is read. */
export const serializeRawData = (rawValues, createdAt) =>
  serializeFile({ createdAt, rawValues });

const createDamageError = () =>
  new RuleError(
    'This backup is cut off or damaged. Copy it to this phone again.',
  );

const createNewerVersionError = () =>
  new RuleError(
    'This backup is from a newer version of Gateworth. Update the app, then try again.',
  );

const parseJson = text => {
  try {
    // trim() also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    if (text.slice(0, 100).includes(BACKUP_FORMAT)) {
      throw createDamageError();
    }
    return null;
  }
};

const getSnapshot = content => {
  if (content?.format !== BACKUP_FORMAT) {
    throw new RuleError('This file isn’t a Gateworth backup.');
  }
  const snapshot = v.is(RawDataSchema, content)
    ? { ...parseStoredValues(content.rawValues), createdAt: content.createdAt }
    : content;
  if (
    typeof snapshot.version === 'number' &&
    snapshot.version > RECORDS_VERSION
  ) {
    throw createNewerVersionError();
  }
  if (!v.is(BackupSchema, snapshot)) {
    throw createDamageError();
  }
  return snapshot;
};

/**
 * @typedef {object} Backup The valid parts of Records in a file, without the settings.
 * @property {string} createdAt
 * @property {string[]} celebratedPassIds
 */

/** A generator that yields between ledgers. Returns the Backup, or throws RuleError with the cause. */
export function* parseBackup(text) {
  const snapshot = getSnapshot(parseJson(text));
  // An oversized file is refused before its records are read.
  assertWithinLimits({
    ...snapshot,
    ledgers: snapshot.ledgers.map(ledger =>
      hasLedgerShape(ledger) ? ledger : createLedger(null),
    ),
  });
  yield;
  const records = yield* readSnapshot(snapshot);
  const celebratedIds = [].concat(
    snapshot.celebratedPassIds ?? records.settings?.celebratedPassIds,
  );
  return {
    createdAt: snapshot.createdAt,
    celebratedPassIds: Object.keys(records.ledgers).filter(passId =>
      celebratedIds.includes(passId),
    ),
    ...pickBackupParts(records),
  };
}
