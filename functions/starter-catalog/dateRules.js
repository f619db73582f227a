import {
  getWeekday,
  isValidDate,
  listDates,
} from '../contract/calendarDates.js';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const expandDayList = rule => {
  const [month, days] = rule.split(': ');
  return days.split(' ').map(day => `${month}-${day.padStart(2, '0')}`);
};

const expandRange = rule => {
  const [range, ...weekdays] = rule.split(' ');
  const [startDate, endDate = startDate] = range.split('..');
  if (!weekdays.every(name => WEEKDAY_NAMES.includes(name))) {
    return [];
  }
  return listDates(startDate, endDate).filter(
    date =>
      weekdays.length === 0 ||
      weekdays.includes(WEEKDAY_NAMES[getWeekday(date)]),
  );
};

const expandDateRule = rule => {
  const dates = rule.includes(': ') ? expandDayList(rule) : expandRange(rule);
  if (dates.length === 0 || !dates.every(isValidDate)) {
    throw new Error(`Invalid date rule "${rule}".`);
  }
  return dates;
};

/**
 * Lists the distinct dates of `rules`, ascending. A rule is a date ('2026-01-19'),
 * days of a month ('2026-01: 5 19'), an inclusive range ('2026-03-14..2026-03-21')
 * or the named weekdays of a range ('2026-09-11..2026-10-31 Fri Sat').
 */
export const expandDateRules = rules =>
  [...new Set(rules.flatMap(expandDateRule))].sort();
