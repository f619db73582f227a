// Turns Log Visit's values into the records to save.
import { haveSameItems, sumBy } from '../../utils/collections';
import {
  getPercentOf,
  parseMoney,
  parseOptionalMoney,
} from '../../utils/money';
import { getHolderName, isHousehold } from '../passes/holderService';
import { getOtherSaving } from '../records/activityService';
import { isWithinTerm } from '../records/termRuleService';
import {
  getMemberEntryText,
  getSharedNote,
  listDayDiscounts,
  listMembers,
} from './visitForm';
import { createVisit } from './visitService';

const buildMemberVisit = (
  member,
  values,
  { entryCents, otherCents, isNoteChanged, ...ids },
) => {
  const { pass, parkIds, savedVisit } = member;
  const visit = savedVisit ?? createVisit({ ...ids, note: values.note });
  const hasSameParks =
    Boolean(savedVisit) && haveSameItems(savedVisit.parkIds, parkIds);
  return {
    ...visit,
    passId: pass.id,
    date: values.date,
    parkIds: hasSameParks ? savedVisit.parkIds : parkIds,
    entrySavingCents: entryCents ?? visit.entrySavingCents,
    entrySource: entryCents === undefined ? 'default' : 'typed',
    extraSavingCents: visit.parkingCents + otherCents,
    parkingUsed: values.parkingUsed,
    typedParkingCents:
      values.parkingUsed && hasSameParks ? visit.typedParkingCents : null,
    note: isNoteChanged ? values.note : visit.note,
  };
};

/** Each member keeps their saved share, and the first takes the difference. */
const splitOtherSaving = (members, totalCents) => {
  const savedShares = members.map(({ savedVisit }) =>
    savedVisit ? getOtherSaving(savedVisit) : 0,
  );
  const laterShares = savedShares.slice(1);
  const keptShares =
    sumBy(laterShares, Number) <= totalCents
      ? laterShares
      : laterShares.map(() => 0);
  return [totalCents - sumBy(keptShares, Number), ...keptShares];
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

const readDiscounts = (catalog, members, values) =>
  listDayDiscounts(catalog, members, values.date)
    .filter(({ kind }) => values.bills[kind]?.trim())
    .map(({ kind, pass, perk }) => {
      const { cents = 0, error } = parseMoney(values.bills[kind]);
      return {
        kind,
        error,
        redemption: {
          passId: pass.id,
          perkId: perk.id,
          date: values.date,
          quantity: 1,
          billCents: cents,
          savingCents: getPercentOf(cents, perk.percentOff),
          typedSavingCents: null,
          note: '',
        },
      };
    });

/** The cents of the other saving and the discounts. An amount that cannot be read counts as 0. */
export const sumTypedSavings = (catalog, members, values) =>
  (parseOptionalMoney(values.otherSaving).cents ?? 0) +
  sumBy(
    readDiscounts(catalog, members, values),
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
  const discounts = readDiscounts(context.catalog, members, values);
  const groupId = savedVisits[0]?.groupId ?? createId();
  const savedNote = getSharedNote(savedVisits);
  const wasParked = savedVisits.some(visit => visit.parkingUsed);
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
    const { pass, savedVisit } = member;
    const entryText = getMemberEntryText(values, member);
    const entrySaving = entryText === null ? {} : parseMoney(entryText);
    errors[
      entryText === values.entrySaving
        ? 'entrySaving'
        : `overrides.${pass.holderId}`
    ] = entrySaving.error;
    // In a version 1 group only one visit has the parking mark and the note.
    const keepsOwnParking =
      savedVisit && isPartyKept && values.parkingUsed === wasParked;
    const hasOwnNote =
      Boolean(savedVisit?.note) && savedVisit.note !== savedNote;
    return buildMemberVisit(
      member,
      keepsOwnParking
        ? { ...values, parkingUsed: savedVisit.parkingUsed }
        : values,
      {
        id: createId(),
        groupId,
        entryCents: entrySaving.cents,
        otherCents: otherShares[index],
        isNoteChanged:
          !hasOwnNote && (values.note !== savedNote || !isPartyKept),
      },
    );
  });
  return {
    errors,
    day: {
      visits,
      savedVisits,
      redemptions: discounts.map(({ redemption }) => ({
        id: createId(),
        ...redemption,
      })),
    },
  };
};
