// Reads the body of `POST waitTimes`. Pure.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { addDays, MINUTE_MS } from '../contract/calendarDates.js';
import { createTextSchema, IdSchema } from '../contract/fieldSchemas.js';
import { getOperatingTime, getParkDay } from '../contract/operatingDays.js';
import { isOpenAt } from '../contract/parkDays.js';
import { getParkDate, toTimestamp } from '../contract/parkTime.js';
import { parseInput } from './inputService.js';
import { isRideOperating, MAX_RIDE_NAME_LENGTH } from './readingService.js';

const MAX_BATCH_SIZE = 5000;
const CLOCK_SKEW_MS = 5 * MINUTE_MS;

const TIME_MESSAGE =
  'Expected an ISO 8601 timestamp with seconds and a UTC offset.';

const BatchSchema = v.object({
  waits: v.pipe(
    v.array(
      v.object({
        parkId: IdSchema,
        ride: v.pipe(
          v.union([v.string(), v.number()]),
          v.transform(String),
          createTextSchema(MAX_RIDE_NAME_LENGTH),
        ),
        time: v.pipe(
          v.string(),
          v.isoTimestamp(TIME_MESSAGE),
          // Date.parse reads February 30 as March 2.
          v.check(text => isValid(parseISO(text.slice(0, 10))), TIME_MESSAGE),
          v.transform(Date.parse),
          v.number(TIME_MESSAGE),
        ),
        minutes: v.nullable(v.number()),
      }),
    ),
    v.maxLength(MAX_BATCH_SIZE),
  ),
});

/** Returns the { parkId, ride, time, minutes } waits of an unparsed `body`. `time` is in epoch milliseconds. */
export const parseWaitBatch = body =>
  parseInput(BatchSchema, body, 'invalid_body').waits;

/** Splits posted `waits` into usable observations and counts of the ignored ones. */
export const selectObservations = (waits, index, now) => {
  const earliestTime = toTimestamp(addDays(getParkDate(now), -1), '00:00');
  const inRange = waits.filter(
    ({ time }) => time >= earliestTime && time <= now + CLOCK_SKEW_MS,
  );
  const operating = inRange.filter(isRideOperating);
  const observations = operating
    .map(wait => ({
      ...wait,
      ...getOperatingTime(index, wait.parkId, Math.min(wait.time, now)),
    }))
    .filter(({ parkId, date, time }) =>
      isOpenAt(getParkDay(index, parkId, date), time),
    );
  const ignored = {
    outOfRange: waits.length - inRange.length,
    rideClosed: inRange.length - operating.length,
    parkClosed: operating.length - observations.length,
  };
  return { observations, ignored };
};
