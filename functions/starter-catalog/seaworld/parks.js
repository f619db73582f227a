import { definePark } from '../recordBuilders.js';

export const SEAWORLD_RESORT = {
  id: 'seaworld',
  name: 'SeaWorld & Busch Gardens',
  geofence: { lat: 28.413, lon: -81.459, radiusM: 1000 },
  parkingCents: 3700,
};

export const TAMPA_PARKING_CENTS = 3200;

export const SEAWORLD_PARKS = [
  definePark({
    id: 'seaworld-orlando',
    name: 'SeaWorld Orlando',
    aliases: ['SeaWorld', 'SWO', 'SW'],
    gatePriceCents: 14500,
    position: { lat: 28.411, lon: -81.461 },
    monthLevels: [50, 45, 55, 60, 55, 65, 80, 35, 25, 40, 35, 45],
    hours: ['09:00', '18:00'],
  }),
  definePark({
    id: 'aquatica',
    name: 'Aquatica',
    aliases: ['AQ', 'Aquatica Orlando'],
    isWaterPark: true,
    gatePriceCents: 11000,
    position: { lat: 28.4158, lon: -81.4564 },
    hours: ['10:00', '17:00'],
  }),
  definePark({
    id: 'busch-gardens-tampa-bay',
    name: 'Busch Gardens Tampa Bay',
    aliases: ['BGT', 'BG', 'Busch', 'Busch Gardens', 'Busch Gardens Tampa'],
    gatePriceCents: 14500,
    parkingCents: TAMPA_PARKING_CENTS,
    position: { lat: 28.0374, lon: -82.4214 },
    monthLevels: [50, 40, 60, 50, 45, 60, 70, 35, 25, 30, 45, 50],
    hours: ['10:00', '18:00'],
    geofence: { lat: 28.0374, lon: -82.4214, radiusM: 900 },
  }),
  definePark({
    id: 'adventure-island',
    name: 'Adventure Island',
    aliases: ['AI', 'Adventure Island Tampa'],
    isWaterPark: true,
    gatePriceCents: 10000,
    parkingCents: TAMPA_PARKING_CENTS,
    position: { lat: 28.042, lon: -82.413 },
    hours: ['10:00', '17:00'],
    closedMonths: [1, 2, 11, 12],
    geofence: { lat: 28.042, lon: -82.413, radiusM: 500 },
  }),
];
