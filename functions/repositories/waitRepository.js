import { FieldValue } from 'firebase-admin/firestore';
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
  const { readings = {}, baselines } = document.data() ?? {};
  return {
    readings: mapValues(readings, decompressJson),
    baselines: baselines && decompressJson(baselines),
  };
};

const encodeDay = (date, day) => {
  const readings = mapValues(day.readings, compressJson);
  const baselines = compressJson(day.baselines ?? null);
  assertFitsDocument(
    [...Object.values(readings), baselines],
    `The waits of ${date}`,
  );
  return { date, readings, baselines };
};

/**
 * Stores one document a date, so that a batch costs one read whatever its parks
 * and rides. A day is { readings, baselines? }, each keyed by park id.
 */
export const createWaitRepository = (firestore, crowdRepository) => {
  const days = firestore.collection('waitDays');

  return {
    /** Stores the { readings, baselines?, crowdWords? } that `update(day)` returns, atomically. */
    updateDay(date, update) {
      return firestore.runTransaction(async transaction => {
        const day = await update(
          decodeDay(await transaction.get(days.doc(date))),
        );
        transaction.set(days.doc(date), encodeDay(date, day));
        if (day.crowdWords) {
          crowdRepository.saveComputedWords(transaction, day.crowdWords);
        }
        return day;
      }, TRANSACTION_OPTIONS);
    },

    /**
     * Returns { [parkId]: summarize(parkDays) } for the dates from `startDate` until,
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
        [...parkIds].map(parkId => [parkId, summarize(listParkDays(parkId))]),
      );
    },

    async clearBaselines(date) {
      await days
        .doc(date)
        .set({ baselines: FieldValue.delete() }, { merge: true });
    },
  };
};
