import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { notifications } from '../../adapters/notificationsAdapter';
import { mockPlatform } from './mockPlatform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW = Date.parse('2026-09-01T12:00:00Z');
const LINK = 'gateworth://pass/pass-1';
const REMINDER = {
  id: 'perks',
  title: 'Perks end soon',
  body: '$24 in perks ends Sep 30',
  link: LINK,
  fireAt: NOW + 3600000,
};
const NATIVE_NOTIFICATION = { id: 'perks', data: { link: LINK } };

const emitEvent = (registerMethod, type) => {
  const [observer] = notifee[registerMethod].mock.lastCall;
  return observer({ type, detail: { notification: NATIVE_NOTIFICATION } });
};

const scheduleReminder = async overrides => {
  await notifications.schedule({ ...REMINDER, ...overrides });
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('maps the status %s to %s', async (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.getNotificationSettings.mockResolvedValueOnce(settings);
  notifee.requestPermission.mockResolvedValueOnce(settings);
  expect(await notifications.getPermission()).toBe(expected);
  expect(await notifications.requestPermission()).toBe(expected);
});

test('listPending returns what schedule was given', async () => {
  notifee.getTriggerNotifications.mockResolvedValueOnce([
    await scheduleReminder(),
  ]);
  expect(await notifications.listPending()).toEqual([REMINDER]);
});

test('schedule uses an inexact alarm', async () => {
  const { trigger } = await scheduleReminder();
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('schedule moves an elapsed fireAt into the future', async () => {
  const { trigger } = await scheduleReminder({ fireAt: NOW - 1 });
  expect(trigger.timestamp).toBeGreaterThan(NOW);
});

test('display posts a tappable notification to a channel that it created', async () => {
  await notifications.display(REMINDER);
  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    data: { link: LINK },
    android: { channelId: channel.id, pressAction: { id: 'default' } },
  });
});

test('listDisplayed omits the group summary of Android', async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { id: '0', notification: { id: '0' } },
    { id: 'perks', notification: NATIVE_NOTIFICATION },
  ]);
  expect(await notifications.listDisplayed()).toEqual([
    { id: 'perks', link: LINK },
  ]);
});

test('cancel passes only the given ids', async () => {
  await notifications.cancel([]);
  await notifications.cancel(['perks']);
  expect(notifee.cancelAllNotifications.mock.calls).toEqual([[['perks']]]);
});

test.each([
  ['android', notifee.openNotificationSettings],
  ['ios', Linking.openSettings],
])('openSettings opens the system settings on %s', (os, expectedMethod) => {
  mockPlatform(os);
  notifications.openSettings();
  expect(expectedMethod).toHaveBeenCalledTimes(1);
});

describe('onPress', () => {
  const registerHandler = async (os, { isColdStart = false } = {}) => {
    mockPlatform(os);
    notifee.getInitialNotification.mockResolvedValue(
      isColdStart ? { notification: NATIVE_NOTIFICATION } : null,
    );
    const handler = jest.fn();
    notifications.onPress(handler);
    await jest.advanceTimersByTimeAsync(0);
    return handler;
  };

  describe.each(['android', 'ios'])('on %s', os => {
    test.each(['onForegroundEvent', 'onBackgroundEvent'])(
      'reports a tap from %s',
      async registerMethod => {
        const handler = await registerHandler(os);
        await emitEvent(registerMethod, EventType.PRESS);
        expect(handler.mock.calls).toEqual([[LINK]]);
      },
    );

    test('reports a cold-start tap once when it also arrives as an event', async () => {
      const handler = await registerHandler(os, { isColdStart: true });
      await emitEvent('onForegroundEvent', EventType.PRESS);
      expect(handler.mock.calls).toEqual([[LINK]]);
    });
  });

  test('reports the initial notification on Android', async () => {
    const handler = await registerHandler('android', { isColdStart: true });
    expect(handler.mock.calls).toEqual([[LINK]]);
  });

  test('reports a later tap on a notification with the same id', async () => {
    const handler = await registerHandler('android', { isColdStart: true });
    jest.advanceTimersByTime(60000);
    await emitEvent('onBackgroundEvent', EventType.PRESS);
    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('ignores a dismissal', async () => {
    const handler = await registerHandler('android');
    await emitEvent('onBackgroundEvent', EventType.DISMISSED);
    expect(handler).not.toHaveBeenCalled();
  });
});
