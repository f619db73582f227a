import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { addDays, fromLocalDate, isValidDate } from './calendarDates.js';

const SPREADSHEET_EPOCH = '1899-12-30';
// date-fns reads a two-digit year as the one nearest to this date: 2000 to 2099.
const REFERENCE_DATE = new Date(2050, 0, 1);
const NUMERIC_PATTERN = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
const MAX_TEXT_LENGTH = 60;

// Leaves the day, month and year, separated by single spaces.
const normalizeDateText = text =>
  text
    .slice(0, MAX_TEXT_LENGTH)
    .toLowerCase()
    .replace(/(t|\s+at\s+|\s+)\d\d?:\d\d.*$/, '')
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/sept\b/, 'sep')
    .match(/\d+|[a-z]+/g)
    ?.join(' ') ?? '';

const getFormat = (text, isDayFirst) => {
  const month = /[a-z]/.test(text) ? 'MMMM' : 'M';
  const year = /\d{4}$/.test(text) ? 'yyyy' : 'yy';
  if (/^\d{8}$/.test(text)) {
    return 'yyyyMMdd';
  }
  if (/^\d{4} /.test(text)) {
    return `yyyy ${month} d`;
  }
  const startsWithDay = month === 'M' ? isDayFirst : /^\d/.test(text);
  return startsWithDay ? `d ${month} ${year}` : `${month} d ${year}`;
};

const parseNormalizedDate = (text, isDayFirst) => {
  if (/^\d{5}$/.test(text)) {
    return addDays(SPREADSHEET_EPOCH, Number(text));
  }
  const localDate = parse(text, getFormat(text, isDayFirst), REFERENCE_DATE);
  return isValid(localDate) ? fromLocalDate(localDate) : null;
};

/** 'day' or 'month' where the text shows which comes first, else 'ambiguous' or null. */
const getLeadingField = text => {
  const match = NUMERIC_PATTERN.exec(text);
  if (!match || Number(match[1]) === Number(match[2])) {
    return null;
  }
  if (Number(match[1]) > 12) {
    return parseNormalizedDate(text, true) ? 'day' : null;
  }
  if (Number(match[2]) > 12) {
    return parseNormalizedDate(text, false) ? 'month' : null;
  }
  return 'ambiguous';
};

const readDate = (text, leadingFields) => {
  const normalizedText = normalizeDateText(text);
  const leadingField = getLeadingField(normalizedText);
  const followsDayFirstDates =
    leadingField === 'ambiguous' && leadingFields.has('day');
  if (followsDayFirstDates && leadingFields.has('month')) {
    return {
      error: `“${text}” could be two dates, as this file puts the day first in some and the month first in others.`,
    };
  }
  const date = parseNormalizedDate(
    normalizedText,
    leadingField === 'day' || followsDayFirstDates,
  );
  if (isValidDate(date)) {
    return { date };
  }
  return {
    error: text
      ? `“${text.slice(0, MAX_TEXT_LENGTH)}” is not a date with a day, month and year.`
      : 'The date is missing.',
  };
};

/**
 * Reads all of one file's date cells. Returns a Map from each text to { date }
 * or { error }. The month comes first unless another date shows otherwise.
 */
export const readDateColumn = texts => {
  const distinctTexts = [...new Set(texts)];
  const leadingFields = new Set(
    distinctTexts.map(text => getLeadingField(normalizeDateText(text))),
  );
  return new Map(
    distinctTexts.map(text => [
      text,
      isValidDate(text) ? { date: text } : readDate(text, leadingFields),
    ]),
  );
};
