import { defineEvent } from '../recordBuilders.js';

// It also runs on some Thursdays and Sundays, which were not found, so 2026 is provisional too.
const HOWL_O_SCREAM = {
  kind: 'halloween',
  separateTicket: true,
  open: '19:00',
  close: '01:00',
  seasons: {
    2026: ['2026-09-11..2026-10-31 Fri Sat'],
    2027: ['2027-09-10..2027-10-30 Fri Sat'],
  },
};

export const SEAWORLD_EVENTS = [
  defineEvent({
    ...HOWL_O_SCREAM,
    id: 'howl-o-scream-orlando',
    name: 'Howl-O-Scream Orlando',
    parkIds: ['seaworld-orlando'],
    nightPriceCents: 4599,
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
  }),
  defineEvent({
    id: 'christmas-celebration',
    name: 'Christmas Celebration',
    kind: 'seasonal',
    parkIds: ['seaworld-orlando'],
    seasons: {
      2026: ['2026-11-07..2027-01-03 Sat Sun'],
      2027: ['2027-11-06..2028-01-02 Sat Sun'],
    },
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
      2026: ['2026-11-13..2027-01-03'],
      2027: ['2027-11-12..2028-01-02'],
    },
  }),
];
