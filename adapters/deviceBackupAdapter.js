import { Dirs, FileSystem } from 'react-native-file-access';
import { createTaskQueue } from '../utils/tasks';
import { ensureDirectory, removePath } from './fileSystemAdapter';

// Android's backup rules, in res/xml/, name this directory.
const BACKUP_DIRECTORY = `${Dirs.DocumentDir}/device-backup`;

// writeFile is not atomic, and on iOS mv removes its target before it renames.
// A new copy therefore takes each of these names in turn, and only the first
// can be incomplete.
const PARTIAL_PATH = `${BACKUP_DIRECTORY}/backup.partial`;
const STAGED_PATH = `${BACKUP_DIRECTORY}/backup.staged`;
const CURRENT_PATH = `${BACKUP_DIRECTORY}/backup.json`;

const readBackup = async () => {
  for (const path of [STAGED_PATH, CURRENT_PATH]) {
    if (await FileSystem.exists(path)) {
      return FileSystem.readFile(path);
    }
  }
  return null;
};

const promoteStagedCopy = async () => {
  if (await FileSystem.exists(STAGED_PATH)) {
    await FileSystem.mv(STAGED_PATH, CURRENT_PATH);
  }
};

const writeBackup = async text => {
  await ensureDirectory(BACKUP_DIRECTORY);
  // After a kill, the staged copy can be the only one.
  await promoteStagedCopy();
  try {
    await FileSystem.writeFile(PARTIAL_PATH, text);
  } catch (error) {
    // The likely cause is a full disk, which the partial file would keep full.
    await removePath(PARTIAL_PATH);
    throw error;
  }
  await FileSystem.mv(PARTIAL_PATH, STAGED_PATH);
  await promoteStagedCopy();
};

const queue = createTaskQueue();

/** The one file that iCloud and Android back up and transfer. Calls run in order. */
export const deviceBackup = {
  /** Resolves the text, or null when there is no copy. */
  read: () => queue.enqueue(readBackup),

  /** A kill or a failure at any point leaves the old or the new copy. */
  write: text => queue.enqueue(() => writeBackup(text)),

  remove: () => queue.enqueue(() => removePath(BACKUP_DIRECTORY)),
};
