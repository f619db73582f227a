// server.json.gz holds the documents that version 1.0.0 wrote, and its replies from them.
// Its editor changed Animal Kingdom's price and two days' hours, and EPCOT has waits.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import * as v from 'valibot';
import { TEST_EDITOR_KEY } from '../../dev/sampleData/testKeys.mjs';
import { DAY_MS, HOUR_MS } from '../../functions/contract/calendarDates';
import { buildCatalogResponse } from '../../functions/contract/catalogResponse';
import { indexRecords } from '../../functions/contract/editingRules';
import { RECORD_TYPES } from '../../functions/contract/recordTypes';
import { createBackend } from '../../functions/createBackend';
import { CACHE_TTL_MS } from '../../functions/services/cacheService';
import { removeAuditFields } from '../../functions/services/comparisonService';
import {
  buildStarterRecords,
  STARTER_AUTHOR,
} from '../../functions/starter-catalog';
import { indexById } from '../../utils/collections';
import {
  CatalogResponseSchema,
  ParkDaysResponseSchema,
} from '../fixtures/version1/contract/catalogSchemas';
import {
  closeDatabases,
  connectToEmptyDatabase,
  fetchFromServer,
} from './support/testServer';

const { documents, replies } = JSON.parse(
  gunzipSync(
    readFileSync(path.join(__dirname, '../fixtures/version1/server.json.gz')),
  ),
  (_key, value) => (value?.type === 'Buffer' ? Buffer.from(value) : value),
);

afterAll(closeDatabases);

it.each([
  ['catalog', CatalogResponseSchema],
  ['parkDays?days=366', ParkDaysResponseSchema],
])('GET %s parses with version 1’s schema', async (route, schema) => {
  const body = await (await fetchFromServer(route)).json();
  expect(v.safeParse(schema, body).issues).toBeUndefined();
});

describe('a database that version 1 wrote', () => {
  let now;
  let firestore;
  let backend;
  let key;

  const readParkDays = async query =>
    JSON.parse((await backend.parkDayService.getParkDaysPayload(query)).json);

  const postWait = minutes =>
    backend.waitService.recordBatch(key, {
      waits: [
        {
          parkId: 'epcot',
          ride: 'Coaster',
          time: new Date(now).toISOString(),
          minutes,
        },
      ],
    });

  const seedCatalog = () =>
    backend.publishingService.seedRecords(
      STARTER_AUTHOR,
      buildStarterRecords(),
    );

  beforeEach(async () => {
    now = Date.parse(replies.catalog.serverTime);
    firestore = connectToEmptyDatabase();
    const batch = firestore.batch();
    Object.entries(documents).forEach(([documentPath, data]) =>
      batch.set(firestore.doc(documentPath), data),
    );
    await batch.commit();
    backend = createBackend(firestore, { now: () => now });
    key = await backend.keyService.authenticateKey(TEST_EDITOR_KEY, ['editor']);
  });

  it('is served as the same catalog', async () => {
    const { payload } = await backend.catalogService.getPublishedCatalog();
    expect(JSON.parse(payload.json)).toEqual(replies.catalog);
  });

  it('is served as the same hours and crowd words', async () => {
    expect(await readParkDays({ date: '2027-01-07', days: '3' })).toEqual(
      replies.parkDays,
    );
  });

  it('gives a word from its stored baseline', async () => {
    now += HOUR_MS;
    expect((await postWait(200)).crowdWords.epcot.crowd).toBe('packed');
  });

  it('gives an outlook from its waits after the next day’s first batch', async () => {
    now += DAY_MS;
    await postWait(60);
    const { parkDays } = await readParkDays({ parkIds: 'epcot' });
    expect(parkDays[0]).toHaveProperty('outlook');
  });

  it('gains every new fact of an unedited record when seeded', async () => {
    await seedCatalog();
    const { catalog } = await backend.catalogService.getPublishedCatalog();
    const { serverTime, ...expectedLists } = buildCatalogResponse(
      buildStarterRecords(),
      catalog.serverTime,
    );
    const missingIds = Object.entries(expectedLists).flatMap(
      ([type, records]) => {
        const servedRecords = new Set(
          catalog[type].map(record => JSON.stringify(record)),
        );
        return records
          .filter(record => !servedRecords.has(JSON.stringify(record)))
          .map(({ id }) => id);
      },
    );
    expect(missingIds).toEqual(['animal-kingdom']);
  });

  it('keeps the editor’s changes when seeded', async () => {
    await seedCatalog();
    const { parks, hoursExceptions } = indexRecords(
      await backend.recordRepository.readRecords(),
    );
    expect(parks.get('animal-kingdom').gatePriceCents).toBe(17500);
    expect(hoursExceptions.get('magic-kingdom_2026-12-01').close).toBe('17:00');
  });

  describe('in the back office', () => {
    const YEAR_QUERY = { date: '2026-03-01', days: '366' };

    const readRecords = async () =>
      (await backend.editorService.getWorkspace(key)).records;

    const saveRecords = (type, records) =>
      backend.editorService.saveChanges(key, {
        changes: records.map(record => ({
          type,
          record,
          baseVersion: record.version,
        })),
      });

    const undoLatestChange = async () => {
      const { changes } = await backend.changeLogService.listRecentChanges(
        key,
        {},
      );
      await backend.changeLogService.undoChange(key, {
        changeId: changes[0].id,
      });
    };

    beforeEach(async () => {
      key = await backend.keyService.issueKey({
        name: 'Editor',
        role: 'editor',
        resortIds: replies.catalog.resorts.map(({ id }) => id),
      });
    });

    it.each(RECORD_TYPES)('lists every document of %s', async type => {
      const expectedRecords = Object.entries(documents)
        .filter(([documentPath]) => documentPath.startsWith(`${type}/`))
        .map(([, data]) => data);
      expect(indexById((await readRecords())[type])).toEqual(
        indexById(expectedRecords),
      );
    });

    it('keeps every day’s hours when the first save splits them by month', async () => {
      const expectedParkDays = await readParkDays(YEAR_QUERY);
      const [resort] = (await readRecords()).resorts;
      await saveRecords('resorts', [{ ...resort, hopCents: 1 }]);
      await firestore.doc('snapshots/hours').delete();
      now += CACHE_TTL_MS + 1;
      expect(await readParkDays(YEAR_QUERY)).toEqual(expectedParkDays);
    });

    it('is republished unchanged', async () => {
      const expectedIndex = indexRecords(await readRecords());
      await backend.publishingService.republishRecords();
      expect(indexRecords(await readRecords())).toEqual(expectedIndex);
    });

    describe.each([
      ['resorts', { hopCents: 1 }],
      ['parks', { gatePriceCents: 1 }],
      ['tiers', { listPriceCents: 1 }],
      ['perks', { defaultSavingCents: 1 }],
      ['blockoutCalendars', { blockouts: [] }],
      ['events', { nightPriceCents: 1 }],
      ['houses', { retired: true }],
      ['hoursExceptions', { open: '08:15', close: '16:15' }],
    ])('after all %s are edited', (type, fields) => {
      let originalRecords;

      beforeEach(async () => {
        originalRecords = (await readRecords())[type];
        await saveRecords(
          type,
          originalRecords.map(record => ({ ...record, ...fields })),
        );
      });

      it('has the edit in each', async () => {
        expect((await readRecords())[type]).toMatchObject(
          originalRecords.map(() => fields),
        );
      });

      it('has each as it was after Undo', async () => {
        await undoLatestChange();
        const records = (await readRecords())[type];
        expect(indexById(records.map(removeAuditFields))).toEqual(
          indexById(originalRecords.map(removeAuditFields)),
        );
      });
    });
  });
});
