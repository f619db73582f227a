import { buildParkDay } from '../../../functions/contract/parkDays';
import { indexParkDays } from '../../../services/parks/parkDayService';
import { applyPass, removePass } from '../../../services/passes/passService';
import { findPaybackPlannedVisit } from '../../../services/payback/paybackService';
import { applyUsualDay } from '../../../services/reminders/usualDayService';
import { describePlannedVisit } from '../../../services/visits/plannedVisitPresenter';
import {
  applyPlannedVisit,
  applyPlannedVisitLog,
  buildPlannedVisits,
  listOpenPlannedVisits,
} from '../../../services/visits/plannedVisitService';
import { createVisitValues } from '../../../services/visits/visitForm';
import { createId } from '../../support/builders';
import { starterCatalog } from '../../support/starterCatalog';
import { TestHousehold } from '../../support/testHousehold';

const PLANNED_VISIT = {
  id: 'plan',
  date: '2027-01-12',
  parkIds: ['epcot'],
  holderIds: ['Ann', 'Bo'],
  hasReservation: false,
  note: '',
};

let household;

const getWarning = fields =>
  describePlannedVisit(household.context, { ...PLANNED_VISIT, ...fields })
    .warning;

const logPlan = () =>
  household.applyRule(applyPlannedVisitLog, {
    id: 'plan',
    visits: buildPlannedVisits(household.context, PLANNED_VISIT, createId),
  });

beforeEach(() => {
  household = new TestHousehold()
    .addPass('Ann', 'disney-incredi-pass', { pricePaid: 30000 })
    .addPass('Bo', 'disney-pixie-dust')
    .applyRule(applyPlannedVisit, PLANNED_VISIT);
});

test('a planned day counts toward nothing', () => {
  expect(household.getSummary('Ann').payback).toMatchObject({
    recoveredCents: 0,
    visitCount: 0,
  });
});

test('logging it adds everyone’s visits', () => {
  expect(logPlan().getTotal()).toBe(37800);
});

test('logging it ends the plan', () => {
  expect(logPlan().context.plannedVisits).toEqual([]);
});

test('logging it twice makes no more visits', () => {
  logPlan();
  expect(logPlan().getLedger('Ann').visits).toHaveLength(1);
});

test('logging the same day in Log Visit ends the plan', () => {
  expect(
    household.logDay('Ann', {
      date: '2027-01-12',
      parkIds: ['epcot'],
      holderIds: ['Ann', 'Bo'],
    }).context.plannedVisits,
  ).toEqual([]);
});

test('a day with nothing in the way has no warning', () => {
  expect(getWarning()).toBe('');
});

test('a blockout names its person', () => {
  expect(getWarning({ date: '2027-01-16' })).toBe('Blocked for Bo at EPCOT.');
});

test.each([
  [{ closed: true }, 'EPCOT is closed that day.'],
  [{ close: '16:00' }, 'EPCOT closes early, at 4:00 PM.'],
])('the exception %j gives a warning', (exception, warning) => {
  household.changeContext({
    parkDays: {
      index: indexParkDays([
        buildParkDay(starterCatalog.parks.epcot, '2027-01-12', exception),
      ]),
    },
  });
  expect(getWarning()).toBe(warning);
});

test('the planned day that would pay the pass back is found', () => {
  household.applyRule(applyPlannedVisit, {
    ...PLANNED_VISIT,
    id: 'later',
    date: '2027-02-02',
  });
  const { pass, payback } = household.getSummary('Ann');
  expect(findPaybackPlannedVisit(household.context, pass, payback).id).toBe(
    'later',
  );
});

test('a person whose last pass is deleted leaves the plan', () => {
  expect(
    household.applyRule(removePass, 'Bo').context.plannedVisits[0].holderIds,
  ).toEqual(['Ann']);
});

test('the plan follows a person’s only pass to its new holder', () => {
  household.applyRule(applyPass, {
    id: 'Bo',
    holderId: 'Cy',
    holderName: 'Cy',
  });
  expect(household.context.plannedVisits).toMatchObject([
    { holderIds: ['Ann', 'Cy'] },
  ]);
});

test('Log Visit starts from the plan on its date', () => {
  household.applyRule(applyPlannedVisit, {
    ...PLANNED_VISIT,
    note: 'Dinner at 6',
  });
  expect(
    createVisitValues(household.context, { passId: 'Ann', date: '2027-01-12' }),
  ).toMatchObject({
    parkIds: ['epcot'],
    holderIds: ['Ann', 'Bo'],
    note: 'Dinner at 6',
  });
});

test('the reminder’s Log it logs the plan', () => {
  expect(
    household
      .applyRule(applyUsualDay, {
        passId: 'Ann',
        date: '2027-01-12',
        parkId: 'epcot',
      })
      .getTotal(),
  ).toBe(37800);
});

describe('logged by one of its people', () => {
  beforeEach(() => {
    household.logDay('Bo', {
      date: '2027-01-12',
      parkIds: ['epcot'],
      holderIds: ['Bo'],
    });
  });

  test('it stays planned', () => {
    expect(listOpenPlannedVisits(household.context)).toHaveLength(1);
  });

  test('logging it adds only the others', () => {
    expect(logPlan().getLedger('Bo').visits).toHaveLength(1);
  });
});

test('logging it leaves out a person who is blocked', () => {
  const visits = buildPlannedVisits(
    household.context,
    { ...PLANNED_VISIT, date: '2027-01-16' },
    createId,
  );
  expect(visits.map(({ passId }) => passId)).toEqual(['Ann']);
});

test('a read-only pass is named in the warning', () => {
  household.changeContext({ isPro: false });
  expect(getWarning()).toBe('Without Pro, it can’t be logged for Bo.');
});

test('a plan in another year shows its year', () => {
  expect(
    describePlannedVisit(household.context, {
      ...PLANNED_VISIT,
      date: '2028-01-02',
    }).title,
  ).toBe('Sun, Jan 2, 2028: EPCOT');
});
