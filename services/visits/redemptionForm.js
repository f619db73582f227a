// In a form's values, null means "not typed": the field shows its prefill.
import { isValidDate } from '../../functions/contract/calendarDates';
import { listUnique } from '../../utils/collections';
import {
  formatAmount,
  parseMoney,
  parseOptionalMoney,
} from '../../utils/money';
import { getPerkTitle, listTierPerks } from '../catalog/catalogService';
import { clampToTerm } from '../passes/termService';
import {
  describeRefill,
  describeUsesLeft,
  getPerkAllowance,
  isPerkOffered,
  listPerkRows,
} from '../perks/perkService';
import { getAllowanceRefusal } from '../perks/redemptionService';
import { isWithinTerm } from '../records/ledgerService';
import {
  getPercentSaving,
  isParkingCounted,
  isParkingPerk,
} from './savingService';

export const createRedemptionValues = (context, requestedPerkId) => {
  const { today, ledger, savedRedemption } = context;
  if (savedRedemption) {
    const { perkId, date } = savedRedemption;
    return { perkId, date, bill: '', saving: null };
  }
  return {
    perkId: requestedPerkId ?? listPerkRows(context, ledger)[0]?.perk.id ?? '',
    date: clampToTerm(ledger.pass, today),
    bill: '',
    saving: null,
  };
};

export const listPerkOptions = ({ catalog, ledger }, { perkId, date }) => {
  const offeredIds = listTierPerks(catalog, ledger.pass.tierId)
    .filter(perk => isPerkOffered(perk, date))
    .map(perk => perk.id);
  return listUnique([...offeredIds, perkId])
    .filter(Boolean)
    .map(id => ({ value: id, label: getPerkTitle(catalog, id) }));
};

const isUnmoved = (savedRedemption, { perkId, date }) =>
  savedRedemption?.perkId === perkId && savedRedemption.date === date;

/** The chosen perk's uses in the period of the chosen date, or null where unknown. */
export const describeChosenAllowance = (
  { catalog, ledger, savedRedemption },
  { perkId, date },
) => {
  const perk = catalog.perks[perkId];
  if (!perk || !isValidDate(date) || !isWithinTerm(ledger.pass, date)) {
    return null;
  }
  const allowance = getPerkAllowance(perk, ledger, date);
  return {
    usesLabel: describeUsesLeft(allowance),
    refillLabel: describeRefill(perk, allowance),
    refusal: isUnmoved(savedRedemption, { perkId, date })
      ? null
      : getAllowanceRefusal(perk, ledger, { id: savedRedemption?.id, date }),
  };
};

/** The saving's prefill `text`, with a `hint` that explains it. */
export const getSavingPrefill = (context, { perkId, date, bill }) => {
  const { catalog, ledger, savedRedemption } = context;
  const perk = catalog.perks[perkId];
  const day = {
    resortId: ledger.pass.resortId,
    date,
    excludedEntryId: savedRedemption?.id,
  };
  if (
    !isUnmoved(savedRedemption, { perkId, date }) &&
    isParkingPerk(catalog, perkId) &&
    isParkingCounted(context, day)
  ) {
    return { text: '0', hint: 'Parking is already counted for this day.' };
  }
  const billCents = parseMoney(bill).cents;
  if (perk?.percentOff && billCents !== undefined) {
    return {
      text: formatAmount(getPercentSaving(billCents, perk.percentOff)),
      hint: `${perk.percentOff}% of the bill.`,
    };
  }
  if (savedRedemption?.perkId === perkId) {
    return { text: formatAmount(savedRedemption.savingCents) };
  }
  return { text: perk ? formatAmount(perk.defaultSavingCents) : '' };
};

/** Returns a message for each invalid field, and the redemption without an id. */
export const readRedemptionForm = (context, values) => {
  const { perkId, date } = values;
  const saving = parseMoney(
    values.saving ?? getSavingPrefill(context, values).text,
  );
  const hasBill = Boolean(context.catalog.perks[perkId]?.percentOff);
  return {
    errors: {
      perkId: perkId ? undefined : 'Choose a perk.',
      bill: hasBill ? parseOptionalMoney(values.bill).error : undefined,
      saving: saving.error,
    },
    fields: {
      passId: context.ledger.pass.id,
      perkId,
      date,
      savingCents: saving.cents,
    },
  };
};
