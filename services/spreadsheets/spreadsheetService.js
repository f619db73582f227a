// Turns the bytes of a CSV file or a workbook into tables of text.
import { readCsvChunks } from '../../functions/contract/csvChunks';
import {
  CsvError,
  findHeaderRow,
  HEADER_SEARCH_ROWS,
} from '../../functions/contract/csvTable';
import { decodeText } from '../../functions/contract/textDecoding';
import { sortBy } from '../../utils/collections';
import { forEachInSteps, runInSteps } from '../../utils/tasks';
import { RuleError } from '../records/ruleError';
import { COLUMN_NAMES } from './columnNames';
import { hasRequiredRoles, inferColumns } from './columnService';
import {
  assertColumnCount,
  assertLineCount,
  assertRowCount,
} from './spreadsheetLimits';
import { readWorkbook } from './workbookService';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const TOTALS_PATTERN = /^(grand |sub-?)?(totals?|sum)\b|\btotal:?$/i;
// A template's unused rows still have unticked checkboxes, and formulas that give zero.
const UNUSED_CELL_PATTERN = /^([-$0.,\s]*|false)$/i;
const UNKNOWN_FORMAT_MESSAGE =
  'Gateworth can’t read this kind of file. In your spreadsheet app, save it as Excel (.xlsx) or CSV (UTF-8), with no password, and try again.';

/**
 * @typedef {object} Row
 * @property {number} line Its line in a CSV file, or its number in a worksheet.
 * @property {string[]} cells
 * @property {number} [cellCount] In a CSV file, its cells including empty ones at its end.
 * @property {boolean} [hasStrayQuote]
 */

/**
 * @typedef {object} Table A CSV file, or one worksheet of a workbook.
 * @property {string} [name] The worksheet's name.
 * @property {string[]} headers Empty where no row names the columns.
 * @property {Column[]} columns
 * @property {Row[]} rows Without titles, totals and empty rows.
 */

const dropEmptyEnd = cells => {
  let length = cells.length;
  while (length > 0 && !cells[length - 1]) {
    length -= 1;
  }
  assertColumnCount(length);
  return cells.slice(0, length);
};

/** A generator. @returns {Table} */
function* createTable({ name, headers, rows: allRows }) {
  const { date: dateIndex } =
    findHeaderRow([{ cells: headers }], COLUMN_NAMES)?.columnIndexes ?? {};
  const isTotal = cells =>
    TOTALS_PATTERN.test(cells[dateIndex] || cells.find(Boolean));
  // Files that were joined repeat their header row.
  const isHeader = cells =>
    cells.every((cell, index) => cell === headers[index]);
  const isUnused = cells => cells.every(cell => UNUSED_CELL_PATTERN.test(cell));
  const rows = [];
  yield* forEachInSteps(allRows, row => {
    if (!isTotal(row.cells) && !isHeader(row.cells) && !isUnused(row.cells)) {
      rows.push(row);
    }
  });
  yield;
  return {
    name,
    headers,
    rows,
    columns: inferColumns(dropEmptyEnd(headers), rows),
  };
}

const decodeCsv = bytes => {
  try {
    const text = decodeText(bytes);
    if (!text.includes('\0')) {
      return text;
    }
  } catch (error) {
    if (!(error instanceof RangeError)) {
      throw error;
    }
  }
  throw new RuleError(UNKNOWN_FORMAT_MESSAGE);
};

function* readCsvTables(bytes) {
  const text = decodeCsv(bytes);
  const rows = [];
  let headers;
  yield;
  try {
    for (const chunk of readCsvChunks(text, COLUMN_NAMES)) {
      ({ headers } = chunk);
      chunk.rows.forEach(row =>
        rows.push({
          ...row,
          cells: dropEmptyEnd(row.cells),
          cellCount: row.cells.length,
        }),
      );
      assertRowCount(rows.length);
      assertLineCount(chunk.nextLine - 1);
      yield;
    }
  } catch (error) {
    throw error instanceof CsvError ? new RuleError(error.message) : error;
  }
  return [yield* createTable({ headers, rows })];
}

function* createWorksheetTables(worksheets) {
  const tables = [];
  for (const { name, rows } of worksheets) {
    const headerRow = findHeaderRow(
      rows.slice(0, HEADER_SEARCH_ROWS),
      COLUMN_NAMES,
    ) ?? { line: 0, cells: [] };
    tables.push(
      yield* createTable({
        name,
        headers: headerRow.cells,
        rows: rows.filter(row => row.line > headerRow.line),
      }),
    );
  }
  return tables;
}

/** Resolves the Tables that have rows, those with a date and a park first. Rejects with RuleError. */
export const readSpreadsheet = async bytes => {
  const isWorkbook = ZIP_SIGNATURE.every(
    (byte, index) => bytes[index] === byte,
  );
  const allTables = await runInSteps(
    isWorkbook
      ? createWorksheetTables(await readWorkbook(bytes))
      : readCsvTables(bytes),
  );
  const tables = allTables.filter(table => table.rows.length > 0);
  if (tables.length === 0) {
    throw new RuleError('This file has no rows to import.');
  }
  return sortBy(tables, table => !hasRequiredRoles(table.columns));
};
