import { assertWritable } from '../services/passes/subscriptionService';
import { assertWithinLimits } from '../services/records/ledgerService';
import { RuleError } from '../services/records/ruleError';
import { serializeHistory } from '../services/spreadsheets/exportService';
import { SpreadsheetImport } from '../services/spreadsheets/importService';
import { readSpreadsheet } from '../services/spreadsheets/spreadsheetService';
import { waitForDelay } from '../utils/tasks';
import { commitRecords, createRecordId } from './commitThunks';
import { pickAndParseFile, shareText } from './fileThunks';
import { selectContext, selectHasCatalog, selectLedgers } from './selectors';

const IMPORT_BATCH_SIZE = 1000;

export const shareHistory = () => (dispatch, getState) =>
  dispatch(
    shareText('history', 'csv', serializeHistory(selectContext(getState()))),
  );

export const pickSpreadsheet = () => async (dispatch, getState) => {
  if (Object.keys(selectLedgers(getState())).length === 0) {
    throw new RuleError('Add your pass first, then import its visits.');
  }
  if (!selectHasCatalog(getState())) {
    throw new RuleError(
      'Connect once so that Gateworth can load the parks, then import.',
    );
  }
  return dispatch(pickAndParseFile(readSpreadsheet));
};

/**
 * Computes what importing `sheet` would add, in batches so that the screen can
 * render `onProgress(fraction)`. Resolves null once `signal` is aborted.
 */
export const previewImport =
  (sheet, { onProgress, signal } = {}) =>
  async (_dispatch, getState) => {
    const context = selectContext(getState());
    const sheetImport = new SpreadsheetImport(context, sheet);
    for (
      let rowIndex = 0;
      rowIndex < sheet.rows.length;
      rowIndex += IMPORT_BATCH_SIZE
    ) {
      if (rowIndex > 0) {
        onProgress?.(rowIndex / sheet.rows.length);
        await waitForDelay(0);
      }
      if (signal?.aborted) {
        return null;
      }
      sheet.rows
        .slice(rowIndex, rowIndex + IMPORT_BATCH_SIZE)
        .forEach(row => sheetImport.addRow(row, createRecordId()));
      assertWithinLimits(Object.values(sheetImport.ledgers));
    }
    return {
      entries: sheetImport.entries,
      skippedRows: sheetImport.skippedRows,
      sourceLedgers: context.ledgers,
      changedLedgers: sheetImport.getChangedLedgers(),
    };
  };

export const commitImport = ({ sourceLedgers, changedLedgers }) =>
  commitRecords(context => {
    if (context.ledgers !== sourceLedgers) {
      throw new RuleError(
        'Your passes changed since this preview. Choose the file again.',
      );
    }
    Object.values(changedLedgers).forEach(({ pass }) =>
      assertWritable(context, pass),
    );
    return { ledgers: { ...context.ledgers, ...changedLedgers } };
  });
