import { indexRecords } from '../contract/editingRules.js';
import { toOperatingTime } from '../contract/operatingDays.js';
import { matchParkId } from '../contract/parkNames.js';
import { getParkDate } from '../contract/parkTime.js';
import {
  addReadings,
  groupObservations,
  isRideOperating,
} from './readingService.js';

// Matches each distinct name once.
const createParkMatcher = parks => {
  const parkIdsByName = new Map();
  return {
    findParkId(name) {
      if (!parkIdsByName.has(name)) {
        parkIdsByName.set(name, matchParkId(parks, name));
      }
      return parkIdsByName.get(name);
    },

    assertAllMatched() {
      const unknownNames = [...parkIdsByName.keys()].filter(
        name => !parkIdsByName.get(name),
      );
      if (unknownNames.length > 0) {
        throw new Error(
          `No single park has the id, name or alias "${unknownNames.join('", "')}". Add each to a park's "Other names" in the back office.`,
        );
      }
    },
  };
};

/** Streams the usable rows to `onObservations`, and returns { rowCount, skippedRowCount }. */
const readObservations = async (readRows, { index, today }, onObservations) => {
  const { findParkId, assertAllMatched } = createParkMatcher([
    ...index.parks.values(),
  ]);
  const counts = { rowCount: 0, skippedRowCount: 0 };
  await readRows(rows => {
    const observations = rows
      .filter(
        row => findParkId(row.park) && row.date < today && isRideOperating(row),
      )
      .map(({ park, ride, date, time, minutes }) => {
        const parkId = findParkId(park);
        return {
          parkId,
          ride,
          minutes,
          ...toOperatingTime(index, { parkId, date, time }),
        };
      });
    counts.rowCount += observations.length;
    counts.skippedRowCount += rows.length - observations.length;
    onObservations(observations);
  });
  assertAllMatched();
  return counts;
};

export const createWaitHistoryService = ({
  baselineService,
  waitRepository,
  recordRepository,
  partitionRepository,
  clock,
}) => {
  const savePartitions = async (partitions, onProgress) => {
    const dates = partitions.listDates();
    for (const [dateIndex, date] of dates.entries()) {
      onProgress?.(`Saving day ${dateIndex + 1} of ${dates.length}…`);
      const readings = groupObservations(partitions.readRows(date))[date];
      await waitRepository.updateDays([date], day =>
        addReadings(day, readings),
      );
    }
    return dates;
  };

  return {
    /**
     * Stores those rows from before today that `readRows(onRows)` streams in the form
     * of readWaitsCsv, or none if reading fails. Returns { rowCount, skippedRowCount, dates }.
     */
    async loadHistory(readRows, onProgress) {
      const today = getParkDate(clock.now());
      const index = indexRecords(await recordRepository.readRecords());
      return partitionRepository.runWithDatePartitions(async partitions => {
        const counts = await readObservations(
          readRows,
          { index, today },
          partitions.addRows,
        );
        const dates = await savePartitions(partitions, onProgress);
        await baselineService.rebuildBaselines(index, today);
        return { ...counts, dates };
      });
    },
  };
};
