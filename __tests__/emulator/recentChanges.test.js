import { DAY_MS, listDates } from '../../functions/contract/calendarDates';
import {
  CHANGE_RETENTION_DAYS,
  indexRecords,
} from '../../functions/contract/editingRules';
import { PAGE_SIZE } from '../../functions/services/changeLogService';
import { buildChange } from '../../backoffice/services/changeService';
import { buildSeasonCopy } from '../../backoffice/services/seasonCopyService';
import { createHoursChange, STORED_INDEX } from '../support/storedRecords';
import { startKeyedServer, stopKeyedServers } from './support/keyedServer';

let now;
let server;
let key;

const readIndex = async () =>
  indexRecords(await server.backend.recordRepository.readRecords());

const readRecord = async (type, id) => (await readIndex())[type].get(id);

const postBody = (route, body, author = key) => {
  now += 1000;
  return server.sendRequest(`backoffice/api/${route}`, author, body);
};

const readPage = async (reader = key, query = '') =>
  (await server.sendRequest(`backoffice/api/recentChanges${query}`, reader))
    .body;

/** Returns the id of the logged change. */
const saveChanges = async changes => {
  expect((await postBody('changes', { changes })).status).toBe(200);
  return (await readPage()).changes[0]?.id;
};

const saveRecord = async (type, id, fields) =>
  saveChanges([
    buildChange(type, await readRecord(type, id), { id, ...fields }),
  ]);

const savePrice = gatePriceCents =>
  saveRecord('parks', 'epcot', { gatePriceCents });

const readPrice = async () =>
  (await readRecord('parks', 'epcot')).gatePriceCents;

const undoChange = (changeId, options) =>
  postBody('undo', { changeId, ...options });

const STARTER_PRICE = STORED_INDEX.parks.get('epcot').gatePriceCents;

beforeEach(async () => {
  now = Date.parse('2027-01-08T17:00:00.000Z');
  server = await startKeyedServer({ now: () => now });
  key = await server.issueKey('editor', 'disney', 'universal');
});

afterAll(stopKeyedServers);

describe('GET recentChanges', () => {
  it('lists who changed what', async () => {
    await savePrice(100);
    expect((await readPage()).changes).toMatchObject([
      {
        kind: 'save',
        changedBy: key.name,
        changedAt: '2027-01-08T17:00:01.000Z',
        edits: [
          {
            type: 'parks',
            before: { gatePriceCents: STARTER_PRICE },
            after: { gatePriceCents: 100 },
          },
        ],
      },
    ]);
  });

  it('omits a save that changed nothing', async () => {
    await saveRecord('parks', 'epcot', { retired: false });
    expect((await readPage()).changes).toEqual([]);
  });

  it('omits a blockout calendar that was added empty', async () => {
    await saveRecord('blockoutCalendars', 'disney-incredi-pass', {
      blockouts: [],
    });
    expect((await readPage()).changes).toEqual([]);
  });

  it('continues on a second page', async () => {
    for (let price = 0; price <= PAGE_SIZE; price += 1) {
      await savePrice(price);
    }
    const { nextBefore } = await readPage();
    expect(await readPage(key, `?before=${nextBefore}`)).toMatchObject({
      changes: [{ edits: [{ after: { gatePriceCents: 0 } }] }],
      nextBefore: null,
    });
  });

  it('serves a key with more resorts than one query can name', async () => {
    const otherIds = Array.from(
      { length: 40 },
      (_, index) => `resort-${index}`,
    );
    await savePrice(100);
    const reader = await server.issueKey('editor', ...otherIds, 'disney');
    expect((await readPage(reader)).changes).toHaveLength(1);
  });

  it('omits a record that has since moved to another resort', async () => {
    const perk = { ...STORED_INDEX.perks.get('disney-parking'), id: 'new' };
    await saveRecord('perks', 'new', perk);
    await saveRecord('perks', 'new', { resortId: 'universal' });
    const reader = await server.issueKey('editor', 'disney');
    expect((await readPage(reader)).changes).toEqual([]);
  });
});

describe('a change that has expired', () => {
  let changeId;

  beforeEach(async () => {
    changeId = await savePrice(100);
    now += CHANGE_RETENTION_DAYS * DAY_MS;
  });

  it('is not listed', async () => {
    expect((await readPage()).changes).toEqual([]);
  });

  it('cannot be undone', async () => {
    expect((await undoChange(changeId)).status).toBe(404);
  });

  it('is due for deletion by the TTL policy', async () => {
    const document = await server.firestore.doc(`changeLog/${changeId}`).get();
    expect(document.get('expiresAt').toMillis()).toBe(now);
  });
});

describe('POST undo', () => {
  it('saves the earlier content as a new version', async () => {
    await undoChange(await savePrice(100));
    expect(await readRecord('parks', 'epcot')).toMatchObject({
      gatePriceCents: STARTER_PRICE,
      version: 3,
    });
  });

  it('is listed above the change, which is marked as undone', async () => {
    await undoChange(await savePrice(100));
    expect((await readPage()).changes).toMatchObject([
      { kind: 'undo', isUndone: false },
      { kind: 'save', isUndone: true },
    ]);
  });

  it('changes nothing when repeated', async () => {
    const changeId = await savePrice(100);
    await undoChange(changeId);
    expect(await undoChange(changeId)).toMatchObject({
      status: 200,
      body: { records: { parks: [] } },
    });
  });

  it('refuses a record that has changed since, and names who changed it', async () => {
    const changeId = await savePrice(100);
    await savePrice(200);
    expect(await undoChange(changeId, { skipChanged: true })).toMatchObject({
      status: 409,
      body: {
        error: { code: 'changed_since', record: { changedBy: key.name } },
      },
    });
    expect(await readPrice()).toBe(200);
  });

  it('undoes a record’s saves from the newest back', async () => {
    const firstId = await savePrice(100);
    await undoChange(await savePrice(200));
    await undoChange(firstId);
    expect(await readPrice()).toBe(STARTER_PRICE);
  });

  it('applies the rules of any other save', async () => {
    const changeId = await saveRecord('houses', 'horror-nights-2026-sinners', {
      name: 'Saints',
    });
    await saveRecord('houses', 'new', {
      name: 'Sinners',
      eventId: 'horror-nights-2026',
    });
    expect((await undoChange(changeId)).status).toBe(422);
  });

  it('refuses to retire an added perk that a tier has gained since', async () => {
    const perk = { ...STORED_INDEX.perks.get('disney-parking'), id: 'new' };
    const changeId = await saveRecord('perks', 'new', perk);
    await saveRecord('tiers', 'disney-pirate', { perkIds: ['new'] });
    expect((await undoChange(changeId)).body.error).toMatchObject({
      isDependent: true,
      record: { id: 'disney-pirate' },
    });
  });
});

describe('undoing a season copy', () => {
  const copyChanges = buildSeasonCopy(
    STORED_INDEX,
    STORED_INDEX.events.get('horror-nights-2027'),
    'abc',
  );
  const [eventId, tierId] = copyChanges.map(({ record }) => record.id);
  let changeId;

  beforeEach(async () => {
    changeId = await saveChanges(copyChanges);
  });

  it('retires the event, and leaves its tiers and blockouts intact', async () => {
    expect((await undoChange(changeId)).body.records).toMatchObject({
      events: [{ name: 'Halloween Horror Nights 2028', retired: true }],
      tiers: [],
      blockoutCalendars: [],
    });
  });

  describe.each([
    ['tiers', tierId, { listPriceCents: 100 }],
    ['blockoutCalendars', tierId, { blockouts: [{ date: '2028-10-01' }] }],
    ['houses', 'crypt', { name: 'Crypt', eventId }],
  ])('after a save of its %s', (type, id, fields) => {
    let laterChangeId;

    beforeEach(async () => {
      laterChangeId = await saveRecord(type, id, fields);
    });

    it('is refused, and names that record', async () => {
      expect((await undoChange(changeId)).body.error).toMatchObject({
        code: 'changed_since',
        isDependent: true,
        type,
        record: { id },
      });
    });

    it('succeeds once that save is undone', async () => {
      await undoChange(laterChangeId);
      await undoChange(changeId);
      expect((await readRecord('events', eventId)).retired).toBe(true);
    });
  });
});

describe('an import of 61 days for two resorts’ parks', () => {
  let changeId;

  const listImportedIds = async () =>
    [...(await readIndex()).hoursExceptions.values()]
      .filter(({ date, close }) => date.startsWith('2031') && close)
      .map(({ id }) => id);

  beforeEach(async () => {
    changeId = await saveChanges(
      ['epcot', 'volcano-bay'].flatMap(parkId =>
        listDates('2031-06-01', '2031-07-31').map(date =>
          createHoursChange(parkId, date),
        ),
      ),
    );
  });

  it('is undone whole', async () => {
    await undoChange(changeId);
    expect(await listImportedIds()).toEqual([]);
  });

  it('shows an editor only the days of their resort', async () => {
    const reader = await server.issueKey('editor', 'universal');
    const page = await readPage(reader);
    expect(page.changes[0].editCount).toBe(61);
    expect(JSON.stringify(page)).not.toMatch(/epcot|"disney"/);
  });

  it('is undone by an editor only for their resort', async () => {
    await postBody(
      'undo',
      { changeId },
      await server.issueKey('editor', 'universal'),
    );
    expect(await listImportedIds()).toEqual(
      Array(61).fill(expect.stringMatching(/^epcot/)),
    );
  });

  describe('of which one has changed since', () => {
    const CHANGED_ID = 'epcot_2031-07-04';

    beforeEach(() =>
      saveRecord('hoursExceptions', CHANGED_ID, { close: '23:00' }),
    );

    it('is not undone without skipChanged', async () => {
      expect((await undoChange(changeId)).body.error).toMatchObject({
        changedCount: 1,
        canSkipChanged: true,
      });
      expect(await listImportedIds()).toHaveLength(122);
    });

    it('is undone except for that day with skipChanged', async () => {
      await undoChange(changeId, { skipChanged: true });
      expect(await listImportedIds()).toEqual([CHANGED_ID]);
    });
  });
});
