import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { isAndroid } from '../platform';

const createCancellationError = () =>
  Object.assign(new Error('user canceled the document picker'), {
    code: 'OPERATION_CANCELED',
  });

/** @react-native-documents/picker */
export class DocumentPickerMock {
  /** How each dialog ends: 'completed', 'cancelled' or 'failed'. */
  outcome = 'completed';
  /** { name, content }, where `content` is a string or bytes. */
  fileToPick = null;
  /** An Android provider may omit the name and the size. */
  omitsMetadata = false;
  /** { name, text } of each file that the user saved. */
  savedFiles = [];

  constructor(fileSystem) {
    this.fileSystem = fileSystem;
  }

  assertNotCancelled() {
    if (this.outcome === 'cancelled') {
      throw createCancellationError();
    }
  }

  assertCompleted() {
    this.assertNotCancelled();
    if (this.outcome === 'failed') {
      throw Object.assign(new Error('The picker has no presenter'), {
        code: 'NULL_PRESENTER',
      });
    }
  }

  // iOS returns a private copy; Android returns the user's own document.
  pickDocument() {
    this.assertCompleted();
    const { name, content } = this.fileToPick;
    const bytes = Buffer.from(content);
    const uri = isAndroid
      ? 'content://documents/picked'
      : pathToFileURL(`/app/tmp/Inbox/${name}`).href;
    this.fileSystem.setFile(uri, bytes);
    const metadata = this.omitsMetadata
      ? { name: null, size: null }
      : { name, size: bytes.length };
    return { uri, type: 'application/octet-stream', error: null, ...metadata };
  }

  saveCopy(sourceUri, name) {
    const text = this.fileSystem.getFile(sourceUri).toString();
    this.savedFiles.push({ name, text });
    return { name, error: null };
  }

  createAndroidSaveMethods() {
    let saveOptions;
    return {
      saveDocument: async options => {
        this.assertNotCancelled();
        saveOptions = options;
        return { uri: 'content://documents/saved' };
      },
      // A copy that fails can resolve, with `error` set.
      writeDocuments: async () => [
        this.outcome === 'failed'
          ? { error: 'No output stream found for destination file' }
          : this.saveCopy(saveOptions.sourceUris[0], saveOptions.fileName),
      ],
    };
  }

  createIosSaveMethods() {
    return {
      // iOS ignores `fileName`, and proposes the source's name.
      writeDocuments: async ({ sourceUris: [sourceUri] }) => {
        this.assertCompleted();
        const name = path.basename(fileURLToPath(sourceUri));
        return [this.saveCopy(sourceUri, name)];
      },
    };
  }

  createModules() {
    return {
      RNDocumentPicker: {
        pick: async () => [this.pickDocument()],
        ...(isAndroid
          ? this.createAndroidSaveMethods()
          : this.createIosSaveMethods()),
      },
    };
  }
}
