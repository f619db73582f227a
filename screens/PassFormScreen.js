import { useState } from 'react';
import { useSelector } from 'react-redux';
import CheckboxRow from '../components/common/CheckboxRow';
import ChipField from '../components/common/ChipField';
import DateField from '../components/common/DateField';
import Field from '../components/common/Field';
import FormFrame from '../components/common/FormFrame';
import MoneyField from '../components/common/MoneyField';
import Notice from '../components/common/Notice';
import SelectField from '../components/common/SelectField';
import TextField from '../components/common/TextField';
import PriceCalculator from '../components/passes/PriceCalculator';
import { useAdapters } from '../hooks/useAdapters';
import { useForm } from '../hooks/useForm';
import { useFrozenValue } from '../hooks/useFrozenValue';
import {
  getParkNames,
  listTierParks,
} from '../services/catalog/catalogService';
import {
  changeResidency,
  createPassFormTarget,
  createPassValues,
  NEW_HOLDER_VALUE,
  prefillPassValues,
  shouldAskForHolder,
  suggestHolderName,
} from '../services/passes/passForm';
import { readPassForm } from '../services/passes/passFormReader';
import {
  getMonthlyPaymentHint,
  listHolderOptions,
  listResortOptions,
  listTierOptions,
} from '../services/passes/passPresenter';
import {
  calculatePrice,
  createCalculatorValues,
} from '../services/passes/priceForm';
import { mayBeUpgrade } from '../services/passes/upgradeService';
import { MAX_NICKNAME_LENGTH } from '../services/records/recordSchemas';
import { createRecordId, selectViewContext } from '../store/contexts';
import { savePass } from '../store/ledgerThunks';
import { selectHasCatalog } from '../store/selectors';
import { useToast } from '../utils/useToast';
import CatalogWaitScreen from './CatalogWaitScreen';

const RENEWAL_TITLES = { annual: 'Renew pass', monthly: 'Continue monthly' };

const getTitle = ({ passId, renewal }) =>
  RENEWAL_TITLES[renewal] ?? (passId ? 'Edit pass' : 'Add pass');

/** Adds a pass or, with `passId`, edits one. With `renewal`, 'annual' or 'monthly', it renews or resumes one. */
const PassFormScreen = ({ navigation, route: { params = {} } }) => {
  const { DateInput } = useAdapters();
  const showToast = useToast();
  const hasCatalog = useSelector(selectHasCatalog);
  const liveContext = useSelector(selectViewContext);
  const [target] = useState(() => createPassFormTarget(liveContext, params));
  const { savedPass, previousTerm, isMonthlyTerm } = target;
  const [passId] = useState(() => savedPass?.id ?? createRecordId());
  const form = useForm(
    () => createPassValues(liveContext, target, params.tierId),
    enteredValues => prefillPassValues(liveContext, target, enteredValues),
  );
  const { context, values } = useFrozenValue(
    { context: liveContext, values: form.values },
    form.isSaving,
  );
  const { catalog, holders, isPro } = context;
  const [calculatorChanges, setCalculatorChanges] = useState(null);
  const calculatorValues =
    calculatorChanges ?? createCalculatorValues(values.pricePaid);
  const coveredParkIds = listTierParks(catalog, values.tierId).map(
    park => park.id,
  );
  const hasExpiryField = !(isMonthlyTerm && values.isStillPaying);

  const getFieldProps = field => ({
    ...form.getFieldProps(field),
    value: values[field],
  });

  const changeTier = tierId => {
    form.changeValues({ tierId });
    if (catalog.tiers[tierId]?.eventId && !isPro) {
      navigation.navigate('Paywall');
    }
  };

  const changeCalculator = changes => {
    const nextValues = { ...calculatorValues, ...changes };
    setCalculatorChanges(nextValues);
    form.changeValues({
      pricePaid: calculatePrice(nextValues).price ?? nextValues.priceBeforeTax,
    });
  };

  const openUpgrade = () =>
    form.exitForm(() =>
      navigation.replace('UpgradePass', { passId, tierId: values.tierId }),
    );

  const submitPass = () => {
    const { errors, fields } = readPassForm(
      context,
      target,
      values,
      createRecordId(),
    );
    form.submitThunk({
      fieldErrors: errors,
      thunk: savePass({ ...fields, id: passId }),
      onSaved: () => {
        showToast({ message: 'Pass saved' });
        navigation.popTo('PassDetail', { passId });
      },
    });
  };

  if (!hasCatalog && !savedPass) {
    return (
      <CatalogWaitScreen title={getTitle(params)} onBack={navigation.goBack} />
    );
  }

  return (
    <FormFrame
      title={getTitle(params)}
      form={form}
      saveLabel="Save pass"
      onSave={submitPass}
      onBack={navigation.goBack}
    >
      {previousTerm && (
        <Notice
          message="The new term starts at $0 recovered. The old one keeps its history."
          action={
            !params.tierId &&
            !isMonthlyTerm && {
              label: 'Is it worth renewing?',
              onPress: () =>
                navigation.replace('RenewalAdvice', {
                  passId: previousTerm.id,
                }),
            }
          }
        />
      )}
      <SelectField
        label="Resort"
        placeholder="Choose a resort"
        options={listResortOptions(context, values)}
        {...getFieldProps('resortId')}
        onChange={resortId => form.changeValues({ resortId, tierId: '' })}
      />
      <CheckboxRow
        label="Florida resident"
        detail="Shows resident passes and prices"
        isChecked={values.isResident}
        onChange={isResident =>
          form.changeValues(changeResidency(catalog, values, isResident))
        }
      />
      <SelectField
        label="Tier"
        placeholder={
          values.resortId ? 'Choose a tier' : 'Choose a resort first'
        }
        options={listTierOptions(context, target, values)}
        hint={
          coveredParkIds.length > 0 &&
          `Covers ${getParkNames(catalog, coveredParkIds)}.`
        }
        {...getFieldProps('tierId')}
        onChange={changeTier}
      />
      {!target.isResumed && mayBeUpgrade(context, savedPass, values.tierId) && (
        <Notice
          message="Changing the tier here corrects a mistake, for the whole term. If you paid to move up, record that instead."
          action={{ label: 'Upgrade pass', onPress: openUpgrade }}
        />
      )}
      {shouldAskForHolder(context, target) && (
        <ChipField
          label="Whose pass?"
          options={[
            ...listHolderOptions(holders),
            { value: NEW_HOLDER_VALUE, label: 'Someone new' },
          ]}
          {...getFieldProps('holderId')}
        />
      )}
      {values.holderId === NEW_HOLDER_VALUE && (
        <TextField
          label="Their name"
          placeholder={suggestHolderName(context, values)}
          maxLength={MAX_NICKNAME_LENGTH}
          autoCapitalize="words"
          {...getFieldProps('name')}
        />
      )}
      {isMonthlyTerm ? (
        <MoneyField
          label="Monthly payment"
          hint={getMonthlyPaymentHint(target)}
          {...getFieldProps('monthlyPayment')}
        />
      ) : (
        <>
          <MoneyField
            label="Price paid"
            hint="List prices are illustrative. Enter what you paid, with tax."
            {...getFieldProps('pricePaid')}
          />
          <PriceCalculator
            values={calculatorValues}
            errors={calculatePrice(calculatorValues).errors}
            onChange={changeCalculator}
          />
        </>
      )}
      <DateField
        DateInput={DateInput}
        label={isMonthlyTerm ? 'Start date' : 'Purchase date'}
        hint={
          previousTerm &&
          !isMonthlyTerm &&
          'The day the new term starts, even if you paid earlier.'
        }
        {...getFieldProps('purchaseDate')}
      />
      {isMonthlyTerm && savedPass && (
        <Field error={!hasExpiryField && form.errors.expiryDate}>
          <CheckboxRow
            label="Still paying"
            isChecked={values.isStillPaying}
            onChange={isStillPaying => form.changeValues({ isStillPaying })}
          />
        </Field>
      )}
      {hasExpiryField && (
        <DateField
          DateInput={DateInput}
          label="Expiry date"
          {...getFieldProps('expiryDate')}
        />
      )}
      <TextField
        label="Nickname"
        placeholder="Optional"
        maxLength={MAX_NICKNAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        {...getFieldProps('nickname')}
      />
    </FormFrame>
  );
};

export default PassFormScreen;
