import * as v from 'valibot';
import { PerkSchema } from '../../functions/contract/catalogSchemas';
import {
  CentsSchema,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  MAX_AMOUNT_CENTS,
  TimestampSchema,
} from '../../functions/contract/fieldSchemas';

export const MAX_NOTE_LENGTH = 200;
export const MAX_NICKNAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 80;
const MAX_COUNT = 999;

// Control characters take six bytes each in JSON and make a CSV look binary.
const removeControlCharacters = text => text.replace(/[^\t\n -\uffff]/g, '');

const createFreeTextSchema = maxLength =>
  v.pipe(
    v.string(),
    v.transform(removeControlCharacters),
    v.trim(),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );

const createNameSchema = maxLength =>
  v.pipe(createFreeTextSchema(maxLength), v.nonEmpty('Fill this in.'));

const ParkIdsSchema = createListSchema(IdSchema, 30);
const NoteSchema = createFreeTextSchema(MAX_NOTE_LENGTH);
const CountSchema = createIntegerSchema(
  1,
  MAX_COUNT,
  `Enter a whole number from 1 to ${MAX_COUNT}.`,
);

export const HolderSchema = v.object({
  id: IdSchema,
  name: createNameSchema(MAX_NICKNAME_LENGTH),
});

export const UpgradeSchema = v.object({
  id: IdSchema,
  date: DateSchema,
  fromTierId: IdSchema,
  fromTierName: createTextSchema(120),
  extraCents: CentsSchema,
  // The payment before the upgrade, on a month-to-month term.
  fromMonthlyCents: v.nullish(CentsSchema),
});

/** It has a catalog perk's fields, so the same rules apply to both. */
export const OwnPerkSchema = v.object({
  ...v.pick(PerkSchema, [
    'id',
    'defaultSavingCents',
    'percentOff',
    'usesPerPeriod',
    'period',
    'validTo',
    'retired',
  ]).entries,
  title: createNameSchema(MAX_TITLE_LENGTH),
  category: v.literal('own'),
});

export const PassSchema = v.object({
  id: IdSchema,
  holderId: IdSchema,
  resortId: IdSchema,
  // The latest tier. `upgrades` has the earlier ones.
  tierId: IdSchema,
  // A copy, so that the pass has a name without the catalog.
  tierName: createTextSchema(120),
  nickname: createFreeTextSchema(MAX_NICKNAME_LENGTH),
  // Includes the upgrades, and excludes the payments of a month-to-month term.
  pricePaid: CentsSchema,
  monthlyCents: v.nullable(CentsSchema),
  purchaseDate: DateSchema,
  // MAX_DATE while a month-to-month term has not been stopped.
  expiryDate: DateSchema,
  isResident: v.boolean(),
  kind: v.picklist(['annual', 'event']),
  eventId: v.nullable(IdSchema),
  renewedFromId: v.nullable(IdSchema),
  upgrades: createListSchema(UpgradeSchema, 20),
  ownPerks: createListSchema(OwnPerkSchema, 100),
  mutedPerkIds: createListSchema(IdSchema, 200),
  createdAt: TimestampSchema,
});

export const VisitSchema = v.object({
  id: IdSchema,
  passId: IdSchema,
  groupId: IdSchema,
  date: DateSchema,
  parkIds: ParkIdsSchema,
  entrySavingCents: CentsSchema,
  entrySource: v.picklist(['default', 'typed']),
  // Parking plus the other saving, each of which can be the largest amount.
  extraSavingCents: createIntegerSchema(
    0,
    2 * MAX_AMOUNT_CENTS,
    'Enter an amount from $0 to $100,000.',
  ),
  parkingUsed: v.boolean(),
  // The part of extraSavingCents that is parking. One activity a day at a resort has it.
  parkingCents: CentsSchema,
  // Replaces the catalog's parking saving, for an imported or a version 1 visit.
  typedParkingCents: v.nullable(CentsSchema),
  note: NoteSchema,
});

export const RedemptionSchema = v.object({
  id: IdSchema,
  passId: IdSchema,
  perkId: IdSchema,
  date: DateSchema,
  quantity: CountSchema,
  billCents: v.nullable(CentsSchema),
  savingCents: CentsSchema,
  // Differs from savingCents only for parking that is counted elsewhere that day.
  typedSavingCents: v.nullable(CentsSchema),
  note: NoteSchema,
  // Set on a bill that was typed on a day's form.
  visitGroupId: v.optional(IdSchema),
});

export const NightSchema = v.object({
  id: IdSchema,
  passId: IdSchema,
  eventId: IdSchema,
  visitId: IdSchema,
  date: DateSchema,
  state: v.picklist(['open', 'finished']),
  finishedAt: v.nullable(TimestampSchema),
});

export const StampSchema = v.object({
  id: IdSchema,
  nightId: IdSchema,
  houseId: IdSchema,
  stampedAt: TimestampSchema,
  walkCount: CountSchema,
  rating: v.nullable(createIntegerSchema(1, 5, 'Choose a rating from 1 to 5.')),
  // Set where one person of a group rated for themselves.
  isOwnRating: v.optional(v.boolean()),
});

export const OwnHouseSchema = v.object({
  id: IdSchema,
  eventId: IdSchema,
  name: createNameSchema(MAX_TITLE_LENGTH),
});

export const PlannedVisitSchema = v.object({
  id: IdSchema,
  date: DateSchema,
  parkIds: v.pipe(ParkIdsSchema, v.nonEmpty('Choose at least one park.')),
  holderIds: v.pipe(
    createListSchema(IdSchema, 200),
    v.nonEmpty('Choose who is going.'),
  ),
  hasReservation: v.boolean(),
  note: NoteSchema,
});

/** A stored record that failed its schema or a rule. `json` is the record as it was found. */
export const DamagedRecordSchema = v.object({
  kind: v.picklist([
    'pass',
    'visit',
    'redemption',
    'night',
    'stamp',
    'holder',
    'ownHouse',
    'plannedVisit',
  ]),
  passName: v.nullable(v.string()),
  date: v.nullable(DateSchema),
  json: v.string(),
});

export const SettingsSchema = v.object({
  installId: v.string(),
  hasOnboarded: v.boolean(),
  plan: v.picklist(['free', 'pro']),
  proExpiresAt: v.nullable(v.string()),
  notifyPerks: v.boolean(),
  notifyEarlyClose: v.boolean(),
  notifyOnProperty: v.boolean(),
  notifyRenewal: v.boolean(),
  hasAskedForNotifications: v.boolean(),
  celebratedPassIds: v.array(IdSchema),
  lastBackupAt: v.nullable(TimestampSchema),
  // Logged records added since the last backup, restore or dismissed suggestion.
  unbackedRecordCount: v.number(),
  deviceBackup: v.picklist(['unanswered', 'on', 'off']),
  dismissedPromptIds: v.array(v.string()),
});

/** What this install has already sent or shown, so that nothing is repeated. */
export const DeliveryLogSchema = v.object({
  earlyCloseAlertTimes: v.record(v.string(), v.number()),
  lastVisitReminderDate: v.nullable(DateSchema),
  registeredResortIds: v.array(IdSchema),
  registeredAt: v.nullable(v.number()),
});
