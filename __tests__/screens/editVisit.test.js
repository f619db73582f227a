import { screen } from '@testing-library/react-native';
import { savePass } from '../../store/ledgerThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import { buildPassFields, buildVisit } from '../support/builders';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { launchPhone, logVisits } from '../support/testPhone';

jest.useFakeTimers();

describe('saving a shared day that was opened from a read-only pass', () => {
  const PASS_IDS = ['pass', 'second'];
  let phone;

  beforeEach(async () => {
    phone = await launchPhone();
    await phone.dispatch(purchasePro());
    await phone.dispatch(savePass(buildPassFields()));
    await phone.dispatch(
      savePass(
        buildPassFields({ id: 'second', holderId: 'sam', holderName: 'Sam' }),
      ),
    );
    await phone.dispatch(
      logVisits(
        PASS_IDS.map(passId => buildVisit({ passId, groupId: 'group' })),
      ),
    );
    await phone.dispatch(() => phone.adapters.billing.lapsePlan());
    await renderApp(phone, 'gateworth://pass/second');
    await pressControl(/^Oct 1 · Castle Park/);
    typeText('Note', 'Fireworks');
    await pressControl('Save visit');
  });

  test('changes only the writable pass’s visit', () => {
    const { ledgers } = phone.getRecords();
    expect(PASS_IDS.map(passId => ledgers[passId].visits[0].note)).toEqual([
      'Fireworks',
      '',
    ]);
  });

  test('closes the form', () => {
    expect(screen.queryByRole('heading', { name: 'Edit visit' })).toBeNull();
  });
});
