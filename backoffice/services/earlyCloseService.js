import { addDays } from '../../functions/contract/calendarDates';
import { buildParkDay } from '../../functions/contract/parkDays';
import {
  toClosingMinutes,
  toMinutes,
  toTimestamp,
} from '../../functions/contract/parkTime';
import { getHoursExceptionId } from '../../functions/contract/recordTypes';
import { findMaxBy } from '../../utils/collections';
import { formatDate, formatTime } from '../../utils/dateFormats';

const isEarlierClose = (open, close, otherClose) =>
  toClosingMinutes(open, close) < toClosingMinutes(open, otherClose);

/** The latest of a park day's current, usual and `scheduledClose`. Any close before it is early. */
export const getLatestClose = (
  { open, close, usualClose },
  scheduledClose = close,
) =>
  findMaxBy([close, usualClose, scheduledClose], time =>
    toClosingMinutes(open, time),
  );

/** The whole hours, as `HH:MM`, after `open` and before `latestClose`. */
export const listEarlyCloseTimes = (open, latestClose) => {
  const firstHour = Math.floor(toMinutes(open) / 60) + 1;
  const endHour = Math.ceil(toClosingMinutes(open, latestClose) / 60);
  return Array.from(
    { length: endHour - firstHour },
    (_, offset) => `${String((firstHour + offset) % 24).padStart(2, '0')}:00`,
  );
};

/** Returns a message unless `time` is after `open` and before `latestClose`. */
export const validateEarlyClose = (open, latestClose, time) =>
  isEarlierClose(open, time, latestClose)
    ? null
    : `Enter a time between ${formatTime(open)} and ${formatTime(latestClose)}. Check AM and PM.`;

export const hasClosePassed = ({ date, open, close }, now) =>
  toTimestamp(close <= open ? addDays(date, 1) : date, close) <= now;

/** The fields that close a day at `close`. They keep the later close of its `exception`, so that it can be restored. */
export const buildEarlyCloseFields = (open, close, exception = {}) => {
  const scheduledClose = exception.scheduledClose ?? exception.close;
  const isCutShort =
    scheduledClose && isEarlierClose(open, close, scheduledClose);
  return { close, scheduledClose: isCutShort ? scheduledClose : undefined };
};

export const buildPastQuestion = ({ date, close }, today) => ({
  id: 'isPastIntended',
  title: date < today ? 'That day has passed' : 'That time has passed',
  message:
    date < today
      ? `Today is ${formatDate(today)}. Check the date and its year.`
      : `It is already past ${formatTime(close)} in Florida, so the app will show the park as closed.`,
  choices: [{ label: 'Save anyway', value: true }],
});

const buildEarlyCloseQuestion = scheduledClose => ({
  id: 'isEarlyClose',
  title: 'Is this an early close?',
  message: `This day was published until ${formatTime(scheduledClose)}. An early close gives passholders a badge and an alert. A correction doesn’t.`,
  choices: [
    { label: 'Early close', value: true },
    { label: 'Correction', value: false },
  ],
});

/** Returns { changes } for a park day's `change`, or the next { question } that `answers` lacks. */
export const completeHoursChange = ({ index, now, today }, change, answers) => {
  const { parkId, date } = change.record;
  const park = index.parks.get(parkId);
  const stored = index.hoursExceptions.get(getHoursExceptionId(change.record));
  const record = { ...change.record, scheduledClose: undefined };
  const parkDay = buildParkDay(park, date, record);
  const buildResult = fields => ({
    changes: [{ ...change, record: { ...record, ...fields } }],
  });

  const isPast = parkDay.closed ? date < today : hasClosePassed(parkDay, now);
  const isNewClose =
    !stored || parkDay.close !== buildParkDay(park, date, stored).close;
  if (isPast && isNewClose && !answers.isPastIntended) {
    return { question: buildPastQuestion(parkDay, today) };
  }
  if (parkDay.closed) {
    return buildResult();
  }

  const earlyCloseFields = buildEarlyCloseFields(
    parkDay.open,
    parkDay.close,
    stored,
  );
  if (!earlyCloseFields.scheduledClose) {
    return buildResult();
  }
  // A close before the usual one is early whatever the answer.
  if (!isNewClose || parkDay.earlyClose || answers.isEarlyClose) {
    return buildResult(earlyCloseFields);
  }
  return isPast || answers.isEarlyClose === false
    ? buildResult()
    : { question: buildEarlyCloseQuestion(earlyCloseFields.scheduledClose) };
};
