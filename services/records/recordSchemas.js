import * as v from 'valibot';
import {
  CentsSchema,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  TimestampSchema,
} from '../../functions/contract/fieldSchemas';

export const MAX_NOTE_LENGTH = 200;
export const MAX_NICKNAME_LENGTH = 40;

// Control characters take six bytes each in JSON and make a CSV look binary.
const removeControlCharacters = text => text.replace(/[^\t\n -\uffff]/g, '');

const createFreeTextSchema = maxLength =>
  v.pipe(
    v.string(),
    v.transform(removeControlCharacters),
    v.trim(),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );

export const PassSchema = v.object({
  id: IdSchema,
  resortId: IdSchema,
  tierId: IdSchema,
  // A copy, so that the pass has a name without the catalog.
  tierName: createTextSchema(120),
  nickname: createFreeTextSchema(MAX_NICKNAME_LENGTH),
  pricePaid: CentsSchema,
  purchaseDate: DateSchema,
  expiryDate: DateSchema,
  isResident: v.boolean(),
  kind: v.picklist(['annual', 'event']),
  eventId: v.nullable(IdSchema),
  renewedFromId: v.nullable(IdSchema),
  mutedPerkIds: createListSchema(IdSchema, 200),
  companionPassIds: createListSchema(IdSchema, 200),
  createdAt: TimestampSchema,
});

export const VisitSchema = v.object({
  id: IdSchema,
  passId: IdSchema,
  date: DateSchema,
  parkIds: createListSchema(IdSchema, 30),
  entrySavingCents: CentsSchema,
  extraSavingCents: CentsSchema,
  parkingUsed: v.boolean(),
  // The part of extraSavingCents that parking contributed.
  parkingCents: CentsSchema,
  note: createFreeTextSchema(MAX_NOTE_LENGTH),
});

export const RedemptionSchema = v.object({
  id: IdSchema,
  passId: IdSchema,
  perkId: IdSchema,
  date: DateSchema,
  savingCents: CentsSchema,
});

const NightSchema = v.object({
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
  rating: v.nullable(createIntegerSchema(1, 5, 'Choose a rating from 1 to 5.')),
});

/** A ledger is one pass with every record that belongs to it. */
export const LedgerSchema = v.object({
  pass: PassSchema,
  visits: v.array(VisitSchema),
  redemptions: v.array(RedemptionSchema),
  nights: v.array(NightSchema),
  stamps: v.array(StampSchema),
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
});

/** What this install has already sent or shown, so that nothing is repeated. */
export const DeliveryLogSchema = v.object({
  earlyCloseAlertTimes: v.record(v.string(), v.number()),
  lastVisitReminderDate: v.nullable(DateSchema),
  registeredResortIds: v.array(IdSchema),
  registeredAt: v.nullable(v.number()),
});

const RecordListSchema = v.custom(
  records =>
    Array.isArray(records) &&
    records.every(record => typeof record?.id === 'string'),
);

/** A ledger's shape, without the cost of checking every entry's fields. */
export const ShallowLedgerSchema = v.object({
  pass: PassSchema,
  visits: RecordListSchema,
  redemptions: RecordListSchema,
  nights: RecordListSchema,
  stamps: RecordListSchema,
});
