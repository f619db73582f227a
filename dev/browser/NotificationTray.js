import { getParkDate, getParkTime } from '../../functions/contract/parkTime';
import { formatDate, formatTime } from '../../utils/dateFormats';

const NotificationTray = ({
  deviceState: { displayedNotifications, pendingNotifications },
  onPress,
  onAction,
  onAdvanceClock,
}) => (
  <>
    <section aria-label="Fired notifications">
      <h2>Fired notifications ({displayedNotifications.length})</h2>
      {displayedNotifications.map(notification => (
        <div key={notification.id}>
          <button onClick={() => onPress(notification)}>
            <b>{notification.title}</b> {notification.body}
          </button>
          {notification.actionLabel && (
            <button onClick={() => onAction(notification)}>
              {notification.actionLabel}
            </button>
          )}
        </div>
      ))}
    </section>
    <section aria-label="Pending notifications">
      <h2>Pending notifications ({pendingNotifications.length})</h2>
      {pendingNotifications.length > 0 && (
        <p>Click one to move the clock to its time.</p>
      )}
      {[...pendingNotifications]
        .sort((first, second) => first.fireAt - second.fireAt)
        .map(({ id, title, fireAt }) => (
          <button key={id} onClick={() => onAdvanceClock(fireAt)}>
            {formatDate(getParkDate(fireAt))}, {formatTime(getParkTime(fireAt))}
            : {title}
          </button>
        ))}
    </section>
  </>
);

export default NotificationTray;
