import { getFreshCrowd } from '../contract/parkDays.js';
import { toTimestamp } from '../contract/parkTime.js';
import { determineCrowdWord } from './crowdModelService.js';
import { selectOpenReadings } from './readingService.js';

/** Chooses among a park's stored words: an editor's for two hours, then the newer. Null if none. */
export const selectCrowdWord = (storedWords, now) => {
  const { editor, computed } = storedWords ?? {};
  if (!editor || !computed) {
    return editor ?? computed ?? null;
  }
  const isEditorWordCurrent =
    editor.date >= computed.date && getFreshCrowd(editor, now);
  return isEditorWordCurrent || editor.updatedAt > computed.updatedAt
    ? editor
    : computed;
};

/** Returns the word of a park day's `allReadings`, or null with too little to compare. */
const computeCrowdWord = (parkDay, baseline, allReadings) => {
  const readings = selectOpenReadings(parkDay, allReadings);
  if (!baseline || readings.length === 0) {
    return null;
  }
  const { date } = parkDay;
  const latest = readings.reduce((newest, reading) =>
    reading.time > newest.time ? reading : newest,
  );
  const crowd = determineCrowdWord(baseline, readings, latest.hour);
  // A word is as old as its newest reading, so a repeated or late batch does not renew it.
  const updatedAt = new Date(toTimestamp(date, latest.time)).toISOString();
  return crowd && { date, crowd, updatedAt };
};

/** Returns a stored `day` with the `crowdWords` of those `parkDays` that have one. */
export const addCrowdWords = (day, parkDays) => {
  const words = parkDays.map(parkDay => {
    const { parkId } = parkDay;
    return [
      parkId,
      computeCrowdWord(parkDay, day.baselines?.[parkId], day.readings[parkId]),
    ];
  });
  return {
    ...day,
    crowdWords: Object.fromEntries(words.filter(([, word]) => word)),
  };
};
