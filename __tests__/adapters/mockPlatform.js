import { Platform } from 'react-native';

/** `apiLevel` is the value of Platform.Version on Android. */
export const mockPlatform = (os, apiLevel = 36) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
};
