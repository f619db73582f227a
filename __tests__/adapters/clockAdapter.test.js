import { AppState } from 'react-native';
import { clock } from '../../adapters/clockAdapter';

let listener;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-09-01T12:00:45Z') });
  listener = jest.fn(() => new Date(clock.now()).toISOString());
  unsubscribe = clock.subscribe(listener);
});

afterEach(() => unsubscribe());

test('calls the listener at each minute boundary', () => {
  jest.advanceTimersByTime(80000);
  expect(listener.mock.results.map(result => result.value)).toEqual([
    '2026-09-01T12:01:00.000Z',
    '2026-09-01T12:02:00.000Z',
  ]);
});

test.each([
  ['active', 1],
  ['background', 0],
])('AppState %s calls the listener %i times', (appState, expectedCount) => {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(appState);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('unsubscribe stops the timer', () => {
  unsubscribe();
  jest.advanceTimersByTime(120000);
  expect(listener).not.toHaveBeenCalled();
});
