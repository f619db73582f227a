import { listDates } from '../../functions/contract/calendarDates';
import { indexCatalog } from '../../services/catalog/catalogService';

const createPark = (id, resortId, name, gatePriceCents, fields) => ({
  id,
  resortId,
  name,
  gatePriceCents,
  aliases: [],
  isWaterPark: false,
  usualHours: Array(7).fill({ open: '09:00', close: '21:00' }),
  ...fields,
});

const createTier = (id, name, listPriceCents, fields) => ({
  id,
  name,
  listPriceCents,
  resortId: 'lakeside',
  parkIds: ['castle', 'future'],
  residentOnly: false,
  perkIds: [],
  ...fields,
});

const createPerk = (id, title, category, defaultSavingCents, fields) => ({
  id,
  title,
  category,
  defaultSavingCents,
  resortId: 'lakeside',
  usesPerPeriod: null,
  period: 'none',
  ...fields,
});

const createEvent = (id, name, kind, dates, fields) => ({
  id,
  name,
  kind,
  dates,
  resortId: 'lakeside',
  parkIds: ['castle'],
  houseIds: [],
  ...fields,
});

const HOUSE_NAMES = {
  crypt: 'The Crypt',
  asylum: 'The Asylum',
  swamp: 'The Swamp',
  attic: 'The Attic',
};

export const LAKESIDE_POSITION = { lat: 28.4, lon: -81.56 };
export const SAFARI_POSITION = { lat: 28.04, lon: -82.42 };

export const CATALOG_RECORDS = {
  resorts: [
    {
      id: 'lakeside',
      name: 'Lakeside',
      geofence: { ...LAKESIDE_POSITION, radiusM: 3000 },
      hopCents: 8000,
      parkingCents: 3500,
    },
    {
      id: 'ocean',
      name: 'Ocean Parks',
      geofence: { lat: 28.41, lon: -81.46, radiusM: 1000 },
    },
  ],
  parks: [
    createPark('castle', 'lakeside', 'Castle Park', 16900, { aliases: ['CP'] }),
    createPark('future', 'lakeside', 'Future Park', 15900, { aliases: ['FP'] }),
    createPark('reef', 'ocean', 'Reef Park', 10000),
    createPark('safari', 'ocean', 'Safari Park', 9000, {
      geofence: { ...SAFARI_POSITION, radiusM: 1000 },
    }),
  ],
  tiers: [
    createTier('gold', 'Gold', 90000, {
      residentPriceCents: 80000,
      perkIds: ['parking', 'dining', 'snack', 'guest', 'magnet'],
    }),
    createTier('silver', 'Silver', 50000, {
      blockoutsKnownThrough: '2026-11-30',
      entryNote: 'Reservation needed',
    }),
    createTier('local', 'Local', 30000, {
      residentOnly: true,
      parkIds: ['castle'],
    }),
    createTier('fear', 'Fear Pass', 24000, {
      eventId: 'fright',
      parkIds: ['castle'],
    }),
    createTier('ocean', 'Ocean Pass', 20000, {
      resortId: 'ocean',
      parkIds: ['reef', 'safari'],
    }),
  ],
  perks: [
    createPerk('parking', 'Free parking', 'parking', 3500),
    createPerk('dining', '15% off dining', 'dining', 500, { percentOff: 15 }),
    createPerk('snack', 'Free snack', 'monthly', 1200, {
      usesPerPeriod: 2,
      period: 'month',
    }),
    createPerk('guest', 'Guest ticket', 'guest', 10000, {
      usesPerPeriod: 1,
      period: 'year',
    }),
    createPerk('magnet', 'Free magnet', 'offer', 1500, {
      usesPerPeriod: 1,
      validFrom: '2026-10-05',
      validTo: '2026-10-20',
    }),
  ],
  blockouts: [
    ...listDates('2026-07-03', '2026-07-05').map(date => ({
      tierId: 'silver',
      date,
    })),
    { tierId: 'silver', date: '2026-08-01', parkIds: ['future'] },
    { tierId: 'silver', date: '2026-08-02', until: '16:00' },
    { tierId: 'fear', date: '2026-10-03' },
  ],
  events: [
    createEvent(
      'fright',
      'Fright Nights',
      'halloween',
      listDates('2026-09-20', '2026-10-31'),
      {
        houseIds: Object.keys(HOUSE_NAMES),
        nightPriceCents: 9000,
        open: '18:30',
        close: '02:00',
      },
    ),
    createEvent(
      'feast',
      'Harvest Feast',
      'food',
      listDates('2026-08-27', '2026-11-21'),
    ),
    createEvent('concert', 'Concert', 'other', ['2026-10-17'], {
      provisional: true,
    }),
  ],
  houses: Object.entries(HOUSE_NAMES).map(([id, name]) => ({
    id,
    name,
    eventId: 'fright',
  })),
};

export const catalog = indexCatalog(CATALOG_RECORDS);
