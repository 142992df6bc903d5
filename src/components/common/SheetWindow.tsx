import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { PrivacyCover } from './PrivacyCover';
import { TouchObserver } from './TouchObserver';

interface SheetWindowProps {
  label: string;
  /** Called for Android's Back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Draws `children` over the whole window, above every sheet that is already open.
 *
 * On iOS, a `Modal` never appears beside another presented view controller, and one that unmounts
 * beneath another dismisses only that one and then blocks all touches. The overlay has neither
 * fault, but it also covers system sheets: unmount it before sharing, printing or composing.
 */
export function SheetWindow({ label, onRequestClose, children }: SheetWindowProps) {
  const content = (
    <TouchObserver>
      {children}
      <PrivacyCover />
    </TouchObserver>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
