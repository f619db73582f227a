import * as v from 'valibot';
import { countLoggedRecords } from '../services/records/limitService';
import {
  readSnapshot,
  RECORDS_VERSION,
} from '../services/records/migrationService';
import {
  DeliveryLogSchema,
  SettingsSchema,
} from '../services/records/recordSchemas';
import {
  getLedgerKey,
  getPartKey,
  KEY_PREFIX,
  parseStoredValues,
  PART_NAMES,
  serializeStoredValue,
  stringifyRecords,
} from '../services/records/storedValueService';
import { runToCompletion, waitForDelay } from '../utils/tasks';

// setMany cannot remove a key, so an atomic delete writes this value.
const TOMBSTONE = '{"deleted":true}';
// A write that adds more records is serialized in steps, so that the screen keeps rendering.
const MAX_RECORDS_PER_STEP = 4000;
// Android cannot read back a value over 2 MB, and a character takes up to 3 bytes.
const MAX_DAMAGED_TEXT_LENGTH = 600000;

export class StorageWriteError extends Error {}

const listRecordKeys = async storage =>
  (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));

/** The stored text of every record, by key. */
export const readRawRecords = async storage => {
  const keys = await listRecordKeys(storage);
  const textsByKey = keys.length > 0 ? await storage.getMany(keys) : {};
  return Object.fromEntries(
    keys
      .filter(key => textsByKey[key] !== TOMBSTONE)
      .map(key => [key, textsByKey[key]]),
  );
};

/**
 * Throws unless the settings and every pass are readable. Parts never written take `defaults`.
 * `isStored` is false where the `records` were migrated or had damaged ones set aside.
 */
export const parseRawRecords = (textsByKey, defaults) => {
  const snapshot = parseStoredValues(textsByKey);
  const { settings, deliveryLog, newDamagedRecords, ...parts } =
    runToCompletion(readSnapshot(snapshot));
  if (
    newDamagedRecords.some(({ kind }) => kind === 'pass') ||
    stringifyRecords(parts.damagedRecords).length > MAX_DAMAGED_TEXT_LENGTH
  ) {
    throw new Error(
      `The store has ${newDamagedRecords.length} damaged records that cannot be set aside`,
    );
  }
  return {
    isStored:
      snapshot.version === RECORDS_VERSION && newDamagedRecords.length === 0,
    records: {
      ...parts,
      settings:
        settings === undefined
          ? defaults.settings
          : v.parse(SettingsSchema, settings),
      // Losing this log can only repeat a reminder, so it never blocks the load.
      deliveryLog: v.is(DeliveryLogSchema, deliveryLog)
        ? deliveryLog
        : defaults.deliveryLog,
    },
  };
};

const writeAtomically = async (storage, textsByKey) => {
  const keys = Object.keys(textsByKey);
  if (keys.length === 0) {
    return;
  }
  try {
    await storage.setMany(textsByKey).catch(() => storage.setMany(textsByKey));
  } catch (cause) {
    throw new StorageWriteError(
      `setMany failed twice for ${keys.length} keys`,
      { cause },
    );
  }
  const deletedKeys = keys.filter(key => textsByKey[key] === TOMBSTONE);
  if (deletedKeys.length > 0) {
    // A tombstone that stays holds no data, and reading ignores it.
    await storage.removeMany(deletedKeys).catch(() => {});
  }
};

const serializeChanges = async (storedRecords, records) => {
  const textsByKey = {};
  PART_NAMES.filter(name => storedRecords[name] !== records[name]).forEach(
    name => {
      textsByKey[getPartKey(name)] = serializeStoredValue(records[name]);
    },
  );
  let stepRecordCount = 0;
  for (const passId of Object.keys(records.ledgers).filter(
    id => storedRecords.ledgers[id] !== records.ledgers[id],
  )) {
    if (stepRecordCount > MAX_RECORDS_PER_STEP) {
      await waitForDelay(0);
      stepRecordCount = 0;
    }
    const storedCount = storedRecords.ledgers[passId]
      ? countLoggedRecords(storedRecords.ledgers[passId])
      : 0;
    stepRecordCount +=
      countLoggedRecords(records.ledgers[passId]) - storedCount;
    textsByKey[getLedgerKey(passId)] = serializeStoredValue(
      records.ledgers[passId],
    );
  }
  return textsByKey;
};

const createTombstones = keys =>
  Object.fromEntries(keys.map(key => [key, TOMBSTONE]));

/** Writes the values that differ by identity from `storedRecords`, in one atomic step. */
export const writeRecordChanges = async (storage, storedRecords, records) => {
  const removedIds = Object.keys(storedRecords.ledgers).filter(
    passId => !records.ledgers[passId],
  );
  await writeAtomically(storage, {
    ...createTombstones(removedIds.map(getLedgerKey)),
    ...(await serializeChanges(storedRecords, records)),
  });
};

/** Replaces whatever is stored with `records`, in one atomic step. */
export const replaceRecords = async (storage, records) =>
  writeAtomically(storage, {
    ...createTombstones(await listRecordKeys(storage)),
    ...Object.fromEntries(
      PART_NAMES.map(name => [
        getPartKey(name),
        serializeStoredValue(records[name]),
      ]),
    ),
    ...Object.fromEntries(
      Object.values(records.ledgers).map(ledger => [
        getLedgerKey(ledger.pass.id),
        serializeStoredValue(ledger),
      ]),
    ),
  });

export const eraseRecords = async storage =>
  writeAtomically(storage, createTombstones(await listRecordKeys(storage)));
