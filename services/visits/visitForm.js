// In a form's values, null means "not typed": the field shows its prefill.
import { lruMemoize } from '@reduxjs/toolkit';
import { isValidDate } from '../../functions/contract/calendarDates';
import {
  listUnique,
  sortBy,
  subtractItems,
  sumBy,
} from '../../utils/collections';
import { formatAmount } from '../../utils/money';
import { listTierParks } from '../catalog/catalogService';
import { isWritable } from '../passes/subscriptionService';
import {
  clampToTerm,
  getTermOnDate,
  getTierIdOnDate,
} from '../passes/termService';
import { getOtherSaving, listVisitedParkIds } from '../records/activityService';
import { listSavedBills } from './discountService';
import { getActivityHolderId, listGroupVisits } from './groupService';
import {
  listCoveredParkIds,
  listPartyPasses,
  listRecentVisits,
  listUsualHolderIds,
  wasParkingUsedLastVisit,
} from './partyService';
import { findPlannedDay } from './plannedVisitService';

/**
 * @typedef {object} VisitValues
 * @property {string} passId The lead pass, which decides the resort.
 * @property {string} date
 * @property {string[]} parkIds
 * @property {string[] | null} holderIds
 * @property {string | null} entrySaving
 * @property {Object<string, { parkIds?: string[], entrySaving?: string | null }>} overrides By holder id.
 * @property {boolean} parkingUsed
 * @property {string} otherSaving
 * @property {Object<string, string>} bills By the `kind` of a discount.
 * @property {string} note
 */

const getTypedEntryText = visit =>
  visit.entrySource === 'typed' ? formatAmount(visit.entrySavingCents) : null;

export const getSharedNote = visits =>
  visits.find(visit => visit.note)?.note ?? '';

/** @returns {VisitValues} of the planned day, or else of the usual one. `request` is { passId, date?, parkIds? }. */
export const createVisitValues = (context, request) => {
  const { catalog, ledgers, today } = context;
  const requestedDate = isValidDate(request.date) ? request.date : null;
  const requestedPass = ledgers[request.passId].pass;
  const pass = requestedDate
    ? getTermOnDate(ledgers, requestedPass, requestedDate)
    : requestedPass;
  const date = clampToTerm(pass, requestedDate ?? today);
  const [lastVisit] = listRecentVisits(context, pass);
  const coveredIds = listTierParks(catalog, getTierIdOnDate(pass, date)).map(
    park => park.id,
  );
  const guessedIds = [...(lastVisit?.parkIds ?? []), ...coveredIds]
    .filter(id => coveredIds.includes(id))
    .slice(0, 1);
  const requestedIds = (request.parkIds ?? []).filter(
    id => catalog.parks[id]?.resortId === pass.resortId,
  );
  const plannedDay = findPlannedDay(context, pass, date);
  const isAsPlanned =
    plannedDay && subtractItems(requestedIds, plannedDay.parkIds).length === 0;
  return {
    passId: pass.id,
    date,
    parkIds: requestedIds.length > 0 ? requestedIds : guessedIds,
    holderIds: null,
    entrySaving: null,
    overrides: {},
    parkingUsed: wasParkingUsedLastVisit(context, pass),
    otherSaving: '',
    bills: {},
    note: '',
    ...(isAsPlanned && plannedDay),
  };
};

/** The visits of `visit`'s group that the form shows, and the others, which are read-only. */
export const partitionGroupVisits = (context, visit) => {
  const groupVisits = visit ? listGroupVisits(context.ledgers, visit) : [];
  const writableVisits = groupVisits.filter(({ passId }) =>
    isWritable(context, passId),
  );
  const savedVisits = writableVisits.length > 0 ? writableVisits : groupVisits;
  return { savedVisits, lockedVisits: subtractItems(groupVisits, savedVisits) };
};

/** @returns {VisitValues} that save `savedVisits` unchanged. */
export const createSavedVisitValues = ({ catalog, ledgers }, savedVisits) => {
  const [{ passId, date }] = savedVisits;
  const parkIds = listVisitedParkIds(savedVisits);
  const typedTexts = listUnique(savedVisits.map(getTypedEntryText));
  const entrySaving = typedTexts.length === 1 ? typedTexts[0] : null;
  const otherCents = sumBy(savedVisits, getOtherSaving);
  const overrides = {};
  savedVisits.forEach(visit => {
    const { pass } = ledgers[visit.passId];
    const skippedIds = subtractItems(
      listCoveredParkIds(catalog, pass, { parkIds, date }),
      visit.parkIds,
    );
    if (skippedIds.length > 0) {
      overrides[pass.holderId] = { parkIds: visit.parkIds };
    }
    if (getTypedEntryText(visit) !== entrySaving) {
      overrides[pass.holderId] = {
        ...overrides[pass.holderId],
        entrySaving: getTypedEntryText(visit),
      };
    }
  });
  return {
    passId,
    date,
    parkIds,
    holderIds: savedVisits.map(visit => getActivityHolderId(ledgers, visit)),
    entrySaving,
    overrides,
    parkingUsed: savedVisits.some(visit => visit.parkingUsed),
    otherSaving: otherCents === 0 ? '' : formatAmount(otherCents),
    bills: Object.fromEntries(
      listSavedBills({ catalog, ledgers }, savedVisits).map(
        ({ kind, redemption }) => [kind, formatAmount(redemption.billCents)],
      ),
    ),
    note: getSharedNote(savedVisits),
  };
};

// Memoized, because the form is prefilled again on every keystroke.
const listPrefilledHolderIds = lruMemoize((context, passId, date, parkIds) =>
  listUsualHolderIds(context, context.ledgers[passId].pass, { date, parkIds }),
);

export const prefillVisitValues = (context, values) => ({
  ...values,
  holderIds:
    values.holderIds ??
    listPrefilledHolderIds(context, values.passId, values.date, values.parkIds),
});

/** The changes that give the day `parkIds`. A person's own parks gain and lose the same ones. */
export const changeDayParks = (values, parkIds) => {
  const addedIds = subtractItems(parkIds, values.parkIds);
  const overrides = Object.entries(values.overrides).map(
    ([holderId, { parkIds: ownIds, ...override }]) => {
      const nextIds = ownIds
        ? [...ownIds.filter(id => parkIds.includes(id)), ...addedIds]
        : [];
      return [
        holderId,
        nextIds.length > 0 ? { ...override, parkIds: nextIds } : override,
      ];
    },
  );
  return { parkIds, overrides: Object.fromEntries(overrides) };
};

/** The changes that give everyone `entrySaving`, in place of any amounts of their own. */
export const changeDayEntrySaving = (values, entrySaving) => {
  const overrides = Object.entries(values.overrides)
    .filter(([, { parkIds }]) => parkIds)
    .map(([holderId, { parkIds }]) => [holderId, { parkIds }]);
  return { entrySaving, overrides: Object.fromEntries(overrides) };
};

/**
 * @typedef {object} Member One person's part in the day on the form.
 * @property {object} pass
 * @property {string[]} parkIds
 * @property {string[]} availableParkIds The day's parks that their pass covers.
 * @property {boolean} isIncluded
 * @property {object} [savedVisit]
 */

/** @returns {Member[]} for everyone who could be on the day. */
export const listMembers = (context, savedVisits, values) => {
  const { catalog, ledgers } = context;
  const leadPass = ledgers[values.passId].pass;
  const savedMembers = savedVisits.map(savedVisit => ({
    savedVisit,
    pass: getTermOnDate(ledgers, ledgers[savedVisit.passId].pass, values.date),
  }));
  const otherMembers = listPartyPasses(context, leadPass, values)
    .filter(
      pass =>
        !savedMembers.some(member => member.pass.holderId === pass.holderId),
    )
    .map(pass => ({ pass }));
  const getHouseholdIndex = ({ pass }) =>
    context.holders.findIndex(({ id }) => id === pass.holderId);

  return sortBy([...savedMembers, ...otherMembers], getHouseholdIndex).map(
    ({ pass, savedVisit }) => {
      const coveredIds = listCoveredParkIds(catalog, pass, values);
      const availableParkIds = values.parkIds.filter(
        id => coveredIds.includes(id) || savedVisit?.parkIds.includes(id),
      );
      const ownIds =
        values.overrides[pass.holderId]?.parkIds ?? availableParkIds;
      return {
        pass,
        savedVisit,
        availableParkIds,
        parkIds: availableParkIds.filter(id => ownIds.includes(id)),
        isIncluded: values.holderIds.includes(pass.holderId),
      };
    },
  );
};

/** The member's typed entry saving, or null where it is the default. */
export const getMemberEntryText = (values, { pass }) => {
  const { entrySaving = values.entrySaving } =
    values.overrides[pass.holderId] ?? {};
  return entrySaving;
};
