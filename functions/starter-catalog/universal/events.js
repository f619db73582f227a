import { defineEvent } from '../recordBuilders.js';

export const HORROR_NIGHTS_SEASONS = {
  2026: ['2026-08-28..2026-11-01 Wed Thu Fri Sat Sun'],
  2027: ['2027-08-27..2027-10-31 Wed Thu Fri Sat Sun'],
};

export const UNIVERSAL_EVENTS = [
  defineEvent({
    id: 'horror-nights',
    name: 'Halloween Horror Nights',
    kind: 'halloween',
    parkIds: ['universal-studios-florida'],
    separateTicket: true,
    open: '18:30',
    close: '02:00',
    nightPriceCents: 9400,
    seasons: HORROR_NIGHTS_SEASONS,
    confirmedYears: [2026],
    houseNames: {
      2026: [
        'Jack & Oddfellow: Chaos & Control',
        'Stranger Things 5',
        'Sinners',
        'Hellraiser',
        'Evil Dead Burn',
        'Ozzy Osbourne: Prince of Darkness',
        'MADLANDS: Caged Cannibals',
        'Cybergoria',
        'INVASION: Alien Abduction',
        'H.R. Bloodengutz Presents: A Halloween Fright-Tacular!',
      ],
    },
    tiers: [
      {
        id: 'rush-of-fear',
        name: 'Rush of Fear',
        listPriceCents: 19000,
        nights: {
          2026: ['2026-08-28..2026-09-30'],
          2027: ['2027-08-27..2027-09-30'],
        },
      },
      {
        id: 'frequent-fear',
        name: 'Frequent Fear',
        listPriceCents: 24000,
        nights: {
          2026: [
            '2026-08-28..2026-08-30',
            '2026-08-28..2026-11-01 Sun Wed Thu',
          ],
          2027: [
            '2027-08-27..2027-08-29',
            '2027-08-27..2027-10-31 Sun Wed Thu',
          ],
        },
      },
      {
        id: 'frequent-fear-plus',
        name: 'Frequent Fear Plus',
        listPriceCents: 29000,
        nights: {
          2026: [
            '2026-08-28..2026-08-30',
            '2026-08-28..2026-11-01 Sun Wed Thu Fri',
            '2026-10-31',
          ],
          2027: [
            '2027-08-27..2027-08-29',
            '2027-08-27..2027-10-31 Sun Wed Thu Fri',
            '2027-10-30',
          ],
        },
      },
      {
        id: 'ultimate-frequent-fear',
        name: 'Ultimate Frequent Fear',
        listPriceCents: 43500,
        perkIds: ['universal-evening-parking'],
      },
    ],
  }),
  defineEvent({
    id: 'rock-the-universe',
    name: 'Rock the Universe',
    kind: 'other',
    parkIds: ['universal-studios-florida'],
    separateTicket: true,
    seasons: {
      2026: ['2026-01-23..2026-01-25'],
      2027: ['2027-01-22..2027-01-23'],
    },
    confirmedYears: [2027],
  }),
  defineEvent({
    id: 'universal-mardi-gras',
    name: 'Universal Mardi Gras',
    kind: 'seasonal',
    parkIds: ['universal-studios-florida'],
    seasons: {
      2026: ['2026-02-07..2026-04-04'],
      2027: ['2027-02-06..2027-03-27'],
    },
    confirmedYears: [2026],
  }),
  defineEvent({
    id: 'passholder-appreciation',
    name: 'Passholder Appreciation Days',
    kind: 'other',
    parkIds: ['universal-studios-florida', 'islands-of-adventure'],
    seasons: {
      2026: ['2026-08-15..2026-09-30'],
      2027: ['2027-08-15..2027-09-30'],
    },
  }),
  defineEvent({
    id: 'universal-holidays',
    name: 'Holidays at Universal',
    kind: 'seasonal',
    parkIds: ['universal-studios-florida', 'islands-of-adventure'],
    seasons: {
      2026: ['2026-11-14..2027-01-03'],
      2027: ['2027-11-13..2028-01-01'],
    },
    confirmedYears: [2026],
  }),
];
