import { buildParkDay } from '../../../functions/contract/parkDays';
import { explainNoDays } from '../../../services/parks/dayFinderPresenter';
import {
  createDayCriteria,
  findBestDays,
} from '../../../services/parks/dayFinderService';
import {
  indexParkDays,
  packParkDays,
} from '../../../services/parks/parkDayService';
import { starterCatalog } from '../../support/starterCatalog';
import { TestHousehold } from '../../support/testHousehold';

const createHousehold = (tierId, fields) =>
  new TestHousehold(fields)
    .addPass('Ann', 'disney-incredi-pass')
    .addPass('Bo', tierId);

const getCriteria = ({ context }, changes) => ({
  ...createDayCriteria(context),
  dayCount: 14,
  ...changes,
});

const findDays = (household, changes) =>
  findBestDays(household.context, getCriteria(household, changes));

const explainResult = (household, changes) =>
  explainNoDays(household.context, getCriteria(household, changes));

test('only weekend days on which everyone gets in are listed', () => {
  expect(
    findDays(createHousehold('disney-pirate')).map(({ date }) => date),
  ).toEqual(['2027-01-09', '2027-01-10']);
});

test('the quietest day comes first, at its quietest park', () => {
  const year = packParkDays(
    [
      {
        ...buildParkDay(starterCatalog.parks.epcot, '2027-01-17'),
        outlook: 'quiet',
      },
    ],
    '2027-01-08',
  );
  const [best] = findDays(
    createHousehold('disney-incredi-pass', { parkDays: { index: {}, year } }),
  );
  expect([best.date, best.park.id]).toEqual(['2027-01-17', 'epcot']);
});

test('a closed park is not offered', () => {
  const index = indexParkDays([
    buildParkDay(starterCatalog.parks.epcot, '2027-01-09', { closed: true }),
  ]);
  expect(
    findDays(createHousehold('disney-pirate', { parkDays: { index } }), {
      parkIds: ['epcot'],
    }),
  ).toMatchObject([{ date: '2027-01-10' }]);
});

test('a day with unknown blockouts is marked, and comes after the known ones even if quieter', () => {
  const year = packParkDays(
    [
      {
        ...buildParkDay(starterCatalog.parks.epcot, '2027-06-05'),
        outlook: 'quiet',
      },
    ],
    '2027-05-25',
  );
  const household = new TestHousehold({
    today: '2027-05-25',
    parkDays: { index: {}, year },
  }).addPass('Ann', 'disney-sorcerer', { expiryDate: '2027-12-31' });
  expect(
    findDays(household).map(({ date, admissions }) => [
      date,
      admissions[0].status,
    ]),
  ).toEqual([
    ['2027-05-29', 'allowed'],
    ['2027-05-30', 'allowed'],
    ['2027-06-05', 'unpublished'],
    ['2027-06-06', 'unpublished'],
  ]);
});

describe('with no such day', () => {
  test('a blockout is named with its end', () => {
    expect(
      explainResult(createHousehold('disney-pirate', { today: '2027-03-12' })),
    ).toEqual([
      'Bo’s pass is blocked on these days until Apr 3, 2027.',
      'The first day that may work is Saturday, April 3, 2027.',
    ]);
  });

  test('a pass that blocks every weekend is named', () => {
    expect(explainResult(createHousehold('disney-pixie-dust'))).toEqual([
      'Bo’s pass is blocked on all of these days for the rest of its term.',
    ]);
  });

  test('a pass of another resort is named', () => {
    expect(
      explainResult(createHousehold('seaworld-gold'), { parkIds: ['epcot'] }),
    ).toEqual(['Bo’s pass doesn’t cover these parks.']);
  });
});
