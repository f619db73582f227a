// The same decoder in Node, browsers and Hermes.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import chardet from 'chardet';

// Detection costs about 100 times as much as decoding, so a long file is sampled.
const SAMPLE_BYTE_COUNT = 16 * 1024;

/** A decoder for the encoding of `sampleBytes`. Throws RangeError for an unsupported one. */
export const createTextDecoder = sampleBytes =>
  new TextDecoder(chardet.detect(sampleBytes));

// ASCII does not tell encodings apart, so the sample starts at the first other byte.
const sliceEncodingSample = bytes => {
  const lastStartIndex = bytes.length - SAMPLE_BYTE_COUNT;
  let startIndex = 0;
  while (startIndex < lastStartIndex && bytes[startIndex] < 0x80) {
    startIndex += 1;
  }
  return bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
};

/** Decodes a whole file's Uint8Array. Throws RangeError for an unsupported encoding. */
export const decodeText = bytes =>
  createTextDecoder(sliceEncodingSample(bytes)).decode(bytes);
