import { defineEvent } from '../recordBuilders.js';

export const NOT_SO_SCARY_2026 = [
  '2026-08: 7 11 14 18 21 23 25 28 30',
  '2026-09: 1 4 8 11 13 15 18 20 22 24 25 27 29',
  '2026-10: 1 2 4 6 8 9 13 15 16 18 22 23 25 27 29 31',
];
export const VERY_MERRY_2026 = [
  '2026-11: 8 9 12 13 15 17 19 20 24 25 27 29',
  '2026-12: 1 3 4 6 8 10 11 13 15 17 18 20 22',
];

const defineAfterHours = (parkId, parkName, dateRules) =>
  defineEvent({
    id: `${parkId}-after-hours`,
    name: `${parkName} After Hours`,
    kind: 'other',
    parkIds: [parkId],
    separateTicket: true,
    seasons: { 2027: dateRules },
    confirmedYears: [2027],
  });

export const DISNEY_EVENTS = [
  defineEvent({
    id: 'festival-of-the-arts',
    name: 'Festival of the Arts',
    kind: 'seasonal',
    parkIds: ['epcot'],
    seasons: {
      2026: ['2026-01-16..2026-02-23'],
      2027: ['2027-01-15..2027-03-01'],
    },
    confirmedYears: [2027],
  }),
  defineEvent({
    id: 'flower-and-garden',
    name: 'Flower & Garden Festival',
    kind: 'seasonal',
    parkIds: ['epcot'],
    seasons: {
      2026: ['2026-03-04..2026-06-01'],
      2027: ['2027-03-10..2027-05-31'],
    },
    confirmedYears: [2026, 2027],
  }),
  defineEvent({
    id: 'epcot-food-and-wine',
    name: 'EPCOT Food & Wine Festival',
    kind: 'food',
    parkIds: ['epcot'],
    seasons: {
      2026: ['2026-08-27..2026-11-21'],
      2027: ['2027-08-26..2027-11-20'],
    },
    confirmedYears: [2026],
  }),
  defineEvent({
    id: 'festival-of-the-holidays',
    name: 'Festival of the Holidays',
    kind: 'seasonal',
    parkIds: ['epcot'],
    seasons: {
      2026: ['2026-11-27..2026-12-30'],
      2027: ['2027-11-26..2027-12-30'],
    },
    confirmedYears: [2026],
  }),

  // The parties run on select nights. For 2027, only the first and last are projected.
  defineEvent({
    id: 'not-so-scary',
    name: 'Not-So-Scary Halloween Party',
    kind: 'halloween',
    parkIds: ['magic-kingdom'],
    separateTicket: true,
    open: '19:00',
    close: '00:00',
    seasons: { 2026: NOT_SO_SCARY_2026, 2027: ['2027-08-06', '2027-10-31'] },
    confirmedYears: [2026],
    partialYears: [2027],
  }),
  defineEvent({
    id: 'very-merry',
    name: 'Very Merry Christmas Party',
    kind: 'seasonal',
    parkIds: ['magic-kingdom'],
    separateTicket: true,
    open: '19:00',
    close: '00:00',
    seasons: { 2026: VERY_MERRY_2026, 2027: ['2027-11-07', '2027-12-21'] },
    confirmedYears: [2026],
    partialYears: [2027],
  }),
  defineEvent({
    id: 'jollywood-nights',
    name: 'Jollywood Nights',
    kind: 'seasonal',
    parkIds: ['hollywood-studios'],
    separateTicket: true,
    open: '19:30',
    close: '00:30',
    seasons: {
      2026: [
        '2026-11: 7 14 16 21 23 28',
        '2026-12: 5 7 12 14 19 21 23',
        '2027-01: 3 5',
      ],
      2027: ['2027-11-06', '2028-01-04'],
    },
    confirmedYears: [2026],
    partialYears: [2027],
  }),

  defineAfterHours('magic-kingdom', 'Magic Kingdom', [
    '2027-01: 11 18',
    '2027-02: 1 8 15 22',
    '2027-03: 4 8 15',
    '2027-04: 5 12 26',
    '2027-05: 17 24',
    '2027-06: 14 21 28',
    '2027-07: 15 19',
  ]),
  defineAfterHours('hollywood-studios', 'Hollywood Studios', [
    '2027-01: 16 27',
    '2027-02: 13 24',
    '2027-03: 13 17 24',
    '2027-04: 7 24 28',
    '2027-05: 19 26',
    '2027-06: 2 9 16 23 30',
    '2027-07: 5 12 26',
    '2027-08: 4 25',
  ]),
  defineAfterHours('epcot', 'EPCOT', [
    '2027-01: 21',
    '2027-02: 18',
    '2027-04: 1 15 22',
    '2027-05: 6 13',
    '2027-06: 3 12',
    '2027-07: 8 22 29',
    '2027-08: 7 12 19',
  ]),
];
