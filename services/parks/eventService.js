import { sortBy } from '../../utils/collections';
import { listActiveRecords } from '../catalog/catalogService';

/** Events at any of `parkIds` whose season overlaps the range. */
const listOverlappingEvents = (catalog, parkIds, startDate, endDate) =>
  listActiveRecords(catalog.events).filter(
    event =>
      event.dates[0] <= endDate &&
      event.dates.at(-1) >= startDate &&
      event.parkIds.some(parkId => parkIds.includes(parkId)),
  );

/** Shortest season first, so that a long festival never hides a single night. */
export const listEventsOnDate = (catalog, parkIds, date) =>
  sortBy(
    listOverlappingEvents(catalog, parkIds, date, date).filter(event =>
      event.dates.includes(date),
    ),
    event => event.dates.length,
  );

/**
 * Each event with its `dates` inside the range, in order of the first of them. One whose
 * dates are only partly known is listed throughout its season, even with none.
 */
export const listEventsInRange = (catalog, parkIds, startDate, endDate) =>
  sortBy(
    listOverlappingEvents(catalog, parkIds, startDate, endDate)
      .map(event => ({
        event,
        dates: event.dates.filter(date => date >= startDate && date <= endDate),
      }))
      .filter(({ event, dates }) => dates.length > 0 || event.partialDates),
    ({ dates }) => dates[0] ?? startDate,
    ({ event }) => event.dates.length,
  );
