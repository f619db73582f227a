import { advanceTime } from '../entries/appLifecycle';
import { DOCUMENT_DIRECTORY } from '../entries/nativeMocks/FileSystemMock';
import { createNativePhone } from '../entries/nativePhone';

// How many changes reach the disk before the kill. The last lets any write finish.
const KILL_POINTS = Array.from({ length: 9 }, (_, index) => index);

let deviceBackup;
let phone;

const installApp = () => {
  phone = createNativePhone(() => {
    ({ deviceBackup } = require('../../adapters/deviceBackupAdapter'));
  });
  phone.app.startInBackground();
};

const interruptWrite = async (text, killPoint) => {
  phone.fileSystem.changesBeforeKill = killPoint;
  deviceBackup.write(text);
  await advanceTime();
  phone.fileSystem.changesBeforeKill = Infinity;
  await phone.app.restart();
};

beforeEach(installApp);

test('read resolves null on a fresh install', async () => {
  expect(await deviceBackup.read()).toBeNull();
});

test('read resolves the last written text after a restart', async () => {
  await deviceBackup.write('old copy');
  await deviceBackup.write('Заметка 🎃');
  await phone.app.restart();
  expect(await deviceBackup.read()).toBe('Заметка 🎃');
});

test.each(KILL_POINTS)(
  'a first write killed at %i leaves no copy or a whole one',
  async killPoint => {
    await interruptWrite('new copy', killPoint);
    expect([null, 'new copy']).toContain(await deviceBackup.read());
  },
);

describe.each(KILL_POINTS)('after a replacement killed at %i', killPoint => {
  const interruptReplacement = async () => {
    await deviceBackup.write('old copy');
    await interruptWrite('new copy', killPoint);
  };

  test('read resolves the old or the new copy', async () => {
    await interruptReplacement();
    expect(['old copy', 'new copy']).toContain(await deviceBackup.read());
  });

  test('a second kill keeps the surviving copy or the newest', async () => {
    for (const secondKillPoint of KILL_POINTS) {
      installApp();
      await interruptReplacement();
      const survivingCopy = await deviceBackup.read();
      await interruptWrite('newest copy', secondKillPoint);
      expect([survivingCopy, 'newest copy']).toContain(
        await deviceBackup.read(),
      );
    }
  });

  test('a finished write leaves one file', async () => {
    await interruptReplacement();
    await interruptWrite('newest copy', KILL_POINTS.at(-1));
    expect(phone.fileSystem.listPaths()).toEqual([
      `${DOCUMENT_DIRECTORY}/device-backup/backup.json`,
    ]);
  });

  test('remove leaves no file', async () => {
    await interruptReplacement();
    await deviceBackup.remove();
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});

describe('a write to a full disk', () => {
  let writeError;

  beforeEach(async () => {
    await deviceBackup.write('old copy');
    phone.fileSystem.isDiskFull = true;
    writeError = await deviceBackup.write('new copy').catch(error => error);
  });

  test('rejects', () => {
    expect(writeError.message).toContain('ENOSPC');
  });

  test('keeps the old copy', async () => {
    expect(await deviceBackup.read()).toBe('old copy');
  });

  test('leaves no partial file', () => {
    expect(phone.fileSystem.listPaths()).toHaveLength(1);
  });
});

test('the last of two overlapping writes is kept', async () => {
  await Promise.all([
    deviceBackup.write('old copy'),
    deviceBackup.write('new copy'),
  ]);
  expect(await deviceBackup.read()).toBe('new copy');
});

test('remove waits for a write in progress', async () => {
  await Promise.all([deviceBackup.write('old copy'), deviceBackup.remove()]);
  expect(await deviceBackup.read()).toBeNull();
});

test('remove resolves when there is no copy', async () => {
  await expect(deviceBackup.remove()).resolves.toBeUndefined();
});
