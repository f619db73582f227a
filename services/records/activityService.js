// An activity is a visit or a redemption. Users see it as an "entry" in History.
import {
  groupBy,
  listUnique,
  memoizeByObject,
  sumBy,
} from '../../utils/collections';

export const isRedemption = activity => 'perkId' in activity;

/** The ledger's list that holds `activity`. */
export const getListName = activity =>
  isRedemption(activity) ? 'redemptions' : 'visits';

const getVisitSaving = visit => visit.entrySavingCents + visit.extraSavingCents;

export const getOtherSaving = visit =>
  visit.extraSavingCents - visit.parkingCents;

export const getActivitySaving = activity =>
  isRedemption(activity) ? activity.savingCents : getVisitSaving(activity);

export const sumSavings = activities => sumBy(activities, getActivitySaving);

export const listActivities = ({ visits, redemptions }) =>
  visits.concat(redemptions);

export const listVisitedParkIds = visits =>
  listUnique(visits.flatMap(visit => visit.parkIds));

/** A Map from each date to its activities. `activities` must not be mutated afterwards. */
export const indexByDate = memoizeByObject(activities =>
  groupBy(activities, activity => activity.date),
);

export const listOnDate = (activities, date) =>
  indexByDate(activities).get(date) ?? [];
