// Parking counts once a day at a resort, across all of its passes.
import {
  getEarlierDate,
  MAX_DATE,
} from '../../functions/contract/calendarDates';
import { sortBy } from '../../utils/collections';
import { areParksListed } from '../catalog/catalogService';
import { getTierIdOnDate } from '../passes/termService';
import {
  getParkingPerkSaving,
  getTierParkingSaving,
  isParkingPerk,
} from '../perks/parkingPerkService';
import {
  getOtherSaving,
  listOnDate,
  listVisitedParkIds,
} from '../records/activityService';
import { isWithinTerm } from '../records/termRuleService';

/** The date of a new pass's first visit: MAX_DATE before it has one, and null for a renewal. */
export const getFirstVisitDate = ({ pass, visits }) =>
  pass.renewedFromId
    ? null
    : visits.reduce(
        (date, visit) => getEarlierDate(date, visit.date),
        MAX_DATE,
      );

/** True where `date` is, or would become, a new pass's first park day. */
export const isFirstParkDay = (ledger, date) => {
  const firstVisitDate = getFirstVisitDate(ledger);
  return firstVisitDate !== null && date <= firstVisitDate;
};

export const listParkingUses = (catalog, { redemptions }, date) =>
  listOnDate(redemptions, date).filter(use =>
    isParkingPerk(catalog, use.perkId),
  );

/** { activity, cents, savedCents } for each of the pass's activities that could hold the day's parking. */
const listParkingCandidates = (catalog, ledger, date, parkedParkIds) => {
  const visits = listOnDate(ledger.visits, date);
  const uses = listParkingUses(catalog, ledger, date);
  const parkedVisits = visits.filter(
    visit =>
      visit.parkingUsed || visit.parkIds.some(id => parkedParkIds.includes(id)),
  );
  if (parkedVisits.length + uses.length === 0) {
    return [];
  }
  const tier = catalog.tiers[getTierIdOnDate(ledger.pass, date)];
  const isFirstDay = isFirstParkDay(ledger, date);

  // Without the catalog's records, a saved amount stands.
  const getVisitCents = ({ parkIds, parkingCents }) =>
    tier && areParksListed(catalog, parkIds)
      ? getTierParkingSaving(catalog, tier.id, { date, parkIds, isFirstDay })
      : parkingCents;
  const getUseCents = ({ perkId, savingCents }) => {
    const parkIds =
      visits.length > 0 ? listVisitedParkIds(visits) : tier?.parkIds;
    return parkIds
      ? getParkingPerkSaving(catalog, catalog.perks[perkId], {
          parkIds,
          isFirstDay,
        })
      : savingCents;
  };
  return [
    ...parkedVisits.map(visit => ({
      activity: visit,
      cents: visit.typedParkingCents ?? getVisitCents(visit),
      savedCents: visit.parkingCents,
    })),
    ...uses.map(use => ({
      activity: use,
      cents: use.typedSavingCents ?? getUseCents(use),
      savedCents: use.savingCents,
    })),
  ];
};

/** Gives the day's parking to the activity that saves most. Returns the activities whose amounts change. */
export const revalueParking = (catalog, ledgers, resortId, date) => {
  const resortLedgers = Object.values(ledgers).filter(
    ({ pass }) => pass.resortId === resortId && isWithinTerm(pass, date),
  );
  const visits = resortLedgers.flatMap(ledger =>
    listOnDate(ledger.visits, date),
  );
  const uses = resortLedgers.flatMap(ledger =>
    listParkingUses(catalog, ledger, date),
  );
  const parkedParkIds = listVisitedParkIds(
    visits.filter(visit => visit.parkingUsed),
  );
  const [winner] = sortBy(
    resortLedgers.flatMap(ledger =>
      listParkingCandidates(catalog, ledger, date, parkedParkIds),
    ),
    ({ cents }) => -cents,
    ({ savedCents }) => -savedCents,
    ({ activity }) => activity.parkingUsed === false,
    ({ activity }) => ledgers[activity.passId].pass.createdAt,
  );
  const getShare = activity =>
    activity === winner?.activity ? winner.cents : 0;
  return [
    ...visits
      .filter(visit => visit.parkingCents !== getShare(visit))
      .map(visit => ({
        ...visit,
        parkingCents: getShare(visit),
        extraSavingCents: getOtherSaving(visit) + getShare(visit),
      })),
    ...uses
      .filter(use => use.savingCents !== getShare(use))
      .map(use => ({ ...use, savingCents: getShare(use) })),
  ];
};
