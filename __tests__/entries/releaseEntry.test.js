import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './appLifecycle';
import { createEntryPhone } from './entryPhone';

let phone;

beforeEach(() => {
  phone = createEntryPhone();
});

test('registers the component name that the native projects start', async () => {
  await phone.app.open();
  expect(phone.app.exports.appName).toBe('Gateworth');
});

test('opens onboarding on a fresh install', async () => {
  await phone.app.open();
  expect(screen.getByText('Skip')).toBeOnTheScreen();
});

test('keeps its storage across a restart', async () => {
  await phone.app.open();
  fireEvent.press(screen.getByText('Skip'));
  await advanceTime();
  await phone.app.restart();
  expect(screen.getByText('Add your first pass')).toBeOnTheScreen();
});
