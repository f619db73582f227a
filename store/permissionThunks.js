import { RuleError } from '../services/records/ruleError';
import { updateSettings } from './commitThunks';
import { selectLocationPermission, selectSettings } from './selectors';
import {
  locationPermissionRead,
  notificationPermissionRead,
} from './transientSlice';

// iOS returns to 'undetermined' once "Allow Once" has run out.
const isLocationAllowed = permission =>
  permission === 'granted' || permission === 'foreground';

/** Reads the permissions without prompting. Revoked location turns its reminder off. */
export const refreshPermissions =
  () =>
  async (dispatch, getState, { location, notifications }) => {
    dispatch(notificationPermissionRead(await notifications.getPermission()));
    if (
      !selectSettings(getState()).notifyOnProperty &&
      !selectLocationPermission(getState())
    ) {
      return;
    }
    const permission = await location.getPermission();
    dispatch(locationPermissionRead(permission));
    if (!isLocationAllowed(permission)) {
      await dispatch(updateSettings({ notifyOnProperty: false }));
    }
  };

export const requestNotifications =
  () =>
  async (dispatch, _getState, { notifications }) => {
    const permission = await notifications.requestPermission();
    dispatch(notificationPermissionRead(permission));
    await dispatch(updateSettings({ hasAskedForNotifications: true }));
    if (permission !== 'granted') {
      throw new RuleError(
        'Notifications are off for Gateworth, so it can’t remind you.',
      );
    }
  };

const requestLocation =
  () =>
  async (dispatch, _getState, { location }) => {
    const permission = await location.requestPermission();
    dispatch(locationPermissionRead(permission));
    if (!isLocationAllowed(permission)) {
      throw new RuleError(
        'Without location, the on-property reminder stays off.',
      );
    }
  };

/** `setting` is one of the `notify…` settings. Turning one on asks for what it needs. */
export const setReminderEnabled = (setting, isEnabled) => async dispatch => {
  if (isEnabled && setting === 'notifyOnProperty') {
    await dispatch(requestLocation());
  }
  await dispatch(updateSettings({ [setting]: isEnabled }));
  if (isEnabled) {
    await dispatch(requestNotifications());
  }
};

/** `adapterName` is 'notifications' or 'location'. */
export const openSystemSettings =
  adapterName => (_dispatch, _getState, adapters) =>
    adapters[adapterName].openSettings();
