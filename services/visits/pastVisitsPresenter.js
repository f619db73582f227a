import {
  addDays,
  addMonths,
  addYears,
  countWholeMonths,
  getEarlierDate,
  getMonthEnd,
  getMonthStart,
  listDates,
  MIN_DATE,
} from '../../functions/contract/calendarDates';
import { getHolidayName } from '../../functions/contract/holidays';
import { memoizeByKey } from '../../utils/collections';
import { formatLongDate } from '../../utils/dateFormats';
import { formatCount, formatList, joinDetails } from '../../utils/text';
import { getParkNames } from '../catalog/catalogService';
import { getAdmission } from '../parks/admissionService';
import { getHolderName, isHousehold } from '../passes/holderService';
import { listOnDate, listVisitedParkIds } from '../records/activityService';
import { getActivityHolderId } from './groupService';

// A one-year term that starts mid-month spans 13 calendar months.
const INITIAL_MONTH_COUNT = 13;

const getTickableRange = ({ ledgers, today }, pass) => ({
  // A renewal cannot start before the term that it follows has ended.
  firstDate: pass.renewedFromId
    ? addDays(ledgers[pass.renewedFromId].pass.expiryDate, 1)
    : addYears(pass.purchaseDate, -1),
  lastDate: getEarlierDate(today, pass.expiryDate),
});

/** The term's months so far, latest first and at most a year of them, with `earlierYearCount` more years. */
export const listPastMonths = (context, pass, earlierYearCount) => {
  const { firstDate, lastDate } = getTickableRange(context, pass);
  const countMonthsFrom = date =>
    Math.max(countWholeMonths(getMonthStart(date), lastDate) + 1, 1);
  const monthCount = Math.min(
    Math.min(countMonthsFrom(pass.purchaseDate), INITIAL_MONTH_COUNT) +
      12 * earlierYearCount,
    countMonthsFrom(firstDate),
  );
  return {
    monthStarts: Array.from({ length: monthCount }, (_, index) =>
      addMonths(getMonthStart(lastDate), -index),
    ),
    hasEarlierMonths: monthCount < countMonthsFrom(firstDate),
  };
};

/** What a cell of the past-visits calendar shows, while `parkId` is the park being ticked. */
export const describePastDay = (
  context,
  pass,
  { date, parkId, tickedParkIds = [] },
) => {
  const { catalog, ledgers } = context;
  const { firstDate, lastDate } = getTickableRange(context, pass);
  const loggedParkIds = listVisitedParkIds(
    listOnDate(ledgers[pass.id].visits, date),
  );
  const isBlocked =
    getAdmission(catalog, { ...pass, purchaseDate: MIN_DATE }, parkId, date)
      .status === 'blocked';
  const holidayName = getHolidayName(date);
  return {
    isDisabled: date < firstDate || date > lastDate,
    isBlocked,
    isHoliday: Boolean(holidayName),
    isLogged: loggedParkIds.length > 0,
    isChecked: tickedParkIds.includes(parkId),
    firstPark: catalog.parks[tickedParkIds[0]],
    secondPark: catalog.parks[tickedParkIds[1]],
    label: [
      formatLongDate(date),
      holidayName,
      isBlocked && 'Blocked out',
      loggedParkIds.length > 0 &&
        `Logged: ${getParkNames(catalog, loggedParkIds)}`,
      getParkNames(catalog, tickedParkIds),
    ]
      .filter(Boolean)
      .join('. '),
  };
};

export const describeHolidays = memoizeByKey(monthStart =>
  joinDetails(
    listDates(monthStart, getMonthEnd(monthStart)).map(getHolidayName),
  ),
);

/** Says how many of the ticked days give someone no visit, or returns ''. */
export const describeSkippedDays = (
  context,
  { holderIds, parkIdsByDate },
  visits,
) => {
  const skips = holderIds.flatMap(holderId => {
    const visitCount = visits.filter(
      visit => getActivityHolderId(context.ledgers, visit) === holderId,
    ).length;
    const skippedCount = Object.keys(parkIdsByDate).length - visitCount;
    const recipient = isHousehold(context)
      ? ` for ${getHolderName(context, holderId)}`
      : '';
    return skippedCount > 0
      ? [formatCount(skippedCount, 'day') + recipient]
      : [];
  });
  const causes = isHousehold(context)
    ? 'logged, blocked or not covered'
    : 'logged or not covered';
  return skips.length > 0 ? `Left out as ${causes}: ${formatList(skips)}.` : '';
};
