import { screen } from '@testing-library/react-native';
import { savePass } from '../../store/ledgerThunks';
import { buildPassFields } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { launchPhone } from '../support/testPhone';

jest.useFakeTimers();

test('resuming a monthly term that has a next term is refused with the reason', async () => {
  const phone = await launchPhone();
  await phone.dispatch(
    savePass(buildPassFields({ pricePaid: 0, monthlyCents: 4200 })),
  );
  await phone.dispatch(
    savePass(
      buildPassFields({
        id: 'next',
        renewedFromId: 'pass',
        purchaseDate: '2027-01-10',
        expiryDate: '2028-01-09',
      }),
    ),
  );
  await renderApp(phone, 'gateworth://pass/pass');
  await pressControl('Edit pass');
  await pressControl('Still paying', 'checkbox');
  await pressControl('Save pass');
  expect(screen.getByText(/^The next term starts Jan 10/)).toBeOnTheScreen();
});
