import { useState } from 'react';

import { EmergencyCardView } from '../../src/components/emergency/EmergencyCardView';
import { SpeakView } from '../../src/components/emergency/SpeakView';
import { useSession } from '../../src/contexts/SessionContext';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';
import { clearCardRequest } from '../../src/services/session/cardRequest';

/** The read-only card, for the lock screen and the error boundary. It needs no navigator. */
export function RequestedCard() {
  const session = useSession();
  const [isSpeakOpen, setIsSpeakOpen] = useState(false);
  const goBack = () => (isSpeakOpen ? setIsSpeakOpen(false) : clearCardRequest(session));
  useHardwareBack(goBack);

  if (isSpeakOpen) return <SpeakView onBack={goBack} />;
  return <EmergencyCardView onBack={goBack} onSpeak={() => setIsSpeakOpen(true)} />;
}
