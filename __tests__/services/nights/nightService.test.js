import { listDates } from '../../../functions/contract/calendarDates';
import {
  getTonightDate,
  toTimestamp,
} from '../../../functions/contract/parkTime';
import {
  applyOwnHouse,
  removeOwnHouse,
} from '../../../services/nights/houseService';
import {
  buildNightCard,
  buildSeasonCard,
} from '../../../services/nights/nightCardPresenter';
import {
  formatRating,
  listHouseRows,
} from '../../../services/nights/nightPresenter';
import {
  applyNights,
  applyNightState,
  applyRating,
  applyStamp,
  applyWalk,
  removeStamp,
  toNightRef,
} from '../../../services/nights/nightService';
import {
  hasCoveringPass,
  listNightCompanions,
  listNightOptions,
  summarizeSeason,
} from '../../../services/nights/seasonService';
import { TODAY } from '../../support/builders';
import { catalog } from '../../support/testCatalog';
import { TestHousehold } from '../../support/testHousehold';

let household;

const addNight = (date, passIds = ['Ann']) =>
  household.applyRule(applyNights, { passIds, date });
const listNightRefs = passIds =>
  passIds.map(passId => toNightRef(household.getLedger(passId).nights.at(-1)));
const changeNight = (applyChange, fields, passIds = ['Ann']) =>
  household.applyRule(applyChange, {
    nightRefs: listNightRefs(passIds),
    houseId: 'crypt',
    ...fields,
  });
const getSeason = (passId = 'Ann') =>
  summarizeSeason(household.context, household.getLedger(passId));

beforeEach(() => {
  household = new TestHousehold({ catalog, today: TODAY })
    .addPass('Ann', 'fear')
    .addPass('Bo', 'fear');
  addNight(TODAY, ['Ann', 'Bo']);
});

test('twelve $90 nights pay back a $240 pass on the third', () => {
  listDates('2026-10-02', '2026-10-12').forEach(date => addNight(date));
  expect(household.getSummary('Ann').payback).toMatchObject({
    recoveredCents: 108000,
    costPerVisitCents: 2000,
    breakEvenDate: '2026-10-03',
  });
});

test('a visit logged on an event pass is a night', () => {
  expect(
    household.logDay('Ann', { date: '2026-10-02' }).getLedger('Ann').nights,
  ).toHaveLength(2);
});

test('a night follows its visit to another date', () => {
  household.editDay(household.getVisit('Ann'), { date: '2026-10-02' });
  expect(household.getLedger('Bo').nights).toMatchObject([
    { date: '2026-10-02' },
  ]);
});

test('a date has one night', () => {
  expect(() => addNight(TODAY)).toThrow('That night is already logged.');
});

test('a night needs Pro', () => {
  household.changeContext({ isPro: false });
  expect(() => addNight('2026-10-02')).toThrow(/need Pro/);
});

test('a stamp needs Pro', () => {
  household.changeContext({ isPro: false });
  expect(() => changeNight(applyStamp)).toThrow(/needs Pro/);
});

test('stamping a house again changes nothing', () => {
  const { ledgers } = changeNight(applyRating, { rating: 5 }).context;
  expect(changeNight(applyStamp).context.ledgers).toBe(ledgers);
});

test('a house walked again keeps its one stamp', () => {
  changeNight(applyStamp);
  changeNight(applyWalk, { step: 1 });
  expect(getSeason()).toMatchObject({ tally: 1, walkCount: 2 });
});

describe('with three stamps, two of them rated', () => {
  beforeEach(() => {
    changeNight(applyStamp, { houseId: 'swamp' });
    changeNight(applyRating, { houseId: 'asylum', rating: 2 });
    changeNight(applyRating, { rating: 5 });
  });

  test('the average counts only the rated ones', () => {
    expect(getSeason()).toMatchObject({ tally: 3, averageRating: 3.5 });
  });

  test('houses are ranked by rating, apart from those not walked', () => {
    expect(getSeason()).toMatchObject({
      rankedHouses: [{ id: 'crypt' }, { id: 'asylum' }, { id: 'swamp' }],
      unwalkedHouses: [{ id: 'attic' }],
    });
  });

  test('the next night marks the house not yet walked', () => {
    addNight('2026-10-02');
    const rows = listHouseRows(household.context, [
      household.getLedger('Ann').nights[1],
    ]);
    expect(rows.filter(row => row.isNewThisSeason)).toMatchObject([
      { houseId: 'attic' },
    ]);
  });

  test('the next night’s card has its number and the season’s tally', () => {
    addNight('2026-10-02');
    changeNight(applyStamp);
    expect(
      buildNightCard(household.context, listNightRefs(['Ann'])[0], {}),
    ).toMatchObject({ headline: 'Night 2', subheadline: 'Season tally 4' });
  });

  test('the season’s card can leave off amounts and names', () => {
    expect(
      JSON.stringify(
        buildSeasonCard(
          household.context,
          { passId: 'Ann' },
          { hasAmounts: false, hasNames: false },
        ),
      ),
    ).not.toMatch(/\$|Ann/);
  });
});

test('the average is a dash with no rating', () => {
  changeNight(applyStamp);
  expect(formatRating(getSeason().averageRating)).toBe('—');
});

describe('two people together', () => {
  const listRatings = () =>
    ['Ann', 'Bo'].map(passId => getSeason(passId).averageRating);

  test('are stamped and rated with one change', () => {
    changeNight(applyRating, { rating: 4 }, ['Ann', 'Bo']);
    expect(listRatings()).toEqual([4, 4]);
  });

  test.each([
    ['Ann', [1, 5]],
    ['Bo', [5, 1]],
  ])(
    'keep %s’s own rating when the shared one changes',
    (passId, expectedRatings) => {
      changeNight(applyRating, { rating: 4 }, ['Ann', 'Bo']);
      changeNight(applyRating, { rating: 1 }, [passId]);
      changeNight(applyRating, { rating: 5 }, ['Ann', 'Bo']);
      expect(listRatings()).toEqual(expectedRatings);
    },
  );

  test('can share a rating again after both have rated for themselves', () => {
    changeNight(applyRating, { rating: 1 }, ['Ann']);
    changeNight(applyRating, { rating: 2 }, ['Bo']);
    changeNight(applyRating, { rating: 5 }, ['Ann', 'Bo']);
    expect(listRatings()).toEqual([5, 5]);
  });

  test('are offered together the next night', () => {
    expect(
      listNightCompanions(household.context, household.getLedger('Ann').pass)
        .usualIds,
    ).toEqual(['Bo']);
  });
});

describe('a house of the user’s own', () => {
  const saveHouse = (id, name) =>
    household.applyRule(applyOwnHouse, { id, eventId: 'fright', name });

  beforeEach(() => {
    saveHouse('own', 'The Cellar');
  });

  test('is on everyone’s list for the season', () => {
    expect(getSeason('Bo').unwalkedHouses.at(-1).name).toBe('The Cellar');
  });

  test('cannot repeat a listed name', () => {
    expect(() => saveHouse('other', 'the crypt')).toThrow(
      /already on the list/,
    );
  });

  test('keeps its stamps when renamed', () => {
    changeNight(applyStamp, { houseId: 'own' });
    saveHouse('own', 'The Vault');
    expect(getSeason().rankedHouses).toMatchObject([
      { name: 'The Vault', tally: 1 },
    ]);
  });

  test('shares one stamp with the catalog house that it is renamed to', () => {
    changeNight(applyStamp);
    changeNight(applyStamp, { houseId: 'own' });
    saveHouse('own', 'The Crypt');
    expect(getSeason()).toMatchObject({ tally: 1, walkCount: 2 });
  });

  test('can be removed while unstamped', () => {
    expect(
      household.applyRule(removeOwnHouse, 'own').context.ownHouses,
    ).toEqual([]);
  });

  test('cannot be removed once stamped', () => {
    changeNight(applyStamp, { houseId: 'own' });
    expect(() => household.applyRule(removeOwnHouse, 'own')).toThrow(
      /stamps first/,
    );
  });

  test('is one house with the catalog’s of the same name', () => {
    changeNight(applyStamp, { houseId: 'own' });
    household.changeContext({
      catalog: {
        ...catalog,
        houses: {
          ...catalog.houses,
          crypt: { ...catalog.houses.crypt, name: 'THE CELLAR' },
        },
      },
    });
    changeNight(applyStamp);
    expect(getSeason().rankedHouses).toMatchObject([{ id: 'crypt', tally: 1 }]);
  });
});

test('deleting the visit deletes the night and its stamps', () => {
  changeNight(applyStamp).deleteActivity(household.getVisit('Ann'));
  expect(household.getLedger('Ann')).toMatchObject({
    visits: [],
    nights: [],
    stamps: [],
  });
});

describe('a finished night', () => {
  beforeEach(() => {
    changeNight(applyStamp);
    changeNight(applyNightState, { state: 'finished' });
  });

  test.each([
    ['a stamp', () => changeNight(applyStamp, { houseId: 'attic' })],
    ['a rating', () => changeNight(applyRating, { rating: 3 })],
    ['a walk', () => changeNight(applyWalk, { step: 1 })],
    ['removing a stamp', () => changeNight(removeStamp)],
    [
      'an edit',
      () => household.editDay(household.getVisit('Ann'), { note: 'Late' }),
    ],
    ['a delete', () => household.deleteActivity(household.getVisit('Ann'))],
  ])('refuses %s', (_name, applyChange) => {
    expect(applyChange).toThrow(/finished/);
  });

  test('takes stamps once reopened', () => {
    changeNight(applyNightState, { state: 'open' });
    changeNight(applyStamp, { houseId: 'attic' });
    expect(getSeason().tally).toBe(2);
  });

  test('can be deleted after Pro lapses', () => {
    household
      .changeContext({ isPro: false })
      .deleteActivity(household.getVisit('Ann'));
    expect(getSeason().nights).toEqual([]);
  });
});

test.each([
  ['00:40', '2026-10-01'],
  ['03:59', '2026-10-01'],
  ['04:00', '2026-10-02'],
])('at %s on October 2 tonight is %s', (time, date) => {
  expect(getTonightDate(toTimestamp('2026-10-02', time))).toBe(date);
});

test('the options start with tonight and mark skipped and logged nights', () => {
  expect(
    listNightOptions(
      { catalog, tonightDate: '2026-10-03' },
      household.getLedger('Ann'),
    ).slice(0, 3),
  ).toMatchObject([
    { date: '2026-10-03', isTonight: true, isSkipped: true },
    { date: '2026-10-02', isSkipped: false, loggedNightId: undefined },
    { date: TODAY, loggedNightId: expect.any(String) },
  ]);
});

test.each([
  [TODAY, undefined, true],
  [TODAY, 'fright', true],
  [TODAY, 'another-event', false],
  ['2028-01-01', undefined, false],
])(
  'on %s the event pass covers a link to %s: %s',
  (today, eventId, expected) => {
    expect(hasCoveringPass({ ...household.context, today }, eventId)).toBe(
      expected,
    );
  },
);
