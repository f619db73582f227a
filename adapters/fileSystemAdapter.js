import { Dirs, FileSystem } from 'react-native-file-access';

// Every shared or picked copy is kept here, so that erasing can remove them all.
const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/transfers`;

const createTemporaryPath = async fileName => {
  if (!(await FileSystem.exists(TEMPORARY_DIRECTORY))) {
    await FileSystem.mkdir(TEMPORARY_DIRECTORY);
  }
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
};

/** `encoding` is 'utf8' or 'base64'. Resolves the file's URL. */
export const writeTemporaryFile = async (fileName, content, encoding) => {
  const path = await createTemporaryPath(fileName);
  await FileSystem.writeFile(path, content, encoding);
  return `file://${path}`;
};

/** Resolves the file's new path. */
export const moveToTemporaryFile = async sourceUri => {
  const path = await createTemporaryPath('picked');
  await FileSystem.mv(sourceUri, path);
  return path;
};

export const removeTemporaryFiles = async () => {
  if (await FileSystem.exists(TEMPORARY_DIRECTORY)) {
    await FileSystem.unlink(TEMPORARY_DIRECTORY);
  }
};

export const readFileSize = async uri => (await FileSystem.stat(uri)).size;

export const readFileText = uri => FileSystem.readFile(uri);
