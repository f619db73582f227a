// In a form's values, null means "not typed": the field shows its prefill.
import { formatAmount, parseMoney } from '../../utils/money';
import { clampToTerm, isMonthly } from './termService';
import { getPriceDifference } from './upgradeService';

export const createUpgradeValues = (
  { today },
  { pass, savedStep },
  requestedTierId = '',
) => ({
  tierId: savedStep?.tierId ?? requestedTierId,
  date: savedStep?.date ?? clampToTerm(pass, today),
  extraPaid: savedStep ? formatAmount(savedStep.extraCents) : null,
  monthlyPayment:
    savedStep && isMonthly(pass) ? formatAmount(savedStep.monthlyCents) : null,
});

export const prefillUpgradeValues = ({ catalog }, target, values) => {
  const tier = catalog.tiers[values.tierId];
  const differenceCents = tier
    ? Math.max(getPriceDifference(catalog, target, tier), 0)
    : 0;
  const { pass, savedStep } = target;
  if (!isMonthly(pass)) {
    return {
      ...values,
      extraPaid:
        values.extraPaid ?? (tier ? formatAmount(differenceCents) : ''),
    };
  }
  const fromCents = savedStep?.fromMonthlyCents ?? pass.monthlyCents;
  return {
    ...values,
    extraPaid: values.extraPaid ?? '0',
    monthlyPayment:
      values.monthlyPayment ??
      formatAmount(fromCents + Math.round(differenceCents / 12)),
  };
};

/** Returns a message for each invalid field, and the upgrade without an id. */
export const readUpgradeForm = (
  { catalog },
  { pass, savedStep },
  { tierId, date, extraPaid, monthlyPayment },
) => {
  const extra = parseMoney(extraPaid);
  const payment = isMonthly(pass) ? parseMoney(monthlyPayment) : {};
  return {
    errors: {
      tierId: tierId ? undefined : 'Choose a tier.',
      extraPaid: extra.error,
      monthlyPayment: payment.error,
    },
    fields: {
      passId: pass.id,
      tierId,
      tierName: catalog.tiers[tierId]?.name ?? savedStep?.tierName,
      date,
      extraCents: extra.cents,
      monthlyCents: payment.cents,
    },
  };
};
