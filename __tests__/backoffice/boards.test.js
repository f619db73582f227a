import { listAttentionSections } from '../../backoffice/services/attentionService';
import {
  listRows,
  searchParkDayRows,
  searchRows,
} from '../../backoffice/services/recordListService';
import {
  buildParkDayChanges,
  listParkStatuses,
} from '../../backoffice/services/todayService';
import { createChange, createWorkspace } from '../support/storedRecords';

describe('Needs attention', () => {
  const isListed = (sectionTitle, recordId, workspaceOptions) =>
    listAttentionSections(createWorkspace(workspaceOptions)).some(
      ({ title, items }) =>
        title === sectionTitle && items.some(({ id }) => id === recordId),
    );

  it.each([
    [
      'Blockouts running out',
      'tiers',
      'legoland-gold',
      { blockoutsKnownThrough: '2027-03-09' },
      true,
    ],
    [
      'Blockouts running out',
      'tiers',
      'legoland-gold',
      { blockoutsKnownThrough: '2027-03-10' },
      false,
    ],
    [
      'Blockouts running out',
      'tiers',
      'legoland-gold',
      { retired: true },
      false,
    ],
    ['Blockouts running out', 'tiers', 'legoland-platinum', {}, false],
    ['Dates to confirm', 'events', 'universal-mardi-gras-2027', {}, true],
    [
      'Dates to confirm',
      'events',
      'universal-mardi-gras-2027',
      { provisional: false },
      false,
    ],
    ['Dates to confirm', 'events', 'rock-the-universe-2026', {}, false],
    ['Dates to confirm', 'events', 'horror-nights-2027', {}, false],
    ['No houses yet', 'events', 'horror-nights-2027', {}, true],
    [
      'No houses yet',
      'events',
      'horror-nights-2026',
      { dates: ['2027-10-01'] },
      false,
    ],
    ['No houses yet', 'events', 'not-so-scary-2027', {}, false],
    ['No houses yet', 'events', 'brick-or-treat-2027', {}, false],
  ])('%s: %s/%s with %j is listed: %s', (title, type, id, fields, expected) => {
    expect(
      isListed(title, id, { changes: [createChange(type, id, fields)] }),
    ).toBe(expected);
  });

  it.each([
    ['12:00', false],
    ['12:01', true],
    ['23:00', false],
  ])('at %s a word from 10:00 is listed as stale: %s', (time, expected) => {
    const crowdWords = {
      epcot: {
        date: '2027-01-08',
        crowd: 'quiet',
        updatedAt: '2027-01-08T15:00:00Z',
      },
    };
    expect(
      isListed('Stale crowd words', 'epcot', {
        crowdWords,
        time: `2027-01-08T${time}-05:00`,
      }),
    ).toBe(expected);
  });
});

describe('Today', () => {
  const FRIDAY = '2027-01-08';
  const SATURDAY = '2027-01-09';

  const createEpcotWorkspace = (fridayHours, options) =>
    createWorkspace({
      changes: [
        createChange('hoursExceptions', `epcot_${FRIDAY}`, {
          parkId: 'epcot',
          date: FRIDAY,
          ...fridayHours,
        }),
      ],
      ...options,
    });

  const findEpcotStatus = workspace =>
    listParkStatuses(workspace).find(({ park }) => park.id === 'epcot');

  it('shows the word of a park that is still open after midnight', () => {
    const crowdWords = {
      epcot: {
        date: FRIDAY,
        crowd: 'quiet',
        updatedAt: '2027-01-09T05:10:00Z',
      },
    };
    const workspace = createEpcotWorkspace(
      { close: '01:00' },
      { time: `${SATURDAY}T00:20-05:00`, crowdWords },
    );
    expect(findEpcotStatus(workspace)).toMatchObject({
      isOpenNow: true,
      crowd: 'quiet',
    });
  });

  it.each([
    ['00:20', { close: '01:00' }, FRIDAY],
    ['01:00', { close: '01:00' }, SATURDAY],
    ['00:20', { close: '00:00' }, SATURDAY],
    ['00:20', { close: '00:00', scheduledClose: '01:00' }, FRIDAY],
    ['00:20', { close: '01:00', closed: true }, SATURDAY],
  ])('at %s after a Friday of %j shows %s', (time, hours, expectedDate) => {
    const workspace = createEpcotWorkspace(hours, {
      time: `${SATURDAY}T${time}-05:00`,
    });
    expect(findEpcotStatus(workspace).parkDay.date).toBe(expectedDate);
  });

  it('keeps the day’s own opening time when closing early', () => {
    const { index } = createEpcotWorkspace({ open: '08:00' });
    expect(
      buildParkDayChanges(
        index,
        { parkId: 'epcot', date: FRIDAY },
        { close: '17:00' },
      ).changes,
    ).toMatchObject([{ record: { open: '08:00', close: '17:00' } }]);
  });
});

describe('lists', () => {
  it.each([
    ['parks', 'dhs', 'Hollywood Studios'],
    ['tiers', 'gold lego', 'Gold Pass'],
    ['blockoutCalendars', '3-park seasonal', '3-Park Seasonal'],
  ])('searching %s for "%s" finds %s first', (type, query, expectedName) => {
    expect(searchRows(listRows(createWorkspace(), type), query)[0].name).toBe(
      expectedName,
    );
  });

  const findPerkRow = fields =>
    listRows(
      createWorkspace({
        changes: [createChange('perks', 'legoland-parking', fields)],
      }),
      'perks',
    ).find(({ record }) => record.id === 'legoland-parking');

  it.each([
    [
      { validFrom: '2027-02-01', validTo: '2027-02-28' },
      'Feb 1 – Feb 28, 2027',
    ],
    [{ validFrom: '2027-02-01' }, 'From Feb 1, 2027'],
    [{ validTo: '2027-02-28' }, 'Through Feb 28, 2027'],
  ])('describes a perk with %j as "%s"', (fields, expectedText) => {
    expect(findPerkRow(fields).detail).toContain(expectedText);
  });

  it('marks an expired perk as past', () => {
    expect(findPerkRow({ validTo: '2027-01-07' }).isPast).toBe(true);
  });

  it.each(['tiers', 'blockoutCalendars'])(
    'marks the %s of a finished event as past',
    type => {
      const changes = [
        createChange('tiers', 'legoland-gold', {
          eventId: 'brick-or-treat-2026',
        }),
      ];
      const rows = listRows(createWorkspace({ changes }), type);
      expect(
        rows.find(({ record }) => record.id === 'legoland-gold').isPast,
      ).toBe(true);
    },
  );

  it('lists next season’s houses before last season’s', () => {
    const changes = [
      createChange('houses', 'new-house', {
        name: 'New house',
        eventId: 'horror-nights-2027',
      }),
    ];
    expect(listRows(createWorkspace({ changes }), 'houses')[0].name).toBe(
      'New house',
    );
  });

  it.each(['tiers', 'blockoutCalendars'])(
    'marks the %s of a retired event as retired',
    type => {
      const changes = [
        createChange('events', 'horror-nights-2027', { retired: true }),
      ];
      expect(
        listRows(createWorkspace({ changes }), type).filter(
          ({ isRetired }) => isRetired,
        ),
      ).toHaveLength(4);
    },
  );

  it('lists past events last', () => {
    const pastFlags = listRows(createWorkspace(), 'events').map(
      ({ isPast }) => isPast,
    );
    expect(pastFlags.indexOf(true)).toBe(pastFlags.lastIndexOf(false) + 1);
  });
});

describe('searching park days', () => {
  const MARCH_14 = 'epcot_2027-03-14';
  const changes = [
    MARCH_14,
    'epcot_2027-03-01',
    'epcot_2027-03-10',
    'epcot_2028-03-14',
    'epcot_2027-12-31',
    'magic-kingdom_2027-12-31',
  ].map(id => {
    const [parkId, date] = id.split('_');
    return createChange('hoursExceptions', id, {
      parkId,
      date,
      close: '01:00',
    });
  });
  const rows = listRows(createWorkspace({ changes }), 'hoursExceptions').filter(
    ({ record }) => record.close === '01:00',
  );

  it.each([
    ['3/14/2027', [MARCH_14]],
    ['03/14/27', [MARCH_14]],
    ['14/3/2027', [MARCH_14]],
    ['2027-03-14', [MARCH_14]],
    ['Sunday, March 14th, 2027', [MARCH_14]],
    ['14 mar 2027', [MARCH_14]],
    ['March 14', [MARCH_14, 'epcot_2028-03-14']],
    ['March 1', ['epcot_2027-03-01']],
    ['March 2028', ['epcot_2028-03-14']],
    ['MK dec 31', ['magic-kingdom_2027-12-31']],
    ['13/13', []],
  ])('for "%s" finds %j', (query, expectedIds) => {
    expect(
      searchParkDayRows(rows, query).map(({ record }) => record.id),
    ).toEqual(expectedIds);
  });
});
