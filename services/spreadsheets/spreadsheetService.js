// Reads the cells of a user's spreadsheet.
import { CsvError, readCsvTable } from '../../functions/contract/csvTable';
import { groupDigits, parseMoney } from '../../utils/money';
import { MAX_LOGGED_RECORD_COUNT } from '../records/limitService';
import { RuleError } from '../records/ruleError';
import { unescapeFormula } from './exportService';

// Leaves room for titles, totals and an empty row after each entry.
const MAX_LINE_COUNT = 3 * MAX_LOGGED_RECORD_COUNT;

/** The first header of each column is also its label on screen. */
export const SPREADSHEET_COLUMNS = {
  date: [
    'Date',
    'Visit date',
    'Date visited',
    'Date of visit',
    'Trip date',
    'Visited',
    'Visited on',
    'When',
    'Day',
  ],
  park: [
    'Park',
    'Parks',
    'Park name',
    'Park visited',
    'Parks visited',
    'Theme park',
    'Where',
    'Location',
    'Place',
    'Destination',
  ],
  saving: [
    'Saving',
    'Entry saving',
    'Entry savings',
    'Savings',
    'Saved',
    'Amount saved',
    'Ticket value',
    'Ticket price',
    'Ticket cost',
    'Gate price',
    'Admission',
    'Value',
    'Amount',
    'Ticket',
    'Entry',
    'Worth',
    'Price',
  ],
  parking: [
    'Parking',
    'Parking used',
    'Used parking',
    'Parked',
    'Free parking',
    'Drove',
  ],
  parkingSaving: [
    'Parking saving',
    'Parking savings',
    'Parking saved',
    'Parking value',
    'Parking cost',
    'Parking fee',
  ],
  otherSaving: [
    'Other saving',
    'Other savings',
    'Extra saving',
    'Extra savings',
    'Extras',
    'Discount',
    'Discounts',
  ],
  note: [
    'Note',
    'Notes',
    'Comment',
    'Comments',
    'Memo',
    'Remarks',
    'Description',
    'Details',
  ],
  pass: ['Pass', 'Pass name', 'Passholder', 'Nickname', 'Who', 'Person'],
  tier: ['Tier', 'Pass type'],
  perk: ['Perk', 'Perk used'],
};

const YES_PATTERN =
  /^(y|yes|true|x|1|used|free|standard|preferred|prime|valet|[✓✔✅]\ufe0f?)$/i;
const NO_PATTERN = /^(n|no|false|0)$/i;
const BLANK_PATTERN = /^(|\$?\s*[-–—]|n\/?a|none|null)$/i;
const TOTALS_PATTERN = /^(grand |sub-?)?(totals?|sum)\b|\btotal:?$/i;

const isTotalsRow = (cells, columnIndexes) =>
  TOTALS_PATTERN.test(cells[columnIndexes.date] || cells.find(Boolean));

/** Returns { headers, columnIndexes, rows }, or throws RuleError. */
export const readSpreadsheet = text => {
  let sheet;
  try {
    sheet = readCsvTable(text, SPREADSHEET_COLUMNS, MAX_LINE_COUNT);
  } catch (error) {
    throw error instanceof CsvError ? new RuleError(error.message) : error;
  }
  const rows = sheet.rows.filter(
    ({ cells }) => !isTotalsRow(cells, sheet.columnIndexes),
  );
  if (sheet.isTruncated || rows.length > MAX_LOGGED_RECORD_COUNT) {
    throw new RuleError(
      `This file has too many rows. Gateworth holds at most ${groupDigits(MAX_LOGGED_RECORD_COUNT)} entries in all.`,
    );
  }
  if (rows.length === 0) {
    throw new RuleError('This file has no rows to import.');
  }
  return { ...sheet, rows };
};

/** Returns each column's text, or '' where the sheet lacks the column. */
export const readCells = (cells, columnIndexes) => {
  const texts = {};
  Object.keys(SPREADSHEET_COLUMNS).forEach(column => {
    texts[column] = unescapeFormula(cells[columnIndexes[column]] ?? '');
  });
  return texts;
};

export const quoteCell = text =>
  `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;

/** Returns cents, or null for a blank cell. */
export const readAmountCell = (texts, column) => {
  if (BLANK_PATTERN.test(texts[column])) {
    return null;
  }
  const { cents, error } = parseMoney(texts[column]);
  if (error) {
    throw new RuleError(
      `${SPREADSHEET_COLUMNS[column][0]} ${quoteCell(texts[column])}: ${error}`,
    );
  }
  return cents;
};

/** The parking column holds yes, no or the fee. `cents` is a stated saving, or null. */
export const readParkingCells = texts => {
  if (NO_PATTERN.test(texts.parking)) {
    return { isUsed: false };
  }
  if (YES_PATTERN.test(texts.parking)) {
    return { isUsed: true, cents: readAmountCell(texts, 'parkingSaving') };
  }
  const feeCents = readAmountCell(texts, 'parking');
  const cents = readAmountCell(texts, 'parkingSaving');
  return { isUsed: feeCents > 0 || cents > 0, cents, feeCents };
};

/** The choices for correcting a column: its header or, without one, its first cell. */
export const listColumnOptions = ({ headers, rows }) =>
  (headers.length > 0 ? headers : rows[0].cells)
    .slice(0, 100)
    .map((text, index) => ({
      value: String(index),
      label: text.slice(0, 40) || `Column ${index + 1}`,
    }));
