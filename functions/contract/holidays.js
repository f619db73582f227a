import { gregorianEaster } from 'date-easter';
import { addDays, getWeekday } from './calendarDates.js';

const MONDAY = 1;
const THURSDAY = 4;

const findWeekdayFrom = (weekday, startDate) =>
  addDays(startDate, (weekday - getWeekday(startDate) + 7) % 7);

const buildHolidays = year => ({
  newYearsDay: { name: 'New Year’s Day', date: `${year}-01-01` },
  martinLutherKingDay: {
    name: 'Martin Luther King Jr. Day',
    date: findWeekdayFrom(MONDAY, `${year}-01-15`),
  },
  presidentsDay: {
    name: 'Presidents’ Day',
    date: findWeekdayFrom(MONDAY, `${year}-02-15`),
  },
  easter: { name: 'Easter', date: gregorianEaster(year).toString() },
  memorialDay: {
    name: 'Memorial Day',
    date: findWeekdayFrom(MONDAY, `${year}-05-25`),
  },
  juneteenth: { name: 'Juneteenth', date: `${year}-06-19` },
  independenceDay: { name: 'Independence Day', date: `${year}-07-04` },
  laborDay: {
    name: 'Labor Day',
    date: findWeekdayFrom(MONDAY, `${year}-09-01`),
  },
  columbusDay: {
    name: 'Columbus Day',
    date: findWeekdayFrom(MONDAY, `${year}-10-08`),
  },
  halloween: { name: 'Halloween', date: `${year}-10-31` },
  veteransDay: { name: 'Veterans Day', date: `${year}-11-11` },
  thanksgiving: {
    name: 'Thanksgiving',
    date: findWeekdayFrom(THURSDAY, `${year}-11-22`),
  },
  christmasEve: { name: 'Christmas Eve', date: `${year}-12-24` },
  christmas: { name: 'Christmas Day', date: `${year}-12-25` },
  newYearsEve: { name: 'New Year’s Eve', date: `${year}-12-31` },
});

const holidaysByYear = new Map();

/** The US holidays of the numeric `year`, as { [key]: { name, date } }. */
export const getHolidays = year => {
  if (!holidaysByYear.has(year)) {
    holidaysByYear.set(year, buildHolidays(year));
  }
  return holidaysByYear.get(year);
};

/** The holiday on `date`, in the user's words, or null. */
export const getHolidayName = date =>
  Object.values(getHolidays(Number(date.slice(0, 4)))).find(
    holiday => holiday.date === date,
  )?.name ?? null;
