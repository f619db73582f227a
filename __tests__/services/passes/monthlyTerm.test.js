import { MAX_DATE } from '../../../functions/contract/calendarDates';
import {
  createPassFormTarget,
  createPassValues,
  prefillPassValues,
} from '../../../services/passes/passForm';
import { readPassForm } from '../../../services/passes/passFormReader';
import {
  applyPass,
  getMonthlyStopDate,
} from '../../../services/passes/passService';
import {
  getNextPaymentDate,
  getTermPrice,
  listCurrentTerms,
} from '../../../services/passes/termService';
import {
  applyUpgrade,
  removeUpgrade,
} from '../../../services/passes/upgradeService';
import { getPerkAllowance } from '../../../services/perks/allowanceService';
import { buildNotificationSchedule } from '../../../services/reminders/scheduleService';
import { starterCatalog } from '../../support/starterCatalog';
import { TestHousehold } from '../../support/testHousehold';

let household;

const continueMonthly = (passId, newTermId, monthlyPayment = '42') => {
  const { context } = household;
  const target = createPassFormTarget(context, { passId, renewal: 'monthly' });
  const values = prefillPassValues(context, target, {
    ...createPassValues(context, target),
    monthlyPayment,
  });
  household.applyRule(applyPass, {
    ...readPassForm(context, target, values, 'upgrade').fields,
    id: target.savedPass?.id ?? newTermId,
  });
};

beforeEach(() => {
  household = new TestHousehold({ today: '2027-04-02', isPro: false }).addPass(
    'Ann',
    'seaworld-platinum',
    { purchaseDate: '2026-01-20', expiryDate: '2027-01-19' },
  );
  continueMonthly('Ann', 'monthly');
});

test('at $42 from January 20, two $145 visits are $164 ahead on April 2', () => {
  const parkIds = ['seaworld-orlando'];
  household
    .logDay('monthly', { parkIds, date: '2027-02-01' })
    .logDay('monthly', { parkIds, date: '2027-03-01' });
  expect(household.getSummary('monthly')).toMatchObject({
    breakEven: { value: '$164 ahead' },
    projection: { status: 'monthly' },
  });
});

test.each([
  ['2027-01-19', 0],
  ['2027-01-20', 4200],
  ['2027-02-19', 4200],
  ['2027-02-20', 8400],
])('by %s it has cost %i cents', (today, cents) => {
  expect(getTermPrice(household.getLedger('monthly').pass, today)).toBe(cents);
});

test('payments from the 31st do not drift after February', () => {
  const pass = {
    ...household.getLedger('monthly').pass,
    purchaseDate: '2027-01-31',
  };
  expect(getNextPaymentDate(pass, '2027-02-28')).toBe('2027-03-31');
});

test('it is the term on Home', () => {
  expect(listCurrentTerms(household.context)).toMatchObject([
    { id: 'monthly' },
  ]);
});

test('its yearly perks refill once a year', () => {
  expect(
    getPerkAllowance(
      starterCatalog,
      household.getLedger('monthly'),
      starterCatalog.perks['seaworld-guest-tickets-6'],
      '2027-04-02',
    ).refillDate,
  ).toBe('2028-01-20');
});

test('it has no renewal reminder, also once stopped', () => {
  household.applyRule(applyPass, { id: 'monthly', expiryDate: '2027-06-19' });
  expect(
    buildNotificationSchedule(household.context).pending.filter(({ id }) =>
      id.startsWith('renewal'),
    ),
  ).toEqual([]);
});

test('it stops at the end of the month that is paid for', () => {
  expect(
    getMonthlyStopDate(household.getLedger('monthly').pass, '2027-04-02'),
  ).toBe('2027-04-19');
});

describe('stopped with April 19 as its last day', () => {
  beforeEach(() => {
    household.applyRule(applyPass, { id: 'monthly', expiryDate: '2027-04-19' });
  });

  test('its price no longer grows', () => {
    expect(
      getTermPrice(household.getLedger('monthly').pass, '2028-01-01'),
    ).toBe(12600);
  });

  test('continuing by that day resumes the same term', () => {
    continueMonthly('monthly', 'next');
    expect(
      listCurrentTerms({ ...household.context, today: '2027-09-01' }),
    ).toMatchObject([{ id: 'monthly', expiryDate: MAX_DATE }]);
  });

  test('resuming at $55 leaves the three earlier payments at $42', () => {
    continueMonthly('monthly', 'next', '55');
    expect(
      getTermPrice(household.getLedger('monthly').pass, '2027-04-20'),
    ).toBe(18100);
  });

  test('continuing after that day counts no payment for the gap', () => {
    household.changeContext({ today: '2027-09-01' });
    continueMonthly('monthly', 'next');
    expect(getTermPrice(household.getLedger('next').pass, '2027-09-01')).toBe(
      4200,
    );
  });
});

describe('a payment of $55 from April 20', () => {
  const getPrice = () =>
    getTermPrice(household.getLedger('monthly').pass, '2027-04-20');

  beforeEach(() => {
    household.applyRule(applyUpgrade, {
      passId: 'monthly',
      id: 'rise',
      date: '2027-04-20',
      tierId: 'seaworld-platinum',
      tierName: 'Platinum',
      extraCents: 0,
      monthlyCents: 5500,
    });
  });

  test('leaves the three earlier payments at $42', () => {
    expect(getPrice()).toBe(18100);
  });

  test('goes back to $42 when removed', () => {
    household.applyRule(removeUpgrade, { passId: 'monthly', id: 'rise' });
    expect(getPrice()).toBe(16800);
  });
});
