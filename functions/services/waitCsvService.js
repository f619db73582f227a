import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, MINUTE_MS } from '../contract/calendarDates.js';
import { CsvError } from '../contract/csvTable.js';
import { readDateColumn } from '../contract/dateParser.js';
import { PARK_COLUMN_NAMES } from '../contract/parkNames.js';
import { getParkDate, getParkTime } from '../contract/parkTime.js';
import { parseTime } from '../contract/timeParser.js';
import { MAX_RIDE_NAME_LENGTH } from './readingService.js';

const COLUMN_NAMES = {
  park: PARK_COLUMN_NAMES,
  ride: ['ride', 'ride id', 'ride name', 'attraction'],
  date: ['date', 'day'],
  time: ['time', 'local time', 'datetime', 'timestamp'],
  minutes: ['minutes', 'wait min', 'wait minutes', 'wait time', 'wait'],
};
const TABLE_FORMAT = {
  columnNames: COLUMN_NAMES,
  requiredColumns: ['park', 'ride', 'time', 'minutes'],
};
const MAX_LISTED_ERRORS = 10;

// Captures the date, the time and the UTC offset, of which only the time is required.
const DATE_TIME_PATTERN =
  /^(?:(.+?)(?:T|,?\s+))??(\d\d?:\d\d[\d:.]*(?:\s*[ap]\.?m\.?)?)\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const SERIAL_NUMBER_PATTERN = /^\d{5}(\.\d+)?$/;
const MINUTES_PATTERN =
  /^([-+]?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?)\s*(?:m|mins?|minutes)?$/i;
const CLOSED_PATTERN = /^(|[-–—]|n\/?a|nan|null|none|closed|down)$/i;

// A spreadsheet's serial number counts days, so its fraction is the time of day.
const splitSerialNumber = serialNumber => {
  const minuteOfDay = Math.round(((serialNumber % 1) * DAY_MS) / MINUTE_MS);
  const timeOfDayMs = Math.min(minuteOfDay * MINUTE_MS, DAY_MS - MINUTE_MS);
  return {
    dateText: String(Math.floor(serialNumber)),
    timeText: new Date(timeOfDayMs).toISOString().slice(11, 16),
  };
};

const splitDateTime = (dateCell, timeCell) => {
  if (SERIAL_NUMBER_PATTERN.test(timeCell)) {
    return splitSerialNumber(Number(timeCell));
  }
  const [, dateText = dateCell, timeText = timeCell, offset] =
    DATE_TIME_PATTERN.exec(timeCell) ?? [];
  return { dateText, timeText, offset };
};

const convertToFloridaTime = (date, time, offset) => {
  if (!offset) {
    return { date, time };
  }
  const timestamp = parseISO(
    `${date}T${time}${offset.replace(/utc|z/i, 'Z')}`,
  ).getTime();
  return Number.isNaN(timestamp)
    ? { error: `"${offset}" is not a UTC offset.` }
    : { date: getParkDate(timestamp), time: getParkTime(timestamp) };
};

/** Returns a number, null for a closed ride, or undefined for unreadable `text`. */
const parseMinutes = text => {
  const match = MINUTES_PATTERN.exec(text);
  if (match) {
    return Number(match[1].replace(',', '.'));
  }
  return CLOSED_PATTERN.test(text) ? null : undefined;
};

const parseRow = (row, dates) => {
  const { park, ride, minutes: minutesText } = row;
  const { dateText, timeText, offset } = splitDateTime(row.date, row.time);
  const { date, error } = dates.get(dateText);
  const time = parseTime(timeText);
  const minutes = parseMinutes(minutesText);
  if (!park || !ride || ride.length > MAX_RIDE_NAME_LENGTH) {
    return {
      error: `Expected a park, and a ride of at most ${MAX_RIDE_NAME_LENGTH} characters.`,
    };
  }
  if (!time) {
    return {
      error: `"${timeText}" is not a date and time such as 2027-01-08 14:30.`,
    };
  }
  if (minutes === undefined) {
    return { error: `"${minutesText}" is not a number of minutes.` };
  }
  return error
    ? { error }
    : { park, ride, minutes, ...convertToFloridaTime(date, time, offset) };
};

// Any date of a file may be the one that shows whether its days or months come first.
const readDates = async (csvFile, onProgress) => {
  const dateTexts = new Set();
  let rowCount = 0;
  await csvFile.readRows(TABLE_FORMAT, rows => {
    rows.forEach(row =>
      dateTexts.add(splitDateTime(row.date, row.time).dateText),
    );
    rowCount += rows.length;
    onProgress?.(`Checking dates: ${rowCount} rows…`);
  });
  return { dates: readDateColumn(dateTexts), rowCount };
};

/**
 * Streams a `csvFile` of openCsvFile to `onRows`, in chunks of { park, ride, date, time,
 * minutes }. After the last chunk, throws a CsvError that lists any unreadable lines.
 */
export const readWaitsCsv = async (csvFile, onRows, onProgress) => {
  const { dates, rowCount } = await readDates(csvFile, onProgress);
  const listedErrors = [];
  let readableRowCount = 0;
  await csvFile.readRows(TABLE_FORMAT, rows => {
    const waits = [];
    for (const row of rows) {
      const wait = parseRow(row, dates);
      if (!wait.error) {
        waits.push(wait);
      } else if (listedErrors.length < MAX_LISTED_ERRORS) {
        listedErrors.push(`Line ${row.line}: ${wait.error}`);
      }
    }
    onRows(waits);
    readableRowCount += waits.length;
    onProgress?.(`Reading: ${readableRowCount} of ${rowCount} rows…`);
  });
  if (listedErrors.length > 0) {
    throw new CsvError(
      [
        `Unreadable rows: ${rowCount - readableRowCount}.`,
        ...listedErrors,
      ].join('\n'),
    );
  }
};
