import { sortBy } from '../../utils/collections';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { getTierPrice, listPurchasableTiers } from '../catalog/catalogService';
import { includeTierOption } from './passPresenter';
import { getFromTierId, getPriceDifference } from './upgradeService';

/** The resort's other annual tiers by price, with those that cost more than the current one first. */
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
