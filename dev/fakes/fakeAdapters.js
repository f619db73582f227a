import { createFakeBilling } from './fakeBilling';
import { createFakeDeviceBackup } from './fakeDeviceBackup';
import { createFakeLocation } from './fakeLocation';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePush } from './fakePush';
import { createFaultyStorage } from './faultyStorage';

/** The stand-ins that the browser preview, the tests and the benchmarks share. */
export const createFakeAdapters = ({ device, clock, storage }) => ({
  clock,
  createUuid: () => crypto.randomUUID(),
  storage: createFaultyStorage({ storage, device }),
  notifications: createFakeNotifications({ device, clock }),
  location: createFakeLocation({ device }),
  billing: createFakeBilling({ storage, clock, device }),
  push: createFakePush(),
  deviceBackup: createFakeDeviceBackup(storage),
  privacyPolicyUrl: '',
  haptics: { playImpact: () => {}, playSuccess: () => {} },
  network: {
    onReconnect: listener =>
      device.watchValue('isOffline', isOffline => isOffline || listener()),
  },
  crashReports: { setInstallId: () => {}, captureError: console.error },
});
