import { fireEvent, screen } from '@testing-library/react-native';
import { savePass } from '../../store/ledgerThunks';
import { buildPassFields } from '../support/builders';
import {
  advancePastDoubleTap,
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
    screen.getByText(/Blocked out at Castle Park on this date/),
  ).toBeOnTheScreen();
});

describe('an invalid amount', () => {
  beforeEach(async () => {
    typeText('Note', 'Fireworks');
    typeText('Entry saving', '12.345');
    await pressControl('Save visit');
  });

  test('is refused with its reason', () => {
    expect(
      screen.getByText('Use at most two digits for the cents.'),
    ).toBeOnTheScreen();
  });

  test('leaves the rest of the form as typed', () => {
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fireworks');
  });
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

test('a form that is changed and changed back leaves without asking', async () => {
  typeText('Note', 'Fireworks');
  typeText('Note', '');
  await pressControl('Back');
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('the first tap on another park replaces the guess', async () => {
  await pressControl('Future Park', 'checkbox');
  expect(screen.getByLabelText('Day’s total: $159')).toBeOnTheScreen();
});

test('a later tap on another park adds a hop', async () => {
  await pressControl('Future Park', 'checkbox');
  await pressControl('Castle Park', 'checkbox');
  expect(screen.getByLabelText('Day’s total: $249')).toBeOnTheScreen();
});

test('Use gate price returns a typed amount to the default', async () => {
  typeText('Entry saving', '100');
  await pressControl('Use gate price');
  expect(screen.getByLabelText('Entry saving')).toHaveDisplayValue('169');
});

test('a future date can be planned, which logs nothing', async () => {
  typeText('Date', '2026-10-10');
  await pressControl('Plan this day');
  expect(phone.getRecords()).toMatchObject({
    plannedVisits: [{ date: '2026-10-10' }],
    ledgers: { pass: { visits: [] } },
  });
});

test('trying a failed plan again saves the plan, not a visit', async () => {
  typeText('Date', '2026-10-10');
  phone.device.setState({ failsWrites: true });
  await pressControl('Plan this day');
  phone.device.setState({ failsWrites: false });
  await pressControl('Try again');
  expect(phone.getRecords()).toMatchObject({
    plannedVisits: [{ date: '2026-10-10' }],
    ledgers: { pass: { visits: [] } },
  });
});

test('a tap outside a dialog closes it', async () => {
  typeText('Note', 'Fireworks');
  await pressControl('Back');
  await advancePastDoubleTap();
  fireEvent.press(screen.getByTestId('dialog-backdrop'));
  await flushUpdates();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('Home says that today is logged, and opens it', async () => {
  for (const label of ['Save visit', 'Back', /^Today is logged/]) {
    await pressControl(label);
  }
  expect(screen.getByRole('heading', { name: 'Edit visit' })).toBeOnTheScreen();
});
