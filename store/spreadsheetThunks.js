import { requireWritableLedger } from '../services/passes/subscriptionService';
import { listActivities } from '../services/records/activityService';
import { assertWithinLimits } from '../services/records/limitService';
import { RuleError } from '../services/records/ruleError';
import { serializeHistory } from '../services/spreadsheets/exportService';
import { SpreadsheetImport } from '../services/spreadsheets/importService';
import { readSpreadsheet } from '../services/spreadsheets/spreadsheetService';
import { revalueChangedDays } from '../services/visits/dayValueService';
import { indexById } from '../utils/collections';
import { waitForDelay } from '../utils/tasks';
import { commitRule } from './commitThunks';
import { createRecordId, selectViewContext } from './contexts';
import { holdParsedFile, pickFile, shareTextFile } from './fileThunks';
import { selectHasCatalog, selectLedgers } from './selectors';

const MAX_SPREADSHEET_MEGABYTES = 30;
const IMPORT_BATCH_SIZE = 1000;

export const shareHistory = () => (dispatch, getState) =>
  dispatch(
    shareTextFile({
      name: 'history',
      extension: 'csv',
      text: serializeHistory(selectViewContext(getState())),
    }),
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
  const file = await dispatch(pickFile(MAX_SPREADSHEET_MEGABYTES));
  if (file) {
    dispatch(
      holdParsedFile({
        fileName: file.name,
        ...readSpreadsheet(await file.readText()),
      }),
    );
  }
  return Boolean(file);
};

/**
 * Computes what importing `sheet` would add, in batches so that the screen can
 * render `onProgress(fraction)`. Resolves null once `signal` is aborted.
 */
export const previewImport =
  (sheet, { onProgress, signal } = {}) =>
  async (_dispatch, getState) => {
    const context = selectViewContext(getState());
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
      assertWithinLimits(sheetImport);
    }
    const changedLedgers = sheetImport.getChangedLedgers();
    const revaluedLedgers = revalueChangedDays(
      context.catalog,
      context.ledgers,
      { ...context.ledgers, ...changedLedgers },
    );
    const activitiesById = indexById(
      Object.values(revaluedLedgers).flatMap(listActivities),
    );
    return {
      entries: sheetImport.entries.map(({ id }) => activitiesById[id]),
      skippedRows: sheetImport.skippedRows,
      sourceLedgers: context.ledgers,
      changedLedgers,
    };
  };

export const commitImport = ({ sourceLedgers, changedLedgers }) =>
  commitRule(context => {
    if (context.ledgers !== sourceLedgers) {
      throw new RuleError(
        'Your passes changed since this preview. Choose the file again.',
      );
    }
    Object.values(changedLedgers).forEach(({ pass }) =>
      requireWritableLedger(context, pass.id),
    );
    return { ledgers: { ...context.ledgers, ...changedLedgers } };
  });
