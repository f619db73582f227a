import { Platform } from 'react-native';

// The `ios` and `android` Jest projects run the same files.
export const isAndroid = Platform.OS === 'android';

/** Defines the tests only in the Jest project of `os`. */
export const describeOnPlatform = (os, defineTests) => {
  if (Platform.OS === os) {
    describe(`on ${os}`, defineTests);
  }
};
