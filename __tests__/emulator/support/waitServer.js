import { buildSampleHistory } from '../../../dev/sampleData/sampleWaits.mjs';
import { createBackend } from '../../../functions/createBackend';
import { ALL_RESORT_IDS, STORED_RECORDS } from '../../support/storedRecords';
import { startKeyedServer, stopKeyedServers } from './keyedServer';

export const TODAY = '2027-01-08';
// 14:00 in Florida.
export const START_TIME = '2027-01-08T19:00:00.000Z';
export const PARKS_WITH_HISTORY = STORED_RECORDS.parks.slice(0, 3);

export const clock = { time: 0, now: () => clock.time };
export let server;
let key;

export const createWait = fields => ({
  parkId: 'epcot',
  ride: 'Coaster',
  time: new Date(clock.time).toISOString(),
  minutes: 200,
  ...fields,
});

export const postWaits = async (...waits) =>
  (await server.sendRequest('waitTimes', key, { waits })).body;

export const setEditorWord = crowd =>
  server.sendRequest('backoffice/api/crowdWord', key, {
    parkId: 'epcot',
    crowd,
  });

// A new backend has an empty cache.
export const readServedWord = async () => {
  const { json } = await createBackend(
    server.firestore,
    clock,
  ).parkDayService.getParkDaysPayload({ parkIds: 'epcot', date: TODAY });
  const [{ crowd, updatedAt }] = JSON.parse(json).parkDays;
  return { crowd, updatedAt };
};

export const loadHistory = parks =>
  server.backend.waitHistoryService.loadHistory(onRows =>
    onRows(buildSampleHistory(parks, TODAY)),
  );

/** Registers the hooks that give each test a new `server`, with `clock` at START_TIME. */
export const setUpWaitServer = () => {
  beforeEach(async () => {
    clock.time = Date.parse(START_TIME);
    server = await startKeyedServer(clock);
    key = await server.issueKey('editor', ...ALL_RESORT_IDS);
  });

  afterAll(stopKeyedServers);
};
