import { render, screen } from '@testing-library/react-native';
import { loadEntry } from './loadEntry';

jest.useFakeTimers();

const { appName, Root } = loadEntry(() => require('../../index'));

test('registers the component name that the native projects start', () => {
  expect(appName).toBe('Gateworth');
});

test('listens for background taps before any component mounts', () => {
  const notifee = jest.requireMock('@notifee/react-native').default;
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('opens onboarding on a fresh install', async () => {
  render(<Root />);
  expect(await screen.findByText('Skip')).toBeOnTheScreen();
});
