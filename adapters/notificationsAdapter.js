import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { colors } from '../theme';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const PERMISSION_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// notifee throws unless a trigger's timestamp is in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

const DUPLICATE_PRESS_WINDOW_MS = 10000;

const toPermission = settings =>
  PERMISSION_BY_STATUS[settings.authorizationStatus];

const toNotifeeNotification = ({ id, title, body, link }) => ({
  id,
  title,
  body,
  data: { link },
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    color: colors.sage,
    style: { type: AndroidStyle.BIGTEXT, text: body },
    // Without a pressAction, a tap does not open the app.
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

export const notifications = {
  /** Android has no 'undetermined': from 13 it is 'denied' until granted. */
  getPermission: async () =>
    toPermission(await notifee.getNotificationSettings()),

  requestPermission: async () =>
    toPermission(
      await notifee.requestPermission({ badge: false, carPlay: false }),
    ),

  listPending: async () => {
    const entries = await notifee.getTriggerNotifications();
    return entries.map(({ notification, trigger }) => ({
      id: notification.id,
      title: notification.title,
      body: notification.body,
      link: notification.data?.link,
      fireAt: Number(trigger.timestamp),
    }));
  },

  /** Replaces a pending notification that has the same id. */
  schedule: async notification => {
    await notifee.createChannel(CHANNEL);
    await notifee.createTriggerNotification(
      toNotifeeNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(
          notification.fireAt,
          Date.now() + MIN_TRIGGER_DELAY_MS,
        ),
        // Inexact, so that SCHEDULE_EXACT_ALARM is not needed.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  display: async notification => {
    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification(toNotifeeNotification(notification));
  },

  /** Omits entries without a link, such as Android's own group summary. */
  listDisplayed: async () => {
    const entries = await notifee.getDisplayedNotifications();
    return entries
      .map(({ id, notification }) => ({ id, link: notification.data?.link }))
      .filter(({ link }) => link);
  },

  /** Cancels pending and displayed notifications alike. */
  cancel: async ids => {
    if (ids.length > 0) {
      await notifee.cancelAllNotifications(ids);
    }
  },

  /** Calls `handler(link)` once per tap. Call it while the entry file loads. */
  onPress: handler => {
    let lastPress = null;

    const handlePress = notification => {
      const link = notification?.data?.link;
      if (!link) {
        return;
      }
      // Android can report a cold-start tap both as an event and as the
      // initial notification, in either order.
      const isDuplicate =
        lastPress?.id === notification.id &&
        Date.now() - lastPress.timestamp < DUPLICATE_PRESS_WINDOW_MS;
      if (!isDuplicate) {
        lastPress = { id: notification.id, timestamp: Date.now() };
        handler(link);
      }
    };

    const handleEvent = async ({ type, detail }) => {
      if (type === EventType.PRESS) {
        handlePress(detail.notification);
      }
    };

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS delivers a cold-start tap as a foreground event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
    }
  },

  // notifee.openNotificationSettings does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
};
