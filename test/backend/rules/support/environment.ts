import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../../../../dev/backend/addresses';
import { buildMaximalRecord } from './maximalRecords';

let environment;

export function registerRulesEnvironment() {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-daytide-rules',
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });
}

/** A `userId` of `null` gives a signed-out client. */
export function createClient(userId) {
  const context = userId
    ? environment.authenticatedContext(userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}

export function runAsServer(operation) {
  return environment.withSecurityRulesDisabled((context) => operation(context.firestore()));
}

export function getRecordPath(userId, entity, id) {
  return entity === 'profile' ? `users/${userId}` : `users/${userId}/${entity}/${id}`;
}

export function writeDocument(client, path, record) {
  return setDoc(doc(client, path), { syncedAt: serverTimestamp(), ...record });
}

/** Resolves to whether the rules allowed `request`. Rejects on any other failure. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Creates an active account and its profile. */
export async function createOwner() {
  const userId = randomUUID();
  const profile = { ...buildMaximalRecord('profile', userId), updatedAt: 0 };
  await runAsServer(async (server) => {
    await setDoc(doc(server, 'accounts', userId), { status: 'active', role: 'patient' });
    await writeDocument(server, `users/${userId}`, profile);
  });
  const client = createClient(userId);
  let updatedAt = 0;

  return {
    userId,
    client,
    /** Returns a valid record that is newer than every record returned before. */
    buildRecord: (entity) => {
      updatedAt += 10;
      return { ...buildMaximalRecord(entity, userId), updatedAt };
    },
    tryWrite: (entity, record, id = record.id) =>
      isAllowed(writeDocument(client, getRecordPath(userId, entity, id), record)),
  };
}
