import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../../types/device';

/** Slightly below the default of 1, for a listener in a noisy place. */
const SPEECH_RATE = 0.9;

/**
 * On Android, expo-speech shuts its engine down when the activity is destroyed and never restarts
 * it. Later utterances are discarded without any event. This allows for an engine's cold start.
 */
const START_TIMEOUT_MS = 8_000;

/** plugins/withAudibleSpeech makes this audible on an iPhone in silent mode. */
export const speech: Speech = {
  async speak(text) {
    // Both platforms queue utterances instead of interrupting them.
    await ExpoSpeech.stop();
    let startTimer: ReturnType<typeof setTimeout> | undefined;
    const clearStartTimer = () => clearTimeout(startTimer);
    await new Promise<void>((resolve, reject) => {
      if (Platform.OS === 'android') {
        const error = new Error(`The utterance did not start within ${START_TIMEOUT_MS} ms.`);
        startTimer = setTimeout(() => reject(error), START_TIMEOUT_MS);
      }
      ExpoSpeech.speak(text, {
        rate: SPEECH_RATE,
        onStart: clearStartTimer,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }).finally(clearStartTimer);
  },

  stop: () => ExpoSpeech.stop(),
};
