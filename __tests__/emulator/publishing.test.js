import { Transaction } from 'firebase-admin/firestore';
import { createBackend } from '../../functions/createBackend';
import { closeDatabases, connectToEmptyDatabase } from './support/testServer';

const createHouse = (id, name = id) => ({ id, eventId: 'event', name });

let firestore;
let publishingService;
let recordRepository;

const saveHouses = (...houses) =>
  publishingService.saveRecords('Ana', () => ({ houses }));

const readPublishedHouses = async () =>
  (await recordRepository.readCatalogSnapshot()).records.houses;

beforeEach(async () => {
  firestore = connectToEmptyDatabase();
  ({ publishingService, recordRepository } = createBackend(firestore));
  await publishingService.seedRecords('Seed', {
    houses: [createHouse('first')],
  });
});

afterEach(() => jest.restoreAllMocks());

afterAll(closeDatabases);

describe('saveRecords', () => {
  it('stores the same record in its document and the snapshot', async () => {
    await saveHouses(createHouse('first', 'Renamed'));
    const document = await firestore.doc('houses/first').get();
    expect(document.get('name')).toBe('Renamed');
    expect(await readPublishedHouses()).toEqual([document.data()]);
  });

  it('records the version, author and time of a change', async () => {
    const { houses } = await saveHouses(createHouse('first', 'Renamed'));
    expect(houses).toMatchObject([
      { version: 2, changedBy: 'Ana', changedAt: expect.any(String) },
    ]);
  });

  it.each([
    [
      'an unchanged record',
      { houses: [{ ...createHouse('first'), retired: undefined }] },
    ],
    [
      'a change of hours',
      {
        hoursExceptions: [
          { parkId: 'epcot', date: '2027-01-08', closed: true },
        ],
      },
    ],
  ])('keeps the catalog snapshot for %s', async (_description, changes) => {
    const expectedSnapshot = await recordRepository.readCatalogSnapshot();
    await publishingService.saveRecords('Ana', () => changes);
    expect(await recordRepository.readCatalogSnapshot()).toEqual(
      expectedSnapshot,
    );
  });

  it('saves nothing when one record is invalid', async () => {
    await expect(
      saveHouses(createHouse('second'), createHouse('third', '')),
    ).rejects.toThrow('houses.1.name');
    expect(await readPublishedHouses()).toHaveLength(1);
  });

  it('reads only the catalog snapshot and the hours index', async () => {
    const getSpy = jest.spyOn(Transaction.prototype, 'get');
    const getAllSpy = jest.spyOn(Transaction.prototype, 'getAll');
    await saveHouses(createHouse('second'));
    expect(getSpy).not.toHaveBeenCalled();
    expect(getAllSpy.mock.calls.flat().map(({ path }) => path)).toEqual([
      'snapshots/catalog',
      'snapshots/hoursIndex',
    ]);
  });

  it('publishes every one of several concurrent saves', async () => {
    const ids = ['a', 'b', 'c', 'd', 'e'];
    await Promise.all(ids.map(id => saveHouses(createHouse(id))));
    const houses = await readPublishedHouses();
    expect(houses.map(({ id }) => id).sort()).toEqual([...ids, 'first']);
  });
});

describe('seedRecords', () => {
  const seedHouses = (...houses) =>
    publishingService.seedRecords('Seed', { houses });

  it('adds a missing record', async () => {
    expect(await seedHouses(createHouse('second'))).toMatchObject([
      { outcome: 'added' },
    ]);
    expect(await readPublishedHouses()).toHaveLength(2);
  });

  it('updates a record that no editor has saved', async () => {
    expect(await seedHouses(createHouse('first', 'Corrected'))).toMatchObject([
      { outcome: 'updated', fields: ['name'] },
    ]);
    expect(await readPublishedHouses()).toMatchObject([
      { name: 'Corrected', version: 2 },
    ]);
  });

  it('keeps a record that an editor has saved', async () => {
    await saveHouses(createHouse('first', 'Edited'));
    expect(await seedHouses(createHouse('first', 'Corrected'))).toMatchObject([
      { outcome: 'kept', fields: ['name'], changedBy: 'Ana' },
    ]);
    expect(await readPublishedHouses()).toMatchObject([{ name: 'Edited' }]);
  });

  it('reports nothing for a record that is already stored', async () => {
    expect(await seedHouses(createHouse('first'))).toEqual([]);
  });
});
