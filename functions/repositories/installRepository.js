export const createInstallRepository = firestore => {
  const installs = firestore.collection('installs');

  return {
    /** The TTL policy in firestore.indexes.json deletes it after `expiresAt`, a Date. */
    async saveInstall(installId, { resortIds, expiresAt }) {
      await installs.doc(installId).set({ resortIds, expiresAt });
    },

    async deleteInstall(installId) {
      await installs.doc(installId).delete();
    },
  };
};
