import { MINUTE_MS } from '../../functions/contract/calendarDates.js';
import { getParkDate } from '../../functions/contract/parkTime.js';
import { buildSampleCrowdWords } from './sampleCrowds.mjs';
import { buildSampleRecords } from './sampleRecords.mjs';

const SAMPLE_AUTHOR = 'Sample data';
const CROWD_REFRESH_MS = 10 * MINUTE_MS;

/**
 * Returns a function that brings the sample data up to date. It is cheap to poll:
 * records are written once per Florida date, so edits made that day survive.
 */
export const createSampleRefresher = (
  { publishingService, recordRepository, crowdRepository },
  clock = Date,
) => {
  let refreshedAt = null;

  return async () => {
    const now = clock.now();
    const today = getParkDate(now);
    const isNewDate =
      refreshedAt === null || today !== getParkDate(refreshedAt);
    if (isNewDate) {
      await publishingService.saveRecords(SAMPLE_AUTHOR, currentRecords =>
        buildSampleRecords(currentRecords, today),
      );
    }
    if (isNewDate || now - refreshedAt >= CROWD_REFRESH_MS) {
      const { records } = await recordRepository.readSnapshot('catalog');
      await crowdRepository.saveCrowdWords(
        buildSampleCrowdWords(records.parks, now),
      );
      refreshedAt = now;
    }
  };
};
