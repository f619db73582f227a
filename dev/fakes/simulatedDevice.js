const DEFAULT_STATE = {
  isOffline: false,
  failsReads: false,
  failsWrites: false,
  clockOffsetMs: 0,
  // 'approved', 'refused' or 'cancelled'
  purchaseOutcome: 'approved',
  // An 'undetermined' permission is granted when the app asks for it.
  notificationPermission: 'undetermined',
  locationPermission: 'undetermined',
  position: null,
  pendingNotifications: [],
  displayedNotifications: [],
};

/** The state of the phone around the app. The stand-ins read it; tests and the preview's panel set it. */
export const createSimulatedDevice = initialState => {
  let state = { ...DEFAULT_STATE, ...initialState };
  const listeners = new Set();

  const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return {
    subscribe,
    getState: () => state,
    setState: changes => {
      const previousState = state;
      state = { ...state, ...changes };
      listeners.forEach(listener => listener(previousState));
    },
    watchValue: (key, listener) =>
      subscribe(
        previousState =>
          previousState[key] !== state[key] && listener(state[key]),
      ),
  };
};

export const createPermissionMethods = (device, key) => ({
  getPermission: async () => device.getState()[key],
  requestPermission: async () => {
    if (device.getState()[key] === 'undetermined') {
      device.setState({ [key]: 'granted' });
    }
    return device.getState()[key];
  },
  // Stands for a user who allows it in the system settings.
  openSettings: async () => device.setState({ [key]: 'granted' }),
});
