import { Linking, Platform } from 'react-native';
import {
  registerHeadlessTask,
  startPeriodicTask,
  stopPeriodicTask,
} from './backgroundFetchAdapter';
import {
  readPosition,
  setSignificantChangeListener,
} from './geolocationAdapter';
import { getPermission, requestPermission } from './locationPermissionAdapter';

let wakeHandler = null;
// null until the first call, since a previous launch may have left tasks on.
let isMonitoring = null;

export const location = {
  getPermission,
  requestPermission,

  /** Resolves { lat, lon } or null. Never prompts. */
  getPosition: async () => {
    const permission = await getPermission();
    return ['granted', 'foreground'].includes(permission)
      ? readPosition()
      : null;
  },

  /** Turns the calls to the `onWake` handler on or off. Idempotent. */
  setMonitoring: async isEnabled => {
    if (isEnabled === isMonitoring) {
      return;
    }
    isMonitoring = isEnabled;
    if (Platform.OS === 'ios') {
      setSignificantChangeListener(isEnabled ? wakeHandler : null);
    }
    await (isEnabled ? startPeriodicTask(wakeHandler) : stopPeriodicTask());
  },

  /**
   * `handler` receives { lat, lon } from an iOS significant change, and no
   * argument from a periodic task. Call it while the entry file loads.
   */
  onWake: handler => {
    wakeHandler = handler;
    registerHeadlessTask(handler);
  },

  openSettings: () => Linking.openSettings(),
};
