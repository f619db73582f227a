// Sizes in bytes, as https://firebase.google.com/docs/firestore/storage-size defines them.
import { fieldOverrides } from '../../../firestore.indexes.json';
import { sumBy } from '../../../utils/collections';

const NAME_OVERHEAD_BYTES = 16;
const ENTRY_OVERHEAD_BYTES = 32;
// An upper bound: ascending, descending and one composite index.
const INDEXES_PER_VALUE = 3;

const measureValue = value => {
  if (typeof value === 'string') {
    return Buffer.byteLength(value) + 1;
  }
  if (value === null || typeof value === 'boolean') {
    return 1;
  }
  if (typeof value === 'number' || value instanceof Date) {
    return 8;
  }
  if (Buffer.isBuffer(value)) {
    return value.length;
  }
  return Array.isArray(value)
    ? sumBy(value, measureValue)
    : sumBy(Object.entries(value), measureValue) + ENTRY_OVERHEAD_BYTES;
};

const measureName = path => measureValue(path.split('/')) + NAME_OVERHEAD_BYTES;

const isIndexed = (collection, field) =>
  !fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collection && [field, '*'].includes(fieldPath),
  );

export const measureDocument = ({ path, data }) =>
  measureName(path) + measureValue(data);

export const measureIndexEntries = ({ path, data }) => {
  const [collection] = path.split('/');
  const entries = Object.entries(data)
    .filter(([field]) => isIndexed(collection, field))
    .flatMap(([field, value]) =>
      [value].flat().map(item => [collection, field, item]),
    );
  return (
    INDEXES_PER_VALUE *
    sumBy(
      entries,
      entry => measureName(path) + measureValue(entry) + ENTRY_OVERHEAD_BYTES,
    )
  );
};
