import { createDefaultRecords } from '../services/records/defaultRecords';
import { NewerVersionError } from '../services/records/migrationService';
import { removeDeviceBackup } from './deviceBackupThunks';
import { unregisterInstall } from './installThunks';
import {
  loadFailed,
  loadStarted,
  recordsLoaded,
  recordsStored,
} from './recordsSlice';
import {
  eraseRecords,
  parseRawRecords,
  readRawRecords,
  replaceRecords,
} from './recordStorage';
import { selectLoadStatus, selectSettings } from './selectors';

/** Does nothing once a load has succeeded. Never rejects: the load status tells the outcome. */
export const loadStore =
  () =>
  (
    dispatch,
    getState,
    { crashReports, createUuid, loadCaches, storage, writeQueue },
  ) =>
    writeQueue.enqueue(async () => {
      if (selectLoadStatus(getState()) === 'ready') {
        return;
      }
      dispatch(loadStarted());
      try {
        const textsByKey = await readRawRecords(storage);
        // The caches are read only once, so they wait until storage is known to work.
        const cacheLoad = loadCaches();
        const { records, isStored } = parseRawRecords(
          textsByKey,
          createDefaultRecords(createUuid()),
        );
        await cacheLoad;
        dispatch(recordsLoaded({ records, isStored }));
        if (!isStored) {
          // On failure the older version stays whole, and the next save replaces it.
          await replaceRecords(storage, records).then(
            () => dispatch(recordsStored(records)),
            () => {},
          );
        }
      } catch (error) {
        crashReports.captureError(error);
        dispatch(
          loadFailed(
            error instanceof NewerVersionError ? 'newer' : 'unreadable',
          ),
        );
      }
    });

/** Also the way to start over after a failed load, when the install id is unknown. */
export const eraseStoredRecords =
  () =>
  (
    dispatch,
    getState,
    { createUuid, files, loadCaches, storage, writeQueue },
  ) =>
    writeQueue.enqueue(async () => {
      const { installId } = selectSettings(getState());
      await files.removeTemporaryFiles();
      await eraseRecords(storage);
      await loadCaches();
      dispatch(recordsStored(createDefaultRecords(createUuid())));
      if (installId) {
        dispatch(unregisterInstall(installId));
      }
    });

export const eraseAllData = () => async dispatch => {
  await dispatch(eraseStoredRecords());
  await dispatch(removeDeviceBackup());
};
