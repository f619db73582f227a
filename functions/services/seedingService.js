// Decides what seeding changes. Pure, as it runs inside a transaction.
import * as v from 'valibot';
import { indexRecords } from '../contract/editingRules.js';
import { RECORD_SCHEMAS, RECORD_TYPES } from '../contract/recordTypes.js';
import { listHouseIds } from './changeService.js';
import { listDifferentFields } from './comparisonService.js';

/**
 * @typedef {object} SeedDifference A seed record that is not stored as it is.
 * @property {'added'|'updated'|'kept'} outcome
 * @property {string} type
 * @property {object} record The seed's version.
 * @property {string[]} [fields] The fields in which the stored record differs.
 * @property {string} [changedBy] The author of the stored record.
 */

// Saving a house does not count as editing its event, which must keep listing it.
const includeStoredHouses = (seedRecords, storedIndex) => {
  const houses = [
    ...storedIndex.houses.values(),
    ...seedRecords.houses.filter(({ id }) => !storedIndex.houses.has(id)),
  ];
  const events = seedRecords.events.map(event => ({
    ...event,
    houseIds: listHouseIds(event, houses),
  }));
  return { ...seedRecords, events };
};

/**
 * Compares parsed `seedRecords` with the stored ones. A stored record is updated
 * only if `seedAuthor` saved it last.
 * @returns {SeedDifference[]}
 */
export const listSeedDifferences = (storedRecords, seedRecords, seedAuthor) => {
  const storedIndex = indexRecords(storedRecords);
  const records = includeStoredHouses(seedRecords, storedIndex);
  return RECORD_TYPES.flatMap(type =>
    records[type].flatMap(record => {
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
