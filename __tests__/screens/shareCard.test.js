import { screen } from '@testing-library/react-native';
import { savePass, savePlannedVisit } from '../../store/ledgerThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import {
  buildPassFields,
  buildPlannedVisit,
  EVENT_PASS_FIELDS,
} from '../support/builders';
import {
  advancePastDoubleTap,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { launchPhone } from '../support/testPhone';

jest.useFakeTimers();

const logPlannedDay = async passFields => {
  const phone = await launchPhone();
  await phone.dispatch(purchasePro());
  await phone.dispatch(savePass(buildPassFields(passFields)));
  await phone.dispatch(savePlannedVisit(buildPlannedVisit()));
  await renderApp(phone);
  await advancePastDoubleTap();
  await pressControl('Log it');
};

test('undoing the visit that paid a pass back closes its card', async () => {
  await logPlannedDay({ pricePaid: 10000 });
  await pressControl('Share card');
  await pressControl('Undo');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('undoing a season’s only night closes its card', async () => {
  await logPlannedDay(EVENT_PASS_FIELDS);
  await pressControl(/^Fear Pass/);
  await pressControl('Share season');
  await pressControl('Undo');
  expect(screen.getByRole('heading', { name: 'Fear Pass' })).toBeOnTheScreen();
});
