import { screen } from '@testing-library/react-native';
import { buildLedger } from '../support/builders';
import {
  chooseDate,
  chooseOption,
  getScreenTitle,
  pressButton,
  typeText,
} from './appDriver';
import {
  createFreshPhone,
  openSeededPhone,
  readStoredLedgers,
} from './seededPhone';

test('a fresh install stores a pass from the native pickers, and its first visit', async () => {
  const phone = createFreshPhone();
  await phone.app.open();
  await pressButton('Skip');

  await pressButton('Add your first pass');
  await chooseOption('Resort', 'Lakeside');
  await chooseOption('Tier', 'Gold');
  typeText('Price paid', '850');
  await chooseDate(phone, 'Purchase date', '2026-09-01');
  await pressButton('Save pass');

  await pressButton('Log visit');
  await chooseDate(phone, 'Date', '2026-09-12');
  await pressButton('Save visit');

  expect(await readStoredLedgers(phone)).toMatchObject([
    {
      pass: { tierId: 'gold', pricePaid: 85000, purchaseDate: '2026-09-01' },
      visits: [{ date: '2026-09-12', entrySavingCents: 16900 }],
    },
  ]);
});

test('choosing an event tier opens the Paywall before Save', async () => {
  await openSeededPhone({ ledgers: [] });
  await pressButton('Add your first pass');
  await chooseOption('Resort', 'Lakeside');
  await chooseOption('Tier', 'Fear Pass');
  expect(getScreenTitle()).toBe('Gateworth Pro');
});

describe('a saved visit', () => {
  let phone;

  beforeEach(async () => {
    phone = await openSeededPhone();
    await pressButton('Log visit');
    await pressButton('Save visit');
  });

  test('is on Home after a restart without a connection', async () => {
    await phone.network.changeConnection('none');
    await phone.app.restart();
    expect(
      screen.getByRole('button', { name: /^Today is logged.*Castle Park/ }),
    ).toBeOnTheScreen();
  });

  test('plays one light haptic', () => {
    expect(phone.haptics.playedTypes).toEqual(['impactLight']);
  });
});

test('a failed save plays no haptic', async () => {
  const phone = await openSeededPhone();
  await pressButton('Log visit');
  phone.storage.failsWrites = true;
  await pressButton('Save visit');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(phone.haptics.playedTypes).toEqual([]);
});

test('the celebration plays the success haptic', async () => {
  const phone = await openSeededPhone({
    ledgers: [buildLedger({ pricePaid: 10000 })],
  });
  await pressButton('Log visit');
  await pressButton('Save visit');
  expect(phone.haptics.playedTypes).toContain('notificationSuccess');
});
