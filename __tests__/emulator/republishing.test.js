import { FieldValue } from 'firebase-admin/firestore';
import { createChange } from '../support/storedRecords';
import { startKeyedServer, stopKeyedServers } from './support/keyedServer';

let server;

const readRecords = () => server.backend.recordRepository.readRecords();

const readEpcot = async () =>
  (await readRecords()).parks.find(({ id }) => id === 'epcot');

const republishRecords = () =>
  server.backend.publishingService.republishRecords();

const editDocument = (path, fields) =>
  server.firestore.doc(path).set(fields, { merge: true });

beforeEach(async () => {
  server = await startKeyedServer();
});

afterAll(stopKeyedServers);

it('keeps unedited records, in their published order', async () => {
  const expectedRecords = await readRecords();
  await republishRecords();
  expect(await readRecords()).toEqual(expectedRecords);
});

it('publishes a document that was edited directly', async () => {
  await editDocument('parks/epcot', { name: 'Edited' });
  await republishRecords();
  expect(await readEpcot()).toMatchObject({ name: 'Edited' });
});

it('refuses an editor’s save from before the direct edit', async () => {
  const key = await server.issueKey('editor', 'disney');
  await editDocument('parks/epcot', { name: 'Edited' });
  await republishRecords();
  const { status } = await server.sendRequest('backoffice/api/changes', key, {
    changes: [createChange('parks', 'epcot', { gatePriceCents: 100 })],
  });
  expect(status).toBe(409);
});

it('withdraws a month’s only park day once its document is deleted', async () => {
  const expectedRecords = await readRecords();
  await server.backend.publishingService.saveRecords('Ana', () => ({
    hoursExceptions: [{ parkId: 'epcot', date: '2031-07-04', closed: true }],
  }));
  await server.firestore.doc('hoursExceptions/epcot_2031-07-04').delete();
  await republishRecords();
  expect(await readRecords()).toEqual(expectedRecords);
});

it('fills in the default of an omitted field', async () => {
  await editDocument('parks/epcot', { aliases: FieldValue.delete() });
  await republishRecords();
  expect(await readEpcot()).toMatchObject({ aliases: [] });
});

it('rebuilds a deleted snapshot with each record’s version and author', async () => {
  const expectedPark = await readEpcot();
  await server.firestore.doc('snapshots/catalog').delete();
  await republishRecords();
  expect(await readEpcot()).toEqual(expectedPark);
});

it.each([
  ['an invalid field', 'parks/epcot', { name: 7 }, 'name'],
  ['another document’s id', 'parks/epcot', { id: 'magic-kingdom' }, 'id'],
  [
    'a broken reference',
    'tiers/disney-incredi-pass',
    { parkIds: ['missing'] },
    'parkIds',
  ],
])(
  'keeps the snapshots and names a document with %s',
  async (_description, path, fields, expectedField) => {
    const expectedRecords = await readRecords();
    await editDocument(path, fields);
    await expect(republishRecords()).rejects.toThrow(
      `${path}: ${expectedField}:`,
    );
    expect(await readRecords()).toEqual(expectedRecords);
  },
);
