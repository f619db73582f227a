import { indexById, listUnique } from '../../utils/collections';
import { formatList } from '../../utils/text';

const indexBlockouts = blockouts => {
  const index = {};
  blockouts.forEach(({ tierId, date, ...scope }) => {
    index[tierId] ??= {};
    index[tierId][date] ??= [];
    index[tierId][date].push(scope);
  });
  return index;
};

/**
 * @typedef {object} Catalog The server's records. `resorts`, `parks`, `tiers`, `perks`,
 * `events` and `houses` are each indexed by id.
 * @property {object} blockouts Lists of { parkIds?, until? }, by tier id and then by date.
 * @property {{ tierId?: string, date?: string }[]} unreadableBlockouts
 */

/** @returns {Catalog} */
export const indexCatalog = ({
  resorts = [],
  parks = [],
  tiers = [],
  perks = [],
  events = [],
  houses = [],
  blockouts = [],
  unreadableBlockouts = [],
}) => ({
  resorts: indexById(resorts),
  parks: indexById(parks),
  tiers: indexById(tiers),
  perks: indexById(perks),
  events: indexById(events),
  houses: indexById(houses),
  blockouts: indexBlockouts(blockouts),
  unreadableBlockouts,
});

export const listActiveRecords = recordsById =>
  Object.values(recordsById).filter(record => !record.retired);

/** Omits ids that are missing from the catalog or retired. */
export const resolveActiveRecords = (recordsById, ids = []) =>
  ids.map(id => recordsById[id]).filter(record => record && !record.retired);

const compareNames = (first, second) => first.name.localeCompare(second.name);

/** Ordered by gate price, which puts the headline parks before water parks. */
export const listParks = catalog =>
  listActiveRecords(catalog.parks).sort(
    (first, second) =>
      second.gatePriceCents - first.gatePriceCents ||
      compareNames(first, second),
  );

/** Ordered as their first parks are. */
export const listResorts = catalog =>
  resolveActiveRecords(
    catalog.resorts,
    listUnique(listParks(catalog).map(park => park.resortId)),
  );

export const getTierPrice = (tier, isResident) =>
  isResident
    ? (tier.residentPriceCents ?? tier.listPriceCents)
    : tier.listPriceCents;

export const listPurchasableTiers = (catalog, { resortId, isResident }) =>
  listActiveRecords(catalog.tiers).filter(
    tier => tier.resortId === resortId && (isResident || !tier.residentOnly),
  );

export const listTierParks = (catalog, tierId) =>
  resolveActiveRecords(catalog.parks, catalog.tiers[tierId]?.parkIds);

export const listTierPerks = (catalog, tierId) =>
  resolveActiveRecords(catalog.perks, catalog.tiers[tierId]?.perkIds);

export const coversPark = (catalog, tierId, parkId) =>
  catalog.tiers[tierId]?.parkIds.includes(parkId) ?? false;

/** False past the tier's published dates, and where a blockout that could not be read may apply. */
export const areBlockoutsKnown = (catalog, tier, date) =>
  (!tier.blockoutsKnownThrough || date <= tier.blockoutsKnownThrough) &&
  !catalog.unreadableBlockouts.some(
    blockout =>
      (!blockout.tierId || blockout.tierId === tier.id) &&
      (!blockout.date || blockout.date === date),
  );

export const areParksListed = (catalog, parkIds) =>
  parkIds.every(parkId => catalog.parks[parkId]);

export const getParkName = (catalog, parkId) =>
  catalog.parks[parkId]?.name ?? 'Unlisted park';

export const getParkNames = (catalog, parkIds) =>
  formatList(parkIds.map(parkId => getParkName(catalog, parkId)));

export const getEventName = (catalog, eventId) =>
  catalog.events[eventId]?.name ?? 'Event night';
