import { defineEvent } from '../recordBuilders.js';

export const LEGOLAND_EVENTS = [
  defineEvent({
    id: 'brick-or-treat',
    name: 'Brick-or-Treat',
    kind: 'seasonal',
    parkIds: ['legoland-florida'],
    seasons: {
      2026: ['2026-09-05..2026-10-31 Sat Sun'],
      2027: ['2027-09-04..2027-10-31 Sat Sun'],
    },
    partialYears: [2026, 2027],
  }),
  defineEvent({
    id: 'christmas-bricktacular',
    name: 'Christmas Bricktacular',
    kind: 'seasonal',
    parkIds: ['legoland-florida'],
    seasons: {
      2026: [
        '2026-11: 21 22 27 28 29',
        '2026-12: 5 6 12 13',
        '2026-12-18..2027-01-03',
      ],
      2027: ['2027-11-20..2028-01-02 Sat Sun'],
    },
    confirmedYears: [2026],
    partialYears: [2027],
  }),
];
