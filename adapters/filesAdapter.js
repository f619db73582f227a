import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  moveToTemporaryFile,
  readFileBytes,
  readFileSize,
  readFileText,
  removeTemporaryFiles,
  writeTemporaryFile,
} from './fileSystemAdapter';

/** Resolves the dialog's one document, or null when the user cancels. */
const waitForDocument = async dialogPromise => {
  try {
    const [document] = await dialogPromise;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

export const files = {
  removeTemporaryFiles,

  /** Resolves { name, size, readText, readBytes }, or null when cancelled. */
  pickFile: async () => {
    // Providers disagree on the MIME types of CSV and JSON, so none is filtered.
    const document = await waitForDocument(pick({ type: types.allFiles }));
    if (document === null) {
      return null;
    }

    // iOS returns a private copy; Android returns the user's own document.
    const uri =
      Platform.OS === 'ios'
        ? await moveToTemporaryFile(document.uri)
        : document.uri;
    return {
      // An Android provider may omit the name or the size.
      name: document.name ?? '',
      size: document.size ?? (await readFileSize(uri)),
      readText: () => readFileText(uri),
      readBytes: () => readFileBytes(uri),
    };
  },

  /** Resolves true when saved and false when cancelled. Rejects on failure. */
  saveFile: async ({ fileName, mimeType, text }) => {
    const sourceUri = await writeTemporaryFile(fileName, text, 'utf8');
    const document = await waitForDocument(
      saveDocuments({
        sourceUris: [sourceUri],
        fileName,
        mimeType,
        copy: true,
      }),
    );
    if (document?.error) {
      throw new Error(
        `saveDocuments failed for ${fileName}: ${document.error}`,
      );
    }
    return document !== null;
  },
};
