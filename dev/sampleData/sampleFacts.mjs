/** What the sample data guarantees on any day. Safe to import in a browser. */
export const SAMPLE_FACTS = {
  earlyClose: {
    parkId: 'islands-of-adventure',
    parkName: 'Islands of Adventure',
    close: '17:00',
  },
  blockedTier: {
    resortName: 'Universal Orlando',
    tierId: 'universal-2-park-seasonal',
    tierName: '2-Park Seasonal',
  },
  perkTier: {
    resortName: 'Walt Disney World',
    tierId: 'disney-incredi-pass',
    tierName: 'Incredi-Pass',
    perkTitle: 'Passholder snack credit',
    offerTitle: 'Free passholder magnet',
  },
  seasons: [
    {
      resortName: 'Universal Orlando',
      parkId: 'universal-studios-florida',
      eventId: 'sample-horror-nights',
      eventName: 'Halloween Horror Nights (sample)',
      tierId: 'sample-horror-nights-pass',
      tierName: 'Horror Nights Pass (sample)',
      houseNames: [
        'Cypress Hollow',
        'The Drowned Motel',
        'Midnight Matinee',
        'Orchard of Bones',
        'Static',
      ],
    },
    {
      resortName: 'SeaWorld & Busch Gardens',
      parkId: 'seaworld-orlando',
      eventId: 'sample-howl-o-scream',
      eventName: 'Howl-O-Scream (sample)',
      tierId: 'sample-howl-o-scream-pass',
      tierName: 'Howl-O-Scream Pass (sample)',
      houseNames: [
        'Low Tide',
        'The Lighthouse Keeper',
        'Sawgrass Asylum',
        'Cold Storage',
        'Last Ferry',
      ],
    },
  ],
};
