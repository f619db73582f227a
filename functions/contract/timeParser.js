const NAMED_TIMES = new Map([
  ['noon', '12pm'],
  ['midnight', '12am'],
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

const splitTime = text => {
  const compactText = text.toLowerCase().replace(/\s/g, '');
  const match = TIME_PATTERN.exec(NAMED_TIMES.get(compactText) ?? compactText);
  return (
    match && {
      hour: Number(match[1]),
      minuteText: match[2] ?? '00',
      meridiem: match[3],
    }
  );
};

const joinTime = ({ hour, minuteText, meridiem }) => {
  const hourOfDay = toHourOfDay(hour, meridiem);
  return hourOfDay === null
    ? null
    : `${String(hourOfDay).padStart(2, '0')}:${minuteText}`;
};

/** Reads "9am", "5:30 PM", "17:30:00" or "25:00". Returns `HH:MM`, or null. */
export const parseTime = text => {
  const parts = splitTime(text);
  return parts && joinTime(parts);
};

/** For an hour from 1 to 12 without AM or PM, returns both readings as { am, pm }. Otherwise null. */
export const parseAmbiguousTime = text => {
  const parts = splitTime(text);
  if (!parts || parts.meridiem || parts.hour < 1 || parts.hour > 12) {
    return null;
  }
  return {
    am: joinTime({ ...parts, meridiem: 'a' }),
    pm: joinTime({ ...parts, meridiem: 'p' }),
  };
};
