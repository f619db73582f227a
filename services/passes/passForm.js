// In a form's values, null means "not typed": the field shows its prefill.
import {
  addDays,
  compareDates,
  getLaterDate,
  isValidDate,
} from '../../functions/contract/calendarDates';
import { listUnique } from '../../utils/collections';
import { formatAmount, formatMoney, parseMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import {
  compareNames,
  getTierPrice,
  listPurchasableTiers,
  listResorts,
} from '../catalog/catalogService';
import { listPasses } from '../records/ledgerService';
import { getDefaultExpiryDate } from './termService';

const BLANK_VALUES = {
  resortId: '',
  isResident: false,
  tierId: '',
  pricePaid: null,
  purchaseDate: null,
  expiryDate: null,
  nickname: '',
};

export const createPassValues = ({
  catalog,
  ledgers,
  savedPass,
  previousTerm,
}) => {
  const { resortId, isResident, tierId, nickname } = savedPass ??
    previousTerm ?? {
      ...BLANK_VALUES,
      isResident: listPasses(ledgers).some(pass => pass.isResident),
    };
  const values = { ...BLANK_VALUES, resortId, isResident, tierId, nickname };
  if (!savedPass) {
    const isPurchasable = listPurchasableTiers(catalog, values).some(
      tier => tier.id === tierId,
    );
    return { ...values, tierId: isPurchasable ? tierId : '' };
  }
  const { pricePaid, purchaseDate, expiryDate } = savedPass;
  return {
    ...values,
    pricePaid: formatAmount(pricePaid),
    purchaseDate,
    expiryDate,
  };
};

export const prefillPassValues = ({ catalog, today, previousTerm }, values) => {
  const tier = catalog.tiers[values.tierId];
  const seasonDates = catalog.events[tier?.eventId]?.dates.filter(
    date => !catalog.blockouts[tier.id]?.[date],
  );
  const startDate = previousTerm
    ? getLaterDate(addDays(previousTerm.expiryDate, 1), today)
    : today;
  const purchaseDate = values.purchaseDate ?? seasonDates?.[0] ?? startDate;
  const annualExpiryDate = isValidDate(purchaseDate)
    ? getDefaultExpiryDate(purchaseDate, tier)
    : '';
  const listPrice = tier
    ? formatAmount(getTierPrice(tier, values.isResident))
    : '';
  return {
    ...values,
    pricePaid: values.pricePaid ?? listPrice,
    purchaseDate,
    expiryDate: values.expiryDate ?? seasonDates?.at(-1) ?? annualExpiryDate,
  };
};

const includeOption = (options, option) =>
  options.some(({ value }) => value === option.value)
    ? options
    : [option, ...options];

export const listResortOptions = ({ catalog }, { resortId }) => {
  const ids = listUnique([
    ...listResorts(catalog).map(({ id }) => id),
    resortId,
  ]).filter(Boolean);
  return ids.map(id => ({
    value: id,
    label: catalog.resorts[id]?.name ?? 'Unlisted resort',
  }));
};

/** Annual tiers, then event tiers: featured ones, coming seasons, past seasons. */
export const listTierOptions = (
  { catalog, today, isPro, savedPass, previousTerm },
  values,
) => {
  const getSeasonEnd = tier => catalog.events[tier.eventId]?.dates.at(-1) ?? '';
  const getGroupIndex = tier =>
    [!tier.eventId, tier.featured, getSeasonEnd(tier) >= today, true].indexOf(
      true,
    );
  const getPrice = tier => getTierPrice(tier, values.isResident);
  const options = listPurchasableTiers(catalog, values)
    .filter(tier => !previousTerm || !tier.eventId)
    .sort(
      (first, second) =>
        getGroupIndex(first) - getGroupIndex(second) ||
        compareDates(getSeasonEnd(first), getSeasonEnd(second)) ||
        getPrice(first) - getPrice(second) ||
        compareNames(first, second),
    )
    .map(tier => ({
      value: tier.id,
      label: joinDetails([
        tier.name,
        formatMoney(getPrice(tier)),
        tier.eventId && !isPro && 'Pro',
      ]),
    }));
  return savedPass?.resortId === values.resortId
    ? includeOption(options, {
        value: savedPass.tierId,
        label: savedPass.tierName,
      })
    : options;
};

/** Returns a message for each invalid field, and the pass's fields. */
export const readPassForm = ({ catalog, savedPass }, values) => {
  const tier = catalog.tiers[values.tierId];
  const price = parseMoney(values.pricePaid);
  const hasTier = Boolean(tier) || values.tierId === savedPass?.tierId;
  return {
    errors: {
      resortId: values.resortId ? undefined : 'Choose a resort.',
      tierId: hasTier ? undefined : 'Choose a tier.',
      pricePaid: price.error,
    },
    fields: {
      ...values,
      pricePaid: price.cents,
      ...(tier && {
        tierName: tier.name,
        kind: tier.eventId ? 'event' : 'annual',
        eventId: tier.eventId ?? null,
      }),
    },
  };
};
