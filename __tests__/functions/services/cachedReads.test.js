import { addDays, listDates } from '../../../functions/contract/calendarDates';
import { CACHE_TTL_MS } from '../../../functions/services/cacheService';
import { createCatalogService } from '../../../functions/services/catalogService';
import {
  createParkDayService,
  MAX_CACHED_PAYLOADS,
} from '../../../functions/services/parkDayService';
import { buildStarterRecords } from '../../../functions/starter-catalog';

// 21:30 on September 30 in Florida.
const START_TIME = '2026-10-01T01:30:00.000Z';

let now;
let records;
let readCatalogSnapshot;
let readHoursExceptions;
let readCrowdWords;
let readCrowdHistory;
let catalogService;
let parkDayService;

beforeEach(() => {
  now = Date.parse(START_TIME);
  records = buildStarterRecords();
  readCatalogSnapshot = jest.fn(async () => ({
    publishedAt: START_TIME,
    records,
  }));
  readHoursExceptions = jest.fn(async () => records.hoursExceptions);
  readCrowdWords = jest.fn(async () => ({}));
  readCrowdHistory = jest.fn(async () => ({ dailyRatios: {}, revision: 0 }));
  const dependencies = {
    recordRepository: { readCatalogSnapshot, readHoursExceptions },
    crowdRepository: { readCrowdWords, readCrowdHistory },
    clock: { now: () => now },
    logger: { error: jest.fn() },
  };
  catalogService = createCatalogService(dependencies);
  parkDayService = createParkDayService({ ...dependencies, catalogService });
});

describe('catalogService', () => {
  it('shares one read between concurrent requests', async () => {
    await Promise.all(
      Array.from({ length: 50 }, catalogService.getPublishedCatalog),
    );
    expect(readCatalogSnapshot).toHaveBeenCalledTimes(1);
  });

  it('does not read again within 30 seconds', async () => {
    await catalogService.getPublishedCatalog();
    now += CACHE_TTL_MS;
    await catalogService.getPublishedCatalog();
    expect(readCatalogSnapshot).toHaveBeenCalledTimes(1);
  });

  it('serves a change, with a new ETag, after 30 seconds', async () => {
    const previous = await catalogService.getPublishedCatalog();
    records.houses = [];
    now += CACHE_TTL_MS + 1;
    const { catalog, payload } = await catalogService.getPublishedCatalog();
    expect(catalog.houses).toEqual([]);
    expect(payload.etag).not.toBe(previous.payload.etag);
  });

  it('keeps the ETag of an unchanged snapshot', async () => {
    const previous = await catalogService.getPublishedCatalog();
    now += CACHE_TTL_MS + 1;
    const { payload } = await catalogService.getPublishedCatalog();
    expect(payload.etag).toBe(previous.payload.etag);
  });

  it('recovers from a failed read on the next request', async () => {
    readCatalogSnapshot.mockRejectedValueOnce(new Error('unavailable'));
    await expect(catalogService.getPublishedCatalog()).rejects.toMatchObject({
      status: 503,
    });
    await expect(catalogService.getPublishedCatalog()).resolves.toHaveProperty(
      'catalog',
    );
  });

  it('fails with 503 before the first publication', async () => {
    readCatalogSnapshot.mockResolvedValue(null);
    await expect(catalogService.getPublishedCatalog()).rejects.toMatchObject({
      status: 503,
      code: 'catalog_not_published',
    });
  });
});

describe('parkDayService', () => {
  const getParkDays = async query => {
    const { json } = await parkDayService.getParkDaysPayload({
      parkIds: 'epcot',
      ...query,
    });
    return JSON.parse(json).parkDays;
  };

  const requestDistinctDates = async dateCount => {
    for (let index = 0; index < dateCount; index += 1) {
      await getParkDays({ date: addDays('2030-01-01', index * 31) });
    }
  };

  it('defaults to the current date in Florida', async () => {
    expect(await getParkDays()).toMatchObject([{ date: '2026-09-30' }]);
  });

  it('returns a park once when it is listed twice', async () => {
    expect(await getParkDays({ parkIds: 'epcot,epcot' })).toHaveLength(1);
  });

  it('attaches a crowd word only to its own date', async () => {
    readCrowdWords.mockResolvedValue({
      epcot: {
        computed: {
          date: '2026-09-30',
          crowd: 'packed',
          updatedAt: START_TIME,
        },
      },
    });
    const parkDays = await getParkDays({ days: '2' });
    expect(parkDays.map(({ crowd }) => crowd)).toEqual(['packed', undefined]);
  });

  it.each([
    ['2026-09-29', false],
    ['2026-09-30', true],
    ['2027-09-30', true],
    ['2027-10-02', false],
  ])(
    'on September 30, 2026, gives %s an outlook: %s',
    async (date, expected) => {
      const [parkDay] = await getParkDays({ date });
      expect('outlook' in parkDay).toBe(expected);
    },
  );

  it('gives a closed day no outlook', async () => {
    records.hoursExceptions = [
      { parkId: 'epcot', date: '2026-09-30', closed: true },
    ];
    expect((await getParkDays())[0]).not.toHaveProperty('outlook');
  });

  it('follows changed levels after 30 seconds', async () => {
    expect(await getParkDays({ date: '2027-05-12' })).toMatchObject([
      { outlook: 'normal' },
    ]);
    records.parks.find(({ id }) => id === 'epcot').monthLevels = Array(12)
      .fill(50)
      .with(4, 90);
    now += CACHE_TTL_MS + 1;
    expect(await getParkDays({ date: '2027-05-12' })).toMatchObject([
      { outlook: 'packed' },
    ]);
  });

  it('follows new wait history after 30 seconds', async () => {
    const query = { parkIds: 'aquatica' };
    expect((await getParkDays(query))[0]).not.toHaveProperty('outlook');
    const ratios = listDates('2026-07-01', '2026-09-29').map(date => [date, 1]);
    readCrowdHistory.mockResolvedValue({
      dailyRatios: { aquatica: Object.fromEntries(ratios) },
      revision: 1,
    });
    now += CACHE_TTL_MS + 1;
    expect(await getParkDays(query)).toMatchObject([{ outlook: 'normal' }]);
  });

  it('serves changed hours after 30 seconds', async () => {
    await getParkDays();
    records.hoursExceptions = [
      { parkId: 'epcot', date: '2026-09-30', closed: true },
    ];
    now += CACHE_TTL_MS + 1;
    expect(await getParkDays()).toMatchObject([{ closed: true }]);
  });

  it('loads each source once whatever dates are requested', async () => {
    await requestDistinctDates(300);
    expect(readCatalogSnapshot).toHaveBeenCalledTimes(1);
    expect(readHoursExceptions).toHaveBeenCalledTimes(1);
    expect(readCrowdWords).toHaveBeenCalledTimes(1);
    expect(readCrowdHistory).toHaveBeenCalledTimes(1);
  });

  it('reuses the payload of a repeated query', async () => {
    const payload = await parkDayService.getParkDaysPayload({});
    expect(await parkDayService.getParkDaysPayload({})).toBe(payload);
  });

  it('evicts the oldest payload when the cache is full', async () => {
    const payload = await parkDayService.getParkDaysPayload({});
    await requestDistinctDates(MAX_CACHED_PAYLOADS);
    expect(await parkDayService.getParkDaysPayload({})).not.toBe(payload);
  });
});
