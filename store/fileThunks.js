import { getParkDate } from '../functions/contract/parkTime';
import { parseBackup, serializeBackup } from '../services/backupService';
import { serializeHistory } from '../services/exportService';
import { SheetImport } from '../services/importService';
import { assertWithinLimits } from '../services/ledgerService';
import { assertWritable } from '../services/planService';
import { mergeBackup } from '../services/restoreService';
import { RuleError } from '../services/ruleError';
import { readSheet } from '../services/sheetService';
import { listUnique } from '../utils/collections';
import { waitForDelay } from '../utils/tasks';
import {
  commitRecords,
  createRecordId,
  mergeChanges,
  updateSettings,
} from './commitThunks';
import { readRawRecords } from './recordStorage';
import {
  getChangeContext,
  selectContext,
  selectHasCatalog,
  selectLedgers,
} from './selectors';
import { pickedFileChanged } from './transientSlice';

const MAX_FILE_MEGABYTES = 30;
const IMPORT_BATCH_SIZE = 1000;
const NIGHT_CARD_PIXELS = { width: 1080, height: 1350 };
const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

/** Resolves false where the user cancels the share sheet. */
const shareText =
  (name, extension, text) =>
  (_dispatch, _getState, { clock, sharing }) =>
    sharing
      .shareFile({
        fileName: `gateworth-${name}-${getParkDate(clock.now())}.${extension}`,
        mimeType: MIME_TYPES[extension],
        text,
      })
      .catch(() => {
        throw new RuleError('The file couldn’t be shared. Try again.');
      });

/** Puts `parseText`'s result in the state. Resolves false where the user cancels the picker. */
const pickAndParseFile =
  parseText =>
  async (dispatch, _getState, { files }) => {
    const rejectUnreadable = () => {
      throw new RuleError(
        'That file couldn’t be opened. Save it to this phone and try again.',
      );
    };
    const file = await files.pickFile().catch(rejectUnreadable);
    if (!file) {
      return false;
    }
    if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
      throw new RuleError(
        `This file is too large. The limit is ${MAX_FILE_MEGABYTES} MB.`,
      );
    }
    const content = parseText(await file.readText().catch(rejectUnreadable));
    // Immer does not walk into a frozen object.
    dispatch(
      pickedFileChanged(Object.freeze({ fileName: file.name, ...content })),
    );
    return true;
  };

export const shareBackup =
  () =>
  async (dispatch, getState, { clock }) => {
    const now = clock.now();
    const isShared = await dispatch(
      shareText(
        'backup',
        'json',
        serializeBackup(getChangeContext(getState(), now)),
      ),
    );
    if (isShared) {
      await dispatch(
        updateSettings({ lastBackupAt: new Date(now).toISOString() }),
      );
    }
  };

export const shareHistory = () => (dispatch, getState) =>
  dispatch(
    shareText('history', 'csv', serializeHistory(selectContext(getState()))),
  );

export const shareRawData =
  () =>
  async (dispatch, _getState, { storage }) => {
    const textsByKey = await readRawRecords(storage).catch(() => {
      throw new RuleError(
        'The phone’s storage can’t be read right now. Restart the phone and try again.',
      );
    });
    await dispatch(shareText('raw-data', 'json', JSON.stringify(textsByKey)));
  };

export const pickBackup = () => pickAndParseFile(parseBackup);

export const restoreBackup = backup =>
  commitRecords(({ ledgers, settings }) => ({
    ledgers: mergeBackup(ledgers, backup).ledgers,
    settings: mergeChanges(settings, {
      celebratedPassIds: listUnique([
        ...settings.celebratedPassIds,
        ...backup.celebratedPassIds,
      ]),
    }),
  }));

export const pickSheet = () => async (dispatch, getState) => {
  if (Object.keys(selectLedgers(getState())).length === 0) {
    throw new RuleError('Add your pass first, then import its visits.');
  }
  if (!selectHasCatalog(getState())) {
    throw new RuleError(
      'Connect once so that Gateworth can load the parks, then import.',
    );
  }
  return dispatch(pickAndParseFile(readSheet));
};

/**
 * Works out what importing `sheet` would add, in batches so that the screen can
 * draw `onProgress(fraction)`. Resolves null once `signal` is aborted.
 */
export const previewImport =
  (sheet, { onProgress, signal } = {}) =>
  async (_dispatch, getState) => {
    const context = selectContext(getState());
    const sheetImport = new SheetImport(context, sheet);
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
    }
    assertWithinLimits(Object.values(sheetImport.ledgers));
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

export const shareNightCard =
  (viewRef, date) =>
  (_dispatch, _getState, { sharing }) =>
    sharing
      .shareView(viewRef, {
        fileName: `gateworth-night-${date}.png`,
        ...NIGHT_CARD_PIXELS,
      })
      .catch(() => {
        throw new RuleError('The card couldn’t be shared. Try again.');
      });
