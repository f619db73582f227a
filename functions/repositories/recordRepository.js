import {
  CATALOG_RECORD_TYPES,
  createRecordSet,
  RECORD_TYPES,
} from '../contract/recordTypes.js';
import { createHoursSnapshotRepository } from './hoursSnapshotRepository.js';
import {
  assertFitsDocument,
  compressJson,
  decompressJson,
  TRANSACTION_OPTIONS,
} from './sharedDocuments.js';

const decodeCatalog = document =>
  document.exists
    ? decompressJson(document.get('gzippedRecords'))
    : createRecordSet(() => [], CATALOG_RECORD_TYPES);

/**
 * Stores one document per record, and snapshots that hold a gzipped copy of all
 * of them. Both are written in one transaction, so they never disagree.
 */
export const createRecordRepository = (firestore, changeLogRepository) => {
  const catalogRef = firestore.doc('snapshots/catalog');
  // Hours are published apart, so that a daily change keeps the catalog's ETag.
  const hoursSnapshots = createHoursSnapshotRepository(firestore);

  // Where `reader` is a transaction, this serializes all writers.
  const readSnapshots = async (reader, hoursDates) => {
    const [catalog, hoursIndex] = await reader.getAll(
      catalogRef,
      hoursSnapshots.indexRef,
    );
    const hoursExceptions = await hoursSnapshots.readExceptions(
      reader,
      hoursIndex,
      hoursDates,
    );
    return {
      hoursIndex,
      records: { ...decodeCatalog(catalog), hoursExceptions },
    };
  };

  const writeDocuments = (transaction, records) => {
    for (const type of RECORD_TYPES) {
      for (const record of records[type]) {
        transaction.set(firestore.collection(type).doc(record.id), record);
      }
    }
  };

  const writeCatalog = (transaction, records, publishedAt) => {
    const gzippedRecords = compressJson(
      createRecordSet(type => records[type], CATALOG_RECORD_TYPES),
    );
    assertFitsDocument([gzippedRecords], 'The catalog snapshot');
    transaction.set(catalogRef, { publishedAt, gzippedRecords });
  };

  return {
    /** Returns { publishedAt, records } in one read, or null if never published. */
    async readCatalogSnapshot() {
      const document = await catalogRef.get();
      if (!document.exists) {
        return null;
      }
      return {
        publishedAt: document.get('publishedAt'),
        records: decodeCatalog(document),
      };
    },

    /** Costs one read, and one for each month that changed since the last call. */
    async readHoursExceptions() {
      return hoursSnapshots.readExceptions(
        firestore,
        await hoursSnapshots.indexRef.get(),
      );
    },

    /** Returns every record. Costs one read more than readHoursExceptions. */
    async readRecords() {
      return (await readSnapshots(firestore)).records;
    },

    /**
     * Calls `update(currentRecords)`, again on contention, and stores and returns its
     * { records, changedRecords, publishedAt, logEntry? }. With `hoursDates`, `update`
     * can read and change only the hours exceptions of those dates.
     */
    updateRecords(update, hoursDates) {
      return firestore.runTransaction(async transaction => {
        const current = await readSnapshots(transaction, hoursDates);
        const result = update(current.records);
        const { records, changedRecords, publishedAt, logEntry } = result;
        writeDocuments(transaction, changedRecords);
        if (
          CATALOG_RECORD_TYPES.some(type => changedRecords[type].length > 0)
        ) {
          writeCatalog(transaction, records, publishedAt);
        }
        hoursSnapshots.updateExceptions(
          transaction,
          current.hoursIndex,
          records.hoursExceptions,
          changedRecords.hoursExceptions.map(({ date }) => date),
        );
        if (logEntry) {
          changeLogRepository.addEntry(transaction, logEntry);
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
        const published = await readSnapshots(transaction);
        const documents = {};
        for (const type of RECORD_TYPES) {
          const { docs } = await transaction.get(firestore.collection(type));
          documents[type] = docs.map(document => ({
            documentId: document.id,
            data: document.data(),
          }));
        }
        const { records, changedRecords, publishedAt } = rebuild(
          published.records,
          documents,
        );
        writeDocuments(transaction, changedRecords);
        writeCatalog(transaction, records, publishedAt);
        hoursSnapshots.replaceExceptions(
          transaction,
          published.hoursIndex,
          records.hoursExceptions,
        );
        return records;
      }, TRANSACTION_OPTIONS);
    },
  };
};
