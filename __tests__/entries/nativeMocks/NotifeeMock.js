import { act } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../functions/contract/calendarDates';
import { advanceTime } from '../appLifecycle';
import { isAndroid } from '../platform';
import { EVENT_EMITTER_METHODS } from './eventEmitterMethods';
import {
  renderAndroidNotification,
  renderIosNotification,
} from './notificationRendering';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';
const IOS_EVENT_DELAY_MS = 1000;
const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2 };
const TRIGGER_NOTIFICATION_TYPE = 2;
const AUTHORIZATION_STATUSES = {
  undetermined: isAndroid ? 0 : -1,
  denied: 0,
  granted: 1,
};

/** @notifee/react-native, with the system's notification center behind it. */
export class NotifeeMock {
  /** 'undetermined', 'granted' or 'denied' */
  permission = 'undetermined';
  promptAnswer = 'granted';
  hasOpenedSettings = false;
  /** The id of each notification that made a sound or showed a banner. */
  alertedIds = [];

  // By id: { notification, trigger, utcOffset, isArmed }.
  pending = new Map();
  // By id: { notification, rendering }.
  displayed = new Map();
  channelIds = new Set();
  categories = [];
  initialNotification = null;

  constructor(app, system) {
    this.app = app;
    this.system = system;
  }

  /** { id, title, body, expandedBody, actions } of each, as the user sees it. */
  listVisible() {
    return [...this.displayed].map(([id, { rendering }]) => ({
      id,
      ...rendering,
    }));
  }

  /** Delivers the triggers that are due at `Date.now()`. */
  deliverDueNotifications() {
    for (const [id, entry] of this.pending) {
      if (entry.isArmed && this.getFireTime(entry) <= Date.now()) {
        this.pending.delete(id);
        this.postNotification(entry.notification);
      }
    }
  }

  /** Android's force stop clears the alarms, but not notifee's database. */
  forceStopApp() {
    this.app.kill();
    this.displayed.clear();
    for (const entry of this.pending.values()) {
      entry.isArmed = false;
    }
  }

  async pressNotification(id) {
    await this.sendUserEvent(id, EVENT_TYPES.press, {
      id: 'default',
      opensApp:
        !isAndroid ||
        Boolean(this.displayed.get(id).notification.android.pressAction),
    });
  }

  async pressAction(id, label) {
    const { actions } = this.displayed.get(id).rendering;
    const action = actions.find(candidate => candidate.label === label);
    await this.sendUserEvent(id, EVENT_TYPES.actionPress, action);
  }

  async dismissNotification(id) {
    await this.sendUserEvent(id, EVENT_TYPES.dismissed, null);
  }

  async sendUserEvent(id, type, action) {
    const { notification } = this.displayed.get(id);
    this.displayed.delete(id);
    const detail = action
      ? { notification, pressAction: { id: action.id } }
      : { notification };
    if (isAndroid) {
      await act(async () => this.sendAndroidEvent({ type, detail }));
    } else {
      this.sendIosEvent({ type, detail });
    }
    if (action?.opensApp) {
      await this.app.open();
    }
    await advanceTime(IOS_EVENT_DELAY_MS);
    await advanceTime();
  }

  // From Android 12, an action press is also kept as the initial notification.
  sendAndroidEvent(event) {
    if (this.app.state === 'terminated' && event.detail.pressAction) {
      this.initialNotification = event.detail;
    }
    if (this.app.state === 'active') {
      this.app.emitEvent(EVENT_NAME, event);
    } else {
      this.app.startHeadlessTask(EVENT_NAME, event);
    }
  }

  sendIosEvent(event) {
    this.app.startInBackground();
    setTimeout(() => {
      const isActive = this.app.state === 'active';
      this.app.emitEvent(
        isActive ? EVENT_NAME : IOS_BACKGROUND_EVENT_NAME,
        event,
      );
    }, IOS_EVENT_DELAY_MS);
  }

  // An iOS trigger is a wall-clock time, in whichever time zone the phone is.
  getFireTime({ trigger, utcOffset }) {
    const shiftMinutes = isAndroid ? 0 : utcOffset - this.system.utcOffset;
    return trigger.timestamp + shiftMinutes * MINUTE_MS;
  }

  postNotification(notification) {
    const { id, android } = notification;
    if (
      this.permission !== 'granted' ||
      (isAndroid && !this.channelIds.has(android.channelId))
    ) {
      return;
    }
    const rendering = isAndroid
      ? renderAndroidNotification(notification, {
          isUpdate: this.displayed.has(id),
        })
      : renderIosNotification(notification, {
          categories: this.categories,
          isAppActive: this.app.state === 'active',
        });
    this.displayed.set(id, { notification, rendering });
    if (rendering.isAlerting) {
      this.alertedIds.push(id);
    }
  }

  getSettings() {
    return { authorizationStatus: AUTHORIZATION_STATUSES[this.permission] };
  }

  createModules() {
    return {
      NotifeeApiModule: {
        ...EVENT_EMITTER_METHODS,
        ANDROID_API_LEVEL: this.system.androidApiLevel,
        getNotificationSettings: async () => this.getSettings(),
        requestPermission: async () => {
          if (this.permission === 'undetermined') {
            this.permission = this.promptAnswer;
          }
          return this.getSettings();
        },
        openNotificationSettings: async () => {
          this.hasOpenedSettings = true;
        },
        createChannel: async ({ id }) => {
          this.channelIds.add(id);
        },
        setNotificationCategories: async categories => {
          this.categories = categories;
        },
        displayNotification: async notification => {
          // On iOS, a request replaces the pending one with its identifier.
          if (!isAndroid) {
            this.pending.delete(notification.id);
          }
          this.postNotification(notification);
        },
        createTriggerNotification: async (notification, trigger) => {
          this.pending.set(notification.id, {
            notification,
            trigger,
            utcOffset: this.system.utcOffset,
            isArmed: true,
          });
        },
        getTriggerNotifications: async () =>
          [...this.pending.values()].map(({ notification, trigger }) => ({
            notification,
            trigger,
          })),
        getDisplayedNotifications: async () =>
          [...this.displayed].map(([id, { notification }]) => ({
            id,
            notification,
          })),
        cancelTriggerNotification: async id => {
          this.pending.delete(id);
        },
        cancelAllNotificationsWithIds: async (ids, notificationType) => {
          ids.forEach(id => this.pending.delete(id));
          if (notificationType !== TRIGGER_NOTIFICATION_TYPE) {
            ids.forEach(id => this.displayed.delete(id));
          }
        },
        getInitialNotification: async () => {
          const { initialNotification } = this;
          this.initialNotification = null;
          return initialNotification;
        },
      },
    };
  }
}
