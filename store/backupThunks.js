import { getLaterDate } from '../functions/contract/calendarDates';
import {
  parseBackup,
  serializeBackup,
  serializeRawData,
} from '../services/backup/backupService';
import {
  mergeBackup,
  mergeCelebratedPassIds,
} from '../services/backup/restoreService';
import { rejectWithMessage } from '../services/records/ruleError';
import { runInSteps } from '../utils/tasks';
import { commitRecords, mergeChanges, updateSettings } from './commitThunks';
import { readDeviceBackup } from './deviceBackupThunks';
import {
  holdParsedFile,
  pickFile,
  saveTextFile,
  shareTextFile,
} from './fileThunks';
import { readRawRecords } from './recordStorage';
import { selectRecords } from './selectors';
import { eraseStoredRecords } from './storageThunks';

// Above the largest raw data that the record limits allow.
const MAX_BACKUP_MEGABYTES = 64;

const createBackupFile = (state, clock) => {
  const createdAt = new Date(clock.now()).toISOString();
  return {
    createdAt,
    name: 'backup',
    extension: 'json',
    text: serializeBackup(selectRecords(state), createdAt),
  };
};

const recordBackup = createdAt =>
  updateSettings({ lastBackupAt: createdAt, unbackedRecordCount: 0 });

/** Resolves true where the file was saved. */
export const saveBackup =
  () =>
  async (dispatch, getState, { clock }) => {
    const file = createBackupFile(getState(), clock);
    const isSaved = await dispatch(saveTextFile(file));
    if (isSaved) {
      await dispatch(recordBackup(file.createdAt));
    }
    return isSaved;
  };

/** Resolves the share's outcome. Where it is 'unknown', the user can call confirmBackupSent. */
export const shareBackup =
  () =>
  async (dispatch, getState, { clock }) => {
    const file = createBackupFile(getState(), clock);
    const outcome = await dispatch(shareTextFile(file));
    if (outcome === 'shared') {
      await dispatch(recordBackup(file.createdAt));
    }
    return outcome;
  };

export const confirmBackupSent =
  () =>
  (dispatch, _getState, { clock }) =>
    dispatch(recordBackup(new Date(clock.now()).toISOString()));

/** `deliverFile` is saveTextFile or shareTextFile, whose result this resolves. */
export const exportRawData =
  deliverFile =>
  async (dispatch, _getState, { clock, storage }) => {
    const rawValues = await readRawRecords(storage).catch(
      rejectWithMessage(
        'The phone’s storage can’t be read right now. Restart the phone and try again.',
      ),
    );
    const text = serializeRawData(
      rawValues,
      new Date(clock.now()).toISOString(),
    );
    return dispatch(deliverFile({ name: 'raw-data', extension: 'json', text }));
  };

/** Resolves false where the user cancels the picker. */
export const pickBackup = () => async dispatch => {
  const file = await dispatch(pickFile(MAX_BACKUP_MEGABYTES));
  if (file) {
    dispatch(
      holdParsedFile(await runInSteps(parseBackup(await file.readText()))),
    );
  }
  return Boolean(file);
};

/** The subscription is not checked: every pass comes back, and those beyond the free plan are read-only. */
export const restoreBackup = (backup, choices) =>
  commitRecords(context => {
    const { settings } = context;
    const merge = mergeBackup(context, backup, choices);
    return {
      ...merge.records,
      settings: mergeChanges(settings, {
        hasOnboarded: true,
        celebratedPassIds: mergeCelebratedPassIds(settings, backup, merge),
        lastBackupAt: getLaterDate(
          settings.lastBackupAt ?? '',
          backup.createdAt,
        ),
        ...(backup.isDeviceBackup && { deviceBackup: 'on' }),
      }),
    };
  });

/** Replaces records that cannot be loaded with the copy in the phone's backup, once that has been read. */
export const recoverFromDeviceBackup = () => async dispatch => {
  const backup = await dispatch(readDeviceBackup());
  await dispatch(eraseStoredRecords());
  await dispatch(restoreBackup(backup));
};
