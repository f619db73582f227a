import { getAdmission } from '../../../services/parks/admissionService';
import { listHeldTierIds } from '../../../services/passes/termService';
import {
  createUpgradeValues,
  prefillUpgradeValues,
} from '../../../services/passes/upgradeForm';
import {
  applyUpgrade,
  mayBeUpgrade,
  removeUpgrade,
} from '../../../services/passes/upgradeService';
import { buildPaybackChart } from '../../../services/payback/chartPresenter';
import { starterCatalog } from '../../support/starterCatalog';
import { TestHousehold } from '../../support/testHousehold';

const UPGRADE = {
  id: 'upgrade',
  passId: 'Ann',
  date: '2026-10-01',
  tierId: 'disney-sorcerer',
  tierName: 'Sorcerer Pass',
  extraCents: 64000,
};

let household;

const getPass = () => household.getLedger('Ann').pass;

beforeEach(() => {
  household = new TestHousehold().addPass('Ann', 'disney-pixie-dust', {
    isResident: true,
  });
});

test('the extra paid is prefilled with the difference', () => {
  const target = { pass: getPass() };
  expect(
    prefillUpgradeValues(
      household.context,
      target,
      createUpgradeValues(household.context, target, 'disney-sorcerer'),
    ).extraPaid,
  ).toBe('640');
});

test('a change of tier is a correction while the pass has no visits', () => {
  expect(mayBeUpgrade(household.context, getPass(), 'disney-sorcerer')).toBe(
    false,
  );
});

test('a change of tier may be an upgrade once the pass has visits', () => {
  household.logDay('Ann');
  expect(mayBeUpgrade(household.context, getPass(), 'disney-sorcerer')).toBe(
    true,
  );
});

describe('after an upgrade', () => {
  beforeEach(() => {
    household.applyRule(applyUpgrade, UPGRADE);
  });

  test('the price includes the extra paid', () => {
    expect(getPass()).toMatchObject({
      tierName: 'Sorcerer Pass',
      pricePaid: 113900,
    });
  });

  test.each([
    ['2026-09-26', 'blocked'],
    ['2026-10-03', 'allowed'],
  ])('Saturday %s uses the tier held on it', (date, status) => {
    expect(getAdmission(starterCatalog, getPass(), 'epcot', date).status).toBe(
      status,
    );
  });

  test('the chart marks its date', () => {
    expect(
      buildPaybackChart(household.getSummary('Ann'), '2027-01-08').upgradeDates,
    ).toEqual(['2026-10-01']);
  });

  test('correcting it replaces the extra paid', () => {
    household.applyRule(applyUpgrade, { ...UPGRADE, extraCents: 60000 });
    expect(getPass().pricePaid).toBe(109900);
  });

  test('removing it restores the tier and price', () => {
    household.applyRule(removeUpgrade, UPGRADE);
    expect(getPass()).toMatchObject({
      tierId: 'disney-pixie-dust',
      pricePaid: 49900,
      upgrades: [],
    });
  });

  test('removing it keeps a later upgrade', () => {
    household
      .applyRule(applyUpgrade, {
        ...UPGRADE,
        id: 'later',
        date: '2026-12-01',
        tierId: 'disney-incredi-pass',
      })
      .applyRule(removeUpgrade, UPGRADE);
    expect(listHeldTierIds(getPass())).toEqual([
      'disney-pixie-dust',
      'disney-incredi-pass',
    ]);
  });

  test('another cannot be dated before it', () => {
    expect(() =>
      household.applyRule(applyUpgrade, {
        ...UPGRADE,
        id: 'earlier',
        date: '2026-09-01',
      }),
    ).toThrow(/in the order/);
  });
});
