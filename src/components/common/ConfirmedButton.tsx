import { useState } from 'react';

import { ActionButton } from './ActionButton';
import { ConfirmSheet } from './ConfirmSheet';

export interface ConfirmedButtonProps {
  label: string;
  /** The title of the confirmation. */
  question: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
}

/** A button that asks before it acts. */
export function ConfirmedButton({ label, question, onConfirm, ...props }: ConfirmedButtonProps) {
  const [isAsking, setIsAsking] = useState(false);

  function confirmAction() {
    setIsAsking(false);
    return onConfirm();
  }

  return (
    <>
      <ActionButton
        variant={props.isDestructive ? 'delete' : 'secondary'}
        icon={props.isDestructive ? 'trash-outline' : undefined}
        label={label}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          {...props}
          title={question}
          onConfirm={confirmAction}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
