import { View } from 'react-native';
import AppText from '../components/common/AppText';
import Badge from '../components/common/Badge';
import DateField from '../components/common/DateField';
import MoneyField from '../components/common/MoneyField';
import Notice from '../components/common/Notice';
import SelectField from '../components/common/SelectField';
import EntryFormFrame from '../components/visits/EntryFormFrame';
import { useEntryDateField } from '../hooks/useEntryDateField';
import { useEntryDeletion } from '../hooks/useEntryDeletion';
import { useForm } from '../hooks/useForm';
import { useFrozenValue } from '../hooks/useFrozenValue';
import { usePassContext } from '../hooks/usePassContext';
import { getPassName } from '../services/records/ledgerService';
import {
  createRedemptionValues,
  describeChosenAllowance,
  getSavingPrefill,
  listPerkOptions,
  readRedemptionForm,
} from '../services/visits/redemptionForm';
import { saveRedemption } from '../store/ledgerThunks';
import { layout } from '../theme';
import { findById } from '../utils/collections';
import { useToast } from '../utils/useToast';

/** Logs a perk use or, with `redemptionId`, edits one. */
const LogPerkUseScreen = ({ navigation, route }) => {
  const { passId, perkId, redemptionId } = route.params;
  const showToast = useToast();
  const dateField = useEntryDateField();
  const deletion = useEntryDeletion();
  const passContext = usePassContext(passId);
  const savedRedemption = findById(
    passContext.ledger.redemptions,
    redemptionId,
  );
  const form = useForm(() =>
    createRedemptionValues({ ...passContext, savedRedemption }, perkId),
  );
  const context = {
    ...useFrozenValue(passContext, form.isSaving),
    savedRedemption,
  };
  const { values } = form;
  const allowance = describeChosenAllowance(context, values);
  const prefill = getSavingPrefill(context, values);

  const submitRedemption = () => {
    const { errors, fields } = readRedemptionForm(context, values);
    form.submitThunk({
      fieldErrors: errors,
      thunk: saveRedemption({ ...fields, id: redemptionId }),
      onSaved: () => {
        showToast({ message: 'Perk use saved' });
        navigation.goBack();
      },
    });
  };

  return (
    <EntryFormFrame
      entryName="perk use"
      savedEntry={savedRedemption}
      passName={getPassName(context.pass)}
      lockReason={context.lockReason}
      deletion={deletion}
      form={form}
      isSaveDisabled={Boolean(context.lockReason || allowance?.refusal)}
      onSave={submitRedemption}
      onBack={navigation.goBack}
      onUpgrade={() => navigation.navigate('Paywall')}
    >
      <SelectField
        label="Perk"
        placeholder="Choose a perk"
        options={listPerkOptions(context, values)}
        {...form.getFieldProps('perkId')}
      />
      {allowance && (
        <View accessible style={layout.wrap}>
          <Badge
            label={allowance.usesLabel}
            tone={allowance.refusal ? 'neutral' : 'success'}
          />
          <AppText variant="caption">{allowance.refillLabel}</AppText>
        </View>
      )}
      {allowance?.refusal && (
        <Notice tone="error" message={allowance.refusal} />
      )}
      <DateField {...dateField} {...form.getFieldProps('date')} />
      {context.catalog.perks[values.perkId]?.percentOff && (
        <MoneyField
          label="Bill before discount"
          placeholder="Optional"
          {...form.getFieldProps('bill')}
        />
      )}
      <MoneyField
        label="Saving"
        hint={values.saving === null && prefill.hint}
        {...form.getFieldProps('saving')}
        value={values.saving ?? prefill.text}
      />
      <AppText variant="caption">
        Perks and their values are illustrative. Check with the park.
      </AppText>
    </EntryFormFrame>
  );
};

export default LogPerkUseScreen;
