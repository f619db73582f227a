// Each `define` function turns the data files' notation into a record set.
import { mergeRecordSets } from '../contract/recordTypes.js';
import { expandDateRules } from './dateRules.js';

/** `blockoutsKnownThrough` for a tier that has blockouts whose dates were not found. */
export const BLOCKOUTS_UNKNOWN = '2025-12-31';

// A percentage discount defaults to its saving on a bill of this size.
const TYPICAL_BILL_CENTS = 5000;

// The source of every starter park's month and weekday levels.
const LEVELS_CREDIT = 'Queue-Times.com';

const toSlug = name =>
  name
    .toLowerCase()
    .match(/[a-z0-9]+/g)
    .join('-');

const expandPeriods = periods =>
  periods.flatMap(({ dates, ...fields }) =>
    expandDateRules(dates).map(date => ({ date, ...fields })),
  );

/** `hours` is [open, close] on every weekday; `exceptions` are { dates, closed?, close? }. */
export const definePark = ({
  hours: [open, close],
  exceptions = [],
  ...park
}) => ({
  parks: [
    {
      isWaterPark: false,
      usualHours: Array(7).fill({ open, close }),
      ...(park.monthLevels && { levelsCredit: LEVELS_CREDIT }),
      ...park,
    },
  ],
  hoursExceptions: expandPeriods(exceptions).map(exception => ({
    parkId: park.id,
    ...exception,
  })),
});

/** `blockouts` are { dates, parkIds?, until? }. */
export const defineTier = ({ blockouts = [], ...tier }) => ({
  tiers: [{ residentOnly: false, perkIds: [], ...tier }],
  blockoutCalendars:
    blockouts.length > 0
      ? [{ id: tier.id, blockouts: expandPeriods(blockouts) }]
      : [],
});

/** Uses are unlimited unless `usesPerPeriod` is given. */
export const definePerk = perk => ({
  perks: [{ usesPerPeriod: null, period: 'none', ...perk }],
});

/** The default saving is the perk's share of `feeCents`, the standard parking fee. */
export const defineParkingPerk = (feeCents, { percentOff = 100, ...perk }) =>
  definePerk({
    ...perk,
    category: 'parking',
    percentOff,
    defaultSavingCents: (feeCents * percentOff) / 100,
  });

export const defineDiscountPerk = (id, category, percentOff) =>
  definePerk({
    id,
    title: `${percentOff}% off ${category === 'dining' ? 'select dining' : 'merchandise'}`,
    category,
    percentOff,
    defaultSavingCents: (TYPICAL_BILL_CENTS * percentOff) / 100,
  });

const defineEventTier = ({ id, name, nights, ...tier }, event, year) => {
  const coveredDates = nights ? expandDateRules(nights[year]) : event.dates;
  const skippedDates = event.dates.filter(date => !coveredDates.includes(date));
  return defineTier({
    ...tier,
    id: `${id}-${year}`,
    name: `${name} ${year}`,
    eventId: event.id,
    parkIds: event.parkIds,
    blockouts: skippedDates.length > 0 ? [{ dates: skippedDates }] : [],
  });
};

/**
 * Makes one event, with its tiers and houses, for each year in `seasons`
 * ({ [year]: date rules }). A year missing from `confirmedYears` is provisional,
 * and one in `partialYears` lists only some of its dates.
 * `houseNames` and a tier's `nights` are also keyed by year; a tier without
 * `nights` covers them all.
 */
export const defineEvent = ({
  id,
  name,
  seasons,
  confirmedYears = [],
  partialYears = [],
  houseNames = {},
  tiers = [],
  ...fields
}) =>
  mergeRecordSets(
    Object.entries(seasons).flatMap(([year, dateRules]) => {
      const eventId = `${id}-${year}`;
      const houses = (houseNames[year] ?? []).map(houseName => ({
        id: `${eventId}-${toSlug(houseName)}`,
        eventId,
        name: houseName,
      }));
      const event = {
        ...fields,
        id: eventId,
        name: `${name} ${year}`,
        dates: expandDateRules(dateRules),
        houseIds: houses.map(house => house.id),
        provisional: !confirmedYears.includes(Number(year)),
        ...(partialYears.includes(Number(year)) && { partialDates: true }),
      };
      return [
        { events: [event], houses },
        ...tiers.map(tier => defineEventTier(tier, event, year)),
      ];
    }),
  );

/** Merges `recordSets` and assigns their parks, tiers, perks and events to `resort`. */
export const defineResort = (resort, recordSets) => {
  const records = mergeRecordSets(recordSets);
  const addResortId = record => ({ ...record, resortId: resort.id });
  return {
    ...records,
    resorts: [resort],
    parks: records.parks.map(addResortId),
    tiers: records.tiers.map(addResortId),
    perks: records.perks.map(addResortId),
    events: records.events.map(addResortId),
  };
};
