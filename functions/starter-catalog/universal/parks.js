import { definePark } from '../recordBuilders.js';
import { HORROR_NIGHTS_SEASONS } from './events.js';

export const UNIVERSAL_RESORT = {
  id: 'universal',
  name: 'Universal Orlando',
  geofence: { lat: 28.471, lon: -81.469, radiusM: 1500 },
  hopCents: 5500,
  parkingCents: 3500,
};

export const UNIVERSAL_PARKS = [
  definePark({
    id: 'universal-studios-florida',
    name: 'Universal Studios Florida',
    aliases: ['USF', 'USO', 'Universal Studios'],
    gatePriceCents: 15900,
    position: { lat: 28.478, lon: -81.4684 },
    monthLevels: [55, 55, 55, 55, 40, 55, 60, 50, 35, 55, 50, 55],
    weekdayLevels: [50, 55, 50, 40, 45, 50, 65],
    hours: ['09:00', '21:00'],
    // Provisional seasons are omitted, because an early close triggers an alert.
    exceptions: [{ dates: HORROR_NIGHTS_SEASONS[2026], close: '17:00' }],
  }),
  definePark({
    id: 'islands-of-adventure',
    name: 'Islands of Adventure',
    aliases: ['IOA', 'Islands', 'Universal’s Islands of Adventure'],
    gatePriceCents: 15900,
    position: { lat: 28.4723, lon: -81.4676 },
    monthLevels: [55, 60, 60, 55, 40, 45, 55, 40, 20, 40, 45, 50],
    weekdayLevels: [45, 45, 40, 35, 45, 50, 70],
    hours: ['09:00', '20:00'],
  }),
  definePark({
    id: 'epic-universe',
    name: 'Epic Universe',
    aliases: ['Epic', 'EU', 'Universal Epic Universe'],
    gatePriceCents: 17400,
    position: { lat: 28.4414, lon: -81.4487 },
    monthLevels: [65, 75, 45, 50, 35, 60, 65, 40, 40, 50, 55, 50],
    hours: ['10:00', '21:00'],
    geofence: { lat: 28.4414, lon: -81.4487, radiusM: 900 },
  }),
  definePark({
    id: 'volcano-bay',
    name: 'Volcano Bay',
    aliases: ['VB', 'Universal’s Volcano Bay'],
    isWaterPark: true,
    gatePriceCents: 8000,
    position: { lat: 28.4614, lon: -81.4723 },
    hours: ['10:00', '17:00'],
    exceptions: [{ dates: ['2026-10-26..2027-03-31'], closed: true }],
  }),
];
