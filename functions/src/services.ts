import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Mailer } from './mail/mailer';

export interface AccountServices {
  auth: Pick<Auth, 'createCustomToken' | 'deleteUser' | 'getUsers'>;
  firestore: Firestore;
}

export interface SignInServices extends AccountServices {
  mailer: Mailer;
  hashKey: string;
  allowedRedirectUris: readonly string[];
  codesPerCallerPerHour: number;
  /** Returns epoch milliseconds. */
  getTime: () => number;
}
