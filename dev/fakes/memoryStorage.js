/** The part of AsyncStorage that the app uses. `writes` lists each setMany argument. */
export const createMemoryStorage = (initialValues = {}) => {
  const values = new Map(Object.entries(initialValues));
  const writes = [];
  return {
    values,
    writes,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: async (key, text) => {
      values.set(key, text);
    },
    setMany: async textsByKey => {
      writes.push(textsByKey);
      Object.entries(textsByKey).forEach(([key, text]) =>
        values.set(key, text),
      );
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
};
