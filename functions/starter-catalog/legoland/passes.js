// These tiers are renamed often. Each price is the middle of a reported range.
import {
  BLOCKOUTS_UNKNOWN,
  defineDiscountPerk,
  defineParkingPerk,
  defineTier,
} from '../recordBuilders.js';
import { LEGOLAND_RESORT } from './parks.js';

export const LEGOLAND_PASSES = [
  defineParkingPerk(LEGOLAND_RESORT.parkingCents, {
    id: 'legoland-parking',
    title: 'Free standard parking',
  }),
  defineDiscountPerk('legoland-dining-10', 'dining', 10),
  defineDiscountPerk('legoland-dining-20', 'dining', 20),
  defineDiscountPerk('legoland-merch-10', 'merch', 10),
  defineDiscountPerk('legoland-merch-20', 'merch', 20),

  defineTier({
    id: 'legoland-silver',
    name: 'Silver Pass',
    parkIds: ['legoland-florida'],
    listPriceCents: 16500,
    blockoutsKnownThrough: BLOCKOUTS_UNKNOWN,
  }),
  defineTier({
    id: 'legoland-gold',
    name: 'Gold Pass',
    parkIds: ['legoland-florida', 'legoland-water-park'],
    listPriceCents: 22500,
    perkIds: ['legoland-parking', 'legoland-dining-10', 'legoland-merch-10'],
    blockoutsKnownThrough: BLOCKOUTS_UNKNOWN,
  }),
  defineTier({
    id: 'legoland-platinum',
    name: 'Platinum Pass',
    parkIds: [
      'legoland-florida',
      'legoland-water-park',
      'peppa-pig-theme-park',
    ],
    listPriceCents: 30000,
    perkIds: ['legoland-parking', 'legoland-dining-20', 'legoland-merch-20'],
  }),
  defineTier({
    id: 'legoland-peppa-pig',
    name: 'Peppa Pig Pass',
    parkIds: ['peppa-pig-theme-park'],
    listPriceCents: 11500,
    blockoutsKnownThrough: BLOCKOUTS_UNKNOWN,
  }),
];
