/** @react-native-async-storage/async-storage, with one database. */
export class AsyncStorageMock {
  values = new Map();
  failsWrites = false;

  assertWritable() {
    if (this.failsWrites) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
  }

  createModules() {
    return {
      RNAsyncStorage: {
        getKeys: async () => [...this.values.keys()],
        getValues: async (_database, keys) =>
          keys.map(key => ({ key, value: this.values.get(key) ?? null })),
        setValues: async (_database, entries) => {
          this.assertWritable();
          entries.forEach(({ key, value }) => this.values.set(key, value));
        },
        removeValues: async (_database, keys) => {
          this.assertWritable();
          keys.forEach(key => this.values.delete(key));
        },
      },
    };
  }
}
