import { getFreshCrowd } from '../contract/parkDays.js';
import { getParkDate } from '../contract/parkTime.js';

/** Chooses among a park's stored words: an editor's for two hours, then the newer. Null if none. */
export const selectCrowdWord = (storedWords, now) => {
  const { editor, computed } = storedWords ?? {};
  if (!editor || !computed) {
    return editor ?? computed ?? null;
  }
  const isEditorWordCurrent =
    editor.date === getParkDate(now) && getFreshCrowd(editor, now);
  return isEditorWordCurrent || editor.updatedAt > computed.updatedAt
    ? editor
    : computed;
};
