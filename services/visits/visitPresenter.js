import {
  groupBy,
  listUnique,
  sortBy,
  subtractItems,
} from '../../utils/collections';
import { formatMoney, getPercentOf, parseMoney } from '../../utils/money';
import {
  getParkName,
  getParkNames,
  listTierParks,
} from '../catalog/catalogService';
import { getParkingFee } from '../catalog/priceService';
import { describeRestriction } from '../parks/admissionPresenter';
import { formatHolderNames, formatHolderObject } from '../passes/passPresenter';
import { getTierIdOnDate } from '../passes/termService';
import { getTierParkingSaving } from '../perks/parkingPerkService';
import { listVisitedParkIds } from '../records/activityService';
import { getActivityHolderId } from './groupService';
import { isFirstParkDay } from './parkingService';
import { listLeadPasses, listUnloggedParkIds } from './partyService';
import { previewActivities } from './previewService';
import { listMembers } from './visitForm';
import { readVisitForm } from './visitFormReader';

export const createParkOption = (catalog, parkId) => ({
  value: parkId,
  label: getParkName(catalog, parkId),
  park: catalog.parks[parkId],
});

/** The parks of `passes` on `date`, and any others in `keptParkIds`. */
export const listParkOptions = (catalog, passes, date, keptParkIds = []) =>
  listUnique([
    ...passes
      .flatMap(pass => listTierParks(catalog, getTierIdOnDate(pass, date)))
      .map(park => park.id),
    ...keptParkIds,
  ]).map(parkId => createParkOption(catalog, parkId));

/** One option for each resort where a day can be logged, whose value is its lead pass. */
export const listResortChoices = (context, leadPass) => {
  const otherPasses = listLeadPasses(context).filter(
    pass => pass.resortId !== leadPass.resortId,
  );
  return sortBy(
    leadPass.kind === 'annual' ? [leadPass, ...otherPasses] : [],
    pass => pass.resortId,
  ).map(pass => ({
    value: pass.id,
    label: context.catalog.resorts[pass.resortId]?.name ?? pass.tierName,
  }));
};

const describeMemberLimit = (
  { catalog, ledgers },
  { pass, availableParkIds, savedVisit, isIncluded },
  values,
) => {
  const missingIds = subtractItems(values.parkIds, availableParkIds);
  if (missingIds.length > 0) {
    const remainder =
      availableParkIds.length > 0
        ? `, so only ${getParkNames(catalog, availableParkIds)} counts`
        : '';
    return `Not covered at ${getParkNames(catalog, missingIds)}${remainder}`;
  }
  if (isIncluded || savedVisit || values.parkIds.length === 0) {
    return null;
  }
  return listUnloggedParkIds(ledgers[pass.id], values).length === 0
    ? 'Already logged'
    : describeRestriction(catalog, pass, values);
};

/** One "Names: reason." sentence for each distinct result of `getReason(member)`. */
const listMemberSentences = (context, members, getReason) =>
  [...groupBy(members, getReason)]
    .filter(([reason]) => reason)
    .map(([reason, group]) => {
      const names = formatHolderNames(
        context,
        group.map(({ pass }) => pass.holderId),
      );
      return names ? `${names}: ${reason}.` : `${reason}.`;
    });

/** Why people are unticked or get only some of the parks. */
export const describeParty = (context, members, values) =>
  listMemberSentences(context, members, member =>
    describeMemberLimit(context, member, values),
  ).join(' ');

export const listBlockoutWarnings = (context, members, date) =>
  listMemberSentences(context, members, ({ pass, parkIds }) =>
    describeRestriction(context.catalog, pass, { parkIds, date }),
  );

/** What ticking "Parking used" adds, given the form's `visits` as they would be saved with it. */
const describeParking = (context, visits) => {
  const { catalog, ledgers } = context;
  const parkedVisit = visits.find(visit => visit.parkingCents > 0);
  if (parkedVisit) {
    const recipient =
      visits.length > 1
        ? ` for ${formatHolderObject(context, getActivityHolderId(ledgers, parkedVisit))}`
        : '';
    return `Adds ${formatMoney(parkedVisit.parkingCents)}${recipient}`;
  }
  const parkIds = listVisitedParkIds(visits);
  if (parkIds.length === 0) {
    return 'Counts once a day';
  }
  if (getParkingFee(catalog, parkIds) === 0) {
    return 'Parking is free here for everyone';
  }
  const savesParking = (visit, isFirstDay) =>
    getTierParkingSaving(
      catalog,
      getTierIdOnDate(ledgers[visit.passId].pass, visit.date),
      { ...visit, isFirstDay },
    ) > 0;
  if (
    visits.some(visit =>
      savesParking(visit, isFirstParkDay(ledgers[visit.passId], visit.date)),
    )
  ) {
    return 'Parking is already counted for this day';
  }
  return visits.some(visit => savesParking(visit, false))
    ? 'This pass saves on parking from its second visit'
    : 'This pass saves nothing on parking';
};

/** The form's `members`, its `visits` with the amounts that saving would give them, and the parking caption. */
export const describeVisitDraft = (context, savedVisits, values, createId) => {
  const previewVisits = changes => {
    const { day } = readVisitForm(
      context,
      savedVisits,
      { ...values, ...changes },
      createId,
    );
    return previewActivities(context, day.visits, savedVisits);
  };
  const visits = previewVisits({});
  const parkedVisits = values.parkingUsed
    ? visits
    : previewVisits({ parkingUsed: true });
  return {
    visits,
    members: listMembers(context, savedVisits, values),
    parkingDetail: describeParking(context, parkedVisits),
  };
};

const BILL_LABELS = { dining: 'Dining bill', merch: 'Shopping bill' };

export const describeDiscount = ({ kind, perk }, billText = '') => {
  const { cents } = parseMoney(billText);
  return {
    label: BILL_LABELS[kind] ?? `Bill for ${perk.title}`,
    hint: cents
      ? `${perk.percentOff}% off saves ${formatMoney(getPercentOf(cents, perk.percentOff))}`
      : `Before your ${perk.percentOff}% off`,
  };
};

/** " for 4 people", or '' for one. */
export const formatPartySuffix = visits => {
  const count = visits.filter(
    visit => visit.groupId === visits[0].groupId,
  ).length;
  return count > 1 ? ` for ${count} people` : '';
};
