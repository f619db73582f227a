import fc from 'fast-check';
import { RECORD_TYPES } from '../../functions/contract/recordTypes';
import { ALL_RESORT_IDS, STORED_RECORDS } from '../support/storedRecords';
import { startKeyedServer, stopKeyedServers } from './support/keyedServer';

const FUZZ_OPTIONS = { seed: 6, numRuns: 200, endOnFailure: true };
const CURRENT_TIME = '2027-01-08T19:00:00Z';

const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    '',
    '__proto__',
    '__name__',
    'constructor',
    'a/b',
    '\ud800',
    '\0',
    'x'.repeat(5000),
    'universal',
    '2027-02-30T00:00:00+01',
    [[]],
    [null],
    1e308,
  ),
);

const mutateOneField = object =>
  fc
    .tuple(fc.constantFrom(...Object.keys(object)), arbitraryValue)
    .map(([field, value]) => ({ ...object, [field]: value }));

let server;
let key;

const expectNoServerError = async (route, body) => {
  const response = await server.sendRequest(route, key, body);
  expect([200, 400, 403, 404, 405, 409, 422]).toContain(response.status);
};

beforeEach(async () => {
  server = await startKeyedServer({ now: () => Date.parse(CURRENT_TIME) });
  key = await server.issueKey('editor', ...ALL_RESORT_IDS);
});

afterAll(stopKeyedServers);

it.each([
  [
    'backoffice/api/changes',
    mutateOneField({ type: 'parks', record: {}, baseVersion: 0 }).map(
      change => ({ changes: [change] }),
    ),
  ],
  [
    'backoffice/api/crowdWord',
    mutateOneField({ parkId: 'epcot', crowd: 'quiet' }),
  ],
  [
    'backoffice/api/undo',
    mutateOneField({ changeId: 'missing', skipChanged: true }),
  ],
  [
    'waitTimes',
    mutateOneField({
      parkId: 'epcot',
      ride: 'a',
      time: CURRENT_TIME,
      minutes: 5,
    }).map(wait => ({ waits: [wait] })),
  ],
])('%s accepts or refuses any body', (route, nearlyValidBody) => {
  const arbitraryBody = fc.oneof(
    { arbitrary: nearlyValidBody, weight: 4 },
    mutateOneField({ changes: [], waits: [] }),
    fc.array(arbitraryValue),
  );
  return fc.assert(
    fc.asyncProperty(arbitraryBody, body => expectNoServerError(route, body)),
    FUZZ_OPTIONS,
  );
});

it('accepts or refuses a record with any value in one field', () => {
  const arbitraryChange = fc
    .constantFrom(...RECORD_TYPES)
    .chain(type =>
      mutateOneField(STORED_RECORDS[type][0]).map(record => ({ type, record })),
    );
  return fc.assert(
    fc.asyncProperty(arbitraryChange, async ({ type, record }) => {
      const records = await server.backend.recordRepository.readRecords();
      const baseVersion =
        records[type].find(({ id }) => id === record.id)?.version ?? 0;
      await expectNoServerError('backoffice/api/changes', {
        changes: [{ type, record, baseVersion }],
      });
    }),
    {
      ...FUZZ_OPTIONS,
      examples: [{ name: 'a\ud800' }, { id: '__name__' }].map(fields => [
        { type: 'parks', record: { ...STORED_RECORDS.parks[0], ...fields } },
      ]),
    },
  );
});

it.each([
  '%',
  '%00',
  'api/%E0%A4%A',
  'api/recentChanges?before=a/b',
  'api/recentChanges?before=a&before=b',
  'api/workspace?hours=none',
  'backoffice/missing.js',
  'x'.repeat(5000),
])('refuses malformed path %#', route =>
  expectNoServerError(`backoffice/${route}`),
);
