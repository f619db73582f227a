import { advanceTime } from '../appLifecycle';
import { isAndroid } from '../platform';
import { EVENT_EMITTER_METHODS } from './eventEmitterMethods';

/** @react-native-community/netinfo, and the global `fetch`. */
export class NetworkMock {
  /** 'wifi', 'cellular', 'none', or 'unknown' before the system's first report. */
  connectionType = 'wifi';
  fetchedUrls = [];

  constructor(app) {
    this.app = app;
  }

  get isConnected() {
    return !['none', 'unknown'].includes(this.connectionType);
  }

  async changeConnection(connectionType) {
    this.connectionType = connectionType;
    this.app.emitEvent('netInfo.networkStatusDidChange', this.getState());
    await advanceTime();
  }

  async rejectFetch(url) {
    this.fetchedUrls.push(url);
    throw new TypeError('Network request failed');
  }

  // Only Android reports reachability. On iOS the library probes for it.
  getState() {
    const { connectionType: type, isConnected } = this;
    const state = { type, isConnected, details: {} };
    return isAndroid ? { ...state, isInternetReachable: isConnected } : state;
  }

  createModules() {
    return {
      RNCNetInfo: {
        ...EVENT_EMITTER_METHODS,
        configure: () => {},
        getCurrentState: async () => this.getState(),
      },
    };
  }
}
