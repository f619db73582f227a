import Geolocation from '@react-native-community/geolocation';
import BackgroundFetch from 'react-native-background-fetch';
import { location } from '../../adapters/locationAdapter';
import { getPermission } from '../../adapters/locationPermissionAdapter';
import { mockPlatform } from './mockPlatform';

jest.mock('@react-native-community/geolocation', () =>
  require('./libraryMocks').createGeolocationMock(),
);
jest.mock('react-native-background-fetch', () =>
  require('./libraryMocks').createBackgroundFetchMock(),
);
jest.mock('../../adapters/locationPermissionAdapter');

const POSITION = { lat: 28.47, lon: -81.47 };
const COORDS = { latitude: 28.47, longitude: -81.47 };

const emitPosition = async ({ ageMs = 0 } = {}) => {
  await jest.advanceTimersByTimeAsync(0);
  Geolocation.emitPosition({ coords: COORDS, timestamp: Date.now() - ageMs });
};

const startMonitoring = async os => {
  mockPlatform(os);
  const handler = jest.fn(async () => {});
  location.onWake(handler);
  await location.setMonitoring(true);
  return handler;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  getPermission.mockResolvedValue('granted');
});

afterEach(async () => {
  await jest.runAllTimersAsync();
  await location.setMonitoring(false);
});

describe.each(['android', 'ios'])('on %s', os => {
  test('setMonitoring is idempotent', async () => {
    await startMonitoring(os);
    await location.setMonitoring(true);
    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });

  test('setMonitoring(false) stops all background work', async () => {
    await startMonitoring(os);
    await location.setMonitoring(false);
    expect(BackgroundFetch.stop).toHaveBeenCalledTimes(1);
    expect(Geolocation.listWatchModes()).toEqual([]);
  });

  test('a fetch event is finished even when the handler rejects', async () => {
    const handler = await startMonitoring(os);
    handler.mockRejectedValue(new Error('write failed'));
    const [, handleFetch] = BackgroundFetch.configure.mock.lastCall;
    await expect(handleFetch('task-1')).rejects.toThrow('write failed');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  test('getPosition resolves null without permission', async () => {
    mockPlatform(os);
    getPermission.mockResolvedValue('denied');
    expect(await location.getPosition()).toBeNull();
  });
});

describe('Android', () => {
  const runHeadlessTask = event =>
    BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

  test('the headless task calls the handler without a position', async () => {
    const handler = await startMonitoring('android');
    await runHeadlessTask({ taskId: 'task-1', timeout: false });
    expect(handler.mock.calls).toEqual([[]]);
  });

  test('a headless timeout only finishes the task', async () => {
    const handler = await startMonitoring('android');
    await runHeadlessTask({ taskId: 'task-1', timeout: true });
    expect(handler).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  test.each([
    ['success', onSuccess => onSuccess({ coords: COORDS }), POSITION],
    ['failure', (_onSuccess, onError) => onError({ code: 3 }), null],
  ])(
    'getPosition resolves on %s',
    async (_outcome, implementation, expected) => {
      mockPlatform('android');
      Geolocation.getCurrentPosition.mockImplementationOnce(implementation);
      expect(await location.getPosition()).toEqual(expected);
    },
  );
});

describe('iOS', () => {
  test('a significant change calls the handler with its position', async () => {
    const handler = await startMonitoring('ios');
    await emitPosition();
    expect(handler.mock.calls).toEqual([[POSITION]]);
  });

  test('a stale cached position is ignored', async () => {
    const handler = await startMonitoring('ios');
    await emitPosition({ ageMs: 3600000 });
    expect(handler).not.toHaveBeenCalled();
  });

  test('significant changes work with Background App Refresh off', async () => {
    BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));
    BackgroundFetch.status.mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);
    await startMonitoring('ios');
    expect(Geolocation.listWatchModes()).toEqual(['significant']);
  });

  test('concurrent reads replace the significant-change watch with one watch', async () => {
    await startMonitoring('ios');
    location.getPosition();
    location.getPosition();
    await jest.advanceTimersByTimeAsync(0);
    expect(Geolocation.listWatchModes()).toEqual(['standard']);
  });

  test.each([
    ['a position', emitPosition, POSITION],
    ['a timeout', () => jest.runAllTimersAsync(), null],
  ])(
    'monitoring resumes after a read ends with %s',
    async (_outcome, endRead, expected) => {
      await startMonitoring('ios');
      const pendingPosition = location.getPosition();
      await endRead();
      expect(await pendingPosition).toEqual(expected);
      expect(Geolocation.listWatchModes()).toEqual(['significant']);
    },
  );

  test('monitoring turned off during a read stays off', async () => {
    await startMonitoring('ios');
    const pendingPosition = location.getPosition();
    await jest.advanceTimersByTimeAsync(0);
    await location.setMonitoring(false);
    await emitPosition();
    await pendingPosition;
    expect(Geolocation.listWatchModes()).toEqual([]);
  });
});
