import { getHoursExceptionId } from '../../functions/contract/recordTypes';
import { toggleItem } from '../../utils/collections';
import { buildChange, buildRecordId, validateChanges } from './changeService';
import { FIELD_KINDS } from './fieldKinds';
import { RECORD_FIELDS } from './recordFields';
import { getRecordName, RECORD_LABELS } from './recordLabels';
import { findUnusedResortId, hasSpecialHours } from './recordListService';

const listTiersWithPerk = (index, perkId) =>
  [...index.tiers.values()].filter(({ perkIds }) => perkIds.includes(perkId));

/** The form's values for the record `id`, or for a new record that starts with `defaults`. */
export const createFormValues = (index, type, id, defaults) => {
  const onlyResortId =
    index.resorts.size === 1 ? [...index.resorts.keys()][0] : undefined;
  const record = {
    ...(index[type].get(id) ?? { resortId: onlyResortId, ...defaults }),
    tierIds: listTiersWithPerk(index, id).map(tier => tier.id),
  };
  return Object.fromEntries(
    RECORD_FIELDS[type].map(field => [
      field.name,
      FIELD_KINDS[field.kind].toInput(
        record[field.name] ?? field.defaultValue,
        field,
      ),
    ]),
  );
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
      (!record.retired && isInResort(record) && isOffered(record)),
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

const readFields = (type, values) => {
  const inputErrors = {};
  const entries = RECORD_FIELDS[type].map(({ name, kind, isHidden }) => {
    const reportError = (message, ...subPath) => {
      inputErrors[[name, ...subPath].join('.')] = message;
    };
    return [
      name,
      isHidden?.(values)
        ? undefined
        : FIELD_KINDS[kind].fromInput(values[name], reportError),
    ];
  });
  return { fields: Object.fromEntries(entries), inputErrors };
};

const chooseNewId = (workspace, type, fields, { idSuffix, submittedId }) => {
  if (type === 'hoursExceptions') {
    return getHoursExceptionId(fields);
  }
  if (submittedId) {
    return submittedId;
  }
  return type === 'resorts'
    ? findUnusedResortId(workspace)
    : buildRecordId(fields.name ?? fields.title ?? '', idSuffix);
};

const listTierChanges = (index, perkId, tierIds) =>
  [...index.tiers.values()]
    .filter(tier => tier.perkIds.includes(perkId) !== tierIds.includes(tier.id))
    .map(tier =>
      buildChange('tiers', tier, {
        perkIds: toggleItem(tier.perkIds, perkId, tierIds.includes(tier.id)),
      }),
    );

/**
 * Turns the form's `values` into { changes }, the form's own record first, or { fieldErrors }.
 * Without `id` the record is new, and keeps the `submittedId` of an earlier attempt.
 */
export const buildFormChanges = (
  workspace,
  { type, id, ...idOptions },
  values,
) => {
  const { index } = workspace;
  const {
    fields: { tierIds, ...fields },
    inputErrors,
  } = readFields(type, values);
  const recordId = id ?? chooseNewId(workspace, type, fields, idOptions);
  const storedRecord = index[type].get(recordId);
  if (
    !id &&
    type === 'hoursExceptions' &&
    storedRecord &&
    hasSpecialHours(storedRecord)
  ) {
    return {
      fieldErrors: {
        date: 'That day already has its own hours. Open it from the list.',
      },
    };
  }
  // The server fills in houseIds as houses are saved.
  const derivedFields =
    type === 'events' && !storedRecord ? { houseIds: [] } : {};
  const result = validateChanges(index, [
    buildChange(type, storedRecord, {
      ...fields,
      ...derivedFields,
      id: recordId,
    }),
    ...(tierIds ? listTierChanges(index, recordId, tierIds) : []),
  ]);
  return Object.keys(inputErrors).length > 0
    ? { fieldErrors: { ...result.fieldErrors, ...inputErrors } }
    : result;
};

/** The wording and the change that take `record` out of the app, or bring it back. */
export const describeRemoval = (type, record) => {
  const { noun } = RECORD_LABELS[type];
  const buildChanges = fields => [buildChange(type, record, fields)];
  if (type === 'hoursExceptions') {
    return {
      label: 'Use usual hours',
      message: 'This day’s own hours will be removed.',
      successMessage: 'Back to the usual hours',
      changes: buildChanges({
        closed: undefined,
        open: undefined,
        close: undefined,
      }),
    };
  }
  return record.retired
    ? {
        label: `Restore ${noun}`,
        message: 'The app will offer it again.',
        successMessage: 'Restored',
        changes: buildChanges({ retired: undefined }),
      }
    : {
        label: `Retire ${noun}`,
        message:
          'The app will stop offering it. Passes and history that use it keep its name, and you can restore it.',
        successMessage: 'Retired',
        changes: buildChanges({ retired: true }),
      };
};

/** A field's label, with its `input` where that is typed text. */
export const describeField = (type, fieldName, input) => {
  const { label, kind } = RECORD_FIELDS[type].find(
    ({ name }) => name === fieldName,
  );
  return ['text', 'money', 'number', 'time'].includes(kind)
    ? `${label} (to “${input}”)`
    : label;
};
