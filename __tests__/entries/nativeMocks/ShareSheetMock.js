import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { isAndroid } from '../platform';
import { CACHE_DIRECTORY } from './FileSystemMock';

/** react-native-share */
export class ShareSheetMock {
  /** How each sheet ends: 'completed', 'cancelled' or 'failed'. */
  outcome = 'completed';
  /** Whether the receiving Android app sets RESULT_OK. Most do not. */
  receiverSetsResult = false;
  /** { name, mimeType, bytes } of each file that another app received. */
  sharedFiles = [];

  constructor(fileSystem) {
    this.fileSystem = fileSystem;
  }

  openSheet({ url, urls, type }) {
    const filePath = fileURLToPath(url ?? urls[0]);
    if (isAndroid && !filePath.startsWith(CACHE_DIRECTORY)) {
      throw new Error(`The FileProvider has no root that contains ${filePath}`);
    }
    if (this.outcome === 'failed') {
      throw new Error('activityError');
    }
    if (this.outcome === 'cancelled') {
      return { success: false };
    }
    this.sharedFiles.push({
      name: path.basename(filePath),
      mimeType: type,
      bytes: this.fileSystem.getFile(filePath),
    });
    return { success: !isAndroid || this.receiverSetsResult };
  }

  createModules() {
    return {
      RNShare: {
        getConstants: () => ({}),
        isBase64File: async url => url.startsWith('data:'),
        open: async options => this.openSheet(options),
      },
    };
  }
}
