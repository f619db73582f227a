import {
  CATALOG_RECORD_TYPES,
  createRecordSet,
  RECORD_TYPES,
} from '../contract/recordTypes.js';
import {
  assertFitsDocument,
  compressJson,
  decompressJson,
  TRANSACTION_OPTIONS,
} from './sharedDocuments.js';

// Hours are published apart, so that a daily change keeps the catalog's ETag.
const SNAPSHOT_TYPES = {
  catalog: CATALOG_RECORD_TYPES,
  hours: ['hoursExceptions'],
};
const SNAPSHOT_NAMES = Object.keys(SNAPSHOT_TYPES);

const decodeRecords = document =>
  document.exists
    ? decompressJson(document.get('gzippedRecords'))
    : createRecordSet(() => [], SNAPSHOT_TYPES[document.id]);

const mergeSnapshots = documents =>
  Object.assign({}, ...documents.map(decodeRecords));

/**
 * Stores one document per record, and snapshots that hold a gzipped copy of all
 * of them. Both are written in one transaction, so they never disagree.
 */
export const createRecordRepository = firestore => {
  const getSnapshotRef = name => firestore.collection('snapshots').doc(name);

  // Reading the snapshots in a transaction serializes all writers.
  const lockSnapshots = transaction =>
    transaction.getAll(...SNAPSHOT_NAMES.map(getSnapshotRef));

  const writeDocuments = (transaction, records) => {
    for (const type of RECORD_TYPES) {
      for (const record of records[type]) {
        transaction.set(firestore.collection(type).doc(record.id), record);
      }
    }
  };

  const writeSnapshot = (transaction, name, records, publishedAt) => {
    const snapshotRecords = createRecordSet(
      type => records[type],
      SNAPSHOT_TYPES[name],
    );
    const gzippedRecords = compressJson(snapshotRecords);
    assertFitsDocument([gzippedRecords], `The ${name} snapshot`);
    transaction.set(getSnapshotRef(name), { publishedAt, gzippedRecords });
  };

  return {
    /** Reads 'catalog' or 'hours' in one read. Returns null if never published. */
    async readSnapshot(name) {
      const document = await getSnapshotRef(name).get();
      if (!document.exists) {
        return null;
      }
      return {
        publishedAt: document.get('publishedAt'),
        records: decodeRecords(document),
      };
    },

    /** Returns every record, in two reads. */
    async readRecords() {
      return mergeSnapshots(
        await firestore.getAll(...SNAPSHOT_NAMES.map(getSnapshotRef)),
      );
    },

    /**
     * Calls `update(currentRecords)`, again on contention, and stores and returns
     * its { records, changedRecords, publishedAt }. Costs two reads an attempt.
     */
    updateRecords(update) {
      return firestore.runTransaction(async transaction => {
        const documents = await lockSnapshots(transaction);
        const result = update(mergeSnapshots(documents));
        const { records, changedRecords, publishedAt } = result;
        writeDocuments(transaction, changedRecords);
        for (const [name, types] of Object.entries(SNAPSHOT_TYPES)) {
          if (types.some(type => changedRecords[type].length > 0)) {
            writeSnapshot(transaction, name, records, publishedAt);
          }
        }
        return result;
      }, TRANSACTION_OPTIONS);
    },

    /**
     * As updateRecords, for `rebuild(publishedRecords, documents)`, where `documents`
     * is a record set of every { documentId, data }. Returns the records.
     */
    rebuildSnapshots(rebuild) {
      return firestore.runTransaction(async transaction => {
        const snapshots = await lockSnapshots(transaction);
        const documents = {};
        for (const type of RECORD_TYPES) {
          const { docs } = await transaction.get(firestore.collection(type));
          documents[type] = docs.map(document => ({
            documentId: document.id,
            data: document.data(),
          }));
        }
        const { records, changedRecords, publishedAt } = rebuild(
          mergeSnapshots(snapshots),
          documents,
        );
        writeDocuments(transaction, changedRecords);
        for (const name of SNAPSHOT_NAMES) {
          writeSnapshot(transaction, name, records, publishedAt);
        }
        return records;
      }, TRANSACTION_OPTIONS);
    },
  };
};
