import { isAndroid } from '../platform';

const BACKGROUND_PERMISSION = 'android.permission.ACCESS_BACKGROUND_LOCATION';

/** PermissionsAndroid, and ios/Gateworth/LocationPermission.m. */
export class LocationPermissionMock {
  /** 'undetermined', 'granted', 'foreground' or 'denied' */
  status = 'undetermined';
  /** The most that the user allows when prompted. */
  promptAnswer = 'granted';
  promptCount = 0;

  isAndroidPermissionGranted(permission) {
    return permission === BACKGROUND_PERMISSION
      ? this.status === 'granted'
      : ['granted', 'foreground'].includes(this.status);
  }

  // Android grants background access only alone, and after foreground access.
  requestAndroidPermissions(permissions) {
    this.promptCount += 1;
    if (!permissions.includes(BACKGROUND_PERMISSION)) {
      if (this.status === 'undetermined') {
        this.status = this.promptAnswer === 'denied' ? 'denied' : 'foreground';
      }
    } else if (
      permissions.length === 1 &&
      this.status === 'foreground' &&
      this.promptAnswer === 'granted'
    ) {
      this.status = 'granted';
    }
    return Object.fromEntries(
      permissions.map(permission => [
        permission,
        this.isAndroidPermissionGranted(permission) ? 'granted' : 'denied',
      ]),
    );
  }

  requestIosPermission() {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = this.promptAnswer;
    }
    return this.status;
  }

  createModules() {
    if (!isAndroid) {
      return {
        LocationPermission: {
          getPermission: async () => this.status,
          requestPermission: async () => this.requestIosPermission(),
        },
      };
    }
    return {
      PermissionsAndroid: {
        checkPermission: async permission =>
          this.isAndroidPermissionGranted(permission),
        requestMultiplePermissions: async permissions =>
          this.requestAndroidPermissions(permissions),
        requestPermission: async permission =>
          this.requestAndroidPermissions([permission])[permission],
        shouldShowRequestPermissionRationale: async () => false,
      },
    };
  }
}
