import { useEffect, useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useToaster } from '../../contexts/ToastContext';

/** Speaks one phrase at a time, and stops when the component unmounts. */
export function usePhraseSpeech() {
  const { speech } = usePlatform();
  const toaster = useToaster();
  // Compared by identity, so that an interrupted utterance cannot clear the one that replaced it.
  const [activeUtterance, setActiveUtterance] = useState<{ phrase: string } | null>(null);

  useEffect(
    () => () => {
      speech.stop().catch((error: unknown) => console.warn('Speech could not be stopped:', error));
    },
    [speech],
  );

  async function speakPhrase(phrase: string) {
    const utterance = { phrase };
    toaster.dismiss();
    setActiveUtterance(utterance);
    try {
      await speech.speak(phrase);
    } catch {
      toaster.showError('This phone could not read aloud. Please show the words instead.');
    }
    setActiveUtterance((current) => (current === utterance ? null : current));
  }

  return { activePhrase: activeUtterance?.phrase, speakPhrase };
}
