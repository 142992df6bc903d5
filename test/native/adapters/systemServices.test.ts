import './nativeModules';

import { AccessibilityInfo, Appearance, AppState, DeviceEventEmitter, Linking } from 'react-native';

import { deviceClock } from '../../../src/adapters/device/clock';
import { createEmergencyShortcut } from '../../../src/adapters/device/emergencyShortcut';
import { feedback } from '../../../src/adapters/device/feedback';
import { appLifecycle } from '../../../src/adapters/device/lifecycle';
import { createNetworkMonitor } from '../../../src/adapters/device/network';
import { speech } from '../../../src/adapters/device/speech';
import { systemServices } from '../../../src/adapters/device/system';
import { describeOnAndroid, flushPromises, native } from './adapterSupport';

// The library copies `initial` once at import. This getter lets each test choose it.
jest.mock('expo-quick-actions', () =>
  Object.defineProperty(jest.requireActual('expo-quick-actions'), 'initial', {
    get: () => globalThis.expo.modules.ExpoQuickActions.initial,
  }),
);

describe('deviceClock', () => {
  test.each([
    [-540, 540],
    [0, 0],
    [210, -210],
  ])('converts getTimezoneOffset %i to %i minutes east of UTC', (minutesWest, expected) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(minutesWest);

    expect(deviceClock.getOffsetMinutes(0)).toBe(expected);
  });
});

describe('createNetworkMonitor', () => {
  beforeEach(() => {
    globalThis.fetch = jest.fn(() => new Promise(() => undefined));
  });

  test('sends no reachability probe', async () => {
    createNetworkMonitor().subscribe(jest.fn());
    await flushPromises();

    expect(fetch).not.toHaveBeenCalled();
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', async (isConnected, expected) => {
    const listener = jest.fn();
    createNetworkMonitor().subscribe(listener);
    await flushPromises();
    listener.mockClear();
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });

    expect(listener).toHaveBeenLastCalledWith(expected);
  });
});

describe('appLifecycle', () => {
  test.each([
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'active'],
  ])('reports the state %s as %s', (status, expected) => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    handleChange(status);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('speech', () => {
  function emitSpeechEvent(eventName) {
    const [utteranceId] = native.speech.speak.mock.lastCall;
    native.speech.emit(eventName, { id: utteranceId });
  }

  async function speakUntilEvent(eventName) {
    const completion = speech.speak('Please give me time.');
    await flushPromises();
    emitSpeechEvent(eventName);
    return completion;
  }

  test.each(['Exponent.speakingDone', 'Exponent.speakingStopped'])(
    'resolves on %s',
    async (eventName) => {
      await expect(speakUntilEvent(eventName)).resolves.toBeUndefined();
    },
  );

  test('stops the current utterance before it speaks', async () => {
    await speakUntilEvent('Exponent.speakingDone');

    expect(native.speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
      native.speech.speak.mock.invocationCallOrder[0],
    );
  });

  test('rejects when there is no speech engine', async () => {
    await expect(speakUntilEvent('Exponent.speakingError')).rejects.toThrow();
  });

  describeOnAndroid('the start timeout', () => {
    beforeEach(() => void jest.useFakeTimers());
    afterEach(() => {
      // The library registers its listeners again only after its last utterance has ended.
      emitSpeechEvent('Exponent.speakingDone');
      jest.useRealTimers();
    });

    test('rejects an utterance that never starts', async () => {
      const handleError = jest.fn();
      speech.speak('Please give me time.').catch(handleError);

      await jest.runAllTimersAsync();

      expect(handleError).toHaveBeenCalled();
    });

    test('does not limit an utterance that has started', async () => {
      const handleSettled = jest.fn();
      speech.speak('Please give me time.').then(handleSettled, handleSettled);
      await jest.advanceTimersByTimeAsync(0);
      emitSpeechEvent('Exponent.speakingStarted');

      await jest.runAllTimersAsync();

      expect(handleSettled).not.toHaveBeenCalled();
    });
  });
});

describe('feedback', () => {
  test('ignores a failed vibration', async () => {
    native.haptics.notificationAsync.mockRejectedValue(new Error('no vibrator'));

    expect(() => feedback.vibrate('error')).not.toThrow();
    await flushPromises();
    expect(native.haptics.notificationAsync).toHaveBeenCalledWith('error');
  });

  test('queues an announcement', () => {
    feedback.announce('Dose logged');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Dose logged',
      { queue: true },
    );
  });
});

describe('systemServices', () => {
  test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('applies the theme "%s" as the native color scheme "%s"', (theme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemServices.setTheme(theme);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  });

  test('releases only the keep-awake request of its caller', () => {
    const releaseFirst = systemServices.keepScreenAwake();
    systemServices.keepScreenAwake();
    releaseFirst();

    const [[firstTag], [secondTag]] = native.keepAwake.activate.mock.calls;
    expect(firstTag).not.toBe(secondTag);
    expect(native.keepAwake.deactivate.mock.calls).toEqual([[firstTag]]);
  });

  test('repeats a failed keep-awake release before the next request', async () => {
    const { activate, deactivate } = native.keepAwake;
    deactivate.mockRejectedValueOnce(new Error('no activity'));
    const releaseFirst = systemServices.keepScreenAwake();
    releaseFirst();
    await flushPromises();

    systemServices.keepScreenAwake();

    const [[firstTag]] = activate.mock.calls;
    expect(deactivate.mock.calls).toEqual([[firstTag], [firstTag]]);
    expect(deactivate.mock.invocationCallOrder[1]).toBeLessThan(
      activate.mock.invocationCallOrder[1],
    );
  });
});

describe('createEmergencyShortcut', () => {
  const ACTION = { id: 'emergency-card' };

  function subscribeListener(shortcut = createEmergencyShortcut()) {
    const listener = jest.fn();
    shortcut.subscribe(listener);
    return listener;
  }

  beforeEach(() => {
    native.quickActions.initial = undefined;
    Linking.getInitialURL.mockResolvedValue(null);
  });

  test('registers the home-screen shortcut', () => {
    createEmergencyShortcut();

    expect(native.quickActions.setItems.mock.lastCall[0]).toMatchObject([
      { ...ACTION, title: 'Emergency card' },
    ]);
  });

  test('delivers the launch action to the first subscriber only', () => {
    native.quickActions.initial = ACTION;
    const shortcut = createEmergencyShortcut();

    expect(subscribeListener(shortcut)).toHaveBeenCalledTimes(1);
    expect(subscribeListener(shortcut)).not.toHaveBeenCalled();
  });

  test('delivers the launch action once when it also arrives as an event', () => {
    native.quickActions.initial = ACTION;
    const shortcut = createEmergencyShortcut();
    native.quickActions.emit('onQuickAction', ACTION);

    expect(subscribeListener(shortcut)).toHaveBeenCalledTimes(1);
  });

  test('delivers the launch link', async () => {
    Linking.getInitialURL.mockResolvedValue('daytide://emergency');
    const listener = subscribeListener();
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers the link that launched a second activity', async () => {
    const shortcut = createEmergencyShortcut();
    const unsubscribe = shortcut.subscribe(jest.fn());
    await flushPromises();
    unsubscribe();

    Linking.getInitialURL.mockResolvedValue('daytide://emergency');
    const listener = subscribeListener(shortcut);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers an action although registering the shortcut failed', async () => {
    native.quickActions.setItems.mockRejectedValue(new Error('no activity'));
    const listener = subscribeListener();
    await flushPromises();
    native.quickActions.emit('onQuickAction', ACTION);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['daytide://emergency', 1],
    ['Daytide:///Emergency/?source=tag', 1],
    ['daytide://emergency-contacts', 0],
    ['daytide://sign-in?code=emergency', 0],
  ])('delivers the link %s %i times', (url, expectedCount) => {
    const listener = subscribeListener();
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;
    handleUrl({ url });

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});
