import {
  addMonths,
  countWholeMonths,
  getEarlierDate,
  getLaterDate,
  getMonthEnd,
  getMonthStart,
} from '../../functions/contract/calendarDates';
import { groupBy } from '../../utils/collections';
import {
  formatDate,
  formatShortMonth,
  getDayOfMonth,
} from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { getParkName, getParkNames } from '../catalog/catalogService';

const MAX_GRID_MONTH_COUNT = 24;

/** What YearGrid shows: one row a month, with its park days and the days that lie within the range. */
export const buildYearGrid = (catalog, { startDate, endDate, days }) => {
  const daysByMonth = groupBy(days, day => getMonthStart(day.date));
  const lastMonth = getMonthStart(endDate);
  const monthCount = Math.min(
    countWholeMonths(getMonthStart(startDate), lastMonth) + 1,
    MAX_GRID_MONTH_COUNT,
  );
  return Array.from({ length: monthCount }, (_, index) => {
    const monthStart = addMonths(lastMonth, index + 1 - monthCount);
    return {
      monthStart,
      label: formatShortMonth(monthStart),
      firstDay: getDayOfMonth(getLaterDate(monthStart, startDate)),
      lastDay: getDayOfMonth(getEarlierDate(getMonthEnd(monthStart), endDate)),
      parkDays: (daysByMonth.get(monthStart) ?? []).map(day => ({
        day: getDayOfMonth(day.date),
        resortId: catalog.parks[day.parkIds[0]]?.resortId,
      })),
    };
  });
};

/** "7.6×" once paid back, and the percentage before. Both are rounded down. */
export const formatReturn = percent =>
  percent >= 100 ? `${Math.floor(percent / 10) / 10}×` : `${percent}%`;

const describePerks = ({ count, cents }) =>
  joinDetails([formatCount(count, 'use'), cents > 0 && formatMoney(cents)]);

const describePreviousTerm = ({ previous, isRunning }) => {
  const differenceCents = previous.comparedCents - previous.recoveredCents;
  const subject = previous.isPartial ? 'The renewed passes are' : 'You’re';
  const comparison =
    differenceCents === 0
      ? 'level with that'
      : `${formatMoney(Math.abs(differenceCents))} ${differenceCents > 0 ? 'ahead of' : 'behind'} that`;
  return {
    icon: 'git-compare-outline',
    title: isRunning ? 'By this point last term' : 'The term before',
    detail: `${formatMoney(previous.recoveredCents)} in ${formatCount(previous.parkDayCount, 'park day')}. ${subject} ${comparison}.`,
  };
};

/** The rows under Recap's grid. */
export const listRecapHighlights = (catalog, recap) => {
  const { bestDay, weekStreak, claimedPerks, lostPerks } = recap;
  return [
    bestDay && {
      icon: 'trophy-outline',
      title: `Best day: ${formatMoney(bestDay.cents)}`,
      detail: joinDetails([
        formatDate(bestDay.date),
        getParkNames(catalog, bestDay.parkIds),
      ]),
    },
    weekStreak > 1 && {
      icon: 'flame-outline',
      title: `${weekStreak} weeks in a row`,
      detail: 'Your longest run',
    },
    claimedPerks.count > 0 && {
      icon: 'gift-outline',
      title: 'Perks claimed',
      detail: describePerks(claimedPerks),
    },
    lostPerks.count > 0 && {
      icon: 'hourglass-outline',
      title: 'Perks that ran out unused',
      detail: describePerks(lostPerks),
    },
    recap.previous && describePreviousTerm(recap),
  ].filter(Boolean);
};

export const listParkBars = (catalog, { parkDayCounts }) =>
  parkDayCounts.map(({ parkId, dayCount }) => ({
    parkId,
    park: catalog.parks[parkId],
    name: getParkName(catalog, parkId),
    dayCount,
    fraction: dayCount / parkDayCounts[0].dayCount,
  }));
