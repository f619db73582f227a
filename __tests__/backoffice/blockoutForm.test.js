import {
  addStrokes,
  createBlockoutFormModel,
  describeRepeatedEdits,
} from '../../backoffice/services/blockoutFormService';
import {
  chooseInitialRuleKey,
  parseRule,
} from '../../backoffice/services/blockoutService';
import { openForm, saveForm, submitForm } from '../support/backOfficeForms';
import { STORED_INDEX, STORED_RECORDS } from '../support/storedRecords';

it.each(STORED_RECORDS.blockoutCalendars)(
  'saves $id unchanged',
  ({ id, blockouts }) => {
    const serializeBlockouts = items =>
      items
        .map(({ date, parkIds = [], until }) =>
          [date, [...parkIds].sort(), until].join(),
        )
        .sort();
    const { changes } = submitForm('blockoutCalendars', id);
    expect(serializeBlockouts(changes[0].record.blockouts)).toEqual(
      serializeBlockouts(blockouts),
    );
  },
);

it('opens on the rule with the most dates', () => {
  expect(chooseInitialRuleKey({ unused: [], used: ['2027-01-01'] })).toBe(
    'used',
  );
});

describe('parseRule', () => {
  const PARK_IDS = ['epcot', 'magic-kingdom'];
  const parks = PARK_IDS.map(id => STORED_INDEX.parks.get(id));

  it('names no park in a rule for all of the tier’s parks', () => {
    expect(JSON.parse(parseRule(parks, PARK_IDS, '4pm').ruleKey)).toEqual({
      until: '16:00',
    });
  });

  it.each([
    ['4:00', 'Add AM or PM.'],
    ['4am', 'A blockout must end after the park opens. Check AM and PM.'],
  ])('refuses a blockout until %s', (text, expectedMessage) => {
    expect(parseRule(parks, PARK_IDS, text)).toEqual({
      fieldErrors: { until: expectedMessage },
    });
  });
});

describe('painting on other tiers', () => {
  const ALL_DAY = '{}';
  // A Saturday, which only Pixie Dust blocks.
  const DATE = '2027-06-05';
  const PAINTING = { ruleKey: ALL_DAY, dates: [DATE], isPainted: true };
  const strokes = addStrokes([], PAINTING, []);

  const saveBoth = (tierId, otherTierId, typedValues) =>
    saveForm({
      model: createBlockoutFormModel({ strokes, otherTierIds: [otherTierId] }),
      draft: openForm('blockoutCalendars', tierId, typedValues).draft,
    }).changes;

  const findOtherBlockout = (tierId, otherTierId) =>
    saveBoth(tierId, otherTierId)[1].record.blockouts.find(
      ({ date }) => date === DATE,
    );

  it('leaves the other tier’s water parks open', () => {
    expect(
      findOtherBlockout('disney-pirate', 'disney-pirate-water-parks').parkIds,
    ).toEqual([
      'animal-kingdom',
      'epcot',
      'hollywood-studios',
      'magic-kingdom',
    ]);
  });

  it('paints a day that this tier already blocks', () => {
    expect(findOtherBlockout('disney-pixie-dust', 'disney-pirate')).toEqual({
      date: DATE,
    });
  });

  it('copies none of this tier’s other days', () => {
    const { draft } = openForm('blockoutCalendars', 'disney-pixie-dust');
    expect(
      describeRepeatedEdits(STORED_INDEX, draft, strokes, 'disney-pirate'),
    ).toBe('Blocks 1 day');
  });

  it('saves a new known-through date on both tiers', () => {
    const record = { blockoutsKnownThrough: '2027-12-31' };
    expect(
      saveBoth('disney-pirate', 'disney-sorcerer', record).filter(
        ({ type }) => type === 'tiers',
      ),
    ).toMatchObject([{ record }, { record }]);
  });

  it('repeats nothing for a day that was painted and cleared again', () => {
    expect(addStrokes(strokes, { ...PAINTING, isPainted: false }, [])).toEqual(
      [],
    );
  });
});
