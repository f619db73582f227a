const FAULT_SWITCHES = {
  getAllKeys: 'failsReads',
  getItem: 'failsReads',
  getMany: 'failsReads',
  removeMany: 'failsWrites',
  setItem: 'failsWrites',
  setMany: 'failsWrites',
};

/** Wraps `storage` so that the device's fault switches make its calls reject. */
export const createFaultyStorage = ({ storage, device }) =>
  Object.fromEntries(
    Object.entries(FAULT_SWITCHES).map(([method, faultSwitch]) => [
      method,
      async (...parameters) => {
        if (device.getState()[faultSwitch]) {
          throw new Error(`Simulated failure of storage.${method}`);
        }
        return storage[method](...parameters);
      },
    ]),
  );
