import { useState, useSyncExternalStore } from 'react';
import { formatTime } from '../../utils/dateFormats';
import { SAMPLE_FACTS } from '../sampleData/sampleFacts.mjs';
import { openLink } from './browserLinking';
import DeviceControls from './DeviceControls';
import NotificationTray from './NotificationTray';

const { earlyClose, blockedTier, perkTier, seasons } = SAMPLE_FACTS;

const ControlPanel = ({ device, runtime }) => {
  const deviceState = useSyncExternalStore(device.subscribe, device.getState);
  const [isExpanded, setIsExpanded] = useState(false);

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
          onAdvanceClock={timestamp =>
            device.setState({ clockOffsetMs: timestamp - Date.now() })
          }
        />
      </div>
    </>
  );
};

export default ControlPanel;
