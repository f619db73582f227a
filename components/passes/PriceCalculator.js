import { Fragment } from 'react';
import ChipGroup from '../common/ChipGroup';
import Disclosure from '../common/Disclosure';
import MoneyField from '../common/MoneyField';
import TextField from '../common/TextField';

const MODE_OPTIONS = [
  { value: 'payments', label: 'Payment plan' },
  { value: 'tax', label: 'Add sales tax' },
];

/** `errors` has a message for each invalid field of `values`. `onChange` gets the changed ones. */
const PriceCalculator = ({ values, errors, onChange }) => {
  const getFieldProps = field => ({
    value: values[field],
    error: errors[field],
    onChange: value => onChange({ [field]: value }),
  });
  return (
    <Disclosure label="Work out the price">
      <ChipGroup
        label="How you paid"
        options={MODE_OPTIONS}
        {...getFieldProps('mode')}
      />
      {values.mode === 'payments' ? (
        <Fragment key="payments">
          <MoneyField
            label="Down payment"
            placeholder="0"
            {...getFieldProps('downPayment')}
          />
          <MoneyField
            label="Monthly payment"
            placeholder="0"
            {...getFieldProps('monthlyPayment')}
          />
          <TextField
            label="Number of payments"
            inputMode="numeric"
            maxLength={2}
            selectTextOnFocus
            {...getFieldProps('paymentCount')}
          />
        </Fragment>
      ) : (
        <Fragment key="tax">
          <MoneyField
            label="Price before tax"
            {...getFieldProps('priceBeforeTax')}
          />
          <TextField
            label="Tax rate (%)"
            hint="6.5 in Orlando, 7.5 in Tampa, 7 at LEGOLAND."
            inputMode="decimal"
            maxLength={6}
            selectTextOnFocus
            {...getFieldProps('taxPercent')}
          />
        </Fragment>
      )}
    </Disclosure>
  );
};

export default PriceCalculator;
