import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { onAction, onPress } from './notificationEventsAdapter';
import {
  ANDROID_CHANNEL,
  buildIosCategory,
  buildPayload,
  parsePayload,
} from './notificationPayload';

const PERMISSION_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// notifee throws unless a trigger's timestamp is in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

const toPermission = settings =>
  PERMISSION_BY_STATUS[settings.authorizationStatus];

const registerChannelOrCategory = async ({ actionLabel }) => {
  if (Platform.OS === 'android') {
    await notifee.createChannel(ANDROID_CHANNEL);
  } else if (actionLabel) {
    await notifee.setNotificationCategories([buildIosCategory(actionLabel)]);
  }
};

export const notifications = {
  onAction,
  onPress,

  /** Android has no 'undetermined': from 13 it is 'denied' until granted. */
  getPermission: async () =>
    toPermission(await notifee.getNotificationSettings()),

  requestPermission: async () =>
    toPermission(
      await notifee.requestPermission({ badge: false, carPlay: false }),
    ),

  /**
   * Resolves { id, title, body, link, fireAt } of each. A listed notification
   * may not fire at `fireAt`: an Android force stop clears its alarm, and an iOS
   * trigger shifts with the time zone. `schedule` corrects both.
   */
  listPending: async () => {
    const entries = await notifee.getTriggerNotifications();
    return entries.map(({ notification, trigger }) => ({
      ...parsePayload(notification),
      fireAt: Number(trigger.timestamp),
    }));
  },

  /** Takes a LocalNotification with `fireAt`. Replaces a pending one that has the same id. */
  schedule: async notification => {
    await registerChannelOrCategory(notification);
    await notifee.createTriggerNotification(buildPayload(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(
        notification.fireAt,
        Date.now() + MIN_TRIGGER_DELAY_MS,
      ),
      // Inexact, so that SCHEDULE_EXACT_ALARM is not needed.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  /** Takes a LocalNotification. Replaces a pending or displayed one that has the same id. */
  display: async notification => {
    await registerChannelOrCategory(notification);
    // Android would keep the trigger, and alert a second time.
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(buildPayload(notification));
  },

  /** Resolves { id, title, body, link } of each one that the app posted. */
  listDisplayed: async () => {
    const entries = await notifee.getDisplayedNotifications();
    return entries
      .map(({ notification }) => parsePayload(notification))
      .filter(({ link }) => link);
  },

  /** Cancels pending and displayed notifications alike. */
  cancel: async ids => {
    if (ids.length > 0) {
      await notifee.cancelAllNotifications(ids);
    }
  },

  // notifee.openNotificationSettings does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
};
