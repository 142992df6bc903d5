import type { Session, SessionState } from '../../types/session';

export function requestCard({ store }: Session): void {
  store.setState({ isCardRequested: true });
}

export function clearCardRequest({ store }: Session): void {
  store.setState({ isCardRequested: false });
}

export function canShowCard({ phase, isLocked }: SessionState): boolean {
  return phase.status === 'signed-in' && (!isLocked || phase.record.isLockScreenCardEnabled);
}

export function shouldShowCard(state: SessionState): boolean {
  return state.isCardRequested && canShowCard(state);
}
