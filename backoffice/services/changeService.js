import {
  findRuleErrors,
  indexRecords,
  safeParseCatalogRecord,
} from '../../functions/contract/editingRules';
import { findPlausibilityErrors } from '../../functions/contract/plausibilityRules';
import {
  buildEmptyRecord,
  createRecordSet,
} from '../../functions/contract/recordTypes';

const MAX_SLUG_LENGTH = 60;

/** `suffix` is random, as an editor cannot see the ids that other resorts use. */
export const buildRecordId = (name, suffix) => {
  const slug = (name.toLowerCase().match(/[a-z0-9]+/g) ?? ['record']).join('-');
  return `${slug.slice(0, MAX_SLUG_LENGTH)}-${suffix}`;
};

/** A change that sets `fields` on `storedRecord`, which is undefined for a new record. */
export const buildChange = (type, storedRecord, fields) => ({
  type,
  record: { ...storedRecord, ...fields },
  baseVersion: storedRecord?.version ?? 0,
});

/** Whether `index` already holds the content of every change, whatever its version. */
export const areChangesStored = (index, changes) =>
  changes.every(({ type, record: input }) => {
    const { record } = safeParseCatalogRecord(type, input);
    const { record: storedRecord } = safeParseCatalogRecord(
      type,
      index[type].get(record?.id),
    );
    // Parsing strips the version fields and puts keys in the schema's order.
    return (
      Boolean(record) && JSON.stringify(record) === JSON.stringify(storedRecord)
    );
  });

/** Returns a copy of `index` with the records of `changes`. */
export const applyChanges = (index, changes) =>
  indexRecords(
    createRecordSet(type => [...index[type].values()]),
    changes,
  );

/**
 * The changes to `index` that return the records of `changes` to their content in
 * `previousIndex`. An added record is emptied if its type allows, and otherwise left.
 */
export const listReversals = (index, changes, previousIndex) =>
  changes.flatMap(({ type, record }) => {
    const { version } = index[type].get(record.id);
    const previousRecord =
      previousIndex[type].get(record.id) ?? buildEmptyRecord(type, record);
    return previousRecord
      ? [{ type, record: { ...previousRecord, version }, baseVersion: version }]
      : [];
  });

/** Applies the server's rules. Returns { changes }, or the first invalid one's { fieldErrors }. */
export const validateChanges = (index, changes) => {
  const nextIndex = applyChanges(index, changes);
  for (const { type, record: input } of changes) {
    const { record, fieldErrors: schemaErrors } = safeParseCatalogRecord(
      type,
      input,
    );
    const fieldErrors =
      schemaErrors ??
      findRuleErrors(nextIndex, type, record) ??
      findPlausibilityErrors({ storedIndex: index, nextIndex }, type, record);
    if (fieldErrors) {
      return { fieldErrors };
    }
  }
  return { changes };
};
