import * as v from 'valibot';
import { addDays, MIN_DATE } from '../contract/calendarDates.js';
import { CROWD_WORDS } from '../contract/catalogSchemas.js';
import { getResortId, indexRecords } from '../contract/editingRules.js';
import { IdSchema } from '../contract/fieldSchemas.js';
import { getOperatingTime } from '../contract/operatingDays.js';
import { getParkDate } from '../contract/parkTime.js';
import { createRecordSet } from '../contract/recordTypes.js';
import { approveChanges, parseChanges } from './changeService.js';
import { selectCrowdWord } from './crowdWordService.js';
import { getPark, parseInput } from './inputService.js';
import { assertOwnsResort } from './keyService.js';

const WorkspaceQuerySchema = v.object({
  hours: v.optional(
    v.picklist(['all', 'current'], 'Expected "all" or "current".'),
    'all',
  ),
});

const CrowdWordSchema = v.object({
  parkId: IdSchema,
  crowd: v.nullable(v.picklist(CROWD_WORDS)),
});

/** What an editor's `key` can read and write. */
export const createEditorService = ({
  publishingService,
  recordRepository,
  crowdRepository,
  clock,
}) => {
  const readCurrentWords = async parks => {
    const storedWords = await crowdRepository.readCrowdWords();
    return Object.fromEntries(
      parks.map(({ id }) => [
        id,
        selectCrowdWord(storedWords[id], clock.now()),
      ]),
    );
  };

  const readOwnedRecords = async (resortIds, includesHoursDate) => {
    const { hoursExceptions, ...catalogRecords } =
      await recordRepository.readRecords();
    const records = {
      ...catalogRecords,
      hoursExceptions: hoursExceptions.filter(({ date }) =>
        includesHoursDate(date),
      ),
    };
    const index = indexRecords(records);
    return createRecordSet(type =>
      records[type].filter(record =>
        resortIds.includes(getResortId(index, type, record)),
      ),
    );
  };

  return {
    /** Returns the current records and crowd words of the key's resorts, for an unparsed `query` of { hours? }. */
    async getWorkspace({ name, resortIds }, query = {}) {
      const { hours } = parseInput(
        WorkspaceQuerySchema,
        query,
        'invalid_query',
      );
      const now = clock.now();
      // A park may still be open from yesterday.
      const firstDate =
        hours === 'current' ? addDays(getParkDate(now), -1) : MIN_DATE;
      const records = await readOwnedRecords(
        resortIds,
        date => date >= firstDate,
      );
      return {
        editor: { name, resortIds },
        serverTime: new Date(now).toISOString(),
        records,
        crowdWords: await readCurrentWords(records.parks),
      };
    },

    /** Returns the hours exceptions before today of the key's resorts. */
    async getPastHours({ resortIds }) {
      const now = clock.now();
      const today = getParkDate(now);
      const { hoursExceptions } = await readOwnedRecords(
        resortIds,
        date => date < today,
      );
      return { serverTime: new Date(now).toISOString(), hoursExceptions };
    },

    /** Saves and publishes all of the changes in an unparsed `body`, or none. */
    async saveChanges(key, body) {
      const changes = parseChanges(body);
      const hoursDates = changes
        .filter(({ type }) => type === 'hoursExceptions')
        .map(({ record }) => record.date);
      const records = await publishingService.saveRecords(
        key.name,
        storedRecords => approveChanges(key, changes, storedRecords),
        { hoursDates, logKind: 'save' },
      );
      return { records };
    },

    /** Sets the current operating day's word from an unparsed `body`; a null `crowd` withdraws it. */
    async setCrowdWord(key, body) {
      const { parkId, crowd } = parseInput(
        CrowdWordSchema,
        body,
        'invalid_body',
      );
      const records = await recordRepository.readRecords();
      const park = getPark(records.parks, parkId, 'parkId');
      assertOwnsResort(key, park.resortId);
      const now = clock.now();
      const word = crowd && {
        date: getOperatingTime(indexRecords(records), parkId, now).date,
        crowd,
        updatedAt: new Date(now).toISOString(),
        changedBy: key.name,
      };
      await crowdRepository.saveEditorWords({ [parkId]: word });
      return { crowdWords: await readCurrentWords([park]) };
    },
  };
};
