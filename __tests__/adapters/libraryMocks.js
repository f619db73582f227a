// jest.mock factories for the native libraries that publish no Jest mock.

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
