import { fireEvent, screen } from '@testing-library/react-native';
import { savePass } from '../../store/ledgerThunks';
import { buildPassFields } from '../support/builders';
import {
  flushUpdates,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { launchPhone } from '../support/testPhone';

jest.useFakeTimers();

let phone;

const listVisits = () => phone.getRecords().ledgers.pass.visits;

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields({ tierId: 'silver' })));
  await renderApp(phone);
  await pressControl('Log visit');
});

test('today’s visit takes two taps from Home', async () => {
  await pressControl('Save visit');
  expect(listVisits()).toMatchObject([
    { date: '2026-10-01', entrySavingCents: 16900 },
  ]);
});

test('two quick taps on Save make one record', async () => {
  const saveButton = screen.getByRole('button', { name: 'Save visit' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();
  expect(listVisits()).toHaveLength(1);
});

test('Yesterday takes one tap', async () => {
  await pressControl('Yesterday');
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2026-09-30');
});

test('a blockout date shows a warning', () => {
  typeText('Date', '2026-07-04');
  expect(
    screen.getByText(/Blocked out at Castle Park on this date for Silver/),
  ).toBeOnTheScreen();
});

test('an invalid amount is refused and the rest of the form is kept', async () => {
  typeText('Note', 'Fireworks');
  typeText('Entry saving', '12.345');
  await pressControl('Save visit');
  expect(
    screen.getByText('Use at most two digits for the cents.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fireworks');
});

test('leaving with typed text asks first', async () => {
  typeText('Note', 'Fireworks');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fireworks');
});

describe('when the write fails', () => {
  beforeEach(async () => {
    phone.device.setState({ failsWrites: true });
    await pressControl('Save visit');
  });

  test('the failure shows, and "saved" does not', () => {
    expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Visit saved')).toBeNull();
  });

  test('trying again stores one visit', async () => {
    phone.device.setState({ failsWrites: false });
    await pressControl('Try again');
    expect(listVisits()).toHaveLength(1);
  });
});

test('the form stays open until its write has finished', async () => {
  phone.storage.setMany = () => new Promise(() => {});
  await pressControl('Save visit');
  await pressControl('Back');
  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});
