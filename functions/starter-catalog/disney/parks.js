import { definePark } from '../recordBuilders.js';

export const DISNEY_RESORT = {
  id: 'disney',
  name: 'Walt Disney World',
  geofence: { lat: 28.385, lon: -81.563, radiusM: 5000 },
  hopCents: 8000, // Estimate.
  parkingCents: 3500,
};

export const DISNEY_PARKS = [
  definePark({
    id: 'magic-kingdom',
    name: 'Magic Kingdom',
    aliases: ['MK', 'Magic Kingdom Park'],
    gatePriceCents: 19400,
    hours: ['09:00', '22:00'],
    // Day guests leave for the parties, of which only the first and last nights are known.
    exceptions: [
      {
        dates: ['2026-08-07', '2026-10-31', '2026-11-08', '2026-12-22'],
        close: '18:00',
      },
    ],
  }),
  definePark({
    id: 'epcot',
    name: 'EPCOT',
    aliases: ['EP', 'Epcot Center'],
    gatePriceCents: 18900,
    hours: ['09:00', '21:00'],
  }),
  definePark({
    id: 'hollywood-studios',
    name: 'Hollywood Studios',
    aliases: ['DHS', 'HS', 'Disney’s Hollywood Studios', 'MGM'],
    gatePriceCents: 18900,
    hours: ['09:00', '21:00'],
  }),
  definePark({
    id: 'animal-kingdom',
    name: 'Animal Kingdom',
    aliases: ['AK', 'DAK', 'Disney’s Animal Kingdom'],
    gatePriceCents: 16900,
    hours: ['09:00', '19:00'],
  }),
  definePark({
    id: 'typhoon-lagoon',
    name: 'Typhoon Lagoon',
    aliases: ['TL', 'Typhoon', 'Disney’s Typhoon Lagoon'],
    isWaterPark: true,
    gatePriceCents: 7400,
    hours: ['10:00', '17:00'],
  }),
  definePark({
    id: 'blizzard-beach',
    name: 'Blizzard Beach',
    aliases: ['BB', 'Blizzard', 'Disney’s Blizzard Beach'],
    isWaterPark: true,
    gatePriceCents: 7400,
    hours: ['10:00', '17:00'],
  }),
];
