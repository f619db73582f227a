import { addDays } from '../../functions/contract/calendarDates';
import { getFreshCrowd } from '../../functions/contract/parkDays';
import { groupBy, listUnique } from '../../utils/collections';
import { formatHours, formatTime } from '../../utils/dateFormats';
import { formatList } from '../../utils/text';
import { listAdmissionBadges } from './admissionPresenter';
import { listPersonAdmissions } from './admissionService';
import { listEventsOnDate } from './eventService';
import {
  findOvernightDay,
  getClosingTimestamp,
  resolveParkDay,
} from './parkDayService';

const CROWD_LABELS = { quiet: 'Quiet', normal: 'Normal', packed: 'Packed' };

const CROWD_UNAVAILABLE_BADGE = {
  label: 'Crowd unavailable',
  tone: 'neutral',
  icon: 'people-outline',
};

export const formatOutlook = outlook => `Likely ${outlook}`;

const describeHours = parkDay => {
  if (parkDay.closed) {
    return parkDay.isEstimate ? 'Usually closed' : 'Closed';
  }
  return parkDay.isEstimate
    ? `Usually ${formatHours(parkDay)}`
    : formatHours(parkDay);
};

const listEarlyCloseBadges = ({ earlyClose, close }) =>
  earlyClose
    ? [
        {
          label: `Closes early at ${formatTime(close)}`,
          tone: 'warning',
          icon: 'alarm-outline',
        },
      ]
    : [];

/**
 * @typedef {object} ParkDayRow One park on one date, as ParkDaySummary shows it.
 * @property {object} park
 * @property {string} date
 * @property {string} hours
 * @property {string[]} details
 * @property {object[]} badges
 * @property {object} [crowdBadge] The live word.
 * @property {string} [outlook]
 * @property {boolean} isClosed
 */

/** @returns {ParkDayRow} for `admissions`, or else for everyone who counts at the resort. */
export const describeParkDay = (
  context,
  park,
  date,
  admissions = listPersonAdmissions(context, park.id, date),
) => {
  const parkDay = resolveParkDay(context.parkDays, park, date);
  // An evening event can run at a park that is shut by day.
  const openAdmissions = admissions.filter(
    ({ isEvent }) => !parkDay.closed || isEvent,
  );
  return {
    park,
    date,
    hours: describeHours(parkDay),
    details: listEventsOnDate(context.catalog, [park.id], date)
      .filter(event => event.open && event.close)
      .map(event => `${event.name}: ${formatHours(event)}`),
    badges: [
      ...listAdmissionBadges(openAdmissions, {
        isNamed:
          openAdmissions.some(({ isEvent }) => isEvent) &&
          openAdmissions.length < context.holders.length,
      }),
      ...listEarlyCloseBadges(parkDay),
    ],
    outlook: parkDay.closed ? undefined : parkDay.outlook,
    isClosed: parkDay.closed,
  };
};

const listOvernightEventDetails = ({ catalog, today }, park, now) => {
  const date = addDays(today, -1);
  return listEventsOnDate(catalog, [park.id], date)
    .filter(
      event =>
        event.open &&
        event.close &&
        now < getClosingTimestamp({ ...event, date }),
    )
    .map(event => `${event.name}: on now, until ${formatTime(event.close)}`);
};

/** As describeParkDay for today, with the live word or, where that is unavailable, the outlook. */
export const describeParkNow = (context, park, now, admissions) => {
  const dayRow = describeParkDay(context, park, context.today, admissions);
  const row = {
    ...dayRow,
    details: [
      ...listOvernightEventDetails(context, park, now),
      ...dayRow.details,
    ],
  };
  const overnightDay = findOvernightDay(context, park, now);
  const liveDay =
    overnightDay ?? resolveParkDay(context.parkDays, park, context.today);
  if (liveDay.closed) {
    return row;
  }
  const hours = overnightDay
    ? `Open until ${formatTime(overnightDay.close)} · Then ${row.hours}`
    : row.hours;
  const crowd = getFreshCrowd(liveDay, now);
  if (!crowd) {
    return { ...row, hours, badges: [...row.badges, CROWD_UNAVAILABLE_BADGE] };
  }
  const crowdBadge = {
    label: CROWD_LABELS[crowd],
    tone: crowd,
    icon: 'people',
    isFilled: true,
  };
  return { ...row, hours, crowdBadge, outlook: undefined };
};

/** Moves the badges that every open row has to `sharedBadges`. Everyone's blockout stays on its park's row. */
const extractSharedBadges = rows => {
  const openRows = rows.filter(row => !row.isClosed);
  const isShared = ({ label, tone, hasNames }) =>
    openRows.length > 1 &&
    (tone !== 'error' || hasNames) &&
    openRows.every(row => row.badges.some(badge => badge.label === label));
  return {
    sharedBadges: openRows[0]?.badges.filter(isShared) ?? [],
    rows: rows.map(row => ({
      ...row,
      badges: row.badges.filter(badge => !isShared(badge)),
    })),
  };
};

/** One { resortName, sharedBadges, rows } for each resort among `rows`. */
export const groupRowsByResort = (catalog, rows) =>
  [...groupBy(rows, row => row.park.resortId)].map(
    ([resortId, resortRows]) => ({
      resortId,
      resortName: catalog.resorts[resortId]?.name ?? 'Other parks',
      ...extractSharedBadges(resortRows),
    }),
  );

/** Names the sources of the crowd levels behind the outlook of `parks`. Empty where none has one. */
export const formatOutlookCredit = parks => {
  const sources = listUnique(parks.flatMap(park => park.levelsCredit ?? []));
  return sources.length > 0
    ? `Typical crowds from ${formatList(sources)}.`
    : '';
};
