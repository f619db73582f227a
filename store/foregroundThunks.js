import { runInBackground } from './attemptThunks';
import { refreshParkData } from './catalogThunks';
import { refreshPermissions } from './permissionThunks';
import { syncSubscription } from './subscriptionThunks';
import { checkOnProperty } from './visitReminderThunks';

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
