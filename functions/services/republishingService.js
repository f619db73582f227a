// Turns documents that were written outside the server into records to publish. Pure.
import { isDeepStrictEqual } from 'node:util';
import {
  findRuleErrors,
  indexRecords,
  safeParseCatalogRecord,
} from '../contract/editingRules.js';
import {
  createRecordSet,
  mergeRecordSets,
  RECORD_TYPES,
} from '../contract/recordTypes.js';

const OPERATOR_AUTHOR = 'Operator';

const createDocumentError = (type, documentId, fieldErrors) =>
  new Error(
    `${type}/${documentId}: ${Object.entries(fieldErrors)[0].join(': ')}`,
  );

const parseDocument = (type, { documentId, data }) => {
  const { record, fieldErrors } = safeParseCatalogRecord(type, data);
  if (fieldErrors) {
    throw createDocumentError(type, documentId, fieldErrors);
  }
  if (record.id !== documentId) {
    throw createDocumentError(type, documentId, {
      id: `"${record.id}" is not the document’s id.`,
    });
  }
  const { version, changedBy, changedAt } = data;
  return { ...record, version, changedBy, changedAt };
};

const assertRulesHold = records => {
  const index = indexRecords(records);
  for (const type of RECORD_TYPES) {
    for (const record of records[type]) {
      const fieldErrors = findRuleErrors(index, type, record);
      // An exception's times were checked against usual hours that may since have changed.
      if (fieldErrors && (type !== 'hoursExceptions' || fieldErrors.parkId)) {
        throw createDocumentError(type, record.id, fieldErrors);
      }
    }
  }
};

const getVersion = record =>
  Number.isInteger(record?.version) ? record.version : 0;

const isEdited = (record, publishedRecord) =>
  publishedRecord
    ? !isDeepStrictEqual(record, publishedRecord)
    : getVersion(record) === 0;

/**
 * Returns { records, changedRecords, publishedAt } for `documents`, a record set of
 * { documentId, data }, or throws for the first invalid one. An edited document
 * gets a new version, so that a form opened before the edit cannot overwrite it.
 */
export const buildRepublication = (
  publishedRecords,
  documents,
  publishedAt,
) => {
  const parsedRecords = createRecordSet(type =>
    documents[type].map(document => parseDocument(type, document)),
  );
  assertRulesHold(parsedRecords);

  const publishedIndex = indexRecords(publishedRecords);
  const changedRecords = createRecordSet(type =>
    parsedRecords[type]
      .filter(record => isEdited(record, publishedIndex[type].get(record.id)))
      .map(record => ({
        ...record,
        version:
          Math.max(
            getVersion(record),
            getVersion(publishedIndex[type].get(record.id)),
          ) + 1,
        changedBy: OPERATOR_AUTHOR,
        changedAt: publishedAt,
      })),
  );
  // Firestore lists documents by id, but the app shows records in their published order.
  const orderedIndex = indexRecords(
    mergeRecordSets([publishedRecords, parsedRecords, changedRecords]),
  );
  const parsedIndex = indexRecords(parsedRecords);
  const records = createRecordSet(type =>
    [...orderedIndex[type].values()].filter(({ id }) =>
      parsedIndex[type].has(id),
    ),
  );
  return { records, changedRecords, publishedAt };
};
