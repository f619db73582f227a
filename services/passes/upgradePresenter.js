import { sortBy } from '../../utils/collections';
import { formatDate } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { getTierPrice, listPurchasableTiers } from '../catalog/catalogService';
import { includeTierOption } from './passPresenter';
import { isMonthly } from './termService';
import { getFromTierId, getPriceDifference } from './upgradeService';

/** The resort's other annual tiers by price, with those that cost more than the current one first. */
export const listUpgradeOptions = ({ catalog }, target) => {
  const { pass, savedStep } = target;
  const getDifference = tier => getPriceDifference(catalog, target, tier);
  const tiers = listPurchasableTiers(catalog, pass).filter(
    // A monthly payment can change on the same tier.
    tier =>
      !tier.eventId &&
      (isMonthly(pass) || tier.id !== getFromTierId(pass, savedStep)),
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

/** The { title, detail } of a step from listUpgradeSteps. */
export const describeUpgradeStep = step => ({
  title:
    step.tierId === step.fromTierId
      ? 'Price changed'
      : `Upgraded to ${step.tierName}`,
  detail: joinDetails([
    formatDate(step.date),
    step.monthlyCents !== null && `${formatMoney(step.monthlyCents)} a month`,
    step.extraCents > 0 && `${formatMoney(step.extraCents)} extra`,
  ]),
});
