import { indexRecords } from '../contract/editingRules.js';
import { getOperatingTime, getParkDay } from '../contract/operatingDays.js';
import { addCrowdWords } from './crowdWordService.js';
import { getPark } from './inputService.js';
import { assertOwnsResort } from './keyService.js';
import { addReadings, groupObservations } from './readingService.js';
import { parseWaitBatch, selectObservations } from './waitBatchService.js';

export const createWaitService = ({
  baselineService,
  waitRepository,
  recordRepository,
  clock,
}) => {
  /** Stores all of `readingsByDate` or none. Returns the new words by park id. */
  const saveBatch = async (readingsByDate, index, now) => {
    // Late readings of a day that has ended give no word.
    const listCurrentParkDays = date =>
      Object.keys(readingsByDate[date])
        .filter(parkId => getOperatingTime(index, parkId, now).date === date)
        .map(parkId => getParkDay(index, parkId, date));
    const days = await waitRepository.updateDays(
      Object.keys(readingsByDate),
      (day, date) =>
        addCrowdWords(
          addReadings(day, readingsByDate[date]),
          listCurrentParkDays(date),
        ),
    );
    const crowdWords = {};
    for (const [date, day] of Object.entries(days)) {
      const { baselines, historyVersion } = day;
      const parkDays = listCurrentParkDays(date);
      const completeDay =
        !baselines && parkDays.length > 0
          ? await baselineService.saveBaselines(index, {
              date,
              historyVersion,
              parkDays,
            })
          : day;
      Object.assign(crowdWords, completeDay.crowdWords);
    }
    return crowdWords;
  };

  return {
    /** Stores the waits in an unparsed `body`, and updates their parks' words. */
    async recordBatch(key, body) {
      const waits = parseWaitBatch(body);
      const records = await recordRepository.readRecords();
      waits.forEach(({ parkId }, waitIndex) =>
        assertOwnsResort(
          key,
          getPark(records.parks, parkId, `waits.${waitIndex}.parkId`).resortId,
        ),
      );
      const now = clock.now();
      const index = indexRecords(records);
      const { observations, ignored } = selectObservations(waits, index, now);
      const crowdWords = await saveBatch(
        groupObservations(observations),
        index,
        now,
      );
      return { accepted: observations.length, ignored, crowdWords };
    },
  };
};
