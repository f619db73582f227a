import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { files } from '../../adapters/filesAdapter';

jest.mock('@react-native-documents/picker', () =>
  require('./libraryMocks').createDocumentPickerMock(),
);

const DOCUMENT = { uri: 'content://documents/1', name: 'visits.csv', size: 9 };

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([DOCUMENT]);
  global.fetch = jest.fn(async () => new Response('Date,Park'));
});

test('reports the name and size without copying the file', async () => {
  expect(await files.pickFile()).toMatchObject({ name: 'visits.csv', size: 9 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('readText reads the local copy', async () => {
  const file = await files.pickFile();
  expect(await file.readText()).toBe('Date,Park');
  expect(fetch).toHaveBeenCalledWith('file:///cache/import.txt');
});

test('readText falls back to Latin-1 when iOS cannot decode UTF-8', async () => {
  fetch.mockResolvedValue({
    text: async () => null,
    arrayBuffer: async () => Uint8Array.of(0x43, 0x61, 0x66, 0xe9).buffer,
  });
  const file = await files.pickFile();
  expect(await file.readText()).toBe('Café');
});

test('readText rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', copyError: 'disk full' },
  ]);
  const file = await files.pickFile();
  await expect(file.readText()).rejects.toThrow('disk full');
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
