import { MINUTE_MS } from '../../functions/contract/calendarDates';
import { advanceTime } from '../entries/appLifecycle';
import { createNativePhone } from '../entries/nativePhone';
import { describeOnPlatform } from '../entries/platform';

const POSITION = { lat: 28.47, lon: -81.47 };
const APP_STATES = ['active', 'background', 'terminated'];

let handleWake;
let location;
let phone;

const readPosition = async () => {
  const pendingPosition = location.getPosition();
  await advanceTime(MINUTE_MS);
  return pendingPosition;
};

beforeEach(async () => {
  handleWake = jest.fn(async () => {});
  phone = createNativePhone(() => {
    ({ location } = require('../../adapters/locationAdapter'));
    location.onWake(handleWake);
    location.setMonitoring(true);
  });
  phone.locationPermission.status = 'granted';
  await phone.app.open();
});

test('getPosition resolves a recent position', async () => {
  await phone.geolocation.moveTo(POSITION);
  expect(await readPosition()).toEqual(POSITION);
});

test('getPosition resolves null when the only position is stale', async () => {
  await phone.geolocation.moveTo(POSITION);
  await advanceTime(60 * MINUTE_MS);
  expect(await readPosition()).toBeNull();
});

test('getPosition resolves null without permission', async () => {
  await phone.geolocation.moveTo(POSITION);
  phone.locationPermission.status = 'denied';
  expect(await readPosition()).toBeNull();
});

test('nothing starts the app after setMonitoring(false)', async () => {
  await location.setMonitoring(false);
  phone.app.kill();
  await phone.geolocation.moveTo(POSITION);
  await phone.backgroundFetch.runTask();
  expect(phone.app.state).toBe('terminated');
});

test('a repeated setMonitoring(true) does not repeat the handler', async () => {
  await location.setMonitoring(true);
  await phone.geolocation.moveTo(POSITION);
  await phone.backgroundFetch.runTask();
  expect(handleWake).toHaveBeenCalledTimes(1);
});

describeOnPlatform('android', () => {
  test.each(APP_STATES)(
    'the periodic task calls the handler of an app that is %s',
    async state => {
      await phone.app.enterState(state);
      await phone.backgroundFetch.runTask();
      expect(handleWake.mock.calls).toEqual([[]]);
    },
  );

  test('the task stays open while the handler runs', async () => {
    handleWake.mockReturnValue(new Promise(() => {}));
    await phone.backgroundFetch.runTask();
    expect(phone.backgroundFetch.hasUnfinishedTask).toBe(true);
  });

  test('the task is finished when the handler rejects', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    handleWake.mockRejectedValue(new Error('write failed'));
    phone.app.kill();
    await phone.backgroundFetch.runTask();
    expect(phone.backgroundFetch.hasUnfinishedTask).toBe(false);
  });

  test.each(APP_STATES)(
    'a timeout only finishes the task of an app that is %s',
    async state => {
      await phone.app.enterState(state);
      await phone.backgroundFetch.runTask({ isTimeout: true });
      expect(handleWake).not.toHaveBeenCalled();
      expect(phone.backgroundFetch.hasUnfinishedTask).toBe(false);
    },
  );
});

describeOnPlatform('ios', () => {
  test.each(APP_STATES)(
    'a significant change reaches the handler of an app that is %s',
    async state => {
      await phone.app.enterState(state);
      await phone.geolocation.moveTo(POSITION);
      expect(handleWake.mock.calls).toEqual([[POSITION]]);
    },
  );

  test('a stale cached position does not reach the handler', async () => {
    await phone.geolocation.moveTo(POSITION);
    await advanceTime(60 * MINUTE_MS);
    handleWake.mockClear();
    await phone.app.restart();
    expect(handleWake).not.toHaveBeenCalled();
  });

  test('concurrent reads each resolve', async () => {
    await phone.geolocation.moveTo(POSITION);
    const positions = Promise.all([location.getPosition(), readPosition()]);
    expect(await positions).toEqual([POSITION, POSITION]);
  });

  test.each([
    ['a position', () => phone.geolocation.moveTo(POSITION)],
    ['a timeout', () => advanceTime(MINUTE_MS)],
    ['a move to the background', () => phone.app.moveToBackground()],
  ])(
    'monitoring resumes after a read ends with %s',
    async (_outcome, endRead) => {
      location.getPosition();
      await advanceTime();
      await endRead();
      expect(phone.geolocation.isMonitoringSignificantChanges).toBe(true);
      expect(phone.geolocation.isUpdatingLocation).toBe(false);
    },
  );

  test('monitoring turned off during a read stays off', async () => {
    location.getPosition();
    await advanceTime();
    await location.setMonitoring(false);
    await phone.geolocation.moveTo(POSITION);
    expect(phone.geolocation.isMonitoringSignificantChanges).toBe(false);
  });
});
