import { normalizeName } from '../../functions/contract/csvTable';
import { groupBy, memoizeByKey, sumBy } from '../../utils/collections';
import { getEventName, getParkName } from '../catalog/catalogService';
import { getPerkTitle } from '../perks/perkService';
import { isRedemption, sumSavings } from '../records/activityService';

/**
 * @typedef {object} HistoryItem One row of History: a group's visits, or one perk use.
 * @property {string} key
 * @property {string} date
 * @property {object[]} activities
 */

/** One list of activities a date, oldest first. In each, visits come before perk uses. */
export const listActivitiesByDate = ledgerList => {
  const activities = [].concat(
    ...ledgerList.map(ledger => ledger.visits),
    ...ledgerList.map(ledger => ledger.redemptions),
  );
  const activitiesByDate = groupBy(activities, activity => activity.date);
  return [...activitiesByDate.keys()]
    .sort()
    .map(date => activitiesByDate.get(date));
};

/** @returns {HistoryItem[]} newest first. */
export const listHistoryItems = ledgerList => {
  const items = [];
  listActivitiesByDate(ledgerList).forEach(dayActivities =>
    groupBy(dayActivities, activity => activity.groupId ?? activity.id).forEach(
      activities =>
        items.push({
          key: activities[0].id,
          date: activities[0].date,
          activities,
        }),
    ),
  );
  return items.reverse();
};

/** Returns a predicate for activities whose note, parks or perk has `word`. Each name is searched once. */
const createWordMatcher = ({ catalog, ledgers }, word) => {
  const hasWord = memoizeByKey(text => normalizeName(text).includes(word));
  const isParkMatch = memoizeByKey(parkId =>
    [
      getParkName(catalog, parkId),
      ...(catalog.parks[parkId]?.aliases ?? []),
    ].some(hasWord),
  );
  return activity => {
    if (activity.note && hasWord(activity.note)) {
      return true;
    }
    const { pass } = ledgers[activity.passId];
    if (isRedemption(activity)) {
      return hasWord(getPerkTitle(catalog, pass, activity.perkId));
    }
    return (
      activity.parkIds.some(isParkMatch) ||
      (activity.parkingUsed && word === 'parking') ||
      (pass.eventId && hasWord(getEventName(catalog, pass.eventId)))
    );
  };
};

/** The items at `parkId`, if given, that have every word of `query`. */
export const filterHistoryItems = (context, items, { query, parkId }) => {
  const matchers = query
    .split(/\s+/)
    .map(normalizeName)
    .filter(Boolean)
    .map(word => createWordMatcher(context, word));
  if (parkId) {
    matchers.push(activity => activity.parkIds?.includes(parkId));
  }
  return matchers.reduce(
    (matches, isMatch) => matches.filter(item => item.activities.some(isMatch)),
    items,
  );
};

/** One { key, totalCents, data } a month, in the order of `items`. */
export const groupItemsByMonth = items =>
  [...groupBy(items, item => item.date.slice(0, 7))].map(([month, data]) => ({
    key: month,
    totalCents: sumBy(data, item => sumSavings(item.activities)),
    data,
  }));
