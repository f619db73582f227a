// In a form's values, null means "not typed": the field shows its prefill.
import { sortBy } from '../../utils/collections';
import { formatAmount, formatMoney, parseMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { getTierPrice, listPurchasableTiers } from '../catalog/catalogService';
import { includeTierOption } from './passPresenter';
import { clampToTerm } from './termService';

const getFromTierId = (pass, savedStep) => savedStep?.fromTierId ?? pass.tierId;

const getPriceDifference = (catalog, { pass, savedStep }, tier) => {
  const fromTier = catalog.tiers[getFromTierId(pass, savedStep)];
  return (
    getTierPrice(tier, pass.isResident) -
    (fromTier ? getTierPrice(fromTier, pass.isResident) : pass.pricePaid)
  );
};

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

/** The resort's other annual tiers: dearer ones first, each by price. */
export const listUpgradeOptions = ({ catalog }, target) => {
  const { pass, savedStep } = target;
  const getDifference = tier => getPriceDifference(catalog, target, tier);
  const tiers = listPurchasableTiers(catalog, pass).filter(
    tier => !tier.eventId && tier.id !== getFromTierId(pass, savedStep),
  );
  const options = sortBy(
    tiers,
    tier => getDifference(tier) <= 0,
    getDifference,
  ).map(tier => ({
    value: tier.id,
    label: joinDetails([
      tier.name,
      formatMoney(getTierPrice(tier, pass.isResident)),
    ]),
  }));
  return savedStep ? includeTierOption(options, savedStep) : options;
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
