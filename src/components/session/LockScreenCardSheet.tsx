import { ConfirmSheet } from '../common/ConfirmSheet';

interface LockScreenCardSheetProps {
  onAnswer: (isEnabled: boolean) => unknown;
}

export function LockScreenCardSheet({ onAnswer }: LockScreenCardSheetProps) {
  return (
    <ConfirmSheet
      title="Show your emergency card while locked?"
      message="A helper, or anyone else who opens Daytide, could then read the card. Your diary stays locked."
      confirmLabel="Show my card"
      cancelLabel="Keep it locked"
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    />
  );
}
