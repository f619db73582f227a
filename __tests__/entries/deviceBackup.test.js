import { screen } from '@testing-library/react-native';
import { buildLedger, TODAY } from '../support/builders';
import { LAKESIDE_POSITION } from '../support/testCatalog';
import { pressButton, setSwitch } from './appDriver';
import { movePhoneTo } from './backgroundEvents';
import {
  createFreshPhone,
  openSeededPhone,
  readStoredLedgers,
} from './seededPhone';

/** Opens a fresh install on a phone that the system restored from `oldPhone`. */
const openRestoredPhone = async oldPhone => {
  oldPhone.app.kill();
  const phone = createFreshPhone();
  phone.fileSystem.restoreDocuments(oldPhone.fileSystem);
  await phone.app.open();
  return phone;
};

const restoreLedgersFrom = async oldPhone => {
  const phone = await openRestoredPhone(oldPhone);
  await pressButton('Restore my passes');
  await pressButton('Restore');
  return readStoredLedgers(phone);
};

describe('with the copy turned on in Settings', () => {
  let oldPhone;

  beforeEach(async () => {
    oldPhone = await openSeededPhone();
    await pressButton('Settings');
    await setSwitch(/^Copy in the phone’s backup/, true);
  });

  test('a fresh install restores the records from onboarding', async () => {
    expect(await restoreLedgersFrom(oldPhone)).toEqual([buildLedger()]);
  });

  test('the restore ends on Home', async () => {
    await restoreLedgersFrom(oldPhone);
    expect(screen.getByRole('button', { name: 'Log visit' })).toBeOnTheScreen();
  });

  test('a fresh install finds nothing after Erase all data', async () => {
    await pressButton('Erase all data');
    await pressButton('Erase');
    await openRestoredPhone(oldPhone);
    expect(screen.getByText('Skip')).toBeOnTheScreen();
    expect(screen.queryByText('Restore my passes')).toBeNull();
  });
});

test('the copy has a visit that was saved just before leaving the app', async () => {
  const oldPhone = await openSeededPhone({ settings: { deviceBackup: 'on' } });
  await pressButton('Log visit');
  await pressButton('Save visit');
  await oldPhone.app.moveToBackground();
  expect(await restoreLedgersFrom(oldPhone)).toMatchObject([
    { visits: [{ date: TODAY }] },
  ]);
});

test('the copy has a visit that was logged from the reminder', async () => {
  const oldPhone = await openSeededPhone({
    settings: { deviceBackup: 'on', notifyOnProperty: true },
  });
  await movePhoneTo(oldPhone, LAKESIDE_POSITION);
  oldPhone.app.kill();
  const [reminder] = oldPhone.notifications.listVisible();
  await oldPhone.notifications.pressAction(reminder.id, 'Log it');
  expect(await restoreLedgersFrom(oldPhone)).toMatchObject([
    { visits: [{ date: TODAY }] },
  ]);
});
