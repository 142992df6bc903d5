import { useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useSession } from '../../contexts/SessionContext';
import {
  signIn,
  switchAccount,
  type SignInFailure,
  type SignInOutcome,
} from '../../services/session/signIn';
import { discardTokens } from '../../services/session/signOut';
import type { AccountIdentity, SignInMode } from '../../types/auth';

const FAILURE_MESSAGES: Record<SignInFailure, string> = {
  cancelled: 'Sign-in was not finished. Retry opens the page again.',
  unreachable: 'Daytide could not be reached. Check your internet connection, then retry.',
  refused: 'Sign-in did not work this time. Please retry.',
  'storage-failure':
    'Sign-in could not be saved. Check that your phone has free space, then retry.',
};

/** Runs sign-in attempts and keeps the outcome of the latest one. */
export function useSignIn() {
  const session = useSession();
  const { feedback } = usePlatform();
  const [mode, setMode] = useState<SignInMode>('sign-in');
  const [isPending, setIsPending] = useState(false);
  const [outcome, setOutcome] = useState<SignInOutcome | null>(null);

  async function trackAttempt(attempt: Promise<SignInOutcome>) {
    setIsPending(true);
    const nextOutcome = await attempt;
    setIsPending(false);
    setOutcome(nextOutcome);
    if (nextOutcome.status === 'failed') feedback.announce(FAILURE_MESSAGES[nextOutcome.failure]);
  }

  function startSignIn(nextMode: SignInMode) {
    setMode(nextMode);
    return trackAttempt(signIn(session, nextMode));
  }

  async function declineSwitch() {
    await discardTokens(session);
    setOutcome(null);
  }

  return {
    mode,
    isPending,
    failureMessage: outcome?.status === 'failed' ? FAILURE_MESSAGES[outcome.failure] : null,
    otherIdentity: outcome?.status === 'different-account' ? outcome.identity : null,
    startSignIn,
    confirmSwitch: (identity: AccountIdentity) => trackAttempt(switchAccount(session, identity)),
    declineSwitch,
  };
}
