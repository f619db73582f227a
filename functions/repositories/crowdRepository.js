/** Keeps every park's latest crowd word in one document, so serving them is one read. */
export const createCrowdRepository = firestore => {
  const documentRef = firestore.doc('crowdWords/latest');

  return {
    /** Returns { [parkId]: { date, crowd, updatedAt } }. */
    async readCrowdWords() {
      const document = await documentRef.get();
      return document.data() ?? {};
    },

    /** Merges `wordsByParkId` into the stored words, without a read. */
    async saveCrowdWords(wordsByParkId) {
      await documentRef.set(wordsByParkId, { merge: true });
    },
  };
};
