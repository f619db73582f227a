import { isDeepStrictEqual } from 'node:util';
import { buildEmptyRecord } from '../contract/recordTypes.js';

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

export const isEmptyRecord = (type, record) => {
  const emptyRecord = buildEmptyRecord(type, record);
  return emptyRecord !== undefined && haveSameContent(emptyRecord, record);
};
