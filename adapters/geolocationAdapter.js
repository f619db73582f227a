import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import { MINUTE_MS } from '../functions/contract/calendarDates';

const POSITION_TIMEOUT_MS = 10000;
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

Geolocation.setRNConfiguration({ skipPermissionRequests: true });

let significantChangeListener = null;
let significantChangeWatchId = null;
let pendingRead = null;

const toPosition = ({ coords }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
});

// iOS starts each watch with its cached position, which can be of any age.
// Errors are ignored: the watch continues, and reports the next position.
const watchRecentPositions = (listener, options) =>
  Geolocation.watchPosition(
    response => {
      if (Date.now() - response.timestamp <= MAX_POSITION_AGE_MS) {
        listener(toPosition(response));
      }
    },
    () => {},
    options,
  );

// The library has one CLLocationManager, which runs in one mode at a time, so
// the significant-change watch is paused during a read.
const syncSignificantChangeWatch = ({ isPaused }) => {
  const shouldWatch = significantChangeListener !== null && !isPaused;
  if (shouldWatch && significantChangeWatchId === null) {
    significantChangeWatchId = watchRecentPositions(significantChangeListener, {
      useSignificantChanges: true,
    });
  } else if (!shouldWatch && significantChangeWatchId !== null) {
    Geolocation.clearWatch(significantChangeWatchId);
    significantChangeWatchId = null;
  }
};

// A short watch, because getCurrentPosition leaves location updates running
// after a Core Location error.
const readIosPosition = () =>
  new Promise(resolve => {
    const finishRead = position => {
      clearTimeout(timeoutId);
      subscription.remove();
      Geolocation.clearWatch(watchId);
      resolve(position);
    };
    const timeoutId = setTimeout(() => finishRead(null), POSITION_TIMEOUT_MS);
    // A process that is killed during the read would leave the
    // significant-change watch paused until the next launch.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        finishRead(null);
      }
    });
    const watchId = watchRecentPositions(finishRead, { distanceFilter: 0 });
  });

// The native timeout also fires in the background, where JS timers are paused.
const readAndroidPosition = () =>
  new Promise(resolve => {
    Geolocation.getCurrentPosition(
      response => resolve(toPosition(response)),
      () => resolve(null),
      { timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });

/** Resolves { lat, lon }, or null on failure. Requires location permission. */
export const readPosition = () => {
  if (Platform.OS === 'android') {
    return readAndroidPosition();
  }
  if (pendingRead === null) {
    syncSignificantChangeWatch({ isPaused: true });
    pendingRead = readIosPosition().finally(() => {
      pendingRead = null;
      syncSignificantChangeWatch({ isPaused: false });
    });
  }
  return pendingRead;
};

/** iOS only. A null `listener` stops the watch. */
export const setSignificantChangeListener = listener => {
  significantChangeListener = listener;
  syncSignificantChangeWatch({ isPaused: pendingRead !== null });
};
