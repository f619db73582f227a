import AppText from '../components/common/AppText';
import CheckboxGroup from '../components/common/CheckboxGroup';
import CheckboxRow from '../components/common/CheckboxRow';
import DateField from '../components/common/DateField';
import MoneyField from '../components/common/MoneyField';
import Notice from '../components/common/Notice';
import TextField from '../components/common/TextField';
import EntryFormFrame from '../components/visits/EntryFormFrame';
import { useEntryDateField } from '../hooks/useEntryDateField';
import { useEntryDeletion } from '../hooks/useEntryDeletion';
import { usePassContext } from '../hooks/usePassContext';
import { useVisitForm } from '../hooks/useVisitForm';
import { getPassName } from '../services/records/ledgerService';
import { MAX_NOTE_LENGTH } from '../services/records/recordSchemas';
import { findOwningNight } from '../services/visits/visitService';
import { findById } from '../utils/collections';
import { formatLongDate } from '../utils/dateFormats';
import { useToast } from '../utils/useToast';

/** Logs a visit or, with `visitId`, edits one. */
const LogVisitScreen = ({ navigation, route }) => {
  const { passId, visitId, date } = route.params;
  const showToast = useToast();
  const dateField = useEntryDateField();
  const deletion = useEntryDeletion();
  const context = usePassContext(passId);
  const savedVisit = findById(context.ledger.visits, visitId);
  const visitForm = useVisitForm({ ...context, savedVisit }, date);
  const { form, sameDayVisit, warnings, parkOptions, companionOptions } =
    visitForm;

  const leaveAfterSave = visitCount => {
    showToast({
      message:
        visitCount > 1 ? `Visit saved for ${visitCount} passes` : 'Visit saved',
    });
    if (savedVisit) {
      navigation.goBack();
    } else {
      navigation.popTo('PassDetail', { passId });
    }
  };

  return (
    <EntryFormFrame
      entryName="visit"
      savedEntry={savedVisit}
      passName={getPassName(context.pass)}
      lockReason={context.lockReason}
      deletion={deletion}
      form={form}
      isSaveDisabled={Boolean(context.lockReason)}
      onSave={() => visitForm.saveVisit(leaveAfterSave)}
      onBack={navigation.goBack}
      onUpgrade={() => navigation.navigate('Paywall')}
    >
      {findOwningNight(context.ledger, visitId) ? (
        <AppText>{formatLongDate(savedVisit.date)}</AppText>
      ) : (
        <DateField {...dateField} {...form.getFieldProps('date')} />
      )}
      {sameDayVisit && (
        <Notice
          message="This day is already logged. A park counts once a day."
          action={{
            label: 'Open that visit',
            onPress: () =>
              navigation.replace('LogVisit', {
                passId,
                visitId: sameDayVisit.id,
              }),
          }}
        />
      )}
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          message={`${warnings.join(' ')} You can still save.`}
        />
      )}
      {parkOptions.length > 0 && (
        <CheckboxGroup
          label="Parks"
          options={parkOptions}
          {...form.getFieldProps('parkIds')}
        />
      )}
      {companionOptions.length > 0 && (
        <CheckboxGroup
          label="Also log this day for"
          options={companionOptions}
          {...form.getFieldProps('companionPassIds')}
          value={visitForm.companionPassIds}
        />
      )}
      <MoneyField
        label="Entry saving"
        hint={`What admission would have cost without the pass: about $${visitForm.defaultEntrySaving}.`}
        {...form.getFieldProps('entrySaving')}
        value={visitForm.entrySaving}
      />
      <CheckboxRow
        label="Parking used"
        detail={visitForm.parkingDetail}
        isChecked={form.values.parkingUsed}
        onChange={parkingUsed => form.changeValues({ parkingUsed })}
      />
      <MoneyField
        label="Other saving"
        placeholder="0"
        hint="Discounts on food, merchandise or anything else."
        {...form.getFieldProps('otherSaving')}
      />
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        {...form.getFieldProps('note')}
      />
    </EntryFormFrame>
  );
};

export default LogVisitScreen;
