import { computePayback } from '../services/payback/paybackService';
import { countLoggedRecords } from '../services/records/limitService';
import { RuleError } from '../services/records/ruleError';
import { serializeHistory } from '../services/spreadsheets/exportService';
import {
  applyImport,
  revertImport,
} from '../services/spreadsheets/importCommitService';
import {
  buildImportPreview,
  createImportChoices,
} from '../services/spreadsheets/importService';
import { MAX_FILE_MEGABYTES } from '../services/spreadsheets/spreadsheetLimits';
import { readSpreadsheet } from '../services/spreadsheets/spreadsheetService';
import { forEachInSteps, runInSteps, waitForDelay } from '../utils/tasks';
import { commitRecords } from './commitThunks';
import { getActionContext, selectViewContext } from './contexts';
import { holdParsedFile, pickFile, shareTextFile } from './fileThunks';
import { selectHasCatalog, selectLedgers, selectToday } from './selectors';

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
  const file = await dispatch(pickFile(MAX_FILE_MEGABYTES));
  if (file) {
    const tables = await readSpreadsheet(await file.readBytes());
    dispatch(holdParsedFile({ fileName: file.name, tables }));
  }
  return Boolean(file);
};

/**
 * Resolves the ImportPreview of a Table, or null once `signal` is aborted. It works in
 * steps, so that the screen can render `onProgress(fraction)`.
 */
export const previewImport =
  (table, { choices, onProgress, signal } = {}) =>
  async (_dispatch, getState, { clock }) => {
    const context = getActionContext(getState(), clock.now());
    const steps = buildImportPreview(
      context,
      table,
      choices ?? createImportChoices(context),
    );
    let step;
    do {
      await waitForDelay(0);
      if (signal?.aborted) {
        return null;
      }
      step = steps.next();
      if (step.value?.progress) {
        onProgress?.(step.value.progress);
      }
    } while (!step.done);
    return step.value;
  };

export const commitImport = preview => async (dispatch, getState) => {
  // Payback is memoized by ledger. Otherwise Home would compute it for all of them in one task.
  await runInSteps(
    forEachInSteps(
      Object.values(preview.ledgers),
      ledger => computePayback(ledger, selectToday(getState())),
      countLoggedRecords,
    ),
  );
  // Not commitRule: the preview is already revalued, and doing that again would block the screen.
  return dispatch(commitRecords(context => applyImport(context, preview)));
};

export const undoImport = preview =>
  commitRecords(context => revertImport(context, preview));
