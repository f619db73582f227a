// The calculator under Price paid.
import {
  formatAmount,
  parseMoney,
  parseOptionalMoney,
} from '../../utils/money';

const MAX_PAYMENT_COUNT = 60;
const MAX_TAX_PERCENT = 20;

export const createCalculatorValues = pricePaid => ({
  mode: 'payments',
  downPayment: '',
  monthlyPayment: '',
  paymentCount: '12',
  priceBeforeTax: pricePaid,
  taxPercent: '6.5',
});

const calculatePayments = ({ downPayment, monthlyPayment, paymentCount }) => {
  const down = parseOptionalMoney(downPayment);
  const monthly = parseOptionalMoney(monthlyPayment);
  const isCountValid =
    /^\d+$/.test(paymentCount.trim()) &&
    Number(paymentCount) <= MAX_PAYMENT_COUNT;
  return {
    errors: {
      downPayment: down.error,
      monthlyPayment: monthly.error,
      paymentCount: isCountValid
        ? undefined
        : `Enter a whole number up to ${MAX_PAYMENT_COUNT}.`,
    },
    cents: down.cents + monthly.cents * Number(paymentCount),
  };
};

const calculateTax = ({ priceBeforeTax, taxPercent }) => {
  const price = parseOptionalMoney(priceBeforeTax);
  // Hundredths of a percent are whole numbers, so half a cent rounds exactly.
  const basisPoints = parseMoney(taxPercent.replace('%', '')).cents;
  return {
    errors: {
      priceBeforeTax: price.error,
      taxPercent:
        basisPoints <= MAX_TAX_PERCENT * 100
          ? undefined
          : 'Enter a rate such as 6.5.',
    },
    cents: price.cents + Math.round((price.cents * basisPoints) / 10000),
  };
};

/** Returns a message for each invalid field, and the price's text or null where there is none yet. */
export const calculatePrice = values => {
  const { errors, cents } =
    values.mode === 'payments'
      ? calculatePayments(values)
      : calculateTax(values);
  const isComplete = cents > 0 && !Object.values(errors).some(Boolean);
  return { errors, price: isComplete ? formatAmount(cents) : null };
};
