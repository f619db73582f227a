import { CROWD_WORDS } from '../../functions/contract/catalogSchemas.js';
import { getParkDate } from '../../functions/contract/parkTime.js';

/** Assigns the crowd words to `parks` in rotation, as determined at `now`. */
export const buildSampleCrowdWords = (parks, now) =>
  Object.fromEntries(
    parks.map(({ id }, index) => [
      id,
      {
        date: getParkDate(now),
        crowd: CROWD_WORDS[index % CROWD_WORDS.length],
        updatedAt: new Date(now).toISOString(),
      },
    ]),
  );
