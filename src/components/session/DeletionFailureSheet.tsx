import { useSession } from '../../contexts/SessionContext';
import type { DeletionFailure } from '../../services/session/deleteAccount';
import { requestSignIn } from '../../services/session/signIn';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';

interface DeletionFailureSheetProps {
  failure: DeletionFailure;
  onRetry: () => unknown;
  onClose: () => void;
}

export function DeletionFailureSheet({ failure, onRetry, onClose }: DeletionFailureSheetProps) {
  const session = useSession();
  if (failure === 'sign-in-required') {
    return (
      <Sheet title="Please sign in first" onClose={onClose}>
        <AppText>
          Your sign-in has expired. Sign in again, then come back here to delete your account.
        </AppText>
        <ActionButton
          variant="primary"
          label="Sign in again"
          onPress={() => requestSignIn(session)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Deleting did not finish" onClose={onClose}>
      <AppText>
        Your diary is still on this phone. Check your internet connection, then retry.
      </AppText>
      <ActionButton variant="primary" label="Retry" onPress={onRetry} />
    </Sheet>
  );
}
