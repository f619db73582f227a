import { runInBackground } from './attemptThunks';
import { refreshParkData } from './catalogThunks';
import { checkOnProperty } from './notificationThunks';
import { refreshPermissions } from './permissionThunks';
import { syncSubscription } from './subscriptionThunks';

/** Reads again whatever can change outside the app. */
export const refreshExternalState = () => dispatch =>
  Promise.all(
    [
      refreshParkData(),
      syncSubscription(),
      refreshPermissions(),
      checkOnProperty(),
    ].map(thunk => dispatch(runInBackground(thunk))),
  );
