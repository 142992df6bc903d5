import { randomUUID } from 'node:crypto';

import { collectionGroup, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { ENTITY_NAMES } from '../../../src/domain/records/entities';
import {
  createClient,
  createOwner,
  getRecordPath,
  isAllowed,
  registerRulesEnvironment,
  runAsServer,
  writeDocument,
} from './support/environment';

const SUBCOLLECTIONS = ENTITY_NAMES.filter((entity) => entity !== 'profile');
const SERVER_COLLECTIONS = ['accountIds', 'accountEmails', 'signInAttempts', 'signInLimits'];

registerRulesEnvironment();

async function listAllowedOperations(client, path, record) {
  const reference = doc(client, path);
  await runAsServer((server) => deleteDoc(doc(server, path)));
  const create = await isAllowed(writeDocument(client, path, record));
  await runAsServer((server) => writeDocument(server, path, record));
  const results = {
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(reference.parent)),
    create,
    update: await isAllowed(
      writeDocument(client, path, { ...record, updatedAt: record.updatedAt + 1 }),
    ),
    delete: await isAllowed(deleteDoc(reference)),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

/** Tries all five operations on `path` as each kind of caller. */
async function measureAccess(owner, path, record) {
  const anotherUser = await createOwner();
  return {
    owner: await listAllowedOperations(owner.client, path, record),
    anotherUser: await listAllowedOperations(anotherUser.client, path, record),
    signedOut: await listAllowedOperations(createClient(null), path, record),
  };
}

test.each(SUBCOLLECTIONS)(
  'only the owner reads and writes %s, and nobody deletes',
  async (entity) => {
    const owner = await createOwner();
    const record = owner.buildRecord(entity);
    const access = await measureAccess(
      owner,
      getRecordPath(owner.userId, entity, record.id),
      record,
    );
    expect(access).toEqual({
      owner: ['get', 'list', 'create', 'update'],
      anotherUser: [],
      signedOut: [],
    });
  },
);

test('only the owner gets and updates the profile', async () => {
  const owner = await createOwner();
  const access = await measureAccess(owner, `users/${owner.userId}`, owner.buildRecord('profile'));
  expect(access).toEqual({ owner: ['get', 'update'], anotherUser: [], signedOut: [] });
});

test('only the owner gets the account document, and no client writes it', async () => {
  const owner = await createOwner();
  const account = { status: 'active', role: 'patient', updatedAt: 1 };
  const access = await measureAccess(owner, `accounts/${owner.userId}`, account);
  expect(access).toEqual({ owner: ['get'], anotherUser: [], signedOut: [] });
});

test('a signed-out client can see that an account document is absent', async () => {
  const snapshot = await getDoc(doc(createClient(null), 'accounts', randomUUID()));
  expect(snapshot.exists()).toBe(false);
});

test.each(SERVER_COLLECTIONS)('no client has access to %s', async (collectionName) => {
  const owner = await createOwner();
  const { userId } = owner;
  const access = await measureAccess(owner, `${collectionName}/${userId}`, {
    userId,
    updatedAt: 1,
  });
  expect(access).toEqual({ owner: [], anotherUser: [], signedOut: [] });
});

test.each(['plans', 'contacts/first/messageTemplates'])(
  'no client has access to the unlisted subcollection %s',
  async (collectionPath) => {
    const owner = await createOwner();
    const record = owner.buildRecord('symptoms');
    const access = await measureAccess(
      owner,
      `users/${owner.userId}/${collectionPath}/${record.id}`,
      record,
    );
    expect(access).toEqual({ owner: [], anotherUser: [], signedOut: [] });
  },
);

test.each([...SUBCOLLECTIONS, 'users', 'accounts'])(
  'a collection-group read of %s is refused, even when filtered to the owner',
  async (collectionName) => {
    const { client, userId } = await createOwner();
    const ownDocuments = query(
      collectionGroup(client, collectionName),
      where('userId', '==', userId),
    );
    expect(await isAllowed(getDocs(ownDocuments))).toBe(false);
  },
);
