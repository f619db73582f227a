import { advanceTime } from '../entries/appLifecycle';
import { createNativePhone } from '../entries/nativePhone';
import { describeOnPlatform } from '../entries/platform';

let clock;
let listener;
let phone;
let unsubscribe;

beforeEach(async () => {
  phone = createNativePhone(() => {
    ({ clock } = require('../../adapters/clockAdapter'));
  });
  await phone.app.open();
  jest.setSystemTime(Date.parse('2026-09-01T12:00:45Z'));
  listener = jest.fn(() => new Date(clock.now()).toISOString());
  unsubscribe = clock.subscribe(listener);
});

test('calls the listener at each minute boundary', async () => {
  await advanceTime(80000);
  expect(listener.mock.results.map(result => result.value)).toEqual([
    '2026-09-01T12:01:00.000Z',
    '2026-09-01T12:02:00.000Z',
  ]);
});

test('does not call the listener when the app leaves the foreground', async () => {
  await phone.app.moveToBackground();
  expect(listener).not.toHaveBeenCalled();
});

test('calls the listener when the app returns to the foreground', async () => {
  await phone.app.moveToBackground();
  await phone.app.open();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribe stops the timer', async () => {
  unsubscribe();
  await advanceTime(120000);
  expect(listener).not.toHaveBeenCalled();
});

describeOnPlatform('android', () => {
  test('getUtcOffset is negative west of Greenwich', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(300);
    expect(clock.getUtcOffset()).toBe(-300);
  });
});

describeOnPlatform('ios', () => {
  test('getUtcOffset follows a time zone change within a process', () => {
    phone.system.utcOffset = -420;
    expect(clock.getUtcOffset()).toBe(-420);
  });
});
