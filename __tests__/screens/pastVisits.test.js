import { act, screen } from '@testing-library/react-native';
import { savePass } from '../../store/ledgerThunks';
import { buildPassFields } from '../support/builders';
import { flushUpdates, pressControl, renderApp } from '../support/renderApp';
import { launchPhone } from '../support/testPhone';

jest.useFakeTimers();

const openPastVisits = async deviceState => {
  const phone = await launchPhone({ deviceState });
  await phone.dispatch(
    savePass(buildPassFields({ purchaseDate: '2026-09-15' })),
  );
  await renderApp(phone, 'gateworth://pass/pass');
  await pressControl('Add past visits');
  return phone;
};

test('the total includes parking on a day that moves the pass’s start', async () => {
  await openPastVisits();
  await pressControl('Parking used', 'checkbox');
  await pressControl(/September 10,/, 'checkbox');
  await pressControl('Move start');
  expect(screen.getByText('1 day · $204')).toBeOnTheScreen();
});

test('the first park is selected when the catalog arrives after the screen opens', async () => {
  const phone = await openPastVisits({ isOffline: true });
  act(() => phone.device.setState({ isOffline: false }));
  await flushUpdates();
  expect(screen.getByRole('radio', { name: 'Castle Park' })).toBeChecked();
});
