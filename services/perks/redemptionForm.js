// In a form's values, null means "not typed": the field shows its prefill.
import { sortBy } from '../../utils/collections';
import { formatAmount, getPercentOf, parseMoney } from '../../utils/money';
import { clampToTerm, getTermOnDate } from '../passes/termService';
import { canExpire, getPerkAllowance } from './allowanceService';
import { findPerk, isBillDiscount, listOfferedPerks } from './perkService';

export const createRedemptionValues = (
  context,
  { pass, savedRedemption },
  requestedPerkId,
) => {
  if (savedRedemption) {
    const { perkId, date, quantity, billCents, typedSavingCents, note } =
      savedRedemption;
    return {
      perkId,
      date,
      quantity,
      bill: billCents === null ? '' : formatAmount(billCents),
      saving: typedSavingCents === null ? null : formatAmount(typedSavingCents),
      note,
    };
  }
  const date = clampToTerm(pass, context.today);
  const hasNoUsesLeft = perk =>
    getPerkAllowance(context.catalog, context.ledgers[pass.id], perk, date)
      .usesLeft === 0;
  const [firstPerk] = sortBy(
    listOfferedPerks(context.catalog, pass, date),
    hasNoUsesLeft,
    perk => !canExpire(perk),
  );
  return {
    perkId: requestedPerkId ?? firstPerk?.id ?? '',
    date,
    quantity: 1,
    bill: '',
    saving: null,
    note: '',
  };
};

const getUntypedSaving = (perk, savedRedemption, use) => {
  const isSamePerk = savedRedemption?.perkId === use.perkId;
  // The day's parking rule sets a parking use's saving when it is written.
  if (perk?.category === 'parking') {
    return isSamePerk ? savedRedemption.savingCents : 0;
  }
  const isUnchanged =
    isSamePerk &&
    savedRedemption.typedSavingCents === null &&
    savedRedemption.quantity === use.quantity &&
    savedRedemption.billCents === use.billCents;
  if (isUnchanged || !perk) {
    return savedRedemption?.savingCents ?? 0;
  }
  return isBillDiscount(perk) && use.billCents !== null
    ? getPercentOf(use.billCents, perk.percentOff)
    : perk.defaultSavingCents * use.quantity;
};

const parseTypedMoney = text =>
  text?.trim() ? parseMoney(text) : { cents: null };

/** Returns a message for each invalid field, and the use, on the term that holds its date. */
export const readRedemptionForm = (
  { catalog, ledgers },
  { pass, savedRedemption },
  values,
  newId,
) => {
  const { perkId, date, note } = values;
  const term = getTermOnDate(ledgers, pass, date);
  const perk = findPerk(catalog, term, perkId);
  const keepsBill = isBillDiscount(perk) || savedRedemption?.perkId === perkId;
  const bill = parseTypedMoney(keepsBill ? values.bill : null);
  const saving = parseTypedMoney(values.saving);
  const use = {
    id: savedRedemption?.id ?? newId,
    passId: term.id,
    perkId,
    date,
    quantity: perk?.category === 'parking' ? 1 : values.quantity,
    billCents: bill.cents ?? null,
    typedSavingCents: saving.cents ?? null,
    note,
    visitGroupId: savedRedemption?.visitGroupId,
  };
  return {
    errors: {
      perkId: perkId ? undefined : 'Choose a perk.',
      bill: bill.error,
      saving: saving.error,
    },
    redemption: {
      ...use,
      savingCents:
        use.typedSavingCents ?? getUntypedSaving(perk, savedRedemption, use),
    },
  };
};
