// Turns Log Visit's values into the records to save.
import {
  findById,
  haveSameItems,
  sumBy,
  sumNumbers,
} from '../../utils/collections';
import {
  getPercentOf,
  parseMoney,
  parseOptionalMoney,
} from '../../utils/money';
import { getHolderName, isHousehold } from '../passes/holderService';
import { getOtherSaving } from '../records/activityService';
import { isWithinTerm } from '../records/termRuleService';
import { listDayDiscounts, listSavedBills } from './discountService';
import { getMemberEntryText, getSharedNote, listMembers } from './visitForm';
import { createVisit } from './visitService';

/** `fields` has the member's own values, with the `id` and `groupId` for a new visit. */
const buildMemberVisit = ({ pass, parkIds, savedVisit }, fields) => {
  const { id, groupId, date, entryCents, otherCents, parkingUsed, note } =
    fields;
  const visit = savedVisit ?? createVisit({ id, groupId });
  const hasSameParks =
    Boolean(savedVisit) && haveSameItems(savedVisit.parkIds, parkIds);
  return {
    ...visit,
    passId: pass.id,
    date,
    parkIds: hasSameParks ? savedVisit.parkIds : parkIds,
    entrySavingCents: entryCents ?? visit.entrySavingCents,
    entrySource: entryCents === undefined ? 'default' : 'typed',
    extraSavingCents: visit.parkingCents + otherCents,
    parkingUsed,
    typedParkingCents:
      parkingUsed && hasSameParks ? visit.typedParkingCents : null,
    note,
  };
};

/**
 * One member's parking mark and note. A version 1 group has each on one visit only, so a
 * saved visit keeps its own until that field is edited or someone is taken off the day.
 */
const readSharedFields = (
  { savedVisit },
  values,
  { savedVisits, isPartyKept },
) => {
  const { parkingUsed, note } = values;
  if (!savedVisit) {
    return { parkingUsed, note };
  }
  const savedNote = getSharedNote(savedVisits);
  const wasParkingUsed = savedVisits.some(visit => visit.parkingUsed);
  const hasOwnNote = savedVisit.note !== '' && savedVisit.note !== savedNote;
  const keepsParking = isPartyKept && parkingUsed === wasParkingUsed;
  const keepsNote = hasOwnNote || (isPartyKept && note === savedNote);
  return {
    parkingUsed: keepsParking ? savedVisit.parkingUsed : parkingUsed,
    note: keepsNote ? savedVisit.note : note,
  };
};

/** Each member keeps their saved share, and the first takes the difference. */
const splitOtherSaving = (members, totalCents) => {
  const savedShares = members.map(({ savedVisit }) =>
    savedVisit ? getOtherSaving(savedVisit) : 0,
  );
  const laterShares = savedShares.slice(1);
  const keptShares =
    sumNumbers(laterShares) <= totalCents
      ? laterShares
      : laterShares.map(() => 0);
  return [totalCents - sumNumbers(keptShares), ...keptShares];
};

const describePartyFault = (context, members, values) => {
  if (members.length === 0) {
    return 'Choose who went.';
  }
  const getName = ({ pass }) => getHolderName(context, pass.holderId);
  const lapsedMember = members.find(
    ({ pass }) => !isWithinTerm(pass, values.date),
  );
  if (
    lapsedMember &&
    members.some(({ pass }) => isWithinTerm(pass, values.date))
  ) {
    return `Untick ${getName(lapsedMember)}, whose pass isn’t valid on this date.`;
  }
  const parklessMember = members.find(({ parkIds }) => parkIds.length === 0);
  return parklessMember && values.parkIds.length > 0 && isHousehold(context)
    ? `Untick ${getName(parklessMember)}, or add a park that their pass covers.`
    : undefined;
};

/** A saved redemption keeps its amount while its bill and date are unchanged and its pass is on the day. */
const buildBillRedemption = (
  { pass, perk, savedRedemption },
  { passes, date, billCents },
) => {
  if (
    savedRedemption?.billCents === billCents &&
    savedRedemption.date === date &&
    findById(passes, savedRedemption.passId)
  ) {
    return savedRedemption;
  }
  return {
    id: savedRedemption?.id,
    passId: pass.id,
    perkId: perk.id,
    date,
    quantity: 1,
    billCents,
    savingCents: getPercentOf(billCents, perk.percentOff),
    typedSavingCents: null,
    note: savedRedemption?.note ?? '',
  };
};

const readDiscounts = (context, savedVisits, members, { bills, date }) => {
  const passes = members.map(({ pass }) => pass);
  const savedBills = listSavedBills(context, savedVisits);
  return listDayDiscounts(context.catalog, passes, date)
    .filter(({ kind }) => bills[kind]?.trim())
    .map(({ kind, ...discount }) => {
      const { cents = 0, error } = parseMoney(bills[kind]);
      const savedRedemption = savedBills.find(
        bill => bill.kind === kind,
      )?.redemption;
      return {
        kind,
        error,
        redemption: buildBillRedemption(
          { ...discount, savedRedemption },
          { passes, date, billCents: cents },
        ),
      };
    });
};

/** The cents of the other saving and the discounts. An amount that cannot be read counts as 0. */
export const sumTypedSavings = (context, savedVisits, members, values) =>
  (parseOptionalMoney(values.otherSaving).cents ?? 0) +
  sumBy(
    readDiscounts(context, savedVisits, members, values),
    ({ redemption }) => redemption.savingCents,
  );

/**
 * Returns a message for each invalid field, and the `day` for applyDay. An amount that
 * cannot be read counts as its default there, so that the form can still show a total.
 */
export const readVisitForm = (context, savedVisits, values, createId) => {
  const members = listMembers(context, savedVisits, values).filter(
    member => member.isIncluded,
  );
  const otherSaving = parseOptionalMoney(values.otherSaving);
  const otherShares = splitOtherSaving(members, otherSaving.cents ?? 0);
  const discounts = readDiscounts(context, savedVisits, members, values);
  const groupId = savedVisits[0]?.groupId ?? createId();
  const isPartyKept = savedVisits.every(visit =>
    members.some(member => member.savedVisit === visit),
  );
  const errors = {
    holderIds: describePartyFault(context, members, values),
    otherSaving: otherSaving.error,
    ...Object.fromEntries(
      discounts.map(({ kind, error }) => [`bills.${kind}`, error]),
    ),
  };

  const visits = members.map((member, index) => {
    const entryText = getMemberEntryText(values, member);
    const entrySaving = entryText === null ? {} : parseMoney(entryText);
    const entryField =
      entryText === values.entrySaving
        ? 'entrySaving'
        : `overrides.${member.pass.holderId}`;
    errors[entryField] = entrySaving.error;
    return buildMemberVisit(member, {
      id: createId(),
      groupId,
      date: values.date,
      entryCents: entrySaving.cents,
      otherCents: otherShares[index],
      ...readSharedFields(member, values, { savedVisits, isPartyKept }),
    });
  });
  return {
    errors,
    day: {
      visits,
      savedVisits,
      redemptions: discounts.map(({ redemption }) => ({
        ...redemption,
        id: redemption.id ?? createId(),
        visitGroupId: groupId,
      })),
      savedRedemptions: listSavedBills(context, savedVisits).map(
        ({ redemption }) => redemption,
      ),
    },
  };
};
