// Replies are parsed record by record, so that a newer server cannot make the whole catalog unreadable.
import * as v from 'valibot';
import {
  BlockoutSchema,
  CROWD_WORDS,
  EventSchema,
  HouseSchema,
  ParkDaysResponseSchema,
  ParkSchema,
  PerkSchema,
  ResortSchema,
  TierSchema,
} from '../functions/contract/catalogSchemas';
import { DateSchema, IdSchema } from '../functions/contract/fieldSchemas';

const addOtherFallback = (schema, field) =>
  v.object({
    ...schema.entries,
    [field]: v.fallback(schema.entries[field], 'other'),
  });

const SCHEMAS_BY_TYPE = {
  resorts: ResortSchema,
  parks: ParkSchema,
  tiers: TierSchema,
  perks: addOtherFallback(PerkSchema, 'category'),
  blockouts: BlockoutSchema,
  events: addOtherFallback(EventSchema, 'kind'),
  houses: HouseSchema,
};

// A field that is unreadable too is undefined, and matches every tier or date.
const BlockoutTargetSchema = v.fallback(
  v.object({
    tierId: v.fallback(IdSchema, undefined),
    date: v.fallback(DateSchema, undefined),
  }),
  {},
);

const partitionByValidity = (schema, inputs) => {
  const records = [];
  const skipped = [];
  v.parse(v.array(v.unknown()), inputs).forEach(input => {
    const { success, output } = v.safeParse(schema, input, {
      abortEarly: true,
    });
    if (success) {
      records.push(output);
    } else {
      skipped.push(input);
    }
  });
  return { records, skipped };
};

/**
 * Returns { records, skippedCount }. `records.unreadableBlockouts` has what is known of
 * each skipped blockout. Throws where `body` is not a catalog, or has no park or no tier.
 */
export const parseCatalog = body => {
  const records = {};
  const skipped = {};
  Object.entries(SCHEMAS_BY_TYPE).forEach(([type, schema]) => {
    const partition = partitionByValidity(schema, body[type]);
    records[type] = partition.records;
    skipped[type] = partition.skipped;
  });
  if (records.parks.length === 0 || records.tiers.length === 0) {
    throw new Error(
      `The catalog has ${records.parks.length} parks and ${records.tiers.length} tiers`,
    );
  }
  records.unreadableBlockouts = skipped.blockouts.map(input =>
    v.parse(BlockoutTargetSchema, input),
  );
  return { records, skippedCount: Object.values(skipped).flat().length };
};

const omitUnknownWord = word => (CROWD_WORDS.includes(word) ? word : undefined);

/** Returns { records, skippedCount }. Throws where `body` has no list of park days. */
export const parseParkDays = body => {
  const { records, skipped } = partitionByValidity(
    ParkDaysResponseSchema.entries.parkDays.item,
    body.parkDays.map(input => ({
      ...input,
      crowd: omitUnknownWord(input?.crowd),
      outlook: omitUnknownWord(input?.outlook),
    })),
  );
  return { records, skippedCount: skipped.length };
};
