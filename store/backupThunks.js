import { parseBackup, serializeBackup } from '../services/backup/backupService';
import { mergeBackup } from '../services/backup/restoreService';
import { removeDanglingLinks } from '../services/records/integrityService';
import { rejectWithMessage } from '../services/records/ruleError';
import { listUnique } from '../utils/collections';
import { commitRecords, mergeChanges, updateSettings } from './commitThunks';
import { pickAndParseFile, shareText } from './fileThunks';
import { readIntactLedgers, readRawRecords } from './recordStorage';
import { selectRecords } from './selectors';

export const shareBackup =
  () =>
  async (dispatch, getState, { clock }) => {
    const { ledgers, settings } = selectRecords(getState());
    const createdAt = new Date(clock.now()).toISOString();
    const text = serializeBackup({
      createdAt,
      celebratedPassIds: settings.celebratedPassIds,
      ledgers: Object.values(ledgers),
    });
    if (await dispatch(shareText('backup', 'json', text))) {
      await dispatch(updateSettings({ lastBackupAt: createdAt }));
    }
  };

/** Shares every stored value verbatim, inside a backup of the passes that are still readable. */
export const shareRawData =
  () =>
  async (dispatch, _getState, { clock, storage }) => {
    const rawValues = await readRawRecords(storage).catch(
      rejectWithMessage(
        'The phone’s storage can’t be read right now. Restart the phone and try again.',
      ),
    );
    const text = serializeBackup({
      createdAt: new Date(clock.now()).toISOString(),
      celebratedPassIds: [],
      ledgers: removeDanglingLinks(readIntactLedgers(rawValues)),
      rawValues,
    });
    return dispatch(shareText('raw-data', 'json', text));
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
