import { refreshParkData } from './catalogThunks';
import { checkOnProperty } from './notificationThunks';
import { refreshPermissions } from './permissionThunks';
import { syncPlan } from './planThunks';

/** Runs a thunk that no screen waits for, and reports its failure. */
export const runUnattended =
  thunk =>
  (dispatch, _getState, { crashReports }) =>
    dispatch(thunk).catch(error => crashReports.captureError(error));

/** Reads again whatever can change while the app is not looking. */
export const refreshExternalState = () => dispatch =>
  Promise.all(
    [
      refreshParkData(),
      syncPlan(),
      refreshPermissions(),
      checkOnProperty(),
    ].map(thunk => dispatch(runUnattended(thunk))),
  );
