import { screen } from '@testing-library/react-native';
import { createEntryPhone } from './entryPhone';

test('opens onboarding on a fresh install', async () => {
  await createEntryPhone({ entry: 'debug' }).app.open();
  expect(screen.getByText('Skip')).toBeOnTheScreen();
});

test('sends requests to the Functions emulator', async () => {
  const answerRequest = jest.fn(async () => ({ status: 304 }));
  await createEntryPhone({ entry: 'debug', answerRequest }).app.open();
  expect(answerRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      baseURL: 'http://127.0.0.1:5001/demo-gateworth/us-central1',
    }),
  );
});
