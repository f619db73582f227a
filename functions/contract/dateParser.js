import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { toDate } from 'date-fns/toDate';
import { addDays, fromLocalDate, isValidDate } from './calendarDates.js';

const SPREADSHEET_EPOCH = '1899-12-30';
// date-fns reads a two-digit year as the one nearest to this date: 2000 to 2099.
const REFERENCE_DATE = new Date(2050, 0, 1);
// The default context is an arrow function, which date-fns mistakes for a constructor in some Hermes versions.
const PARSE_OPTIONS = { in: toDate };
const NUMERIC_PATTERN = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
const YEARLESS_PATTERN = /^(\d\d? (\d\d?|[a-z]+)|[a-z]+ \d\d?)$/;
// In "June 24-26" and "6/24-26", the last number is a day and not a year.
const DAY_RANGE_PATTERN = /([a-z]\.? |\/)\d\d? ?[-–&+] ?\d\d?$/i;
// A leap year, so that February 29 parses without a year of its own.
const PLACEHOLDER_YEAR = '2000';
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
  const localDate = parse(
    text,
    getFormat(text, isDayFirst),
    REFERENCE_DATE,
    PARSE_OPTIONS,
  );
  return isValid(localDate) ? fromLocalDate(localDate) : null;
};

const parseValidDate = (text, isDayFirst) => {
  const date = parseNormalizedDate(text, isDayFirst);
  return isValidDate(date) ? date : null;
};

/**
 * @typedef {object} DateCell The dates that a text can mean.
 * @property {string} text
 * @property {string | null} monthFirst The date where the month comes first, if that is valid.
 * @property {string | null} dayFirst Equal to `monthFirst` where the order makes no difference.
 * @property {boolean} hasYear Where false, the dates have a placeholder year.
 */

/** @returns {DateCell} */
export const parseDateCell = text => {
  if (isValidDate(text)) {
    return { text, monthFirst: text, dayFirst: text, hasYear: true };
  }
  const normalizedText = DAY_RANGE_PATTERN.test(text)
    ? ''
    : normalizeDateText(text);
  const hasYear = !YEARLESS_PATTERN.test(normalizedText);
  const fullText = hasYear
    ? normalizedText
    : `${normalizedText} ${PLACEHOLDER_YEAR}`;
  const monthFirst = parseValidDate(fullText, false);
  const dayFirst = NUMERIC_PATTERN.test(fullText)
    ? parseValidDate(fullText, true)
    : monthFirst;
  return {
    text: text.slice(0, MAX_TEXT_LENGTH),
    monthFirst,
    dayFirst,
    hasYear,
  };
};

/** 'monthFirst' or 'dayFirst' where the cell is a date in that order only, else null. */
export const getRequiredOrder = ({ monthFirst, dayFirst }) => {
  if (Boolean(monthFirst) === Boolean(dayFirst)) {
    return null;
  }
  return monthFirst ? 'monthFirst' : 'dayFirst';
};

const describeInvalidDate = ({ text }) =>
  text
    ? `“${text}” is not a date with a day, month and year.`
    : 'The date is missing.';

/**
 * Returns { date } or { error }. `order` is 'monthFirst', 'dayFirst', or null while undecided.
 * A cell without a year keeps its placeholder year.
 */
export const applyDateOrder = (cell, order) => {
  if (!cell.monthFirst && !cell.dayFirst) {
    return { error: describeInvalidDate(cell) };
  }
  if (cell.monthFirst === cell.dayFirst) {
    return { date: cell.monthFirst };
  }
  if (!order) {
    return { error: 'Choose whether the month or the day comes first.' };
  }
  return cell[order]
    ? { date: cell[order] }
    : {
        error: `“${cell.text}” is not a date when the ${order === 'dayFirst' ? 'day' : 'month'} comes first.`,
      };
};

/** As applyDateOrder, but a cell without a year is an error. */
export const readFullDate = (cell, order) =>
  cell.hasYear
    ? applyDateOrder(cell, order)
    : { error: describeInvalidDate(cell) };

/**
 * Reads all of one file's date cells where no one can be asked. Returns a Map from each text
 * to { date } or { error }. The month comes first unless another date shows otherwise.
 */
export const readDateColumn = texts => {
  const distinctTexts = [...new Set(texts)];
  const cells = distinctTexts.map(parseDateCell);
  const orders = new Set(
    cells.filter(cell => cell.hasYear).map(getRequiredOrder),
  );
  const fileOrder = orders.has('dayFirst') ? 'dayFirst' : 'monthFirst';
  const isMixed = orders.has('dayFirst') && orders.has('monthFirst');

  const readCell = cell => {
    const requiredOrder = getRequiredOrder(cell);
    const isAmbiguous =
      cell.hasYear && !requiredOrder && cell.monthFirst !== cell.dayFirst;
    return isAmbiguous && isMixed
      ? {
          error: `“${cell.text}” could be two dates, as this file puts the day first in some and the month first in others.`,
        }
      : readFullDate(cell, requiredOrder ?? fileOrder);
  };
  return new Map(
    distinctTexts.map((text, index) => [text, readCell(cells[index])]),
  );
};
