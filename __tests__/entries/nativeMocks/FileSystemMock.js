import { isUtf8 } from 'node:buffer';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isAndroid } from '../platform';

export const CACHE_DIRECTORY = '/app/cache';
export const DOCUMENT_DIRECTORY = '/app/documents';

const toPath = uri => (uri.startsWith('file://') ? fileURLToPath(uri) : uri);

/** react-native-file-access */
export class FileSystemMock {
  files = new Map();
  directories = new Set([CACHE_DIRECTORY, DOCUMENT_DIRECTORY]);
  isDiskFull = false;
  /** How many more changes to the disk succeed before the process is killed. */
  changesBeforeKill = Infinity;

  constructor(app) {
    this.app = app;
  }

  listPaths() {
    return [...this.files.keys()];
  }

  /** Copies what the system's backup holds of another phone's `source` file system. */
  restoreDocuments(source) {
    const isDocument = path => path.startsWith(`${DOCUMENT_DIRECTORY}/`);
    for (const path of [...source.directories].filter(isDocument)) {
      this.directories.add(path);
    }
    for (const path of source.listPaths().filter(isDocument)) {
      this.setFile(path, source.getFile(path));
    }
  }

  setFile(uri, bytes) {
    this.files.set(toPath(uri), bytes);
  }

  getFile(uri) {
    if (!this.files.has(toPath(uri))) {
      throw new Error(`ENOENT: ${uri}`);
    }
    return this.files.get(toPath(uri));
  }

  hasPath(path) {
    return this.files.has(path) || this.directories.has(path);
  }

  assertParentExists(path) {
    if (!this.directories.has(dirname(path))) {
      throw new Error(`ENOENT: ${dirname(path)}`);
    }
  }

  /** `change` stands for one system call, which a kill cannot split. */
  async applyChange(change) {
    if (this.changesBeforeKill === 0) {
      this.changesBeforeKill = Infinity;
      this.app.kill();
      await new Promise(() => {});
    }
    this.changesBeforeKill -= 1;
    change();
  }

  // Neither platform writes atomically.
  async writeFile(path, bytes) {
    this.assertParentExists(path);
    await this.applyChange(() =>
      this.files.set(path, bytes.subarray(0, Math.floor(bytes.length / 2))),
    );
    if (this.isDiskFull) {
      throw new Error(`ENOSPC: ${path}`);
    }
    await this.applyChange(() => this.files.set(path, bytes));
  }

  // Android renames over the target. iOS removes the target first.
  async moveFile(sourcePath, targetPath) {
    if (!isAndroid) {
      await this.applyChange(() => this.files.delete(targetPath));
    }
    this.assertParentExists(targetPath);
    const bytes = this.getFile(sourcePath);
    await this.applyChange(() => {
      this.files.delete(sourcePath);
      this.files.set(targetPath, bytes);
    });
  }

  async removePath(path) {
    if (!this.hasPath(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    for (const filePath of this.listPaths()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        await this.applyChange(() => this.files.delete(filePath));
      }
    }
    this.directories.delete(path);
  }

  async createDirectory(path) {
    if (isAndroid && this.hasPath(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    await this.applyChange(() => this.directories.add(path));
  }

  // Android replaces invalid UTF-8, and iOS rejects it.
  readFile(uri, encoding) {
    const bytes = this.getFile(uri);
    if (!isAndroid && encoding === 'utf8' && !isUtf8(bytes)) {
      throw new Error(`Failed to read '${uri}': unknown text encoding`);
    }
    return bytes.toString(encoding);
  }

  createModules() {
    return {
      FileAccess: {
        getConstants: () => ({
          CacheDir: CACHE_DIRECTORY,
          DocumentDir: DOCUMENT_DIRECTORY,
        }),
        exists: async uri => this.hasPath(toPath(uri)),
        mkdir: uri => this.createDirectory(toPath(uri)),
        mv: (source, target) => this.moveFile(toPath(source), toPath(target)),
        readFile: async (uri, encoding) => this.readFile(uri, encoding),
        stat: async uri => ({ size: this.getFile(uri).length }),
        unlink: uri => this.removePath(toPath(uri)),
        writeFile: (uri, content, encoding) =>
          this.writeFile(toPath(uri), Buffer.from(content, encoding)),
      },
    };
  }
}
