// Turns logged edits into the changes that reverse them. Pure, as it runs inside a transaction.
import { isRetired } from '../contract/editingRules.js';
import {
  buildEmptyRecord,
  CATALOG_RECORD_TYPES,
} from '../contract/recordTypes.js';
import { ApiError } from './ApiError.js';
import { haveSameContent, isEmptyRecord } from './comparisonService.js';

const getEditPath = ({ type, after }) => `${type}/${after.id}`;

// Records are never deleted, so an added one is emptied or retired.
const buildUndoneRecord = ({ type, before, after }) =>
  before ?? buildEmptyRecord(type, after) ?? { ...after, retired: true };

/**
 * Omits the tiers that were added with their event, and the calendars that were added with
 * their tier. They leave the app with it, and must be intact if it is restored.
 */
const listReversibleEdits = edits => {
  const addedPaths = new Set(
    edits.filter(({ before }) => !before).map(getEditPath),
  );
  const wasParentAdded = ({ type, after }) =>
    (type === 'tiers' && addedPaths.has(`events/${after.eventId}`)) ||
    (type === 'blockoutCalendars' && addedPaths.has(`tiers/${after.id}`));
  return edits.filter(edit => edit.before || !wasParentAdded(edit));
};

const getStoredRecord = (index, { type, after }) => index[type].get(after.id);

const isEditUndone = (index, edit) =>
  haveSameContent(getStoredRecord(index, edit), buildUndoneRecord(edit));

// By content, not version, so that a record's saves can be undone one after another.
const isEditCurrent = (index, edit) =>
  haveSameContent(getStoredRecord(index, edit), edit.after);

export const areEditsUndone = (index, edits) =>
  listReversibleEdits(edits).every(edit => isEditUndone(index, edit));

const listReferencedPaths = (type, record) => {
  const { id, resortId, eventId, parkIds = [], perkIds = [] } = record;
  return [
    type === 'blockoutCalendars' && `tiers/${id}`,
    resortId && `resorts/${resortId}`,
    eventId && `events/${eventId}`,
    ...parkIds.map(parkId => `parks/${parkId}`),
    ...perkIds.map(perkId => `perks/${perkId}`),
  ].filter(Boolean);
};

/** The { type, record } of each active record that a later save left referring to one that `edits` added. */
const listDependentRecords = (index, edits) => {
  const isActive = (type, record) =>
    !isRetired(index, type, record) && !isEmptyRecord(type, record);
  const addedPaths = new Set(
    edits
      .filter(
        edit =>
          !edit.before && isActive(edit.type, getStoredRecord(index, edit)),
      )
      .map(getEditPath),
  );
  const unchangedPaths = new Set(
    edits.filter(edit => isEditCurrent(index, edit)).map(getEditPath),
  );
  return CATALOG_RECORD_TYPES.flatMap(type =>
    [...index[type].values()]
      .filter(
        record =>
          isActive(type, record) &&
          !unchangedPaths.has(`${type}/${record.id}`) &&
          listReferencedPaths(type, record).some(path => addedPaths.has(path)),
      )
      .map(record => ({ type, record })),
  );
};

const createConflictError = (
  conflicts,
  { canSkipChanged = false, isDependent = false },
) => {
  const [{ type, record }] = conflicts;
  return new ApiError(
    409,
    'changed_since',
    `${type}/${record.id} has changed since this save.`,
    {
      type,
      record,
      changedCount: conflicts.length,
      canSkipChanged,
      isDependent,
    },
  );
};

const buildUndoChange = (index, edit) => {
  const { version, houseIds } = getStoredRecord(index, edit);
  return {
    type: edit.type,
    record: { ...buildUndoneRecord(edit), ...(houseIds && { houseIds }) },
    baseVersion: version,
  };
};

/**
 * Returns the changes that reverse `edits`. Throws a 409 if one of their records has changed
 * since, or if a later save depends on a record that they added. `skipChanged` leaves changed
 * records as they are, but only among hours exceptions, which do not depend on each other.
 */
export const buildUndoChanges = (index, edits, skipChanged) => {
  const pendingEdits = listReversibleEdits(edits).filter(
    edit => !isEditUndone(index, edit),
  );
  const currentEdits = pendingEdits.filter(edit => isEditCurrent(index, edit));
  const outdatedEdits = pendingEdits.filter(
    edit => !isEditCurrent(index, edit),
  );
  const canSkipChanged =
    currentEdits.length > 0 &&
    edits.every(({ type }) => type === 'hoursExceptions');
  if (outdatedEdits.length > 0 && !(skipChanged && canSkipChanged)) {
    const changedRecords = outdatedEdits.map(edit => ({
      type: edit.type,
      record: getStoredRecord(index, edit),
    }));
    throw createConflictError(changedRecords, { canSkipChanged });
  }
  const dependentRecords = listDependentRecords(index, edits);
  if (dependentRecords.length > 0) {
    throw createConflictError(dependentRecords, { isDependent: true });
  }
  return currentEdits.map(edit => buildUndoChange(index, edit));
};
