import { screen } from '@testing-library/react-native';
import {
  addNights,
  savePass,
  savePlannedVisit,
} from '../../store/ledgerThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import {
  buildPassFields,
  buildPlannedVisit,
  EVENT_PASS_FIELDS,
  TODAY,
} from '../support/builders';
import {
  advancePastDoubleTap,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { launchPhone } from '../support/testPhone';

jest.useFakeTimers();

let phone;

const countPlannedCalendarDays = async () => {
  await renderApp(phone);
  await pressControl('Calendar');
  return screen.queryAllByLabelText(/2026\. Planned/).length;
};

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(purchasePro());
  await phone.dispatch(savePass(buildPassFields(EVENT_PASS_FIELDS)));
  await phone.dispatch(savePlannedVisit(buildPlannedVisit()));
});

test('the calendar marks a planned day', async () => {
  expect(await countPlannedCalendarDays()).toBe(1);
});

test('the calendar drops the mark once the day is logged as a night', async () => {
  await phone.dispatch(
    addNights({ passIds: [EVENT_PASS_FIELDS.id], date: TODAY }),
  );
  expect(await countPlannedCalendarDays()).toBe(0);
});

test('with only an event pass, Find a day searches only its park', async () => {
  await renderApp(phone);
  await pressControl('Find a day');
  await pressControl(/^Where and how far ahead/);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});

test('a double tap on Drop it drops one plan', async () => {
  await phone.dispatch(savePlannedVisit(buildPlannedVisit({ id: 'second' })));
  await renderApp(phone);
  await advancePastDoubleTap();
  await pressControl('Drop it');
  await pressControl('Drop it');
  expect(phone.getRecords().plannedVisits).toHaveLength(1);
});

test('an unanswered past plan does not hide the next one', async () => {
  await phone.dispatch(
    savePlannedVisit(buildPlannedVisit({ id: 'past', date: '2026-09-25' })),
  );
  await renderApp(phone);
  expect(screen.getByText('Today: Castle Park')).toBeOnTheScreen();
});
