import {
  assertFitsDocument,
  compressJson,
  decompressJson,
  TRANSACTION_OPTIONS,
} from './sharedDocuments.js';

const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );

const decodeDay = document => {
  const {
    readings = {},
    baselines,
    historyVersion = 0,
  } = document.data() ?? {};
  return {
    readings: mapValues(readings, decompressJson),
    baselines: baselines && decompressJson(baselines),
    historyVersion,
  };
};

const encodeDay = (date, day) => {
  const readings = mapValues(day.readings, compressJson);
  const baselines = compressJson(day.baselines ?? null);
  assertFitsDocument(
    [...Object.values(readings), baselines],
    `The waits of ${date}`,
  );
  return { date, readings, baselines, historyVersion: day.historyVersion };
};

/**
 * Stores one document a date, so that a batch costs one read whatever its parks
 * and rides. A day is { readings, baselines?, historyVersion }: the first two are
 * keyed by park id, and the last counts the loads of history on that date.
 */
export const createWaitRepository = (firestore, crowdRepository) => {
  const days = firestore.collection('waitDays');

  return {
    /**
     * Atomically stores the day that `update(day, date)` returns for each of `dates`,
     * and its optional `crowdWords` and `dailyRatios`. Returns { [date]: day }.
     */
    updateDays(dates, update) {
      return firestore.runTransaction(async transaction => {
        const updatedDays = {};
        // A fixed order of locks keeps concurrent batches from deadlocking.
        for (const date of [...dates].sort()) {
          const document = await transaction.get(days.doc(date));
          updatedDays[date] = update(decodeDay(document), date);
        }
        for (const [date, day] of Object.entries(updatedDays)) {
          transaction.set(days.doc(date), encodeDay(date, day));
          crowdRepository.saveComputedWords(transaction, day.crowdWords ?? {});
          if (day.dailyRatios) {
            crowdRepository.saveDailyRatios(transaction, day.dailyRatios);
          }
        }
        return updatedDays;
      }, TRANSACTION_OPTIONS);
    },

    /**
     * Returns { [parkId]: summarize(parkId, days) } for the dates from `startDate` until,
     * but not including, `endDate`. Only one park is decompressed at a time.
     */
    async summarizeHistory(startDate, endDate, summarize) {
      const { docs } = await days
        .where('date', '>=', startDate)
        .where('date', '<', endDate)
        .select('date', 'readings')
        .get();
      const storedDays = docs.map(document => document.data());
      const parkIds = new Set(
        storedDays.flatMap(({ readings }) => Object.keys(readings)),
      );
      const listParkDays = parkId =>
        storedDays
          .filter(({ readings }) => readings[parkId])
          .map(({ date, readings }) => ({
            date,
            readings: decompressJson(readings[parkId]),
          }));
      return Object.fromEntries(
        [...parkIds].map(parkId => [
          parkId,
          summarize(parkId, listParkDays(parkId)),
        ]),
      );
    },
  };
};
