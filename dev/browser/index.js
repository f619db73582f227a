import { createRoot } from 'react-dom/client';
import App from '../../App';
import '../../assets/fonts/fonts.css';
import { createRuntime } from '../../runtime';
import { createSimulatedDevice } from '../fakes/simulatedDevice';
import { createBrowserAdapters } from './browserAdapters';
import './preview.css';

const DEVICE_STATE_KEY = 'gateworth-preview-device';

const device = createSimulatedDevice(
  JSON.parse(localStorage.getItem(DEVICE_STATE_KEY)),
);
device.subscribe(() =>
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(device.getState())),
);

const adapters = createBrowserAdapters(device);
const runtime = createRuntime(adapters);
adapters.push.watchStore(runtime.store);

// On a phone these are changed outside the app, which then returns to the foreground.
['notificationPermission', 'locationPermission', 'clockOffsetMs'].forEach(key =>
  device.watchValue(key, () =>
    document.dispatchEvent(new Event('visibilitychange')),
  ),
);

createRoot(document.getElementById('app')).render(<App runtime={runtime} />);

// Loaded after the app, so that the panel does not delay its start.
runtime.storeLoad
  .then(() => import('./ControlPanel'))
  .then(({ default: ControlPanel }) =>
    createRoot(document.getElementById('controls')).render(
      <ControlPanel device={device} runtime={runtime} />,
    ),
  );
