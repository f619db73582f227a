// Mocks the native libraries, with their own Jest mocks where they publish one.
import { AppRegistry } from 'react-native';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/geolocation', () =>
  require('../adapters/libraryMocks').createGeolocationMock(),
);
jest.mock('@react-native-documents/picker', () =>
  require('../adapters/libraryMocks').createDocumentPickerMock(),
);
jest.mock('@sentry/react-native', () =>
  require('../adapters/libraryMocks').createSentryMock(),
);
jest.mock('react-native-background-fetch', () =>
  require('../adapters/libraryMocks').createBackgroundFetchMock(),
);
jest.mock('react-native-file-access', () =>
  require('../adapters/libraryMocks').createFileAccessMock(),
);
jest.mock('react-native-share', () =>
  require('../adapters/libraryMocks').createShareMock(),
);
jest.mock('react-native-view-shot', () =>
  require('../adapters/libraryMocks').createViewShotMock(),
);

// Offline, so that no request reaches the configured server.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = jest.fn(async config => {
    throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
  });
  return axios;
});

/** Runs `requireEntry`, and returns what it registered with AppRegistry. */
export const loadEntry = requireEntry => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  requireEntry();
  const [appName, getRoot] = registerComponent.mock.lastCall;
  return { appName, Root: getRoot() };
};
