import { exportRawData, restoreBackup } from '../../store/backupThunks';
import { updateSettings } from '../../store/commitThunks';
import { saveTextFile } from '../../store/fileThunks';
import { deletePass, savePass } from '../../store/ledgerThunks';
import { StorageWriteError } from '../../store/recordStorage';
import { selectHasCatalog, selectLoadStatus } from '../../store/selectors';
import { eraseAllData, loadStore } from '../../store/storageThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import { buildPassFields, buildVisit } from '../support/builders';
import { readBackupText } from '../support/testHousehold';
import { launchPhone, logVisits } from '../support/testPhone';

jest.useFakeTimers();

const PASS_KEY = 'records:pass:pass';
let phone;
let savedRecords;

const readStoredRecords = () =>
  Object.fromEntries(
    [...phone.storage.values].filter(([key]) => key.startsWith('records:')),
  );

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(purchasePro());
  await phone.dispatch(savePass(buildPassFields()));
  await phone.dispatch(savePass(buildPassFields({ id: 'second' })));
  await phone.dispatch(logVisits([buildVisit({ note: 'Private note' })]));
  savedRecords = phone.getRecords();
  phone.storage.writes.length = 0;
});

test('records survive a restart', async () => {
  await phone.launchApp();
  expect(phone.getRecords()).toEqual(savedRecords);
});

describe.each([
  [
    'a read error',
    'unreadable',
    () => phone.device.setState({ failsReads: true }),
  ],
  [
    'broken JSON',
    'unreadable',
    () => phone.storage.values.set(PASS_KEY, '{"version":2,"da'),
  ],
  [
    'a value of the wrong shape',
    'unreadable',
    () => phone.storage.values.set(PASS_KEY, '{"version":2,"data":{}}'),
  ],
  [
    'a value that reads as null',
    'unreadable',
    () => phone.storage.values.set(PASS_KEY, null),
  ],
  [
    'a newer version',
    'newer',
    () => phone.storage.values.set(PASS_KEY, '{"version":3,"data":[]}'),
  ],
])('after %s', (_name, loadStatus, injectFault) => {
  beforeEach(async () => {
    injectFault();
    await phone.launchApp();
  });

  test(`the load status is ${loadStatus}`, () => {
    expect(phone.select(selectLoadStatus)).toBe(loadStatus);
  });

  test('no record is written', async () => {
    await expect(
      phone.dispatch(updateSettings({ hasOnboarded: true })),
    ).rejects.toThrow(/Cannot write/);
    expect(phone.storage.writes).toEqual([]);
  });
});

test('a read that takes a minute still loads everything', async () => {
  const { getMany } = phone.storage;
  phone.storage.getMany = keys =>
    new Promise(resolve => setTimeout(() => resolve(getMany(keys)), 60000));
  phone.startRuntime();
  await jest.advanceTimersByTimeAsync(61000);
  expect(phone.getRecords()).toEqual(savedRecords);
});

test('a retry after a read error loads everything', async () => {
  phone.device.setState({ failsReads: true });
  await phone.launchApp();
  phone.device.setState({ failsReads: false });
  await phone.dispatch(loadStore());
  expect(phone.getRecords()).toEqual(savedRecords);
});

test('a retry after a read error also loads the cached catalog', async () => {
  phone.device.setState({ failsReads: true, isOffline: true });
  await phone.launchApp();
  phone.device.setState({ failsReads: false });
  await phone.dispatch(loadStore());
  expect(phone.select(selectHasCatalog)).toBe(true);
});

test('unreadable data can be saved as it is', async () => {
  phone.storage.values.set(PASS_KEY, '{"broken');
  await phone.launchApp();
  await phone.dispatch(exportRawData(saveTextFile));
  expect(JSON.parse(phone.getSavedText()).rawValues).toEqual(
    readStoredRecords(),
  );
});

test('a save writes no pass but the one that it changed', async () => {
  await phone.dispatch(logVisits([buildVisit()]));
  expect(phone.storage.writes.map(Object.keys)).toEqual([
    ['records:settings', PASS_KEY],
  ]);
});

test('a save for two passes is one write', async () => {
  await phone.dispatch(
    logVisits([buildVisit(), buildVisit({ passId: 'second' })]),
  );
  expect(phone.storage.writes.map(Object.keys)).toEqual([
    ['records:settings', PASS_KEY, 'records:pass:second'],
  ]);
});

test('a write that fails once is tried again', async () => {
  jest
    .spyOn(phone.storage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await phone.dispatch(logVisits([buildVisit({ note: 'Second try' })]));
  expect(phone.storage.values.get(PASS_KEY)).toContain('Second try');
});

test('a failed write rejects and leaves the state as stored', async () => {
  phone.device.setState({ failsWrites: true });
  await expect(phone.dispatch(logVisits([buildVisit()]))).rejects.toThrow(
    StorageWriteError,
  );
  expect(phone.getRecords()).toBe(savedRecords);
});

test('concurrent saves are all kept', async () => {
  await Promise.all(
    [buildVisit(), buildVisit()].map(visit =>
      phone.runtime.store.dispatch(logVisits([visit])),
    ),
  );
  await phone.launchApp();
  expect(phone.getRecords().ledgers.pass.visits).toHaveLength(3);
});

test('a deleted pass stays deleted where removing its key fails', async () => {
  jest
    .spyOn(phone.storage, 'removeMany')
    .mockRejectedValue(new Error('SQLITE_BUSY'));
  await phone.dispatch(deletePass('pass'));
  await phone.launchApp();
  expect(Object.keys(phone.getRecords().ledgers)).toEqual(['second']);
});

test('erasing leaves no record, also after a restart', async () => {
  await phone.dispatch(eraseAllData());
  await phone.launchApp();
  expect(readStoredRecords()).toEqual({});
});

test('a save after erasing does not bring erased records back', async () => {
  await phone.dispatch(eraseAllData());
  await phone.dispatch(savePass(buildPassFields({ id: 'new' })));
  expect([...phone.storage.values.values()].join()).not.toMatch(
    new RegExp(`Private note|${savedRecords.settings.installId}`),
  );
});

test('erasing removes the copies of shared files', async () => {
  await phone.dispatch(eraseAllData());
  expect(phone.adapters.files.removeTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('the raw data restores the undamaged passes after starting over', async () => {
  phone.storage.values.set(PASS_KEY, '{"broken');
  await phone.launchApp();
  await phone.dispatch(exportRawData(saveTextFile));
  await phone.dispatch(eraseAllData());
  await phone.dispatch(restoreBackup(readBackupText(phone.getSavedText())));
  expect(phone.getRecords().ledgers).toEqual({
    second: savedRecords.ledgers.second,
  });
});

test('a damaged delivery log does not hide the passes', async () => {
  phone.storage.values.set('records:deliveryLog', '{"broken');
  await phone.launchApp();
  expect(phone.getRecords().ledgers).toEqual(savedRecords.ledgers);
});
