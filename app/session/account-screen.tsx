import { LockView } from '../../src/components/session/LockView';
import { QuickUnlockOffer } from '../../src/components/session/QuickUnlockOffer';
import { SignInAgain } from '../../src/components/session/SignInAgain';
import { useSessionState } from '../../src/hooks/useSessionState';
import { shouldShowCard } from '../../src/services/session/cardRequest';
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
  return <Screen />;
}
