import { applyUpgrade } from '../../../services/passes/upgradeService';
import {
  createOwnPerkValues,
  readOwnPerkForm,
} from '../../../services/perks/ownPerkForm';
import {
  describeRedemptionDraft,
  listPerkRows,
} from '../../../services/perks/perkPresenter';
import {
  applyOwnPerk,
  removeOwnPerk,
} from '../../../services/perks/perkService';
import { describeActivities } from '../../../services/visits/historyPresenter';
import { TestHousehold } from '../../support/testHousehold';

const getUse = household => household.getLedger('Ann').redemptions[0];
const getUsesLabel = (household, perkId) =>
  listPerkRows(household.context, household.getLedger('Ann')).find(
    ({ perk }) => perk.id === perkId,
  ).usesLabel;

describe('a percentage perk', () => {
  const logDining = values =>
    new TestHousehold()
      .addPass('Ann', 'disney-incredi-pass')
      .logPerkUse('Ann', { perkId: 'disney-dining-10', ...values });

  test('saves its share of the bill, and keeps the bill', () => {
    expect(getUse(logDining({ bill: '84' }))).toMatchObject({
      savingCents: 840,
      billCents: 8400,
    });
  });

  test('follows the bill when the saving is cleared', () => {
    expect(getUse(logDining({ saving: '', bill: '120' })).savingCents).toBe(
      1200,
    );
  });

  test('keeps a typed saving', () => {
    expect(getUse(logDining({ saving: '7', bill: '120' })).savingCents).toBe(
      700,
    );
  });

  test('corrected from 10% to 20% saves $16.80 of $84', () => {
    const household = logDining({ bill: '84' });
    expect(
      getUse(
        household.logPerkUse(
          'Ann',
          { perkId: 'disney-merch-20' },
          getUse(household),
        ),
      ).savingCents,
    ).toBe(1680);
  });

  test('says what bill its prefill assumes', () => {
    const household = logDining();
    expect(
      describeRedemptionDraft(household.context, getUse(household)).savingHint,
    ).toMatch(/^Assumes a \$50 bill/);
  });
});

describe('guest tickets', () => {
  const perkId = 'seaworld-guest-tickets-6';
  const logTickets = quantity =>
    new TestHousehold()
      .addPass('Ann', 'seaworld-platinum')
      .logPerkUse('Ann', { perkId, quantity });

  test('three in one use are $219', () => {
    expect(logTickets(3).getTotal()).toBe(21900);
  });

  test('three in one use leave 3 of 6', () => {
    expect(getUsesLabel(logTickets(3), perkId)).toBe('3 left');
  });

  test('more than are left are refused', () => {
    expect(() => logTickets(7)).toThrow('Only 6 uses left.');
  });

  test('2 of 2 used leave 2 of 4 after an upgrade', () => {
    const household = new TestHousehold()
      .addPass('Ann', 'seaworld-silver')
      .logPerkUse('Ann', {
        perkId: 'seaworld-guest-tickets-2',
        quantity: 2,
        date: '2026-07-01',
      })
      .applyRule(applyUpgrade, {
        id: 'upgrade',
        passId: 'Ann',
        date: '2026-10-01',
        tierId: 'seaworld-gold',
        tierName: 'Gold',
        extraCents: 7000,
      });
    expect(getUsesLabel(household, 'seaworld-guest-tickets-4')).toBe('2 left');
  });
});

describe('a perk of the user’s own', () => {
  let household;

  beforeEach(() => {
    household = new TestHousehold({ isPro: false }).addPass(
      'Ann',
      'disney-incredi-pass',
    );
    const { fields } = readOwnPerkForm({
      ...createOwnPerkValues(household.context),
      title: 'Ride photo',
      amount: '20',
      limit: 'month',
    });
    household
      .applyRule(applyOwnPerk, { ...fields, id: 'photo', passId: 'Ann' })
      .logPerkUse('Ann', { perkId: 'photo' });
  });

  test('follows the same limits', () => {
    expect(() => household.logPerkUse('Ann', { perkId: 'photo' })).toThrow(
      'No uses left. More arrive on Feb 1, 2027.',
    );
  });

  test('keeps its uses and their title when removed', () => {
    household.applyRule(removeOwnPerk, { passId: 'Ann', id: 'photo' });
    expect(
      describeActivities(household.context, [getUse(household)]),
    ).toMatchObject({ title: 'Ride photo', cents: 2000 });
  });

  test('carries into a renewal', () => {
    household.addPass('Ann', 'disney-incredi-pass', {
      id: 'next',
      renewedFromId: 'Ann',
      purchaseDate: '2027-06-01',
      expiryDate: '2028-05-31',
    });
    expect(household.getLedger('next').pass.ownPerks).toMatchObject([
      { title: 'Ride photo' },
    ]);
  });
});
