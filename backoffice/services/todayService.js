import {
  getOperatingTime,
  getParkDay,
} from '../../functions/contract/operatingDays';
import {
  buildParkDay,
  getFreshCrowd,
  isOpenAt,
} from '../../functions/contract/parkDays';
import { getHoursExceptionId } from '../../functions/contract/recordTypes';
import { formatAge } from '../../utils/dateFormats';
import { buildChange, validateChanges } from './changeService';

export const CROWD_LABELS = {
  quiet: 'Quiet',
  normal: 'Normal',
  packed: 'Packed',
};

const getException = (index, parkId, date) =>
  index.hoursExceptions.get(getHoursExceptionId({ parkId, date }));

const describeWord = (word, now) => {
  if (!word) {
    return 'No crowd word today';
  }
  const age = formatAge(now - Date.parse(word.updatedAt));
  if (!getFreshCrowd(word, now)) {
    return `The last crowd word, from ${age}, has expired`;
  }
  return word.changedBy
    ? `Set by ${word.changedBy}, ${age}`
    : `From wait times, ${age}`;
};

/** Today's hours and crowd word of each park that is not retired. */
export const listParkStatuses = ({ index, crowdWords, now, today }) =>
  [...index.parks.values()]
    .filter(({ retired }) => !retired)
    .map(park => {
      const exception = getException(index, park.id, today);
      const parkDay = buildParkDay(park, today, exception);
      const { date, time } = getOperatingTime(index, park.id, now);
      const word =
        crowdWords[park.id]?.date === date ? crowdWords[park.id] : null;
      const crowd = word && getFreshCrowd(word, now);
      return {
        park,
        parkDay,
        exception,
        crowd,
        isOpenNow: isOpenAt(getParkDay(index, park.id, date), time),
        isEditorWord: Boolean(crowd && word.changedBy),
        canReopen:
          parkDay.closed &&
          !buildParkDay(park, today, { ...exception, closed: false }).closed,
        wordDetail: describeWord(word, now),
      };
    });

/** Sets `fields` on the park's hours today. Returns { changes } or { fieldErrors }. */
export const buildTodayChanges = ({ index, today }, parkId, fields) =>
  validateChanges(index, [
    buildChange('hoursExceptions', getException(index, parkId, today), {
      parkId,
      date: today,
      ...fields,
    }),
  ]);
