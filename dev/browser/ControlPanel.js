import { useState, useSyncExternalStore } from 'react';
import { selectHasCatalog } from '../../store/selectors';
import { formatTime } from '../../utils/dateFormats';
import { SAMPLE_FACTS } from '../sampleData/sampleFacts.mjs';
import { loadSampleHousehold } from '../sampleData/sampleHousehold';
import { openLink } from './browserLinking';
import DeviceControls from './DeviceControls';
import NotificationTray from './NotificationTray';

const { earlyClose, blockedTier, perkTier, seasons } = SAMPLE_FACTS;

const ControlPanel = ({ device, runtime }) => {
  const deviceState = useSyncExternalStore(device.subscribe, device.getState);
  const { store } = runtime;
  const hasCatalog = useSyncExternalStore(store.subscribe, () =>
    selectHasCatalog(store.getState()),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const [isLoadingSample, setIsLoadingSample] = useState(false);

  const loadSample = () => {
    setIsLoadingSample(true);
    store
      .dispatch(loadSampleHousehold())
      .finally(() => setIsLoadingSample(false));
  };

  return (
    <>
      <button
        className="panel-toggle"
        title="Preview controls"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      />
      <div className={isExpanded ? 'panel expanded' : 'panel'}>
        <h2>Sample data</h2>
        <ul>
          <li>
            Early close today: {earlyClose.parkName}, at{' '}
            {formatTime(earlyClose.close)}.
          </li>
          <li>
            Blocked today: {blockedTier.tierName} ({blockedTier.resortName}).
          </li>
          <li>
            {perkTier.tierName} ({perkTier.resortName}) has “
            {perkTier.perkTitle}” twice a month, and the offer “
            {perkTier.offerTitle}”.
          </li>
          {seasons.map(({ tierName, resortName }) => (
            <li key={tierName}>
              Runs tonight: {tierName}, at {resortName}.
            </li>
          ))}
        </ul>
        <button disabled={!hasCatalog || isLoadingSample} onClick={loadSample}>
          Replace all data with a sample household
        </button>
        <DeviceControls
          device={device}
          deviceState={deviceState}
          runtime={runtime}
        />
        <h2>Links</h2>
        <form action={formData => openLink(formData.get('link'))}>
          <input
            name="link"
            aria-label="Incoming link"
            defaultValue="gateworth://halloween"
            size={28}
          />{' '}
          <button>Follow</button>
        </form>
        <NotificationTray
          deviceState={deviceState}
          onPress={runtime.adapters.notifications.pressNotification}
          onAction={runtime.adapters.notifications.pressAction}
          onAdvanceClock={timestamp =>
            device.setState({ clockOffsetMs: timestamp - Date.now() })
          }
        />
      </div>
    </>
  );
};

export default ControlPanel;
