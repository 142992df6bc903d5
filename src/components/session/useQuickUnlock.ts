import { useState } from 'react';

import { useCommandContext } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSession } from '../../contexts/SessionContext';
import { useToaster } from '../../contexts/ToastContext';
import { mirrorQuickUnlock } from '../../services/commands/profileCommands';
import { disableQuickUnlock, enableQuickUnlock } from '../../services/session/quickUnlock';
import { updateSessionRecord } from '../../services/session/session';

const FAILURE_MESSAGES = {
  failed: 'Your phone did not recognise you, so quick unlock is still off. Please try again.',
  unavailable: 'Quick unlock needs a screen lock. Set one up in your phone’s settings first.',
  'storage-failure': 'Your choice could not be saved. Check that your phone has free space.',
};

/** Changes this device's quick unlock settings. `failureMessage` says why enabling it failed. */
export function useQuickUnlock() {
  const session = useSession();
  const context = useCommandContext();
  const toaster = useToaster();
  const { feedback } = usePlatform();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function enableLock(): Promise<boolean> {
    setFailureMessage(null);
    const outcome = await enableQuickUnlock(session);
    if (outcome === 'success') {
      mirrorQuickUnlock(context, true);
    } else if (outcome !== 'cancelled') {
      setFailureMessage(FAILURE_MESSAGES[outcome]);
      feedback.announce(FAILURE_MESSAGES[outcome]);
    }
    return outcome === 'success';
  }

  async function disableLock() {
    const isStored = await disableQuickUnlock(session);
    if (isStored) mirrorQuickUnlock(context, false);
    else toaster.showError(FAILURE_MESSAGES['storage-failure']);
  }

  async function setLockScreenCard(isLockScreenCardEnabled: boolean) {
    const isStored = await updateSessionRecord(session, { isLockScreenCardEnabled });
    if (!isStored) toaster.showError(FAILURE_MESSAGES['storage-failure']);
  }

  return { failureMessage, enableLock, disableLock, setLockScreenCard };
}
