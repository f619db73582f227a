import CheckboxRow from '../components/common/CheckboxRow';
import ChipField from '../components/common/ChipField';
import CountField from '../components/common/CountField';
import DateField from '../components/common/DateField';
import FormFrame from '../components/common/FormFrame';
import IconButton from '../components/common/IconButton';
import MoneyField from '../components/common/MoneyField';
import TextField from '../components/common/TextField';
import { useAction } from '../hooks/useAction';
import { useAdapters } from '../hooks/useAdapters';
import { useForm } from '../hooks/useForm';
import { usePassLedger } from '../hooks/usePassLedger';
import { useUndoToast } from '../hooks/useUndoToast';
import {
  createOwnPerkValues,
  readOwnPerkForm,
} from '../services/perks/ownPerkForm';
import { MAX_TITLE_LENGTH } from '../services/records/recordSchemas';
import { createRecordId } from '../store/contexts';
import { deleteOwnPerk, saveOwnPerk } from '../store/ledgerThunks';
import { findById } from '../utils/collections';
import { useToast } from '../utils/useToast';

const VALUE_OPTIONS = [
  { value: false, label: 'An amount' },
  { value: true, label: 'A percentage' },
];

const LIMIT_OPTIONS = [
  { value: 'unlimited', label: 'Unlimited' },
  { value: 'month', label: 'Per month' },
  { value: 'year', label: 'Per year' },
  { value: 'none', label: 'In total' },
];

/** Adds a perk of the user's own or, with `ownPerkId`, edits one. */
const OwnPerkScreen = ({ navigation, route }) => {
  const { passId, ownPerkId } = route.params;
  const { DateInput } = useAdapters();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const runAction = useAction();
  const { context, pass } = usePassLedger(passId);
  const savedPerk = findById(pass.ownPerks, ownPerkId);
  const form = useForm(() => createOwnPerkValues(context, savedPerk));
  const { values } = form;

  const submitPerk = () => {
    const { errors, fields } = readOwnPerkForm(values);
    form.submitThunk({
      fieldErrors: errors,
      thunk: saveOwnPerk({
        ...fields,
        passId,
        id: ownPerkId ?? createRecordId(),
      }),
      onSaved: () => {
        showToast({ message: 'Perk saved' });
        navigation.goBack();
      },
    });
  };

  const removePerk = () =>
    runAction(deleteOwnPerk({ passId, id: ownPerkId }), () =>
      showUndoToast(
        'Perk removed. Its uses stay.',
        saveOwnPerk({ ...savedPerk, passId }),
      ),
    );

  return (
    <FormFrame
      title={savedPerk ? 'Edit your perk' : 'Add your own perk'}
      headerActions={
        savedPerk && (
          <IconButton
            label="Remove perk"
            icon="trash-outline"
            onPress={removePerk}
          />
        )
      }
      form={form}
      saveLabel="Save perk"
      onSave={submitPerk}
      onBack={navigation.goBack}
    >
      <TextField
        label="Title"
        placeholder="Such as photo downloads"
        maxLength={MAX_TITLE_LENGTH}
        {...form.getFieldProps('title')}
      />
      <ChipField
        label="Each use saves"
        options={VALUE_OPTIONS}
        {...form.getFieldProps('isPercentage')}
      />
      {values.isPercentage ? (
        <TextField
          label="Percent off"
          inputMode="numeric"
          maxLength={4}
          {...form.getFieldProps('percentOff')}
        />
      ) : (
        <MoneyField label="Value" {...form.getFieldProps('amount')} />
      )}
      <ChipField
        label="Uses"
        options={LIMIT_OPTIONS}
        {...form.getFieldProps('limit')}
      />
      {values.limit !== 'unlimited' && (
        <CountField label="How many" {...form.getFieldProps('usesPerPeriod')} />
      )}
      <CheckboxRow
        label="It has a last day"
        isChecked={values.hasLastDay}
        onChange={hasLastDay => form.changeValues({ hasLastDay })}
      />
      {values.hasLastDay && (
        <DateField
          DateInput={DateInput}
          label="Last day"
          {...form.getFieldProps('validTo')}
        />
      )}
    </FormFrame>
  );
};

export default OwnPerkScreen;
