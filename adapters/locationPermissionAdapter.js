// The geolocation library cannot read the permission without prompting, and its
// requestAuthorization may never call back. iOS therefore uses the app's own
// module, ios/Gateworth/LocationPermission.m.
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PermissionsAndroid.PERMISSIONS;

// Below this API level, foreground access includes background access.
const BACKGROUND_PERMISSION_API_LEVEL = 29;

const getAndroidPermission = async () => {
  // A grant of precise location includes ACCESS_COARSE_LOCATION.
  if (!(await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))) {
    return 'denied';
  }
  const hasBackgroundAccess =
    Platform.Version < BACKGROUND_PERMISSION_API_LEVEL ||
    (await PermissionsAndroid.check(ACCESS_BACKGROUND_LOCATION));
  return hasBackgroundAccess ? 'granted' : 'foreground';
};

// Android ignores a request that combines foreground and background access.
const requestAndroidPermission = async () => {
  await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if ((await getAndroidPermission()) === 'foreground') {
    await PermissionsAndroid.request(ACCESS_BACKGROUND_LOCATION, {
      title: 'Remind you with the app closed?',
      message:
        'Gateworth uses your location to remind you to log a visit, even when the app is closed or not in use. Your location is never stored or sent. Choose “Allow all the time” next.',
      buttonPositive: 'Continue',
    });
  }
  return getAndroidPermission();
};

/**
 * Never prompts. Android reports a permission not yet requested as 'denied'.
 *
 * @returns {Promise<'granted' | 'foreground' | 'denied' | 'undetermined'>}
 */
export const getPermission = () =>
  Platform.OS === 'android'
    ? getAndroidPermission()
    : NativeModules.LocationPermission.getPermission();

export const requestPermission = () =>
  Platform.OS === 'android'
    ? requestAndroidPermission()
    : NativeModules.LocationPermission.requestPermission();
