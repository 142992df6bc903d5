import { useState } from 'react';

import { useSessionRecord } from '../../hooks/useSessionState';
import { LOCK_TIMEOUT_MINUTES } from '../../services/session/backgroundTimer';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';
import { LockScreenCardSheet } from './LockScreenCardSheet';
import { useQuickUnlock } from './useQuickUnlock';

export function QuickUnlockSettings() {
  const { isQuickUnlockEnabled, isLockScreenCardEnabled } = useSessionRecord();
  const { failureMessage, enableLock, disableLock, setLockScreenCard } = useQuickUnlock();
  const [isCardSheetOpen, setIsCardSheetOpen] = useState(false);

  async function setQuickUnlock(isEnabled: boolean) {
    if (isEnabled) setIsCardSheetOpen(await enableLock());
    else await disableLock();
  }

  function answerCardQuestion(isEnabled: boolean) {
    setIsCardSheetOpen(false);
    return setLockScreenCard(isEnabled);
  }

  return (
    <>
      <SwitchRow
        label="Quick unlock"
        detail={`Face, fingerprint or passcode on opening, and after ${LOCK_TIMEOUT_MINUTES} minutes away`}
        value={isQuickUnlockEnabled}
        onChange={setQuickUnlock}
      />
      {failureMessage !== null && <Notice kind="error" text={failureMessage} />}
      {isQuickUnlockEnabled && (
        <SwitchRow
          label="Emergency card while locked"
          detail="Anyone using your phone can read it"
          value={isLockScreenCardEnabled}
          onChange={setLockScreenCard}
        />
      )}
      {isCardSheetOpen && <LockScreenCardSheet onAnswer={answerCardQuestion} />}
    </>
  );
}
