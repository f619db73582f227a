// Finds a date, with or without its year, among the words of a search.
import { MONTH_NAMES } from '../../utils/dateFormats';

const MONTH_PREFIXES = MONTH_NAMES.map(name => name.slice(0, 3).toLowerCase());

const MONTH_NAME = `(?<monthPrefix>${MONTH_PREFIXES.join('|')})[a-z]*\\.?`;
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';
const OPTIONAL_YEAR = '(?:,? +(?<year>\\d{4}))?';

const DATE_PATTERNS = [
  '(?<year>\\d{4})[-/](?<month>\\d\\d?)(?:[-/](?<day>\\d\\d?))?',
  '(?<month>\\d\\d?)[-/.](?<day>\\d\\d?)(?:[-/.](?<year>\\d{4}|\\d\\d))?',
  `${MONTH_NAME} *${DAY}${OPTIONAL_YEAR}`,
  `${DAY} +${MONTH_NAME}${OPTIONAL_YEAR}`,
].map(pattern => new RegExp(`\\b${pattern}\\b`, 'i'));

const readDateParts = ({ year, month, monthPrefix, day }) => {
  const parts = {
    year: year && Number(year.padStart(4, '20')),
    month: monthPrefix
      ? MONTH_PREFIXES.indexOf(monthPrefix.toLowerCase()) + 1
      : Number(month),
    day: day && Number(day),
  };
  return parts.month > 12
    ? { ...parts, month: parts.day, day: parts.month }
    : parts;
};

/** Returns `matchesDate(date)`, true for any date if `query` names none, and the `otherText` of the query. */
export const parseDateQuery = query => {
  const match = DATE_PATTERNS.map(pattern => pattern.exec(query)).find(Boolean);
  if (!match) {
    return { otherText: query, matchesDate: () => true };
  }
  const { year, month, day } = readDateParts(match.groups);
  const expectedParts = [year, month, day];
  return {
    otherText: query.replace(match[0], ' '),
    matchesDate: date =>
      date
        .split('-')
        .map(Number)
        .every(
          (part, partIndex) => part === (expectedParts[partIndex] ?? part),
        ),
  };
};
