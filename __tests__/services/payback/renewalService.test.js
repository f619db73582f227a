import { listDates } from '../../../functions/contract/calendarDates';
import {
  describeRenewalOption,
  describeVerdict,
} from '../../../services/payback/renewalPresenter';
import { compareRenewalOptions } from '../../../services/payback/renewalService';
import {
  buildContext,
  buildLedger,
  buildVisits,
  TODAY,
} from '../../support/builders';
import { catalog } from '../../support/testCatalog';
import { TestHousehold } from '../../support/testHousehold';

const JULY_DATES = listDates('2026-07-01', '2026-07-08');

const buildAdvice = (context, ledger) => {
  const comparison = compareRenewalOptions(context, ledger);
  return { ...comparison, ...describeVerdict(context, ledger, comparison) };
};

const compareVisits = (dates, visitFields, passFields, contextFields) => {
  const ledger = buildLedger(passFields, {
    visits: buildVisits(dates, visitFields),
  });
  return buildAdvice(buildContext([ledger], contextFields), ledger);
};

test('a $900 tier beats a $500 tier that blocks three $169 days, by $107', () => {
  expect(compareVisits(JULY_DATES)).toMatchObject({
    winner: { name: 'Gold' },
    reason: expect.stringContaining('beats Silver by $107'),
    options: [
      { totalCents: 90000 },
      { totalCents: 100700, blockedDayCount: 3 },
      { name: 'Day tickets', totalCents: 135200 },
    ],
  });
});

test('parking is charged where the tier does not include it', () => {
  expect(
    compareVisits(JULY_DATES, { parkingCents: 3500 }).options.map(
      option => option.parkingCents,
    ),
  ).toEqual([0, 28000, 28000]);
});

test('four days with free parking at Busch Gardens cost only the pass', () => {
  const household = new TestHousehold().addPass('Ann', 'busch-gardens-silver');
  JULY_DATES.slice(0, 4).forEach(date =>
    household.logDay('Ann', { date, parkingUsed: true }),
  );
  expect(
    buildAdvice(household.context, household.getLedger('Ann')).winner,
  ).toMatchObject({ tierId: 'busch-gardens-silver', totalCents: 25000 });
});

test('a resident also sees resident tiers, with the days that they do not cover', () => {
  const { options } = compareVisits(
    JULY_DATES,
    { parkIds: ['future'] },
    { isResident: true },
  );
  expect(options.find(({ name }) => name === 'Local')).toMatchObject({
    uncoveredDayCount: 8,
    ticketCents: 127200,
  });
});

test('there is no verdict with two visits', () => {
  expect(compareVisits(JULY_DATES.slice(0, 2)).title).toBe('No verdict yet');
});

test.each([
  ['not published yet', '2026'],
  ['not listed for that year', '2025'],
])(
  'where a cheaper tier’s blockouts are %s, the best known tier wins and the other is to be checked',
  (_name, year) => {
    expect(
      compareVisits(
        listDates(`${year}-12-01`, `${year}-12-08`),
        {},
        { purchaseDate: '2025-11-01' },
      ),
    ).toMatchObject({
      winner: { name: 'Gold' },
      caveat:
        'Silver could save another $400, but its blockouts aren’t known. Check it for Dec 1–8.',
    });
  },
);

test('a cheaper tier says on how many shared days it would leave the person out', () => {
  const household = new TestHousehold({ catalog, today: TODAY })
    .addPass('Ann', 'gold')
    .addPass('Bo', 'gold');
  JULY_DATES.forEach(date =>
    household.logDay('Bo', {
      date,
      holderIds: date === '2026-07-05' ? ['Bo'] : ['Ann', 'Bo'],
    }),
  );
  const ledger = household.getLedger('Bo');
  const silver = buildAdvice(household.context, ledger).options.find(
    ({ tierId }) => tierId === 'silver',
  );
  expect(
    describeRenewalOption(household.context, ledger.pass, silver).badges,
  ).toMatchObject([{ label: 'Leaves Bo out on 2 shared days' }]);
});

test('a tier that ends on December 31 does not cover January', () => {
  const tiers = { gold: { ...catalog.tiers.gold, endsWithCalendarYear: true } };
  const { options } = compareVisits(
    ['2026-12-31', '2027-01-01'],
    {},
    {},
    { catalog: { ...catalog, tiers } },
  );
  expect(options.find(({ name }) => name === 'Gold').uncoveredDayCount).toBe(1);
});
