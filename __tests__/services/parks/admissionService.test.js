import { listDates } from '../../../functions/contract/calendarDates';
import {
  describeRestriction,
  listAdmissionBadges,
} from '../../../services/parks/admissionPresenter';
import { getAdmission } from '../../../services/parks/admissionService';
import { describeParkDay } from '../../../services/parks/parkDayPresenter';
import {
  buildContext,
  buildLedger,
  buildPass,
  EVENT_PASS_FIELDS,
} from '../../support/builders';
import { catalog } from '../../support/testCatalog';
import { TestHousehold } from '../../support/testHousehold';

const listLabels = ({ context }, parkId, date) =>
  describeParkDay(context, context.catalog.parks[parkId], date).badges.map(
    ({ label }) => label,
  );

describe('one pass', () => {
  const silverPass = buildPass({ tierId: 'silver' });
  const eventPass = buildPass({
    ...EVENT_PASS_FIELDS,
    purchaseDate: '2026-08-01',
  });

  test.each([
    ['Not covered', silverPass, 'reef', '2026-07-04'],
    ['Not valid on this date', silverPass, 'castle', '2027-01-10'],
    ['Not valid on this date', eventPass, 'castle', '2026-09-19'],
    ['Blocked for your pass', silverPass, 'castle', '2026-07-04'],
    ['Blocked for your pass', silverPass, 'future', '2026-08-01'],
    ['Blocked for your pass', eventPass, 'castle', '2026-10-03'],
    ['From 4:00 PM · Reservation needed', silverPass, 'castle', '2026-08-02'],
    ['From 6:30 PM', eventPass, 'castle', '2026-10-02'],
    [
      'Blockouts not published yet · Reservation needed',
      silverPass,
      'castle',
      '2026-12-01',
    ],
    ['Allowed · Reservation needed', silverPass, 'castle', '2026-08-01'],
    ['Allowed', buildPass(), 'castle', '2026-07-04'],
  ])('answers "%s" (case %#)', (label, pass, parkId, date) => {
    expect(
      listAdmissionBadges([getAdmission(catalog, pass, parkId, date)]),
    ).toMatchObject([{ label }]);
  });

  test('has a warning that names only its blocked parks', () => {
    expect(
      describeRestriction(catalog, silverPass, {
        parkIds: ['castle', 'future'],
        date: '2026-08-01',
      }),
    ).toBe('Blocked out at Future Park on this date');
  });
});

describe('two passes, one of which expires on January 12', () => {
  const createHousehold = today =>
    new TestHousehold({ today })
      .addPass('Ann', 'universal-2-park-premier')
      .addPass('Bo', 'universal-2-park-premier', { expiryDate: '2027-01-12' });

  test.each([
    ['2027-01-08', '2027-01-12', ['Allowed']],
    [
      '2027-01-08',
      '2027-01-13',
      ['Ann: Allowed', 'Bo: Not valid on this date'],
    ],
    [
      '2027-03-13',
      '2027-03-14',
      ['Ann: Allowed', 'Bo: Not valid on this date'],
    ],
    ['2027-03-14', '2027-03-14', ['Allowed']],
  ])('on %s, the answer for %s is %j', (today, date, labels) => {
    expect(
      listLabels(createHousehold(today), 'islands-of-adventure', date),
    ).toEqual(labels);
  });
});

test('who is allowed and who is not covered are both named', () => {
  const household = new TestHousehold()
    .addPass('Ann', 'seaworld-platinum')
    .addPass('Bo', 'seaworld-silver');
  expect(
    listLabels(household, 'busch-gardens-tampa-bay', '2027-01-08'),
  ).toEqual(['Ann: Allowed', 'Bo: Not covered']);
});

test('the entry note is on each of the next 14 days', () => {
  const household = new TestHousehold().addPass('Ann', 'disney-incredi-pass');
  expect(
    listDates('2027-01-09', '2027-01-22').flatMap(date =>
      listLabels(household, 'magic-kingdom', date),
    ),
  ).toEqual(Array(14).fill('Allowed · Reservation needed'));
});

test('a person gets in by day on a night that their event pass skips', () => {
  const context = buildContext([buildLedger(), buildLedger(EVENT_PASS_FIELDS)]);
  expect(listLabels({ context }, 'castle', '2026-10-03')).toEqual(['Allowed']);
});

test('an event pass does not count outside its event’s dates', () => {
  const context = buildContext([
    buildLedger(),
    buildLedger({ ...EVENT_PASS_FIELDS, holderId: 'Bo' }),
  ]);
  expect(listLabels({ context }, 'castle', '2026-11-05')).toEqual(['Allowed']);
});

test.each([
  ['a pass of another resort', 'universal-2-park-premier', { id: 'other' }],
  [
    'an early renewal',
    'disney-incredi-pass',
    {
      id: 'next',
      renewedFromId: 'Ann',
      purchaseDate: '2027-06-01',
      expiryDate: '2028-05-31',
    },
  ],
])('a person with %s has one answer', (_name, tierId, fields) => {
  const household = new TestHousehold()
    .addPass('Ann', 'disney-incredi-pass')
    .addPass('Ann', tierId, fields);
  expect(listLabels(household, 'epcot', '2027-01-08')).toEqual([
    'Allowed · Reservation needed',
  ]);
});
