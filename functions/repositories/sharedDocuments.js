// Support for documents that hold many records as gzipped JSON, to save reads.
import { gunzipSync, gzipSync } from 'node:zlib';
import { ApiError } from '../services/ApiError.js';

// Firestore's limit is 1 MiB, including field names.
const MAX_DOCUMENT_BYTES = 1000 * 1000;

// Every writer contends for the same document, so the default of 5 attempts is too few.
export const TRANSACTION_OPTIONS = { maxAttempts: 15 };

export const compressJson = value => gzipSync(JSON.stringify(value));

export const decompressJson = buffer => JSON.parse(gunzipSync(buffer));

export const assertFitsDocument = (buffers, description) => {
  const byteCount = buffers.reduce((total, { length }) => total + length, 0);
  if (byteCount > MAX_DOCUMENT_BYTES) {
    throw new ApiError(
      413,
      'storage_full',
      `${description} would exceed ${MAX_DOCUMENT_BYTES} bytes.`,
    );
  }
};
