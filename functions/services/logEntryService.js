// Builds and filters the change log's entries. Pure, as it runs inside a transaction.
import { DAY_MS } from '../contract/calendarDates.js';
import {
  CHANGE_RETENTION_DAYS,
  getResortId,
  indexRecords,
} from '../contract/editingRules.js';
import { RECORD_TYPES } from '../contract/recordTypes.js';
import { listResortIds } from './changeService.js';
import {
  haveSameContent,
  isEmptyRecord,
  removeAuditFields,
} from './comparisonService.js';

/**
 * @typedef {object} Edit What one save did to one record.
 * @property {string} type
 * @property {string[]} resortIds The record's resort before and after.
 * @property {object|null} before Null where the save added the record.
 * @property {object} after
 */

/**
 * @typedef {object} LogEntry One save.
 * @property {string} id Ids sort in order of time.
 * @property {'save'|'undo'} kind
 * @property {string} changedBy
 * @property {string} changedAt
 * @property {Date} expiresAt
 * @property {string[]} resortIds Those of all its edits.
 * @property {Edit[]} edits
 */

const listEdits = (storedRecords, { records, changedRecords }) => {
  const storedIndex = indexRecords(storedRecords);
  const nextIndex = indexRecords(records);
  const edits = RECORD_TYPES.flatMap(type =>
    changedRecords[type].map(record => {
      const storedRecord = storedIndex[type].get(record.id);
      return {
        type,
        resortIds: listResortIds({ type, record }, storedIndex, nextIndex),
        before: storedRecord ? removeAuditFields(storedRecord) : null,
        after: removeAuditFields(record),
      };
    }),
  );
  return edits.filter(({ type, before, after }) =>
    before ? !haveSameContent(before, after) : !isEmptyRecord(type, after),
  );
};

/**
 * Describes the `update`, { records, changedRecords }, of `storedRecords`.
 * @returns {LogEntry|null} Null where no record's content changed.
 */
export const buildLogEntry = (
  storedRecords,
  update,
  { kind, changedBy, changedAt, idSuffix },
) => {
  const edits = listEdits(storedRecords, update);
  if (edits.length === 0) {
    return null;
  }
  const timestamp = Date.parse(changedAt);
  return {
    id: `${timestamp}-${idSuffix}`,
    kind,
    changedBy,
    changedAt,
    expiresAt: new Date(timestamp + CHANGE_RETENTION_DAYS * DAY_MS),
    resortIds: [...new Set(edits.flatMap(({ resortIds }) => resortIds))],
    edits,
  };
};

/** The edits of `entry` whose record `key` owned at the time, and still owns in `index`. */
export const listOwnedEdits = (key, entry, index) =>
  entry.edits.filter(({ type, resortIds, after }) => {
    const record = index[type].get(after.id);
    return (
      record &&
      [...resortIds, getResortId(index, type, record)].every(resortId =>
        key.resortIds.includes(resortId),
      )
    );
  });
