import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';
import {
  createRecordSet,
  mergeRecordSets,
  RECORD_SCHEMAS,
} from '../contract/recordTypes.js';
import { listDifferentFields } from './comparisonService.js';
import { parseInput } from './inputService.js';
import { buildLogEntry } from './logEntryService.js';
import { buildRepublication } from './republishingService.js';
import { listSeedDifferences } from './seedingService.js';

const RecordSetSchema = v.object(
  createRecordSet(type => v.optional(v.array(RECORD_SCHEMAS[type]), [])),
);

const parseRecordSet = recordSet =>
  parseInput(RecordSetSchema, recordSet, 'invalid_record');

// Firestore rejects undefined values, which optional fields may hold, and lone surrogates.
const toStorableRecord = record =>
  JSON.parse(JSON.stringify(record), (_key, value) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );

const indexById = records =>
  new Map(records.map(record => [record.id, record]));

const isUnchanged = (type, storedRecord, record) =>
  storedRecord !== undefined &&
  isDeepStrictEqual(v.parse(RECORD_SCHEMAS[type], storedRecord), record);

// An event keeps its version when only its houses change, so that an open form stays valid.
const addAuditFields = (record, storedRecord, { changedBy, changedAt }) =>
  storedRecord &&
  isDeepStrictEqual(listDifferentFields(storedRecord, record), ['houseIds'])
    ? { ...storedRecord, houseIds: record.houseIds }
    : {
        ...record,
        version: (storedRecord?.version ?? 0) + 1,
        changedBy,
        changedAt,
      };

const applyChanges = (currentRecords, changes, audit) => {
  const changedRecords = createRecordSet(type => {
    const storedById = indexById(currentRecords[type]);
    return changes[type]
      .map(toStorableRecord)
      .filter(record => !isUnchanged(type, storedById.get(record.id), record))
      .map(record => addAuditFields(record, storedById.get(record.id), audit));
  });
  const records = createRecordSet(type => [
    ...indexById([...currentRecords[type], ...changedRecords[type]]).values(),
  ]);
  return { records, changedRecords, publishedAt: audit.changedAt };
};

/**
 * The only writer of catalog records. Records are never deleted: one is retired,
 * a blockout calendar is emptied, or an hours exception is saved without hours.
 */
export const createPublishingService = ({ recordRepository, clock }) => {
  /**
   * Saves and publishes, atomically, the record set that
   * `buildChanges(currentRecords)` returns. `buildChanges` runs inside the
   * transaction: it must be pure, and may throw to refuse the save. Returns the
   * records that changed, each with `version`, `changedBy` and `changedAt`.
   * `hoursDates` limits the save to the hours exceptions of those dates. With a
   * `logKind`, the save is added to the change log.
   */
  const saveRecords = async (
    changedBy,
    buildChanges,
    { hoursDates, logKind } = {},
  ) => {
    const idSuffix = randomUUID();
    const buildUpdate = currentRecords => {
      const audit = {
        changedBy,
        changedAt: new Date(clock.now()).toISOString(),
      };
      const changes = parseRecordSet(buildChanges(currentRecords));
      const update = applyChanges(currentRecords, changes, audit);
      const logEntry =
        logKind &&
        buildLogEntry(currentRecords, update, {
          ...audit,
          kind: logKind,
          idSuffix,
        });
      return { ...update, logEntry };
    };
    const { changedRecords } = await recordRepository.updateRecords(
      buildUpdate,
      hoursDates,
    );
    return changedRecords;
  };

  /**
   * Saves the records of `recordSet` that are missing, or that `seedAuthor` saved last.
   * @returns {Promise<import('./seedingService.js').SeedDifference[]>}
   */
  const seedRecords = async (seedAuthor, recordSet) => {
    const seed = parseRecordSet(recordSet);
    let differences;
    await saveRecords(seedAuthor, currentRecords => {
      differences = listSeedDifferences(currentRecords, seed, seedAuthor);
      return mergeRecordSets(
        differences
          .filter(({ outcome }) => outcome !== 'kept')
          .map(({ type, record }) => ({ [type]: [record] })),
      );
    });
    return differences;
  };

  /** Publishes the documents as they are, after a restore or an edit in the console. */
  const republishRecords = () =>
    recordRepository.rebuildSnapshots((publishedRecords, documents) =>
      buildRepublication(
        publishedRecords,
        documents,
        new Date(clock.now()).toISOString(),
      ),
    );

  return { saveRecords, seedRecords, republishRecords };
};
