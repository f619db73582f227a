// A pass skips nights through blockouts, so a night added to its event is open to it by default.
import { sortBy, subtractItems } from '../../utils/collections';
import { getBlockoutCalendar } from './blockoutService';
import { buildChange } from './changeService';

const listTiersThatSkipNights = (index, event) =>
  [...index.tiers.values()].filter(
    ({ id, eventId }) =>
      eventId === event.id &&
      getBlockoutCalendar(index, id).blockouts.some(({ date }) =>
        event.dates.includes(date),
      ),
  );

const buildCalendarChange = (calendar, addedDates, allowedDates) => {
  const blockouts = [
    ...calendar.blockouts.filter(({ date }) => !addedDates.includes(date)),
    ...subtractItems(addedDates, allowedDates).map(date => ({ date })),
  ];
  return buildChange('blockoutCalendars', calendar, {
    blockouts: sortBy(blockouts, ({ date }) => date),
  });
};

/**
 * Returns { changes } for an event's `change` with its passes' blockouts, or the { question } whose
 * answer, `allowedNights`, lists by tier id the added nights on which the tier is valid.
 */
export const completeEventChange = (
  { index },
  change,
  { allowedNights = {} },
) => {
  const storedEvent = index.events.get(change.record.id);
  const dates = storedEvent
    ? subtractItems(change.record.dates, storedEvent.dates).sort()
    : [];
  const tiers =
    dates.length > 0 ? listTiersThatSkipNights(index, storedEvent) : [];
  if (tiers.some(({ id }) => !allowedNights[id])) {
    return { question: { id: 'allowedNights', dates, tiers } };
  }
  const calendarChanges = tiers.map(({ id }) =>
    buildCalendarChange(
      getBlockoutCalendar(index, id),
      dates,
      allowedNights[id],
    ),
  );
  return { changes: [change, ...calendarChanges] };
};
