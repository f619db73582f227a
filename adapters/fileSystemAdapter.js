import { fromBase64 } from '@exodus/bytes/base64.js';
import { Dirs, FileSystem } from 'react-native-file-access';

// Every shared or picked copy is kept here, so that erasing can remove them all.
const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/transfers`;

// On Android, mkdir rejects when the directory exists.
export const ensureDirectory = async path => {
  if (!(await FileSystem.exists(path))) {
    await FileSystem.mkdir(path);
  }
};

/** Removes a file or a whole directory, if it exists. */
export const removePath = async path => {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
};

const createTemporaryPath = async fileName => {
  await ensureDirectory(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
};

/** `encoding` is 'utf8' or 'base64'. Resolves the file's URL. */
export const writeTemporaryFile = async (fileName, content, encoding) => {
  const path = await createTemporaryPath(fileName);
  await FileSystem.writeFile(path, content, encoding);
  return encodeURI(`file://${path}`);
};

/** Resolves the file's new path. */
export const moveToTemporaryFile = async sourceUri => {
  const path = await createTemporaryPath('picked');
  await FileSystem.mv(sourceUri, path);
  return path;
};

export const removeTemporaryFiles = () => removePath(TEMPORARY_DIRECTORY);

export const readFileSize = async uri => (await FileSystem.stat(uri)).size;

export const readFileText = uri => FileSystem.readFile(uri);

export const readFileBytes = async uri =>
  fromBase64(await FileSystem.readFile(uri, 'base64'));
