export const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);

export const sumNumbers = numbers => sumBy(numbers, number => number);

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

/** Returns `records` itself where `otherRecords` has no new id. */
export const addMissingById = (records, otherRecords) => {
  const recordsById = indexById(records);
  const missingRecords = otherRecords.filter(({ id }) => !recordsById[id]);
  return missingRecords.length > 0 ? [...records, ...missingRecords] : records;
};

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

const memoizeInto = (results, compute) => key => {
  if (!results.has(key)) {
    results.set(key, compute(key));
  }
  return results.get(key);
};

/** Caches the results of a one-argument function for as long as the returned function lives. */
export const memoizeByKey = compute => memoizeInto(new Map(), compute);

/** As memoizeByKey, for an immutable object. A result is freed with its argument. */
export const memoizeByObject = compute => memoizeInto(new WeakMap(), compute);

export const toggleItem = (items, item, isIncluded) =>
  isIncluded
    ? listUnique([...items, item])
    : items.filter(other => other !== item);

/** The first item with the highest value, or undefined where there is none. */
export const findMaxBy = (items, getValue) => {
  let best;
  items.forEach(item => {
    const value = getValue(item);
    if (!best || value > best.value) {
      best = { item, value };
    }
  });
  return best?.item;
};

/** A stable ascending sort of a copy. Each later key breaks the ties of those before it. */
export const sortBy = (items, ...keyGetters) =>
  [...items].sort((first, second) => {
    for (const getKey of keyGetters) {
      const firstKey = getKey(first);
      const secondKey = getKey(second);
      if (firstKey !== secondKey) {
        return firstKey < secondKey ? -1 : 1;
      }
    }
    return 0;
  });

export const haveSameItems = (first, second) =>
  first.length === second.length && first.every(item => second.includes(item));

export const subtractItems = (items, excludedItems) =>
  items.filter(item => !excludedItems.includes(item));
