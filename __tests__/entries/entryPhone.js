import { createNativePhone } from './nativePhone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// So that nothing is reported once app.json holds a DSN.
jest.mock('@sentry/react-native', () => ({
  init: () => {},
  setUser: () => {},
  captureException: () => {},
}));

const ENTRY_LOADERS = {
  debug: () => require('../../dev/phone'),
  release: () => require('../../index'),
};

const rejectRequest = async () => {
  throw new Error('Network Error');
};

const mockHttp = answerRequest => {
  const axios = require('axios');
  axios.defaults.adapter = async config => {
    try {
      return { config, ...(await answerRequest(config)) };
    } catch (error) {
      throw new axios.AxiosError(error.message, 'ERR_NETWORK', config);
    }
  };
};

/**
 * A native phone with a real entry installed, and not yet opened.
 *
 * @param {object} [options]
 * @param {'release' | 'debug'} [options.entry]
 * @param {(config: object) => Promise<object>} [options.answerRequest] Resolves
 *   { status, headers, data } for an axios request. By default each one fails.
 */
export const createEntryPhone = ({
  entry = 'release',
  answerRequest = rejectRequest,
} = {}) => {
  const phone = createNativePhone(() => {
    mockHttp(config =>
      phone.network.isConnected ? answerRequest(config) : rejectRequest(),
    );
    const { AppRegistry } = require('react-native');
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    ENTRY_LOADERS[entry]();
    const [appName, getRoot] = registerComponent.mock.lastCall;
    return { appName, Root: getRoot() };
  });
  return phone;
};
