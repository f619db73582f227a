import { addDays } from '../../../functions/contract/calendarDates';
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
let readSnapshot;
let readCrowdWords;
let catalogService;
let parkDayService;

beforeEach(() => {
  now = Date.parse(START_TIME);
  records = buildStarterRecords();
  readSnapshot = jest.fn(async () => ({ publishedAt: START_TIME, records }));
  readCrowdWords = jest.fn(async () => ({}));
  const dependencies = {
    recordRepository: { readSnapshot },
    crowdRepository: { readCrowdWords },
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
    expect(readSnapshot).toHaveBeenCalledTimes(1);
  });

  it('does not read again within 30 seconds', async () => {
    await catalogService.getPublishedCatalog();
    now += CACHE_TTL_MS;
    await catalogService.getPublishedCatalog();
    expect(readSnapshot).toHaveBeenCalledTimes(1);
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
    readSnapshot.mockRejectedValueOnce(new Error('unavailable'));
    await expect(catalogService.getPublishedCatalog()).rejects.toMatchObject({
      status: 503,
    });
    await expect(catalogService.getPublishedCatalog()).resolves.toHaveProperty(
      'catalog',
    );
  });

  it('fails with 503 before the first publication', async () => {
    readSnapshot.mockResolvedValue(null);
    await expect(catalogService.getPublishedCatalog()).rejects.toMatchObject({
      status: 503,
      code: 'catalog_not_published',
    });
  });
});

describe('parkDayService', () => {
  const getEpcotDays = async query => {
    const { json } = await parkDayService.getParkDaysPayload({
      parkIds: 'epcot',
      ...query,
    });
    return JSON.parse(json).parkDays;
  };

  const requestDistinctDates = async dateCount => {
    for (let index = 0; index < dateCount; index += 1) {
      await getEpcotDays({ date: addDays('2030-01-01', index * 31) });
    }
  };

  it('defaults to the current date in Florida', async () => {
    expect(await getEpcotDays()).toMatchObject([{ date: '2026-09-30' }]);
  });

  it('returns a park once when it is listed twice', async () => {
    expect(await getEpcotDays({ parkIds: 'epcot,epcot' })).toHaveLength(1);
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
    const parkDays = await getEpcotDays({ days: '2' });
    expect(parkDays.map(({ crowd }) => crowd)).toEqual(['packed', undefined]);
  });

  it('serves changed hours after 30 seconds', async () => {
    await getEpcotDays();
    records.hoursExceptions = [
      { parkId: 'epcot', date: '2026-09-30', closed: true },
    ];
    now += CACHE_TTL_MS + 1;
    expect(await getEpcotDays()).toMatchObject([{ closed: true }]);
  });

  it('makes three reads whatever dates are requested', async () => {
    await requestDistinctDates(300);
    expect(readSnapshot).toHaveBeenCalledTimes(2);
    expect(readCrowdWords).toHaveBeenCalledTimes(1);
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
