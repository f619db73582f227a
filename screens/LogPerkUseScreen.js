import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../components/common/AppText';
import Badge from '../components/common/Badge';
import CountField from '../components/common/CountField';
import DateField from '../components/common/DateField';
import MoneyField from '../components/common/MoneyField';
import Notice from '../components/common/Notice';
import SelectField from '../components/common/SelectField';
import ActivityFormFrame from '../components/visits/ActivityFormFrame';
import NoteField from '../components/visits/NoteField';
import { useActivityDateField } from '../hooks/useActivityDateField';
import { useActivityDeletion } from '../hooks/useActivityDeletion';
import { useForm } from '../hooks/useForm';
import { useFrozenValue } from '../hooks/useFrozenValue';
import { usePassLedger } from '../hooks/usePassLedger';
import { formatPassTitle } from '../services/passes/passPresenter';
import { describeRedemptionDraft } from '../services/perks/perkPresenter';
import {
  createRedemptionValues,
  readRedemptionForm,
} from '../services/perks/redemptionForm';
import { MAX_NOTE_LENGTH } from '../services/records/recordSchemas';
import { previewActivities } from '../services/visits/previewService';
import { createRecordId } from '../store/contexts';
import { saveRedemption } from '../store/ledgerThunks';
import { layout } from '../theme';
import { findById } from '../utils/collections';
import { formatAmount } from '../utils/money';
import { useToast } from '../utils/useToast';

/** Logs a perk use or, with `redemptionId`, edits one. */
const LogPerkUseScreen = ({ navigation, route }) => {
  const { passId, perkId, redemptionId } = route.params;
  const showToast = useToast();
  const dateField = useActivityDateField();
  const deletion = useActivityDeletion();
  const {
    context: liveContext,
    ledger,
    pass,
    lockReason,
  } = usePassLedger(passId);
  const savedRedemption = findById(ledger.redemptions, redemptionId);
  const [newId] = useState(createRecordId);
  const form = useForm(() =>
    createRedemptionValues(liveContext, { pass, savedRedemption }, perkId),
  );
  const context = useFrozenValue(liveContext, form.isSaving);
  const { values } = form;
  const { errors, redemption } = readRedemptionForm(
    context,
    { pass, savedRedemption },
    values,
    newId,
  );
  const [{ savingCents }] = previewActivities(
    context,
    [redemption],
    savedRedemption ? [savedRedemption] : [],
  );
  const { perkOptions, allowance, hasBill, isParking, savingHint } =
    describeRedemptionDraft(context, redemption);

  const submitRedemption = () =>
    form.submitThunk({
      fieldErrors: errors,
      thunk: saveRedemption(redemption, savedRedemption),
      onSaved: () => {
        showToast({ message: 'Perk use saved' });
        // Where the use has moved to another term, TargetGuard goes back instead.
        if (!savedRedemption || redemption.passId === passId) {
          navigation.goBack();
        }
      },
    });

  return (
    <ActivityFormFrame
      activityName="perk use"
      heading={formatPassTitle(context, pass)}
      lockReason={lockReason}
      deletePrompt={deletion.prompt}
      form={form}
      isSaveDisabled={Boolean(lockReason || allowance?.refusal)}
      onSave={submitRedemption}
      onDelete={
        savedRedemption && (() => deletion.requestDelete(savedRedemption))
      }
      onBack={navigation.goBack}
      onUpgrade={() => navigation.navigate('Paywall')}
    >
      <SelectField
        label="Perk"
        placeholder="Choose a perk"
        options={perkOptions}
        {...form.getFieldProps('perkId')}
        onChange={newPerkId =>
          form.changeValues({ perkId: newPerkId, saving: null, quantity: 1 })
        }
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
      {!isParking && (
        <CountField label="How many" {...form.getFieldProps('quantity')} />
      )}
      {hasBill && (
        <MoneyField
          label="Bill before discount"
          {...form.getFieldProps('bill')}
          onChange={bill => form.changeValues({ bill, saving: null })}
        />
      )}
      <MoneyField
        label="Saving"
        hint={redemption.typedSavingCents === null && savingHint}
        placeholder={formatAmount(savingCents)}
        {...form.getFieldProps('saving')}
        value={values.saving ?? formatAmount(savingCents)}
      />
      {isParking && savingCents === 0 && (
        <Notice message="This adds nothing. Parking counts once a day, and only where the pass saves on it." />
      )}
      <NoteField maxLength={MAX_NOTE_LENGTH} {...form.getFieldProps('note')} />
      <AppText variant="caption">
        Perks and their values are illustrative. Check with the park.
      </AppText>
    </ActivityFormFrame>
  );
};

export default LogPerkUseScreen;
