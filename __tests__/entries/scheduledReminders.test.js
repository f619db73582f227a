import { deliverNotificationsAt } from './backgroundEvents';
import { describeOnPlatform } from './platform';
import { openSeededPhone } from './seededPhone';

const CALIFORNIA_UTC_OFFSET = -420;
// 30 days before the seeded pass expires.
const REMINDER_DATE = '2026-12-10';
const REMINDER_ID = 'renewal:2027-01-09';

let phone;

beforeEach(async () => {
  phone = await openSeededPhone({ settings: { notifyPerks: false } });
});

const expectOneAlertAtTen = () => {
  phone.app.kill();
  deliverNotificationsAt(phone, REMINDER_DATE, '09:59');
  expect(phone.notifications.alertedIds).toEqual([]);
  deliverNotificationsAt(phone, REMINDER_DATE, '10:00');
  expect(phone.notifications.alertedIds).toEqual([REMINDER_ID]);
  expect(phone.notifications.pending.size).toBe(0);
};

test('a reminder alerts once after a restart', async () => {
  await phone.app.restart();
  expectOneAlertAtTen();
});

test.each(['background', 'terminated'])(
  'a reminder keeps its Florida time when the UTC offset changes with the app %s',
  async appState => {
    await phone.app.enterState(appState);
    phone.system.utcOffset = CALIFORNIA_UTC_OFFSET;
    await phone.app.open();
    expectOneAlertAtTen();
  },
);

test('a launch does not repeat a delivered reminder', async () => {
  phone.app.kill();
  deliverNotificationsAt(phone, REMINDER_DATE, '10:00');
  await phone.app.open();
  expect(phone.notifications.alertedIds).toEqual([REMINDER_ID]);
});

describeOnPlatform('android', () => {
  test('a launch re-arms a reminder after a force stop', async () => {
    phone.notifications.forceStopApp();
    await phone.app.open();
    expectOneAlertAtTen();
  });

  test('a reminder that was due during a force stop alerts once, at the next launch', async () => {
    phone.notifications.forceStopApp();
    deliverNotificationsAt(phone, REMINDER_DATE, '12:00');
    await phone.app.open();
    await phone.app.restart();
    expect(phone.notifications.alertedIds).toEqual([REMINDER_ID]);
  });
});
