import { createFakeAdapters } from '../../dev/fakes/fakeAdapters';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createSimulatedDevice } from '../../dev/fakes/simulatedDevice';
import { addDays, listDates } from '../../functions/contract/calendarDates';
import { buildParkDay } from '../../functions/contract/parkDays';
import { toTimestamp } from '../../functions/contract/parkTime';
import { createRuntime } from '../../runtime';
import { refreshExternalState } from '../../store/foregroundThunks';
import { saveDay } from '../../store/ledgerThunks';
import { selectRecords } from '../../store/selectors';
import { TODAY } from './builders';
import { CATALOG_RECORDS } from './testCatalog';

/** Lets the store's listeners finish. Needs Jest's fake timers. */
export const flushListeners = () => jest.advanceTimersByTimeAsync(200);

/** A phone whose storage, clock and notifications outlive each launch of the app. */
export class TestPhone {
  now = toTimestamp(TODAY, '12:00');
  utcOffset = -240;
  requests = [];
  // By `${parkId} ${date}`.
  parkDayExceptions = {};
  clockListeners = new Set();
  catalogRecords = CATALOG_RECORDS;
  catalogVersion = 1;

  constructor({ storedValues, deviceState, adapters } = {}) {
    this.storage = createMemoryStorage(storedValues);
    this.device = createSimulatedDevice(deviceState);
    this.adapterOverrides = adapters;
  }

  publishCatalog(changes) {
    this.catalogRecords = { ...this.catalogRecords, ...changes };
    this.catalogVersion += 1;
  }

  async answerRequest(request) {
    if (this.device.getState().isOffline) {
      throw new Error('Network Error');
    }
    this.requests.push(request);
    if (request.url === '/catalog') {
      const etag = `"catalog-${this.catalogVersion}"`;
      return request.headers['If-None-Match'] === etag
        ? { status: 304 }
        : {
            status: 200,
            headers: { etag },
            data: {
              ...this.catalogRecords,
              serverTime: new Date(this.now).toISOString(),
            },
          };
    }
    if (request.url === '/parkDays') {
      const dates = listDates(
        request.params.date,
        addDays(request.params.date, request.params.days - 1),
      );
      const parkDays = dates.flatMap(date =>
        this.catalogRecords.parks.map(park =>
          buildParkDay(
            park,
            date,
            this.parkDayExceptions[`${park.id} ${date}`],
          ),
        ),
      );
      return { status: 200, data: { parkDays } };
    }
    return { status: 204 };
  }

  /** Starts a new process, as the system does for a background task. */
  startRuntime() {
    this.clockListeners.clear();
    const clock = {
      now: () => this.now,
      getUtcOffset: () => this.utcOffset,
      subscribe: listener => this.clockListeners.add(listener),
    };
    this.adapters = {
      ...createFakeAdapters({
        device: this.device,
        clock,
        storage: this.storage,
      }),
      server: {
        adapter: async config => ({
          config,
          ...(await this.answerRequest(config)),
        }),
      },
      crashReports: { setInstallId: jest.fn(), captureError: jest.fn() },
      sharing: {
        shareFile: jest.fn(async () => 'shared'),
        shareView: jest.fn(async () => 'shared'),
      },
      haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
      files: {
        saveFile: jest.fn(async () => true),
        pickFile: jest.fn(async () => null),
        removeTemporaryFiles: jest.fn(async () => {}),
      },
      ...this.adapterOverrides,
    };
    this.runtime = createRuntime(this.adapters);
    this.adapters.push?.watchStore(this.runtime.store);
  }

  /** Starts the app in the foreground, without its screens. */
  async launchApp() {
    this.startRuntime();
    await flushListeners();
    await this.dispatch(refreshExternalState());
    return this;
  }

  async dispatch(thunk) {
    const result = await this.runtime.store.dispatch(thunk);
    await flushListeners();
    return result;
  }

  select(selector) {
    return selector(this.runtime.store.getState());
  }

  getRecords() {
    return this.select(selectRecords);
  }

  async setClock(date, time) {
    this.now = toTimestamp(date, time);
    this.clockListeners.forEach(listener => listener());
    await flushListeners();
  }

  provideFile(text, size = text.length) {
    this.adapters.files.pickFile.mockResolvedValue({
      name: 'file',
      size,
      readText: async () => text,
      readBytes: async () => new TextEncoder().encode(text),
    });
  }

  getSavedText() {
    return this.adapters.files.saveFile.mock.lastCall[0].text;
  }
}

export const logVisits = visits => saveDay({ visits });

export const launchPhone = options => new TestPhone(options).launchApp();
