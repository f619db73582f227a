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
  }),
  defineEvent({
    id: 'christmas-bricktacular',
    name: 'Christmas Bricktacular',
    kind: 'seasonal',
    parkIds: ['legoland-florida'],
    seasons: {
      2026: ['2026-11-21..2027-01-03 Sat Sun'],
      2027: ['2027-11-20..2028-01-02 Sat Sun'],
    },
  }),
];
