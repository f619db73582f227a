import * as v from 'valibot';
import { CROWD_WORDS } from '../contract/catalogSchemas.js';
import { getResortId, indexRecords } from '../contract/editingRules.js';
import { IdSchema } from '../contract/fieldSchemas.js';
import { getOperatingTime } from '../contract/operatingDays.js';
import { createRecordSet } from '../contract/recordTypes.js';
import { approveChanges, parseChanges } from './changeService.js';
import { selectCrowdWord } from './crowdWordService.js';
import { getPark, parseInput } from './inputService.js';
import { assertOwnsResort } from './keyService.js';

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

  return {
    /** Returns the uncached records and crowd words of the key's resorts. */
    async getWorkspace({ name, resortIds }) {
      const allRecords = await recordRepository.readRecords();
      const index = indexRecords(allRecords);
      const records = createRecordSet(type =>
        allRecords[type].filter(record =>
          resortIds.includes(getResortId(index, type, record)),
        ),
      );
      return {
        editor: { name, resortIds },
        serverTime: new Date(clock.now()).toISOString(),
        records,
        crowdWords: await readCurrentWords(records.parks),
      };
    },

    /** Saves and publishes all of the changes in an unparsed `body`, or none. */
    async saveChanges(key, body) {
      const changes = parseChanges(body);
      const records = await publishingService.saveRecords(
        key.name,
        storedRecords => approveChanges(key, changes, storedRecords),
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
