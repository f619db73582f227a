import { readCsvRows } from '../../functions/contract/csvRows';
import { CsvError } from '../../functions/contract/csvTable';
import { readDateColumn } from '../../functions/contract/dateParser';
import {
  findRuleErrors,
  MAX_CHANGE_COUNT,
} from '../../functions/contract/editingRules';
import {
  matchParkId,
  PARK_COLUMN_NAMES,
} from '../../functions/contract/parkNames';
import { getHoursExceptionId } from '../../functions/contract/recordTypes';
import { parseTime } from '../../functions/contract/timeParser';
import { groupBy, listUnique } from '../../utils/collections';
import { formatCount } from '../../utils/text';

const COLUMN_NAMES = {
  park: PARK_COLUMN_NAMES,
  date: ['date', 'day'],
  open: ['open', 'opens', 'opening', 'open time', 'opening time'],
  close: ['close', 'closes', 'closing', 'close time', 'closing time'],
};

const BLANK_CELL_PATTERN = /^[-–—]*$/;
// Without AM or PM: an hour from 1 to 12, and an hour that only a 24-hour clock writes.
const AMBIGUOUS_TIME_PATTERN = /^([1-9]|1[0-2])([:.]\d\d)*$/;
const TIME_24_HOUR_PATTERN = /^(0\d?|1[3-9]|2\d)([:.]\d\d)*$/;

const readHours = (row, is24Hour) => {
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
  const badCell = cells.find(cell => !parseTime(cell));
  if (badCell) {
    return { error: `“${badCell}” is not a time.` };
  }
  return !is24Hour && AMBIGUOUS_TIME_PATTERN.test(row.close)
    ? { error: `Add AM or PM to the closing time “${row.close}”.` }
    : { hours: { open: parseTime(row.open), close: parseTime(row.close) } };
};

const readException = (index, row, { parkIds, dates, is24Hour }) => {
  const parkId = parkIds.get(row.park);
  if (!parkId) {
    return {
      error: row.park
        ? `Choose which park “${row.park}” is.`
        : 'The park is missing.',
    };
  }
  const { date, error: dateError } = dates.get(row.date);
  const { hours, error: hoursError } = readHours(row, is24Hour);
  if (dateError || hoursError) {
    return { error: dateError ?? hoursError };
  }
  const exception = { parkId, date, ...hours };
  return {
    exception,
    error: findRuleErrors(index, 'hoursExceptions', exception)?.close,
  };
};

const hasSameHours = (first, second) =>
  Boolean(first.closed) === Boolean(second.closed) &&
  first.open === second.open &&
  first.close === second.close;

const buildPreview = (index, rows, chosenParkIds) => {
  const parks = [...index.parks.values()];
  const parkNames = listUnique(rows.map(({ park }) => park).filter(Boolean));
  const parkIds = new Map(
    parkNames.map(name => [
      name,
      chosenParkIds.get(name) ?? matchParkId(parks, name),
    ]),
  );
  const dates = readDateColumn(rows.map(({ date }) => date));
  const is24Hour = rows.some(({ close }) => TIME_24_HOUR_PATTERN.test(close));
  const results = rows.map(row => ({
    line: row.line,
    ...readException(index, row, { parkIds, dates, is24Hour }),
  }));

  const rowErrors = results.filter(({ error }) => error);
  const changes = [];
  const resultsById = groupBy(
    results.filter(({ error }) => !error),
    ({ exception }) => getHoursExceptionId(exception),
  );
  resultsById.forEach((dayResults, id) => {
    const [{ exception }] = dayResults;
    const storedException = index.hoursExceptions.get(id) ?? { version: 0 };
    if (dayResults.some(other => !hasSameHours(other.exception, exception))) {
      rowErrors.push(
        ...dayResults.map(({ line }) => ({
          line,
          error: 'Another row gives this park different hours that day.',
        })),
      );
    } else if (!hasSameHours(storedException, exception)) {
      changes.push({
        type: 'hoursExceptions',
        record: exception,
        baseVersion: storedException.version,
      });
    }
  });
  return {
    parkIds,
    changes,
    rowErrors: rowErrors.sort((first, second) => first.line - second.line),
    unchangedCount: rows.length - changes.length - rowErrors.length,
  };
};

/**
 * Returns { fileError }, or the `changes` that `text` makes, its `rowErrors` ({ line, error }),
 * `unchangedCount`, and `parkIds` by the names it uses. `chosenParkIds` overrides those matches.
 */
export const previewHoursImport = (index, text, chosenParkIds) => {
  try {
    const rows = readCsvRows(text, COLUMN_NAMES);
    return rows.length > MAX_CHANGE_COUNT
      ? {
          fileError: `Import at most ${formatCount(MAX_CHANGE_COUNT, 'row')} at a time.`,
        }
      : buildPreview(index, rows, chosenParkIds);
  } catch (error) {
    if (error instanceof CsvError) {
      return { fileError: error.message };
    }
    throw error;
  }
};
