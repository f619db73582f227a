import { createCatalogRepository } from './repositories/catalogRepository';
import { createHttpClient } from './repositories/httpClient';
import { createInstallRepository } from './repositories/installRepository';
import { runInBackground } from './store/attemptThunks';
import { createStore } from './store/createStore';
import { findDeviceBackup } from './store/deviceBackupThunks';
import { receiveEarlyClose } from './store/notificationThunks';
import { loadStore } from './store/storageThunks';
import { storeSubscription } from './store/subscriptionThunks';
import {
  clockTicked,
  pendingLinkChanged,
  utcOffsetRead,
} from './store/transientSlice';
import { checkOnProperty, logRemindedVisit } from './store/visitReminderThunks';

/**
 * Builds the store and subscribes it to the adapters. An entry point calls this
 * once, so the screens and the background tasks share one state and one write queue.
 */
export const createRuntime = adapters => {
  const {
    billing,
    clock,
    crashReports,
    location,
    notifications,
    push,
    server,
  } = adapters;
  const sendRequest = createHttpClient(server);
  const store = createStore({
    ...adapters,
    catalogRepository: createCatalogRepository(sendRequest, error =>
      crashReports.captureError(error),
    ),
    installRepository: createInstallRepository(sendRequest),
  });
  const { dispatch } = store;
  const createHandler = createThunk => payload =>
    dispatch(runInBackground(createThunk(payload)));
  const readClock = () => {
    dispatch(clockTicked(clock.now()));
    dispatch(utcOffsetRead(clock.getUtcOffset()));
  };

  readClock();
  const storeLoad = dispatch(loadStore());
  storeLoad.then(createHandler(findDeviceBackup));

  clock.subscribe(readClock);
  notifications.onPress(link => dispatch(pendingLinkChanged(link)));
  notifications.onAction(createHandler(logRemindedVisit));
  location.onWake(createHandler(checkOnProperty));
  billing?.onChange(createHandler(storeSubscription));
  push?.onEarlyClose(createHandler(receiveEarlyClose));

  return { adapters, store, storeLoad };
};
