// Turns the pass form's values into the fields to save.
import { addDays, MAX_DATE } from '../../functions/contract/calendarDates';
import { parseMoney } from '../../utils/money';
import { findHolderByName } from './holderService';
import { NEW_HOLDER_VALUE, suggestHolderName } from './passForm';
import { createUpgrade } from './upgradeService';

const readHolder = (context, values, newHolderId) => {
  if (values.holderId !== NEW_HOLDER_VALUE) {
    return { holderId: values.holderId };
  }
  const holderName = values.name.trim() || suggestHolderName(context, values);
  return {
    holderId: findHolderByName(context.holders, holderName)?.id ?? newHolderId,
    holderName,
  };
};

/** A resumed term's new tier or payment starts after its stop, so that earlier payments stay. */
const listResumedUpgrades = (savedPass, { tierId, monthlyCents }, newId) =>
  tierId === savedPass.tierId && monthlyCents === savedPass.monthlyCents
    ? savedPass.upgrades
    : savedPass.upgrades.concat(
        createUpgrade(
          { id: newId, date: addDays(savedPass.expiryDate, 1), extraCents: 0 },
          savedPass,
        ),
      );

/** Returns a message for each invalid field, and the fields for applyPass without an id. `newId` is for a new holder or upgrade. */
export const readPassForm = (
  context,
  { savedPass, previousTerm, isMonthlyTerm, isResumed },
  values,
  newId,
) => {
  const { resortId, isResident, tierId, purchaseDate, expiryDate, nickname } =
    values;
  const tier = context.catalog.tiers[tierId];
  const amountField = isMonthlyTerm ? 'monthlyPayment' : 'pricePaid';
  const amount = parseMoney(values[amountField]);
  return {
    errors: {
      resortId: resortId ? undefined : 'Choose a resort.',
      tierId:
        tier || tierId === savedPass?.tierId ? undefined : 'Choose a tier.',
      [amountField]: amount.error,
    },
    fields: {
      resortId,
      isResident,
      tierId,
      nickname,
      purchaseDate,
      expiryDate: isMonthlyTerm && values.isStillPaying ? MAX_DATE : expiryDate,
      pricePaid: isMonthlyTerm ? (savedPass?.pricePaid ?? 0) : amount.cents,
      monthlyCents: isMonthlyTerm ? amount.cents : null,
      ...readHolder(context, values, newId),
      ...(isResumed && {
        upgrades: listResumedUpgrades(
          savedPass,
          { tierId, monthlyCents: amount.cents },
          newId,
        ),
      }),
      ...(previousTerm && { renewedFromId: previousTerm.id }),
      ...(tier && {
        tierName: tier.name,
        kind: tier.eventId ? 'event' : 'annual',
        eventId: tier.eventId ?? null,
      }),
    },
  };
};
