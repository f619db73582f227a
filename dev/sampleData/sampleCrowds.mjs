import { CROWD_WORDS } from '../../functions/contract/catalogSchemas.js';
import { MINUTE_MS } from '../../functions/contract/calendarDates.js';
import { getOperatingTime } from '../../functions/contract/operatingDays.js';
import { getFreshCrowd } from '../../functions/contract/parkDays.js';

export const SAMPLE_AUTHOR = 'Sample data';
export const CROWD_REFRESH_MS = 10 * MINUTE_MS;

/**
 * Returns the editor's words that keep every badge showing until the next refresh:
 * one for each park without a current word, and null where waits have taken over.
 */
export const buildSampleCrowdWords = (index, storedWords, now) =>
  Object.fromEntries(
    [...index.parks.keys()].flatMap((id, parkIndex) => {
      const { date } = getOperatingTime(index, id, now);
      const isCurrent = word =>
        word?.date === date && getFreshCrowd(word, now + CROWD_REFRESH_MS);
      const { editor, computed } = storedWords[id] ?? {};
      if (isCurrent(editor) && editor.changedBy !== SAMPLE_AUTHOR) {
        return [];
      }
      const word = {
        date,
        crowd: CROWD_WORDS[parkIndex % CROWD_WORDS.length],
        updatedAt: new Date(now).toISOString(),
        changedBy: SAMPLE_AUTHOR,
      };
      return [[id, isCurrent(computed) ? null : word]];
    }),
  );
