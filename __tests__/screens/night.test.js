import { screen } from '@testing-library/react-native';
import { addNights, savePass } from '../../store/ledgerThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import { buildPassFields, EVENT_PASS_FIELDS, TODAY } from '../support/builders';
import {
  advancePastDoubleTap,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { launchPhone } from '../support/testPhone';

jest.useFakeTimers();

let phone;

const finishNight = async () => {
  await pressControl('Finish night');
  await advancePastDoubleTap();
};

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(purchasePro());
  await phone.dispatch(savePass(buildPassFields(EVENT_PASS_FIELDS)));
  await phone.dispatch(
    addNights({ passIds: [EVENT_PASS_FIELDS.id], date: TODAY }),
  );
  await renderApp(phone);
  await pressControl('Continue tonight');
  await advancePastDoubleTap();
});

test('a stamp redraws only its own row', async () => {
  const houseNames = ['The Crypt', 'The Asylum', 'The Swamp', 'The Attic'];
  // A redrawn element gets a new props object.
  const getProps = name => screen.getByText(name).props;
  const previousProps = houseNames.map(getProps);
  await pressControl('Stamp The Crypt');
  expect(
    houseNames.filter((name, index) => getProps(name) !== previousProps[index]),
  ).toEqual(['The Crypt']);
});

test('a cancelled share shows no error', async () => {
  phone.adapters.sharing.shareView.mockResolvedValue('cancelled');
  await finishNight();
  await pressControl('Share');
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('a failed share', () => {
  beforeEach(async () => {
    phone.adapters.sharing.shareView.mockRejectedValueOnce(
      new Error('capture failed'),
    );
    await finishNight();
    await pressControl('Share');
  });

  test('shows an error', () => {
    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    await pressControl('Share');
    expect(phone.adapters.sharing.shareView).toHaveBeenCalledTimes(2);
  });
});

test('deleting a night asks, then removes its visit too', async () => {
  await pressControl('Delete night');
  await pressControl('Delete');
  expect(phone.getRecords().ledgers[EVENT_PASS_FIELDS.id]).toMatchObject({
    nights: [],
    visits: [],
  });
});

test('a night that the pass skips is added only after a question', async () => {
  const countNights = () =>
    phone.getRecords().ledgers[EVENT_PASS_FIELDS.id].nights.length;
  for (const label of ['Back', /^Fear Pass/, 'Add night', /Oct 3 .*skips/]) {
    await pressControl(label);
    await advancePastDoubleTap();
  }
  expect(countNights()).toBe(1);
  await pressControl('Add anyway');
  expect(countNights()).toBe(2);
});

test('a double tap on Add night adds no night', async () => {
  for (const label of ['Back', /^Fear Pass/, 'Add night', /Sep 25/]) {
    await pressControl(label);
  }
  expect(phone.getRecords().ledgers[EVENT_PASS_FIELDS.id].nights).toHaveLength(
    1,
  );
});

test('a double tap on a rating keeps it', async () => {
  await pressControl('4, Terrifying', 'radio');
  await pressControl('4, Terrifying', 'radio');
  expect(phone.getRecords().ledgers[EVENT_PASS_FIELDS.id].stamps).toMatchObject(
    [{ rating: 4 }],
  );
});

test('a stamp plays one haptic, and a repeated tap none', async () => {
  await pressControl('Stamp The Crypt');
  await pressControl('The Crypt, stamped');
  expect(phone.adapters.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test('a double tap on Finish night does not close the card', async () => {
  await pressControl('Finish night');
  await pressControl('Done');
  expect(screen.getByRole('heading', { name: 'Share card' })).toBeOnTheScreen();
});
