import Constants from 'expo-constants';

import type { Feedback, Speech, SystemServices } from '../../src/types/device';
import { showSystemDialog } from './systemDialog';

/** What the phone would have done that a page cannot show. */
export const deviceOutput = {
  vibrations: [] as string[],
  announcements: [] as string[],
  spokenTexts: [] as string[],
  wakeLockCount: 0,
};

export const browserFeedback: Feedback = {
  vibrate: (outcome) => void deviceOutput.vibrations.push(outcome),
  announce: (message) => void deviceOutput.announcements.push(message),
};

export const browserSpeech: Speech = {
  async speak(text) {
    deviceOutput.spokenTexts.push(text);
    speechSynthesis.cancel();
    await new Promise((resolve) => {
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), { onend: resolve, onerror: resolve }),
      );
    });
  },
  stop: async () => speechSynthesis.cancel(),
};

export const browserSystem: SystemServices = {
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  getRegion: () => new Intl.Locale(navigator.language).region ?? null,
  async openAppSettings() {
    await showSystemDialog('Phone settings', ['Daytide'], ['Close']);
  },
  keepScreenAwake() {
    deviceOutput.wakeLockCount += 1;
    return () => {
      deviceOutput.wakeLockCount -= 1;
    };
  },
  setTheme() {
    // The stand-in dialogs have one theme.
  },
  hideSplashScreen() {
    // A page has no splash screen.
  },
};
