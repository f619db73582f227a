import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { ACTION_ID, parsePayload } from './notificationPayload';

const DUPLICATE_PRESS_WINDOW_MS = 10000;

const listenersByEventType = new Map();

const dispatchEvent = async ({ type, detail }) => {
  if (detail.notification?.data?.link) {
    await listenersByEventType.get(type)?.(parsePayload(detail.notification));
  }
};

// notifee keeps one background handler, so every event type shares it.
const setEventListener = (eventType, listener) => {
  if (listenersByEventType.size === 0) {
    notifee.onForegroundEvent(dispatchEvent);
    notifee.onBackgroundEvent(dispatchEvent);
  }
  listenersByEventType.set(eventType, listener);
};

const dispatchInitialPress = async () => {
  const detail = await notifee.getInitialNotification();
  // From Android 12, an action press is also reported here, although it opened nothing.
  if (detail && detail.pressAction?.id !== ACTION_ID) {
    await dispatchEvent({ type: EventType.PRESS, detail });
  }
};

/** Calls `handler(link)` once per tap. Call it while the entry file loads. */
export const onPress = handler => {
  let lastPress = null;

  setEventListener(EventType.PRESS, ({ id, link }) => {
    // Android can report a cold-start tap both as an event and as the initial
    // notification, in either order.
    const isDuplicate =
      lastPress?.id === id &&
      Date.now() - lastPress.timestamp < DUPLICATE_PRESS_WINDOW_MS;
    if (!isDuplicate) {
      lastPress = { id, timestamp: Date.now() };
      handler(link);
    }
  });

  // iOS delivers a cold-start tap as an event.
  if (Platform.OS === 'android') {
    dispatchInitialPress();
  }
};

/**
 * Calls `handler(link)` for a press of the action button, which also dismisses
 * the notification. In the background, Android awaits the returned promise for
 * up to 60 s, and iOS runs the app for 15 s. Call it while the entry file loads.
 */
export const onAction = handler =>
  setEventListener(EventType.ACTION_PRESS, ({ link }) => handler(link));
