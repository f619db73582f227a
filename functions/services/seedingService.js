// Decides what seeding changes. Pure, as it runs inside a transaction.
import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';
import { indexRecords } from '../contract/editingRules.js';
import { RECORD_SCHEMAS, RECORD_TYPES } from '../contract/recordTypes.js';

/**
 * @typedef {object} SeedDifference A seed record that is not stored as it is.
 * @property {'added'|'updated'|'kept'} outcome
 * @property {string} type
 * @property {object} record The seed's version.
 * @property {string[]} [fields] The fields in which the stored record differs.
 * @property {string} [changedBy] The author of the stored record.
 */

// Forms save an unset flag as false, which the seed omits.
const listDifferentFields = (first, second) =>
  Object.keys({ ...first, ...second }).filter(
    field => !isDeepStrictEqual(first[field] ?? false, second[field] ?? false),
  );

/**
 * Compares parsed `seedRecords` with the stored ones. A stored record is updated
 * only if `seedAuthor` saved it last.
 * @returns {SeedDifference[]}
 */
export const listSeedDifferences = (storedRecords, seedRecords, seedAuthor) => {
  const storedIndex = indexRecords(storedRecords);
  return RECORD_TYPES.flatMap(type =>
    seedRecords[type].flatMap(record => {
      const storedRecord = storedIndex[type].get(record.id);
      if (!storedRecord) {
        return [{ outcome: 'added', type, record }];
      }
      const { changedBy } = storedRecord;
      const outcome = changedBy === seedAuthor ? 'updated' : 'kept';
      const fields = listDifferentFields(
        v.parse(RECORD_SCHEMAS[type], storedRecord),
        record,
      );
      return fields.length > 0
        ? [{ outcome, type, record, fields, changedBy }]
        : [];
    }),
  );
};
