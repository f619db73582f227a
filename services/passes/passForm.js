// In a form's values, null means "not typed": the field shows its prefill.
import {
  addDays,
  getLaterDate,
  isValidDate,
} from '../../functions/contract/calendarDates';
import { findById, findMaxBy } from '../../utils/collections';
import { formatAmount } from '../../utils/money';
import { getTierPrice, listPurchasableTiers } from '../catalog/catalogService';
import { FIRST_HOLDER } from '../records/defaultRecords';
import { listPasses } from '../records/ledgerService';
import { arePassesParallel } from '../records/termRuleService';
import { createPlaceholderName, findHolderByName } from './holderService';
import { getMonthlyStopDate } from './passService';
import {
  getDefaultExpiryDate,
  getMovedExpiryDate,
  isMonthly,
  isOpenEnded,
  listLatestTerms,
} from './termService';

/**
 * @typedef {object} PassFormTarget What the pass form works on. With neither `savedPass` nor
 * `previousTerm` it adds a pass.
 * @property {object} [savedPass] The term to edit.
 * @property {object} [previousTerm] The term to renew.
 * @property {object} [templatePass] The last pass added, from which the next person's starts.
 * @property {boolean} isMonthlyTerm
 * @property {boolean} [isResumed] `savedPass` is a stopped monthly term that continues.
 */

export const NEW_HOLDER_VALUE = 'holder:new';

const findTemplatePass = context =>
  findMaxBy(
    listLatestTerms(context.ledgers, context.today).filter(
      term => term.expiryDate >= context.today && !isMonthly(term),
    ),
    term => term.createdAt,
  );

/**
 * `renewal` is 'annual' or 'monthly'.
 *
 * @returns {PassFormTarget}
 */
export const createPassFormTarget = (context, { passId, renewal, isBlank }) => {
  const pass = context.ledgers[passId]?.pass;
  // A new term in place of one that has not ended would refill its yearly perks.
  if (
    renewal === 'monthly' &&
    isMonthly(pass) &&
    context.today <= pass.expiryDate
  ) {
    return { savedPass: pass, isMonthlyTerm: true, isResumed: true };
  }
  if (renewal) {
    return { previousTerm: pass, isMonthlyTerm: renewal === 'monthly' };
  }
  if (pass) {
    return { savedPass: pass, isMonthlyTerm: isMonthly(pass) };
  }
  return {
    templatePass: isBlank ? undefined : findTemplatePass(context),
    isMonthlyTerm: false,
  };
};

export const createPassValues = (
  { catalog, ledgers },
  { savedPass, previousTerm, templatePass, isResumed = false },
  requestedTierId,
) => {
  const sourcePass = savedPass ?? previousTerm ?? templatePass;
  const values = {
    resortId: sourcePass?.resortId ?? '',
    isResident:
      sourcePass?.isResident ??
      listPasses(ledgers).some(pass => pass.isResident),
    tierId: requestedTierId ?? sourcePass?.tierId ?? '',
    pricePaid: null,
    monthlyPayment: null,
    purchaseDate: null,
    expiryDate: null,
    isStillPaying: true,
    nickname: (savedPass ?? previousTerm)?.nickname ?? '',
    holderId: (savedPass ?? previousTerm)?.holderId ?? null,
    name: '',
  };
  if (!savedPass) {
    const isPurchasable = findById(
      listPurchasableTiers(catalog, values),
      values.tierId,
    );
    return isPurchasable ? values : { ...values, tierId: '' };
  }
  return {
    ...values,
    pricePaid: formatAmount(savedPass.pricePaid),
    monthlyPayment: isMonthly(savedPass)
      ? formatAmount(savedPass.monthlyCents)
      : null,
    purchaseDate: savedPass.purchaseDate,
    isStillPaying: isResumed || isOpenEnded(savedPass),
  };
};

const getStartDate = (today, { previousTerm, isMonthlyTerm }) => {
  if (!previousTerm) {
    return today;
  }
  const dayAfterExpiry = addDays(previousTerm.expiryDate, 1);
  // Monthly payments run on from an annual term's expiry, however late the user records them.
  return isMonthlyTerm && !isMonthly(previousTerm)
    ? dayAfterExpiry
    : getLaterDate(dayAfterExpiry, today);
};

const prefillDates = ({ catalog, today }, target, values) => {
  const tier = catalog.tiers[values.tierId];
  const seasonDates = catalog.events[tier?.eventId]?.dates.filter(
    date => !catalog.blockouts[tier.id]?.[date],
  );
  const { savedPass, templatePass } = target;
  const followsTemplate =
    !seasonDates &&
    templatePass?.kind === 'annual' &&
    templatePass.resortId === values.resortId;
  const sourcePass = followsTemplate ? templatePass : savedPass;
  const purchaseDate =
    values.purchaseDate ??
    sourcePass?.purchaseDate ??
    seasonDates?.[0] ??
    getStartDate(today, target);

  const getExpiryDate = () => {
    if (!isValidDate(purchaseDate)) {
      return '';
    }
    if (savedPass && isOpenEnded(savedPass)) {
      return getMonthlyStopDate(savedPass, today);
    }
    const sourceTier = catalog.tiers[sourcePass?.tierId];
    const keepsTermLength =
      Boolean(sourceTier?.endsWithCalendarYear) ===
      Boolean(tier?.endsWithCalendarYear);
    if (sourcePass && keepsTermLength) {
      return getMovedExpiryDate(catalog, sourcePass, purchaseDate);
    }
    return seasonDates?.at(-1) ?? getDefaultExpiryDate(purchaseDate, tier);
  };
  return { purchaseDate, expiryDate: values.expiryDate ?? getExpiryDate() };
};

/** The first person who holds no such pass yet, or else a new one. */
const suggestHolderId = ({ ledgers, holders }, draftPass) => {
  if (holders.length === 0) {
    return FIRST_HOLDER.id;
  }
  const parallelHolderIds = listPasses(ledgers)
    .filter(pass => arePassesParallel(pass, draftPass))
    .map(pass => pass.holderId);
  return (
    holders.find(holder => !parallelHolderIds.includes(holder.id))?.id ??
    NEW_HOLDER_VALUE
  );
};

export const prefillPassValues = (context, target, values) => {
  const tier = context.catalog.tiers[values.tierId];
  const listCents = tier && getTierPrice(tier, values.isResident);
  const dates = prefillDates(context, target, values);
  const draftPass = {
    ...dates,
    resortId: values.resortId,
    kind: tier?.eventId ? 'event' : 'annual',
  };
  return {
    ...values,
    ...dates,
    pricePaid: values.pricePaid ?? (tier ? formatAmount(listCents) : ''),
    monthlyPayment:
      values.monthlyPayment ??
      (tier ? formatAmount(Math.round(listCents / 12)) : ''),
    holderId: values.holderId ?? suggestHolderId(context, draftPass),
  };
};

/** The changes that set `isResident`. A non-resident loses a resident-only tier. */
export const changeResidency = (catalog, { tierId }, isResident) => ({
  isResident,
  tierId: !isResident && catalog.tiers[tierId]?.residentOnly ? '' : tierId,
});

/** False for the user's first or only pass, and for a renewal. */
export const shouldAskForHolder = (
  { ledgers, holders, today },
  { savedPass, previousTerm },
) =>
  savedPass
    ? listLatestTerms(ledgers, today).length > 1
    : !previousTerm && holders.length > 0;

/** The name that a new person gets where none is typed. */
export const suggestHolderName = ({ holders }, { nickname }) =>
  nickname.trim() && !findHolderByName(holders, nickname)
    ? nickname.trim()
    : createPlaceholderName(holders);
