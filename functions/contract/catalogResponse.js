import * as v from 'valibot';
import { CatalogResponseSchema } from './catalogSchemas.js';

// Derived, not stored, so that restoring an event restores only the tiers that it retired.
const retireEventTiers = ({ tiers, events }) => {
  const retiredEventIds = new Set(
    events.filter(({ retired }) => retired).map(({ id }) => id),
  );
  return tiers.map(tier =>
    retiredEventIds.has(tier.eventId) ? { ...tier, retired: true } : tier,
  );
};

/** Builds the body of `GET catalog` from a record set. Parsing strips the audit fields. */
export const buildCatalogResponse = (records, serverTime) =>
  v.parse(CatalogResponseSchema, {
    ...records,
    serverTime,
    tiers: retireEventTiers(records),
    blockouts: records.blockoutCalendars.flatMap(({ id, blockouts }) =>
      blockouts.map(blockout => ({ tierId: id, ...blockout })),
    ),
  });
