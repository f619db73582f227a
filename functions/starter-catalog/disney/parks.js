import { definePark } from '../recordBuilders.js';
import { NOT_SO_SCARY_2026, VERY_MERRY_2026 } from './events.js';

export const DISNEY_RESORT = {
  id: 'disney',
  name: 'Walt Disney World',
  geofence: { lat: 28.385, lon: -81.563, radiusM: 5000 },
  hopCents: 7200,
  parkingCents: 3500,
};

export const DISNEY_PARKS = [
  definePark({
    id: 'magic-kingdom',
    name: 'Magic Kingdom',
    aliases: ['MK', 'Magic Kingdom Park'],
    gatePriceCents: 19400,
    position: { lat: 28.416, lon: -81.5812 },
    monthLevels: [55, 55, 55, 50, 35, 40, 40, 35, 25, 35, 40, 50],
    hours: ['09:00', '22:00'],
    // Provisional seasons are omitted, because an early close triggers an alert.
    exceptions: [
      { dates: [...NOT_SO_SCARY_2026, ...VERY_MERRY_2026], close: '18:00' },
    ],
  }),
  definePark({
    id: 'epcot',
    name: 'EPCOT',
    aliases: ['EP', 'Epcot Center'],
    gatePriceCents: 18900,
    position: { lat: 28.3762, lon: -81.5494 },
    monthLevels: [55, 60, 65, 55, 45, 45, 30, 30, 45, 45, 55, 60],
    hours: ['09:00', '21:00'],
  }),
  definePark({
    id: 'hollywood-studios',
    name: 'Hollywood Studios',
    aliases: ['DHS', 'HS', 'Disney’s Hollywood Studios', 'MGM'],
    gatePriceCents: 18900,
    position: { lat: 28.3584, lon: -81.5587 },
    monthLevels: [55, 55, 55, 45, 35, 40, 40, 35, 25, 35, 40, 45],
    hours: ['09:00', '21:00'],
  }),
  definePark({
    id: 'animal-kingdom',
    name: 'Animal Kingdom',
    aliases: ['AK', 'DAK', 'Disney’s Animal Kingdom'],
    gatePriceCents: 16900,
    position: { lat: 28.3554, lon: -81.5901 },
    monthLevels: [60, 60, 55, 55, 45, 45, 45, 40, 35, 35, 45, 50],
    hours: ['09:00', '19:00'],
  }),
  definePark({
    id: 'typhoon-lagoon',
    name: 'Typhoon Lagoon',
    aliases: ['TL', 'Typhoon', 'Disney’s Typhoon Lagoon'],
    isWaterPark: true,
    gatePriceCents: 7400,
    parkingCents: 0,
    position: { lat: 28.3651, lon: -81.5279 },
    hours: ['10:00', '17:00'],
  }),
  definePark({
    id: 'blizzard-beach',
    name: 'Blizzard Beach',
    aliases: ['BB', 'Blizzard', 'Disney’s Blizzard Beach'],
    isWaterPark: true,
    gatePriceCents: 7400,
    parkingCents: 0,
    position: { lat: 28.3525, lon: -81.5732 },
    hours: ['10:00', '17:00'],
  }),
];
