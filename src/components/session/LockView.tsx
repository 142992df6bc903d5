import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { usePlatform } from '../../contexts/PlatformContext';
import { useSession } from '../../contexts/SessionContext';
import { useSessionState } from '../../hooks/useSessionState';
import { canShowCard } from '../../services/session/cardRequest';
import { unlockDiary, type UnlockOutcome } from '../../services/session/quickUnlock';
import { requestSignIn } from '../../services/session/signIn';
import { ActionButton } from '../common/ActionButton';
import { EmergencyCardButton } from './EmergencyCardButton';
import { SessionMessage } from './SessionMessage';
import { SessionPage } from './SessionPage';

const FAILURE_MESSAGES: Partial<Record<UnlockOutcome, string>> = {
  failed: 'Try once more, or sign in again.',
  unavailable: 'Your phone’s screen lock is not available. Sign in again to open your diary.',
};

/** Prompts once, when the app is in the foreground. Any further prompt needs a tap. */
function useUnlockPrompt() {
  const session = useSession();
  const { lifecycle, feedback } = usePlatform();
  const visibility = useSyncExternalStore(lifecycle.subscribe, lifecycle.getVisibility);
  const hasPrompted = useRef(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  const promptUnlock = useCallback(async () => {
    hasPrompted.current = true;
    const message = FAILURE_MESSAGES[await unlockDiary(session)];
    setFailureMessage(message);
    if (message !== undefined) feedback.announce(message);
  }, [session, feedback]);

  useEffect(() => {
    if (visibility === 'active' && !hasPrompted.current) void promptUnlock();
  }, [visibility, promptUnlock]);

  return { promptUnlock, failureMessage };
}

export function LockView() {
  const session = useSession();
  const hasCardButton = useSessionState(canShowCard);
  const isCardRequested = useSessionState((state) => state.isCardRequested);
  const { promptUnlock, failureMessage } = useUnlockPrompt();
  const cardHint = isCardRequested ? 'Unlock to open the emergency card.' : undefined;

  const actions = (
    <>
      {hasCardButton && <EmergencyCardButton />}
      <ActionButton
        variant="primary"
        icon="lock-open-outline"
        label="Unlock"
        onPress={promptUnlock}
        style={styles.unlockButton}
      />
      <ActionButton label="Sign in again" onPress={() => requestSignIn(session)} />
    </>
  );
  return (
    <SessionPage actions={actions}>
      <SessionMessage
        title={failureMessage === undefined ? 'Daytide is locked' : 'Daytide did not unlock'}
        text={failureMessage ?? cardHint}
      />
    </SessionPage>
  );
}

const styles = StyleSheet.create({
  unlockButton: { minHeight: 120 },
});
