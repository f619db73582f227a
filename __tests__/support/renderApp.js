import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { DOUBLE_TAP_MS } from '../../components/common/useHasElapsed';
import { flushListeners } from './testPhone';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const DateInput = ({ label, value, onChange }) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);

export const flushUpdates = () => act(flushListeners);

/** Restarts the app on `phone` with its screens. Returns a function that delivers a link. */
export const renderApp = async (phone, initialLink = null) => {
  let linkListener;
  const linking = {
    getInitialURL: async () => initialLink,
    addEventListener: (_eventType, listener) => {
      linkListener = listener;
      return { remove: () => {} };
    },
  };
  phone.adapterOverrides = { DateInput, linking, ...phone.adapterOverrides };
  phone.startRuntime();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App runtime={phone.runtime} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
  await flushUpdates();
  return async url => {
    act(() => {
      linkListener({ url });
    });
    await flushUpdates();
  };
};

export const pressControl = async (name, role = 'button') => {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await flushUpdates();
};

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const advancePastDoubleTap = () =>
  act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_MS));
