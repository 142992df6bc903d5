import type { ReactNode } from 'react';

import { listPhrases } from '../../domain/emergency/phrases';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { AppText } from '../common/AppText';
import { Page } from '../common/Page';
import { HelpContactBar } from './HelpContactBar';
import { PhraseButton } from './PhraseButton';
import { useCardContent } from './useCardContent';
import { usePhraseSpeech } from './usePhraseSpeech';

interface SpeakViewProps {
  onBack: () => void;
  /** The owner's controls, shown below the phrases. */
  children?: ReactNode;
}

/** Needs no navigator. */
export function SpeakView({ onBack, children }: SpeakViewProps) {
  const { card, contacts } = useCardContent();
  const { activePhrase, speakPhrase } = usePhraseSpeech();
  const [firstContact] = contacts;
  useKeepAwake();

  return (
    <Page
      header={{ title: 'Speak for me', isEmergency: true, onBack }}
      footer={firstContact && <HelpContactBar contact={firstContact} />}
    >
      {listPhrases(card).map((phrase, index) => (
        <PhraseButton
          key={index}
          phrase={phrase}
          isSpeaking={phrase === activePhrase}
          onPress={() => void speakPhrase(phrase)}
        />
      ))}
      <AppText tone="muted">No sound? Turn the volume up and silent mode off.</AppText>
      {children}
    </Page>
  );
}
