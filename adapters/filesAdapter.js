import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { decodeLatin1 } from './latin1';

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

const copyToCache = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.txt' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
};

export const files = {
  /** Resolves { name, size, readText }, or null when cancelled. */
  pickFile: async () => {
    const document = await pickDocument();
    if (document === null) {
      return null;
    }

    // Copied at most once, because on iOS keepLocalCopy moves the picked file.
    let localUri;
    const fetchCopy = async () => {
      localUri ??= await copyToCache(document.uri);
      return fetch(localUri);
    };

    const measureSize = async () => {
      const response = await fetchCopy();
      const blob = await response.blob();
      return blob.size;
    };

    const readLatin1Text = async () => {
      const response = await fetchCopy();
      return decodeLatin1(new Uint8Array(await response.arrayBuffer()));
    };

    return {
      // An Android provider may omit the name or the size.
      name: document.name ?? '',
      size: document.size ?? (await measureSize()),
      readText: async () => {
        const response = await fetchCopy();
        // iOS resolves no string for invalid UTF-8, such as Excel's legacy CSV.
        return (await response.text()) ?? readLatin1Text();
      },
    };
  },
};
