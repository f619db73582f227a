import { createListenerMiddleware, createSelector } from '@reduxjs/toolkit';
import { listPasses } from '../services/records/ledgerService';
import { syncRegistration } from './installThunks';
import { syncNotifications } from './notificationThunks';
import {
  selectCachedParkDays,
  selectContext,
  selectHasCatalog,
  selectLedgers,
  selectLoadStatus,
  selectNotificationPermission,
  selectSettings,
} from './selectors';

// Lets the screen render a save first, and merges a burst of changes into one run.
const DEBOUNCE_MS = 50;

const selectPassTerms = createSelector([selectLedgers], ledgers =>
  listPasses(ledgers)
    .map(pass => pass.resortId + pass.expiryDate)
    .join(),
);

/** Returns the middleware that synchronizes the adapters and the server with the loaded state. */
export const createListeners = ({
  crashReports,
  location,
  notifications,
  push,
}) => {
  const { middleware, startListening } = createListenerMiddleware({
    onError: error => crashReports.captureError(error),
  });

  const watchState = (selectors, runEffect) =>
    startListening({
      predicate: (_action, state, previousState) =>
        selectLoadStatus(state) === 'ready' &&
        [selectLoadStatus, ...selectors].some(
          select => select(state) !== select(previousState),
        ),
      effect: (_action, listenerApi) => runEffect(listenerApi),
    });

  const watchSetting = (name, applyValue) =>
    watchState([state => selectSettings(state)[name]], ({ getState }) =>
      applyValue(selectSettings(getState())[name]),
    );

  watchSetting('installId', installId => crashReports.setInstallId(installId));
  watchSetting('installId', installId => push?.register(installId));
  watchSetting('notifyEarlyClose', isEnabled =>
    push?.setEnabled('earlyClose', isEnabled),
  );
  watchState(
    [
      state => selectSettings(state).notifyOnProperty,
      selectNotificationPermission,
    ],
    async ({ getState }) => {
      // Read from the adapter, because a background launch never refreshes the state's copy.
      const canNotify = (await notifications.getPermission()) === 'granted';
      await location.setMonitoring(
        canNotify && selectSettings(getState()).notifyOnProperty,
      );
    },
  );

  watchState(
    [
      selectContext,
      selectSettings,
      selectCachedParkDays,
      selectNotificationPermission,
    ],
    async ({ cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(DEBOUNCE_MS);
      await dispatch(syncNotifications());
    },
  );

  watchState(
    [selectPassTerms, state => state.parkDays.catalogCheckedAt],
    async ({ dispatch, getState }) => {
      if (selectHasCatalog(getState())) {
        await dispatch(syncRegistration());
      }
    },
  );

  return middleware;
};
