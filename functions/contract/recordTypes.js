// The records as they are stored and edited. Each type is a Firestore collection.
import * as v from 'valibot';
import {
  BlockoutSchema,
  EventSchema,
  HouseSchema,
  ParkSchema,
  PerkSchema,
  ResortSchema,
  TierSchema,
} from './catalogSchemas.js';
import {
  createListSchema,
  DateSchema,
  IdSchema,
  TimeSchema,
} from './fieldSchemas.js';

/** All of one tier's blockouts. `id` is the tier's id. */
const BlockoutCalendarSchema = v.object({
  id: IdSchema,
  blockouts: createListSchema(v.omit(BlockoutSchema, ['tierId']), 3000),
});

export const getHoursExceptionId = ({ parkId, date }) => `${parkId}_${date}`;

/** With none of `closed`, `open` and `close`, the park's usual hours apply. */
export const HoursExceptionSchema = v.pipe(
  v.object({
    parkId: IdSchema,
    date: DateSchema,
    closed: v.optional(v.boolean()),
    open: v.optional(TimeSchema),
    close: v.optional(TimeSchema),
    // The day's own close before an early close replaced it.
    scheduledClose: v.optional(TimeSchema),
  }),
  v.transform(exception => ({
    id: getHoursExceptionId(exception),
    ...exception,
  })),
);

export const RECORD_SCHEMAS = {
  resorts: ResortSchema,
  parks: ParkSchema,
  tiers: TierSchema,
  perks: PerkSchema,
  blockoutCalendars: BlockoutCalendarSchema,
  events: EventSchema,
  houses: HouseSchema,
  hoursExceptions: HoursExceptionSchema,
};

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS);

/** The types that `GET catalog` is built from. */
export const CATALOG_RECORD_TYPES = RECORD_TYPES.filter(
  type => type !== 'hoursExceptions',
);

/**
 * The version of `record` that is served as if it did not exist. Undefined for
 * the types that are retired instead.
 */
export const buildEmptyRecord = (type, { id, parkId, date }) => {
  if (type === 'hoursExceptions') {
    return { id, parkId, date };
  }
  return type === 'blockoutCalendars' ? { id, blockouts: [] } : undefined;
};

/** Builds a record set, { [type]: records[] }, from `listRecords(type)`. */
export const createRecordSet = (listRecords, types = RECORD_TYPES) =>
  Object.fromEntries(types.map(type => [type, listRecords(type)]));

/** Concatenates record sets, each of which may omit types. */
export const mergeRecordSets = recordSets =>
  createRecordSet(type =>
    recordSets.flatMap(recordSet => recordSet[type] ?? []),
  );
