import { listUnique, sumBy } from '../../utils/collections';

/** What day tickets for these parks of one resort cost: with a hopper, or separately if that is less. */
export const getTicketPrice = (catalog, parkIds) => {
  const parks = listUnique(parkIds)
    .map(parkId => catalog.parks[parkId])
    .filter(Boolean);
  const separateCents = sumBy(parks, park => park.gatePriceCents);
  const hopCents = catalog.resorts[parks[0]?.resortId]?.hopCents;
  if (hopCents === undefined) {
    return separateCents;
  }
  return Math.min(
    separateCents,
    Math.max(...parks.map(park => park.gatePriceCents)) + hopCents,
  );
};

// A resort's fee is optional in the catalog. Its best parking perk is then the nearest figure.
const getHighestParkingPerkValue = (catalog, resortId) =>
  Math.max(
    0,
    ...Object.values(catalog.perks)
      .filter(perk => perk.category === 'parking' && perk.resortId === resortId)
      .map(perk => perk.defaultSavingCents),
  );

/** One day's parking without a pass. One fee serves all of a resort's parks, so the highest applies. */
export const getParkingFee = (catalog, parkIds) =>
  Math.max(
    0,
    ...parkIds.map(parkId => {
      const park = catalog.parks[parkId];
      return (
        park?.parkingCents ??
        catalog.resorts[park?.resortId]?.parkingCents ??
        getHighestParkingPerkValue(catalog, park?.resortId)
      );
    }),
  );
