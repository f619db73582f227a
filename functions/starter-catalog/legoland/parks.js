import { definePark } from '../recordBuilders.js';

// The water park is inside the theme park, and Peppa Pig is beside its gate.
const POSITION = { lat: 27.9894, lon: -81.689 };

export const LEGOLAND_RESORT = {
  id: 'legoland',
  name: 'LEGOLAND Florida',
  geofence: { ...POSITION, radiusM: 900 },
  parkingCents: 3500,
};

export const LEGOLAND_PARKS = [
  definePark({
    id: 'legoland-florida',
    name: 'LEGOLAND Florida',
    aliases: ['LEGOLAND', 'LLF'],
    gatePriceCents: 12900,
    position: POSITION,
    monthLevels: [45, 55, 70, 60, 45, 50, 60, 30, 25, 35, 50, 50],
    hours: ['10:00', '17:00'],
  }),
  definePark({
    id: 'legoland-water-park',
    name: 'LEGOLAND Water Park',
    aliases: ['LEGOLAND Florida Water Park'],
    isWaterPark: true,
    gatePriceCents: 3000,
    position: POSITION,
    hours: ['11:00', '17:00'],
    closedMonths: [1, 2, 11, 12], // Estimate: the park is seasonal.
  }),
  definePark({
    id: 'peppa-pig-theme-park',
    name: 'Peppa Pig Theme Park',
    aliases: ['Peppa', 'Peppa Pig'],
    gatePriceCents: 4200,
    position: POSITION,
    hours: ['09:00', '17:00'],
  }),
];
