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
import { forecastCrowds } from './outlookService.js';
import { createPayload } from './payloadService.js';

export const MAX_CACHED_PAYLOADS = 200;
const MAX_CACHED_BYTES = 16 * 1024 * 1024;

// From today through the same date next year, in a leap year too.
const OUTLOOK_DAY_COUNT = 367;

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

const parseQuery = (query, today) => {
  const { date, days, parkIds } = parseInput(
    QuerySchema,
    query,
    'invalid_query',
  );
  const startDate = date ?? today;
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
  forecasts,
) => {
  const exception = exceptionsById.get(
    getHoursExceptionId({ parkId: park.id, date }),
  );
  const parkDay = buildParkDay(park, date, exception);
  if (parkDay.closed) {
    return parkDay;
  }
  const word = selectCrowdWord(crowdWords[park.id], loadedAt);
  const { crowd, updatedAt } = word?.date === date ? word : {};
  const outlook = forecasts[park.id]?.[date]?.outlook;
  return { ...parkDay, crowd, updatedAt, outlook };
};

export const createParkDayService = ({
  catalogService,
  recordRepository,
  crowdRepository,
  clock,
  logger,
}) => {
  const readConditions = async () => {
    const [exceptions, crowdWords, crowdHistory] = await Promise.all([
      recordRepository.readHoursExceptions(),
      crowdRepository.readCrowdWords(),
      crowdRepository.readCrowdHistory(),
    ]);
    return {
      crowdWords,
      crowdHistory,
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

  // Outlives `conditions`, since a forecast's inputs change about once a day.
  const forecastCache = new LRUCache({
    max: 1,
    memoMethod: (_key, _staleValue, { context }) => forecastCrowds(context),
  });

  return {
    /** Returns the payload for an unparsed `query` of { date?, days?, parkIds? }. */
    async getParkDaysPayload(query) {
      const today = getParkDate(clock.now());
      const { startDate, endDate, parkIds } = parseQuery(query, today);
      const [{ catalog, payload: catalogPayload }, conditions] =
        await Promise.all([
          catalogService.getPublishedCatalog(),
          loadConditions(),
        ]);
      const { dailyRatios, revision } = conditions.crowdHistory;
      const forecastKey = `${catalogPayload.etag} ${revision} ${today}`;
      const cacheKey = JSON.stringify([
        forecastKey,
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
      const forecasts = forecastCache.memo(forecastKey, {
        context: {
          parks: catalog.parks,
          dailyRatios,
          today,
          dayCount: OUTLOOK_DAY_COUNT,
        },
      });
      const dates = listDates(startDate, endDate);
      const payload = createPayload({
        parkDays: parks.flatMap(park =>
          dates.map(date =>
            buildParkDayWithCrowd(park, date, conditions, forecasts),
          ),
        ),
      });
      conditions.payloadCache.set(cacheKey, payload);
      return payload;
    },
  };
};
