// Turns logged edits into the changes that reverse them. Pure, as it runs inside a transaction.
import { ApiError } from './ApiError.js';
import { haveSameContent } from './comparisonService.js';

// Records are never deleted, so an added one is emptied or retired.
const buildUndoneRecord = ({ type, before, after }) => {
  if (before) {
    return before;
  }
  switch (type) {
    case 'hoursExceptions':
      return { id: after.id, parkId: after.parkId, date: after.date };
    case 'blockoutCalendars':
      return { id: after.id, blockouts: [] };
    default:
      return { ...after, retired: true };
  }
};

/**
 * Omits the tiers that were added with their event, and the calendars that were added with
 * their tier. They leave the app with it, and must be intact if it is restored.
 */
const listReversibleEdits = edits => {
  const addedPaths = new Set(
    edits
      .filter(({ before }) => !before)
      .map(({ type, after }) => `${type}/${after.id}`),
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

const createConflictError = (index, outdatedEdits, canSkipChanged) => {
  const [edit] = outdatedEdits;
  const record = getStoredRecord(index, edit);
  return new ApiError(
    409,
    'changed_since',
    `${edit.type}/${record.id} has changed since this save.`,
    {
      type: edit.type,
      record,
      changedCount: outdatedEdits.length,
      canSkipChanged,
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
 * Returns the changes that reverse `edits`, or throws a 409 if a record has changed since.
 * `skipChanged` leaves such records as they are, but only among hours exceptions: the
 * records of any other save depend on each other.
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
    throw createConflictError(index, outdatedEdits, canSkipChanged);
  }
  return currentEdits.map(edit => buildUndoChange(index, edit));
};
