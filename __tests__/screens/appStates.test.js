import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { MINUTE_MS } from '../../functions/contract/calendarDates';
import * as chartService from '../../services/payback/chartService';
import { savePass } from '../../store/ledgerThunks';
import { buildPassFields } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { launchPhone } from '../support/testPhone';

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

test('park days refresh every five minutes', async () => {
  await renderApp(phone);
  phone.requests.length = 0;
  await act(() => jest.advanceTimersByTimeAsync(10 * MINUTE_MS));
  expect(phone.requests.filter(({ url }) => url === '/parkDays')).toHaveLength(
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
      phone.dispatch(savePass(buildPassFields({ pricePaid: 0 }))),
    );
    expect(screen.getByText('Your pass paid for itself!')).toBeOnTheScreen();
    expect(timing).toHaveBeenCalledTimes(count);
    timing.mockRestore();
  },
);

test('a screen that throws is reported and offers a way back', async () => {
  const error = new Error('buildPaybackChart failed');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(chartService, 'buildPaybackChart').mockImplementation(() => {
      throw error;
    }),
  ];
  await renderApp(phone, 'gateworth://pass/pass');
  await pressControl('Back to Home');
  spies.forEach(spy => spy.mockRestore());
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(phone.adapters.crashReports.captureError).toHaveBeenCalledWith(error);
});
