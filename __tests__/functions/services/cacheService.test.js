import {
  CACHE_TTL_MS,
  createCachedLoader,
  LOAD_TIMEOUT_MS,
  STALE_FETCH_TIMEOUT_MS,
} from '../../../functions/services/cacheService';

const APP_TIMEOUT_MS = 10000;
const FAULTS = [
  ['fails', () => Promise.reject(new Error('UNAVAILABLE'))],
  ['hangs', () => new Promise(() => {})],
];

let load;
let logger;
let loadCached;

/** The result or error of a call after `durationMs`, or 'pending'. */
const getOutcomeAfter = async durationMs => {
  let outcome = 'pending';
  const setOutcome = value => {
    outcome = value;
  };
  loadCached().then(setOutcome, setOutcome);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
};

const cacheExpiredCopy = async () => {
  await loadCached();
  jest.advanceTimersByTime(CACHE_TTL_MS + 1);
};

beforeEach(() => {
  jest.useFakeTimers();
  load = jest.fn(async () => 'first');
  logger = { error: jest.fn(), warn: jest.fn() };
  loadCached = createCachedLoader('the catalog', load, { clock: Date, logger });
});

afterEach(() => jest.useRealTimers());

describe.each(FAULTS)('when a reload %s', (_description, fault) => {
  beforeEach(async () => {
    await cacheExpiredCopy();
    load.mockImplementation(fault);
  });

  it('returns the last good copy within a second, on every attempt', async () => {
    for (let attempt = 0; attempt < 3; attempt += 1) {
      expect(await getOutcomeAfter(999)).toBe('first');
      await jest.advanceTimersByTimeAsync(CACHE_TTL_MS);
    }
  });

  it('logs the fault', async () => {
    await getOutcomeAfter(LOAD_TIMEOUT_MS);
    expect(logger.error).toHaveBeenCalledWith(
      'Loading the catalog failed.',
      expect.any(Error),
    );
  });

  it('returns new data once loading works again', async () => {
    await getOutcomeAfter(LOAD_TIMEOUT_MS);
    load.mockResolvedValue('second');
    expect(await loadCached()).toBe('second');
  });
});

it.each(FAULTS)(
  'throws a 503 within the app’s timeout when the first load %s',
  async (_description, fault) => {
    load.mockImplementation(fault);
    expect(await getOutcomeAfter(APP_TIMEOUT_MS - 1)).toMatchObject({
      status: 503,
      code: 'database_unavailable',
    });
  },
);

it('caches a slow reload that finishes after the old copy was returned', async () => {
  await cacheExpiredCopy();
  load.mockImplementation(
    () =>
      new Promise(resolve =>
        setTimeout(resolve, 2 * STALE_FETCH_TIMEOUT_MS, 'second'),
      ),
  );
  expect(await getOutcomeAfter(2 * STALE_FETCH_TIMEOUT_MS)).toBe('first');
  expect(await loadCached()).toBe('second');
});
