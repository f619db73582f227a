import { fireEvent, screen } from '@testing-library/react-native';
import { savePass } from '../../store/ledgerThunks';
import { buildPassFields, buildVisit, buildVisits } from '../support/builders';
import {
  flushUpdates,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { launchPhone, logVisits } from '../support/testPhone';

jest.useFakeTimers();

let phone;

const deleteFirstRow = async () => {
  fireEvent(
    screen.getAllByRole('button', { name: /saved$/ })[0],
    'accessibilityAction',
  );
  await flushUpdates();
};

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields()));
  await phone.dispatch(
    logVisits([
      buildVisit({ note: 'Fireworks' }),
      ...buildVisits(['2026-09-01', '2026-09-02']),
    ]),
  );
  await renderApp(phone);
  await pressControl('History');
});

test('one Undo brings back several quick deletes', async () => {
  const { visits } = phone.getRecords().ledgers.pass;
  await deleteFirstRow();
  await deleteFirstRow();
  expect(screen.getByText('2 entries deleted')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(phone.getRecords().ledgers.pass.visits).toEqual(visits);
});

test('a search shows the total of what it finds', () => {
  typeText('Search', 'fire');
  expect(screen.getByText('1 entry · $160 in all')).toBeOnTheScreen();
});
