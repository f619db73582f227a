import { listAttentionSections } from '../../backoffice/services/attentionService';
import {
  listRows,
  searchRows,
} from '../../backoffice/services/recordListService';
import {
  buildTodayChanges,
  listEarlyCloseTimes,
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
    ['Dates to confirm', 'events', 'rock-the-universe-2027', {}, true],
    [
      'Dates to confirm',
      'events',
      'rock-the-universe-2027',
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
  it('offers the whole hours before a close after midnight', () => {
    expect(listEarlyCloseTimes({ open: '21:30', usualClose: '01:00' })).toEqual(
      ['22:00', '23:00', '00:00'],
    );
  });

  it('keeps the day’s own opening time when closing early', () => {
    const workspace = createWorkspace({
      changes: [
        createChange('hoursExceptions', 'epcot_2027-01-08', {
          parkId: 'epcot',
          date: '2027-01-08',
          open: '08:00',
        }),
      ],
    });
    expect(
      buildTodayChanges(workspace, 'epcot', { close: '17:00' }).changes,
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

  it('lists past events last', () => {
    const pastFlags = listRows(createWorkspace(), 'events').map(
      ({ isPast }) => isPast,
    );
    expect(pastFlags.indexOf(true)).toBe(pastFlags.lastIndexOf(false) + 1);
  });
});
