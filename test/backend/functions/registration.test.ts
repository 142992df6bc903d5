import { adminFirestore } from '../../../dev/backend/admin';
import { findAccountByEmail } from '../../../functions/src/accounts/findAccount';
import { HOUR_MS } from '../../../functions/src/signIn/limits';
import { profileSchema } from '../../../src/domain/records/profile';
import {
  createPatient,
  createSignInServer,
  deriveWrongCode,
  generateEmail,
  getAuthorizationCode,
} from './support/signInServer';

let server;
let email;

beforeEach(() => {
  server = createSignInServer();
  email = generateEmail();
});

async function registerAccount(name = 'Ann Lee') {
  const { flow, code } = await server.startRegistration(email, name);
  const page = await flow.submitCode(code);
  return { flow, code, page, account: await findAccountByEmail(adminFirestore, email) };
}

test('no account exists until the code is right', async () => {
  const { flow, code } = await server.startRegistration(email);
  await flow.submitCode(deriveWrongCode(code));
  expect(await findAccountByEmail(adminFirestore, email)).toBeNull();
});

test('the issued account ID is shown and mailed', async () => {
  const { page, account } = await registerAccount();
  expect(page.body).toContain(account.accountId);
  expect(server.sentMail.at(-1)).toMatchObject({
    address: email,
    text: expect.stringContaining(account.accountId),
  });
});

test('the token response identifies the new account', async () => {
  const { flow, code, account } = await registerAccount();
  const redirect = await flow.submitForm('continue', { code });
  const response = await flow.exchangeCode(getAuthorizationCode(redirect));
  expect(JSON.parse(response.body).identity).toEqual({
    userId: account.userId,
    accountId: account.accountId,
    displayName: 'Ann Lee',
  });
});

test("the profile has exactly the fields of the app's schema, and syncedAt", async () => {
  const { account } = await registerAccount();
  const { syncedAt, ...profile } = (
    await adminFirestore.doc(`users/${account.userId}`).get()
  ).data();
  expect(profileSchema.strict().parse(profile).accountSubject).toBe(account.accountId);
  expect(syncedAt.toMillis()).toBeGreaterThan(0);
});

test('a double submit of the code creates one account', async () => {
  const { flow, code } = await server.startRegistration(email);
  const [first, second] = await Promise.all([flow.submitCode(code), flow.submitCode(code)]);
  const accounts = await adminFirestore.collection('accounts').where('email', '==', email).get();
  expect(accounts.size).toBe(1);
  expect(first.body).toContain('Your account is ready');
  expect(second).toEqual(first);
});

test('registering a known address opens its existing account unchanged', async () => {
  const patient = await createPatient();
  email = patient.email;
  server.advanceTime(HOUR_MS);
  const { page, account } = await registerAccount('Another Name');
  expect(page.body).toContain('You already have an account');
  expect(account).toMatchObject(patient);
});

test('a name corrected within a minute is the one stored', async () => {
  const { flow, code } = await server.startRegistration(email, 'Annn Lee');
  await flow.submitForm('identify', { name: 'Ann Lee', email });
  await flow.submitCode(code);
  expect((await findAccountByEmail(adminFirestore, email)).displayName).toBe('Ann Lee');
});

test('no mail contains the submitted name', async () => {
  await registerAccount('Visit spam.example');
  expect(server.sentMail).toHaveLength(2);
  expect(JSON.stringify(server.sentMail)).not.toContain('spam.example');
});

test('submitted role and status fields are ignored', async () => {
  const flow = server.createFlow({ mode: 'create-account' });
  await flow.submitForm('identify', { name: 'Ann', email, role: 'admin', status: 'paid' });
  await flow.submitCode(server.getLatestCode());
  expect(await findAccountByEmail(adminFirestore, email)).toMatchObject({
    role: 'patient',
    status: 'active',
  });
});
