// The default savings. A saved amount is never recomputed from these.
import { listUnique, sumBy } from '../../utils/collections';
import { listTierPerks } from '../catalog/catalogService';
import { isPerkOffered } from '../perks/perkService';

/** What day tickets for these parks of one resort cost. */
export const getTicketPrice = (catalog, parkIds) => {
  const parks = listUnique(parkIds)
    .map(parkId => catalog.parks[parkId])
    .filter(Boolean);
  const hopCents = catalog.resorts[parks[0]?.resortId]?.hopCents;
  if (parks.length < 2 || hopCents === undefined) {
    return sumBy(parks, park => park.gatePriceCents);
  }
  return Math.max(...parks.map(park => park.gatePriceCents)) + hopCents;
};

/** What `parkIds` add to a day on which `loggedParkIds` are already logged. */
export const getDefaultEntrySaving = (
  catalog,
  pass,
  parkIds,
  loggedParkIds,
) => {
  if (pass.kind === 'event') {
    return loggedParkIds.length > 0
      ? 0
      : (catalog.events[pass.eventId]?.nightPriceCents ?? 0);
  }
  return (
    getTicketPrice(catalog, [...loggedParkIds, ...parkIds]) -
    getTicketPrice(catalog, loggedParkIds)
  );
};

export const getTierParkingSaving = (catalog, tierId, date) =>
  Math.max(
    0,
    ...listTierPerks(catalog, tierId)
      .filter(
        perk =>
          perk.category === 'parking' &&
          perk.usesPerPeriod === null &&
          isPerkOffered(perk, date),
      )
      .map(perk => perk.defaultSavingCents),
  );

export const isParkingPerk = (catalog, perkId) =>
  catalog.perks[perkId]?.category === 'parking';

/** True for a visit or redemption that holds a parking saving. */
export const hasParkingSaving = (catalog, entry) =>
  entry.parkingCents > 0 ||
  (entry.savingCents > 0 && isParkingPerk(catalog, entry.perkId));

/** Parking counts once a day at a resort, across all of its passes. */
export const isParkingCounted = (
  { ledgers, catalog },
  { resortId, date, excludedEntryId },
) => {
  const isCounted = entry =>
    entry.date === date &&
    entry.id !== excludedEntryId &&
    hasParkingSaving(catalog, entry);
  return Object.values(ledgers).some(
    ({ pass, visits, redemptions }) =>
      pass.resortId === resortId &&
      (visits.some(isCounted) || redemptions.some(isCounted)),
  );
};

export const getPercentSaving = (billCents, percentOff) =>
  Math.round((billCents * percentOff) / 100);
