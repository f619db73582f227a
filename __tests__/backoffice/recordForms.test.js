import {
  buildBlockoutChanges,
  chooseInitialRuleKey,
  createBlockoutValues,
  parseRule,
} from '../../backoffice/services/blockoutService';
import { areChangesStored } from '../../backoffice/services/changeService';
import { rebaseValues } from '../../backoffice/services/draftService';
import {
  DATE_MESSAGE,
  INCOMPLETE_DATE,
} from '../../backoffice/services/fieldKinds';
import {
  buildFormChanges,
  createFormValues,
} from '../../backoffice/services/recordFormService';
import { safeParseCatalogRecord } from '../../functions/contract/editingRules';
import { RECORD_SCHEMAS } from '../../functions/contract/recordTypes';
import { RECORD_FIELDS } from '../../backoffice/services/recordFields';
import {
  createChange,
  createWorkspace,
  STORED_INDEX,
  STORED_RECORDS,
} from '../support/storedRecords';

const workspace = createWorkspace();

const submitForm = (type, id, typedValues) =>
  buildFormChanges(
    workspace,
    { type, id, idSuffix: 'abc' },
    { ...createFormValues(STORED_INDEX, type, id), ...typedValues },
  );

// An omitted flag and a false one are equivalent.
const normalizeRecord = (type, record) =>
  Object.fromEntries(
    Object.entries(safeParseCatalogRecord(type, record).record).filter(
      ([, value]) => value !== false,
    ),
  );

describe('record forms', () => {
  it.each(Object.keys(RECORD_FIELDS))('save untouched %s unchanged', type => {
    const savedRecords = STORED_RECORDS[type].flatMap(({ id }) =>
      submitForm(type, id).changes.map(({ record }) => record),
    );
    expect(savedRecords.map(record => normalizeRecord(type, record))).toEqual(
      STORED_RECORDS[type].map(record => normalizeRecord(type, record)),
    );
  });

  it.each([
    ['resorts', []],
    ['parks', []],
    ['tiers', ['blockoutsKnownThrough']],
    ['perks', []],
    ['events', ['houseIds']],
  ])(
    'edit every field of %s that no other screen sets',
    (type, otherFields) => {
      const coveredFields = [
        'id',
        'retired',
        ...otherFields,
        ...RECORD_FIELDS[type].map(({ name }) => name),
      ];
      expect(coveredFields).toEqual(
        expect.arrayContaining(Object.keys(RECORD_SCHEMAS[type].entries)),
      );
    },
  );

  it('reads a park’s levels in order', () => {
    const { monthLevels } = createFormValues(STORED_INDEX, 'parks', 'epcot');
    const { changes } = submitForm('parks', 'epcot', {
      monthLevels: { ...monthLevels, 10: '0' },
    });
    expect(changes[0].record.monthLevels).toEqual(
      STORED_INDEX.parks.get('epcot').monthLevels.with(10, 0),
    );
  });

  it('refuses levels with a blank month, at that month', () => {
    const { monthLevels } = createFormValues(STORED_INDEX, 'parks', 'epcot');
    expect(
      submitForm('parks', 'epcot', { monthLevels: { ...monthLevels, 2: '' } }),
    ).toEqual({
      fieldErrors: { 'monthLevels.2': 'Enter a whole number from 0 to 100.' },
    });
  });

  it('reads dollars as cents', () => {
    const { changes } = submitForm('tiers', 'legoland-gold', {
      listPriceCents: '$1,099.50',
    });
    expect(changes[0].record.listPriceCents).toBe(109950);
  });

  it('removes an optional value that was cleared', () => {
    const { changes } = submitForm('resorts', 'legoland', {
      parkingCents: ' ',
    });
    expect(changes[0].record.parkingCents).toBeUndefined();
  });

  it('reports every invalid field at once', () => {
    const { fieldErrors } = submitForm('perks', 'legoland-parking', {
      title: '',
      defaultSavingCents: '12.345',
      percentOff: 'ten',
    });
    expect(fieldErrors).toEqual({
      title: 'Fill this in.',
      defaultSavingCents: 'Use at most two digits for the cents.',
      percentOff: 'Enter a whole number from 1 to 100.',
    });
  });

  it.each([INCOMPLETE_DATE, '0027-02-28'])(
    'refuses the optional date %s',
    validTo => {
      expect(submitForm('perks', 'legoland-parking', { validTo })).toEqual({
        fieldErrors: { validTo: DATE_MESSAGE },
      });
    },
  );

  it('moves a perk between tiers', () => {
    const { changes } = submitForm('perks', 'legoland-dining-10', {
      tierIds: ['legoland-silver'],
    });
    expect(
      changes
        .slice(1)
        .map(({ record }) => [
          record.id,
          record.perkIds.includes('legoland-dining-10'),
        ]),
    ).toEqual([
      ['legoland-silver', true],
      ['legoland-gold', false],
    ]);
  });

  it('refuses to add a park day over an existing one', () => {
    const { fieldErrors } = submitForm('hoursExceptions', undefined, {
      parkId: 'volcano-bay',
      date: '2027-01-08',
      close: '3pm',
    });
    expect(fieldErrors).toEqual({ date: expect.stringContaining('already') });
  });

  it.each(Object.keys(RECORD_FIELDS))(
    'explain a blank form of %s without schema jargon',
    type => {
      const messages = Object.values(submitForm(type).fieldErrors);
      expect(messages.join(' ')).not.toMatch(/Invalid|undefined/);
    },
  );
});

describe('the blockout form', () => {
  it.each(STORED_RECORDS.blockoutCalendars)(
    'saves $id unchanged',
    ({ id, blockouts }) => {
      const serializeBlockouts = items =>
        items
          .map(({ date, parkIds = [], until }) =>
            [date, [...parkIds].sort(), until].join(),
          )
          .sort();
      const { changes } = buildBlockoutChanges(
        STORED_INDEX,
        id,
        createBlockoutValues(STORED_INDEX, id),
      );
      expect(serializeBlockouts(changes[0].record.blockouts)).toEqual(
        serializeBlockouts(blockouts),
      );
    },
  );

  it('saves the known-through date on the tier', () => {
    const { changes } = buildBlockoutChanges(STORED_INDEX, 'legoland-gold', {
      blockoutsKnownThrough: '2027-12-31',
    });
    expect(changes[1]).toMatchObject({
      type: 'tiers',
      record: { blockoutsKnownThrough: '2027-12-31' },
    });
  });

  it('opens on the rule with the most dates', () => {
    expect(chooseInitialRuleKey({ unused: [], used: ['2027-01-01'] })).toBe(
      'used',
    );
  });

  it('names no park in a rule for all of the tier’s parks', () => {
    expect(
      JSON.parse(parseRule(['a', 'b'], ['b', 'a'], '4pm').ruleKey),
    ).toEqual({ until: '16:00' });
  });
});

describe('areChangesStored', () => {
  it.each([
    [
      'the same content at another version',
      'legoland-gold',
      { version: 7 },
      true,
    ],
    ['other content', 'legoland-gold', { name: 'Other' }, false],
    [
      'a new record',
      'new-tier',
      { ...STORED_INDEX.tiers.get('legoland-gold'), id: 'new-tier' },
      false,
    ],
  ])('compares %s', (_description, id, fields, expected) => {
    expect(
      areChangesStored(STORED_INDEX, [createChange('tiers', id, fields)]),
    ).toBe(expected);
  });
});

describe('rebaseValues', () => {
  it('keeps typed fields and takes the newer value of the others', () => {
    expect(
      rebaseValues(
        { name: 'a', price: '1' },
        { name: 'typed', price: '1' },
        { name: 'newer', price: '2' },
      ),
    ).toEqual({ name: 'typed', price: '2' });
  });

  it('keeps both editors’ additions to and removals from a list', () => {
    const { ids } = rebaseValues(
      { ids: ['a', 'b'] },
      { ids: ['b', 'typed'] },
      { ids: ['a', 'newer'] },
    );
    expect(ids).toEqual(['newer', 'typed']);
  });
});
