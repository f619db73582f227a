import { HOUR_MS, MINUTE_MS } from '../../functions/contract/calendarDates';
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

const saveHours = (hours, dates = [TODAY]) =>
  server.backend.publishingService.saveRecords('Ana', () => ({
    hoursExceptions: dates.map(date => ({ parkId: 'epcot', date, ...hours })),
  }));

setUpWaitServer();

beforeEach(() => loadHistory(PARKS_WITH_HISTORY));

it('serves no word once the day is closed', async () => {
  await postWaits(createWait());
  await setEditorWord('quiet');
  await saveHours({ closed: true });
  expect(await readServedWord()).toEqual({});
});

it('leaves out readings from before a delayed opening', async () => {
  await postWaits(createWait({ minutes: 600 }));
  await saveHours({ open: '15:00' });
  clock.time += HOUR_MS;
  await postWaits(createWait({ minutes: 5 }));
  expect((await readServedWord()).crowd).toBe('quiet');
});

it('does not count the history of closed days', async () => {
  await saveHours({ closed: true }, ['2027-01-05', '2027-01-06']);
  await loadHistory(PARKS_WITH_HISTORY);
  expect((await postWaits(createWait())).crowdWords).toEqual({});
});

describe('at 00:20, in a park that is open until 01:00', () => {
  const OVERNIGHT_TIME = '2027-01-09T05:20:00.000Z';

  beforeEach(async () => {
    await saveHours({ close: '01:00' });
    clock.time = Date.parse(OVERNIGHT_TIME);
  });

  it('serves a computed word on the day that the park opened', async () => {
    await postWaits(createWait({ time: START_TIME }), createWait());
    expect(await readServedWord()).toEqual({
      crowd: 'packed',
      updatedAt: OVERNIGHT_TIME,
    });
  });

  it('serves an editor’s word on that day, ahead of later waits', async () => {
    await setEditorWord('quiet');
    clock.time += 10 * MINUTE_MS;
    await postWaits(createWait({ time: START_TIME }), createWait());
    expect(await readServedWord()).toEqual({
      crowd: 'quiet',
      updatedAt: OVERNIGHT_TIME,
    });
  });

  it('ignores a wait from after the close', async () => {
    clock.time += HOUR_MS;
    expect((await postWaits(createWait())).ignored.parkClosed).toBe(1);
  });
});
