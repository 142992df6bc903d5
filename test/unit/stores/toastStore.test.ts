import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS } from '../../../src/constants/motion';
import { createToastStore, dismissAfterTimeout } from '../../../src/stores/toastStore';
import { createTestPlatform } from '../../support/createTestPlatform';

const UNDO = { label: 'Undo', onPress: () => undefined };

function showToast(message, { platform } = createTestPlatform()) {
  const store = createToastStore();
  dismissAfterTimeout(store, platform);
  store.setState({ message });
  return store;
}

beforeEach(() => void jest.useFakeTimers());

test.each([
  ['without an action', undefined, TOAST_DURATION_MS],
  ['with an action', UNDO, ACTION_TOAST_DURATION_MS],
])('a confirmation %s lasts exactly its duration', (_name, action, durationMs) => {
  const store = showToast({ text: 'Saved', outcome: 'success', action });

  jest.advanceTimersByTime(durationMs - 1);
  expect(store.getState().message?.text).toBe('Saved');
  jest.advanceTimersByTime(1);
  expect(store.getState().message).toBeNull();
});

test('an error outlasts the timeout of the confirmation that it replaced', () => {
  const store = showToast({ text: 'Saved', outcome: 'success' });

  store.setState({ message: { text: 'Not saved', outcome: 'error' } });
  jest.runAllTimers();

  expect(store.getState().message?.text).toBe('Not saved');
});

test.each([
  [ACTION_TOAST_DURATION_MS - 1, 'Saved'],
  [ACTION_TOAST_DURATION_MS, undefined],
])('after %i ms with timers paused, the text on resume is %s', (elapsedMs, expectedText) => {
  const device = createTestPlatform();
  const store = showToast({ text: 'Saved', outcome: 'success', action: UNDO }, device);
  device.controls.setVisibility('background');

  device.platform.clock.advance(elapsedMs);
  device.controls.setVisibility('active');

  expect(store.getState().message?.text).toBe(expectedText);
});
