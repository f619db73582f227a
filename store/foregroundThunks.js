import { runUnattended } from './attemptThunks';
import { refreshParkData } from './catalogThunks';
import { checkOnProperty } from './notificationThunks';
import { refreshPermissions } from './permissionThunks';
import { syncPlan } from './subscriptionThunks';

/** Reads again whatever can change outside the app. */
export const refreshExternalState = () => dispatch =>
  Promise.all(
    [
      refreshParkData(),
      syncPlan(),
      refreshPermissions(),
      checkOnProperty(),
    ].map(thunk => dispatch(runUnattended(thunk))),
  );
