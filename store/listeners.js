import { createListenerMiddleware } from '@reduxjs/toolkit';
import { listPasses } from '../services/ledgerService';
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

// Lets the screen draw a save first, and merges a burst of changes into one run.
const DEBOUNCE_MS = 50;

const selectPassTerms = state =>
  listPasses(selectLedgers(state))
    .map(pass => pass.resortId + pass.expiryDate)
    .join();

/** Returns the middleware that keeps the outside world in step with the loaded state. */
export const createListeners = ({ crashReports, location, push }) => {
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
  watchSetting('notifyOnProperty', isEnabled =>
    location.setMonitoring(isEnabled),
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
