import { removeById, upsertById } from '../../utils/collections';
import { createPermissionMethods } from './simulatedDevice';

export const createFakeNotifications = ({ device, clock }) => {
  let pressHandler;
  let actionHandler;

  const changeList = (key, getList) =>
    device.setState({ [key]: getList(device.getState()[key]) });

  const display = async notification => {
    changeList('pendingNotifications', list =>
      removeById(list, notification.id),
    );
    changeList('displayedNotifications', list =>
      upsertById(list, notification),
    );
  };

  const deliverDueNotifications = () =>
    device
      .getState()
      .pendingNotifications.filter(({ fireAt }) => fireAt <= clock.now())
      .forEach(display);

  deliverDueNotifications();
  clock.subscribe(deliverDueNotifications);

  return {
    ...createPermissionMethods(device, 'notificationPermission'),
    display,
    listPending: async () => device.getState().pendingNotifications,
    listDisplayed: async () => device.getState().displayedNotifications,
    schedule: async notification => {
      if (notification.fireAt <= clock.now()) {
        throw new Error(`fireAt of ${notification.id} is in the past`);
      }
      changeList('pendingNotifications', list =>
        upsertById(list, notification),
      );
    },
    cancel: async ids =>
      ['pendingNotifications', 'displayedNotifications'].forEach(key =>
        changeList(key, list => list.filter(({ id }) => !ids.includes(id))),
      ),
    onPress: handler => {
      pressHandler = handler;
    },
    onAction: handler => {
      actionHandler = handler;
    },
    pressAction: ({ id, link }) => {
      changeList('displayedNotifications', list => removeById(list, id));
      return actionHandler(link);
    },
    pressNotification: ({ id, link }) => {
      changeList('displayedNotifications', list => removeById(list, id));
      pressHandler(link);
    },
  };
};
