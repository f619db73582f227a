import { isValidDate, MAX_DATE } from '../../functions/contract/calendarDates';
import { groupBy, listUnique, sortBy, sumBy } from '../../utils/collections';
import { formatDate, formatShortDate } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatList, joinDetails } from '../../utils/text';
import { clampToTerm, getTierIdOnDate } from '../passes/termService';
import { isWithinTerm } from '../records/termRuleService';
import { canExpire, getPerkAllowance } from './allowanceService';
import { getParkingPerkSaving } from './parkingPerkService';
import {
  findPerk,
  getPerkTitle,
  isBillDiscount,
  isPerkOffered,
  listOfferedPerks,
} from './perkService';
import { getAllowanceRefusal } from './redemptionService';

export const PERK_ICONS = {
  parking: 'car-outline',
  dining: 'restaurant-outline',
  merch: 'bag-handle-outline',
  guest: 'people-outline',
  monthly: 'gift-outline',
  offer: 'pricetag-outline',
  other: 'star-outline',
  own: 'ribbon-outline',
};

const describeUsesLeft = ({ usesLeft }) =>
  usesLeft === null ? 'Unlimited' : `${usesLeft} left`;

const describeRefill = (perk, { usesLeft, refillDate, endDate }, today) => {
  if (refillDate && refillDate > today) {
    return `Refills ${formatDate(refillDate)}`;
  }
  if (endDate < today) {
    return canExpire(perk) ? `Ended ${formatDate(endDate)}` : null;
  }
  return endDate < MAX_DATE && (perk.validTo || usesLeft > 0)
    ? `Ends ${formatDate(endDate)}`
    : null;
};

const describeValue = (catalog, pass, perk, date) => {
  if (isBillDiscount(perk)) {
    return perk.title.includes('%') ? null : `${perk.percentOff}% off`;
  }
  const cents =
    perk.category === 'parking'
      ? getParkingPerkSaving(catalog, perk, {
          parkIds: catalog.tiers[getTierIdOnDate(pass, date)].parkIds,
        })
      : perk.defaultSavingCents;
  return cents > 0 ? `Worth ${formatMoney(cents)}` : null;
};

/** The pass's perks as Pass Detail lists them, limited ones first. */
export const listPerkRows = ({ catalog, today }, ledger) => {
  const { pass } = ledger;
  const date = clampToTerm(pass, today);
  const hasExpired = today > pass.expiryDate;
  const rows = listOfferedPerks(catalog, pass, date)
    .filter(perk => isPerkOffered(perk, today))
    .map(perk => {
      const allowance = getPerkAllowance(catalog, ledger, perk, date);
      return {
        perk,
        icon: PERK_ICONS[perk.category],
        usesLabel: hasExpired ? 'Expired' : describeUsesLeft(allowance),
        isAvailable: !hasExpired && allowance.usesLeft !== 0,
        detail: joinDetails([
          describeValue(catalog, pass, perk, date),
          !hasExpired && describeRefill(perk, allowance, today),
        ]),
        isMutable: !hasExpired && canExpire(perk),
        isMuted: pass.mutedPerkIds.includes(perk.id),
      };
    });
  return sortBy(rows, row => !row.isMutable);
};

/** The user's own perks whose last day has passed. They stay listed, so that they can be edited or removed. */
export const listEndedOwnPerks = (pass, today) =>
  pass.ownPerks.filter(perk => !perk.retired && !isPerkOffered(perk, today));

const describeSavingPrefill = (perk, { billCents, quantity, savingCents }) => {
  if (isBillDiscount(perk)) {
    return billCents === null
      ? `Assumes a ${formatMoney(Math.round((savingCents * 100) / perk.percentOff))} bill. Type the bill above for the exact saving.`
      : `${perk.percentOff}% of the bill.`;
  }
  return quantity > 1
    ? `${quantity} × ${formatMoney(Math.round(savingCents / quantity))}`
    : null;
};

/** What Log Perk Use shows around `redemption`, the use as it would be saved. */
export const describeRedemptionDraft = (context, redemption) => {
  const { catalog, today } = context;
  const { perkId, date } = redemption;
  const ledger = context.ledgers[redemption.passId];
  const perk = findPerk(catalog, ledger.pass, perkId);
  const offeredIds = listOfferedPerks(catalog, ledger.pass, date).map(
    ({ id }) => id,
  );
  const allowance =
    perk &&
    isValidDate(date) &&
    isWithinTerm(ledger.pass, date) &&
    getPerkAllowance(catalog, ledger, perk, date);
  return {
    perkOptions: listUnique([...offeredIds, perkId])
      .filter(Boolean)
      .map(id => ({
        value: id,
        label: getPerkTitle(catalog, ledger.pass, id),
      })),
    hasBill: isBillDiscount(perk),
    isParking: perk?.category === 'parking',
    savingHint: describeSavingPrefill(perk, redemption),
    allowance: allowance && {
      usesLabel: describeUsesLeft(allowance),
      refillLabel: describeRefill(perk, allowance, today),
      refusal: getAllowanceRefusal(context, ledger, redemption),
    },
  };
};

/** One item for each end date among `allowances`, nearest first. */
export const listPerkExpiries = allowances =>
  sortBy(
    [...groupBy(allowances, allowance => allowance.endDate)],
    ([endDate]) => endDate,
  ).map(([endDate, group]) => {
    const cents = sumBy(group, allowance => allowance.cents);
    const byValue = sortBy(group, allowance => -allowance.cents);
    const subject =
      cents > 0 ? `${formatMoney(cents)} in perks ends` : 'Unused perks end';
    return {
      endDate,
      passId: byValue[0].passId,
      title: `${subject} ${formatShortDate(endDate)}`,
      detail: formatList(listUnique(byValue.map(({ perk }) => perk.title))),
    };
  });
