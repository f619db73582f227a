import { fireEvent, screen } from '@testing-library/react-native';
import { savePass } from '../../store/ledgerThunks';
import { buildPassFields } from '../support/builders';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { launchPhone } from '../support/testPhone';

jest.useFakeTimers();

const choosePerk = perkId =>
  fireEvent(
    screen.UNSAFE_getByProps({ label: 'Perk', placeholder: 'Choose a perk' }),
    'change',
    perkId,
  );

beforeEach(async () => {
  const phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields()));
  await renderApp(phone, 'gateworth://pass/pass');
  await pressControl(/^15% off dining/);
  typeText('Saving', '7');
});

test('a bill drives the saving again after one was typed', () => {
  typeText('Bill before discount', '84');
  expect(screen.getByLabelText('Saving')).toHaveDisplayValue('12.60');
});

test('a typed saving does not follow a switch to another perk', () => {
  choosePerk('parking');
  expect(screen.getByLabelText('Saving')).toHaveDisplayValue('35');
});
