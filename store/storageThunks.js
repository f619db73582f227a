import { unregisterInstall } from './installThunks';
import {
  createDefaultRecords,
  loadFailed,
  loadStarted,
  recordsStored,
} from './recordsSlice';
import { eraseRecords, NewerStoreError, readRecords } from './recordStorage';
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
        const records = await readRecords(
          storage,
          createDefaultRecords(createUuid()),
        );
        // The caches are read only once, so they wait until storage is known to work.
        await loadCaches();
        dispatch(recordsStored(records));
      } catch (error) {
        crashReports.captureError(error);
        dispatch(
          loadFailed(error instanceof NewerStoreError ? 'newer' : 'unreadable'),
        );
      }
    });

/** Also the way to start over after a failed load, when the install id is unknown. */
export const eraseAllData =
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
