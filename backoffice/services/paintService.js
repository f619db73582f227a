import {
  addMonths,
  getEarlierDate,
  getLaterDate,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  listDates,
} from '../../functions/contract/calendarDates';
import { listUnique } from '../../utils/collections';

/** Adds `targetDates` to `dates`, or removes them. The result is sorted. */
export const paintDates = (dates, targetDates, isPainted) =>
  (isPainted
    ? listUnique([...dates, ...targetDates])
    : dates.filter(date => !targetDates.includes(date))
  ).sort();

/** The dates on `weekdays` between two dates given in either order, inclusive. */
export const listRangeDates = (firstDate, secondDate, weekdays) =>
  listDates(
    getEarlierDate(firstDate, secondDate),
    getLaterDate(firstDate, secondDate),
  ).filter(date => weekdays.includes(getWeekday(date)));

/** The dates of `date`'s month that share its weekday. */
export const listWeekdayDates = date =>
  listRangeDates(getMonthStart(date), getMonthEnd(date), [getWeekday(date)]);

/** Where a calendar of sorted `dates` opens: the next of them, else the last, else today. */
export const chooseInitialDate = (dates, today) =>
  dates.find(date => date >= today) ?? dates.at(-1) ?? today;

/** Where twelve months of sorted `dates` begin: at the first, unless the initial date would then be hidden. */
export const chooseYearStart = (dates, today) => {
  const firstMonth = getMonthStart(dates[0] ?? today);
  const initialDate = chooseInitialDate(dates, today);
  return initialDate < addMonths(firstMonth, 12)
    ? firstMonth
    : getMonthStart(initialDate);
};
