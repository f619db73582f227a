import { buildNotificationSchedule } from '../services/reminders/scheduleService';
import { findById, listUnique, subtractItems } from '../utils/collections';
import { updateDeliveryLog } from './commitThunks';
import { getActionContext } from './contexts';
import { earlyClosePushed } from './parkDaysSlice';
import { selectLoadStatus } from './selectors';
import { loadStore } from './storageThunks';
import { notificationsArmed } from './transientSlice';

const hasSameFields = (actual, expected, fields) =>
  fields.every(field => actual?.[field] === expected[field]);

const CONTENT_FIELDS = ['title', 'body', 'link'];
const EMPTY_SCHEDULE = {
  pending: [],
  due: [],
  late: [],
  keptIds: [],
  alertTimes: {},
};

// These tasks also start in the background, where nothing has loaded the store yet.
export const enqueueNotificationTask =
  runTask => (dispatch, getState, dependencies) =>
    dependencies.notificationQueue.enqueue(async () => {
      await dispatch(loadStore());
      if (selectLoadStatus(getState()) === 'ready') {
        const isPermitted =
          (await dependencies.notifications.getPermission()) === 'granted';
        const getContext = () =>
          getActionContext(getState(), dependencies.clock.now());
        await runTask({
          ...dependencies,
          dispatch,
          getState,
          getContext,
          isPermitted,
        });
      }
    });

/**
 * What must change for the system's `scheduled` and `displayed` notifications to match `schedule`.
 * With `isRearming`, a scheduled one is not trusted to fire.
 */
const diffNotifications = (schedule, { scheduled, displayed, isRearming }) => {
  const { pending, due, late, keptIds } = schedule;
  const expectedIds = [...pending, ...due].map(({ id }) => id).concat(keptIds);
  const isOutdated = expected =>
    findById(displayed, expected.id) &&
    !hasSameFields(findById(displayed, expected.id), expected, CONTENT_FIELDS);
  return {
    obsoleteIds: subtractItems(
      listUnique([...scheduled, ...displayed].map(({ id }) => id)),
      expectedIds,
    ),
    unarmed: pending.filter(
      expected =>
        isRearming ||
        !hasSameFields(findById(scheduled, expected.id), expected, [
          ...CONTENT_FIELDS,
          'fireAt',
        ]),
    ),
    unshown: listUnique([
      ...late.filter(({ id }) => !findById(displayed, id)),
      ...due.filter(({ id }) => isRearming && findById(scheduled, id)),
    ]),
    corrections: due
      .filter(isOutdated)
      .map(expected => ({ ...expected, isSilent: true })),
  };
};

/** The one place that makes the system's notifications match buildNotificationSchedule. */
export const syncNotifications = () =>
  enqueueNotificationTask(
    async ({
      clock,
      dispatch,
      getState,
      getContext,
      isPermitted,
      notifications,
    }) => {
      const [scheduled, displayed] = await Promise.all([
        notifications.listPending(),
        notifications.listDisplayed(),
      ]);
      const context = getContext();
      const schedule = isPermitted
        ? buildNotificationSchedule(context)
        : EMPTY_SCHEDULE;
      // A force stop clears Android's alarms but not notifee's list, and an iOS trigger has no time zone.
      const utcOffset = clock.getUtcOffset();
      const isRearming = utcOffset !== getState().transient.armedUtcOffset;
      const { obsoleteIds, unarmed, unshown, corrections } = diffNotifications(
        schedule,
        { scheduled, displayed, isRearming },
      );
      if (obsoleteIds.length > 0) {
        await notifications.cancel(obsoleteIds);
      }
      await Promise.all(
        unarmed.map(notification => notifications.schedule(notification)),
      );
      dispatch(notificationsArmed(utcOffset));
      await Promise.all(
        [...corrections, ...unshown].map(notification =>
          notifications.display(notification),
        ),
      );
      // Logged last, so that a process that ends here loses no alert.
      await dispatch(
        updateDeliveryLog(context.settings.installId, {
          earlyCloseAlertTimes: schedule.alertTimes,
        }),
      );
    },
  );

/** Resolves once any alert is shown, so that a background push handler can wait for it. */
export const receiveEarlyClose = earlyClose => async dispatch => {
  await dispatch(loadStore());
  dispatch(earlyClosePushed(earlyClose));
  await dispatch(syncNotifications());
};
