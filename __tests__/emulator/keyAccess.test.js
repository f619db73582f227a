import {
  KEYED_REQUESTS_PER_MINUTE,
  MAX_KEYED_BODY_BYTES,
} from '../../functions/handlers/keyHandler';
import { createChange } from '../support/storedRecords';
import { startKeyedServer, stopKeyedServers } from './support/keyedServer';

// beforeAll adds the id of a change to a Disney record.
const undoBody = {};

const WRITE_ROUTES = [
  [
    'backoffice/api/changes',
    { changes: [createChange('parks', 'epcot', { name: 'Renamed' })] },
  ],
  ['backoffice/api/undo', undoBody],
  ['backoffice/api/crowdWord', { parkId: 'epcot', crowd: 'packed' }],
  [
    'waitTimes',
    {
      waits: [
        { parkId: 'epcot', ride: 1, time: '2027-01-08T14:00:00Z', minutes: 5 },
      ],
    },
  ],
];
const ROUTES = [
  ['backoffice/api/workspace', undefined],
  ['backoffice/api/pastHours', undefined],
  ['backoffice/api/recentChanges', undefined],
  ...WRITE_ROUTES,
];

let server;
let keys;

beforeAll(async () => {
  server = await startKeyedServer();
  keys = {
    wrong: { secret: 'gw_wrong' },
    revoked: await server.issueKey('editor', 'disney'),
    owner: await server.issueKey('editor', 'disney'),
    otherResort: await server.issueKey('editor', 'legoland'),
    feed: await server.issueKey('feed', 'disney'),
  };
  await server.backend.keyService.revokeKey(keys.revoked.id);
  const { editorService, changeLogService } = server.backend;
  await editorService.saveChanges(keys.owner, {
    changes: [createChange('resorts', 'disney', { hopCents: 1 })],
  });
  const { changes } = await changeLogService.listRecentChanges(keys.owner, {});
  undoBody.changeId = changes[0].id;
});

afterAll(stopKeyedServers);

describe.each(ROUTES)('%s', (route, body) => {
  it.each([
    ['missing', 401],
    ['wrong', 401],
    ['revoked', 401],
    ['feed', route === 'waitTimes' ? 200 : 403],
    ['owner', 200],
  ])('answers the %s key with %i', async (keyName, expectedStatus) => {
    const { status } = await server.sendRequest(route, keys[keyName], body);
    expect(status).toBe(expectedStatus);
  });
});

describe.each(WRITE_ROUTES)('POST %s', (route, body) => {
  it('refuses another resort’s key', async () => {
    expect(
      await server.sendRequest(route, keys.otherResort, body),
    ).toMatchObject({
      status: 403,
      body: { error: { code: 'resort_not_owned' } },
    });
  });

  it('refuses an oversized body', async () => {
    const padding = 'x'.repeat(MAX_KEYED_BODY_BYTES);
    const { status } = await server.sendRequest(route, keys.owner, {
      ...body,
      padding,
    });
    expect(status).toBe(413);
  });

  it('refuses GET', async () => {
    expect((await server.sendRequest(route, keys.owner)).status).toBe(405);
  });
});

it.each([
  ['missing', 401],
  ['otherResort', 403],
  ['feed', 403],
  ['owner', 200],
])(
  'answers the %s key’s change of crowd levels with %i',
  async (keyName, expectedStatus) => {
    const levels = {
      monthLevels: Array(12).fill(1),
      weekdayLevels: Array(7).fill(1),
      levelsCredit: keyName,
    };
    const { status } = await server.sendRequest(
      'backoffice/api/changes',
      keys[keyName],
      {
        changes: [createChange('parks', 'magic-kingdom', levels)],
      },
    );
    const park = await server.firestore.doc('parks/magic-kingdom').get();
    expect(status).toBe(expectedStatus);
    expect(park.get('levelsCredit') === keyName).toBe(expectedStatus === 200);
  },
);

it('returns only the records of the key’s resorts', async () => {
  const { body } = await server.sendRequest(
    'backoffice/api/workspace',
    keys.otherResort,
  );
  expect(body.records).toMatchObject({
    resorts: [{ id: 'legoland' }],
    houses: [],
    blockoutCalendars: [],
    hoursExceptions: [],
  });
});

it.each([
  ['pastHours', 'hoursExceptions'],
  ['recentChanges', 'changes'],
])('%s returns nothing of another resort', async (route, listName) => {
  const readList = async key =>
    (await server.sendRequest(`backoffice/api/${route}`, key)).body[listName];
  expect(await readList(keys.owner)).not.toEqual([]);
  expect(await readList(keys.otherResort)).toEqual([]);
});

it.each([
  'editorKeys',
  'installs',
  'snapshots',
  'hoursMonths',
  'changeLog',
  'crowdHistory',
])('cannot write to %s', async type => {
  const { status } = await server.sendRequest(
    'backoffice/api/changes',
    keys.owner,
    {
      changes: [
        { type, record: { id: 'x', resortId: 'disney' }, baseVersion: 0 },
      ],
    },
  );
  expect(status).toBe(400);
});

it.each(['editorKeys', 'installs'])('has no route to %s', async collection => {
  expect(
    (await server.sendRequest(`backoffice/api/${collection}`, keys.owner))
      .status,
  ).toBe(404);
});

it('stores no secret', async () => {
  const { docs } = await server.firestore.collection('editorKeys').get();
  const storedText = JSON.stringify(
    docs.map(document => [document.id, document.data()]),
  );
  expect(storedText).toContain(keys.owner.id);
  expect(storedText).not.toContain(keys.owner.secret.slice(-32));
});

it.each(['backoffice/api/changes', 'waitTimes'])(
  'limits the rate of %s',
  async route => {
    const { sendRequest } = await startKeyedServer();
    for (let index = 0; index < KEYED_REQUESTS_PER_MINUTE; index += 1) {
      await sendRequest(route, null, {});
    }
    expect((await sendRequest(route, null, {})).status).toBe(429);
  },
);
