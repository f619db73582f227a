import { indexCatalog } from '../../../services/catalog/catalogService';
import { getTicketPrice } from '../../../services/catalog/priceService';
import { starterCatalog } from '../../support/starterCatalog';
import { catalog } from '../../support/testCatalog';
import { TestHousehold } from '../../support/testHousehold';

const MAGIC_KINGDOM = { parkIds: ['magic-kingdom'] };
const EPCOT = { parkIds: ['epcot'] };

let household;

const listEntrySavings = () =>
  household.listVisitValues('Ann', 'entrySavingCents');

beforeEach(() => {
  household = new TestHousehold().addPass(
    'Ann',
    'disney-incredi-pass-water-parks',
  );
});

test.each([
  ['the highest gate price plus the hopper', ['magic-kingdom', 'epcot'], 27400],
  ['both gates where that is less', ['magic-kingdom', 'typhoon-lagoon'], 26800],
])('two parks default to %s', (_name, parkIds, cents) => {
  expect(household.logDay('Ann', { parkIds }).getTotal()).toBe(cents);
});

test('gates add up where the resort sells no hopper', () => {
  expect(getTicketPrice(catalog, ['reef', 'safari'])).toBe(19000);
});

test('a repeat of a park adds nothing', () => {
  household.logDay('Ann', MAGIC_KINGDOM).logDay('Ann', MAGIC_KINGDOM);
  expect(listEntrySavings()).toEqual([19400, 0]);
});

describe('Magic Kingdom and then EPCOT', () => {
  beforeEach(() => {
    household.logDay('Ann', MAGIC_KINGDOM).logDay('Ann', EPCOT);
  });

  test('are $194 and $80', () => {
    expect(listEntrySavings()).toEqual([19400, 8000]);
  });

  test('leave EPCOT at $189 when the first is deleted', () => {
    household.deleteActivity(household.getVisit('Ann'));
    expect(listEntrySavings()).toEqual([18900]);
  });

  test('get both amounts back from Undo', () => {
    household.deleteActivity(household.getVisit('Ann'))();
    expect(listEntrySavings()).toEqual([19400, 8000]);
  });

  test('keep the other’s amount when one is deleted with no catalog', () => {
    household
      .changeContext({ catalog: indexCatalog({}) })
      .deleteActivity(household.getVisit('Ann', 1));
    expect(listEntrySavings()).toEqual([19400]);
  });
});

test('moving a mistaken visit away gives today its entry and parking', () => {
  household
    .logDay('Ann', { ...MAGIC_KINGDOM, parkingUsed: true })
    .logDay('Ann', MAGIC_KINGDOM);
  household.editDay(household.getVisit('Ann'), { date: '2027-01-07' });
  expect(household.getVisit('Ann', 1)).toMatchObject({
    entrySavingCents: 19400,
    parkingCents: 3500,
  });
});

test('a typed amount equal to the default stays when the park changes', () => {
  household.logDay('Ann', { ...EPCOT, entrySaving: '189' });
  household.editDay(household.getVisit('Ann'), { parkIds: ['animal-kingdom'] });
  expect(listEntrySavings()).toEqual([18900]);
});

test('a default amount follows a change of park', () => {
  household.logDay('Ann', EPCOT);
  household.editDay(household.getVisit('Ann'), { parkIds: ['animal-kingdom'] });
  expect(listEntrySavings()).toEqual([16900]);
});

test('a hop after a typed visit adds only the hopper', () => {
  household
    .logDay('Ann', { ...MAGIC_KINGDOM, entrySaving: '150' })
    .logDay('Ann', EPCOT);
  expect(listEntrySavings()).toEqual([15000, 8000]);
});

test('an edited note keeps the amounts after the catalog’s prices change', () => {
  household.logDay('Ann', { ...EPCOT, parkingUsed: true });
  const epcot = {
    ...starterCatalog.parks.epcot,
    gatePriceCents: 25000,
    parkingCents: 5000,
  };
  household.changeContext({
    catalog: { ...starterCatalog, parks: { ...starterCatalog.parks, epcot } },
  });
  expect(
    household.editDay(household.getVisit('Ann'), { note: 'Rain' }).getTotal(),
  ).toBe(22400);
});
