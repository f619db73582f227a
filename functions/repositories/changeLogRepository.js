import {
  assertFitsDocument,
  compressJson,
  decompressJson,
} from './sharedDocuments.js';

// Firestore's limit on the values of one array-contains-any filter.
const MAX_FILTER_VALUES = 30;

const splitIntoFilters = resortIds =>
  Array.from(
    { length: Math.ceil(resortIds.length / MAX_FILTER_VALUES) },
    (_, index) =>
      resortIds.slice(
        index * MAX_FILTER_VALUES,
        (index + 1) * MAX_FILTER_VALUES,
      ),
  );

const decodeEntry = document => {
  const { gzippedEdits, expiresAt, ...fields } = document.data();
  return {
    ...fields,
    expiresAt: expiresAt.toDate(),
    edits: decompressJson(gzippedEdits),
  };
};

/** Stores one LogEntry for each save. The TTL policy in firestore.indexes.json deletes it after `expiresAt`. */
export const createChangeLogRepository = firestore => {
  const entries = firestore.collection('changeLog');

  return {
    addEntry(transaction, { edits, ...fields }) {
      const gzippedEdits = compressJson(edits);
      assertFitsDocument([gzippedEdits], 'The change log entry');
      transaction.set(entries.doc(fields.id), { ...fields, gzippedEdits });
    },

    /** Returns undefined where no entry has `id`. */
    async readEntry(id) {
      const document = await entries.doc(id).get();
      return document.exists ? decodeEntry(document) : undefined;
    },

    /** Returns the newest `limit` entries that involve any of `resortIds`, and precede `beforeId` if given. */
    async listEntries({ resortIds, beforeId, limit }) {
      const newestFirst = entries.orderBy('id', 'desc').limit(limit);
      const query = beforeId
        ? newestFirst.where('id', '<', beforeId)
        : newestFirst;
      const results = await Promise.all(
        splitIntoFilters(resortIds).map(ids =>
          query.where('resortIds', 'array-contains-any', ids).get(),
        ),
      );
      const documentsById = new Map(
        results
          .flatMap(({ docs }) => docs)
          .map(document => [document.id, document]),
      );
      return [...documentsById.keys()]
        .sort()
        .reverse()
        .slice(0, limit)
        .map(id => decodeEntry(documentsById.get(id)));
    },
  };
};
