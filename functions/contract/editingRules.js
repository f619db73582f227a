// What makes an edit valid, for the back office's forms and the server alike.
// The messages are shown under form fields, so they are in the user's words.
import * as v from 'valibot';
import { buildParkDay } from './parkDays.js';
import { createRecordSet, RECORD_SCHEMAS } from './recordTypes.js';

export const MAX_CHANGE_COUNT = 5000;
export const CHANGE_RETENTION_DAYS = 30;
const MAX_HOUSE_COUNT = 30;
const LATEST_OVERNIGHT_CLOSE = '04:00';

/** The field through which each type of record belongs to a resort. */
export const PARENT_REFERENCES = {
  parks: { field: 'resortId', type: 'resorts' },
  tiers: { field: 'resortId', type: 'resorts' },
  perks: { field: 'resortId', type: 'resorts' },
  events: { field: 'resortId', type: 'resorts' },
  houses: { field: 'eventId', type: 'events' },
  blockoutCalendars: { field: 'id', type: 'tiers' },
  hoursExceptions: { field: 'parkId', type: 'parks' },
};

/** Returns { [type]: Map by id } of `records` after `changes` ({ type, record }). */
export const indexRecords = (records, changes = []) => {
  const index = createRecordSet(
    type => new Map(records[type].map(record => [record.id, record])),
  );
  changes.forEach(({ type, record }) => index[type].set(record.id, record));
  return index;
};

/** Returns undefined where the record's parent is not in `index`. */
export const getResortId = (index, type, record) => {
  if (type === 'resorts') {
    return record.id;
  }
  const parent = PARENT_REFERENCES[type];
  return parent.type === 'resorts'
    ? record.resortId
    : index[parent.type].get(record[parent.field])?.resortId;
};

/** An event's passes are retired while it is, and a calendar while its tier is. */
export const isRetired = (index, type, record) => {
  if (type === 'blockoutCalendars') {
    return isRetired(index, 'tiers', index.tiers.get(record.id));
  }
  return Boolean(
    record.retired ||
    (type === 'tiers' && index.events.get(record.eventId)?.retired),
  );
};

/** Returns { record }, or { fieldErrors } keyed by dot path. */
export const safeParseCatalogRecord = (type, input) => {
  const { success, output, issues } = v.safeParse(RECORD_SCHEMAS[type], input, {
    abortPipeEarly: true,
  });
  return success
    ? { record: output }
    : {
        fieldErrors: Object.fromEntries(
          issues.map(issue => [v.getDotPath(issue) ?? 'record', issue.message]),
        ),
      };
};

// Catches "5:00" typed for 5:00 PM, which would otherwise mean the next morning.
const checkClose = ({ open, close }) =>
  close <= open &&
  close > LATEST_OVERNIGHT_CLOSE &&
  'Close after opening, and by 4:00 AM. Check AM and PM.';

const checkReferences = (recordsById, ids, resortId, noun) =>
  ids.some(id => recordsById.get(id)?.resortId !== resortId) &&
  `Choose only this resort’s ${noun}.`;

// Each returns { [field]: message or a falsy value }.
const RULES_BY_TYPE = {
  parks: park =>
    Object.fromEntries(
      park.usualHours.map((hours, weekday) => [
        `usualHours.${weekday}.close`,
        hours && checkClose(hours),
      ]),
    ),
  tiers: ({ resortId, parkIds, perkIds, eventId }, index) => ({
    parkIds: checkReferences(index.parks, parkIds, resortId, 'parks'),
    perkIds: checkReferences(index.perks, perkIds, resortId, 'perks'),
    eventId:
      eventId && checkReferences(index.events, [eventId], resortId, 'events'),
  }),
  perks: ({ validFrom, validTo }) => ({
    validTo: validTo < validFrom && 'The last day can’t be before the first.',
  }),
  blockoutCalendars: ({ id, blockouts }, index) => ({
    blockouts: checkReferences(
      index.parks,
      blockouts.flatMap(({ parkIds }) => parkIds ?? []),
      index.tiers.get(id).resortId,
      'parks',
    ),
  }),
  events: ({ id, resortId, parkIds, houseIds, open, close }, index) => ({
    parkIds: checkReferences(index.parks, parkIds, resortId, 'parks'),
    houseIds:
      houseIds.some(houseId => index.houses.get(houseId)?.eventId !== id) &&
      'Choose only this event’s houses.',
    open: close && !open && 'Enter both times, or neither.',
    close:
      open && !close
        ? 'Enter both times, or neither.'
        : checkClose({ open, close }),
  }),
  houses: ({ eventId }, index) => ({
    eventId:
      [...index.houses.values()].filter(house => house.eventId === eventId)
        .length > MAX_HOUSE_COUNT &&
      `An event can have at most ${MAX_HOUSE_COUNT} houses.`,
  }),
  hoursExceptions: (exception, index) => {
    const { parkId, date, closed, open, close } = exception;
    const parkDay = buildParkDay(index.parks.get(parkId), date, exception);
    const isIncomplete = parkDay.closed && !closed && (open || close);
    return {
      close: isIncomplete
        ? 'The park is usually closed that day, so enter both times.'
        : checkClose(parkDay),
    };
  },
};

/** Checks a parsed `record`'s references and cross-field rules. Returns { [field]: message } or null. */
export const findRuleErrors = (index, type, record) => {
  const parent = PARENT_REFERENCES[type];
  if (!parent) {
    return null;
  }
  if (!index[parent.type].has(record[parent.field])) {
    return { [parent.field]: 'That is not in the catalog. Choose another.' };
  }
  const errors = Object.entries(RULES_BY_TYPE[type](record, index)).filter(
    ([, message]) => message,
  );
  return errors.length > 0 ? Object.fromEntries(errors) : null;
};
