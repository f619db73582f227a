// The same decoder in Node, browsers and Hermes.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import chardet from 'chardet';

/** A decoder for the encoding of `sampleBytes`. Throws RangeError for an unsupported one. */
export const createTextDecoder = sampleBytes =>
  new TextDecoder(chardet.detect(sampleBytes));

/** Decodes a whole file's Uint8Array. Throws RangeError for an unsupported encoding. */
export const decodeText = bytes => createTextDecoder(bytes).decode(bytes);
