import { LRUCache } from 'lru-cache';
import * as v from 'valibot';
import {
  addDays,
  isValidDate,
  listDates,
  MAX_DATE,
  MIN_DATE,
} from '../contract/calendarDates.js';
import { buildParkDay, MAX_PARK_DAY_COUNT } from '../contract/parkDays.js';
import { getParkDate } from '../contract/parkTime.js';
import { getHoursExceptionId } from '../contract/recordTypes.js';
import { ApiError } from './ApiError.js';
import { createCachedLoader } from './cacheService.js';
import { selectCrowdWord } from './crowdWordService.js';
import { getPark, parseInput } from './inputService.js';
import { createPayload } from './payloadService.js';

export const MAX_CACHED_PAYLOADS = 200;
const MAX_CACHED_BYTES = 16 * 1024 * 1024;

const DAYS_MESSAGE = `Expected an integer from 1 to ${MAX_PARK_DAY_COUNT}.`;

const QuerySchema = v.object({
  date: v.optional(
    v.custom(
      isValidDate,
      `Expected YYYY-MM-DD from ${MIN_DATE} to ${MAX_DATE}.`,
    ),
  ),
  days: v.optional(
    v.pipe(
      v.string(DAYS_MESSAGE),
      v.digits(DAYS_MESSAGE),
      v.transform(Number),
      v.minValue(1, DAYS_MESSAGE),
      v.maxValue(MAX_PARK_DAY_COUNT, DAYS_MESSAGE),
    ),
    '1',
  ),
  parkIds: v.optional(
    v.pipe(
      v.string('Expected one comma-separated list.'),
      v.transform(text => [...new Set(text.split(','))]),
    ),
  ),
});

const parseQuery = (query, now) => {
  const { date, days, parkIds } = parseInput(
    QuerySchema,
    query,
    'invalid_query',
  );
  const startDate = date ?? getParkDate(now);
  const endDate = addDays(startDate, days - 1);
  if (endDate > MAX_DATE) {
    throw new ApiError(
      400,
      'invalid_query',
      `days: The range ends after ${MAX_DATE}.`,
    );
  }
  return { startDate, endDate, parkIds };
};

const buildParkDayWithCrowd = (
  park,
  date,
  { exceptionsById, crowdWords, loadedAt },
) => {
  const exception = exceptionsById.get(
    getHoursExceptionId({ parkId: park.id, date }),
  );
  const parkDay = buildParkDay(park, date, exception);
  const word = selectCrowdWord(crowdWords[park.id], loadedAt);
  return word?.date === date && !parkDay.closed
    ? { ...parkDay, crowd: word.crowd, updatedAt: word.updatedAt }
    : parkDay;
};

export const createParkDayService = ({
  catalogService,
  recordRepository,
  crowdRepository,
  clock,
  logger,
}) => {
  const readConditions = async () => {
    const [hoursSnapshot, crowdWords] = await Promise.all([
      recordRepository.readSnapshot('hours'),
      crowdRepository.readCrowdWords(),
    ]);
    const exceptions = hoursSnapshot?.records.hoursExceptions ?? [];
    return {
      crowdWords,
      loadedAt: clock.now(),
      exceptionsById: new Map(
        exceptions.map(exception => [
          getHoursExceptionId(exception),
          exception,
        ]),
      ),
      // Held here so that payloads expire with the data that they were built from.
      payloadCache: new LRUCache({
        max: MAX_CACHED_PAYLOADS,
        maxSize: MAX_CACHED_BYTES,
        sizeCalculation: ({ json, gzippedJson }) =>
          json.length + gzippedJson.length,
      }),
    };
  };
  const loadConditions = createCachedLoader(
    'the hours and crowds',
    readConditions,
    { clock, logger },
  );

  return {
    /** Returns the payload for an unparsed `query` of { date?, days?, parkIds? }. */
    async getParkDaysPayload(query) {
      const { startDate, endDate, parkIds } = parseQuery(query, clock.now());
      const [{ catalog, payload: catalogPayload }, conditions] =
        await Promise.all([
          catalogService.getPublishedCatalog(),
          loadConditions(),
        ]);
      const cacheKey = JSON.stringify([
        catalogPayload.etag,
        startDate,
        endDate,
        parkIds,
      ]);
      const cachedPayload = conditions.payloadCache.get(cacheKey);
      if (cachedPayload) {
        return cachedPayload;
      }

      const parks =
        parkIds?.map(parkId => getPark(catalog.parks, parkId, 'parkIds')) ??
        catalog.parks;
      const dates = listDates(startDate, endDate);
      const payload = createPayload({
        parkDays: parks.flatMap(park =>
          dates.map(date => buildParkDayWithCrowd(park, date, conditions)),
        ),
      });
      conditions.payloadCache.set(cacheKey, payload);
      return payload;
    },
  };
};
