import { selectCachedParkDays, selectToday } from '../../store/selectors';

/** A PushService that fires today's early closes whenever the cached park days refresh. */
export const createFakePush = () => {
  const handlers = new Set();
  const subscription = { installId: null, earlyClose: false };

  const isSubscribed = () =>
    Boolean(subscription.installId) && subscription.earlyClose;

  const sendEarlyClose = ({ parkId, date, close }) => {
    if (isSubscribed()) {
      handlers.forEach(handler => handler({ parkId, date, close }));
    }
  };

  return {
    register: async installId => {
      subscription.installId = installId;
    },
    setEnabled: async (kind, isEnabled) => {
      subscription[kind] = isEnabled;
    },
    onEarlyClose: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    sendEarlyClose,
    watchStore: store => {
      let previousParkDays;
      store.subscribe(() => {
        const parkDays = selectCachedParkDays(store.getState());
        if (parkDays === previousParkDays || !isSubscribed()) {
          return;
        }
        previousParkDays = parkDays;
        Object.values(parkDays[selectToday(store.getState())] ?? {})
          .filter(parkDay => parkDay.earlyClose)
          .forEach(sendEarlyClose);
      });
    },
  };
};
