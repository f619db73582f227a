// Reads the open and close cells of an imported row.
import {
  parseAmbiguousTime,
  parseTime,
} from '../../functions/contract/timeParser';

const BLANK_CELL_PATTERN = /^[-–—]*$/;
// An earlier open without AM or PM may well be an afternoon or an evening.
const EARLIEST_USUAL_OPEN = '07:00';
const EARLY_MORNING_24_HOUR_PATTERN = /^0[1-4]/;

/** True for a time that only a 24-hour clock writes. */
export const is24HourTime = text =>
  /^[\d:.]+$/.test(text) && !parseAmbiguousTime(text);

const needsMeridiem = (column, text, is24Hour) => {
  if (!parseAmbiguousTime(text)) {
    return false;
  }
  return column === 'open'
    ? parseTime(text) < EARLIEST_USUAL_OPEN
    : !(is24Hour && EARLY_MORNING_24_HOUR_PATTERN.test(text));
};

/**
 * @typedef {object} TimeQuestion A time that could be AM or PM, asked once for its column.
 * @property {string} key
 * @property {'open' | 'close'} column
 * @property {string} text
 * @property {number} line
 * @property {{ am: string, pm: string }} readings
 * @property {string} [time] The editor's answer.
 */

/** @returns {TimeQuestion} */
const createTimeQuestion = (row, column, chosenTimes) => {
  const readings = parseAmbiguousTime(row[column]);
  const key = `${column} ${readings.am}`;
  return {
    key,
    column,
    text: row[column],
    line: row.line,
    readings,
    time: chosenTimes.get(key),
  };
};

/** Returns { hours } or { error }, and the row's `timeQuestions`, answered or not. */
export const readHoursCells = (row, { is24Hour, chosenTimes }) => {
  const cells = [row.open, row.close].filter(
    cell => !BLANK_CELL_PATTERN.test(cell),
  );
  if (
    cells.length > 0 &&
    cells.every(cell => cell.toLowerCase() === 'closed')
  ) {
    return { hours: { closed: true } };
  }
  if (cells.length < 2) {
    return { error: 'Give both times, or “closed”.' };
  }
  const invalidCell = cells.find(cell => !parseTime(cell));
  if (invalidCell) {
    return { error: `“${invalidCell}” is not a time.` };
  }
  const timeQuestions = ['open', 'close']
    .filter(column => needsMeridiem(column, row[column], is24Hour))
    .map(column => createTimeQuestion(row, column, chosenTimes));
  const unansweredQuestion = timeQuestions.find(({ time }) => !time);
  if (unansweredQuestion) {
    return {
      timeQuestions,
      error: `Choose AM or PM for “${unansweredQuestion.text}”.`,
    };
  }
  const readTime = column =>
    timeQuestions.find(question => question.column === column)?.time ??
    parseTime(row[column]);
  return {
    timeQuestions,
    hours: { open: readTime('open'), close: readTime('close') },
  };
};
