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
      this.emitLastFix();
    } else if (this.isMonitoringSignificantChanges) {
      // The fix is delivered only once the new process restarts the watch.
      this.app.startInBackground();
    }
    await advanceTime();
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
        getCurrentPosition: ({ maximumAge, timeout }, onSuccess, onError) => {
          const fix = this.lastFix;
          if (fix && Date.now() - fix.timestamp < maximumAge) {
            setTimeout(() => onSuccess(fix), 0);
          } else {
            setTimeout(() => onError(TIMEOUT_ERROR), timeout);
          }
        },
      },
    };
  }
}
