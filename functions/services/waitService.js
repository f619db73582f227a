import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { addDays, MINUTE_MS } from '../contract/calendarDates.js';
import { createTextSchema, IdSchema } from '../contract/fieldSchemas.js';
import { buildParkDay, isOpenAt } from '../contract/parkDays.js';
import { matchParkId } from '../contract/parkNames.js';
import { getParkDate, getParkTime, toTimestamp } from '../contract/parkTime.js';
import { getHoursExceptionId } from '../contract/recordTypes.js';
import { indexRecords } from '../contract/editingRules.js';
import {
  buildBaseline,
  determineCrowdWord,
  HISTORY_DAY_COUNT,
} from './crowdModelService.js';
import { getPark, parseInput } from './inputService.js';
import { assertOwnsResort } from './keyService.js';
import {
  groupObservations,
  isRideOperating,
  MAX_RIDE_NAME_LENGTH,
  mergeDay,
} from './readingService.js';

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

/** Splits posted `waits` into usable observations and counts of the ignored ones. */
const selectObservations = (waits, index, now) => {
  const earliestTime = toTimestamp(addDays(getParkDate(now), -1), '00:00');
  const inRange = waits.filter(
    ({ time }) => time >= earliestTime && time <= now + CLOCK_SKEW_MS,
  );
  const operating = inRange.filter(isRideOperating);
  const observations = operating
    .map(wait => {
      const timestamp = Math.min(wait.time, now);
      return {
        ...wait,
        date: getParkDate(timestamp),
        time: getParkTime(timestamp),
      };
    })
    .filter(({ parkId, date, time }) => {
      const exception = index.hoursExceptions.get(
        getHoursExceptionId({ parkId, date }),
      );
      return isOpenAt(
        buildParkDay(index.parks.get(parkId), date, exception),
        time,
      );
    });
  const ignored = {
    outOfRange: waits.length - inRange.length,
    rideClosed: inRange.length - operating.length,
    parkClosed: operating.length - observations.length,
  };
  return { observations, ignored };
};

// A word is as old as its newest reading, so a repeated or late batch does not renew it.
const computeWord = (baseline, readings, date) => {
  const latest = readings.reduce((newest, reading) =>
    reading.time > newest.time ? reading : newest,
  );
  const crowd = baseline && determineCrowdWord(baseline, readings, latest.hour);
  return (
    crowd && {
      date,
      crowd,
      updatedAt: new Date(toTimestamp(date, latest.time)).toISOString(),
    }
  );
};

const addReadings = (day, newReadings) => ({
  ...day,
  readings: mergeDay(day.readings, newReadings),
});

/** Returns `day` with the `crowdWords` of those `parkIds` that have one. */
const addCrowdWords = (day, date, parkIds) => {
  const words = parkIds.map(parkId => [
    parkId,
    computeWord(day.baselines?.[parkId], day.readings[parkId], date),
  ]);
  return {
    ...day,
    crowdWords: Object.fromEntries(words.filter(([, word]) => word)),
  };
};

export const createWaitService = ({
  waitRepository,
  recordRepository,
  clock,
}) => {
  // Summarizes outside the transaction, whose locks Firestore releases after 20 s.
  const saveBaselines = async (date, historyVersion, parkIds) => {
    const baselines = await waitRepository.summarizeHistory(
      addDays(date, -HISTORY_DAY_COUNT),
      date,
      parkDays => buildBaseline(parkDays, date),
    );
    // Where history was loaded meanwhile, the next batch summarizes it again.
    const days = await waitRepository.updateDays([date], day =>
      day.historyVersion === historyVersion
        ? addCrowdWords({ ...day, baselines }, date, parkIds)
        : day,
    );
    return days[date];
  };

  /** Stores all of `readingsByDate` or none. Returns the words of the parks with readings `today`. */
  const saveBatch = async (readingsByDate, today) => {
    const parkIds = Object.keys(readingsByDate[today] ?? {});
    const days = await waitRepository.updateDays(
      Object.keys(readingsByDate),
      (storedDay, date) => {
        const day = addReadings(storedDay, readingsByDate[date]);
        return date === today ? addCrowdWords(day, date, parkIds) : day;
      },
    );
    const needsBaselines = days[today] && !days[today].baselines;
    const currentDay = needsBaselines
      ? await saveBaselines(today, days[today].historyVersion, parkIds)
      : days[today];
    return currentDay?.crowdWords ?? {};
  };

  const matchParkIds = async parkNames => {
    const { parks } = await recordRepository.readRecords();
    const parkIds = new Map(
      [...new Set(parkNames)].map(name => [name, matchParkId(parks, name)]),
    );
    const unknownNames = [...parkIds.keys()].filter(name => !parkIds.get(name));
    if (unknownNames.length > 0) {
      throw new Error(
        `No single park has the id, name or alias "${unknownNames.join('", "')}". Add each to a park's "Other names" in the back office.`,
      );
    }
    return parkIds;
  };

  return {
    /** Stores the waits in an unparsed `body`, and updates their parks' words. */
    async recordBatch(key, body) {
      const { waits } = parseInput(BatchSchema, body, 'invalid_body');
      const records = await recordRepository.readRecords();
      waits.forEach(({ parkId }, waitIndex) =>
        assertOwnsResort(
          key,
          getPark(records.parks, parkId, `waits.${waitIndex}.parkId`).resortId,
        ),
      );
      const now = clock.now();
      const { observations, ignored } = selectObservations(
        waits,
        indexRecords(records),
        now,
      );
      const crowdWords = await saveBatch(
        groupObservations(observations),
        getParkDate(now),
      );
      return { accepted: observations.length, ignored, crowdWords };
    },

    /** Stores the `rows` of readWaitsCsv that are from before today. Returns { rowCount, dates }. */
    async loadHistory(rows) {
      const today = getParkDate(clock.now());
      const parkIds = await matchParkIds(rows.map(({ park }) => park));
      const observations = rows
        .filter(row => row.date < today && isRideOperating(row))
        .map(row => ({ ...row, parkId: parkIds.get(row.park) }));
      const readingsByDate = groupObservations(observations);
      for (const [date, readings] of Object.entries(readingsByDate)) {
        await waitRepository.updateDays([date], day =>
          addReadings(day, readings),
        );
      }
      await waitRepository.clearBaselines(today);
      return {
        rowCount: observations.length,
        dates: Object.keys(readingsByDate).sort(),
      };
    },
  };
};
