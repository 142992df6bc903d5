import { ConfirmSheet } from '../common/ConfirmSheet';

interface LockScreenCardSheetProps {
  onAnswer: (isEnabled: boolean) => unknown;
}

export function LockScreenCardSheet({ onAnswer }: LockScreenCardSheetProps) {
  return (
    <ConfirmSheet
      title="Show your emergency card while Daytide is locked?"
      message="Someone helping you could then read the card, and so could anyone using your phone. The rest of your diary stays locked."
      confirmLabel="Show my card"
      cancelLabel="Keep it locked"
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    />
  );
}
