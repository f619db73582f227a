const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);
const TIME_PATTERN =
  /^(\d\d?)(?:[:.h]?([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)?(?:([ap])\.?(?:m\.?)?)?$/;
// Timetables write the hours after midnight as 24:00 and up, which date-fns rejects.
const MAX_HOUR = 28;

const toHourOfDay = (hour, meridiem) => {
  if (!meridiem) {
    return hour <= MAX_HOUR ? hour % 24 : null;
  }
  const offset = meridiem === 'p' ? 12 : 0;
  return hour >= 1 && hour <= 12 ? (hour % 12) + offset : null;
};

/** Reads "9am", "5:30 PM", "17:30:00" or "25:00". Returns `HH:MM`, or null. */
export const parseTime = text => {
  const compactText = text.toLowerCase().replace(/\s/g, '');
  const match = TIME_PATTERN.exec(NAMED_TIMES.get(compactText) ?? compactText);
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', meridiem] = match;
  const hour = toHourOfDay(Number(hourText), meridiem);
  return hour === null
    ? null
    : `${String(hour).padStart(2, '0')}:${minuteText}`;
};
