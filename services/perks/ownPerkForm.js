import * as v from 'valibot';
import { getMonthEnd } from '../../functions/contract/calendarDates';
import { formatAmount, getPercentOf, parseMoney } from '../../utils/money';
import { OwnPerkSchema } from '../records/recordSchemas';
import { isLimited } from './perkService';

// A percentage perk's default saving assumes a bill of this size.
const TYPICAL_BILL_CENTS = 5000;

export const createOwnPerkValues = ({ today }, savedPerk) => ({
  title: savedPerk?.title ?? '',
  isPercentage: Boolean(savedPerk?.percentOff),
  amount:
    savedPerk && !savedPerk.percentOff
      ? formatAmount(savedPerk.defaultSavingCents)
      : '',
  percentOff: String(savedPerk?.percentOff ?? ''),
  // 'unlimited', or a perk's period.
  limit: savedPerk && isLimited(savedPerk) ? savedPerk.period : 'unlimited',
  usesPerPeriod: savedPerk?.usesPerPeriod ?? 1,
  hasLastDay: Boolean(savedPerk?.validTo),
  validTo: savedPerk?.validTo ?? getMonthEnd(today),
});

const readPerkValue = ({ isPercentage, amount, percentOff }) => {
  if (!isPercentage) {
    const { cents, error } = parseMoney(amount);
    return { errors: { amount: error }, fields: { defaultSavingCents: cents } };
  }
  const percent = Number(percentOff.replace('%', ''));
  const { issues } = v.safeParse(OwnPerkSchema.entries.percentOff, percent);
  return {
    errors: { percentOff: issues?.[0].message },
    fields: {
      percentOff: percent,
      defaultSavingCents: getPercentOf(TYPICAL_BILL_CENTS, percent),
    },
  };
};

/** Returns a message for each invalid field, and the perk without an id. */
export const readOwnPerkForm = values => {
  const { title, limit, usesPerPeriod, hasLastDay, validTo } = values;
  const { errors, fields } = readPerkValue(values);
  return {
    errors: {
      title: title.trim() ? undefined : 'Give the perk a title.',
      ...errors,
    },
    fields: {
      ...fields,
      title,
      ...(limit === 'unlimited'
        ? { usesPerPeriod: null, period: 'none' }
        : { usesPerPeriod, period: limit }),
      ...(hasLastDay && { validTo }),
    },
  };
};
