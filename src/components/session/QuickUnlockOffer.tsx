import { useSession } from '../../contexts/SessionContext';
import { useSessionRecord } from '../../hooks/useSessionState';
import { dismissUnlockOffer } from '../../services/session/quickUnlock';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { LockScreenCardSheet } from './LockScreenCardSheet';
import { SessionMessage } from './SessionMessage';
import { SessionPage } from './SessionPage';
import { useQuickUnlock } from './useQuickUnlock';

export function QuickUnlockOffer() {
  const session = useSession();
  const { isQuickUnlockEnabled } = useSessionRecord();
  const { failureMessage, enableLock, setLockScreenCard } = useQuickUnlock();

  async function answerCardQuestion(isEnabled: boolean) {
    await setLockScreenCard(isEnabled);
    dismissUnlockOffer(session);
  }

  const actions = (
    <>
      {failureMessage !== null && <Notice kind="error" text={failureMessage} />}
      <ActionButton variant="primary" label="Turn on quick unlock" onPress={enableLock} />
      <ActionButton label="Not now" onPress={() => dismissUnlockOffer(session)} />
    </>
  );
  return (
    <SessionPage actions={actions}>
      <SessionMessage
        icon="finger-print"
        title="Keep your diary private"
        text="With quick unlock, Daytide opens with your face, fingerprint or phone passcode. You can change this later in Settings."
      />
      {isQuickUnlockEnabled && <LockScreenCardSheet onAnswer={answerCardQuestion} />}
    </SessionPage>
  );
}
