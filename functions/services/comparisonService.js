import { isDeepStrictEqual } from 'node:util';

export const removeAuditFields = ({
  version,
  changedBy,
  changedAt,
  ...content
}) => content;

/** An omitted flag equals a false one, since forms save an unset flag as false. */
export const listDifferentFields = (first, second) =>
  Object.keys(removeAuditFields({ ...first, ...second })).filter(
    field => !isDeepStrictEqual(first[field] ?? false, second[field] ?? false),
  );

/** Ignores `houseIds`, which the server derives from the houses. */
export const haveSameContent = (first, second) =>
  listDifferentFields(first, second).every(field => field === 'houseIds');
