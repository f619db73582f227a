import {
  defineDiscountPerk,
  defineParkingPerk,
  definePerk,
  defineTier,
} from '../recordBuilders.js';
import { UNIVERSAL_RESORT } from './parks.js';

// No pass covers Epic Universe.
const TWO_PARK_IDS = ['universal-studios-florida', 'islands-of-adventure'];
const THREE_PARK_IDS = [...TWO_PARK_IDS, 'volcano-bay'];

const SEASONAL_DATES = [
  '2026-01-01..2026-01-04',
  '2026-03-13..2026-03-22',
  '2026-03-30..2026-04-11',
  '2026-07-01..2026-07-31',
  '2026-11-23..2026-11-28',
  '2026-12-19..2027-01-03',
  '2027-03-15..2027-04-03',
  '2027-07-01..2027-07-31',
];
const CONCERT_NIGHTS = {
  dates: [
    '2026-02-07',
    '2026-02-15',
    '2026-02-21',
    '2026-02-28',
    '2026-03-07',
    '2026-03-28',
  ],
  parkIds: ['universal-studios-florida'],
};
const POWER_DATES = [
  '2026-01-01..2026-01-04',
  '2026-03-30..2026-04-11',
  '2026-12-19..2027-01-03',
  '2027-03-15..2027-03-27',
];

const SEASONAL_PERK_IDS = ['universal-ticket-discount'];
const POWER_PERK_IDS = ['universal-half-parking'];
const PREFERRED_PERK_IDS = [
  'universal-parking',
  'universal-dining-10',
  'universal-merch-10',
  'universal-early-entry',
];
const PREMIER_PERK_IDS = [
  'universal-prime-parking',
  'universal-dining-15',
  'universal-merch-15',
  'universal-early-entry',
  'universal-express',
  'universal-horror-nights-ticket',
];

const PARKING_PERKS = [
  {
    id: 'universal-half-parking',
    title: 'Half-price parking after the first visit',
    percentOff: 50,
    startsAfterFirstVisit: true,
  },
  {
    id: 'universal-parking',
    title: 'Free parking after the first visit',
    startsAfterFirstVisit: true,
  },
  { id: 'universal-prime-parking', title: 'Free prime or valet parking' },
  { id: 'universal-evening-parking', title: 'Free evening parking' },
];

export const UNIVERSAL_PASSES = [
  ...PARKING_PERKS.map(perk =>
    defineParkingPerk(UNIVERSAL_RESORT.parkingCents, perk),
  ),
  defineDiscountPerk('universal-dining-10', 'dining', 10),
  defineDiscountPerk('universal-dining-15', 'dining', 15),
  defineDiscountPerk('universal-merch-10', 'merch', 10),
  defineDiscountPerk('universal-merch-15', 'merch', 15),
  definePerk({
    id: 'universal-ticket-discount',
    title: 'Discounted tickets for guests',
    category: 'guest',
    defaultSavingCents: 0,
  }),
  definePerk({
    id: 'universal-early-entry',
    title: 'Early park entry',
    category: 'offer',
    defaultSavingCents: 0,
  }),
  definePerk({
    id: 'universal-express',
    title: 'Express after 4 PM',
    category: 'offer',
    defaultSavingCents: 0,
  }),
  definePerk({
    id: 'universal-horror-nights-ticket',
    title: 'One Horror Nights ticket',
    category: 'guest',
    defaultSavingCents: 9400,
    usesPerPeriod: 1,
    period: 'year',
  }),

  defineTier({
    id: 'universal-2-park-seasonal',
    name: '2-Park Seasonal',
    parkIds: TWO_PARK_IDS,
    listPriceCents: 42499,
    residentPriceCents: 32499,
    perkIds: SEASONAL_PERK_IDS,
    blockouts: [{ dates: SEASONAL_DATES }, CONCERT_NIGHTS],
    blockoutsKnownThrough: '2027-07-31',
  }),
  defineTier({
    id: 'universal-2-park-power',
    name: '2-Park Power',
    parkIds: TWO_PARK_IDS,
    listPriceCents: 47499,
    residentPriceCents: 37499,
    perkIds: POWER_PERK_IDS,
    blockouts: [{ dates: POWER_DATES }],
    blockoutsKnownThrough: '2027-03-27',
  }),
  defineTier({
    id: 'universal-2-park-preferred',
    name: '2-Park Preferred',
    parkIds: TWO_PARK_IDS,
    listPriceCents: 62999,
    residentPriceCents: 52999,
    perkIds: PREFERRED_PERK_IDS,
  }),
  defineTier({
    id: 'universal-2-park-premier',
    name: '2-Park Premier',
    parkIds: TWO_PARK_IDS,
    listPriceCents: 90499,
    residentPriceCents: 78999,
    perkIds: PREMIER_PERK_IDS,
  }),

  // Volcano Bay's dates for Seasonal and Power were not found, so `entryNote` warns of them.
  defineTier({
    id: 'universal-3-park-seasonal',
    name: '3-Park Seasonal',
    parkIds: THREE_PARK_IDS,
    listPriceCents: 47499,
    residentPriceCents: 37499,
    perkIds: SEASONAL_PERK_IDS,
    blockouts: [
      { dates: SEASONAL_DATES, parkIds: TWO_PARK_IDS },
      CONCERT_NIGHTS,
    ],
    blockoutsKnownThrough: '2027-05-31',
    entryNote: 'Check Volcano Bay at spring break and in summer',
  }),
  defineTier({
    id: 'universal-3-park-power',
    name: '3-Park Power',
    parkIds: THREE_PARK_IDS,
    listPriceCents: 58499,
    residentPriceCents: 48499,
    perkIds: POWER_PERK_IDS,
    blockouts: [{ dates: POWER_DATES, parkIds: TWO_PARK_IDS }],
    blockoutsKnownThrough: '2027-03-27',
    entryNote: 'Check Volcano Bay in summer',
  }),
  defineTier({
    id: 'universal-3-park-preferred',
    name: '3-Park Preferred',
    parkIds: THREE_PARK_IDS,
    listPriceCents: 73999,
    residentPriceCents: 63999,
    perkIds: PREFERRED_PERK_IDS,
    blockouts: [
      {
        dates: ['2026-07-01..2026-08-31', '2027-07-01..2027-08-31'],
        parkIds: ['volcano-bay'],
        until: '16:00',
      },
    ],
    blockoutsKnownThrough: '2027-12-31',
  }),
  defineTier({
    id: 'universal-3-park-premier',
    name: '3-Park Premier',
    parkIds: THREE_PARK_IDS,
    listPriceCents: 109499,
    residentPriceCents: 97999,
    perkIds: PREMIER_PERK_IDS,
  }),
];
