import { addDays } from '../../functions/contract/calendarDates';
import { getBlockoutCalendar } from './blockoutService';
import { buildChange, buildRecordId } from './changeService';

// 52 weeks, so that every date keeps its weekday.
const SEASON_SHIFT_DAYS = 364;
const YEAR_PATTERN = /\b20\d\d\b/g;

const shiftDate = date => addDays(date, SEASON_SHIFT_DAYS);

const getNextSeasonName = (name, event) =>
  name.match(YEAR_PATTERN)
    ? name.replace(YEAR_PATTERN, year => Number(year) + 1)
    : `${name} ${shiftDate(event.dates[0]).slice(0, 4)}`;

export const findNextSeason = (index, event) => {
  const nextName = getNextSeasonName(event.name, event);
  return [...index.events.values()].find(
    ({ name, resortId, retired }) =>
      name === nextName && resortId === event.resortId && !retired,
  );
};

const copyTier = (index, tier, { event, eventId, idSuffix }) => {
  const name = getNextSeasonName(tier.name, event);
  const id = buildRecordId(name, idSuffix);
  const blockoutsKnownThrough =
    tier.blockoutsKnownThrough && shiftDate(tier.blockoutsKnownThrough);
  const blockouts = getBlockoutCalendar(index, tier.id).blockouts.map(
    blockout => ({ ...blockout, date: shiftDate(blockout.date) }),
  );
  return [
    buildChange('tiers', undefined, {
      ...tier,
      id,
      name,
      eventId,
      blockoutsKnownThrough,
    }),
    buildChange('blockoutCalendars', undefined, { id, blockouts }),
  ];
};

/** The changes that add next season's provisional `event`, first, then its tiers and their blockouts. */
export const buildSeasonCopy = (index, event, idSuffix) => {
  const name = getNextSeasonName(event.name, event);
  const eventId = buildRecordId(name, idSuffix);
  const tiers = [...index.tiers.values()].filter(
    tier => tier.eventId === event.id && !tier.retired,
  );
  return [
    buildChange('events', undefined, {
      ...event,
      id: eventId,
      name,
      dates: event.dates.map(shiftDate),
      houseIds: [],
      provisional: true,
      retired: undefined,
    }),
    ...tiers.flatMap((tier, tierIndex) =>
      copyTier(index, tier, {
        event,
        eventId,
        idSuffix: `${idSuffix}-${tierIndex}`,
      }),
    ),
  ];
};
