import { CACHE_TTL_MS } from '../../functions/services/cacheService';
import { buildStarterRecords } from '../../functions/starter-catalog';
import { findById } from '../../utils/collections';
import { createChange, STORED_RECORDS } from '../support/storedRecords';
import { startKeyedServer, stopKeyedServers } from './support/keyedServer';
import { fetchFromServer } from './support/testServer';

afterAll(stopKeyedServers);

describe('POST changes', () => {
  let now;
  let server;
  let key;

  const saveChanges = (...changes) =>
    server.sendRequest('backoffice/api/changes', key, { changes });
  const renamePark = (parkId, name) =>
    saveChanges(createChange('parks', parkId, { name }));
  const readRecords = () => server.backend.recordRepository.readRecords();

  beforeEach(async () => {
    now = Date.parse('2027-01-08T17:00:00.000Z');
    server = await startKeyedServer({ now: () => now });
    key = await server.issueKey('editor', 'disney');
  });

  it('records the key’s name and the server’s time, not the client’s', async () => {
    const { body } = await saveChanges(
      createChange('parks', 'epcot', {
        name: 'Renamed',
        changedBy: 'Other',
        version: 9,
      }),
    );
    expect(body.records.parks).toMatchObject([
      {
        version: 2,
        changedBy: key.name,
        changedAt: '2027-01-08T17:00:00.000Z',
      },
    ]);
  });

  it('is served once the cache expires', async () => {
    const { getPublishedCatalog } = server.backend.catalogService;
    await getPublishedCatalog();
    await renamePark('epcot', 'Renamed');
    now += CACHE_TTL_MS + 1;
    const { catalog } = await getPublishedCatalog();
    expect(catalog.parks.map(({ name }) => name)).toContain('Renamed');
  });

  it('returns a message for each invalid field', async () => {
    const { status, body } = await saveChanges(
      createChange('parks', 'epcot', { name: '', gatePriceCents: -1 }),
    );
    expect(status).toBe(422);
    expect(Object.keys(body.error.fieldErrors)).toEqual([
      'name',
      'gatePriceCents',
    ]);
  });

  it('saves nothing when one change has a broken reference', async () => {
    const expectedRecords = await readRecords();
    await saveChanges(
      createChange('parks', 'epcot', { name: 'Renamed' }),
      createChange('tiers', 'disney-incredi-pass', { perkIds: ['missing'] }),
    );
    expect(await readRecords()).toEqual(expectedRecords);
  });

  it('accepts one of two concurrent saves of a record', async () => {
    const responses = await Promise.all([
      renamePark('epcot', 'First'),
      renamePark('epcot', 'Second'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('publishes all concurrent saves of different records', async () => {
    const parks = STORED_RECORDS.parks.slice(0, 4);
    await Promise.all(parks.map(({ id }) => renamePark(id, 'Renamed')));
    expect(
      (await readRecords()).parks.filter(({ name }) => name === 'Renamed'),
    ).toHaveLength(4);
  });

  describe('after a house is added', () => {
    const EVENT_ID = 'brick-or-treat-2027';
    const readHouseIds = async () =>
      findById((await readRecords()).events, EVENT_ID).houseIds;

    beforeEach(async () => {
      key = await server.issueKey('editor', 'legoland');
      await saveChanges(
        createChange('houses', 'crypt', { name: 'Crypt', eventId: EVENT_ID }),
      );
    });

    it('accepts an edit of its event that began earlier', async () => {
      const { status } = await saveChanges(
        createChange('events', EVENT_ID, { provisional: false }),
      );
      expect(status).toBe(200);
      expect(await readHouseIds()).toEqual(['crypt']);
    });

    it('keeps it in its event when seeding', async () => {
      await server.backend.publishingService.seedRecords(
        'Seed',
        buildStarterRecords(),
      );
      expect(await readHouseIds()).toEqual(['crypt']);
    });
  });

  describe('after an event is retired', () => {
    const EVENT_ID = 'horror-nights-2027';
    const listOfferedTierIds = async () => {
      const { catalog } =
        await server.backend.catalogService.getPublishedCatalog();
      return catalog.tiers
        .filter(({ eventId, retired }) => eventId === EVENT_ID && !retired)
        .map(({ id }) => id);
    };

    beforeEach(async () => {
      key = await server.issueKey('editor', 'universal');
      await saveChanges(
        createChange('tiers', 'rush-of-fear-2027', { retired: true }),
      );
      await saveChanges(createChange('events', EVENT_ID, { retired: true }));
    });

    it('publishes its passes as retired', async () => {
      expect(await listOfferedTierIds()).toEqual([]);
    });

    it('restores with it the passes that were not already retired', async () => {
      await saveChanges({
        ...createChange('events', EVENT_ID),
        baseVersion: 2,
      });
      const tierIds = await listOfferedTierIds();
      expect(tierIds).toHaveLength(3);
      expect(tierIds).not.toContain('rush-of-fear-2027');
    });
  });
});

describe('the page', () => {
  it('allows scripts only from its own origin', async () => {
    const { headers } = await fetchFromServer('backoffice');
    expect(headers.get('Content-Security-Policy')).toContain(
      "default-src 'none';script-src 'self';",
    );
  });

  it.each(['backoffice', 'backoffice/'])(
    'links to its script from %s',
    async route => {
      const response = await fetchFromServer(route);
      const [, scriptPath] = /src="(.+?)"/.exec(await response.text());
      const { headers } = await fetch(new URL(scriptPath, response.url), {
        method: 'HEAD',
      });
      expect(headers.get('Content-Type')).toContain('javascript');
    },
  );
});
