import { toTimestamp } from '../../functions/contract/parkTime';
import { advanceTime } from './appLifecycle';

/** iOS reports `position` as a significant change, and Android reads it in the periodic task. */
export const movePhoneTo = async (phone, position) => {
  await phone.geolocation.moveTo(position);
  await phone.backgroundFetch.runTask();
  await advanceTime();
};

/** Sets the clock to a Florida date and `HH:MM` time, and fires the triggers that are due. */
export const deliverNotificationsAt = (phone, date, time) => {
  jest.setSystemTime(toTimestamp(date, time));
  phone.notifications.deliverDueNotifications();
};
