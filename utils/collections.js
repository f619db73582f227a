export const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);

export const listUnique = items => [...new Set(items)];

export const indexById = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

export const findById = (records, id) =>
  records.find(record => record.id === id);

export const removeById = (records, id) =>
  records.filter(record => record.id !== id);

export const upsertById = (records, changedRecord) =>
  findById(records, changedRecord.id)
    ? records.map(record =>
        record.id === changedRecord.id ? changedRecord : record,
      )
    : [...records, changedRecord];

/** Returns a Map from each key to its items, in order of first appearance. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
};

/** Caches the results of a one-argument function for as long as the returned function lives. */
export const memoizeByKey = compute => {
  const results = new Map();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
};

export const toggleItem = (items, item, isIncluded) =>
  isIncluded
    ? listUnique([...items, item])
    : items.filter(other => other !== item);
