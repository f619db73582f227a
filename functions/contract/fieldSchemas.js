// The messages are shown under form fields, so they are in the user's words.
import * as v from 'valibot';
import { isValidDate } from './calendarDates.js';

export const MAX_AMOUNT_CENTS = 100000 * 100;

const RESERVED_IDS = new Set(Object.getOwnPropertyNames(Object.prototype));

export const IdSchema = v.pipe(
  v.string('Choose one.'),
  v.regex(/^[\w-]{1,100}$/, 'Choose one.'),
  // Ids are used as object keys and as Firestore names, where `__x__` is reserved.
  v.check(
    id => !RESERVED_IDS.has(id) && !id.startsWith('__'),
    'That name is reserved.',
  ),
);

export const DateSchema = v.custom(isValidDate, 'Choose a date.');

export const TimeSchema = v.pipe(
  v.string('Enter a time.'),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time.'),
);

export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const createIntegerSchema = (min, max, message) =>
  v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );

export const CentsSchema = createIntegerSchema(
  0,
  MAX_AMOUNT_CENTS,
  'Enter an amount from $0 to $100,000.',
);

export const createTextSchema = maxLength =>
  v.pipe(
    v.string('Fill this in.'),
    v.trim(),
    v.nonEmpty('Fill this in.'),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );

export const createListSchema = (itemSchema, maxLength) =>
  v.pipe(
    v.array(itemSchema, 'Choose from the list.'),
    v.maxLength(maxLength, `Choose at most ${maxLength}.`),
    v.check(
      items => new Set(items).size === items.length,
      'List each one only once.',
    ),
  );
