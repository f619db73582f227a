// Runs the real SDK with an in-memory transport, to see what would be sent.
import * as Sentry from '@sentry/react-native';
import { createCrashReports } from '../../adapters/crashReportsAdapter';

const mockEnvelopes = [];

jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, and symbolicates over HTTP in __DEV__.
  jest.useFakeTimers();
  global.__DEV__ = false;
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async envelope => {
      mockEnvelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
  return {
    ...sdk,
    init: jest.fn(options =>
      sdk.init({
        ...options,
        transport,
        enableNative: false,
        patchGlobalPromise: false,
      }),
    ),
  };
});

const createError = message => {
  const error = new SyntaxError(message);
  error.stack = `SyntaxError: ${message}\n    at parseBackup (address at main.jsbundle:1:2345)`;
  return error;
};

const listSentItems = async () => {
  await jest.advanceTimersByTimeAsync(1000);
  return mockEnvelopes.flatMap(([, items]) =>
    items.map(([, payload]) => payload),
  );
};

beforeEach(() => {
  jest.clearAllMocks();
  mockEnvelopes.length = 0;
});

test('does nothing without a DSN', async () => {
  const crashReports = createCrashReports('');
  crashReports.setInstallId('install-1');
  crashReports.captureError(createError('failed'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(await listSentItems()).toEqual([]);
});

describe('with a DSN', () => {
  let crashReports;

  beforeEach(() => {
    crashReports = createCrashReports('https://key@sentry.invalid/1');
  });

  test('sends the error type, the stack and the install id', async () => {
    crashReports.setInstallId('install-1');
    crashReports.captureError(createError('failed'));
    expect(await listSentItems()).toMatchObject([
      {
        user: { id: 'install-1' },
        exception: {
          values: [
            {
              type: 'SyntaxError',
              stacktrace: { frames: [{ function: 'parseBackup' }] },
            },
          ],
        },
      },
    ]);
  });

  test.each([
    ['a message', 'Unexpected token in "Epcot with Grandma"'],
    [
      'a message line that parses as a frame',
      'Invalid note:\n  at Epcot (with Grandma)',
    ],
  ])('drops %s', async (_description, message) => {
    crashReports.captureError(createError(message));
    const [event] = await listSentItems();
    expect(JSON.stringify(event)).not.toContain('Grandma');
  });

  test('sends a placeholder geo before the install id is known', async () => {
    Sentry.setUser(null);
    crashReports.captureError(createError('failed'));
    const [event] = await listSentItems();
    expect(event.user).toEqual({ geo: { region: 'Not collected' } });
  });

  test('puts the placeholder geo on the scope that the native SDKs copy', () => {
    crashReports.setInstallId('install-1');
    expect(Sentry.getIsolationScope().getUser()).toEqual({
      id: 'install-1',
      geo: { region: 'Not collected' },
    });
  });

  test('drops everything attached to the scope', async () => {
    Sentry.withScope(scope => {
      scope.addBreadcrumb({ message: 'Grandma' });
      scope.setContext('device', { name: 'Grandma’s iPhone' });
      scope.setContext('state', { note: 'Grandma' });
      scope.setExtra('note', 'Grandma');
      scope.setTag('nickname', 'Grandma');
      scope.setUser({ id: 'install-1', username: 'Grandma' });
      crashReports.captureError(createError('failed'));
    });
    const [event] = await listSentItems();
    expect(JSON.stringify(event)).not.toContain('Grandma');
  });

  test('drops the fields of a thrown object', async () => {
    crashReports.captureError({ note: 'Grandma' });
    const [event] = await listSentItems();
    expect(JSON.stringify(event)).not.toContain('Grandma');
  });

  test('disables what native crashes would carry past beforeSend', () => {
    expect(Sentry.init.mock.lastCall[0]).toMatchObject({
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
    });
  });
});
