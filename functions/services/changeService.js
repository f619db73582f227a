// Decides whether an editor's changes may be saved. Pure, as it runs inside a transaction.
import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';
import {
  findRuleErrors,
  getResortId,
  indexRecords,
  MAX_CHANGE_COUNT,
  PARENT_REFERENCES,
  safeParseCatalogRecord,
} from '../contract/editingRules.js';
import { findPlausibilityErrors } from '../contract/plausibilityRules.js';
import {
  CATALOG_RECORD_TYPES,
  createRecordSet,
  RECORD_TYPES,
} from '../contract/recordTypes.js';
import { ApiError } from './ApiError.js';
import { parseInput } from './inputService.js';
import { assertOwnsResort } from './keyService.js';

const MAX_FIELD_ERROR_COUNT = 50;

const BodySchema = v.object({
  changes: v.pipe(
    v.array(
      v.object({
        type: v.picklist(RECORD_TYPES),
        record: v.unknown(),
        baseVersion: v.pipe(v.number(), v.integer(), v.minValue(0)),
      }),
    ),
    v.nonEmpty(),
    v.maxLength(MAX_CHANGE_COUNT),
  ),
});

const createRecordError = (changeIndex, fieldErrors) => {
  const entries = Object.entries(fieldErrors).slice(0, MAX_FIELD_ERROR_COUNT);
  return new ApiError(
    422,
    'invalid_record',
    `changes.${changeIndex}: ${entries[0].join(': ')}`,
    {
      changeIndex,
      fieldErrors: Object.fromEntries(entries),
    },
  );
};

/** Returns the { type, record, baseVersion } changes of an unparsed `body`. */
export const parseChanges = body => {
  const paths = new Set();
  return parseInput(BodySchema, body, 'invalid_body').changes.map(
    (change, changeIndex) => {
      const { record, fieldErrors } = safeParseCatalogRecord(
        change.type,
        change.record,
      );
      if (fieldErrors) {
        throw createRecordError(changeIndex, fieldErrors);
      }
      const path = `${change.type}/${record.id}`;
      if (paths.has(path)) {
        throw new ApiError(
          400,
          'invalid_body',
          `changes.${changeIndex}: ${path} is listed twice.`,
        );
      }
      paths.add(path);
      return { ...change, record };
    },
  );
};

/** The record's resort before and after `change`, where each is known. */
export const listResortIds = ({ type, record }, storedIndex, nextIndex) => {
  const storedRecord = storedIndex[type].get(record.id);
  const resortIds = [
    storedRecord && getResortId(storedIndex, type, storedRecord),
    getResortId(nextIndex, type, record),
  ];
  return [...new Set(resortIds.filter(Boolean))];
};

const assertCurrentVersion = (
  { type, record, baseVersion },
  changeIndex,
  storedIndex,
) => {
  const {
    version = 0,
    changedBy,
    changedAt,
  } = storedIndex[type].get(record.id) ?? {};
  if (version !== baseVersion) {
    throw new ApiError(
      409,
      'version_conflict',
      `${type}/${record.id} is at version ${version}, but baseVersion is ${baseVersion}.`,
      { changeIndex, changedBy, changedAt },
    );
  }
};

const assertMoveBreaksNoReference = (changes, storedIndex, nextIndex) => {
  const moveIndex = changes.findIndex(
    change => listResortIds(change, storedIndex, nextIndex).length > 1,
  );
  if (moveIndex === -1) {
    return;
  }
  for (const type of CATALOG_RECORD_TYPES) {
    for (const storedRecord of storedIndex[type].values()) {
      const record = nextIndex[type].get(storedRecord.id);
      if (
        findRuleErrors(nextIndex, type, record) &&
        !findRuleErrors(storedIndex, type, storedRecord)
      ) {
        const { field } = PARENT_REFERENCES[changes[moveIndex].type];
        throw createRecordError(moveIndex, {
          [field]: `It can’t move to another resort while ${record.name ?? 'a blockout'} depends on it.`,
        });
      }
    }
  }
};

const assertChangesPlausible = (changes, indexes) =>
  changes.forEach(({ type, record }, changeIndex) => {
    const fieldErrors = findPlausibilityErrors(indexes, type, record);
    if (fieldErrors) {
      throw createRecordError(changeIndex, fieldErrors);
    }
  });

/** The ids of exactly the event's `houses`, with those that it already lists first. */
export const listHouseIds = (event, houses) => {
  const ownIds = houses
    .filter(({ eventId }) => eventId === event.id)
    .map(({ id }) => id);
  const keptIds = event.houseIds.filter(id => ownIds.includes(id));
  return [...new Set([...keptIds, ...ownIds])];
};

/** The changes that bring `houseIds` up to date, for each event of `resortIds`. */
const listHouseListChanges = (index, resortIds) => {
  const houses = [...index.houses.values()];
  const events = [...index.events.values()].filter(({ resortId }) =>
    resortIds.includes(resortId),
  );
  return events.flatMap(event => {
    const houseIds = listHouseIds(event, houses);
    return isDeepStrictEqual(houseIds, event.houseIds)
      ? []
      : [{ type: 'events', record: { ...event, houseIds } }];
  });
};

/** Returns the record set to save for `key`'s parsed `changes`, or throws an ApiError. */
export const approveChanges = (key, changes, storedRecords) => {
  const storedIndex = indexRecords(storedRecords);
  const nextIndex = indexRecords(storedRecords, changes);
  changes
    .flatMap(change => listResortIds(change, storedIndex, nextIndex))
    .forEach(resortId => assertOwnsResort(key, resortId));
  changes.forEach((change, changeIndex) => {
    assertCurrentVersion(change, changeIndex, storedIndex);
    const fieldErrors = findRuleErrors(nextIndex, change.type, change.record);
    if (fieldErrors) {
      throw createRecordError(changeIndex, fieldErrors);
    }
  });

  const allChanges = [
    ...changes,
    ...listHouseListChanges(nextIndex, key.resortIds),
  ];
  assertMoveBreaksNoReference(
    changes,
    storedIndex,
    indexRecords(storedRecords, allChanges),
  );
  assertChangesPlausible(changes, { storedIndex, nextIndex });
  const changedIndex = indexRecords(
    createRecordSet(() => []),
    allChanges,
  );
  return createRecordSet(type => [...changedIndex[type].values()]);
};
