import { useState } from 'react';
import ConfirmDialog from '../components/common/ConfirmDialog';
import DateField from '../components/common/DateField';
import FormFrame from '../components/common/FormFrame';
import IconButton from '../components/common/IconButton';
import MoneyField from '../components/common/MoneyField';
import SelectField from '../components/common/SelectField';
import { useAction } from '../hooks/useAction';
import { useAdapters } from '../hooks/useAdapters';
import { useForm } from '../hooks/useForm';
import { usePassLedger } from '../hooks/usePassLedger';
import { isMonthly } from '../services/passes/termService';
import {
  createUpgradeValues,
  prefillUpgradeValues,
  readUpgradeForm,
} from '../services/passes/upgradeForm';
import { listUpgradeOptions } from '../services/passes/upgradePresenter';
import { listUpgradeSteps } from '../services/passes/upgradeService';
import { createRecordId } from '../store/contexts';
import { deleteUpgrade, saveUpgrade } from '../store/ledgerThunks';
import { findById } from '../utils/collections';
import { formatMoney } from '../utils/money';
import { useToast } from '../utils/useToast';

/** Upgrades a pass or, with `upgradeId`, corrects an upgrade. */
const UpgradePassScreen = ({ navigation, route }) => {
  const { passId, upgradeId, tierId } = route.params;
  const { DateInput } = useAdapters();
  const showToast = useToast();
  const runAction = useAction();
  const { context, pass } = usePassLedger(passId);
  const [target] = useState(() => ({
    pass,
    savedStep: findById(listUpgradeSteps(pass), upgradeId),
  }));
  const { savedStep } = target;
  const form = useForm(
    () => createUpgradeValues(context, target, tierId),
    values => prefillUpgradeValues(context, target, values),
  );
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const fromTierName = savedStep?.fromTierName ?? target.pass.tierName;

  const submitUpgrade = () => {
    const { errors, fields } = readUpgradeForm(context, target, form.values);
    form.submitThunk({
      fieldErrors: errors,
      thunk: saveUpgrade({ ...fields, id: upgradeId ?? createRecordId() }),
      onSaved: () => {
        showToast({ message: 'Upgrade saved' });
        navigation.goBack();
      },
    });
  };

  const confirmRemoval = () => {
    setIsConfirmingRemoval(false);
    runAction(deleteUpgrade({ passId, id: upgradeId }), () =>
      showToast({ message: 'Upgrade removed' }),
    );
  };

  return (
    <FormFrame
      title={savedStep ? 'Edit upgrade' : 'Upgrade pass'}
      headerActions={
        savedStep && (
          <IconButton
            label="Remove upgrade"
            icon="trash-outline"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )
      }
      form={form}
      saveLabel="Save upgrade"
      onSave={submitUpgrade}
      onBack={navigation.goBack}
    >
      <SelectField
        label="New tier"
        placeholder="Choose a tier"
        options={listUpgradeOptions(context, target)}
        {...form.getFieldProps('tierId')}
      />
      <DateField
        DateInput={DateInput}
        label="Date"
        hint={`Earlier days keep the parks, blockouts and perks of ${fromTierName}.`}
        {...form.getFieldProps('date')}
      />
      {isMonthly(target.pass) && (
        <MoneyField
          label="New monthly payment"
          hint="From that date on. Earlier payments stay as they were."
          {...form.getFieldProps('monthlyPayment')}
        />
      )}
      <MoneyField
        label="Extra paid"
        hint="Added to the price that this pass has to earn back."
        returnKeyType="done"
        {...form.getFieldProps('extraPaid')}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title="Remove this upgrade?"
          message={`Its days go back to ${fromTierName}, and ${formatMoney(savedStep.extraCents)} comes off the price. Your visits stay.`}
          confirmLabel="Remove"
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FormFrame>
  );
};

export default UpgradePassScreen;
