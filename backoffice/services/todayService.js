import { addDays } from '../../functions/contract/calendarDates';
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
import { getLatestClose, hasClosePassed } from './earlyCloseService';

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

/**
 * Yesterday until the park's latest close of that day, and then today. An early
 * close does not move the date, so that it can still be taken back.
 */
const getShownDate = ({ index, now, today }, park) => {
  const yesterday = addDays(today, -1);
  const exception = getException(index, park.id, yesterday);
  const parkDay = buildParkDay(park, yesterday, exception);
  if (parkDay.closed) {
    return today;
  }
  const close = getLatestClose(parkDay, exception?.scheduledClose);
  return hasClosePassed({ ...parkDay, close }, now) ? today : yesterday;
};

const buildParkStatus = (workspace, park) => {
  const { index, crowdWords, now, today } = workspace;
  const date = getShownDate(workspace, park);
  const exception = getException(index, park.id, date);
  const parkDay = buildParkDay(park, date, exception);
  const operatingTime = getOperatingTime(index, park.id, now);
  const latestWord = crowdWords[park.id];
  const word = latestWord?.date === operatingTime.date ? latestWord : null;
  const crowd = word && getFreshCrowd(word, now);
  return {
    park,
    parkDay,
    exception,
    crowd,
    isOvernight: date !== today,
    isOpenNow: isOpenAt(
      getParkDay(index, park.id, operatingTime.date),
      operatingTime.time,
    ),
    isEditorWord: Boolean(crowd && word.changedBy),
    canReopen:
      parkDay.closed &&
      !buildParkDay(park, date, { ...exception, closed: false }).closed,
    wordDetail: describeWord(word, now),
  };
};

/** The current hours and crowd word of each park that is not retired. */
export const listParkStatuses = workspace =>
  [...workspace.index.parks.values()]
    .filter(({ retired }) => !retired)
    .map(park => buildParkStatus(workspace, park));

/** Sets `fields` on a park day's hours. Returns { changes } or { fieldErrors }. */
export const buildParkDayChanges = (index, { parkId, date }, fields) =>
  validateChanges(index, [
    buildChange('hoursExceptions', getException(index, parkId, date), {
      parkId,
      date,
      ...fields,
    }),
  ]);
