// jest.mock factories for the native libraries that publish no Jest mock.

export const createGeolocationMock = () => {
  const watches = new Map();
  let nextWatchId = 0;
  return {
    setRNConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
    watchPosition: (listener, _errorListener, options) => {
      nextWatchId += 1;
      watches.set(nextWatchId, { listener, options });
      return nextWatchId;
    },
    clearWatch: watchId => watches.delete(watchId),
    listWatchModes: () =>
      [...watches.values()].map(({ options }) =>
        options.useSignificantChanges ? 'significant' : 'standard',
      ),
    emitPosition: response =>
      [...watches.values()].forEach(({ listener }) => listener(response)),
  };
};

export const createBackgroundFetchMock = () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(async () => 2),
  status: jest.fn(async () => 2),
  stop: jest.fn(async () => true),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
});

export const createShareMock = () => ({
  open: jest.fn(async () => ({ success: true, message: '' })),
});

export const createViewShotMock = () => ({
  captureRef: jest.fn(async () => 'UE5H'),
});

export const createSentryMock = () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
});

// The package ships a mock, but does not list it in its `exports`.
export const createDocumentPickerMock = () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  pick: jest.fn(),
});

// The package's own mock lacks mkdir.
export const createFileAccessMock = () => {
  const { mockRnfaModule } = require('react-native-file-access/jest/mock');
  mockRnfaModule.FileSystem.mkdir = jest.fn();
  return mockRnfaModule;
};
