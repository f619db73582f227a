/** Stores each key's { id, name, role, resortIds, issuedAt, revokedAt? } under its hash. */
export const createKeyRepository = firestore => {
  const keys = firestore.collection('editorKeys');

  return {
    async saveKey(hash, key) {
      await keys.doc(hash).set(key);
    },

    async readKey(hash) {
      return (await keys.doc(hash).get()).data();
    },

    async listKeys() {
      const { docs } = await keys.orderBy('issuedAt').get();
      return docs.map(document => document.data());
    },

    /** Returns the key, or undefined where none has `id`. */
    async revokeKey(id, revokedAt) {
      const [document] = (await keys.where('id', '==', id).get()).docs;
      await document?.ref.update({ revokedAt });
      return document?.data();
    },
  };
};
