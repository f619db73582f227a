import {
  findPassAtPosition,
  listRemindablePasses,
} from '../services/reminders/geofenceService';
import {
  createEarlyCloseAlert,
  createVisitReminder,
  getAlertTimes,
  isEarlyCloseRelevant,
  buildNotificationSchedule,
  wasAlertDelivered,
} from '../services/reminders/reminderService';
import { findById, listUnique } from '../utils/collections';
import { updateDeliveryLog } from './commitThunks';
import { getChangeContext, selectLoadStatus } from './selectors';
import { loadStore } from './storageThunks';

const NOTIFICATION_FIELDS = ['title', 'body', 'link', 'fireAt'];
const EMPTY_SCHEDULE = { pending: [], dueIds: [] };

const isScheduled = (scheduledNotifications, expected) => {
  const scheduled = findById(scheduledNotifications, expected.id);
  return NOTIFICATION_FIELDS.every(
    field => scheduled?.[field] === expected[field],
  );
};

// These tasks also start in the background, where nothing has loaded the store yet.
const enqueueNotificationTask = runTask => (dispatch, getState, dependencies) =>
  dependencies.notificationQueue.enqueue(async () => {
    await dispatch(loadStore());
    if (selectLoadStatus(getState()) === 'ready') {
      const isPermitted =
        (await dependencies.notifications.getPermission()) === 'granted';
      const getContext = () =>
        getChangeContext(getState(), dependencies.clock.now());
      await runTask({ ...dependencies, dispatch, getContext, isPermitted });
    }
  });

/** The one place that makes the system's notifications match buildNotificationSchedule. */
export const syncNotifications = () =>
  enqueueNotificationTask(
    async ({ dispatch, getContext, isPermitted, notifications }) => {
      const [scheduled, displayed] = await Promise.all([
        notifications.listPending(),
        notifications.listDisplayed(),
      ]);
      const context = getContext();
      const { pending, dueIds } = isPermitted
        ? buildNotificationSchedule(context)
        : EMPTY_SCHEDULE;
      const expectedIds = new Set([...pending.map(({ id }) => id), ...dueIds]);
      const obsoleteIds = listUnique(
        [...scheduled, ...displayed].map(({ id }) => id),
      ).filter(id => !expectedIds.has(id));
      if (obsoleteIds.length > 0) {
        await notifications.cancel(obsoleteIds);
      }
      await Promise.all(
        pending
          .filter(expected => !isScheduled(scheduled, expected))
          .map(expected => notifications.schedule(expected)),
      );
      await dispatch(
        updateDeliveryLog(context.settings.installId, {
          earlyCloseAlertTimes: getAlertTimes(context, pending),
        }),
      );
    },
  );

export const showPushedEarlyClose = earlyClose =>
  enqueueNotificationTask(
    async ({ dispatch, getContext, isPermitted, notifications }) => {
      const context = getContext();
      const { catalog, settings, deliveryLog, now } = context;
      const alert = createEarlyCloseAlert(catalog, earlyClose);
      if (
        !isPermitted ||
        !settings.notifyEarlyClose ||
        !isEarlyCloseRelevant(context, earlyClose) ||
        wasAlertDelivered(context, alert.id)
      ) {
        return;
      }
      await dispatch(
        updateDeliveryLog(settings.installId, {
          earlyCloseAlertTimes: {
            ...deliveryLog.earlyCloseAlertTimes,
            [alert.id]: now,
          },
        }),
      );
      await notifications.cancel([alert.id]);
      await notifications.display(alert);
    },
  );

/** Shows "Log today's visit?" inside a geofence. The position is neither stored nor sent. */
export const checkOnProperty = knownPosition =>
  enqueueNotificationTask(
    async ({ dispatch, getContext, isPermitted, location, notifications }) => {
      if (!isPermitted || listRemindablePasses(getContext()).length === 0) {
        return;
      }
      const position = knownPosition ?? (await location.getPosition());
      // Read again: the user may have logged the visit while the position was being found.
      const context = getContext();
      const pass =
        position &&
        findPassAtPosition(context, listRemindablePasses(context), position);
      if (pass) {
        await dispatch(
          updateDeliveryLog(context.settings.installId, {
            lastVisitReminderDate: context.today,
          }),
        );
        await notifications.display(
          createVisitReminder(context.catalog, pass, context.today),
        );
      }
    },
  );
