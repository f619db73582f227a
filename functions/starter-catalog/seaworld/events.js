import { defineEvent } from '../recordBuilders.js';

const HOWL_O_SCREAM = {
  kind: 'halloween',
  separateTicket: true,
  open: '19:00',
  close: '01:00',
};
// It also runs on some Thursdays and Sundays.
const HOWL_O_SCREAM_2027 = ['2027-09-10..2027-10-30 Fri Sat'];

export const SEAWORLD_EVENTS = [
  defineEvent({
    ...HOWL_O_SCREAM,
    id: 'howl-o-scream-orlando',
    name: 'Howl-O-Scream Orlando',
    parkIds: ['seaworld-orlando'],
    nightPriceCents: 4599,
    seasons: {
      2026: [
        '2026-09: 11 12 18 19 25 26 27',
        '2026-10: 2 3 4 9 10 11 16 17 18 22 23 24 25 29 30 31',
      ],
      2027: HOWL_O_SCREAM_2027,
    },
    confirmedYears: [2026],
    partialYears: [2027],
    // One of the five houses is known.
    houseNames: { 2026: ['I Know What You Did Last Summer: The Final Catch'] },
    tiers: [
      {
        id: 'howl-o-scream-orlando-unlimited',
        name: 'Howl-O-Scream Orlando Unlimited',
        listPriceCents: 15000,
      },
    ],
  }),
  defineEvent({
    ...HOWL_O_SCREAM,
    id: 'howl-o-scream-tampa',
    name: 'Howl-O-Scream Tampa',
    parkIds: ['busch-gardens-tampa-bay'],
    nightPriceCents: 4500,
    seasons: {
      2026: ['2026-09-11..2026-10-31 Fri Sat'],
      2027: HOWL_O_SCREAM_2027,
    },
    partialYears: [2026, 2027],
    tiers: [
      {
        id: 'howl-o-scream-tampa-unlimited',
        name: 'Howl-O-Scream Tampa Unlimited',
        listPriceCents: 15000,
      },
    ],
  }),
  defineEvent({
    id: 'seven-seas',
    name: 'Seven Seas Food Festival',
    kind: 'food',
    parkIds: ['seaworld-orlando'],
    seasons: {
      2026: ['2026-02-06..2026-05-17 Fri Sat Sun'],
      2027: ['2027-02-05..2027-05-16 Fri Sat Sun'],
    },
  }),
  defineEvent({
    id: 'spooktacular',
    name: 'Spooktacular',
    kind: 'seasonal',
    parkIds: ['seaworld-orlando'],
    seasons: {
      2026: ['2026-08-29..2026-11-01 Sat Sun'],
      2027: ['2027-08-28..2027-10-31 Sat Sun'],
    },
    partialYears: [2026, 2027],
  }),
  defineEvent({
    id: 'christmas-celebration',
    name: 'Christmas Celebration',
    kind: 'seasonal',
    parkIds: ['seaworld-orlando'],
    seasons: {
      2026: [
        '2026-11: 6 7 8 13 14 15',
        '2026-11-20..2026-11-29',
        '2026-12: 4 5 6',
        '2026-12-11..2027-01-04',
      ],
      2027: ['2027-11-06..2028-01-02 Sat Sun'],
    },
    confirmedYears: [2026],
    partialYears: [2027],
  }),
  defineEvent({
    id: 'busch-gardens-mardi-gras',
    name: 'Busch Gardens Mardi Gras',
    kind: 'seasonal',
    parkIds: ['busch-gardens-tampa-bay'],
    seasons: {
      2026: ['2026-01-17..2026-03-08 Sat Sun'],
      2027: ['2027-01-16..2027-03-07 Sat Sun'],
    },
  }),
  defineEvent({
    id: 'busch-gardens-food-and-wine',
    name: 'Busch Gardens Food & Wine Festival',
    kind: 'food',
    parkIds: ['busch-gardens-tampa-bay'],
    seasons: {
      2026: ['2026-03-13..2026-05-17 Fri Sat Sun'],
      2027: ['2027-03-12..2027-05-16 Fri Sat Sun'],
    },
  }),
  defineEvent({
    id: 'bier-fest',
    name: 'Bier Fest',
    kind: 'food',
    parkIds: ['busch-gardens-tampa-bay'],
    seasons: {
      2026: ['2026-07-25..2026-09-06 Sat Sun', '2026-09-07'],
      2027: ['2027-07-24..2027-09-05 Sat Sun', '2027-09-06'],
    },
  }),
  defineEvent({
    id: 'christmas-town',
    name: 'Christmas Town',
    kind: 'seasonal',
    parkIds: ['busch-gardens-tampa-bay'],
    seasons: {
      2026: [
        '2026-11-13..2026-11-15',
        '2026-11-19..2026-11-29',
        '2026-12-03..2026-12-06',
        '2026-12-10..2027-01-04',
      ],
      2027: ['2027-11-12..2028-01-02'],
    },
    confirmedYears: [2026],
  }),
];
