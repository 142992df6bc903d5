import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onCancel}>
      {message !== undefined && <AppText>{message}</AppText>}
      <ActionButton
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <ActionButton label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
