import { DEVICE_BACKUP_KEY } from '../../dev/fakes/fakeDeviceBackup';
import { findHomePrompt } from '../../services/backup/promptPresenter';
import {
  recoverFromDeviceBackup,
  restoreBackup,
  saveBackup,
} from '../../store/backupThunks';
import { dismissPrompt } from '../../store/commitThunks';
import { selectViewContext } from '../../store/contexts';
import {
  readDeviceBackup,
  setDeviceBackupEnabled,
} from '../../store/deviceBackupThunks';
import { savePass } from '../../store/ledgerThunks';
import { selectHasFoundDeviceBackup } from '../../store/selectors';
import { eraseAllData } from '../../store/storageThunks';
import { buildPassFields, buildVisits, TODAY } from '../support/builders';
import { readBackupText } from '../support/testHousehold';
import { launchPhone, logVisits } from '../support/testPhone';

jest.useFakeTimers({ advanceTimers: true });

let phone;

const readCopy = () => phone.storage.values.get(DEVICE_BACKUP_KEY);
const countCopiedVisits = () =>
  readBackupText(readCopy()).ledgers.pass.visits.length;
const waitForCopy = () => jest.advanceTimersByTimeAsync(2000);
const addVisits = count =>
  phone.dispatch(logVisits(buildVisits(Array(count).fill(TODAY))));
const getPrompt = () =>
  findHomePrompt(
    phone.select(selectViewContext),
    phone.getRecords(),
    phone.select(selectHasFoundDeviceBackup),
  );
const getPromptKind = () => getPrompt()?.kind;

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields()));
});

test.each([
  [2, undefined],
  [3, 'backupQuestion'],
])('with %i visits Home’s prompt is %s', async (count, kind) => {
  await addVisits(count);
  expect(getPromptKind()).toBe(kind);
});

test('no copy is made before the user answers', async () => {
  await addVisits(3);
  await waitForCopy();
  expect(readCopy()).toBeUndefined();
});

test('Home offers the recap once a term has ended', async () => {
  await addVisits(1);
  await phone.setClock('2027-01-10', '12:00');
  expect(getPromptKind()).toBe('recap');
});

describe('with No', () => {
  beforeEach(() => phone.dispatch(setDeviceBackupEnabled(false)));

  test.each([
    [19, undefined],
    [20, 'backupSuggestion'],
  ])('after %i entries Home’s prompt is %s', async (count, kind) => {
    await addVisits(count);
    expect(getPromptKind()).toBe(kind);
  });

  test('a backup ends the suggestion', async () => {
    await addVisits(20);
    await phone.dispatch(saveBackup());
    expect(getPromptKind()).toBeUndefined();
  });
});

describe('with Yes', () => {
  beforeEach(async () => {
    await addVisits(3);
    await phone.dispatch(setDeviceBackupEnabled(true));
    await waitForCopy();
  });

  test('a save does not wait for the copy', async () => {
    await addVisits(1);
    expect(countCopiedVisits()).toBe(3);
  });

  test('the copy follows a save', async () => {
    await addVisits(1);
    await waitForCopy();
    expect(countCopiedVisits()).toBe(4);
  });

  test.each([
    ['Erase all data', eraseAllData()],
    ['changing the answer', setDeviceBackupEnabled(false)],
  ])('%s removes the copy', async (_name, thunk) => {
    await phone.dispatch(thunk);
    await waitForCopy();
    expect(readCopy()).toBeUndefined();
  });

  describe('a fresh install', () => {
    let copy;

    const restoreCopy = async () =>
      phone.dispatch(restoreBackup(await phone.dispatch(readDeviceBackup())));

    beforeEach(async () => {
      copy = readCopy();
      phone = await launchPhone({
        storedValues: { [DEVICE_BACKUP_KEY]: copy },
      });
    });

    test('offers to restore', () => {
      expect(getPromptKind()).toBe('foundBackup');
    });

    test('does not overwrite the copy before restoring it', async () => {
      await phone.dispatch(savePass(buildPassFields({ id: 'new' })));
      await waitForCopy();
      expect(readCopy()).toBe(copy);
    });

    test('warns that answering the backup question discards the copy', async () => {
      await phone.dispatch(dismissPrompt('foundBackup'));
      await phone.dispatch(savePass(buildPassFields()));
      await addVisits(3);
      expect(getPrompt().message).toMatch(/Either answer discards the copy/);
    });

    test('restores the visits', async () => {
      await restoreCopy();
      expect(phone.getRecords().ledgers.pass.visits).toHaveLength(3);
    });

    test('keeps the answer after restoring', async () => {
      await restoreCopy();
      expect(phone.getRecords().settings.deviceBackup).toBe('on');
    });
  });

  describe('with unreadable data', () => {
    beforeEach(async () => {
      phone.storage.values.set('records:pass:pass', '{"broken');
      await phone.launchApp();
    });

    test('the copy is found', () => {
      expect(phone.select(selectHasFoundDeviceBackup)).toBe(true);
    });

    test('the copy can replace it', async () => {
      await phone.dispatch(recoverFromDeviceBackup());
      expect(phone.getRecords().ledgers.pass.visits).toHaveLength(3);
    });
  });
});
