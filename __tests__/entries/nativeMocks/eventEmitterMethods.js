/** What NativeEventEmitter requires of a native module. */
export const EVENT_EMITTER_METHODS = {
  addListener: () => {},
  removeListeners: () => {},
};
