import { findRuleErrors } from '../../../functions/contract/editingRules';
import { RECORD_TYPES } from '../../../functions/contract/recordTypes';
import {
  approveChanges,
  parseChanges,
} from '../../../functions/services/changeService';
import { upsertById } from '../../../utils/collections';
import {
  ALL_RESORT_IDS,
  createChange,
  STORED_INDEX,
  STORED_RECORDS,
} from '../../support/storedRecords';

const HOUSE_ID = 'horror-nights-2026-sinners';

const approveAsOwnerOf = (resortIds, ...changes) =>
  approveChanges({ resortIds }, parseChanges({ changes }), STORED_RECORDS);

const matchError = fields => expect.objectContaining(fields);

it.each(RECORD_TYPES)('finds no rule broken by the starter %s', type => {
  expect(
    STORED_RECORDS[type]
      .map(record => findRuleErrors(STORED_INDEX, type, record))
      .filter(Boolean),
  ).toEqual([]);
});

describe('ownership', () => {
  it.each(RECORD_TYPES)('refuses another resort’s %s', type => {
    const change = createChange(type, STORED_RECORDS[type][0].id);
    expect(() => approveAsOwnerOf(['legoland'], change)).toThrow(
      matchError({ status: 403 }),
    );
  });

  it.each([
    [
      'taking a perk',
      'perks',
      STORED_RECORDS.perks[0].id,
      { resortId: 'legoland' },
    ],
    ['giving a perk away', 'perks', 'legoland-parking', { resortId: 'disney' }],
    ['taking a house', 'houses', HOUSE_ID, { eventId: 'brick-or-treat-2027' }],
    [
      'adding a house to another resort',
      'houses',
      'new',
      { name: 'New', eventId: 'horror-nights-2027' },
    ],
    [
      'adding a resort',
      'resorts',
      'new',
      { name: 'New', geofence: { lat: 0, lon: 0, radiusM: 99 } },
    ],
  ])('refuses %s', (_description, ...changeArguments) => {
    expect(() =>
      approveAsOwnerOf(['legoland'], createChange(...changeArguments)),
    ).toThrow(matchError({ status: 403 }));
  });

  it('lets the owner of both resorts move an unreferenced record', () => {
    const change = createChange('events', 'brick-or-treat-2027', {
      resortId: 'disney',
      parkIds: ['epcot'],
    });
    expect(
      approveAsOwnerOf(['legoland', 'disney'], change).events,
    ).toMatchObject([{ resortId: 'disney' }]);
  });
});

it.each([
  ['parkIds', 'tiers', 'legoland-gold', { parkIds: ['epcot'] }],
  ['perkIds', 'tiers', 'legoland-gold', { perkIds: ['missing'] }],
  ['eventId', 'tiers', 'legoland-gold', { eventId: 'horror-nights-2026' }],
  ['resortId', 'perks', 'legoland-parking', { resortId: 'disney' }],
  [
    'validTo',
    'perks',
    'legoland-parking',
    { validFrom: '2027-02-02', validTo: '2027-02-01' },
  ],
  ['houseIds', 'events', 'brick-or-treat-2027', { houseIds: [HOUSE_ID] }],
  ['close', 'events', 'brick-or-treat-2027', { open: '18:00' }],
  ['eventId', 'houses', HOUSE_ID, { eventId: 'missing' }],
  ['id', 'blockoutCalendars', 'missing', { blockouts: [] }],
  [
    'blockouts',
    'blockoutCalendars',
    'legoland-gold',
    { blockouts: [{ date: '2027-02-01', parkIds: ['epcot'] }] },
  ],
  [
    'parkId',
    'hoursExceptions',
    'new',
    { parkId: 'missing', date: '2027-02-01' },
  ],
  [
    'close',
    'hoursExceptions',
    'new',
    { parkId: 'epcot', date: '2027-02-01', close: '05:00' },
  ],
  [
    'close',
    'hoursExceptions',
    'new',
    { parkId: 'legoland-water-park', date: '2027-02-01', close: '15:00' },
  ],
])('reports on %s for %s/%s with %j', (field, ...changeArguments) => {
  expect(() =>
    approveAsOwnerOf(ALL_RESORT_IDS, createChange(...changeArguments)),
  ).toThrow(
    matchError({
      status: 422,
      details: { changeIndex: 0, fieldErrors: { [field]: expect.any(String) } },
    }),
  );
});

it('refuses to add a record over an existing one', () => {
  const change = { ...createChange('parks', 'epcot'), baseVersion: 0 };
  expect(() => approveAsOwnerOf(['disney'], change)).toThrow(
    matchError({ status: 409 }),
  );
});

it('refuses two changes to one record', () => {
  const change = createChange('parks', 'epcot');
  expect(() => approveAsOwnerOf(['disney'], change, change)).toThrow(
    'listed twice',
  );
});

it('updates both events when a house moves', () => {
  const { events } = approveAsOwnerOf(
    ['universal'],
    createChange('houses', HOUSE_ID, { eventId: 'horror-nights-2027' }),
  );
  expect(
    events.map(({ id, houseIds }) => [id, houseIds.includes(HOUSE_ID)]),
  ).toEqual([
    ['horror-nights-2026', false],
    ['horror-nights-2027', true],
  ]);
});

it('does not update the house list of another resort’s event', () => {
  // Seeding adds a house without changing its stored event.
  const unlistedHouse = {
    id: 'new',
    name: 'New',
    eventId: 'horror-nights-2027',
  };
  const { events } = approveChanges(
    { resortIds: ['disney'] },
    parseChanges({ changes: [createChange('parks', 'epcot')] }),
    { ...STORED_RECORDS, houses: [...STORED_RECORDS.houses, unlistedHouse] },
  );
  expect(events).toEqual([]);
});

describe.each([
  [
    'one house name twice',
    'name',
    createChange('houses', HOUSE_ID, { name: 'hellraiser!' }),
  ],
  [
    'one season twice',
    'name',
    createChange('events', 'brick-or-treat-2026', {
      name: 'Brick-or-Treat 2027',
      dates: ['2027-10-01'],
    }),
  ],
  [
    'an event pass for another park',
    'parkIds',
    createChange('tiers', 'rush-of-fear-2027', { parkIds: ['volcano-bay'] }),
  ],
  [
    'an event outside its passes’ park',
    'parkIds',
    createChange('events', 'horror-nights-2027', { parkIds: ['volcano-bay'] }),
  ],
  [
    'a blockout that ends before the park opens',
    'blockouts',
    createChange('blockoutCalendars', 'disney-pirate', {
      blockouts: [{ date: '2027-07-01', until: '04:00' }],
    }),
  ],
])('%s', (_description, field, change) => {
  it(`is refused at ${field}`, () => {
    expect(() => approveAsOwnerOf(ALL_RESORT_IDS, change)).toThrow(
      matchError({
        status: 422,
        details: {
          changeIndex: 0,
          fieldErrors: { [field]: expect.any(String) },
        },
      }),
    );
  });

  it('stays editable where it is already stored', () => {
    const { type, record } = change;
    const storedRecords = {
      ...STORED_RECORDS,
      [type]: upsertById(STORED_RECORDS[type], record),
    };
    const approvedRecords = approveChanges(
      { resortIds: ALL_RESORT_IDS },
      parseChanges({ changes: [change] }),
      storedRecords,
    );
    expect(approvedRecords[type]).toMatchObject([{ id: record.id }]);
  });
});
