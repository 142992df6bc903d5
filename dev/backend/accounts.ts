import { randomUUID } from 'node:crypto';

import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { createAccount } from '../../functions/src/accounts/createAccount';
import { findAccountByEmail } from '../../functions/src/accounts/findAccount';
import type { FirebaseConnection } from '../../src/adapters/firebase/connection';
import type { AccountIdentity } from '../../src/types/auth';
import { adminAuth, adminFirestore } from './admin';
import { createEmulatorConnection } from './emulatorConnection';
import { createMemorySecretStore } from './memorySecretStore';

/** Creates an account with the server's own code, or returns the one that `email` already has. */
export async function provisionAccount(owner: {
  email: string;
  displayName: string;
}): Promise<AccountIdentity> {
  const email = owner.email.toLowerCase();
  await createAccount(adminFirestore, { ...owner, email }, Date.now());
  const account = await findAccountByEmail(adminFirestore, email);
  if (!account) throw new Error(`No account exists for ${email} after its creation.`);
  const { userId, accountId, displayName } = account;
  return { userId, accountId, displayName };
}

/** Returns a signed-out connection for Node that shares no state with any other. */
export function createNodeConnection(): FirebaseConnection {
  return createEmulatorConnection({
    appName: randomUUID(),
    secrets: createMemorySecretStore(),
    createPersistence: () => inMemoryPersistence,
  });
}

/** Returns a new connection signed in as `userId`, without the hosted page. */
export async function signInNewConnection(userId: string): Promise<FirebaseConnection> {
  const connection = createNodeConnection();
  await signInWithCustomToken(connection.getAuth(), await adminAuth.createCustomToken(userId));
  return connection;
}
