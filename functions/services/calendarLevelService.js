// What the calendar alone says about a day's crowds, in points of an editor's scale. Pure.
import { addDays, getWeekday, listDates } from '../contract/calendarDates.js';
import { getHolidays } from '../contract/holidays.js';

const DAYS_PER_MONTH = 365 / 12;

// The offsets are in days from the holiday. docs/crowds.md gives the figures' source.
const HOLIDAY_PERIODS = [
  { holiday: 'newYearsDay', offsets: [0, 4], points: 30 },
  { holiday: 'martinLutherKingDay', offsets: [-2, 0], points: 30 },
  { holiday: 'presidentsDay', offsets: [-3, 1], points: 35 },
  { holiday: 'easter', offsets: [-7, 4], points: 25 },
  { holiday: 'memorialDay', offsets: [-2, 0], points: 25 },
  { holiday: 'laborDay', offsets: [-2, 0], points: 35 },
  { holiday: 'columbusDay', offsets: [-3, 1], points: 25 },
  { holiday: 'veteransDay', offsets: [-1, 1], points: 20 },
  { holiday: 'thanksgiving', offsets: [-4, 2], points: 40 },
  { holiday: 'christmas', offsets: [-6, 0], points: 30 },
  { holiday: 'christmas', offsets: [1, 6], points: 60 },
];

const getMonthIndex = date => Number(date.slice(5, 7)) - 1;

const buildHolidayPoints = year => {
  const pointsByDate = new Map();
  const meansByMonth = Array(12).fill(0);
  for (const { holiday, offsets, points } of HOLIDAY_PERIODS) {
    const [startDate, endDate] = offsets.map(offset =>
      addDays(getHolidays(year)[holiday].date, offset),
    );
    for (const date of listDates(startDate, endDate)) {
      pointsByDate.set(date, points);
      meansByMonth[getMonthIndex(date)] += points / DAYS_PER_MONTH;
    }
  }
  return { pointsByDate, meansByMonth };
};

const holidayPointsByYear = new Map();

const getHolidayPoints = year => {
  if (!holidayPointsByYear.has(year)) {
    holidayPointsByYear.set(year, buildHolidayPoints(year));
  }
  return holidayPointsByYear.get(year);
};

/** Only the differences between one park's dates are meaningful. */
export const getCalendarLevel = ({ monthLevels, weekdayLevels }, date) => {
  const { pointsByDate, meansByMonth } = getHolidayPoints(
    Number(date.slice(0, 4)),
  );
  const monthIndex = getMonthIndex(date);
  // A month's level is an average that already includes its holidays.
  const monthLevel = monthLevels
    ? monthLevels[monthIndex] - meansByMonth[monthIndex]
    : 0;
  return (
    monthLevel +
    (weekdayLevels?.[getWeekday(date)] ?? 0) +
    (pointsByDate.get(date) ?? 0)
  );
};
