import { pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { files } from '../../adapters/filesAdapter';
import { mockPlatform } from './mockPlatform';

jest.mock('@react-native-documents/picker', () =>
  require('./libraryMocks').createDocumentPickerMock(),
);
jest.mock('react-native-file-access', () =>
  require('./libraryMocks').createFileAccessMock(),
);

const DOCUMENT = { uri: 'content://documents/1', name: 'visits.csv', size: 9 };
const TEMPORARY_DIRECTORY = '/mock/CacheDir/transfers';

beforeEach(() => {
  pick.mockResolvedValue([DOCUMENT]);
  FileSystem.filesystem = new Map([[DOCUMENT.uri, 'Date,Park']]);
});

test('reports the name and size', async () => {
  expect(await files.pickFile()).toMatchObject({ name: 'visits.csv', size: 9 });
});

test.each(['ios', 'android'])('readText reads the file on %s', async os => {
  mockPlatform(os);
  const file = await files.pickFile();
  expect(await file.readText()).toBe('Date,Park');
});

test.each([
  ['ios', `${TEMPORARY_DIRECTORY}/picked`],
  ['android', DOCUMENT.uri],
])('on %s the picked file ends at %s', async (os, path) => {
  mockPlatform(os);
  await files.pickFile();
  expect([...FileSystem.filesystem.keys()]).toEqual([path]);
});

test('measures a file whose provider reports no size', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);
  expect(await files.pickFile()).toMatchObject({ size: 9 });
});

test('resolves null when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await files.pickFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue(new Error('no activity'));
  await expect(files.pickFile()).rejects.toThrow('no activity');
});

test('removeTemporaryFiles removes only its own directory', async () => {
  FileSystem.filesystem.set(TEMPORARY_DIRECTORY, '');
  await files.removeTemporaryFiles();
  expect([...FileSystem.filesystem.keys()]).toEqual([DOCUMENT.uri]);
});
