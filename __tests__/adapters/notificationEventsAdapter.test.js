import { MINUTE_MS } from '../../functions/contract/calendarDates';
import { advanceTime } from '../entries/appLifecycle';
import { createNativePhone } from '../entries/nativePhone';
import { describeOnPlatform } from '../entries/platform';

const LINK = 'gateworth://pass/pass-1/visit/2026-10-01';
const REMINDER = {
  id: 'visit',
  title: 'Log today’s visit?',
  body: 'You’re at EPCOT.',
  link: LINK,
  actionLabel: 'Log it',
};

let handleAction;
let handlePress;
let notifications;
let phone;

beforeEach(async () => {
  handleAction = jest.fn(async () => {});
  handlePress = jest.fn();
  phone = createNativePhone(() => {
    ({ notifications } = require('../../adapters/notificationsAdapter'));
    notifications.onPress(handlePress);
    notifications.onAction(handleAction);
  });
  phone.notifications.permission = 'granted';
  await phone.app.open();
  await notifications.display(REMINDER);
});

describe.each(['active', 'background', 'terminated'])(
  'while the app is %s',
  state => {
    beforeEach(() => phone.app.enterState(state));

    test('a tap calls only the press handler, once', async () => {
      await phone.notifications.pressNotification('visit');
      expect(handlePress.mock.calls).toEqual([[LINK]]);
      expect(handleAction).not.toHaveBeenCalled();
    });

    test('the button calls only the action handler, once', async () => {
      await phone.notifications.pressAction('visit', 'Log it');
      expect(handleAction.mock.calls).toEqual([[LINK]]);
      expect(handlePress).not.toHaveBeenCalled();
    });

    test('a dismissal calls neither handler', async () => {
      await phone.notifications.dismissNotification('visit');
      expect(handleAction).not.toHaveBeenCalled();
      expect(handlePress).not.toHaveBeenCalled();
    });
  },
);

test('a tap opens the app', async () => {
  phone.app.kill();
  await phone.notifications.pressNotification('visit');
  expect(phone.app.state).toBe('active');
});

test('the button does not open the app', async () => {
  phone.app.kill();
  await phone.notifications.pressAction('visit', 'Log it');
  expect(phone.app.state).toBe('background');
});

test('a later tap on a notification with the same id is reported', async () => {
  await phone.notifications.pressNotification('visit');
  await advanceTime(MINUTE_MS);
  await notifications.display(REMINDER);
  await phone.notifications.pressNotification('visit');
  expect(handlePress).toHaveBeenCalledTimes(2);
});

describeOnPlatform('android', () => {
  test('the headless task lasts until the action handler resolves', async () => {
    handleAction.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 10000)),
    );
    phone.app.kill();
    await phone.notifications.pressAction('visit', 'Log it');
    expect(phone.app.hasUnfinishedHeadlessTask()).toBe(true);
    await advanceTime(10000);
    expect(phone.app.hasUnfinishedHeadlessTask()).toBe(false);
  });
});
