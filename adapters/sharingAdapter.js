import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { writeTemporaryFile } from './fileSystemAdapter';

const openShareSheet = async (url, type) => {
  const { success } = await Share.open({ url, type, failOnCancel: false });
  if (success) {
    return 'shared';
  }
  // Android reports success only if the receiving app sets a result, and few do.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
};

/** Each method resolves 'shared', 'cancelled' or 'unknown'. */
export const sharing = {
  /** `width` and `height` are the PNG's size in pixels. */
  shareView: async (viewRef, { fileName, width, height }) => {
    // view-shot takes points on iOS and pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      width: width / scale,
      height: height / scale,
    });
    return openShareSheet(
      await writeTemporaryFile(fileName, base64, 'base64'),
      'image/png',
    );
  },

  shareFile: async ({ fileName, mimeType, text }) =>
    openShareSheet(await writeTemporaryFile(fileName, text, 'utf8'), mimeType),
};
