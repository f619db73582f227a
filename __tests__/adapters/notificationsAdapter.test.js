import { advanceTime } from '../entries/appLifecycle';
import { createNativePhone } from '../entries/nativePhone';
import { describeOnPlatform } from '../entries/platform';

const HOUR_MS = 3600000;
const REMINDER = {
  id: 'perks',
  title: 'Perks on <b>Me end soon',
  body: 'Food & Wine &amp; more\n$24 < $30',
  link: 'gateworth://pass/pass-1',
};

let fireAt;
let notifications;
let phone;

const scheduleReminder = () => notifications.schedule({ ...REMINDER, fireAt });

const advanceClockTo = async timestamp => {
  await advanceTime(timestamp - Date.now());
  phone.notifications.deliverDueNotifications();
};

beforeEach(async () => {
  phone = createNativePhone(() => {
    ({ notifications } = require('../../adapters/notificationsAdapter'));
  });
  phone.notifications.permission = 'granted';
  await phone.app.open();
  fireAt = Date.now() + 24 * HOUR_MS;
});

test.each(['granted', 'denied'])(
  'requestPermission resolves the answer %s',
  async answer => {
    phone.notifications.permission = 'undetermined';
    phone.notifications.promptAnswer = answer;
    expect(await notifications.requestPermission()).toBe(answer);
  },
);

test('markup in the title and body is shown as text', async () => {
  await notifications.display(REMINDER);
  expect(phone.notifications.listVisible()).toMatchObject([
    { title: REMINDER.title, body: REMINDER.body, expandedBody: REMINDER.body },
  ]);
});

test('listPending returns what schedule was given', async () => {
  await scheduleReminder();
  expect(await notifications.listPending()).toEqual([{ ...REMINDER, fireAt }]);
});

test('listDisplayed returns what display was given', async () => {
  await notifications.display(REMINDER);
  expect(await notifications.listDisplayed()).toEqual([REMINDER]);
});

test('an id that is scheduled twice alerts once', async () => {
  await scheduleReminder();
  await scheduleReminder();
  await advanceClockTo(fireAt);
  expect(phone.notifications.alertedIds).toEqual(['perks']);
});

test('schedule moves an elapsed fireAt into the future', async () => {
  await notifications.schedule({ ...REMINDER, fireAt: Date.now() - 1 });
  const [pending] = await notifications.listPending();
  expect(pending.fireAt).toBeGreaterThan(Date.now());
});

test('display replaces a displayed notification with the same id', async () => {
  await notifications.display(REMINDER);
  await notifications.display({ ...REMINDER, body: 'Updated' });
  expect(phone.notifications.listVisible()).toMatchObject([
    { body: 'Updated' },
  ]);
});

test('display replaces a pending notification with the same id', async () => {
  await scheduleReminder();
  await notifications.display(REMINDER);
  await advanceClockTo(fireAt);
  expect(phone.notifications.alertedIds).toEqual(['perks']);
});

test.each(['active', 'background'])(
  'isSilent replaces the text without an alert while the app is %s',
  async state => {
    await phone.app.enterState(state);
    await notifications.display(REMINDER);
    await notifications.display({
      ...REMINDER,
      body: 'Updated',
      isSilent: true,
    });
    expect(phone.notifications.listVisible()).toMatchObject([
      { body: 'Updated' },
    ]);
    expect(phone.notifications.alertedIds).toEqual(['perks']);
  },
);

test('isSilent does not alert when there is nothing to replace', async () => {
  await notifications.display({ ...REMINDER, isSilent: true });
  expect(phone.notifications.alertedIds).toEqual([]);
});

test('a notification without actionLabel has no button', async () => {
  await notifications.display({
    ...REMINDER,
    id: 'visit',
    actionLabel: 'Log it',
  });
  await notifications.display(REMINDER);
  expect(phone.notifications.listVisible()).toMatchObject([
    { id: 'visit', actions: [{ label: 'Log it' }] },
    { id: 'perks', actions: [] },
  ]);
});

test.each([
  [[], ['perks', 'visit']],
  [['perks'], ['visit']],
])('cancel(%j) leaves %j', async (ids, expectedIds) => {
  await notifications.display(REMINDER);
  await notifications.display({ ...REMINDER, id: 'visit' });
  await notifications.cancel(ids);
  expect(phone.notifications.listVisible().map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

describeOnPlatform('android', () => {
  test('a permission that was never requested is denied', async () => {
    phone.notifications.permission = 'undetermined';
    expect(await notifications.getPermission()).toBe('denied');
  });

  test('schedule uses an inexact alarm', async () => {
    const { AlarmType } = require('@notifee/react-native');
    await scheduleReminder();
    const { trigger } = phone.notifications.pending.get('perks');
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('schedule re-arms an alarm that a force stop cleared', async () => {
    await scheduleReminder();
    phone.notifications.forceStopApp();
    await phone.app.open();
    await scheduleReminder();
    await advanceClockTo(fireAt);
    expect(phone.notifications.alertedIds).toEqual(['perks']);
  });

  test('listDisplayed omits the group summary of the system', async () => {
    phone.notifications.displayed.set('0', { notification: { id: '0' } });
    expect(await notifications.listDisplayed()).toEqual([]);
  });

  test('openSettings opens the notification settings', async () => {
    await notifications.openSettings();
    expect(phone.notifications.hasOpenedSettings).toBe(true);
  });
});

describeOnPlatform('ios', () => {
  test('a permission that was never requested is undetermined', async () => {
    phone.notifications.permission = 'undetermined';
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  test('schedule corrects a trigger that a time zone change shifted', async () => {
    phone.system.utcOffset = -420;
    await scheduleReminder();
    phone.system.utcOffset = -240;
    await scheduleReminder();
    await advanceClockTo(fireAt - 1);
    expect(phone.notifications.alertedIds).toEqual([]);
    await advanceClockTo(fireAt);
    expect(phone.notifications.alertedIds).toEqual(['perks']);
  });

  test('openSettings opens the settings of the app', async () => {
    await notifications.openSettings();
    expect(phone.linking.hasOpenedSettings).toBe(true);
  });
});
