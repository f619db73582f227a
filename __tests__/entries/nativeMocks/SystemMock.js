import { isAndroid } from '../platform';

/** The system's version and time zone. */
export class SystemMock {
  /** Read when a process starts. */
  androidApiLevel = 36;
  /** Minutes ahead of UTC. As on Hermes, `Date` does not follow a change. */
  utcOffset = -240;

  createModules() {
    const PlatformConstants = {
      getConstants: () => ({
        isTesting: true,
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
        ...(isAndroid
          ? { Version: this.androidApiLevel }
          : { osVersion: '27.0', interfaceIdiom: 'phone' }),
      }),
    };
    return isAndroid
      ? { PlatformConstants }
      : {
          PlatformConstants,
          SystemTimeZone: { getUtcOffset: () => this.utcOffset },
        };
  }
}
