import { MAX_AMOUNT_CENTS } from '../functions/contract/fieldSchemas';
import { sumBy } from './collections';

// Each captures the dollars, with any group separators, and the cents.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/,
];

const describeInvalidAmount = text => {
  if (/^[-−(]\s*[\d.]/.test(text)) {
    return 'The amount can’t be negative.';
  }
  return /^[\d,]*\.\d{3,}$/.test(text)
    ? 'Use at most two digits for the cents.'
    : 'Enter an amount such as 19.99.';
};

const parseAmount = text => {
  const amountText = text
    .replace(/^\s*(-?)(?:US\$|\$|USD)|(?:\$|USD)\s*$/i, '$1')
    .trim();
  if (amountText === '') {
    return { error: 'Enter an amount.' };
  }
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(amountText)).find(
    Boolean,
  );
  if (!match || !/\d/.test(amountText)) {
    return { error: describeInvalidAmount(amountText) };
  }
  const [, dollars, fraction = ''] = match;
  return {
    cents:
      Number(dollars.replace(/\D/g, '')) * 100 +
      Number(fraction.padEnd(2, '0')),
  };
};

/** Reads typed dollars, or a sum such as "4.20+7.15". Returns { cents } or { error }, in the user's words. */
export const parseMoney = text => {
  const amounts = text.split('+').map(parseAmount);
  const invalidAmount = amounts.find(({ error }) => error);
  if (invalidAmount) {
    return invalidAmount;
  }
  const cents = sumBy(amounts, amount => amount.cents);
  return cents > MAX_AMOUNT_CENTS
    ? { error: 'The most you can enter is $100,000.' }
    : { cents };
};

/** As parseMoney, but blank text is zero. */
export const parseOptionalMoney = text =>
  text.trim() === '' ? { cents: 0 } : parseMoney(text);

/** For an input: 16000 is "160" and 1260 is "12.60". */
export const formatAmount = cents =>
  (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);

export const groupDigits = value =>
  String(value).replace(/\B(?=(\d{3})+(?!\d))/g, ',');

export const formatMoney = cents => `$${groupDigits(formatAmount(cents))}`;

export const getPercentOf = (cents, percent) =>
  Math.round((cents * percent) / 100);
