import { listGroupActivities } from '../../../services/visits/groupService';
import { createSavedVisitValues } from '../../../services/visits/visitForm';
import { removeActivities } from '../../../services/visits/visitService';
import { TestHousehold } from '../../support/testHousehold';

let household;

const editDay = changes =>
  household.editDay(household.getVisit('Ann'), changes).getLedger('Ann')
    .redemptions;

beforeEach(() => {
  household = new TestHousehold()
    .addPass('Ann', 'disney-incredi-pass')
    .logDay('Ann', { bills: { dining: '84' } });
});

test('a day’s form shows its saved bill', () => {
  expect(
    createSavedVisitValues(household.context, [household.getVisit('Ann')])
      .bills,
  ).toEqual({ dining: '84' });
});

test('a corrected bill replaces the saved one', () => {
  expect(editDay({ bills: { dining: '94' } })).toMatchObject([
    { savingCents: 940 },
  ]);
});

test('a cleared bill removes its perk use', () => {
  expect(editDay({ bills: {} })).toEqual([]);
});

test('a bill moves with its day', () => {
  expect(editDay({ date: '2027-01-07' })).toMatchObject([
    { date: '2027-01-07' },
  ]);
});

test('a bill is deleted with its day', () => {
  const activities = listGroupActivities(
    household.context.ledgers,
    household.getVisit('Ann'),
  );
  expect(household.applyRule(removeActivities, activities).getTotal()).toBe(0);
});

test('a perk use that was logged separately is not changed with the day', () => {
  const [{ perkId }] = household.getLedger('Ann').redemptions;
  household.logPerkUse('Ann', { perkId, bill: '20' });
  expect(editDay({ bills: {} })).toMatchObject([{ billCents: 2000 }]);
});
