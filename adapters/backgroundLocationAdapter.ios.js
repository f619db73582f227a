// Significant location changes relaunch the app, and need no background mode.
import { setSignificantChangeListener } from './geolocationAdapter';

let wakeHandler = null;

export const onWake = handler => {
  wakeHandler = handler;
};

export const setMonitoring = async isEnabled =>
  setSignificantChangeListener(isEnabled ? wakeHandler : null);
