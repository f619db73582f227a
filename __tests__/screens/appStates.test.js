import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { DEVICE_BACKUP_KEY } from '../../dev/fakes/fakeDeviceBackup';
import { MINUTE_MS } from '../../functions/contract/calendarDates';
import * as chartPresenter from '../../services/payback/chartPresenter';
import { savePass } from '../../store/ledgerThunks';
import { buildPassFields, buildVisit } from '../support/builders';
import { flushUpdates, pressControl, renderApp } from '../support/renderApp';
import { launchPhone, logVisits } from '../support/testPhone';

jest.useFakeTimers();

let phone;

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields()));
});

test('without billing the Paywall offers no purchase', async () => {
  phone.adapterOverrides = { billing: null, push: null };
  await renderApp(phone);
  await pressControl('Add pass');
  expect(screen.getByText(/Purchases are not available/)).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade to Pro')).toBeNull();
});

test('Home follows the clock past midnight', async () => {
  await renderApp(phone);
  await act(() => phone.setClock('2026-10-02', '00:01'));
  expect(screen.getByText('Fri, Oct 2')).toBeOnTheScreen();
});

test.each([
  ['20:59', 0],
  ['21:00', 1],
])('at %s Home has %i Tomorrow strips', async (time, count) => {
  await phone.setClock('2026-10-01', time);
  await renderApp(phone);
  expect(screen.queryAllByText('Tomorrow')).toHaveLength(count);
});

test('park data refreshes every five minutes', async () => {
  await renderApp(phone);
  phone.requests.length = 0;
  await act(() => jest.advanceTimersByTimeAsync(10 * MINUTE_MS));
  expect(phone.requests.filter(({ url }) => url === '/catalog')).toHaveLength(
    2,
  );
});

test.each([
  [true, 0],
  [false, 2],
])(
  'with reduced motion %s the celebration starts %i animations',
  async (isReduced, count) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
    await renderApp(phone);
    const timing = jest.spyOn(Animated, 'timing');
    await act(() =>
      phone.dispatch(logVisits([buildVisit({ entrySavingCents: 80000 })])),
    );
    expect(screen.getByText('Your pass paid for itself!')).toBeOnTheScreen();
    expect(timing).toHaveBeenCalledTimes(count);
    timing.mockRestore();
  },
);

describe('a screen that throws', () => {
  const error = new Error('buildPaybackChart failed');
  let spies;

  beforeEach(async () => {
    spies = [
      jest.spyOn(console, 'error').mockImplementation(() => {}),
      jest.spyOn(chartPresenter, 'buildPaybackChart').mockImplementation(() => {
        throw error;
      }),
    ];
    await renderApp(phone, 'gateworth://pass/pass');
  });

  afterEach(() => spies.forEach(spy => spy.mockRestore()));

  test('is reported', () => {
    expect(phone.adapters.crashReports.captureError).toHaveBeenCalledWith(
      error,
    );
  });

  test('offers a way back to Home', async () => {
    await pressControl('Back to Home');
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

test('the app refreshes when the connection returns', async () => {
  phone.device.setState({ isOffline: true });
  await renderApp(phone);
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  act(() => phone.device.setState({ isOffline: false }));
  await flushUpdates();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('the Paywall shows the offer’s price and period', async () => {
  await renderApp(phone);
  await pressControl('Add pass');
  expect(screen.getByText('$14.99 a year')).toBeOnTheScreen();
});

test.each(['Add pass', 'Settings'])(
  'the privacy policy opens from %s',
  async label => {
    const linking = {
      getInitialURL: async () => null,
      addEventListener: () => ({ remove: () => {} }),
      openURL: jest.fn(async () => {}),
    };
    phone.adapterOverrides = {
      linking,
      privacyPolicyUrl: 'https://example.com/privacy',
    };
    await renderApp(phone);
    await pressControl(label);
    await pressControl('Privacy policy');
    expect(linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
  },
);

test('raw data sent on Android, where the outcome is unknown, allows starting over', async () => {
  phone.storage.values.set('records:pass:pass', '{"broken');
  await renderApp(phone);
  phone.adapters.sharing.shareFile.mockResolvedValue('unknown');
  await pressControl('Send raw data to another app');
  expect(screen.getByRole('button', { name: 'Start over' })).toBeOnTheScreen();
});

test('Settings asks before it replaces a copy that came with the phone', async () => {
  phone.storage.values.set(DEVICE_BACKUP_KEY, 'unrestored');
  await renderApp(phone);
  await pressControl('Settings');
  fireEvent(
    screen.getByLabelText(/^Copy in the phone’s backup/),
    'valueChange',
    true,
  );
  await flushUpdates();
  expect(screen.getByText(/^Replace the copy/)).toBeOnTheScreen();
  expect(phone.storage.values.get(DEVICE_BACKUP_KEY)).toBe('unrestored');
});
