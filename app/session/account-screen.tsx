import { useState } from 'react';

import { LockView } from '../../src/components/session/LockView';
import { QuickUnlockOffer } from '../../src/components/session/QuickUnlockOffer';
import { SignInAgain } from '../../src/components/session/SignInAgain';
import { DraftContext } from '../../src/contexts/DraftContext';
import { useSessionState } from '../../src/hooks/useSessionState';
import { shouldShowCard } from '../../src/services/session/cardRequest';
import { createDraftStore } from '../../src/stores/draftStore';
import type { SessionState } from '../../src/types/session';
import { DiaryNavigator } from '../navigation/diary-navigator';
import { RequestedCard } from './requested-card';

function selectScreen(state: SessionState) {
  const { isLocked, isSignInRequested, isUnlockOfferPending } = state;
  if (!isLocked && !isSignInRequested && !isUnlockOfferPending) return DiaryNavigator;
  if (shouldShowCard(state)) return RequestedCard;
  if (isSignInRequested) return SignInAgain;
  return isLocked ? LockView : QuickUnlockOffer;
}

/** Mounts exactly one screen, so the diary never exists beneath the lock. */
export function AccountScreen() {
  const Screen = useSessionState(selectScreen);
  // Outlives the lock. Sign-out and an account switch unmount this component, which discards it.
  const [draftStore] = useState(createDraftStore);
  return (
    <DraftContext value={draftStore}>
      <Screen />
    </DraftContext>
  );
}
