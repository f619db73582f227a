// The one place that works out default entry savings and parking.
import { MAX_AMOUNT_CENTS } from '../../functions/contract/fieldSchemas';
import { groupBy, indexById, listUnique } from '../../utils/collections';
import { areParksListed, listTierPerks } from '../catalog/catalogService';
import { getTicketPrice } from '../catalog/priceService';
import { listHeldTierIds } from '../passes/termService';
import {
  getListName,
  listOnDate,
  listVisitedParkIds,
} from '../records/activityService';
import { createLedger, updateLedger } from '../records/ledgerService';
import {
  getFirstVisitDate,
  listParkingUses,
  revalueParking,
} from './parkingService';

const getDefaultEntrySaving = (catalog, pass, visit, earlierVisits) => {
  if (pass.kind === 'event') {
    return earlierVisits.length > 0
      ? 0
      : (catalog.events[pass.eventId]?.nightPriceCents ??
          visit.entrySavingCents);
  }
  // Without the catalog's records, a saved amount stands.
  if (!areParksListed(catalog, visit.parkIds)) {
    return visit.entrySavingCents;
  }
  const earlierParkIds = listVisitedParkIds(earlierVisits);
  const addedCents =
    getTicketPrice(catalog, [...earlierParkIds, ...visit.parkIds]) -
    getTicketPrice(catalog, earlierParkIds);
  return Math.min(Math.max(addedCents, 0), MAX_AMOUNT_CENTS);
};

/** A default amount is what its parks add to the pass's earlier visits that day. Returns the visits that change. */
const revalueEntrySavings = (catalog, ledger, date) =>
  listOnDate(ledger.visits, date).flatMap((visit, index, visits) => {
    if (visit.entrySource === 'typed') {
      return [];
    }
    const entrySavingCents = getDefaultEntrySaving(
      catalog,
      ledger.pass,
      visit,
      visits.slice(0, index),
    );
    return entrySavingCents === visit.entrySavingCents
      ? []
      : [{ ...visit, entrySavingCents }];
  });

// What each amount depends on. A day whose inputs are unchanged keeps its amounts.
const getEntryInputs = (ledger, date) =>
  listOnDate(ledger.visits, date)
    .map(visit => [visit.id, [...visit.parkIds].sort(), visit.entrySource])
    .join();

const getParkingInputs = (catalog, ledger, date) =>
  [
    listOnDate(ledger.visits, date).map(visit => [
      visit.id,
      [...visit.parkIds].sort(),
      visit.parkingUsed,
      visit.typedParkingCents,
    ]),
    listParkingUses(catalog, ledger, date).map(use => [
      use.id,
      use.perkId,
      use.typedSavingCents,
      use.savingCents,
    ]),
  ].join();

/** Compares by identity, after skipping the common prefix: most saves only append. */
const listChangedDates = (previousActivities, activities) => {
  if (previousActivities === activities) {
    return [];
  }
  const firstChangedIndex = previousActivities.findIndex(
    (activity, index) => activity !== activities[index],
  );
  const startIndex =
    firstChangedIndex < 0 ? previousActivities.length : firstChangedIndex;
  const removed = new Set(previousActivities.slice(startIndex));
  const added = [];
  activities.slice(startIndex).forEach(activity => {
    const isUnchanged = removed.delete(activity);
    if (!isUnchanged) {
      added.push(activity);
    }
  });
  return [...removed, ...added].map(activity => activity.date);
};

const hasFirstDayRule = (catalog, pass) =>
  listHeldTierIds(pass).some(tierId =>
    listTierPerks(catalog, tierId).some(perk => perk.startsAfterFirstVisit),
  );

/** The dates to revalue after one ledger's change: for its entry savings, and for its resort's parking. */
const listStaleDates = (catalog, previous, next) => {
  const dates = listUnique([
    ...listChangedDates(previous.visits, next.visits),
    ...listChangedDates(previous.redemptions, next.redemptions),
  ]);
  const firstDates = hasFirstDayRule(catalog, next.pass)
    ? listUnique([previous, next].map(getFirstVisitDate))
    : [];
  const hasFirstDayMoved = dates.length > 0 && firstDates.length > 1;
  return {
    entryDates: dates.filter(
      date => getEntryInputs(previous, date) !== getEntryInputs(next, date),
    ),
    parkingDates: dates
      .filter(
        date =>
          getParkingInputs(catalog, previous, date) !==
          getParkingInputs(catalog, next, date),
      )
      .concat(hasFirstDayMoved ? firstDates.filter(Boolean) : []),
  };
};

const replaceActivities = (ledgers, activities) =>
  [
    ...groupBy(
      activities,
      activity => `${activity.passId} ${getListName(activity)}`,
    ).values(),
  ].reduce((current, group) => {
    const [{ passId }] = group;
    const listName = getListName(group[0]);
    const replacements = indexById(group);
    return updateLedger(current, passId, {
      [listName]: current[passId][listName].map(
        activity => replacements[activity.id] ?? activity,
      ),
    });
  }, ledgers);

/**
 * Returns `ledgers` with new amounts on each day whose parks or visits differ from
 * `previousLedgers`. The optional `isRevalued(resortId, date)` limits those days.
 */
export const revalueChangedDays = (
  catalog,
  previousLedgers,
  ledgers,
  isRevalued = () => true,
) => {
  const revaluedVisits = [];
  const parkingDays = new Map();
  Object.values({ ...previousLedgers, ...ledgers })
    .filter(({ pass }) => previousLedgers[pass.id] !== ledgers[pass.id])
    .forEach(({ pass }) => {
      const { resortId } = pass;
      const ledger = ledgers[pass.id] ?? createLedger(pass);
      const { entryDates, parkingDates } = listStaleDates(
        catalog,
        previousLedgers[pass.id] ?? createLedger(pass),
        ledger,
      );
      entryDates
        .filter(date => isRevalued(resortId, date))
        .forEach(date =>
          revaluedVisits.push(...revalueEntrySavings(catalog, ledger, date)),
        );
      parkingDates
        .filter(date => isRevalued(resortId, date))
        .forEach(date =>
          parkingDays.set(`${resortId} ${date}`, { resortId, date }),
        );
    });
  const entryLedgers = replaceActivities(ledgers, revaluedVisits);
  return replaceActivities(
    entryLedgers,
    [...parkingDays.values()].flatMap(({ resortId, date }) =>
      revalueParking(catalog, entryLedgers, resortId, date),
    ),
  );
};
