// For each kind of field: `toInput(value, field)` turns a stored value into form input, and
// `fromInput(input, reportError)` turns it back. `reportError` takes a message and, for
// a part of the field, its sub-path. Blank input is undefined; the schema decides if it may be.
// Edits to a kind that `isSet` merge item by item.
import { isValidDate } from '../../functions/contract/calendarDates';
import {
  parseAmbiguousTime,
  parseTime,
} from '../../functions/contract/timeParser';
import { formatTime, WEEKDAY_NAMES } from '../../utils/dateFormats';
import { formatAmount, parseMoney } from '../../utils/money';

export const DATE_MESSAGE =
  'Enter a real date, with its month, day and full year.';
/** A date input's value while it is partly typed or does not exist, such as February 30. */
export const INCOMPLETE_DATE = 'incomplete';
const DEFAULT_HOURS = { open: '09:00', close: '18:00' };

/** Returns { time }, or { error } where `input` is no time or could be two. */
export const readTypedTime = input => {
  // A typed leading zero means 24-hour time.
  if (parseAmbiguousTime(input) && !input.trim().startsWith('0')) {
    return { error: 'Add AM or PM.' };
  }
  const parsedTime = parseTime(input);
  return parsedTime
    ? { time: parsedTime }
    : { error: 'Enter a time such as 9:30 PM.' };
};

const createTextKind = (format, parse) => ({
  toInput: value =>
    value === undefined || value === null ? '' : format(value),
  fromInput: (text, reportError) =>
    text.trim() === '' ? undefined : parse(text, reportError),
});

const text = createTextKind(String, String);

const number = createTextKind(String, input =>
  Number(input.replace(/,(?=\d{3}\b)/g, '')),
);

const money = createTextKind(formatAmount, (input, reportError) => {
  const { cents, error } = parseMoney(input);
  return error ? reportError(error) : cents;
});

const time = createTextKind(formatTime, (input, reportError) => {
  const result = readTypedTime(input);
  return result.error ? reportError(result.error) : result.time;
});

const date = createTextKind(String, (input, reportError) =>
  isValidDate(input) ? input : reportError(DATE_MESSAGE),
);

const list = {
  isSet: true,
  toInput: (items = []) => items,
  fromInput: (items = []) => items,
};

const numberGroup = {
  toInput: (value, { partLabels }) =>
    Object.fromEntries(
      Object.keys(partLabels).map(part => [
        part,
        number.toInput(value?.[part]),
      ]),
    ),
  fromInput: input => {
    const entries = Object.entries(input).map(([part, partText]) => [
      part,
      number.fromInput(partText),
    ]);
    return entries.some(([, value]) => value !== undefined)
      ? Object.fromEntries(entries)
      : undefined;
  },
};

// The form holds it as a numberGroup, keyed by index.
const numberList = {
  ...numberGroup,
  fromInput: input => {
    const numbersByIndex = numberGroup.fromInput(input);
    return numbersByIndex && Object.values(numbersByIndex);
  },
};

const weeklyHours = {
  toInput: (week = WEEKDAY_NAMES.map(() => DEFAULT_HOURS)) =>
    week.map(hours => ({
      isOpen: hours !== null,
      open: time.toInput((hours ?? DEFAULT_HOURS).open),
      close: time.toInput((hours ?? DEFAULT_HOURS).close),
    })),
  fromInput: (week, reportError) =>
    week.map((day, weekday) => {
      const readTime = part =>
        time.fromInput(day[part], message =>
          reportError(message, weekday, part),
        );
      return day.isOpen
        ? { open: readTime('open'), close: readTime('close') }
        : null;
    }),
};

export const FIELD_KINDS = {
  text,
  number,
  money,
  time,
  date,
  numberGroup,
  numberList,
  weeklyHours,
  select: text,
  checkboxes: list,
  chips: {
    ...list,
    fromInput: items => (items.length > 0 ? items : undefined),
  },
  dates: list,
  flag: { toInput: Boolean, fromInput: Boolean },
  names: {
    isSet: true,
    toInput: (names = []) => names.join(', '),
    fromInput: input =>
      input
        .split(',')
        .map(name => name.trim())
        .filter(Boolean),
  },
};
