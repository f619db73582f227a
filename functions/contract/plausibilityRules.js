// Refuses edits that are well-formed but almost certainly mistakes. A stored record may
// already break these rules, so they apply only to what an edit introduces.
// The messages are shown under form fields, so they are in the user's words.
import { normalizeName } from './csvTable.js';

const toNameKey = ({ name }) => normalizeName(name) || name;

const listSameNamedRecords = (recordsById, record) =>
  [...recordsById.values()].filter(
    other =>
      other.id !== record.id &&
      !other.retired &&
      !record.retired &&
      toNameKey(other) === toNameKey(record),
  );

const doEventsOverlap = (first, second) =>
  first.resortId === second.resortId &&
  first.dates[0] <= second.dates.at(-1) &&
  second.dates[0] <= first.dates.at(-1);

/** The first of the tier's parks in which `event` does not run, or undefined. */
const findParkOutsideEvent = (index, tier, event) =>
  index.parks.get(tier.parkIds.find(id => !event.parkIds.includes(id)));

/** Returns a message if none of `parks` ever opens before `until`, else false. */
export const checkBlockoutEnd = (parks, until) => {
  const openTimes = parks
    .flatMap(({ usualHours }) => usualHours)
    .filter(Boolean)
    .map(({ open }) => open);
  return (
    openTimes.length > 0 &&
    openTimes.every(open => until <= open) &&
    'A blockout must end after the park opens. Check AM and PM.'
  );
};

// Each returns { [field]: message or a falsy value }.
const RULES_BY_TYPE = {
  tiers: (tier, index) => {
    const event = !tier.retired && index.events.get(tier.eventId);
    const park = event && findParkOutsideEvent(index, tier, event);
    return {
      parkIds:
        park &&
        `${event.name} isn’t held at ${park.name}. Choose only the event’s parks.`,
    };
  },
  blockoutCalendars: ({ id, blockouts }, index) => ({
    blockouts: blockouts
      .filter(({ until }) => until)
      .map(({ parkIds = index.tiers.get(id).parkIds, until }) =>
        checkBlockoutEnd(
          parkIds.map(parkId => index.parks.get(parkId)),
          until,
        ),
      )
      .find(Boolean),
  }),
  events: (event, index) => {
    const mismatchedTier = [...index.tiers.values()].find(
      tier =>
        tier.eventId === event.id &&
        !tier.retired &&
        findParkOutsideEvent(index, tier, event),
    );
    return {
      name:
        listSameNamedRecords(index.events, event).some(other =>
          doEventsOverlap(other, event),
        ) && 'Another event on these dates already has this name.',
      parkIds:
        mismatchedTier &&
        `${mismatchedTier.name} is a pass for ${findParkOutsideEvent(index, mismatchedTier, event).name}. Keep that park until you have changed the pass.`,
    };
  },
  houses: (house, index) => ({
    name:
      listSameNamedRecords(index.houses, house).some(
        ({ eventId }) => eventId === house.eventId,
      ) && 'This event already has a house with this name.',
  }),
};

/**
 * Checks a `record` that has passed findRuleErrors, as have all changes in `nextIndex`.
 * Returns { [field]: message } for the errors that its stored version lacks, or null.
 */
export const findPlausibilityErrors = (
  { storedIndex, nextIndex },
  type,
  record,
) => {
  const checkRecord = RULES_BY_TYPE[type];
  if (!checkRecord) {
    return null;
  }
  const storedRecord = storedIndex[type].get(record.id);
  const storedErrors = storedRecord
    ? checkRecord(storedRecord, storedIndex)
    : {};
  const errors = Object.entries(checkRecord(record, nextIndex)).filter(
    ([field, message]) => message && !storedErrors[field],
  );
  return errors.length > 0 ? Object.fromEntries(errors) : null;
};
