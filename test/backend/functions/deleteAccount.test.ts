import {
  createNodeConnection,
  provisionAccount,
  signInNewConnection,
} from '../../../dev/backend/accounts';
import { adminAuth, adminFirestore } from '../../../dev/backend/admin';
import { createRecordFactory } from '../../../dev/sample/recordFactory';
import { findAccountByEmail } from '../../../functions/src/accounts/findAccount';
import { handleDeleteAccount } from '../../../functions/src/accounts/handleDeleteAccount';
import { computeHash } from '../../../functions/src/hashing';
import { fetchAccountStatus } from '../../../src/adapters/firebase/accountStatus';
import { createRemoteStore } from '../../../src/adapters/firebase/remoteStore';
import { requestAccountDeletion } from '../../../src/adapters/firebase/requestAccountDeletion';
import { createPatient, createSignInServer } from './support/signInServer';

jest.mock('../../../functions/src/logFailure');

let patient;
let connection;

beforeEach(async () => {
  patient = await createPatient();
  connection = await signInNewConnection(patient.userId);
  await writeSymptom();
});

afterEach(() => jest.restoreAllMocks());

function writeSymptom() {
  const symptom = createRecordFactory(patient.userId).buildSymptom('2026-05-04T08:00Z');
  return createRemoteStore(connection).writeRecord(patient.userId, symptom);
}

function callHandler(authTimeMs = Date.now()) {
  const token = { uid: patient.userId, auth_time: authTimeMs / 1000 };
  return handleDeleteAccount({ auth: adminAuth, firestore: adminFirestore }, token);
}

async function listRemainingData() {
  const { userId, accountId, email } = patient;
  const emailHash = computeHash(email);
  const paths = [
    `users/${userId}`,
    `accounts/${userId}`,
    `accountIds/${accountId}`,
    `accountEmails/${emailHash}`,
    `signInLimits/${emailHash}`,
  ];
  const documents = await adminFirestore.getAll(...paths.map((path) => adminFirestore.doc(path)));
  const attempts = await adminFirestore
    .collection('signInAttempts')
    .where('email', '==', email)
    .get();
  const subcollections = await adminFirestore.doc(`users/${userId}`).listCollections();
  const { users } = await adminAuth.getUsers([{ uid: userId }]);
  return [
    ...[...documents, ...attempts.docs].filter(({ exists }) => exists).map(({ ref }) => ref.path),
    ...subcollections.map(({ path }) => path),
    ...users.map(() => 'auth user'),
  ];
}

test('deletion leaves no document, look-up, sign-in attempt or auth user', async () => {
  await createSignInServer().startSignIn(patient.email);
  expect(await listRemainingData()).toHaveLength(8);
  expect(await requestAccountDeletion(connection, patient.userId)).toBe('deleted');
  expect(await listRemainingData()).toEqual([]);
});

test('deletion leaves another account intact', async () => {
  const other = await createPatient();
  await callHandler();
  expect((await adminFirestore.doc(`users/${other.userId}`).get()).exists).toBe(true);
});

test('writes that race the deletion do not remain', async () => {
  let isDeleting = true;
  const deletion = callHandler().finally(() => {
    isDeleting = false;
  });
  while (isDeleting) await Promise.allSettled([writeSymptom(), writeSymptom()]);
  await deletion;
  expect(await listRemainingData()).toEqual([]);
});

test("a second phone's unexpired token restores nothing", async () => {
  await callHandler();
  await expect(writeSymptom()).rejects.toThrow();
  expect(await listRemainingData()).toEqual([]);
});

test('a repeated deletion does not affect a new account with the same address', async () => {
  await callHandler();
  const newAccount = await provisionAccount(patient);
  await callHandler();
  expect(await findAccountByEmail(adminFirestore, patient.email)).toMatchObject(newAccount);
});

describe.each([
  { step: 'the documents', service: adminFirestore, method: 'recursiveDelete' },
  { step: 'the auth user', service: adminAuth, method: 'deleteUser' },
])('after a failure to delete $step', ({ service, method }) => {
  beforeEach(async () => {
    jest.spyOn(service, method).mockRejectedValueOnce(new Error('Injected failure'));
    await expect(callHandler()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('the account stays marked', async () => {
    expect(await fetchAccountStatus(connection, patient.userId)).toBe('deleting');
  });

  test('a retry completes the deletion', async () => {
    expect(await requestAccountDeletion(connection, patient.userId)).toBe('deleted');
    expect(await listRemainingData()).toEqual([]);
  });

  test('a verified sign-in completes the deletion', async () => {
    const { flow, code } = await createSignInServer().startSignIn(patient.email);
    expect((await flow.submitCode(code)).body).toContain('This account has been deleted');
    expect(await listRemainingData()).toEqual([]);
  });
});

test('a revoked token cannot delete the account', async () => {
  const authTimeMs = Date.now() - 10_000;
  await adminAuth.revokeRefreshTokens(patient.userId);
  await expect(callHandler(authTimeMs)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a failed revocation check hides its cause from the callable framework', async () => {
  jest.spyOn(adminAuth, 'getUsers').mockRejectedValueOnce(new Error(`No ${patient.email}`));
  await expect(callHandler()).rejects.toMatchObject({
    code: 'unavailable',
    message: expect.not.stringContaining(patient.email),
  });
});

describe('the client', () => {
  test('asks for sign-in when it has no tokens', async () => {
    expect(await requestAccountDeletion(createNodeConnection(), patient.userId)).toBe(
      'sign-in-required',
    );
  });

  test("deletes nothing with another user's tokens", async () => {
    const other = await createPatient();
    expect(await requestAccountDeletion(connection, other.userId)).toBe('sign-in-required');
    expect(await fetchAccountStatus(connection, patient.userId)).toBe('active');
  });

  test('succeeds when it repeats a deletion whose response was lost', async () => {
    await callHandler();
    expect(await requestAccountDeletion(connection, patient.userId)).toBe('deleted');
  });

  test('recognises a completed deletion without tokens', async () => {
    await callHandler();
    expect(await requestAccountDeletion(createNodeConnection(), patient.userId)).toBe('deleted');
  });
});
