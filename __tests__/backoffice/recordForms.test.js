import { areChangesStored } from '../../backoffice/services/changeService';
import {
  DATE_MESSAGE,
  INCOMPLETE_DATE,
} from '../../backoffice/services/fieldKinds';
import { safeParseCatalogRecord } from '../../functions/contract/editingRules';
import { RECORD_SCHEMAS } from '../../functions/contract/recordTypes';
import { RECORD_FIELDS } from '../../backoffice/services/recordFields';
import {
  findLastHouseEventId,
  listOptions,
} from '../../backoffice/services/recordFormService';
import { openForm, submitForm } from '../support/backOfficeForms';
import {
  createChange,
  createWorkspace,
  STORED_INDEX,
  STORED_RECORDS,
} from '../support/storedRecords';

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
    const { monthLevels } = openForm('parks', 'epcot').draft.values;
    const { changes } = submitForm('parks', 'epcot', {
      monthLevels: { ...monthLevels, 10: '0' },
    });
    expect(changes[0].record.monthLevels).toEqual(
      STORED_INDEX.parks.get('epcot').monthLevels.with(10, 0),
    );
  });

  it('refuses levels with a blank month, at that month', () => {
    const { monthLevels } = openForm('parks', 'epcot').draft.values;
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

  it.each(['4:00', '10', '930'])(
    'asks whether the time %s is AM or PM',
    open => {
      expect(
        submitForm('events', 'horror-nights-2027', { open }).fieldErrors.open,
      ).toBe('Add AM or PM.');
    },
  );

  it('refuses one house name twice, at the name', () => {
    expect(
      submitForm('houses', undefined, {
        eventId: 'horror-nights-2026',
        name: ' sinners ',
      }),
    ).toEqual({
      fieldErrors: { name: 'This event already has a house with this name.' },
    });
  });

  it('refuses an event pass for another park, at the parks', () => {
    expect(
      submitForm('tiers', 'rush-of-fear-2027', { parkIds: ['volcano-bay'] }),
    ).toEqual({
      fieldErrors: {
        parkIds: expect.stringContaining('isn’t held at Volcano Bay'),
      },
    });
  });

  it('refuses a new park day without hours, at the close', () => {
    expect(
      submitForm('hoursExceptions', undefined, {
        parkId: 'epcot',
        date: '2027-06-03',
      }),
    ).toEqual({
      fieldErrors: { close: 'Enter a time, or turn on Closed all day.' },
    });
  });

  it('marks an event’s nights as partly known', () => {
    const { changes } = submitForm('events', 'horror-nights-2027', {
      partialDates: true,
    });
    expect(changes[0].record.partialDates).toBe(true);
  });

  it.each(Object.keys(RECORD_FIELDS))(
    'explain a blank form of %s without schema jargon',
    type => {
      const messages = Object.values(submitForm(type).fieldErrors);
      expect(messages.join(' ')).not.toMatch(/Invalid|undefined/);
    },
  );
});

describe('a retired event', () => {
  const workspace = createWorkspace({
    changes: [
      createChange('events', 'horror-nights-2027', { retired: true }),
      createChange('houses', 'crypt', {
        name: 'Crypt',
        eventId: 'horror-nights-2027',
        version: 1,
        changedBy: 'Editor',
        changedAt: '2027-01-08T18:00:00.000Z',
      }),
    ],
  });

  it('has its passes left out of a perk’s tiers', () => {
    const field = RECORD_FIELDS.perks.find(({ name }) => name === 'tierIds');
    const tierIds = listOptions(workspace, field, {
      resortId: 'universal',
      tierIds: [],
    }).map(({ value }) => value);
    expect(tierIds.filter(id => id.startsWith('rush-of-fear'))).toEqual([
      'rush-of-fear-2026',
    ]);
  });

  it('is not preselected for the next house', () => {
    expect(findLastHouseEventId(workspace)).toBeUndefined();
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
