import {
  createPastVisitsValues,
  readPastVisitsForm,
  toggleParkOnDate,
} from '../../../services/visits/pastVisitsForm';
import {
  applyPastVisits,
  invertTermChanges,
  revertPastVisits,
  shouldOfferPastVisits,
} from '../../../services/visits/pastVisitsService';
import { createId } from '../../support/builders';
import { TestHousehold } from '../../support/testHousehold';

let household;

const readForm = values => {
  const { pass } = household.getLedger('Ann');
  return readPastVisitsForm(
    household.context,
    pass,
    { ...createPastVisitsValues(pass), ...values },
    createId,
  );
};

const saveForm = values =>
  household.applyRule(applyPastVisits, readForm(values));

beforeEach(() => {
  household = new TestHousehold()
    .addPass('Ann', 'disney-incredi-pass')
    .addPass('Bo', 'disney-pixie-dust');
});

test.each([
  ['2026-06-07', false],
  ['2026-06-08', true],
])(
  'on %s a pass of June 1 with no visits offers past visits: %s',
  (today, expected) => {
    expect(shouldOfferPastVisits(household.getLedger('Ann'), today)).toBe(
      expected,
    );
  },
);

test('a day ticked under two parks is one hop', () => {
  const parkIdsByDate = ['magic-kingdom', 'epcot'].reduce(
    (days, parkId) => toggleParkOnDate(days, '2026-09-01', parkId),
    {},
  );
  expect(
    saveForm({ parkIdsByDate }).listVisitValues('Ann', 'entrySavingCents'),
  ).toEqual([27400]);
});

test('a park that is already logged that day is not added again', () => {
  household.logDay('Ann', { date: '2026-09-01', parkIds: ['epcot'] });
  expect(
    readForm({ parkIdsByDate: { '2026-09-01': ['epcot'] } }).visits,
  ).toEqual([]);
});

test('a companion is left off the days on which they are blocked', () => {
  saveForm({
    holderIds: ['Ann', 'Bo'],
    parkIdsByDate: { '2026-09-01': ['epcot'], '2026-09-05': ['epcot'] },
  });
  expect(household.listVisitValues('Bo', 'date')).toEqual(['2026-09-01']);
});

describe('a day before the pass began', () => {
  const values = { parkIdsByDate: { '2026-05-01': ['epcot'] } };

  test('moves its start, and its expiry with it', () => {
    expect(saveForm(values).getLedger('Ann').pass).toMatchObject({
      purchaseDate: '2026-05-01',
      expiryDate: '2027-04-30',
    });
  });

  test('is undone together with the move', () => {
    const { ledgers } = household.context;
    const { visits, termChanges } = readForm(values);
    household
      .applyRule(applyPastVisits, { visits, termChanges })
      .applyRule(revertPastVisits, {
        visits,
        termChanges: invertTermChanges(ledgers, termChanges),
      });
    expect(household.context.ledgers).toEqual(ledgers);
  });
});
