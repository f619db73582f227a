import {
  createAction,
  createListenerMiddleware,
  createSelector,
} from '@reduxjs/toolkit';
import { listUnansweredReminderIds } from '../services/reminders/scheduleService';
import { writeDeviceBackup } from './deviceBackupThunks';
import { syncRegistration } from './installThunks';
import { syncNotifications } from './notificationThunks';
import { selectPasses, selectRedemptionLists } from './passSelectors';
import {
  selectCachedParkDays,
  selectCatalog,
  selectHasCatalog,
  selectIsPro,
  selectLedgers,
  selectLoadStatus,
  selectNotificationPermission,
  selectRecords,
  selectSettings,
  selectToday,
} from './selectors';

// Each lets the screen render a save first, and merges a burst of changes into one run.
const NOTIFICATION_DEBOUNCE_MS = 50;
const DEVICE_BACKUP_DEBOUNCE_MS = 1500;

/** Ends each debounce at once, because timers are suspended in the background. */
export const appBackgrounded = createAction('app/backgrounded');

const selectUnansweredReminderIds = createSelector(
  [
    selectLedgers,
    state => selectRecords(state).deliveryLog.lastVisitReminderDate,
  ],
  (ledgers, date) => listUnansweredReminderIds(ledgers, date).join(),
);

const createSettingSelector = name => state => selectSettings(state)[name];

const createPartSelector = name => state => selectRecords(state)[name];

// Visits and stamps are not among these, so saving one does not rebuild the schedule.
const SCHEDULE_INPUT_SELECTORS = [
  selectPasses,
  selectRedemptionLists,
  createPartSelector('holders'),
  selectUnansweredReminderIds,
  selectCatalog,
  selectCachedParkDays,
  selectToday,
  selectIsPro,
  selectNotificationPermission,
  state => state.transient.utcOffset,
  ...[
    'notifyPerks',
    'notifyEarlyClose',
    'notifyOnProperty',
    'notifyRenewal',
  ].map(createSettingSelector),
];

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
        (selectLoadStatus(previousState) !== 'ready' ||
          selectors.some(select => select(previousState) !== select(state))),
      effect: (_action, listenerApi) => runEffect(listenerApi),
    });

  const watchDebounced = (selectors, delayMs, createThunk) =>
    watchState(
      selectors,
      async ({ cancelActiveListeners, condition, dispatch }) => {
        cancelActiveListeners();
        await condition(appBackgrounded.match, delayMs);
        await dispatch(createThunk());
      },
    );

  const watchSetting = (name, applyValue) =>
    watchState([createSettingSelector(name)], ({ getState }) =>
      applyValue(selectSettings(getState())[name]),
    );

  watchSetting('installId', installId => crashReports.setInstallId(installId));
  watchSetting('installId', installId => push?.register(installId));
  watchSetting('notifyEarlyClose', isEnabled =>
    push?.setEnabled('earlyClose', isEnabled),
  );
  watchState(
    [createSettingSelector('notifyOnProperty'), selectNotificationPermission],
    async ({ getState }) => {
      // Read from the adapter, because a background launch never refreshes the state's copy.
      const canNotify = (await notifications.getPermission()) === 'granted';
      await location.setMonitoring(
        canNotify && selectSettings(getState()).notifyOnProperty,
      );
    },
  );

  watchDebounced(
    SCHEDULE_INPUT_SELECTORS,
    NOTIFICATION_DEBOUNCE_MS,
    syncNotifications,
  );
  watchDebounced(
    ['ledgers', 'holders', 'ownHouses', 'plannedVisits'].map(
      createPartSelector,
    ),
    DEVICE_BACKUP_DEBOUNCE_MS,
    writeDeviceBackup,
  );

  watchState(
    [selectPasses, state => state.parkDays.catalogCheckedAt],
    async ({ dispatch, getState }) => {
      if (selectHasCatalog(getState())) {
        await dispatch(syncRegistration());
      }
    },
  );

  return middleware;
};
