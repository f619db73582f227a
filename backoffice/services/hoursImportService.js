import { readCsvRows } from '../../functions/contract/csvRows';
import { CsvError } from '../../functions/contract/csvTable';
import { DateOrderSurvey } from '../../functions/contract/dateOrder';
import {
  parseDateCell,
  readFullDate,
} from '../../functions/contract/dateParser';
import {
  findRuleErrors,
  MAX_CHANGE_COUNT,
} from '../../functions/contract/editingRules';
import {
  matchParkId,
  PARK_COLUMN_NAMES,
} from '../../functions/contract/parkNames';
import { getHoursExceptionId } from '../../functions/contract/recordTypes';
import { groupBy, listUnique, memoizeByKey } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { completeHoursChange } from './earlyCloseService';
import { is24HourTime, readHoursCells } from './hoursCellService';
import { getRecordName } from './recordLabels';

const COLUMN_NAMES = {
  park: PARK_COLUMN_NAMES,
  date: ['date', 'day'],
  open: ['open', 'opens', 'opening', 'open time', 'opening time'],
  close: ['close', 'closes', 'closing', 'close time', 'closing time'],
};

// No record's id has a space.
export const SKIPPED_PARK_ID = 'skip rows';

/** The editor's answers: `parkIds` by name, `times` by a time question's key, and the `dateOrder`. */
export const NO_CHOICES = {
  parkIds: new Map(),
  times: new Map(),
  dateOrder: null,
};

const describeUnmatchedPark = (name, parkId) => {
  if (!name) {
    return 'The park is missing.';
  }
  return parkId === SKIPPED_PARK_ID
    ? `“${name}” is set to be skipped.`
    : `Choose which park “${name}” is.`;
};

/** Returns { exception } or { error }, with the `timeQuestions` of readHoursCells. */
const readException = (index, row, { dateOrder, ...timeFormat }) => {
  const { parkId } = row;
  if (!parkId || parkId === SKIPPED_PARK_ID) {
    return { error: describeUnmatchedPark(row.park, parkId) };
  }
  const { date, error: dateError } = readFullDate(row.dateCell, dateOrder);
  if (dateError) {
    return { error: dateError };
  }
  const { hours, error, timeQuestions } = readHoursCells(row, timeFormat);
  const exception = { parkId, date, ...hours };
  return {
    exception,
    timeQuestions,
    error: error ?? findRuleErrors(index, 'hoursExceptions', exception)?.close,
  };
};

const surveyDateOrder = (index, rows, chosenTimes) => {
  const survey = new DateOrderSurvey();
  rows.forEach(row =>
    survey.addCell(row.line, row.dateCell, dateOrder => {
      const { error, timeQuestions = [] } = readException(index, row, {
        dateOrder,
        chosenTimes,
      });
      return !error || timeQuestions.some(({ time }) => !time);
    }),
  );
  return survey.getResult();
};

/** Reads each column's format from the rows that are not refused, and then every row. */
const readExceptions = (index, rows, choices) => {
  const dateFormat = surveyDateOrder(index, rows, choices.times);
  const format = {
    dateOrder: choices.dateOrder ?? dateFormat?.order,
    chosenTimes: choices.times,
  };
  const is24Hour = rows.some(
    row => is24HourTime(row.close) && !readException(index, row, format).error,
  );
  return {
    dateFormat,
    results: rows.map(row => ({
      line: row.line,
      ...readException(index, row, { ...format, is24Hour }),
    })),
  };
};

const listTimeQuestions = results =>
  [
    ...groupBy(
      results.flatMap(({ timeQuestions = [] }) => timeQuestions),
      question => question.key,
    ).values(),
  ].map(questions => ({ ...questions[0], rowCount: questions.length }));

const hasSameHours = (first, second) =>
  Boolean(first.closed) === Boolean(second.closed) &&
  first.open === second.open &&
  first.close === second.close;

const buildPreview = (index, rows, choices) => {
  const parks = [...index.parks.values()];
  const parkNames = listUnique(rows.map(({ park }) => park).filter(Boolean));
  const parkIds = new Map(
    parkNames.map(name => [
      name,
      choices.parkIds.get(name) ?? matchParkId(parks, name),
    ]),
  );
  const getDateCell = memoizeByKey(parseDateCell);
  const { dateFormat, results } = readExceptions(
    index,
    rows.map(row => ({
      ...row,
      parkId: parkIds.get(row.park),
      dateCell: getDateCell(row.date),
    })),
    choices,
  );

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
    dateFormat,
    timeQuestions: listTimeQuestions(results),
    changes,
    rowErrors: rowErrors.sort((first, second) => first.line - second.line),
    unchangedCount: rows.length - changes.length - rowErrors.length,
  };
};

/**
 * Returns { fileError }, or the `changes` that `text` makes, its `rowErrors` ({ line, error }),
 * `unchangedCount`, `parkIds` by the names it uses, its `dateFormat` and its `timeQuestions`.
 */
export const previewHoursImport = (index, text, choices) => {
  try {
    const rows = readCsvRows(text, COLUMN_NAMES);
    return rows.length > MAX_CHANGE_COUNT
      ? {
          fileError: `Import at most ${formatCount(MAX_CHANGE_COUNT, 'row')} at a time.`,
        }
      : buildPreview(index, rows, choices);
  } catch (error) {
    if (error instanceof CsvError) {
      return { fileError: error.message };
    }
    throw error;
  }
};

/** As completeHoursChange, for an import's `changes`. Each question is asked once for all of its days. */
export const completeImportChanges = (workspace, changes, answers) => {
  const results = changes.map(change => ({
    record: change.record,
    ...completeHoursChange(workspace, change, answers),
  }));
  const unanswered = results.filter(result => result.question);
  if (unanswered.length === 0) {
    return { changes: results.flatMap(result => result.changes) };
  }
  const [{ question, record }, ...otherResults] = unanswered;
  const otherDayCount = otherResults.filter(
    result => result.question.id === question.id,
  ).length;
  const dayName = getRecordName(workspace.index, 'hoursExceptions', record);
  const scope =
    otherDayCount > 0
      ? ` Your answer also applies to ${formatCount(otherDayCount, 'more day')}.`
      : '';
  return {
    question: {
      ...question,
      message: `${dayName}: ${question.message}${scope}`,
    },
  };
};
