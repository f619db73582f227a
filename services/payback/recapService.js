import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getWeekday,
  MAX_DATE,
  MIN_DATE,
} from '../../functions/contract/calendarDates';
import {
  findMaxBy,
  groupBy,
  listUnique,
  sortBy,
  sumBy,
} from '../../utils/collections';
import {
  clampToTerm,
  getTermOnDate,
  getTermPrice,
  isOpenEnded,
} from '../passes/termService';
import { listUnusedAllowances } from '../perks/allowanceService';
import {
  isRedemption,
  listActivities,
  listVisitedParkIds,
  sumSavings,
} from '../records/activityService';
import { listPasses } from '../records/ledgerService';
import { isWithinTerm } from '../records/termRuleService';
import { listActivitiesByDate } from '../visits/historyService';
import { getPaybackPercent, getRecoveredCents } from './paybackService';

const RECAP_OFFER_DAYS = 30;

/**
 * `pass` and the terms of the household's other passes for its year. While it runs, those are the
 * running ones, as on Home. Any other term must lie mostly within `pass`, or mostly hold it.
 */
export const listHouseholdYearTerms = ({ ledgers, today }, pass) => {
  const getEndDate = term =>
    isOpenEnded(term) ? clampToTerm(term, today) : term.expiryDate;
  const countDays = (startDate, endDate) =>
    countDaysBetween(startDate, endDate) + 1;
  const getLength = term => countDays(term.purchaseDate, getEndDate(term));
  return listPasses(ledgers).filter(term => {
    const currentTerm = getTermOnDate(ledgers, term, today);
    if (isWithinTerm(pass, today) && isWithinTerm(currentTerm, today)) {
      return (
        term === currentTerm ||
        (term.purchaseDate >= pass.purchaseDate && term.expiryDate < today)
      );
    }
    const sharedDayCount = countDays(
      getLaterDate(term.purchaseDate, pass.purchaseDate),
      getEarlierDate(getEndDate(term), getEndDate(pass)),
    );
    return 2 * sharedDayCount > Math.min(getLength(term), getLength(pass));
  });
};

/** The most consecutive weeks, Monday to Sunday, that each have one of `dates`. */
const getLongestWeekStreak = dates => {
  const mondays = new Set(
    dates.map(date => addDays(date, -((getWeekday(date) + 6) % 7))),
  );
  const streaksByMonday = new Map();
  [...mondays]
    .sort()
    .forEach(monday =>
      streaksByMonday.set(
        monday,
        (streaksByMonday.get(addDays(monday, -7)) ?? 0) + 1,
      ),
    );
  return Math.max(0, ...streaksByMonday.values());
};

/** What the previous terms had recovered after as many days. Null where none of `terms` is a renewal. */
const summarizePreviousTerms = ({ ledgers, today }, terms) => {
  const renewals = terms.filter(term => term.renewedFromId);
  if (renewals.length === 0) {
    return null;
  }
  const activities = renewals.flatMap(term => {
    const previous = ledgers[term.renewedFromId];
    const lastDate =
      today > term.expiryDate
        ? MAX_DATE
        : addDays(
            previous.pass.purchaseDate,
            countDaysBetween(term.purchaseDate, today),
          );
    return listActivities(previous).filter(({ date }) => date <= lastDate);
  });
  return {
    recoveredCents: sumSavings(activities),
    parkDayCount: listUnique(
      activities
        .filter(activity => !isRedemption(activity))
        .map(({ date }) => date),
    ).length,
    comparedCents: sumBy(renewals, term => getRecoveredCents(ledgers[term.id])),
    isPartial: renewals.length < terms.length,
  };
};

/** { date, cents, parkIds } for each date that has a visit. `cents` includes that day's perk uses. */
const listParkDays = ledgerList =>
  listActivitiesByDate(ledgerList).flatMap(activities => {
    const visits = activities.filter(activity => !isRedemption(activity));
    return visits.length > 0
      ? [
          {
            date: visits[0].date,
            cents: sumSavings(activities),
            parkIds: listVisitedParkIds(visits),
          },
        ]
      : [];
  });

/** { parkId, dayCount } for each park, most visited first. */
const countDaysByPark = days => {
  const parkIds = days.flatMap(day => day.parkIds);
  const counts = [...groupBy(parkIds, parkId => parkId)].map(
    ([parkId, group]) => ({ parkId, dayCount: group.length }),
  );
  return sortBy(counts, ({ dayCount }) => -dayCount);
};

/** The figures of one term, or of a household's `terms` together. A day that people shared counts once. */
export const computeRecap = (context, terms) => {
  const { catalog, ledgers, today } = context;
  const ledgerList = terms.map(term => ledgers[term.id]);
  const days = listParkDays(ledgerList);
  const redemptions = ledgerList.flatMap(ledger => ledger.redemptions);
  const lostAllowances = ledgerList.flatMap(ledger =>
    listUnusedAllowances(catalog, ledger, {
      startDate: MIN_DATE,
      endDate: addDays(today, -1),
    }),
  );
  const recoveredCents = sumBy(ledgerList, getRecoveredCents);
  const priceCents = sumBy(terms, term => getTermPrice(term, today));
  const lastDayDate = getLaterDate(today, days.at(-1)?.date ?? today);
  return {
    startDate: terms.map(term => term.purchaseDate).reduce(getEarlierDate),
    endDate: terms
      .map(term =>
        isOpenEnded(term) ? clampToTerm(term, lastDayDate) : term.expiryDate,
      )
      .reduce(getLaterDate),
    isSeason: terms.every(term => term.kind === 'event'),
    isRunning: terms.some(term => term.expiryDate >= today),
    recoveredCents,
    priceCents,
    percent: getPaybackPercent(terms, recoveredCents, today),
    days,
    parkDayCounts: countDaysByPark(days),
    bestDay: findMaxBy(days, day => day.cents),
    weekStreak: getLongestWeekStreak(days.map(day => day.date)),
    claimedPerks: {
      count: sumBy(redemptions, use => use.quantity),
      cents: sumSavings(redemptions),
    },
    lostPerks: {
      count: sumBy(lostAllowances, ({ unusedCount }) => unusedCount),
      cents: sumBy(lostAllowances, ({ cents }) => cents),
    },
    previous: summarizePreviousTerms(context, terms),
  };
};

/** The terms with visits that ended in the last month, latest first. */
export const listJustEndedTerms = ({ ledgers, today }) =>
  sortBy(
    listPasses(ledgers).filter(
      pass =>
        pass.expiryDate < today &&
        countDaysBetween(pass.expiryDate, today) <= RECAP_OFFER_DAYS &&
        ledgers[pass.id].visits.length > 0,
    ),
    pass => -Date.parse(pass.expiryDate),
  );
