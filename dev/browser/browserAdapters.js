import axios from 'axios';
import { clock as systemClock } from '../../adapters/clockAdapter';
import { storage } from '../../adapters/storageAdapter';
import BrowserDateInput from '../../backoffice/components/BrowserDateInput';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { files, sharing } from './browserFiles';
import { linking } from './browserLinking';

const createOffsetClock = device => ({
  now: () => systemClock.now() + device.getState().clockOffsetMs,
  getUtcOffset: () => -new Date().getTimezoneOffset(),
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

export const createBrowserAdapters = device => ({
  ...createFakeAdapters({ device, clock: createOffsetClock(device), storage }),
  files,
  linking,
  privacyPolicyUrl: 'https://example.com/gateworth/privacy',
  sharing,
  DateInput: BrowserDateInput,
  server: createServerConfig(device),
});
