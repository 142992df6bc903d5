import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';

export interface AccountDocument {
  accountId: string;
  email: string;
  displayName: string;
  status: 'active' | 'deleting';
  role: 'patient';
  createdAt: number;
}

/** What the user entered on the first page, normalised. */
export type Applicant =
  | { kind: 'account-id'; identifier: string }
  | { kind: 'email'; identifier: string }
  | { kind: 'new-account'; identifier: string; displayName: string };

export interface AttemptDocument {
  applicant: Applicant;
  /** The app's PKCE challenge. */
  codeChallenge: string;
  /** The address that received the code; `null` if `applicant` matches no account. */
  email: string | null;
  /** The ID of the `signInLimits` document that this attempt counts against. */
  limitId: string;
  /** Random for each code. It salts `codeHash` and the authorization code. */
  nonce: string;
  codeHash: string;
  requestedAt: number;
  isSent: boolean;
  wrongCodeHashes: string[];
  /** Set once the code has been verified. */
  grant: { userId: string; issuedAt: number } | null;
  expiresAt: Timestamp;
}

/** Epoch milliseconds of recent events for one e-mail address or one caller address. */
interface LimitDocument {
  requestTimes?: number[];
  wrongCodeTimes?: number[];
  expiresAt: Timestamp;
}

interface LookupDocument {
  userId: string;
}

/** Only this server writes these collections, so their documents are not validated on read. */
interface DocumentByCollection {
  /** Keyed by user ID. */
  accounts: AccountDocument;
  /** Keyed by account ID. */
  accountIds: LookupDocument;
  /** Keyed by the hash of the e-mail address. */
  accountEmails: LookupDocument;
  signInAttempts: AttemptDocument;
  signInLimits: LimitDocument;
}

export function getCollection<Name extends keyof DocumentByCollection>(
  firestore: Firestore,
  name: Name,
) {
  return firestore.collection(name) as CollectionReference<DocumentByCollection[Name]>;
}
