import { screen } from '@testing-library/react-native';
import { buildLedger, TODAY } from '../support/builders';
import { LAKESIDE_POSITION, SAFARI_POSITION } from '../support/testCatalog';
import { pressButton, setSwitch } from './appDriver';
import { movePhoneTo } from './backgroundEvents';
import { describeOnPlatform } from './platform';
import { openSeededPhone, readStoredLedgers } from './seededPhone';

const REMINDER = {
  title: "Log today's visit?",
  body: 'It looks like you’re at Castle Park.',
};

const openMonitoringPhone = passFields =>
  openSeededPhone({
    ledgers: [buildLedger(passFields)],
    settings: { notifyOnProperty: true },
  });

/** Shows the reminder, and then terminates the app. */
const createRemindedPhone = async passFields => {
  const phone = await openMonitoringPhone(passFields);
  await movePhoneTo(phone, LAKESIDE_POSITION);
  await phone.app.enterState('terminated');
  return phone;
};

const pressLogIt = phone => {
  const [reminder] = phone.notifications.listVisible();
  return phone.notifications.pressAction(reminder.id, 'Log it');
};

describe('a background position', () => {
  test.each(['background', 'terminated'])(
    'at a covered park shows the reminder, with the app %s',
    async appState => {
      const phone = await openMonitoringPhone();
      await phone.app.enterState(appState);
      await movePhoneTo(phone, LAKESIDE_POSITION);
      expect(phone.notifications.listVisible()).toMatchObject([REMINDER]);
    },
  );

  test('at a park that no pass covers shows nothing', async () => {
    const phone = await openMonitoringPhone();
    await phone.app.enterState('terminated');
    await movePhoneTo(phone, SAFARI_POSITION);
    expect(phone.app.state).toBe('background');
    expect(phone.notifications.listVisible()).toEqual([]);
  });

  test('shows the reminder once Settings has requested both permissions', async () => {
    const phone = await openSeededPhone({ permission: 'undetermined' });
    await pressButton('Settings');
    await setSwitch(/^On-property reminder/, true);
    await phone.app.enterState('terminated');
    await movePhoneTo(phone, LAKESIDE_POSITION);
    expect(phone.notifications.listVisible()).toMatchObject([REMINDER]);
  });

  test('starts no process once the reminder is turned off', async () => {
    const phone = await openMonitoringPhone();
    await pressButton('Settings');
    await setSwitch(/^On-property reminder/, false);
    await phone.app.enterState('terminated');
    await movePhoneTo(phone, LAKESIDE_POSITION);
    expect(phone.app.state).toBe('terminated');
  });
});

describe('Log it, with the app terminated', () => {
  let phone;

  beforeEach(async () => {
    phone = await createRemindedPhone();
  });

  test('stores the visit without opening the app', async () => {
    await pressLogIt(phone);
    expect(await readStoredLedgers(phone)).toMatchObject([
      { visits: [{ date: TODAY, parkIds: ['castle'] }] },
    ]);
    expect(phone.app.state).toBe('background');
  });

  test('confirms with the new total', async () => {
    await pressLogIt(phone);
    expect(phone.notifications.listVisible()).toMatchObject([
      { body: 'Gold has recovered $169 of $800.' },
    ]);
  });

  test('leaves the next opening on Home', async () => {
    await pressLogIt(phone);
    await phone.app.open();
    expect(screen.getByText('Today is logged')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    phone.storage.failsWrites = true;
    await pressLogIt(phone);
    expect(phone.notifications.listVisible()).toMatchObject([
      { title: 'Your visit wasn’t logged' },
    ]);
  });

  describeOnPlatform('android', () => {
    test('finishes its headless task', async () => {
      await pressLogIt(phone);
      expect(phone.app.headlessTasks).toEqual([{ isFinished: true }]);
    });
  });
});

test('a pass named <b>Me stays text in a notification', async () => {
  const phone = await createRemindedPhone({ nickname: '<b>Me' });
  await pressLogIt(phone);
  expect(phone.notifications.listVisible()).toMatchObject([
    { body: '<b>Me has recovered $169 of $800.' },
  ]);
});
