import {
  describeChange,
  describeUndoConflict,
} from '../../backoffice/services/recentChangePresenter';
import { createWorkspace, STORED_INDEX } from '../support/storedRecords';

const describeEdit = (type, id, fields) => {
  const before = STORED_INDEX[type].get(id) ?? null;
  const { edits } = describeChange(createWorkspace(), {
    changedAt: '2027-01-08T18:00:00.000Z',
    editCount: 1,
    edits: [{ type, before, after: { ...before, id, ...fields } }],
  });
  return [edits[0].subject, ...edits[0].details];
};

it.each([
  [
    'tiers',
    'disney-pirate',
    { listPriceCents: 95000 },
    ['Changed the tier Pirate Pass', 'Price: from $909 to $950'],
  ],
  [
    'tiers',
    'disney-pirate',
    {
      entryNote: undefined,
      featured: true,
      blockoutsKnownThrough: '2027-12-31',
    },
    [
      'Changed the tier Pirate Pass',
      'Entry note: cleared (was “Reservation needed”)',
      'List first in the app: turned on',
      'Blockouts known through: from May 31, 2027 to Dec 31, 2027',
    ],
  ],
  [
    'parks',
    'epcot',
    { closedMonths: [1, 2] },
    [
      'Changed the park EPCOT',
      'Closed every year in: added January and February',
    ],
  ],
  [
    'events',
    'horror-nights-2027',
    { retired: true },
    ['Retired the event Halloween Horror Nights 2027'],
  ],
  [
    'houses',
    'new',
    { name: 'Crypt', eventId: 'horror-nights-2027' },
    ['Added the house Crypt', 'Halloween Horror Nights 2027'],
  ],
  [
    'blockoutCalendars',
    'legoland-gold',
    {
      blockouts: ['2027-12-30', '2027-12-31', '2028-01-01'].map(date => ({
        date,
      })),
    },
    [
      'Blockouts for Gold Pass',
      'All day, all parks: added Dec 30–31 in 2027 and Jan 1, 2028',
    ],
  ],
  [
    'hoursExceptions',
    'epcot_2027-03-14',
    { parkId: 'epcot', date: '2027-03-14', closed: true },
    [
      'Hours for Sun, Mar 14, 2027 · EPCOT',
      'Before: 9:00 AM – 9:00 PM',
      'After: Closed all day',
    ],
  ],
  [
    'hoursExceptions',
    'unloaded_2027-03-14',
    { parkId: 'unloaded', date: '2027-03-14' },
    ['Hours for a park day'],
  ],
])('describes %s/%s with %j', (type, id, fields, expectedLines) => {
  expect(describeEdit(type, id, fields)).toEqual(expectedLines);
});

it('names the resort, since resorts share the names of perks and tiers', () => {
  const before = STORED_INDEX.perks.get('legoland-parking');
  const { byline } = describeChange(createWorkspace(), {
    changedBy: 'Ana',
    changedAt: '2027-01-08T18:00:00.000Z',
    editCount: 1,
    edits: [{ type: 'perks', before, after: { ...before, percentOff: 50 } }],
  });
  expect(byline).toBe('Ana · 1:00 PM · LEGOLAND Florida');
});

it('explains an undo that a later change depends on', () => {
  expect(
    describeUndoConflict(STORED_INDEX, {
      type: 'houses',
      record: {
        name: 'Crypt',
        eventId: 'horror-nights-2027',
        changedBy: 'Ben',
        changedAt: '2027-01-08T18:00:00.000Z',
      },
      isDependent: true,
    }),
  ).toMatch(/^A later change to Crypt depends on .* Saved by Ben/);
});
