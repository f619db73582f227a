import { randomUUID } from 'node:crypto';
import {
  assertFitsDocument,
  compressJson,
  decompressJson,
} from './sharedDocuments.js';

const getMonth = date => date.slice(0, 7);

const groupByMonth = exceptions => {
  const groups = {};
  for (const exception of exceptions) {
    (groups[getMonth(exception.date)] ??= []).push(exception);
  }
  return groups;
};

const decodeExceptions = document =>
  document.exists
    ? decompressJson(document.get('gzippedRecords')).hoursExceptions
    : [];

/**
 * Keeps a gzipped copy of each month's hours exceptions, so that a save rewrites only its
 * own months. An index document maps each month to a revision that changes with it.
 */
export const createHoursSnapshotRepository = firestore => {
  const indexRef = firestore.doc('snapshots/hoursIndex');
  // Version 1 kept every month here. It is read until a save creates the index.
  const version1Ref = firestore.doc('snapshots/hours');
  const getMonthRef = month => firestore.collection('hoursMonths').doc(month);
  const cachedSnapshots = new Map();

  const readMonths = async (reader, revisions, months) => {
    // A copy, as a concurrent request may cache another revision during the read.
    const snapshots = new Map(cachedSnapshots);
    const staleRefs = months
      .filter(month => snapshots.get(month)?.revision !== revisions[month])
      .map(getMonthRef);
    const documents =
      staleRefs.length > 0 ? await reader.getAll(...staleRefs) : [];
    for (const document of documents) {
      const snapshot = {
        revision: document.get('revision'),
        exceptions: decodeExceptions(document),
      };
      snapshots.set(document.id, snapshot);
      cachedSnapshots.set(document.id, snapshot);
    }
    return months.flatMap(month => snapshots.get(month).exceptions);
  };

  /** Writes the months of `exceptions`, and returns their new revisions. */
  const writeMonths = (transaction, exceptions) => {
    const revisions = {};
    const groups = groupByMonth(exceptions);
    for (const [month, hoursExceptions] of Object.entries(groups)) {
      const revision = randomUUID();
      const gzippedRecords = compressJson({ hoursExceptions });
      assertFitsDocument([gzippedRecords], `The hours snapshot of ${month}`);
      transaction.set(getMonthRef(month), { revision, gzippedRecords });
      revisions[month] = revision;
    }
    return revisions;
  };

  /** Replaces every month with those of `exceptions`. */
  const replaceExceptions = (transaction, indexDocument, exceptions) => {
    const revisions = writeMonths(transaction, exceptions);
    Object.keys(indexDocument.get('revisions') ?? {})
      .filter(month => !revisions[month])
      .forEach(month => transaction.delete(getMonthRef(month)));
    transaction.set(indexRef, { revisions });
  };

  return {
    indexRef,
    replaceExceptions,

    /**
     * Returns at least the exceptions in the months of `dates`, or all without `dates`.
     * `reader` is the database or a transaction. It reads only uncached revisions.
     */
    async readExceptions(reader, indexDocument, dates) {
      if (!indexDocument.exists) {
        const [document] = await reader.getAll(version1Ref);
        return decodeExceptions(document);
      }
      const revisions = indexDocument.get('revisions');
      const months = new Set(dates?.map(getMonth) ?? Object.keys(revisions));
      return readMonths(
        reader,
        revisions,
        [...months].filter(month => revisions[month]).sort(),
      );
    },

    /** Rewrites the months of `changedDates`. `exceptions` is the result of readExceptions, with the changes. */
    updateExceptions(transaction, indexDocument, exceptions, changedDates) {
      if (!indexDocument.exists) {
        replaceExceptions(transaction, indexDocument, exceptions);
      } else if (changedDates.length > 0) {
        const changedMonths = new Set(changedDates.map(getMonth));
        const revisions = writeMonths(
          transaction,
          exceptions.filter(({ date }) => changedMonths.has(getMonth(date))),
        );
        transaction.set(indexRef, { revisions }, { merge: true });
      }
    },
  };
};
