import { AppState, NativeModules, Platform } from 'react-native';
import { MINUTE_MS } from '../functions/contract/calendarDates';

export const clock = {
  now: () => Date.now(),

  /**
   * Minutes ahead of UTC: -300 in Florida in winter. Hermes keeps the time zone
   * in which it started, so iOS, whose triggers shift with the zone, asks the system.
   */
  getUtcOffset: () =>
    Platform.OS === 'ios'
      ? NativeModules.SystemTimeZone.getUtcOffset()
      : -new Date().getTimezoneOffset(),

  /**
   * Calls `listener` at each minute boundary, and when the app becomes active,
   * because timers are suspended in the background.
   *
   * @returns {() => void} unsubscribe
   */
  subscribe: listener => {
    let timeoutId;
    const scheduleTick = () => {
      timeoutId = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    scheduleTick();

    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });

    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  },
};
