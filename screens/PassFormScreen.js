import { useState } from 'react';
import { useSelector } from 'react-redux';
import CheckboxRow from '../components/common/CheckboxRow';
import DateField from '../components/common/DateField';
import FormFrame from '../components/common/FormFrame';
import MoneyField from '../components/common/MoneyField';
import Notice from '../components/common/Notice';
import SelectField from '../components/common/SelectField';
import TextField from '../components/common/TextField';
import { useAdapters } from '../hooks/useAdapters';
import { useForm } from '../hooks/useForm';
import { listTierParks } from '../services/catalog/catalogService';
import {
  createPassValues,
  listResortOptions,
  listTierOptions,
  prefillPassValues,
  readPassForm,
} from '../services/passes/passForm';
import { MAX_NICKNAME_LENGTH } from '../services/records/recordSchemas';
import { createRecordId } from '../store/commitThunks';
import { savePass } from '../store/ledgerThunks';
import { selectContext, selectHasCatalog } from '../store/selectors';
import { formatList } from '../utils/text';
import { useToast } from '../utils/useToast';
import CatalogWaitScreen from './CatalogWaitScreen';

const getTitle = ({ passId, isRenewal }) => {
  if (isRenewal) {
    return 'Renew pass';
  }
  return passId ? 'Edit pass' : 'Add pass';
};

/** Adds a pass or, with `passId`, edits or renews one. */
const PassFormScreen = ({ navigation, route: { params = {} } }) => {
  const { DateInput } = useAdapters();
  const showToast = useToast();
  const hasCatalog = useSelector(selectHasCatalog);
  const baseContext = useSelector(selectContext);
  const sourcePass = baseContext.ledgers[params.passId]?.pass;
  const context = {
    ...baseContext,
    ...(params.isRenewal
      ? { previousTerm: sourcePass }
      : { savedPass: sourcePass }),
  };
  const { catalog, isPro, savedPass, previousTerm } = context;
  const [passId] = useState(() => savedPass?.id ?? createRecordId());
  const form = useForm(() => createPassValues(context));
  const values = prefillPassValues(context, form.values);
  const coveredParks = listTierParks(catalog, values.tierId);

  const getFieldProps = field => ({
    ...form.getFieldProps(field),
    value: values[field],
  });

  const changeResidency = isResident => {
    const losesTier = !isResident && catalog.tiers[values.tierId]?.residentOnly;
    form.changeValues({ isResident, tierId: losesTier ? '' : values.tierId });
  };

  const changeTier = tierId => {
    form.changeValues({ tierId });
    if (catalog.tiers[tierId]?.eventId && !isPro) {
      navigation.navigate('Paywall');
    }
  };

  const submitPass = () => {
    const { errors, fields } = readPassForm(context, values);
    form.submitThunk({
      fieldErrors: errors,
      thunk: savePass({
        ...fields,
        id: passId,
        ...(previousTerm && { renewedFromId: previousTerm.id }),
      }),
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
          action={{
            label: 'Is it worth renewing?',
            onPress: () =>
              navigation.navigate('RenewalAdvice', { passId: previousTerm.id }),
          }}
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
        onChange={changeResidency}
      />
      <SelectField
        label="Tier"
        placeholder={
          values.resortId ? 'Choose a tier' : 'Choose a resort first'
        }
        options={listTierOptions(context, values)}
        hint={
          coveredParks.length > 0 &&
          `Covers ${formatList(coveredParks.map(park => park.name))}.`
        }
        {...getFieldProps('tierId')}
        onChange={changeTier}
      />
      <MoneyField
        label="Price paid"
        hint="List prices are illustrative. Enter what you paid, with tax."
        {...getFieldProps('pricePaid')}
      />
      <DateField
        DateInput={DateInput}
        label="Purchase date"
        hint={
          previousTerm &&
          'The day the new term starts, even if you paid earlier.'
        }
        {...getFieldProps('purchaseDate')}
      />
      <DateField
        DateInput={DateInput}
        label="Expiry date"
        {...getFieldProps('expiryDate')}
      />
      <TextField
        label="Nickname"
        placeholder="Optional, such as whose it is"
        maxLength={MAX_NICKNAME_LENGTH}
        autoCapitalize="words"
        {...getFieldProps('nickname')}
      />
    </FormFrame>
  );
};

export default PassFormScreen;
