import { useState } from 'react';

import { EmergencyCardView } from '../../src/components/emergency/EmergencyCardView';
import { SpeakView } from '../../src/components/emergency/SpeakView';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';

interface StandaloneCardProps {
  onClose: () => void;
}

/** The read-only card, for the lock screen and the error boundary. It needs no navigator. */
export function StandaloneCard({ onClose }: StandaloneCardProps) {
  const [isSpeakOpen, setIsSpeakOpen] = useState(false);
  const goBack = isSpeakOpen ? () => setIsSpeakOpen(false) : onClose;
  useHardwareBack(goBack);

  if (isSpeakOpen) return <SpeakView onBack={goBack} />;
  return <EmergencyCardView onBack={goBack} onSpeak={() => setIsSpeakOpen(true)} />;
}
