export interface AccountIdentity {
  userId: string;
  /** The issued account ID as the user sees it, with dashes. */
  accountId: string;
  displayName: string;
}

export type SignInMode = 'sign-in' | 'create-account';

export type SignInResult =
  | { status: 'signed-in'; identity: AccountIdentity }
  | { status: 'cancelled' | 'unreachable' | 'refused' };

/** Reads stored tokens on first use, never on construction, so that quick unlock comes first. */
export interface AuthGateway {
  /** Runs the hosted sign-in page and stores the resulting tokens. Network calls time out. */
  signIn: (mode: SignInMode) => Promise<SignInResult>;
  /** Removes the stored tokens. It does not wait for the network. */
  signOut: () => Promise<void>;
  /** Idempotent. Returns `sign-in-required` unless the stored tokens belong to `userId`. */
  deleteAccount: (userId: string) => Promise<'deleted' | 'sign-in-required' | 'failed'>;
}
