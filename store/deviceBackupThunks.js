// The copy of the records in the one directory that iCloud and Android back up.
import { parseBackup, serializeBackup } from '../services/backup/backupService';
import { rejectWithMessage } from '../services/records/ruleError';
import { runInSteps } from '../utils/tasks';
import { updateSettings } from './commitThunks';
import { holdParsedFile } from './fileThunks';
import { selectRecords, selectSettings } from './selectors';
import { deviceBackupFound } from './transientSlice';

export const writeDeviceBackup =
  () =>
  async (_dispatch, getState, { clock, deviceBackup }) => {
    const records = selectRecords(getState());
    if (records.settings.deviceBackup === 'on') {
      await deviceBackup.write(
        serializeBackup(records, new Date(clock.now()).toISOString()),
      );
    }
  };

export const removeDeviceBackup =
  () =>
  async (dispatch, _getState, { deviceBackup }) => {
    await deviceBackup.remove();
    dispatch(deviceBackupFound(false));
  };

export const setDeviceBackupEnabled = isEnabled => async dispatch => {
  await dispatch(updateSettings({ deviceBackup: isEnabled ? 'on' : 'off' }));
  await dispatch(isEnabled ? writeDeviceBackup() : removeDeviceBackup());
};

/** Looks for a copy that came from another install, or that outlived unreadable records. */
export const findDeviceBackup =
  () =>
  async (dispatch, getState, { deviceBackup }) => {
    if (selectSettings(getState()).deviceBackup === 'unanswered') {
      dispatch(deviceBackupFound((await deviceBackup.read()) !== null));
    }
  };

/** Resolves the copy as a Backup. */
export const readDeviceBackup =
  () =>
  async (_dispatch, _getState, { deviceBackup }) => {
    const text = await deviceBackup
      .read()
      .catch(rejectWithMessage('The copy couldn’t be read. Try again.'));
    return {
      ...(await runInSteps(parseBackup(text ?? ''))),
      isDeviceBackup: true,
    };
  };

export const openDeviceBackup = () => async dispatch => {
  dispatch(holdParsedFile(await dispatch(readDeviceBackup())));
  return true;
};
