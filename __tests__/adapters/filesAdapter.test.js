import { createNativePhone } from '../entries/nativePhone';
import { describeOnPlatform } from '../entries/platform';

let files;
let phone;

beforeEach(async () => {
  phone = createNativePhone(() => {
    ({ files } = require('../../adapters/filesAdapter'));
  });
  await phone.app.open();
});

describe('pickFile', () => {
  beforeEach(() => {
    phone.documentPicker.fileToPick = {
      name: 'my visits.csv',
      content: 'Café',
    };
  });

  test('reports the name and the size in bytes', async () => {
    expect(await files.pickFile()).toMatchObject({
      name: 'my visits.csv',
      size: 5,
    });
  });

  test('readText decodes UTF-8', async () => {
    const file = await files.pickFile();
    expect(await file.readText()).toBe('Café');
  });

  test.each([
    ['an empty file', []],
    ['every byte value', Array.from({ length: 256 }, (_, index) => index)],
  ])('readBytes reads %s', async (_description, content) => {
    phone.documentPicker.fileToPick.content = content;
    const file = await files.pickFile();
    expect(await file.readBytes()).toStrictEqual(Uint8Array.from(content));
  });

  test('resolves null when the picker is cancelled', async () => {
    phone.documentPicker.outcome = 'cancelled';
    expect(await files.pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    phone.documentPicker.outcome = 'failed';
    await expect(files.pickFile()).rejects.toThrow('no presenter');
  });

  describeOnPlatform('android', () => {
    test('measures a file whose provider reports no size', async () => {
      phone.documentPicker.omitsMetadata = true;
      expect(await files.pickFile()).toMatchObject({ name: '', size: 5 });
    });

    test('removeTemporaryFiles keeps the user’s own document', async () => {
      await files.pickFile();
      await files.removeTemporaryFiles();
      expect(phone.fileSystem.listPaths()).toEqual([
        'content://documents/picked',
      ]);
    });
  });

  describeOnPlatform('ios', () => {
    test('removeTemporaryFiles removes the picker’s copy', async () => {
      await files.pickFile();
      await files.removeTemporaryFiles();
      expect(phone.fileSystem.listPaths()).toEqual([]);
    });
  });
});

describe('saveFile', () => {
  const FILE = {
    fileName: '100% backup.json',
    mimeType: 'application/json',
    text: '{"note":"Café"}',
  };

  test('saves the text under the file name', async () => {
    await files.saveFile(FILE);
    expect(phone.documentPicker.savedFiles).toEqual([
      { name: FILE.fileName, text: FILE.text },
    ]);
  });

  test.each([
    ['completed', true],
    ['cancelled', false],
  ])('a %s dialog resolves %s', async (outcome, expected) => {
    phone.documentPicker.outcome = outcome;
    expect(await files.saveFile(FILE)).toBe(expected);
  });

  test('rejects when the copy fails', async () => {
    phone.documentPicker.outcome = 'failed';
    await expect(files.saveFile(FILE)).rejects.toThrow(
      /No output stream|no presenter/,
    );
  });

  test('saves nothing when the disk is full', async () => {
    phone.fileSystem.isDiskFull = true;
    await expect(files.saveFile(FILE)).rejects.toThrow('ENOSPC');
    expect(phone.documentPicker.savedFiles).toEqual([]);
  });

  test('removeTemporaryFiles removes the source copy', async () => {
    await files.saveFile(FILE);
    await files.removeTemporaryFiles();
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});
