import axios from 'axios';
import { clock as systemClock } from '../../adapters/clockAdapter';
import { storage as asyncStorage } from '../../adapters/storageAdapter';
import BrowserDateInput from '../../backoffice/components/BrowserDateInput';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createFakePush } from '../fakes/fakePush';
import { createFaultyStorage } from '../fakes/faultyStorage';
import { files, sharing } from './browserFiles';
import { linking } from './browserLinking';

const createOffsetClock = device => ({
  now: () => systemClock.now() + device.getState().clockOffsetMs,
  subscribe: listener => {
    const unsubscribers = [
      systemClock.subscribe(listener),
      device.watchValue('clockOffsetMs', listener),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  },
});

const createServerConfig = device => ({
  baseURL: import.meta.env.VITE_SERVER_URL,
  adapter: async request => {
    if (device.getState().isOffline) {
      throw new axios.AxiosError('Network Error', 'ERR_NETWORK', request);
    }
    return axios.getAdapter('xhr')(request);
  },
});

export const createBrowserAdapters = device => {
  const clock = createOffsetClock(device);
  return {
    clock,
    files,
    linking,
    sharing,
    DateInput: BrowserDateInput,
    createUuid: () => crypto.randomUUID(),
    server: createServerConfig(device),
    storage: createFaultyStorage({ storage: asyncStorage, device }),
    notifications: createFakeNotifications({ device, clock }),
    location: createFakeLocation({ device }),
    billing: createFakeBilling({ storage: asyncStorage, clock, device }),
    push: createFakePush(),
    crashReports: { setInstallId: () => {}, captureError: console.error },
  };
};
