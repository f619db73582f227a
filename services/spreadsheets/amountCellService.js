import { parseMoney } from '../../utils/money';

const BLANK_PATTERN = /^(|\$?\s*[-–—]|n\/?a|none|null)$/i;

// For each decimal mark: captures an amount up to its cents, its further digits, and the rest.
const LONG_FRACTION_PATTERNS = {
  '.': /^([^.]*\.\d\d)(\d+)(\D*)$/,
  ',': /^([^,]*,\d\d)(\d+)(\D*)$/,
};

export const isBlankCell = text => BLANK_PATTERN.test(text);

/** ',' where more of a column's `texts` have a decimal comma than a decimal point, else '.'. */
export const inferDecimalMark = texts => {
  const countMatches = pattern =>
    texts.filter(text => pattern.test(text)).length;
  return countMatches(/,\d\d?\D*$/) > countMatches(/\.\d\d?\D*$/) ? ',' : '.';
};

/** As parseMoney, but a fraction of a cent is rounded, and the result then has `isRounded`. */
export const parseAmountCell = (cellText, decimalMark) => {
  const text =
    decimalMark === ',' ? cellText.replace(/\.(?=\d{3}(\D|$))/g, '') : cellText;
  const match = LONG_FRACTION_PATTERNS[decimalMark].exec(text);
  if (!match) {
    return parseMoney(text);
  }
  const [, amountText, extraDigits, suffix] = match;
  const { cents, error } = parseMoney(amountText + suffix);
  return error
    ? { error }
    : {
        cents: cents + Math.round(Number(`0.${extraDigits}`)),
        isRounded: Number(extraDigits) > 0,
      };
};
