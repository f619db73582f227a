import { useState } from 'react';
import AppText from '../../components/common/AppText';
import ButtonRow from '../../components/common/ButtonRow';
import FormFrame from '../../components/common/FormFrame';
import Notice from '../../components/common/Notice';
import PillButton from '../../components/common/PillButton';
import ConfirmButton from '../components/ConfirmButton';
import LastChange from '../components/LastChange';
import RecordField from '../components/RecordField';
import { useDraftForm } from '../hooks/useDraftForm';
import { useSaveAction } from '../hooks/useSaveAction';
import { useWorkspace } from '../hooks/useWorkspace';
import { RECORD_FIELDS } from '../services/recordFields';
import {
  buildFormChanges,
  createFormValues,
  describeField,
  describeRemoval,
  listOptions,
  selectResort,
} from '../services/recordFormService';
import { getRecordName, RECORD_LABELS } from '../services/recordLabels';
import { buildSeasonCopy, findNextSeason } from '../services/seasonCopyService';

const ID_SUFFIX_LENGTH = 8;

/** Edits the record `id` of `type`, or adds one. `eventId` preselects a new house's event. */
const RecordFormScreen = ({ navigation, type, id, eventId }) => {
  const workspace = useWorkspace();
  const runSave = useSaveAction();
  // Both outlive a failed save, which may have been stored, so a retry cannot add a duplicate.
  const [submittedId, setSubmittedId] = useState(null);
  const [idSuffix] = useState(() =>
    crypto.randomUUID().slice(0, ID_SUFFIX_LENGTH),
  );
  const form = useDraftForm({
    createValues: index => createFormValues(index, type, id, { eventId }),
    describeField: (name, value) => describeField(type, name, value),
  });
  const { baseIndex, values, errors, isDirty } = form;
  const baseWorkspace = { ...workspace, index: baseIndex };
  const { noun } = RECORD_LABELS[type];
  const record = baseIndex[type].get(id);
  const removal = record && describeRemoval(type, record);
  const isEvent = Boolean(record) && type === 'events';
  const nextSeason = isEvent && findNextSeason(workspace.index, record);
  const fields = RECORD_FIELDS[type].filter(
    ({ isFixed, isHidden }) => !(record && isFixed) && !isHidden?.(values),
  );

  const changeField = (name, value) =>
    form.changeValues(
      name === 'resortId' ? selectResort(type, value) : { [name]: value },
    );

  const saveRecord = () => {
    const result = buildFormChanges(
      baseWorkspace,
      { type, id, idSuffix, submittedId },
      values,
    );
    if (result.changes) {
      setSubmittedId(result.changes[0].record.id);
    }
    form.submit(result);
  };

  const openEvent = event =>
    navigation.replace('Record', { type, id: event.id });

  const copySeason = async () => {
    const changes = buildSeasonCopy(workspace.index, record, idSuffix);
    const isSaved = await runSave(
      workspace.saveChanges(changes),
      'Copied to next season',
    );
    if (isSaved && navigation.isFocused()) {
      openEvent(changes[0].record);
    }
  };

  return (
    <FormFrame
      title={record ? getRecordName(baseIndex, type, record) : `Add ${noun}`}
      form={form}
      saveLabel={`Save ${noun}`}
      onSave={saveRecord}
      onBack={navigation.goBack}
    >
      <LastChange record={record} />
      {record?.retired && (
        <Notice
          message={`This ${noun} is retired, so the app no longer offers it.`}
        />
      )}
      {fields.map(field => (
        <RecordField
          key={field.name}
          field={field}
          value={values[field.name]}
          options={listOptions(baseWorkspace, field, values)}
          errors={errors}
          today={workspace.today}
          onChange={value => changeField(field.name, value)}
          onSubmit={saveRecord}
        />
      ))}
      {record && (
        <ButtonRow>
          {nextSeason && (
            <PillButton
              label="Open next season"
              variant="secondary"
              disabled={isDirty}
              onPress={() => openEvent(nextSeason)}
            />
          )}
          {isEvent && !nextSeason && (
            <ConfirmButton
              label="Copy to next season"
              message="The event, its tiers and their blockouts are copied to the same weekdays next year, marked “Dates to be confirmed”. Houses aren’t copied."
              disabled={isDirty}
              onConfirm={copySeason}
            />
          )}
          <ConfirmButton
            label={removal.label}
            message={removal.message}
            isDestructive={!record.retired}
            disabled={isDirty}
            onConfirm={() => form.submit(removal)}
          />
        </ButtonRow>
      )}
      {record && isDirty && (
        <AppText variant="caption" isCentered>
          Available once your changes are saved.
        </AppText>
      )}
    </FormFrame>
  );
};

export default RecordFormScreen;
