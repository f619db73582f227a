import readXlsxFile from 'read-excel-file/universal';
import { toUtcDate } from '../../functions/contract/calendarDates';
import { runInSteps, waitForDelay } from '../../utils/tasks';
import { RuleError } from '../records/ruleError';
import { assertRowCount } from './spreadsheetLimits';
import {
  createWorkbookBatches,
  isWorkbookPath,
  splitSharedStrings,
} from './workbookBatchService';
import { unzipParts } from './zipService';

// What a spreadsheet app shows. Further digits are floating-point error.
const SIGNIFICANT_DIGITS = 15;
const UNREADABLE_MESSAGE =
  'This file can’t be read as a workbook. In your spreadsheet app, save it as Excel (.xlsx) or CSV and try again.';

const formatCell = value => {
  if (value instanceof Date) {
    return Number.isNaN(value.getTime()) ? '' : toUtcDate(value);
  }
  return typeof value === 'number'
    ? String(Number(value.toPrecision(SIGNIFICANT_DIGITS)))
    : String(value ?? '');
};

const readWorksheets = async bytes => {
  const parts = await runInSteps(unzipParts(bytes, isWorkbookPath));
  if (!parts.has('xl/workbook.xml')) {
    throw new RuleError(UNREADABLE_MESSAGE);
  }
  const sharedStrings = await runInSteps(splitSharedStrings(parts));
  const worksheets = [];
  let rowCount = 0;
  for (const batch of createWorkbookBatches(parts, sharedStrings)) {
    const results = await readXlsxFile(batch.bytes);
    // A chart's tab has no data.
    results.forEach(({ sheet: name, data = [] }, worksheetIndex) => {
      const rows = data
        .map((values, index) => ({
          line: batch.rowNumbers[index],
          cells: values.map(formatCell),
        }))
        .filter(({ cells }) => cells.some(Boolean));
      worksheets[worksheetIndex] ??= { name, rows: [] };
      rows.forEach(row => worksheets[worksheetIndex].rows.push(row));
      rowCount += rows.length;
    });
    assertRowCount(rowCount);
    await waitForDelay(0);
  }
  return worksheets;
};

/** Resolves each worksheet as { name, rows }, with its non-empty rows as { line, cells }. Rejects with RuleError. */
export const readWorkbook = bytes =>
  readWorksheets(bytes).catch(error => {
    // The libraries throw errors of many types for a damaged file.
    throw error instanceof RuleError
      ? error
      : new RuleError(UNREADABLE_MESSAGE);
  });
