import {
  createVisitValues,
  listMembers,
  prefillVisitValues,
} from '../../../services/visits/visitForm';
import { describeParty } from '../../../services/visits/visitPresenter';
import { TestHousehold } from '../../support/testHousehold';

const EVERYONE = ['Ann', 'Bo', 'Cy', 'Di'];

let household;

const listFirstVisitValues = field =>
  EVERYONE.map(name => household.getVisit(name)?.[field]);

const openForm = changes =>
  prefillVisitValues(household.context, {
    ...createVisitValues(household.context, { passId: 'Ann' }),
    ...changes,
  });

beforeEach(() => {
  household = new TestHousehold()
    .addPass('Ann', 'disney-incredi-pass-water-parks')
    .addPass('Bo', 'disney-incredi-pass')
    .addPass('Cy', 'disney-incredi-pass')
    .addPass('Di', 'disney-pixie-dust')
    .logDay('Ann', {
      date: '2026-12-01',
      parkIds: ['epcot'],
      holderIds: EVERYONE,
      parkingUsed: true,
      otherSaving: '5',
      note: 'Lights',
    });
});

test('a day for four counts four entries, and parking and the other saving once', () => {
  expect(household.getTotal()).toBe(4 * 18900 + 3500 + 500);
});

describe('the next form', () => {
  test('starts with the last park, people and parking', () => {
    expect(openForm()).toMatchObject({
      parkIds: ['epcot'],
      holderIds: EVERYONE,
      parkingUsed: true,
    });
  });

  test('leaves a blocked companion unticked', () => {
    expect(openForm({ date: '2026-12-05' }).holderIds).toEqual([
      'Ann',
      'Bo',
      'Cy',
    ]);
  });

  test('ticks a companion again after a day that they were blocked on', () => {
    household.logDay('Ann', { date: '2026-12-05' });
    expect(openForm().holderIds).toEqual(EVERYONE);
  });

  test('drops a companion who stayed home', () => {
    household.logDay('Ann', { date: '2026-12-02', holderIds: ['Ann', 'Bo'] });
    expect(openForm().holderIds).toEqual(['Ann', 'Bo']);
  });

  test('says why a companion gets only some of the parks', () => {
    const values = openForm({ parkIds: ['epcot', 'typhoon-lagoon'] });
    expect(
      describeParty(
        household.context,
        listMembers(household.context, [], values),
        values,
      ),
    ).toBe(
      'Bo, Cy and Di: Not covered at Typhoon Lagoon, so only EPCOT counts.',
    );
  });

  test('logs such a companion for the rest', () => {
    household.logDay('Ann', { parkIds: ['epcot', 'typhoon-lagoon'] });
    expect(household.getVisit('Bo', 1).parkIds).toEqual(['epcot']);
  });

  test('refuses a ticked companion with none of the parks', () => {
    expect(() =>
      household.logDay('Ann', {
        parkIds: ['typhoon-lagoon'],
        holderIds: ['Ann', 'Bo'],
      }),
    ).toThrow(/^Untick Bo/);
  });

  test('turns a dining bill into a perk use', () => {
    household.logDay('Ann', { bills: { dining: '40+44' } });
    expect(household.getLedger('Ann').redemptions).toMatchObject([
      { perkId: 'disney-dining-10', billCents: 8400, savingCents: 840 },
    ]);
  });
});

describe('editing the day', () => {
  const editDay = changes =>
    household.editDay(household.getVisit('Cy'), changes);

  test('without a change keeps every record', () => {
    const { ledgers } = household.context;
    expect(editDay({}).context.ledgers).toEqual(ledgers);
  });

  test('changes the park for all four', () => {
    editDay({ parkIds: ['animal-kingdom'] });
    expect(listFirstVisitValues('entrySavingCents')).toEqual(
      Array(4).fill(16900),
    );
  });

  test('changes the date for all four', () => {
    editDay({ date: '2026-12-02' });
    expect(listFirstVisitValues('date')).toEqual(Array(4).fill('2026-12-02'));
  });

  test('can give one person their own amount, which a later edit keeps', () => {
    editDay({ overrides: { Di: { entrySaving: '120' } } });
    editDay({ parkIds: ['animal-kingdom'] });
    expect(listFirstVisitValues('entrySavingCents')).toEqual([
      16900, 16900, 16900, 12000,
    ]);
  });

  test('can give one person their own parks, which a later edit keeps', () => {
    editDay({
      parkIds: ['epcot', 'magic-kingdom'],
      overrides: { Di: { parkIds: ['epcot'] } },
    });
    editDay({ note: 'Late' });
    expect(listFirstVisitValues('entrySavingCents')).toEqual([
      27400, 27400, 27400, 18900,
    ]);
  });

  test('keeps the parking and the other saving when the first person is taken off', () => {
    expect(editDay({ holderIds: ['Bo', 'Cy', 'Di'] }).getTotal()).toBe(
      3 * 18900 + 3500 + 500,
    );
  });
});

test('Yesterday is logged on the term that holds it', () => {
  household
    .addPass('Ann', 'disney-incredi-pass', {
      id: 'next',
      renewedFromId: 'Ann',
      purchaseDate: '2027-06-01',
      expiryDate: '2028-05-31',
    })
    .changeContext({ today: '2027-06-01' })
    .logDay('next', { date: '2027-05-31' });
  expect(household.listVisitValues('Ann', 'date')).toEqual([
    '2026-12-01',
    '2027-05-31',
  ]);
});
