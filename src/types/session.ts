import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import type { Profile } from '../domain/records/profile';
import type { Account } from './account';
import type { AccountIdentity } from './auth';
import type { Platform } from './platform';

export type Appearance = Pick<Profile, 'theme' | 'textScale'>;

/** What the device stores about its signed-in account. It holds no token. */
export interface SessionRecord {
  identity: AccountIdentity;
  isQuickUnlockEnabled: boolean;
  isLockScreenCardEnabled: boolean;
  /** This device has sent a deletion request, which may have run in whole or in part. */
  isDeletionRequested: boolean;
  /** Set before the first removal, so that the next launch completes an interrupted sign-out. */
  isErasePending: boolean;
}

export type SignedOutReason = 'no-session' | 'account-deleted' | 'damaged-session';

export interface SignedInPhase {
  status: 'signed-in';
  record: SessionRecord;
  account: Account;
}

export type SessionPhase =
  | { status: 'loading' | 'read-failed' | 'newer-format' | 'erasing' }
  | { status: 'erase-failed'; retry: () => Promise<void> }
  | { status: 'signed-out'; reason: SignedOutReason }
  | SignedInPhase;

export interface SessionState {
  phase: SessionPhase;
  appearance: Appearance;
  isLocked: boolean;
  /** Quick unlock is offered once, straight after the first sign-in. */
  isUnlockOfferPending: boolean;
  /** The user has asked to sign in again while an account is open. */
  isSignInRequested: boolean;
  /** A request for the emergency card, held until a screen that may show the card handles it. */
  isCardRequested: boolean;
}

/** The first argument of every function in `services/session`. */
export interface Session {
  platform: Platform;
  store: StoreApi<SessionState>;
  /** Serialises writes of the session record. */
  recordMutex: Mutex;
}
