// Prices are rough, because sales run constantly.
import {
  BLOCKOUTS_UNKNOWN,
  defineDiscountPerk,
  defineParkingPerk,
  definePerk,
  defineTier,
} from '../recordBuilders.js';
import { SEAWORLD_RESORT, TAMPA_PARKING_CENTS } from './parks.js';

const ORLANDO_PARK_IDS = ['seaworld-orlando', 'aquatica'];
const TAMPA_PARK_IDS = ['busch-gardens-tampa-bay', 'adventure-island'];
const ALL_PARK_IDS = [...ORLANDO_PARK_IDS, ...TAMPA_PARK_IDS];

// `city` selects the parking perk, since parking costs less in Tampa.
const SINGLE_PARKS = [
  {
    id: 'seaworld',
    name: 'SeaWorld',
    city: 'orlando',
    parkIds: ['seaworld-orlando'],
  },
  {
    id: 'busch-gardens',
    name: 'Busch Gardens',
    city: 'tampa',
    parkIds: ['busch-gardens-tampa-bay'],
  },
];
const PARK_GROUPS = [
  ...SINGLE_PARKS,
  {
    id: 'seaworld-aquatica',
    name: 'SeaWorld + Aquatica',
    city: 'orlando',
    parkIds: ORLANDO_PARK_IDS,
  },
  {
    id: 'busch-gardens-adventure-island',
    name: 'Busch Gardens + Adventure Island',
    city: 'tampa',
    parkIds: TAMPA_PARK_IDS,
  },
  {
    id: 'seaworld-4-park',
    name: '4-Park',
    city: 'orlando',
    parkIds: ALL_PARK_IDS,
  },
];

const LEVELS = [
  {
    name: 'Bronze',
    centsByParkCount: { 1: 19000, 2: 24000, 4: 29000 },
    parking: 'half-parking',
    perkIds: ['seaworld-dining-10', 'seaworld-merch-10'],
    blockoutsKnownThrough: BLOCKOUTS_UNKNOWN,
  },
  {
    name: 'Silver',
    centsByParkCount: { 1: 25000, 2: 31000, 4: 38000 },
    parking: 'parking',
    perkIds: [
      'seaworld-dining-10',
      'seaworld-merch-10',
      'seaworld-guest-tickets-2',
    ],
  },
  {
    name: 'Gold',
    centsByParkCount: { 1: 32000, 2: 38000, 4: 46000 },
    parking: 'preferred-parking',
    perkIds: [
      'seaworld-dining-15',
      'seaworld-merch-15',
      'seaworld-guest-tickets-4',
    ],
  },
];

const defineCityParkingPerks = (city, parkingCents) =>
  [
    { id: `${city}-half-parking`, title: 'Half-price parking', percentOff: 50 },
    { id: `${city}-parking`, title: 'Free parking' },
    { id: `${city}-preferred-parking`, title: 'Free preferred parking' },
  ].map(perk => defineParkingPerk(parkingCents, perk));

const defineGuestTicketPerk = ticketCount =>
  definePerk({
    id: `seaworld-guest-tickets-${ticketCount}`,
    title: `${ticketCount} free guest tickets`,
    category: 'guest',
    defaultSavingCents: 7300,
    usesPerPeriod: ticketCount,
    period: 'year',
  });

const defineFunCard = ({ id, name, parkIds }) =>
  defineTier({
    id: `${id}-fun-card`,
    name: `${name} Fun Card`,
    parkIds,
    listPriceCents: 13799,
    endsWithCalendarYear: true,
    blockoutsKnownThrough: BLOCKOUTS_UNKNOWN,
  });

const defineLevelTier = (
  group,
  { name, centsByParkCount, parking, perkIds, ...terms },
) =>
  defineTier({
    ...terms,
    id: `${group.id}-${name.toLowerCase()}`,
    name: `${group.name} ${name}`,
    parkIds: group.parkIds,
    listPriceCents: centsByParkCount[group.parkIds.length],
    perkIds: [
      `${group.city}-${parking}`,
      ...perkIds,
      'seaworld-monthly-reward',
    ],
  });

export const SEAWORLD_PASSES = [
  ...defineCityParkingPerks('orlando', SEAWORLD_RESORT.parkingCents),
  ...defineCityParkingPerks('tampa', TAMPA_PARKING_CENTS),
  defineParkingPerk(SEAWORLD_RESORT.parkingCents, {
    id: 'seaworld-closest-parking',
    title: 'Free up-close parking',
  }),
  ...[10, 15, 20].flatMap(percentOff => [
    defineDiscountPerk(`seaworld-dining-${percentOff}`, 'dining', percentOff),
    defineDiscountPerk(`seaworld-merch-${percentOff}`, 'merch', percentOff),
  ]),
  ...[2, 4, 6].map(defineGuestTicketPerk),
  definePerk({
    id: 'seaworld-monthly-reward',
    title: 'Monthly reward',
    category: 'monthly',
    defaultSavingCents: 800, // Estimate for a snack, the typical reward.
    usesPerPeriod: 1,
    period: 'month',
  }),
  definePerk({
    id: 'seaworld-line-skips',
    title: 'Line skips on select rides',
    category: 'offer',
    defaultSavingCents: 0,
  }),

  ...SINGLE_PARKS.map(defineFunCard),
  ...PARK_GROUPS.flatMap(group =>
    LEVELS.map(level => defineLevelTier(group, level)),
  ),
  defineTier({
    id: 'seaworld-platinum',
    name: 'Platinum',
    parkIds: ALL_PARK_IDS,
    listPriceCents: 55000,
    perkIds: [
      'seaworld-closest-parking',
      'seaworld-dining-20',
      'seaworld-merch-20',
      'seaworld-guest-tickets-6',
      'seaworld-line-skips',
      'seaworld-monthly-reward',
    ],
  }),
];
