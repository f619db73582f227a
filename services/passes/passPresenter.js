import { listUnique, sortBy } from '../../utils/collections';
import { formatDate, formatShortDate } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatList, joinDetails, toNameKey } from '../../utils/text';
import {
  getTierPrice,
  listPurchasableTiers,
  listResorts,
} from '../catalog/catalogService';
import { FIRST_HOLDER } from '../records/defaultRecords';
import { getPassName } from '../records/ledgerService';
import { getHolderName, isHousehold } from './holderService';
import { isWritable } from './subscriptionService';
import {
  findNextTerm,
  isMonthly,
  isOpenEnded,
  isRenewalDue,
} from './termService';

/** The pass's name, after its holder's in a household. */
export const formatPassTitle = (context, pass) => {
  if (!isHousehold(context)) {
    return getPassName(pass);
  }
  const holderName = getHolderName(context, pass.holderId);
  const isNamedAfterHolder = toNameKey(pass.nickname) === toNameKey(holderName);
  return joinDetails([
    holderName,
    isNamedAfterHolder ? pass.tierName : getPassName(pass),
  ]);
};

/** The names in the household's order, or '' with one person. */
export const formatHolderNames = (context, holderIds) =>
  isHousehold(context)
    ? formatList(
        context.holders
          .filter(({ id }) => holderIds.includes(id))
          .map(({ name }) => name),
      )
    : '';

/** The holder's name for a shared card. It is '' for the user's default name, and with one person. */
export const formatCardName = (context, { holderId }) => {
  const name = formatHolderNames(context, [holderId]);
  return name === FIRST_HOLDER.name ? '' : name;
};

/** A name as a sentence's object: "you" for the user's default name. */
export const formatHolderObject = (context, holderId) => {
  const name = getHolderName(context, holderId);
  return name === FIRST_HOLDER.name ? 'you' : name;
};

export const listHolderOptions = holders =>
  holders.map(({ id, name }) => ({ value: id, label: name }));

export const describeTermStatus = (ledgers, pass, today) => {
  if (today < pass.purchaseDate) {
    return `Starts ${formatDate(pass.purchaseDate)}`;
  }
  if (isOpenEnded(pass)) {
    return `${formatMoney(pass.monthlyCents)} a month`;
  }
  if (today > pass.expiryDate) {
    return `${isMonthly(pass) ? 'Ended' : 'Expired'} ${formatDate(pass.expiryDate)}`;
  }
  const nextTerm = findNextTerm(ledgers, pass.id);
  return nextTerm
    ? `${isMonthly(nextTerm) ? 'Monthly' : 'Renewed'} from ${formatDate(nextTerm.purchaseDate)}`
    : `Expires ${formatDate(pass.expiryDate)}`;
};

/** Keeps a saved tier among the `options` after the catalog has dropped it. */
export const includeTierOption = (options, { tierId, tierName }) =>
  options.some(({ value }) => value === tierId)
    ? options
    : [{ value: tierId, label: tierName }, ...options];

export const listResortOptions = ({ catalog }, { resortId }) =>
  listUnique([...listResorts(catalog).map(({ id }) => id), resortId])
    .filter(Boolean)
    .map(id => ({
      value: id,
      label: catalog.resorts[id]?.name ?? 'Unlisted resort',
    }));

const TIER_GROUP_ORDER = [
  'annual',
  'featuredEvent',
  'comingEvent',
  'pastEvent',
];

export const listTierOptions = (
  { catalog, today, isPro },
  { savedPass, previousTerm },
  values,
) => {
  const getSeasonEnd = tier => catalog.events[tier.eventId]?.dates.at(-1) ?? '';
  const getGroup = tier => {
    if (!tier.eventId) {
      return 'annual';
    }
    if (tier.featured) {
      return 'featuredEvent';
    }
    return getSeasonEnd(tier) >= today ? 'comingEvent' : 'pastEvent';
  };
  const getPrice = tier => getTierPrice(tier, values.isResident);
  const tiers = listPurchasableTiers(catalog, values).filter(
    tier => !previousTerm || !tier.eventId,
  );
  const options = sortBy(
    tiers,
    tier => TIER_GROUP_ORDER.indexOf(getGroup(tier)),
    getSeasonEnd,
    getPrice,
    tier => tier.name,
  ).map(tier => ({
    value: tier.id,
    label: joinDetails([
      tier.name,
      formatMoney(getPrice(tier)),
      tier.eventId && !isPro && 'Pro',
    ]),
  }));
  return savedPass?.resortId === values.resortId
    ? includeTierOption(options, savedPass)
    : options;
};

/** A word for a compact card where the pass needs attention, or null. */
export const describePassAttention = (context, pass) => {
  const { ledgers, today } = context;
  if (pass.expiryDate < today) {
    return 'Expired';
  }
  if (!isWritable(context, pass.id)) {
    return 'Read-only';
  }
  if (pass.purchaseDate > today) {
    return `From ${formatShortDate(pass.purchaseDate)}`;
  }
  return isRenewalDue(ledgers, pass, today)
    ? `Ends ${formatShortDate(pass.expiryDate)}`
    : null;
};

/** The hint under Monthly payment, for a PassFormTarget. */
export const getMonthlyPaymentHint = ({ savedPass, isResumed }) => {
  if (isResumed) {
    return 'A new amount starts with the next payment.';
  }
  return savedPass
    ? 'This corrects past payments too. If the price has changed, use Upgrade pass.'
    : 'The first is on the start date. Enter what you pay, with tax.';
};
