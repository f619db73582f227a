import 'react-native-get-random-values';

const VERSION_BYTE_INDEX = 6;
const VARIANT_BYTE_INDEX = 8;

/** Returns a version 4 UUID from the platform's secure random source. */
export const createUuid = () => {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  bytes[VERSION_BYTE_INDEX] = (bytes[VERSION_BYTE_INDEX] & 0x0f) | 0x40;
  bytes[VARIANT_BYTE_INDEX] = (bytes[VARIANT_BYTE_INDEX] & 0x3f) | 0x80;
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join('')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
};
