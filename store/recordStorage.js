// Reads and writes the user's records. docs/formats.md describes the layout.
import * as v from 'valibot';
import { indexLedgers } from '../services/records/ledgerService';
import {
  DeliveryLogSchema,
  ShallowLedgerSchema,
  LedgerSchema,
  SettingsSchema,
} from '../services/records/recordSchemas';

const STORE_VERSION = 1;
const KEY_PREFIX = 'records:';
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
const DELIVERY_LOG_KEY = `${KEY_PREFIX}deliveryLog`;
const LEDGER_KEY_PREFIX = `${KEY_PREFIX}pass:`;
// setMany cannot remove a key, so an atomic delete writes this value.
const TOMBSTONE = '{"deleted":true}';

export class NewerStoreError extends Error {}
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

const deserializeValue = (text, schema) => {
  const { version, data } = JSON.parse(text);
  if (version > STORE_VERSION) {
    throw new NewerStoreError(
      `Stored version ${version} exceeds ${STORE_VERSION}`,
    );
  }
  return v.parse(schema, data);
};

const serializeValue = data => JSON.stringify({ version: STORE_VERSION, data });

const listLedgerKeys = textsByKey =>
  Object.keys(textsByKey).filter(key => key.startsWith(LEDGER_KEY_PREFIX));

const deserializeOrNull = (text, schema) => {
  try {
    return deserializeValue(text, schema);
  } catch {
    return null;
  }
};

export const readIntactLedgers = textsByKey =>
  listLedgerKeys(textsByKey)
    .map(key => deserializeOrNull(textsByKey[key], LedgerSchema))
    .filter(Boolean);

/** Rejects unless the settings and every pass are readable. Parts never written take `defaults`. */
export const readRecords = async (storage, defaults) => {
  const textsByKey = await readRawRecords(storage);
  return {
    settings:
      SETTINGS_KEY in textsByKey
        ? deserializeValue(textsByKey[SETTINGS_KEY], SettingsSchema)
        : defaults.settings,
    // Losing this log can only repeat a reminder, so it never blocks the load.
    deliveryLog:
      deserializeOrNull(textsByKey[DELIVERY_LOG_KEY], DeliveryLogSchema) ??
      defaults.deliveryLog,
    ledgers: indexLedgers(
      listLedgerKeys(textsByKey).map(key =>
        deserializeValue(textsByKey[key], ShallowLedgerSchema),
      ),
    ),
  };
};

const indexValuesByKey = ({ settings, deliveryLog, ledgers }) => ({
  [SETTINGS_KEY]: settings,
  [DELIVERY_LOG_KEY]: deliveryLog,
  ...Object.fromEntries(
    Object.entries(ledgers).map(([passId, ledger]) => [
      LEDGER_KEY_PREFIX + passId,
      ledger,
    ]),
  ),
});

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

/** Writes only the values that differ by identity, in one atomic step. */
export const writeRecordChanges = (storage, previousRecords, nextRecords) => {
  const previousValues = indexValuesByKey(previousRecords);
  const nextValues = indexValuesByKey(nextRecords);
  const changes = Object.keys({ ...previousValues, ...nextValues })
    .filter(key => previousValues[key] !== nextValues[key])
    .map(key => [
      key,
      key in nextValues ? serializeValue(nextValues[key]) : TOMBSTONE,
    ]);
  return writeAtomically(storage, Object.fromEntries(changes));
};

export const eraseRecords = async storage => {
  const keys = await listRecordKeys(storage);
  await writeAtomically(
    storage,
    Object.fromEntries(keys.map(key => [key, TOMBSTONE])),
  );
};
