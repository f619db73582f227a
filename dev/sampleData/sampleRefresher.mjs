import { indexRecords } from '../../functions/contract/editingRules.js';
import { getParkDate } from '../../functions/contract/parkTime.js';
import {
  buildSampleCrowdWords,
  CROWD_REFRESH_MS,
  SAMPLE_AUTHOR,
} from './sampleCrowds.mjs';
import { buildSampleRecords } from './sampleRecords.mjs';
import { buildSampleHistory, buildSampleWaits } from './sampleWaits.mjs';

/**
 * Returns a function that brings the sample data up to date. It is cheap to poll:
 * records are reset only by the first call, and the first of each later Florida date.
 */
export const createSampleRefresher = (
  { publishingService, waitHistoryService, recordRepository, crowdRepository },
  postWaits,
  clock = Date,
) => {
  let refreshedAt = null;

  return async () => {
    const now = clock.now();
    const today = getParkDate(now);
    const isNewDate =
      refreshedAt === null || today !== getParkDate(refreshedAt);
    if (!isNewDate && now - refreshedAt < CROWD_REFRESH_MS) {
      return;
    }
    const records = await recordRepository.readRecords();
    const { parks } = records;
    if (isNewDate) {
      await publishingService.saveRecords(SAMPLE_AUTHOR, currentRecords =>
        buildSampleRecords(currentRecords, today),
      );
      await waitHistoryService.loadHistory(onRows =>
        onRows(buildSampleHistory(parks, today)),
      );
    }
    await postWaits(buildSampleWaits(parks, now));
    await crowdRepository.saveEditorWords(
      buildSampleCrowdWords(
        indexRecords(records),
        await crowdRepository.readCrowdWords(),
        now,
      ),
    );
    refreshedAt = now;
  };
};
