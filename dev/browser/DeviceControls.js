import { useSyncExternalStore } from 'react';
import {
  DAY_MS,
  HOUR_MS,
  isValidDate,
} from '../../functions/contract/calendarDates';
import {
  getParkDate,
  getParkTime,
  toTimestamp,
} from '../../functions/contract/parkTime';
import { selectCatalog, selectNow } from '../../store/selectors';
import { findById } from '../../utils/collections';

const PERMISSION_LABELS = {
  undetermined: 'Allow when asked',
  granted: 'Allowed',
  denied: 'Denied',
};
const PURCHASE_LABELS = {
  approved: 'Succeeds',
  refused: 'Is refused',
  cancelled: 'Is cancelled',
};

const getSitePosition = site => site.position ?? site.geofence;

const renderSelect = (label, value, optionLabels, onChange) => (
  <label>
    {label}
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
    >
      {Object.entries(optionLabels).map(([optionValue, optionLabel]) => (
        <option key={optionValue} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);

const DeviceControls = ({
  device,
  deviceState,
  runtime: { adapters, store },
}) => {
  const catalog = useSyncExternalStore(store.subscribe, () =>
    selectCatalog(store.getState()),
  );
  const now = useSyncExternalStore(store.subscribe, () =>
    selectNow(store.getState()),
  );
  const sites = [
    ...Object.values(catalog.resorts),
    ...Object.values(catalog.parks),
  ].filter(getSitePosition);
  const siteLabels = {
    '': 'Away from the parks',
    ...Object.fromEntries(sites.map(({ id, name }) => [id, `At ${name}`])),
  };

  const moveToSite = siteId =>
    device.setState({
      position: siteId
        ? { siteId, ...getSitePosition(findById(sites, siteId)) }
        : null,
    });
  const advanceClock = durationMs =>
    device.setState({ clockOffsetMs: deviceState.clockOffsetMs + durationMs });
  const setClock = ([date, time]) =>
    isValidDate(date) &&
    device.setState({ clockOffsetMs: toTimestamp(date, time) - Date.now() });

  const renderSwitch = (label, key) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={deviceState[key]}
        onChange={event => device.setState({ [key]: event.target.checked })}
      />
    </label>
  );

  const renderChoice = (label, key, optionLabels) =>
    renderSelect(label, deviceState[key], optionLabels, value =>
      device.setState({ [key]: value }),
    );

  return (
    <>
      <h2>Phone</h2>
      {renderSwitch('Offline', 'isOffline')}
      {renderSwitch('Storage fails to read', 'failsReads')}
      {renderSwitch('Storage fails to write', 'failsWrites')}
      {renderChoice(
        'Notification permission',
        'notificationPermission',
        PERMISSION_LABELS,
      )}
      {renderChoice('Location permission', 'locationPermission', {
        ...PERMISSION_LABELS,
        foreground: 'While in use',
      })}
      {renderSelect(
        'Position',
        deviceState.position?.siteId ?? '',
        siteLabels,
        moveToSite,
      )}
      <label>
        Florida time
        <input
          type="datetime-local"
          value={`${getParkDate(now)}T${getParkTime(now)}`}
          onChange={event => setClock(event.target.value.split('T'))}
        />
      </label>
      <button onClick={() => advanceClock(HOUR_MS)}>+1 hour</button>
      <button onClick={() => advanceClock(DAY_MS)}>+1 day</button>
      <button onClick={() => device.setState({ clockOffsetMs: 0 })}>
        Real time
      </button>

      <h2>Billing</h2>
      {renderChoice('A purchase', 'purchaseOutcome', PURCHASE_LABELS)}
      <button onClick={adapters.billing.lapsePlan}>Lapse Pro</button>
    </>
  );
};

export default DeviceControls;
