import { useCallback } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { MEDICAL_NOTICE } from '../../domain/labels';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSessionState } from '../../hooks/useSessionState';
import { cancelSignInRequest } from '../../services/session/signIn';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { AccountCard } from './AccountCard';
import { SessionMessage } from './SessionMessage';
import { SessionPage } from './SessionPage';
import { SignInActions } from './SignInActions';

/** The Welcome screen of an account that is already open: after expiry or a failed unlock. */
export function SignInAgain() {
  const session = useSession();
  const isLocked = useSessionState((state) => state.isLocked);
  const goBack = useCallback(() => cancelSignInRequest(session), [session]);
  useHardwareBack(goBack);

  const actions = (
    <>
      <SignInActions modes={['sign-in']} />
      <ActionButton label={isLocked ? 'Back' : 'Back to my diary'} onPress={goBack} />
    </>
  );
  return (
    <SessionPage actions={actions}>
      <SessionMessage
        title="Welcome back"
        text="Your diary is still on this phone. To sign in, we send you a code."
      />
      {!isLocked && <AccountCard />}
      <AppText variant="caption" tone="muted" centered>
        {MEDICAL_NOTICE}
      </AppText>
    </SessionPage>
  );
}
