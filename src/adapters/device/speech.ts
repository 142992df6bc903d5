import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '../../types/device';

/** Slightly below the default of 1, for a listener in a noisy place. */
const SPEECH_RATE = 0.9;

/** plugins/withAudibleSpeech makes this audible on an iPhone in silent mode. */
export const speech: Speech = {
  async speak(text) {
    // Both platforms queue utterances instead of interrupting them.
    await ExpoSpeech.stop();
    await new Promise<void>((resolve, reject) => {
      ExpoSpeech.speak(text, {
        rate: SPEECH_RATE,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },

  stop: () => ExpoSpeech.stop(),
};
