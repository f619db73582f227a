import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import {
  buildSampleHistory,
  buildSampleWaits,
} from '../../dev/sampleData/sampleWaits.mjs';
import { HOUR_MS, MINUTE_MS } from '../../functions/contract/calendarDates';
import { MAX_RIDE_COUNT } from '../../functions/services/readingService';
import { STORED_INDEX, STORED_RECORDS } from '../support/storedRecords';
import {
  clock,
  createWait,
  loadHistory,
  PARKS_WITH_HISTORY,
  postWaits,
  readServedWord,
  server,
  setEditorWord,
  setUpWaitServer,
  START_TIME,
  TODAY,
} from './support/waitServer';

const createRideWaits = (rideCount, fields) =>
  Array.from({ length: rideCount }, (_, ride) =>
    createWait({ ride, ...fields }),
  );

setUpWaitServer();

afterEach(() => jest.restoreAllMocks());

describe('without history', () => {
  it('stores the waits and gives no word', async () => {
    expect(await postWaits(createWait())).toEqual(
      expect.objectContaining({ accepted: 1, crowdWords: {} }),
    );
  });

  it('gives an outlook to a park without levels once its history is loaded', async () => {
    await loadHistory([STORED_INDEX.parks.get('aquatica')]);
    const { json } = await server.backend.parkDayService.getParkDaysPayload({
      parkIds: 'aquatica,typhoon-lagoon',
    });
    expect(
      JSON.parse(json).parkDays.map(parkDay => 'outlook' in parkDay),
    ).toEqual([true, false]);
  });

  it('uses history that is loaded after the day’s first batch', async () => {
    await postWaits(createWait());
    await loadHistory(PARKS_WITH_HISTORY);
    expect((await postWaits(createWait())).crowdWords.epcot.crowd).toBe(
      'packed',
    );
  });

  it('uses history that is loaded during the day’s first batch', async () => {
    jest
      .spyOn(server.backend.waitRepository, 'summarizeHistory')
      .mockImplementationOnce(async () => {
        await loadHistory(PARKS_WITH_HISTORY);
        return {};
      });
    await postWaits(createWait());
    expect((await postWaits(createWait())).crowdWords.epcot.crowd).toBe(
      'packed',
    );
  });

  it.each([
    ['rideClosed', { minutes: null }],
    ['rideClosed', { minutes: 0 }],
    ['rideClosed', { minutes: -999 }],
    ['parkClosed', { time: '2027-01-08T06:00:00-05:00' }],
    ['parkClosed', { parkId: 'volcano-bay' }],
    ['outOfRange', { time: '2027-01-08T15:00:00-05:00' }],
    ['outOfRange', { time: '2027-01-06T14:00:00-05:00' }],
  ])('ignores as %s a wait with %j', async (reason, fields) => {
    expect(await postWaits(createWait(fields))).toMatchObject({
      accepted: 0,
      ignored: { [reason]: 1 },
    });
  });

  it('refuses more rides than any park has', async () => {
    const { error } = await postWaits(...createRideWaits(MAX_RIDE_COUNT + 1));
    expect(error.code).toBe('too_many_rides');
  });

  it('stores none of a refused batch’s late waits', async () => {
    await postWaits(
      createWait({ time: '2027-01-07T14:00:00-05:00' }),
      ...createRideWaits(MAX_RIDE_COUNT + 1),
    );
    const { size } = await server.firestore.collection('waitDays').get();
    expect(size).toBe(0);
  });

  it('loads no history from a source that fails after its first rows', async () => {
    const loading = server.backend.waitHistoryService.loadHistory(onRows => {
      onRows(buildSampleHistory(PARKS_WITH_HISTORY, TODAY));
      throw new Error('Unreadable rows');
    });
    await expect(loading).rejects.toThrow('Unreadable rows');
    expect((await server.firestore.collection('waitDays').get()).size).toBe(0);
  });

  it('refuses a time on a date that does not exist', async () => {
    const { error } = await postWaits(
      createWait({ time: '2027-02-30T14:00:00-05:00' }),
    );
    expect(error.message).toContain('waits.0.time');
  });

  it('reads five documents for a later batch of 60 rides in every park, with late waits', async () => {
    const waits = STORED_RECORDS.parks.flatMap(({ id }) =>
      createRideWaits(60, { parkId: id }),
    );
    await postWaits(createWait());
    // DocumentReference.get calls Firestore.getAll.
    const readSpies = [
      jest.spyOn(Firestore.prototype, 'getAll'),
      jest.spyOn(Transaction.prototype, 'get'),
      jest.spyOn(Transaction.prototype, 'getAll'),
    ];
    const querySpy = jest.spyOn(Query.prototype, 'get');
    await postWaits(
      ...waits,
      createWait({ time: '2027-01-07T14:00:00-05:00' }),
    );
    expect(readSpies.flatMap(spy => spy.mock.calls.flat())).toHaveLength(5);
    expect(querySpy).not.toHaveBeenCalled();
  });
});

describe('with history', () => {
  beforeEach(() => loadHistory(PARKS_WITH_HISTORY));

  it('gives each word to the simulated waits', async () => {
    const { crowdWords } = await postWaits(
      ...buildSampleWaits(PARKS_WITH_HISTORY, clock.time),
    );
    expect(PARKS_WITH_HISTORY.map(({ id }) => crowdWords[id].crowd)).toEqual([
      'quiet',
      'normal',
      'packed',
    ]);
  });

  it('does not renew the word for a repeated batch', async () => {
    const wait = createWait();
    await postWaits(wait);
    clock.time += HOUR_MS;
    await postWaits(wait);
    expect(await readServedWord()).toEqual({
      crowd: 'packed',
      updatedAt: START_TIME,
    });
  });

  it('keeps a reading when an earlier one of its hour arrives late', async () => {
    const lateWait = createWait({ minutes: 5 });
    clock.time += 30 * MINUTE_MS;
    await postWaits(createWait());
    const expectedWord = await readServedWord();
    await postWaits(lateWait);
    expect(await readServedWord()).toEqual(expectedWord);
  });

  it.each([
    [120, 'quiet'],
    [121, 'packed'],
  ])(
    '%i minutes after an editor chose quiet, serves %s',
    async (minuteCount, expectedCrowd) => {
      await setEditorWord('quiet');
      clock.time += HOUR_MS;
      await postWaits(createWait());
      clock.time = Date.parse(START_TIME) + minuteCount * MINUTE_MS;
      expect((await readServedWord()).crowd).toBe(expectedCrowd);
    },
  );

  it('serves the computed word once the editor withdraws theirs', async () => {
    await postWaits(createWait());
    await setEditorWord('quiet');
    await setEditorWord(null);
    expect((await readServedWord()).crowd).toBe('packed');
  });
});
