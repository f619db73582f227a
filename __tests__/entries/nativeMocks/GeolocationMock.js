import { advanceTime } from '../appLifecycle';
import { isAndroid } from '../platform';
import { EVENT_EMITTER_METHODS } from './eventEmitterMethods';

const TIMEOUT_ERROR = { code: 3, message: 'Location request timed out' };

/** @react-native-community/geolocation */
export class GeolocationMock {
  lastFix = null;
  /** On iOS this outlives the process, and relaunches the app. */
  isMonitoringSignificantChanges = false;
  isUpdatingLocation = false;
  /** { onSuccess, timeoutId } of each getCurrentPosition call that awaits a fix. */
  pendingRequests = new Set();

  constructor(app) {
    this.app = app;
  }

  /** Moves the phone far enough for a significant change. */
  async moveTo({ lat, lon }) {
    this.lastFix = {
      coords: { latitude: lat, longitude: lon, accuracy: 100 },
      timestamp: Date.now(),
    };
    if (this.app.state !== 'terminated') {
      this.resolvePendingRequests();
      this.emitLastFix();
    } else if (this.isMonitoringSignificantChanges) {
      // The fix is delivered only once the new process restarts the watch.
      this.app.startInBackground();
    }
    await advanceTime();
  }

  resolvePendingRequests() {
    for (const { onSuccess, timeoutId } of this.pendingRequests) {
      clearTimeout(timeoutId);
      onSuccess(this.lastFix);
    }
    this.pendingRequests.clear();
  }

  requestPosition({ maximumAge, timeout }, onSuccess, onError) {
    const fix = this.lastFix;
    if (fix && Date.now() - fix.timestamp < maximumAge) {
      setTimeout(() => onSuccess(fix), 0);
      return;
    }
    const request = {
      onSuccess,
      timeoutId: setTimeout(() => {
        this.pendingRequests.delete(request);
        onError(TIMEOUT_ERROR);
      }, timeout),
    };
    this.pendingRequests.add(request);
  }

  emitLastFix() {
    const isObserving =
      this.isMonitoringSignificantChanges || this.isUpdatingLocation;
    if (this.lastFix && isObserving) {
      this.app.emitEvent('geolocationDidChange', this.lastFix);
    }
  }

  createModules() {
    this.isUpdatingLocation = false;
    this.pendingRequests.clear();
    // The library stops only the mode that this process started last.
    let usesSignificantChanges = false;
    const setObserving = isObserving => {
      if (usesSignificantChanges) {
        this.isMonitoringSignificantChanges = isObserving;
      } else {
        this.isUpdatingLocation = isObserving;
      }
    };

    return {
      RNCGeolocation: {
        ...EVENT_EMITTER_METHODS,
        setConfiguration: () => {},
        startObserving: options => {
          usesSignificantChanges = !isAndroid && options.useSignificantChanges;
          setObserving(true);
          // Core Location starts with its cached fix, of any age.
          setTimeout(() => this.emitLastFix(), 0);
        },
        stopObserving: () => setObserving(false),
        getCurrentPosition: (options, onSuccess, onError) =>
          this.requestPosition(options, onSuccess, onError),
      },
    };
  }
}
