import {
  addDays,
  getMonthEnd,
  listDates,
} from '../../functions/contract/calendarDates';
import { listUnique } from '../../utils/collections';
import { coversPark, listParks } from '../catalog/catalogService';
import { getPassName } from '../records/ledgerService';
import { getAdmission, isRestricted, listAdmissions } from './admissionService';
import { listEventsInRange } from './eventService';

// An event this short gets its own mark on the grid.
const MAX_SHORT_EVENT_DAYS = 3;

/** 'all' where no pass gets into any of the parks, 'some' where only part is restricted, else null. */
const getBlockoutExtent = (catalog, passes, parkIds, date) => {
  if (!passes.some(pass => catalog.blockouts[pass.tierId]?.[date])) {
    return null;
  }
  const admissions = parkIds.flatMap(parkId =>
    listAdmissions(catalog, passes, parkId, date),
  );
  if (!admissions.some(isRestricted)) {
    return null;
  }
  return admissions.every(({ status }) =>
    ['blocked', 'notValid'].includes(status),
  )
    ? 'all'
    : 'some';
};

const hasUnpublishedBlockouts = (catalog, pass, parkIds, dates) => {
  const coveredParkId = parkIds.find(parkId =>
    coversPark(catalog, pass.tierId, parkId),
  );
  return dates.some(
    date =>
      getAdmission(catalog, pass, coveredParkId, date).status === 'unpublished',
  );
};

/**
 * `days` maps each date to its marks. `timeline` lists the month's events: those
 * that start in it, then those that continue from an earlier month.
 */
export const buildCalendarMonth = (
  { catalog, passes },
  parkIds,
  monthStart,
) => {
  const monthEnd = getMonthEnd(monthStart);
  const occurrences = listEventsInRange(catalog, parkIds, monthStart, monthEnd);
  const days = Object.fromEntries(
    listDates(monthStart, monthEnd).map(date => [
      date,
      {
        eventCount: 0,
        eventKinds: new Set(),
        hasShortEvent: false,
        blockoutExtent: getBlockoutExtent(catalog, passes, parkIds, date),
      },
    ]),
  );
  occurrences.forEach(({ event, dates }) => {
    const isShort =
      event.dates.at(-1) < addDays(event.dates[0], MAX_SHORT_EVENT_DAYS);
    dates.forEach(date => {
      days[date].eventCount += 1;
      days[date].eventKinds.add(event.kind);
      days[date].hasShortEvent ||= isShort;
    });
  });
  const timeline = occurrences
    .map(({ event }) => ({
      event,
      startDate: event.dates[0] < monthStart ? null : event.dates[0],
    }))
    .sort(
      (first, second) => Number(!first.startDate) - Number(!second.startDate),
    );
  const unpublishedPassNames = listUnique(
    passes
      .filter(pass =>
        hasUnpublishedBlockouts(catalog, pass, parkIds, Object.keys(days)),
      )
      .map(getPassName),
  );
  return { days, timeline, unpublishedPassNames };
};

/** The park filter's options, each with its `parkIds`. The first is the default. */
export const listParkFilters = (catalog, userParks) => {
  const allParks = listUnique([...userParks, ...listParks(catalog)]);
  const createFilter = (value, label, parks) => ({
    value,
    label,
    parkIds: parks.map(park => park.id),
  });
  return [
    ...(userParks.length > 0
      ? [createFilter('group:user', 'Your parks', userParks)]
      : []),
    createFilter('group:all', 'All parks', allParks),
    ...allParks.map(park => createFilter(park.id, park.name, [park])),
  ];
};
