// A part's content is a binary string, one character a byte, so that it can be cut without decoding.
import { strFromU8, strToU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import {
  assertUnzippedByteCount,
  assertWorkbookPartCount,
} from './spreadsheetLimits';

// Deflate expands at most 1,032 times, so one step overshoots the limit by at most 17 MB.
const BYTES_PER_STEP = 16 * 1024;

/**
 * A generator. Returns a Map from each path that `isPathNeeded` accepts to its content, in chunks.
 * It counts the bytes that come out, because an archive can understate its sizes.
 */
export function* unzipParts(bytes, isPathNeeded) {
  const parts = new Map();
  let partCount = 0;
  let byteCount = 0;
  let failure = null;
  const unzip = new Unzip(file => {
    partCount += 1;
    if (!isPathNeeded(file.name)) {
      return;
    }
    const chunks = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        failure = error;
        return;
      }
      byteCount += chunk.length;
      chunks.push(strFromU8(chunk, true));
      if (isFinal) {
        parts.set(file.name, chunks);
      }
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let index = 0; index < bytes.length; index += BYTES_PER_STEP) {
    const endIndex = index + BYTES_PER_STEP;
    unzip.push(bytes.subarray(index, endIndex), endIndex >= bytes.length);
    if (failure) {
      throw failure;
    }
    assertWorkbookPartCount(partCount);
    assertUnzippedByteCount(byteCount);
    yield;
  }
  return parts;
}

/** Returns an archive of `parts`, a list of [path, content], without compression. */
export const storeParts = parts =>
  zipSync(
    Object.fromEntries(
      parts.map(([path, content]) => [path, strToU8(content, true)]),
    ),
    { level: 0 },
  );
