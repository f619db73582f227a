import {
  buildPaidBackCard,
  buildRecapCard,
} from '../../../services/payback/paybackCardPresenter';
import {
  computeRecap,
  listHouseholdYearTerms,
} from '../../../services/payback/recapService';
import {
  buildContext,
  buildLedger,
  buildRedemption,
} from '../../support/builders';
import { TestHousehold } from '../../support/testHousehold';

const createHousehold = () =>
  new TestHousehold()
    .addPass('Ann', 'seaworld-4-park-gold', {
      id: 'last',
      purchaseDate: '2025-06-01',
      expiryDate: '2026-05-31',
    })
    .logDay('last', { date: '2025-07-01' })
    .logDay('last', { date: '2026-04-01' })
    .addPass('Ann', 'seaworld-4-park-gold', { renewedFromId: 'last' })
    .addPass('Bo', 'seaworld-silver', {
      purchaseDate: '2026-08-01',
      expiryDate: '2027-07-31',
    })
    .logDay('Ann', {
      date: '2026-09-06',
      parkIds: ['seaworld-orlando'],
      holderIds: ['Ann', 'Bo'],
    })
    .logDay('Ann', {
      date: '2026-09-07',
      parkIds: ['seaworld-orlando', 'aquatica'],
      holderIds: ['Ann'],
    })
    .logDay('Ann', { date: '2026-10-01', parkIds: ['seaworld-orlando'] });

const household = createHousehold();
const { context } = household;
const { pass } = household.getLedger('Ann');

test('a term’s figures are Home’s', () => {
  const { recoveredCents, priceCents, percent } =
    household.getSummary('Ann').payback;
  expect(computeRecap(context, [pass])).toMatchObject({
    recoveredCents,
    priceCents,
    percent,
  });
});

test('a month-to-month term with no payment yet is at 0 percent', () => {
  const ledger = buildLedger({
    purchaseDate: '2026-12-01',
    pricePaid: 0,
    monthlyCents: 4200,
  });
  expect(computeRecap(buildContext([ledger]), [ledger.pass]).percent).toBe(0);
});

test.each([
  [
    'parkDayCounts',
    [
      { parkId: 'seaworld-orlando', dayCount: 3 },
      { parkId: 'aquatica', dayCount: 1 },
    ],
  ],
  ['bestDay', { date: '2026-09-07', cents: 25500 }],
  ['previous', { recoveredCents: 14500, parkDayCount: 1 }],
])('%s is %j', (figure, expected) => {
  expect(computeRecap(context, [pass])[figure]).toMatchObject(expected);
});

test('a Sunday and the Monday after it are two weeks in a row', () => {
  expect(computeRecap(context, [pass]).weekStreak).toBe(2);
});

describe('the household’s year', () => {
  const terms = listHouseholdYearTerms(context, pass);

  test('has the terms that overlap the pass’s', () => {
    expect(terms.map(({ id }) => id)).toEqual(['Ann', 'Bo']);
  });

  test('has the running term of a pass that was renewed late in it', () => {
    const family = new TestHousehold({ today: '2027-05-01' })
      .addPass('Ann', 'disney-incredi-pass')
      .addPass('Bo', 'disney-sorcerer', {
        purchaseDate: '2026-03-01',
        expiryDate: '2027-02-28',
      })
      .addPass('Bo', 'disney-sorcerer', {
        id: 'next',
        renewedFromId: 'Bo',
        purchaseDate: '2027-03-01',
        expiryDate: '2028-02-29',
      });
    expect(
      listHouseholdYearTerms(family.context, family.getLedger('Ann').pass).map(
        ({ id }) => id,
      ),
    ).toEqual(['Ann', 'next']);
  });

  test('counts a shared day once', () => {
    expect(computeRecap(context, terms).days).toHaveLength(3);
  });
});

test('perks are claimed, or lost once their period has ended', () => {
  const ledger = buildLedger(
    { purchaseDate: '2026-08-01' },
    { redemptions: [buildRedemption({ date: '2026-09-05' })] },
  );
  expect(computeRecap(buildContext([ledger]), [ledger.pass])).toMatchObject({
    claimedPerks: { count: 1, cents: 1200 },
    lostPerks: { count: 3, cents: 3600 },
  });
});

test.each([
  ['paid-back', buildPaidBackCard, {}],
  ['term’s recap', buildRecapCard, {}],
  ['household’s recap', buildRecapCard, { isHouseholdYear: true }],
])(
  'the %s card can leave off amounts and names',
  (_name, buildCard, params) => {
    expect(
      JSON.stringify(
        buildCard(
          context,
          { passId: 'Ann', ...params },
          { hasAmounts: false, hasNames: false },
        ),
      ),
    ).not.toMatch(/\$|Ann|Bo\b/);
  },
);
