import { isRetired } from '../../functions/contract/editingRules';
import { getParkDate } from '../../functions/contract/parkTime';
import { getHoursExceptionId } from '../../functions/contract/recordTypes';
import { findMaxBy, toggleItem } from '../../utils/collections';
import { buildChange, buildRecordId, validateChanges } from './changeService';
import { completeHoursChange } from './earlyCloseService';
import { completeEventChange } from './eventNightService';
import { FIELD_KINDS } from './fieldKinds';
import { readFormValues, toFormValues } from './formValueService';
import { RECORD_FIELDS } from './recordFields';
import { getRecordName, RECORD_LABELS } from './recordLabels';
import { hasSpecialHours } from './recordListService';

const listTiersWithPerk = (index, perkId) =>
  [...index.tiers.values()].filter(({ perkIds }) => perkIds.includes(perkId));

/** The form's values for the record `id`, or for a new record that starts with `defaults`. */
const createFormValues = (index, type, id, defaults) => {
  const onlyResortId =
    index.resorts.size === 1 ? [...index.resorts.keys()][0] : undefined;
  const record = {
    ...(index[type].get(id) ?? { resortId: onlyResortId, ...defaults }),
    tierIds: listTiersWithPerk(index, id).map(tier => tier.id),
  };
  return toFormValues(RECORD_FIELDS[type], record);
};

/** The event of the last house that the editor added today, if any. */
export const findLastHouseEventId = ({ index, editor, today }) => {
  const addedHouses = [...index.houses.values()].filter(
    ({ eventId, version, changedBy, changedAt }) =>
      !index.events.get(eventId).retired &&
      version === 1 &&
      changedBy === editor.name &&
      getParkDate(Date.parse(changedAt)) === today,
  );
  return findMaxBy(addedHouses, ({ changedAt }) => changedAt)?.eventId;
};

/** The values that choosing `resortId` sets: choices among the previous resort's records are cleared. */
export const selectResort = (type, resortId) => ({
  ...Object.fromEntries(
    RECORD_FIELDS[type]
      .filter(({ source }) => source)
      .map(({ name, kind }) => [name, FIELD_KINDS[kind].toInput()]),
  ),
  resortId,
});

/** A field's { value, label } choices: the chosen resort's current records, and any already chosen. */
export const listOptions = (
  workspace,
  { name, source, options, isOffered = () => true },
  values,
) => {
  if (!source) {
    return options;
  }
  const chosenIds = [values[name]].flat();
  const isInResort = record =>
    source === 'resorts' ||
    !('resortId' in values) ||
    record.resortId === values.resortId;
  const records = [...workspace.index[source].values()].filter(
    record =>
      chosenIds.includes(record.id) ||
      (!isRetired(workspace.index, source, record) &&
        isInResort(record) &&
        isOffered(record)),
  );
  const names = records.map(record =>
    getRecordName(workspace.index, source, record),
  );
  return records.map((record, recordIndex) => {
    const label = names[recordIndex];
    const isAmbiguous = names.indexOf(label) !== names.lastIndexOf(label);
    return {
      value: record.id,
      label: isAmbiguous
        ? `${label} (${RECORD_LABELS[source].describe(record, workspace)})`
        : label,
    };
  });
};

const listTierChanges = (index, perkId, tierIds) =>
  [...index.tiers.values()]
    .filter(tier => tier.perkIds.includes(perkId) !== tierIds.includes(tier.id))
    .map(tier =>
      buildChange('tiers', tier, {
        perkIds: toggleItem(tier.perkIds, perkId, tierIds.includes(tier.id)),
      }),
    );

const chooseNewId = (type, content, { idSuffix, fixedId }) => {
  if (type === 'hoursExceptions') {
    return getHoursExceptionId(content);
  }
  return (
    fixedId ?? buildRecordId(content.name ?? content.title ?? '', idSuffix)
  );
};

/** Returns { changes }, the form's own record first, or { fieldErrors }. */
const buildFormChanges = (index, type, { recordId, values }, idOptions) => {
  const {
    content: { tierIds, ...content },
    inputErrors,
  } = readFormValues(RECORD_FIELDS[type], values);
  const id = recordId ?? chooseNewId(type, content, idOptions);
  const storedRecord = index[type].get(id);
  // The server fills in houseIds as houses are saved.
  const derivedFields =
    type === 'events' && !storedRecord ? { houseIds: [] } : {};
  const result = validateChanges(index, [
    buildChange(type, storedRecord, { ...content, ...derivedFields, id }),
    ...(tierIds ? listTierChanges(index, id, tierIds) : []),
  ]);
  if (result.fieldErrors || Object.keys(inputErrors).length > 0) {
    return { fieldErrors: { ...result.fieldErrors, ...inputErrors } };
  }
  const isEmptyNewDay =
    type === 'hoursExceptions' && !recordId && !hasSpecialHours(content);
  return isEmptyNewDay
    ? { fieldErrors: { close: 'Enter a time, or turn on Closed all day.' } }
    : result;
};

// Each may ask a question before its record is saved.
const CHANGE_COMPLETERS = {
  events: completeEventChange,
  hoursExceptions: completeHoursChange,
};

/**
 * A new record starts with `defaults`. Its id is `newId`, or its name and `idSuffix`,
 * and stays that of its first submission, so that a retry cannot add a duplicate.
 * @returns {import('./draftService').FormModel}
 */
export const createRecordFormModel = (type, { defaults, newId, idSuffix }) => ({
  errorFields: RECORD_FIELDS[type].map(({ name }) => name),
  createValues: (index, id) => createFormValues(index, type, id, defaults),
  listFields: () => RECORD_FIELDS[type],

  findRecord(index, { recordId, submitted, values }) {
    if (recordId || type !== 'hoursExceptions') {
      return index[type].get(recordId ?? submitted?.id ?? newId);
    }
    const exception = index.hoursExceptions.get(getHoursExceptionId(values));
    return exception && hasSpecialHours(exception) ? exception : undefined;
  },

  buildChanges(workspace, draft, answers) {
    const result = buildFormChanges(workspace.index, type, draft, {
      idSuffix,
      fixedId: draft.submitted?.id ?? newId,
    });
    const completeChange = CHANGE_COMPLETERS[type];
    return result.changes && completeChange
      ? completeChange(workspace, result.changes[0], answers)
      : result;
  },
});
