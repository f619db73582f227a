import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  moveToTemporaryFile,
  readFileSize,
  readFileText,
  removeTemporaryFiles,
} from './fileSystemAdapter';

const pickDocument = async () => {
  try {
    // Providers disagree on the MIME types of CSV and JSON, so none is filtered.
    const [document] = await pick({ type: types.allFiles });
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

  /** Resolves { name, size, readText }, or null when cancelled. */
  pickFile: async () => {
    const document = await pickDocument();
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
    };
  },
};
