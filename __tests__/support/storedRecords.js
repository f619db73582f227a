import * as v from 'valibot';
import { indexRecords } from '../../functions/contract/editingRules';
import { getParkDate } from '../../functions/contract/parkTime';
import {
  createRecordSet,
  RECORD_SCHEMAS,
} from '../../functions/contract/recordTypes';
import { buildStarterRecords } from '../../functions/starter-catalog';

const starterRecords = buildStarterRecords();

/** The starter catalog as the server stores it. */
export const STORED_RECORDS = createRecordSet(type =>
  starterRecords[type].map(record => ({
    ...v.parse(RECORD_SCHEMAS[type], record),
    version: 1,
  })),
);

export const STORED_INDEX = indexRecords(STORED_RECORDS);

export const ALL_RESORT_IDS = [...STORED_INDEX.resorts.keys()];

/** A change that sets `fields` on a starter record, or adds a record where `id` is new. */
export const createChange = (type, id, fields) => {
  const storedRecord = STORED_INDEX[type].get(id);
  return {
    type,
    record: { ...storedRecord, id, ...fields },
    baseVersion: storedRecord?.version ?? 0,
  };
};

/** The back office's view of the starter catalog after `changes`. */
export const createWorkspace = ({
  time = '2027-01-08T14:00-05:00',
  changes,
  ...overrides
} = {}) => ({
  editor: { name: 'Editor', resortIds: ALL_RESORT_IDS },
  index: indexRecords(STORED_RECORDS, changes),
  crowdWords: {},
  now: Date.parse(time),
  today: getParkDate(Date.parse(time)),
  ...overrides,
});

/** A change that adds a park day. */
export const createHoursChange = (
  parkId,
  date,
  hours = { close: '17:00' },
) => ({
  type: 'hoursExceptions',
  record: { parkId, date, ...hours },
  baseVersion: 0,
});
