import { getRecoveredCents } from '../services/payback/paybackService';
import {
  findVisitAtPosition,
  listRemindablePasses,
} from '../services/reminders/geofenceService';
import {
  createVisitFailureNotice,
  createVisitReceipt,
  createVisitReminder,
  parseVisitLink,
} from '../services/reminders/reminderPresenter';
import {
  applyUsualDay,
  findRemindedVisit,
} from '../services/reminders/usualDayService';
import { attemptThunk } from './attemptThunks';
import { commitRule, updateDeliveryLog } from './commitThunks';
import { getActionContext } from './contexts';
import { writeDeviceBackup } from './deviceBackupThunks';
import { enqueueNotificationTask } from './notificationThunks';
import { loadStore } from './storageThunks';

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
      const visit = position && findVisitAtPosition(context, position);
      if (visit) {
        await dispatch(
          updateDeliveryLog(context.settings.installId, {
            lastVisitReminderDate: context.today,
          }),
        );
        await notifications.display(createVisitReminder(context, visit));
      }
    },
  );

/** The reminder's "Log it" action. `link` names the pass, the park and the day on which it fired. */
export const logRemindedVisit =
  link =>
  async (dispatch, getState, { clock, notifications }) => {
    const request = parseVisitLink(link);
    await dispatch(loadStore());
    const { failure } = await dispatch(
      attemptThunk(commitRule(applyUsualDay, request)),
    );
    if (failure) {
      await notifications.display(
        createVisitFailureNotice(link, failure.message),
      );
      return;
    }
    const context = getActionContext(getState(), clock.now());
    const visit = findRemindedVisit(context.ledgers, request);
    await notifications.display(
      createVisitReceipt(
        context,
        visit,
        getRecoveredCents(context.ledgers[visit.passId]),
      ),
    );
    // The process may end before the listener's delay does.
    await dispatch(writeDeviceBackup());
  };
