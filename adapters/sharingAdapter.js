import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { decodeLatin1 } from './latin1';

// btoa accepts only characters that fit in one byte.
const encodeUtf8Base64 = text =>
  btoa(decodeLatin1(new TextEncoder().encode(text)));

const openShareSheet = async options => {
  const { success } = await Share.open({
    ...options,
    failOnCancel: false,
    // The library's FileProvider does not cover Android's external cache.
    useInternalStorage: true,
  });
  return Boolean(success);
};

/** Each method resolves true when shared, and false when cancelled. */
export const sharing = {
  /** `width` and `height` are the PNG's size in pixels. */
  shareView: async (viewRef, { fileName, width, height }) => {
    const isIos = Platform.OS === 'ios';
    // view-shot takes points on iOS and pixels on Android.
    const scale = isIos ? PixelRatio.get() : 1;
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      width: width / scale,
      height: height / scale,
    });
    const baseName = fileName.replace(/\.png$/, '');
    return openShareSheet({
      url: `data:image/png;base64,${base64}`,
      type: 'image/png',
      // Android appends the extension of `type`.
      filename: isIos ? `${baseName}.png` : baseName,
    });
  },

  // `filenames` is used verbatim. `filename` would get its extension from
  // Android's MIME table, whose entries for CSV and JSON vary by version.
  shareFile: async ({ fileName, mimeType, text }) =>
    openShareSheet({
      urls: [`data:${mimeType};base64,${encodeUtf8Base64(text)}`],
      type: mimeType,
      filenames: [fileName],
    }),
};
