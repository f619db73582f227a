// In a form's values, null means "not typed": the field shows its prefill.
import { formatAmount, parseMoney } from '../../utils/money';
import { clampToTerm } from './termService';
import { getPriceDifference } from './upgradeService';

export const createUpgradeValues = (
  { today },
  { pass, savedStep },
  requestedTierId = '',
) => ({
  tierId: savedStep?.tierId ?? requestedTierId,
  date: savedStep?.date ?? clampToTerm(pass, today),
  extraPaid: savedStep ? formatAmount(savedStep.extraCents) : null,
});

export const prefillUpgradeValues = ({ catalog }, target, values) => {
  const tier = catalog.tiers[values.tierId];
  const difference = tier
    ? formatAmount(Math.max(getPriceDifference(catalog, target, tier), 0))
    : '';
  return { ...values, extraPaid: values.extraPaid ?? difference };
};

/** Returns a message for each invalid field, and the upgrade without an id. */
export const readUpgradeForm = (
  { catalog },
  { pass, savedStep },
  { tierId, date, extraPaid },
) => {
  const extra = parseMoney(extraPaid);
  return {
    errors: {
      tierId: tierId ? undefined : 'Choose a tier.',
      extraPaid: extra.error,
    },
    fields: {
      passId: pass.id,
      tierId,
      tierName: catalog.tiers[tierId]?.name ?? savedStep?.tierName,
      date,
      extraCents: extra.cents,
    },
  };
};
