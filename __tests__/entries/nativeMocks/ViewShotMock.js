export const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** react-native-view-shot, for `result: 'base64'`. */
export class ViewShotMock {
  /** The options of each capture. */
  captures = [];

  createModules() {
    // The test renderer gives its views no native tag.
    jest
      .spyOn(require('react-native'), 'findNodeHandle', 'get')
      .mockReturnValue(view => (view ? 1 : null));

    return {
      RNViewShot: {
        captureRef: async (_viewTag, options) => {
          this.captures.push(options);
          return PNG_SIGNATURE.toString('base64');
        },
      },
    };
  }
}
