import { listUnique } from '../../utils/collections';
import { formatList } from '../../utils/text';

export const listChangedFields = (baseValues, values) =>
  listUnique([...Object.keys(baseValues), ...Object.keys(values)]).filter(
    field =>
      JSON.stringify(baseValues[field]) !== JSON.stringify(values[field]),
  );

const isStringList = value =>
  Array.isArray(value) && value.every(item => typeof item === 'string');

const rebaseList = (baseItems, typedItems, latestItems) =>
  listUnique([
    ...latestItems.filter(
      item => typedItems.includes(item) || !baseItems.includes(item),
    ),
    ...typedItems.filter(item => !baseItems.includes(item)),
  ]);

/** Applies the edits from `baseValues` to `typedValues` onto `latestValues`. Lists of ids or dates merge by item. */
export const rebaseValues = (baseValues, typedValues, latestValues) => ({
  ...latestValues,
  ...Object.fromEntries(
    listChangedFields(baseValues, typedValues).map(field => [
      field,
      isStringList(typedValues[field])
        ? rebaseList(
            baseValues[field] ?? [],
            typedValues[field],
            latestValues[field] ?? [],
          )
        : typedValues[field],
    ]),
  ),
});

export const describeConflict = (
  fieldDescriptions,
  changedBy = 'someone else',
) => {
  const fields = formatList(listUnique(fieldDescriptions)) || 'this';
  return `Not saved: ${changedBy} changed ${fields} first. Your typing is kept on top of that version. Check it and save again.`;
};
