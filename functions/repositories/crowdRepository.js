import { compressJson, decompressJson } from './sharedDocuments.js';

/**
 * Keeps every park's latest crowd words in one document, so serving them is one read.
 * A word is { date, crowd, updatedAt, changedBy? }. An editor's and the computed one
 * have separate fields, so neither writer needs a read. A second document holds the
 * daily wait ratios from which outlooks are made.
 */
export const createCrowdRepository = firestore => {
  const documentRef = firestore.doc('crowdWords/latest');
  const historyRef = firestore.doc('crowdHistory/latest');

  const mergeWords = (writer, source, wordsByParkId) => {
    const parkIds = Object.keys(wordsByParkId);
    if (parkIds.length > 0) {
      const fields = Object.fromEntries(
        parkIds.map(parkId => [parkId, { [source]: wordsByParkId[parkId] }]),
      );
      writer.set(documentRef, fields, { merge: true });
    }
  };

  return {
    /** Returns { [parkId]: { editor?, computed? } }. */
    async readCrowdWords() {
      const document = await documentRef.get();
      return document.data() ?? {};
    },

    /** A null word withdraws the park's stored one. */
    async saveEditorWords(wordsByParkId) {
      const batch = firestore.batch();
      mergeWords(batch, 'editor', wordsByParkId);
      await batch.commit();
    },

    saveComputedWords(transaction, wordsByParkId) {
      mergeWords(transaction, 'computed', wordsByParkId);
    },

    /** Returns `dailyRatios`, { [parkId]: { [date]: ratio } }, and a `revision` that changes with them. */
    async readCrowdHistory() {
      const document = await historyRef.get();
      return document.exists
        ? {
            dailyRatios: decompressJson(document.get('gzippedRatios')),
            revision: document.updateTime.toMillis(),
          }
        : { dailyRatios: {}, revision: 0 };
    },

    saveDailyRatios(transaction, dailyRatios) {
      transaction.set(historyRef, { gzippedRatios: compressJson(dailyRatios) });
    },
  };
};
