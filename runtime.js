import { createCatalogRepository } from './repositories/catalogRepository';
import { createHttpClient } from './repositories/httpClient';
import { createInstallRepository } from './repositories/installRepository';
import { runInBackground } from './store/attemptThunks';
import { createStore } from './store/createStore';
import {
  checkOnProperty,
  showPushedEarlyClose,
} from './store/notificationThunks';
import { loadStore } from './store/storageThunks';
import { storeSubscription } from './store/subscriptionThunks';
import { clockTicked, pendingLinkChanged } from './store/transientSlice';

/**
 * Builds the store and subscribes it to the adapters. An entry point calls this
 * once, so the screens and the background tasks share one state and one write queue.
 */
export const createRuntime = adapters => {
  const { billing, clock, location, notifications, push, server } = adapters;
  const sendRequest = createHttpClient(server);
  const store = createStore({
    ...adapters,
    catalogRepository: createCatalogRepository(sendRequest, error =>
      adapters.crashReports.captureError(error),
    ),
    installRepository: createInstallRepository(sendRequest),
  });
  const { dispatch } = store;
  const readClock = () => dispatch(clockTicked(clock.now()));

  readClock();
  dispatch(loadStore());

  clock.subscribe(readClock);
  notifications.onPress(link => dispatch(pendingLinkChanged(link)));
  location.onWake(position =>
    dispatch(runInBackground(checkOnProperty(position))),
  );
  billing?.onChange(subscription =>
    dispatch(runInBackground(storeSubscription(subscription))),
  );
  push?.onEarlyClose(earlyClose =>
    dispatch(runInBackground(showPushedEarlyClose(earlyClose))),
  );

  return { adapters, store };
};
