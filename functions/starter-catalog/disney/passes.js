import {
  defineDiscountPerk,
  defineParkingPerk,
  definePerk,
  defineTier,
} from '../recordBuilders.js';
import { DISNEY_RESORT } from './parks.js';

const THEME_PARK_IDS = [
  'magic-kingdom',
  'epcot',
  'hollywood-studios',
  'animal-kingdom',
];
const WATER_PARK_IDS = ['typhoon-lagoon', 'blizzard-beach'];
const WATER_PARK_ADD_ON_CENTS = 10900;

const RESIDENT_TERMS = {
  residentOnly: true,
  blockoutsKnownThrough: '2027-05-31',
};

const LEVELS = [
  { id: 'disney-incredi-pass', name: 'Incredi-Pass', listPriceCents: 174900 },
  {
    id: 'disney-sorcerer',
    name: 'Sorcerer Pass',
    listPriceCents: 113900,
    ...RESIDENT_TERMS,
    blockoutDates: [
      '2026-01-01',
      '2026-11-25..2026-11-28',
      '2026-12-20..2027-01-01',
    ],
  },
  {
    id: 'disney-pirate',
    name: 'Pirate Pass',
    listPriceCents: 90900,
    ...RESIDENT_TERMS,
    blockoutDates: [
      '2026-01-01..2026-01-02',
      '2026-01-17..2026-01-19',
      '2026-02-14..2026-02-16',
      '2026-03-14..2026-03-21',
      '2026-03-29..2026-04-09',
      '2026-05-23..2026-05-25',
      '2026-07-02..2026-07-05',
      '2026-09-05..2026-09-07',
      '2026-10-10..2026-10-12',
      '2026-11-20..2026-11-28',
      '2026-12-19..2027-01-02',
      '2027-01-16..2027-01-18',
      '2027-02-13..2027-02-15',
      '2027-03-13..2027-04-01',
      '2027-05-29..2027-05-31',
    ],
  },
  {
    id: 'disney-pixie-dust',
    name: 'Pixie Dust Pass',
    listPriceCents: 49900,
    ...RESIDENT_TERMS,
    blockoutDates: [
      '2026-01-01..2027-12-31 Sat Sun',
      '2026-01-19',
      '2026-02-16',
      '2026-03-14..2026-03-22',
      '2026-03-28..2026-04-12',
      '2026-05-25',
      '2026-07-02..2026-07-06',
      '2026-09-07',
      '2026-10-12',
      '2026-11-20..2026-11-29',
      '2026-12-18..2027-01-01',
      '2027-01-18',
      '2027-02-15',
      '2027-03-13..2027-04-04',
      '2027-05-31',
    ],
  },
];

// Each level is sold alone and with the water park add-on.
const defineLevelTiers = ({ blockoutDates, ...level }) => {
  const tier = {
    ...level,
    perkIds: [
      'disney-parking',
      'disney-dining-10',
      'disney-merch-20',
      'disney-after-hours-2027',
    ],
    entryNote: 'Reservation needed',
  };
  return [
    defineTier({
      ...tier,
      parkIds: THEME_PARK_IDS,
      blockouts: blockoutDates ? [{ dates: blockoutDates }] : [],
    }),
    defineTier({
      ...tier,
      id: `${tier.id}-water-parks`,
      name: `${tier.name} + Water Parks`,
      listPriceCents: tier.listPriceCents + WATER_PARK_ADD_ON_CENTS,
      parkIds: [...THEME_PARK_IDS, ...WATER_PARK_IDS],
      blockouts: blockoutDates
        ? [{ dates: blockoutDates, parkIds: THEME_PARK_IDS }]
        : [],
    }),
  ];
};

export const DISNEY_PASSES = [
  defineParkingPerk(DISNEY_RESORT.parkingCents, {
    id: 'disney-parking',
    title: 'Free standard parking',
  }),
  defineDiscountPerk('disney-dining-10', 'dining', 10),
  defineDiscountPerk('disney-merch-20', 'merch', 20),
  definePerk({
    id: 'disney-after-hours-2027',
    title: '$30 off After Hours at EPCOT or Hollywood Studios',
    category: 'offer',
    defaultSavingCents: 3000,
    validFrom: '2027-01-16',
    validTo: '2027-08-25',
  }),
  ...LEVELS.flatMap(defineLevelTiers),
];
