import {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../theme';

/**
 * @typedef {object} LocalNotification
 * @property {string} id
 * @property {string} title Plain text.
 * @property {string} body Plain text.
 * @property {string} link
 * @property {string} [actionLabel] Adds a button that does not open the app.
 * @property {boolean} [isSilent] Posts it without a sound or a banner.
 */

export const ACTION_ID = 'action';

export const ANDROID_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const IOS_CATEGORY_ID = 'actionable';

const SILENT_ANDROID_OPTIONS = {
  onlyAlertOnce: true,
  // onlyAlertOnce has no effect once the notification is dismissed. A group that
  // has no summary to alert is how NotificationCompat.setSilent works.
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

const SILENT_IOS_OPTIONS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false, list: true, sound: false },
};

const escapeHtml = text =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');

// notifee parses each of these texts as HTML.
const buildAndroidContent = ({ title, body, actionLabel, isSilent }) => ({
  title: escapeHtml(title),
  body: escapeHtml(body),
  android: {
    channelId: ANDROID_CHANNEL.id,
    smallIcon: 'ic_notification',
    color: colors.sage,
    style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
    // Only the id 'default' opens the app.
    pressAction: { id: 'default' },
    actions: actionLabel
      ? [{ title: escapeHtml(actionLabel), pressAction: { id: ACTION_ID } }]
      : [],
    ...(isSilent && SILENT_ANDROID_OPTIONS),
  },
});

const buildIosContent = ({ title, body, actionLabel, isSilent }) => ({
  title,
  body,
  ios: {
    ...(actionLabel && { categoryId: IOS_CATEGORY_ID }),
    ...(isSilent ? SILENT_IOS_OPTIONS : { sound: 'default' }),
  },
});

/** iOS takes a button from a category, so every notification shares the latest label. */
export const buildIosCategory = actionLabel => ({
  id: IOS_CATEGORY_ID,
  actions: [{ id: ACTION_ID, title: actionLabel, foreground: false }],
});

/** @param {LocalNotification} notification */
export const buildPayload = notification => {
  const { id, title, body, link } = notification;
  return {
    id,
    // The unescaped texts, for parsePayload.
    data: { title, body, link },
    ...(Platform.OS === 'android'
      ? buildAndroidContent(notification)
      : buildIosContent(notification)),
  };
};

/** A notification that the system posted, such as a group summary, has no `data`. */
export const parsePayload = ({ id, data }) => ({
  id,
  title: data?.title,
  body: data?.body,
  link: data?.link,
});
