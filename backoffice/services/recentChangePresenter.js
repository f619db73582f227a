// Puts the entries of GET recentChanges into words.
import { getResortId } from '../../functions/contract/editingRules';
import { getParkDate, getParkTime } from '../../functions/contract/parkTime';
import { listUnique, sortBy } from '../../utils/collections';
import { formatTime } from '../../utils/dateFormats';
import { formatCount, joinDetails } from '../../utils/text';
import {
  groupDatesByRule,
  KNOWN_THROUGH_FIELD,
  listBlockoutFields,
} from './blockoutService';
import { describeDifferences } from './fieldPresenter';
import { readFormValues, toFormValues } from './formValueService';
import { RECORD_FIELDS } from './recordFields';
import {
  describeLastChange,
  getRecordName,
  RECORD_LABELS,
} from './recordLabels';

// Listed after the event or perk whose save changed them.
const DEPENDENT_TYPES = ['tiers', 'blockoutCalendars'];

// The log can be newer than the workspace, which then lacks a new record's parent.
const isParentKnown = (index, type, record) =>
  Boolean(getResortId(index, type, record));

const nameRecord = (index, type, record) =>
  isParentKnown(index, type, record)
    ? getRecordName(index, type, record)
    : `a ${RECORD_LABELS[type].noun}`;

const chooseVerb = ({ before, after }) => {
  if (!before) {
    return 'Added';
  }
  if (Boolean(before.retired) === Boolean(after.retired)) {
    return 'Changed';
  }
  return after.retired ? 'Retired' : 'Restored';
};

const describeSubject = (index, edit) => {
  const name = nameRecord(index, edit.type, edit.after);
  switch (edit.type) {
    case 'hoursExceptions':
      return `Hours for ${name}`;
    case 'blockoutCalendars':
      return `Blockouts for ${name}`;
    default:
      return `${chooseVerb(edit)} the ${RECORD_LABELS[edit.type].noun} ${name}`;
  }
};

const listFieldDetails = (index, { type, before, after }) => {
  const fields = [
    ...RECORD_FIELDS[type],
    ...(type === 'tiers' ? [KNOWN_THROUGH_FIELD] : []),
  ];
  const normalizeRecord = record =>
    readFormValues(fields, toFormValues(fields, record)).content;
  return describeDifferences(
    index,
    fields,
    normalizeRecord(before),
    normalizeRecord(after),
  );
};

const listBlockoutDetails = (index, { before, after }) => {
  const datesBefore = groupDatesByRule(before?.blockouts ?? []);
  const datesAfter = groupDatesByRule(after.blockouts);
  const fields = listBlockoutFields(index, { ...datesBefore, ...datesAfter });
  return describeDifferences(index, fields, datesBefore, datesAfter);
};

const listDetails = (workspace, edit) => {
  const { type, before, after } = edit;
  const describeRecord = record =>
    RECORD_LABELS[type].describe(record, workspace);
  if (!isParentKnown(workspace.index, type, after)) {
    return [];
  }
  if (type === 'hoursExceptions') {
    const usualDay = { parkId: after.parkId, date: after.date };
    return [
      `Before: ${describeRecord(before ?? usualDay)}`,
      `After: ${describeRecord(after)}`,
    ];
  }
  if (type === 'blockoutCalendars') {
    return listBlockoutDetails(workspace.index, edit);
  }
  return before
    ? listFieldDetails(workspace.index, edit)
    : [describeRecord(after)];
};

const describeUndo = (edits, subject) => {
  const message = `This takes back the change to ${subject}, and is published within a minute.`;
  const addsRecord = edits.some(
    ({ type, before }) =>
      !before && !['hoursExceptions', 'blockoutCalendars'].includes(type),
  );
  return addsRecord
    ? `${message} What was added is retired, not deleted.`
    : message;
};

// Resorts share the names of perks and tiers. A park day names its own park.
const listResortNames = (index, edits) =>
  listUnique(
    edits
      .filter(({ type }) => !['hoursExceptions', 'resorts'].includes(type))
      .map(
        ({ type, after }) =>
          index.resorts.get(getResortId(index, type, after))?.name,
      ),
  );

/** Returns the card of a `change`. It has a `title` where it is an undo or covers several records. */
export const describeChange = (workspace, change) => {
  const { id, kind, changedBy, changedAt, isUndone, editCount, edits } = change;
  const { index } = workspace;
  const resortNames =
    index.resorts.size > 1 ? listResortNames(index, edits) : [];
  const timestamp = Date.parse(changedAt);
  const isOnlyHours = edits.every(({ type }) => type === 'hoursExceptions');
  const countText = formatCount(editCount, isOnlyHours ? 'park day' : 'record');
  const saveTitle =
    editCount > 1 ? `${isOnlyHours ? 'Imported' : 'Saved'} ${countText}` : null;
  return {
    id,
    isUndone,
    editCount,
    date: getParkDate(timestamp),
    byline: joinDetails([
      changedBy,
      formatTime(getParkTime(timestamp)),
      ...resortNames,
    ]),
    title: kind === 'undo' ? `Undid a change to ${countText}` : saveTitle,
    edits: sortBy(edits, ({ type }) => DEPENDENT_TYPES.indexOf(type)).map(
      edit => ({
        key: `${edit.type}/${edit.after.id}`,
        subject: describeSubject(index, edit),
        details: listDetails(workspace, edit),
      }),
    ),
    undoMessage: describeUndo(
      edits,
      editCount > 1
        ? countText
        : nameRecord(index, edits[0].type, edits[0].after),
    ),
  };
};

/** Explains the `details` of a changed_since error. */
export const describeUndoConflict = (
  index,
  { type, record, changedCount, canSkipChanged, isDependent },
) => {
  const name = nameRecord(index, type, record);
  if (isDependent) {
    return `A later change to ${name} depends on what this one added. ${describeLastChange(record)}. Nothing was undone. Undo the later change first, or use Retire on the added record.`;
  }
  const subject =
    changedCount > 1
      ? `${name} and ${formatCount(changedCount - 1, 'other')} have`
      : `${name} has`;
  const nextStep = canSkipChanged
    ? 'You can keep the newer hours and undo the rest.'
    : 'Undo the newer change first, or edit the record.';
  return `${subject} changed since. ${describeLastChange(record)}. Nothing was undone. ${nextStep}`;
};
