import {
  addDays,
  getMonthEnd,
  listDates,
} from '../../functions/contract/calendarDates';
import { CROWD_WORDS } from '../../functions/contract/catalogSchemas';
import { listUnique, sortBy } from '../../utils/collections';
import {
  isBlockedOut,
  listHeldParks,
  listPersonAdmissions,
  mayEnter,
} from './admissionService';
import { listEventsInRange } from './eventService';
import { findSchedule } from './parkDayService';

// An event with more dates than this in a month is marked only on its opening day.
const MAX_MARKED_DATES = 4;

/** The middle outlook of the parks that have one, or undefined. */
const getTypicalOutlook = (parkDays, parkIds, date) => {
  const outlooks = parkIds
    .map(parkId => findSchedule(parkDays, parkId, date)?.outlook)
    .filter(Boolean);
  return sortBy(outlooks, outlook => CROWD_WORDS.indexOf(outlook))[
    Math.floor(outlooks.length / 2)
  ];
};

const describeAccess = admissions => {
  const blockedOutAdmissions = admissions.filter(isBlockedOut);
  return {
    blockedHolders: listUnique(
      blockedOutAdmissions.map(({ holder }) => holder),
    ),
    isFullyBlocked:
      blockedOutAdmissions.length > 0 && !admissions.some(mayEnter),
    unpublishedHolders: admissions
      .filter(({ status }) => status === 'unpublished')
      .map(({ holder }) => holder),
  };
};

/**
 * `days` maps each date to its facts. `timeline` lists the month's events: those that start
 * in it, then those that continue from an earlier month.
 */
export const buildCalendarMonth = (
  context,
  { parkIds, holderIds },
  monthStart,
) => {
  const { catalog, parkDays, plannedVisits, today } = context;
  const monthEnd = getMonthEnd(monthStart);
  const heldParkIds = listHeldParks(context)
    .map(park => park.id)
    .filter(id => parkIds.includes(id));
  const days = {};
  listDates(monthStart, monthEnd).forEach(date => {
    const admissions = heldParkIds
      .flatMap(parkId => listPersonAdmissions(context, parkId, date))
      .filter(({ holder }) => holderIds.includes(holder.id));
    days[date] = {
      ...describeAccess(admissions),
      outlook:
        date >= today ? getTypicalOutlook(parkDays, parkIds, date) : undefined,
      isClosed: parkIds.every(
        parkId => findSchedule(parkDays, parkId, date)?.closed,
      ),
      isPlanned: plannedVisits.some(plannedVisit => plannedVisit.date === date),
      markedEvents: [],
    };
  });

  const occurrences = listEventsInRange(catalog, parkIds, monthStart, monthEnd);
  occurrences.forEach(({ event, dates }) => {
    const isSparse =
      dates.length <= MAX_MARKED_DATES &&
      !event.dates.includes(addDays(monthStart, -1)) &&
      !event.dates.includes(addDays(monthEnd, 1));
    dates
      .filter(
        date =>
          isSparse ||
          event.dates.length <= MAX_MARKED_DATES ||
          date === event.dates[0],
      )
      .forEach(date => days[date].markedEvents.push(event));
  });
  return {
    days,
    timeline: sortBy(
      occurrences.map(({ event }) => ({
        event,
        startDate: event.dates[0] < monthStart ? null : event.dates[0],
      })),
      ({ startDate }) => !startDate,
    ),
    unpublishedHolders: listUnique(
      Object.values(days).flatMap(day => day.unpublishedHolders),
    ),
  };
};
