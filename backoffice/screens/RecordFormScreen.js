import { useEffect, useState } from 'react';
import AppText from '../../components/common/AppText';
import ButtonRow from '../../components/common/ButtonRow';
import FormFrame from '../../components/common/FormFrame';
import Notice from '../../components/common/Notice';
import PillButton from '../../components/common/PillButton';
import { isRetired } from '../../functions/contract/editingRules';
import CalendarFormFrame from '../components/CalendarFormFrame';
import ClashList from '../components/ClashList';
import ConfirmButton from '../components/ConfirmButton';
import LastChange from '../components/LastChange';
import QuestionDialog from '../components/QuestionDialog';
import RecordField from '../components/RecordField';
import { useDraftForm } from '../hooks/useDraftForm';
import { useSeasonCopy } from '../hooks/useSeasonCopy';
import { useWorkspace } from '../hooks/useWorkspace';
import { isFieldShown } from '../services/formValueService';
import { RECORD_FIELDS } from '../services/recordFields';
import {
  createRecordFormModel,
  findLastHouseEventId,
  listOptions,
  selectResort,
} from '../services/recordFormService';
import { getRecordName, RECORD_LABELS } from '../services/recordLabels';
import { findUnusedResortId } from '../services/recordListService';
import { describeRemoval } from '../services/removalService';
import { findNextSeason } from '../services/seasonCopyService';

const ID_SUFFIX_LENGTH = 8;

/** Edits the record `id` of `type`, or adds one. `eventId` preselects a new house's event. */
const RecordFormScreen = ({ navigation, type, id, eventId }) => {
  const workspace = useWorkspace();
  const [newRecordOptions] = useState(() => ({
    idSuffix: crypto.randomUUID().slice(0, ID_SUFFIX_LENGTH),
    ...(type === 'resorts' && { newId: findUnusedResortId(workspace) }),
    ...(type === 'houses' && {
      defaults: { eventId: eventId ?? findLastHouseEventId(workspace) },
    }),
  }));
  const form = useDraftForm(createRecordFormModel(type, newRecordOptions), id);
  const copySeason = useSeasonCopy(newRecordOptions.idSuffix);
  const { recordId, baseIndex, values, errors, isDirty } = form;
  const baseWorkspace = { ...workspace, index: baseIndex };
  const { noun } = RECORD_LABELS[type];
  const record = baseIndex[type].get(recordId);
  const removal = record && describeRemoval(baseIndex, type, record);
  const isEvent = Boolean(record) && type === 'events';
  const nextSeason = isEvent && findNextSeason(workspace.index, record);
  const fields = RECORD_FIELDS[type].filter(
    field => !(record && field.isFixed) && isFieldShown(field, values),
  );

  // Adding a record that someone else added first turns into editing theirs.
  useEffect(() => {
    if (recordId !== id) {
      navigation.setParams({ id: recordId });
    }
  }, [navigation, recordId, id]);

  const changeField = (name, value) =>
    form.changeValues(
      name === 'resortId' ? selectResort(type, value) : { [name]: value },
    );

  const saveRecord = () => form.save();

  const saveAndAddHouse = () =>
    form.save({
      onSaved: () =>
        navigation.replace('Record', { type, eventId: values.eventId }),
    });

  const Frame = type === 'events' ? CalendarFormFrame : FormFrame;
  return (
    <Frame
      title={record ? getRecordName(baseIndex, type, record) : `Add ${noun}`}
      form={form}
      saveLabel={`Save ${noun}`}
      primaryButton={
        type === 'houses' &&
        !record && (
          <PillButton
            label="Save and add another"
            disabled={form.isSaving}
            onPress={saveAndAddHouse}
          />
        )
      }
      onSave={saveRecord}
      onBack={navigation.goBack}
    >
      <LastChange record={record} />
      {record && isRetired(baseIndex, type, record) && (
        <Notice
          message={`This ${record.retired ? noun : 'tier’s event'} is retired, so the app no longer offers it.`}
        />
      )}
      <ClashList form={form} />
      {fields.map(field => (
        <RecordField
          key={field.name}
          field={field}
          value={values[field.name]}
          options={listOptions(baseWorkspace, field, values)}
          errors={errors}
          today={workspace.today}
          onChange={value => changeField(field.name, value)}
          onInputError={message => form.changeInputError(field.name, message)}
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
              onPress={() =>
                navigation.replace('Record', { type, id: nextSeason.id })
              }
            />
          )}
          {isEvent && !nextSeason && (
            <ConfirmButton
              label="Copy to next season"
              message="The event, its tiers and their blockouts are copied to the same weekdays next year, marked “Dates to be confirmed”. Houses aren’t copied."
              disabled={isDirty}
              onConfirm={() => copySeason(record)}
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
      {form.questionPrompt && <QuestionDialog {...form.questionPrompt} />}
    </Frame>
  );
};

export default RecordFormScreen;
