import { removePass } from '../../../services/passes/passService';
import { TestHousehold } from '../../support/testHousehold';

const PARKED = { parkingUsed: true };

const createHousehold = tierId => new TestHousehold().addPass('Ann', tierId);

test.each([
  ['a Disney theme park', 'disney-incredi-pass', 'epcot', 3500],
  [
    'a Disney water park',
    'disney-incredi-pass-water-parks',
    'typhoon-lagoon',
    0,
  ],
  ['Busch Gardens', 'seaworld-4-park-silver', 'busch-gardens-tampa-bay', 3200],
  [
    'Busch Gardens at half price',
    'busch-gardens-bronze',
    'busch-gardens-tampa-bay',
    1600,
  ],
])(
  'parking at %s saves its share of that park’s fee',
  (_name, tierId, parkId, cents) => {
    expect(
      createHousehold(tierId)
        .logDay('Ann', { ...PARKED, parkIds: [parkId] })
        .getVisit('Ann').parkingCents,
    ).toBe(cents);
  },
);

describe('a perk that starts after the first visit', () => {
  test('saves nothing on a new pass’s first day', () => {
    expect(
      createHousehold('universal-2-park-preferred')
        .logDay('Ann', PARKED)
        .getVisit('Ann').parkingCents,
    ).toBe(0);
  });

  test('saves on that day once an earlier one is logged', () => {
    const household = createHousehold('universal-2-park-preferred')
      .logDay('Ann', PARKED)
      .logDay('Ann', { date: '2026-12-01' });
    expect(household.listVisitValues('Ann', 'parkingCents')).toEqual([3500, 0]);
  });

  test('saves on a renewal’s first day', () => {
    const household = createHousehold('universal-2-park-preferred')
      .addPass('Ann', 'universal-2-park-preferred', {
        id: 'next',
        renewedFromId: 'Ann',
        purchaseDate: '2027-06-01',
        expiryDate: '2028-05-31',
      })
      .logDay('next', PARKED);
    expect(household.getVisit('next').parkingCents).toBe(3500);
  });
});

test('parking counts once after a delete, a new visit and Undo', () => {
  const household = createHousehold('disney-incredi-pass').logDay(
    'Ann',
    PARKED,
  );
  const undoDelete = household.deleteActivity(household.getVisit('Ann'));
  household.logDay('Ann', PARKED);
  undoDelete();
  expect(household.listVisitValues('Ann', 'parkingCents')).toEqual([3500, 0]);
});

describe('a parking perk use beside a visit with parking', () => {
  const logBoth = saving =>
    createHousehold('disney-incredi-pass')
      .logDay('Ann', PARKED)
      .logPerkUse('Ann', { perkId: 'disney-parking', saving });

  test('adds nothing', () => {
    expect(logBoth(null).getTotal()).toBe(19400 + 3500);
  });

  test('replaces the visit’s where a higher saving is typed', () => {
    expect(logBoth('60').getTotal()).toBe(19400 + 6000);
  });

  test('takes over when the visit is deleted', () => {
    const household = logBoth(null);
    household.deleteActivity(household.getVisit('Ann'));
    expect(household.getTotal()).toBe(3500);
  });
});

describe('in a household', () => {
  let household;

  const listParking = () =>
    Object.values(household.context.ledgers).map(
      ({ visits }) => visits[0]?.parkingCents,
    );

  beforeEach(() => {
    household = createHousehold('seaworld-bronze')
      .addPass('Bo', 'seaworld-gold')
      .logDay('Ann', { ...PARKED, holderIds: ['Ann', 'Bo'] });
  });

  test('parking goes to the pass that saves most', () => {
    expect(listParking()).toEqual([0, 3700]);
  });

  test('parking moves when its holder is taken off the day', () => {
    household.editDay(household.getVisit('Ann'), { holderIds: ['Ann'] });
    expect(listParking()).toEqual([1850, undefined]);
  });

  test('parking moves when its holder’s pass is deleted', () => {
    household.applyRule(removePass, 'Bo');
    expect(listParking()).toEqual([1850]);
  });

  test('parking at another resort counts as well', () => {
    household.addPass('Cy', 'disney-incredi-pass').logDay('Cy', PARKED);
    expect(listParking()).toEqual([0, 3700, 3500]);
  });
});
