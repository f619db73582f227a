import { AppLifecycle } from './appLifecycle';
import { AsyncStorageMock } from './nativeMocks/AsyncStorageMock';
import { BackButtonMock } from './nativeMocks/BackButtonMock';
import { BackgroundFetchMock } from './nativeMocks/BackgroundFetchMock';
import { DatePickerMock } from './nativeMocks/DatePickerMock';
import { DocumentPickerMock } from './nativeMocks/DocumentPickerMock';
import { FileSystemMock } from './nativeMocks/FileSystemMock';
import { GeolocationMock } from './nativeMocks/GeolocationMock';
import { HapticsMock } from './nativeMocks/HapticsMock';
import { LinkingMock } from './nativeMocks/LinkingMock';
import { LocationPermissionMock } from './nativeMocks/LocationPermissionMock';
import { NetworkMock } from './nativeMocks/NetworkMock';
import { NotifeeMock } from './nativeMocks/NotifeeMock';
import { ShareSheetMock } from './nativeMocks/ShareSheetMock';
import { SystemMock } from './nativeMocks/SystemMock';
import { ViewShotMock } from './nativeMocks/ViewShotMock';

// Noon in Florida.
const START_TIME = Date.parse('2026-10-01T16:00:00Z');

/**
 * A phone of the Jest project's platform. Only native modules are mocked, so
 * the libraries' own JavaScript runs. Turns Jest's fake timers on.
 *
 * `loadBundle` runs at each process start, on a fresh module registry. If it
 * returns a `Root` component, that is mounted when the app opens.
 */
export const createNativePhone = loadBundle => {
  jest.useFakeTimers({ now: START_TIME });

  const app = new AppLifecycle({
    loadBundle,
    createNativeModules: () =>
      Object.assign(
        {},
        ...Object.values(mocks).map(mock => mock.createModules()),
      ),
  });
  const system = new SystemMock();
  const fileSystem = new FileSystemMock(app);
  const mocks = {
    backButton: new BackButtonMock(app),
    backgroundFetch: new BackgroundFetchMock(app),
    datePicker: new DatePickerMock(),
    documentPicker: new DocumentPickerMock(fileSystem),
    fileSystem,
    geolocation: new GeolocationMock(app),
    haptics: new HapticsMock(),
    linking: new LinkingMock(app),
    locationPermission: new LocationPermissionMock(),
    network: new NetworkMock(app),
    notifications: new NotifeeMock(app, system),
    shareSheet: new ShareSheetMock(fileSystem),
    storage: new AsyncStorageMock(),
    system,
    viewShot: new ViewShotMock(),
  };
  global.fetch = url => mocks.network.rejectFetch(url);

  return { app, ...mocks };
};
