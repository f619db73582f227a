import { render, screen, waitFor } from '@testing-library/react-native';
import { loadEntry } from './loadEntry';

jest.useFakeTimers();

const { Root } = loadEntry(() => require('../../dev/phone'));

test('opens onboarding on a fresh install', async () => {
  render(<Root />);
  expect(await screen.findByText('Skip')).toBeOnTheScreen();
});

test('sends requests to the Functions emulator', async () => {
  render(<Root />);
  await waitFor(() =>
    expect(jest.requireMock('axios').defaults.adapter).toHaveBeenCalledWith(
      expect.objectContaining({
        baseURL: 'http://127.0.0.1:5001/demo-gateworth/us-central1',
      }),
    ),
  );
});
