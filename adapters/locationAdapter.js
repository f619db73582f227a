import { Linking } from 'react-native';
import { onWake, setMonitoring } from './backgroundLocationAdapter';
import { readPosition } from './geolocationAdapter';
import { getPermission, requestPermission } from './locationPermissionAdapter';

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

  /** Turns the calls to the `onWake` handler on or off. Call it in each process. */
  setMonitoring,

  /**
   * The handler receives { lat, lon } from an iOS significant change, and no
   * argument from Android's periodic task. Call it while the entry file loads.
   */
  onWake,

  openSettings: () => Linking.openSettings(),
};
