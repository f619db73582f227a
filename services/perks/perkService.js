import {
  addDays,
  addMonths,
  addYears,
  getEarlierDate,
  getMonthStart,
} from '../../functions/contract/calendarDates';
import { toggleItem } from '../../utils/collections';
import { formatDate } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { listTierPerks } from '../catalog/catalogService';
import { clampToTerm } from '../passes/termService';
import { requireLedger, updatePass } from '../records/ledgerService';

export const isPerkOffered = ({ validFrom, validTo }, date) =>
  (!validFrom || validFrom <= date) && (!validTo || date <= validTo);

const getPeriodBounds = (perk, pass, date) => {
  if (perk.period === 'month') {
    const startDate = getMonthStart(date);
    return { startDate, nextStartDate: addMonths(startDate, 1) };
  }
  if (perk.period === 'year') {
    // Anniversaries count from the purchase date, so that February 29 does not drift.
    const yearDifference =
      Number(date.slice(0, 4)) - Number(pass.purchaseDate.slice(0, 4));
    const yearIndex =
      addYears(pass.purchaseDate, yearDifference) > date
        ? yearDifference - 1
        : yearDifference;
    return {
      startDate: addYears(pass.purchaseDate, yearIndex),
      nextStartDate: addYears(pass.purchaseDate, yearIndex + 1),
    };
  }
  return {
    startDate: pass.purchaseDate,
    nextStartDate: addDays(pass.expiryDate, 1),
  };
};

/** The perk's allowance in the period that holds `date`. `usesLeft` is null where unlimited. */
export const getPerkAllowance = (perk, { pass, redemptions }, date) => {
  const { startDate, nextStartDate } = getPeriodBounds(perk, pass, date);
  const lastValidDate = getEarlierDate(
    pass.expiryDate,
    perk.validTo ?? pass.expiryDate,
  );
  const isLimited = perk.usesPerPeriod !== null;
  const usedCount = redemptions.filter(
    use =>
      use.perkId === perk.id &&
      use.date >= startDate &&
      use.date < nextStartDate,
  ).length;
  return {
    usedCount,
    usesLeft: isLimited ? Math.max(perk.usesPerPeriod - usedCount, 0) : null,
    endDate: getEarlierDate(addDays(nextStartDate, -1), lastValidDate),
    refillDate:
      isLimited && nextStartDate <= lastValidDate ? nextStartDate : null,
  };
};

export const describeUsesLeft = ({ usesLeft }) =>
  usesLeft === null ? 'Unlimited' : `${usesLeft} left`;

export const describeRefill = (perk, { usesLeft, refillDate, endDate }) => {
  if (refillDate) {
    return `Refills ${formatDate(refillDate)}`;
  }
  return perk.validTo || usesLeft > 0 ? `Ends ${formatDate(endDate)}` : null;
};

const describeValue = ({ percentOff, defaultSavingCents }) =>
  !percentOff && defaultSavingCents > 0
    ? `Worth ${formatMoney(defaultSavingCents)}`
    : null;

/** The tier's perks as Pass Detail lists them, limited ones first. */
export const listPerkRows = ({ catalog, today }, ledger) => {
  const { pass } = ledger;
  const date = clampToTerm(pass, today);
  return listTierPerks(catalog, pass.tierId)
    .filter(perk => isPerkOffered(perk, today) && isPerkOffered(perk, date))
    .map(perk => {
      const allowance = getPerkAllowance(perk, ledger, date);
      const hasExpired = today > pass.expiryDate;
      return {
        perk,
        usesLabel: hasExpired ? 'Expired' : describeUsesLeft(allowance),
        isAvailable: !hasExpired && allowance.usesLeft !== 0,
        detail: joinDetails([
          describeValue(perk),
          !hasExpired && describeRefill(perk, allowance),
        ]),
        canExpire:
          !hasExpired && (allowance.usesLeft !== null || Boolean(perk.validTo)),
        isMuted: pass.mutedPerkIds.includes(perk.id),
      };
    })
    .sort((first, second) => second.canExpire - first.canExpire);
};

export const applyPerkMuting = ({ ledgers }, { passId, perkId, isMuted }) => {
  const { mutedPerkIds } = requireLedger(ledgers, passId).pass;
  return updatePass(ledgers, passId, {
    mutedPerkIds: toggleItem(mutedPerkIds, perkId, isMuted),
  });
};
