import * as v from 'valibot';
import { indexRecords } from '../contract/editingRules.js';
import { IdSchema } from '../contract/fieldSchemas.js';
import { ApiError } from './ApiError.js';
import { approveChanges } from './changeService.js';
import { parseInput } from './inputService.js';
import { listOwnedEdits } from './logEntryService.js';
import { areEditsUndone, buildUndoChanges } from './undoService.js';

export const PAGE_SIZE = 20;
const MAX_LISTED_EDITS = 20;

const QuerySchema = v.object({ before: v.optional(IdSchema) });

const UndoSchema = v.object({
  changeId: IdSchema,
  skipChanged: v.optional(v.boolean(), false),
});

const summarizeEntry = (key, entry, index) => {
  const { id, kind, changedBy, changedAt } = entry;
  const edits = listOwnedEdits(key, entry, index);
  return {
    id,
    kind,
    changedBy,
    changedAt,
    isUndone: areEditsUndone(index, edits),
    editCount: edits.length,
    edits: edits
      .slice(0, MAX_LISTED_EDITS)
      .map(({ type, before, after }) => ({ type, before, after })),
  };
};

/** Lists and undoes the saves of the resorts that an editor's `key` owns. */
export const createChangeLogService = ({
  publishingService,
  changeLogRepository,
  recordRepository,
  clock,
}) => {
  // The TTL policy deletes an entry some time after it expires, not at once.
  const isRetained = ({ expiresAt }) => expiresAt.getTime() > clock.now();

  return {
    /** Returns one page, newest first, for an unparsed `query` of { before? }. */
    async listRecentChanges(key, query) {
      const { before } = parseInput(QuerySchema, query, 'invalid_query');
      const storedEntries = await changeLogRepository.listEntries({
        resortIds: key.resortIds,
        beforeId: before,
        limit: PAGE_SIZE + 1,
      });
      const entries = storedEntries.filter(isRetained);
      const page = entries.slice(0, PAGE_SIZE);
      const index = indexRecords(await recordRepository.readRecords());
      return {
        serverTime: new Date(clock.now()).toISOString(),
        changes: page
          .map(entry => summarizeEntry(key, entry, index))
          .filter(({ editCount }) => editCount > 0),
        nextBefore: entries.length > PAGE_SIZE ? page.at(-1).id : null,
      };
    },

    /** Reverses the key's part of the save that an unparsed `body` names, as a new save. */
    async undoChange(key, body) {
      const { changeId, skipChanged } = parseInput(
        UndoSchema,
        body,
        'invalid_body',
      );
      const entry = await changeLogRepository.readEntry(changeId);
      if (!entry || !isRetained(entry)) {
        throw new ApiError(
          404,
          'unknown_change',
          `changeId: "${changeId}" is unknown or has expired.`,
        );
      }
      const buildChanges = storedRecords => {
        const index = indexRecords(storedRecords);
        const edits = listOwnedEdits(key, entry, index);
        if (edits.length === 0) {
          throw new ApiError(
            403,
            'resort_not_owned',
            `The key owns no record of the change "${changeId}".`,
          );
        }
        const changes = buildUndoChanges(index, edits, skipChanged);
        return approveChanges(key, changes, storedRecords);
      };
      const hoursDates = entry.edits
        .filter(({ type }) => type === 'hoursExceptions')
        .map(({ after }) => after.date);
      return {
        records: await publishingService.saveRecords(key.name, buildChanges, {
          hoursDates,
          logKind: 'undo',
        }),
      };
    },
  };
};
