// An optional field is omitted, never null. Parsing strips unknown fields.
import * as v from 'valibot';
import {
  CentsSchema,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  TimeSchema,
  TimestampSchema,
} from './fieldSchemas.js';

export const CROWD_WORDS = ['quiet', 'normal', 'packed'];
const EVENT_KINDS = ['halloween', 'food', 'seasonal', 'other'];
const PERK_PERIODS = ['none', 'month', 'year'];
const PERK_CATEGORIES = [
  'parking',
  'dining',
  'merch',
  'guest',
  'monthly',
  'offer',
];

const NameSchema = createTextSchema(120);
const FlagSchema = v.optional(v.boolean());

const ParkIdsSchema = v.pipe(
  createListSchema(IdSchema, 30),
  v.nonEmpty('Choose at least one park.'),
);

const createDegreesSchema = limit => {
  const message = `Enter a number from -${limit} to ${limit}.`;
  return v.pipe(
    v.number(message),
    v.minValue(-limit, message),
    v.maxValue(limit, message),
  );
};

const GeofenceSchema = v.object(
  {
    lat: createDegreesSchema(90),
    lon: createDegreesSchema(180),
    radiusM: createIntegerSchema(50, 20000, 'Enter 50 to 20,000 meters.'),
  },
  'Enter a latitude, a longitude and a radius.',
);

const PositionSchema = v.object(
  { lat: createDegreesSchema(90), lon: createDegreesSchema(180) },
  'Enter a latitude and a longitude.',
);

const HoursSchema = v.object({ open: TimeSchema, close: TimeSchema });

const createLevelsSchema = levelCount =>
  v.pipe(
    v.array(createIntegerSchema(0, 100, 'Enter a whole number from 0 to 100.')),
    v.length(levelCount, `Enter ${levelCount} levels.`),
  );

export const ResortSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  geofence: GeofenceSchema,
  // Omitted where the resort sells no hopper.
  hopCents: v.optional(CentsSchema),
  // One day of standard parking without a pass.
  parkingCents: v.optional(CentsSchema),
  retired: FlagSchema,
});

export const ParkSchema = v.object({
  id: IdSchema,
  resortId: IdSchema,
  name: NameSchema,
  // What fans call the park; imports match on these.
  aliases: v.optional(createListSchema(createTextSchema(60), 20), () => []),
  isWaterPark: v.boolean(),
  gatePriceCents: CentsSchema,
  // Omitted where the resort's fee applies.
  parkingCents: v.optional(CentsSchema),
  // Indexed by weekday from Sunday; null is closed.
  usualHours: v.pipe(v.array(v.nullable(HoursSchema)), v.length(7)),
  // Months (1 to 12) in which a seasonal park is closed every year.
  closedMonths: v.optional(
    createListSchema(createIntegerSchema(1, 12, 'Choose a month.'), 12),
  ),
  position: v.optional(PositionSchema),
  geofence: v.optional(GeofenceSchema),
  // Usual crowds on the park's own scale, by month from January and by weekday from Sunday.
  monthLevels: v.optional(createLevelsSchema(12)),
  weekdayLevels: v.optional(createLevelsSchema(7)),
  // The source of the levels, credited where the park's outlook is shown.
  levelsCredit: v.optional(createTextSchema(80)),
  retired: FlagSchema,
});

export const TierSchema = v.object({
  id: IdSchema,
  resortId: IdSchema,
  name: NameSchema,
  parkIds: ParkIdsSchema,
  residentOnly: v.boolean(),
  listPriceCents: CentsSchema,
  residentPriceCents: v.optional(CentsSchema),
  perkIds: createListSchema(IdSchema, 100),
  eventId: v.optional(IdSchema),
  // Omitted where the tier's blockouts, if any, are complete.
  blockoutsKnownThrough: v.optional(DateSchema),
  entryNote: v.optional(createTextSchema(80)),
  // The term ends on December 31, not after twelve months.
  endsWithCalendarYear: FlagSchema,
  // Pickers list featured tiers first.
  featured: FlagSchema,
  retired: FlagSchema,
});

export const PerkSchema = v.object({
  id: IdSchema,
  resortId: IdSchema,
  title: NameSchema,
  category: v.picklist(PERK_CATEGORIES, 'Choose a category.'),
  defaultSavingCents: CentsSchema,
  // For a parking perk, the share of the park's fee.
  percentOff: v.optional(
    createIntegerSchema(1, 100, 'Enter a whole number from 1 to 100.'),
  ),
  // null is unlimited.
  usesPerPeriod: v.nullish(
    createIntegerSchema(1, 999, 'Enter a whole number from 1 to 999.'),
    null,
  ),
  period: v.picklist(PERK_PERIODS, 'Choose how often it refills.'),
  validFrom: v.optional(DateSchema),
  validTo: v.optional(DateSchema),
  // A parking perk that saves nothing on a new pass's first day.
  startsAfterFirstVisit: FlagSchema,
  retired: FlagSchema,
});

export const BlockoutSchema = v.object({
  tierId: IdSchema,
  date: DateSchema,
  // Omitted where all of the tier's parks are blocked.
  parkIds: v.optional(ParkIdsSchema),
  // Omitted where the whole day is blocked.
  until: v.optional(TimeSchema),
});

export const EventSchema = v.object({
  id: IdSchema,
  resortId: IdSchema,
  name: NameSchema,
  parkIds: ParkIdsSchema,
  dates: v.pipe(
    createListSchema(DateSchema, 366),
    v.nonEmpty('Choose at least one date.'),
    v.sortItems(),
  ),
  kind: v.picklist(EVENT_KINDS, 'Choose a kind.'),
  houseIds: createListSchema(IdSchema, 30),
  open: v.optional(TimeSchema),
  close: v.optional(TimeSchema),
  nightPriceCents: v.optional(CentsSchema),
  // An annual pass does not admit to the event.
  separateTicket: FlagSchema,
  provisional: FlagSchema,
  // The event also runs on dates between its first and last that are not listed.
  partialDates: FlagSchema,
  retired: FlagSchema,
});

export const HouseSchema = v.object({
  id: IdSchema,
  eventId: IdSchema,
  name: NameSchema,
  retired: FlagSchema,
});

const ParkDaySchema = v.object({
  parkId: IdSchema,
  date: DateSchema,
  closed: v.boolean(),
  // The three times are omitted when `closed` is true.
  open: v.optional(TimeSchema),
  close: v.optional(TimeSchema),
  usualClose: v.optional(TimeSchema),
  earlyClose: v.boolean(),
  crowd: v.optional(v.picklist(CROWD_WORDS, 'Choose a crowd level.')),
  // When `crowd` was last determined.
  updatedAt: v.optional(TimestampSchema),
  outlook: v.optional(v.picklist(CROWD_WORDS)),
});

export const CatalogResponseSchema = v.object({
  serverTime: TimestampSchema,
  resorts: v.array(ResortSchema),
  parks: v.array(ParkSchema),
  tiers: v.array(TierSchema),
  perks: v.array(PerkSchema),
  blockouts: v.array(BlockoutSchema),
  events: v.array(EventSchema),
  houses: v.array(HouseSchema),
});

export const ParkDaysResponseSchema = v.object({
  parkDays: v.array(
    v.pipe(
      ParkDaySchema,
      v.check(
        ({ closed, open, close }) => closed || Boolean(open && close),
        'open and close are required unless closed is true',
      ),
    ),
  ),
});

export const InstallRegistrationSchema = v.strictObject({
  installId: v.pipe(v.string(), v.uuid()),
  resortIds: createListSchema(IdSchema, 50),
});
