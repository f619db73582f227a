// A three-way merge of a form's content: `mine` and `theirs` are both edits of `base`.
import { listUnique, subtractItems } from '../../utils/collections';
import { FIELD_KINDS } from './fieldKinds';
import { areEqual, hasParts } from './formValueService';

const selectPart = ({ base, mine, theirs }, key) => ({
  base: base[key],
  mine: mine[key],
  theirs: theirs[key],
});

const mergeSets = ({ base = [], mine = [], theirs = [] }) =>
  listUnique([
    ...subtractItems(theirs, subtractItems(base, mine)),
    ...subtractItems(mine, base),
  ]);

const mergeValue = (versions, path, reportClash) => {
  const { base, mine, theirs } = versions;
  if (areEqual(mine, base)) {
    return theirs;
  }
  if (areEqual(theirs, base) || areEqual(theirs, mine)) {
    return mine;
  }
  if (![base, mine, theirs].every(hasParts)) {
    reportClash(path);
    return mine;
  }
  const entries = Object.keys(mine).map(key => [
    key,
    mergeValue(selectPart(versions, key), [...path, key], reportClash),
  ]);
  return Array.isArray(mine)
    ? entries.map(([, value]) => value)
    : Object.fromEntries(entries);
};

/**
 * A group is a field and those that it shows or hides. It clashes as a whole where both editors
 * changed it and disagree on that field, as when one closes a day and the other changes its hours.
 */
const listClashingGroups = (fields, { base, mine, theirs }) =>
  fields
    .filter(({ name }) => !areEqual(mine[name], theirs[name]))
    .map(({ name }) => [
      name,
      ...fields
        .filter(({ shownWhen }) => shownWhen?.name === name)
        .map(field => field.name),
    ])
    .filter(
      names =>
        names.length > 1 &&
        [mine, theirs].every(edited =>
          names.some(name => !areEqual(edited[name], base[name])),
        ),
    );

/**
 * Merges `versions`, { base, mine, theirs }. Returns the `content`, which keeps mine where
 * both changed the same thing, and `clashPaths`, a list of paths for each such clash.
 */
export const mergeContent = (fields, versions) => {
  const groups = listClashingGroups(fields, versions);
  const clashPaths = groups.map(names => names.map(name => [name]));
  const mergeField = ({ name, kind }) => {
    if (groups.flat().includes(name)) {
      return versions.mine[name];
    }
    const fieldVersions = selectPart(versions, name);
    return FIELD_KINDS[kind].isSet
      ? mergeSets(fieldVersions)
      : mergeValue(fieldVersions, [name], path => clashPaths.push([path]));
  };
  const content = Object.fromEntries(
    fields.map(field => [field.name, mergeField(field)]),
  );
  return { content, clashPaths };
};
