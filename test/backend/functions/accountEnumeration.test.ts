import { generateAccountId } from '../../../functions/src/accounts/accountId';
import { createPatient, createSignInServer, generateEmail } from './support/signInServer';

jest.mock('../../../functions/src/logFailure');

const CASES = [
  { mode: 'sign-in', field: 'identifier', property: 'email', generateUnknown: generateEmail },
  {
    mode: 'sign-in',
    field: 'identifier',
    property: 'accountId',
    generateUnknown: generateAccountId,
  },
  { mode: 'create-account', field: 'email', property: 'email', generateUnknown: generateEmail },
];

describe.each(CASES)('$mode by $property', ({ mode, field, property, generateUnknown }) => {
  /** Returns every response that a caller without the code can obtain, with its input masked. */
  async function recordResponses(server, identifier) {
    const fields = { name: 'Ann Lee', [field]: identifier };
    const flow = server.createFlow({ mode });
    const responses = [
      await flow.submitForm('identify', fields),
      await flow.openPage(),
      await flow.submitCode('00000000'),
      await server.createFlow({ mode }).submitForm('identify', fields),
    ];
    return JSON.stringify(responses)
      .replaceAll('<wbr>', '')
      .replaceAll(identifier, 'IDENTIFIER')
      .replace(/(state|code_challenge)=[\w-]+/g, '$1');
  }

  async function recordKnownAndUnknown(serverOverrides) {
    const identifiers = [(await createPatient())[property], generateUnknown()];
    return Promise.all(
      identifiers.map((identifier) =>
        recordResponses(createSignInServer(serverOverrides), identifier),
      ),
    );
  }

  test('responds equally for a known and an unknown account', async () => {
    const [known, unknown] = await recordKnownAndUnknown();
    expect(known).toContain('4 tries left');
    expect(unknown).toBe(known);
  });

  test('responds equally while SMTP is down', async () => {
    const rejectCall = () => Promise.reject(new Error('SMTP is down'));
    const [known, unknown] = await recordKnownAndUnknown({
      mailer: { sendMail: rejectCall, verifyConnection: rejectCall },
    });
    expect(known).toContain('We could not send the e-mail');
    expect(unknown).toBe(known);
  });
});

test('an unknown address is told by mail, without a code', async () => {
  const server = createSignInServer();
  const email = generateEmail();
  const { code } = await server.startSignIn(email);
  expect(code).toBeUndefined();
  expect(server.sentMail).toMatchObject([
    { address: email, subject: expect.stringContaining('no Daytide account') },
  ]);
});

test("an account ID sends the code to the account's address without showing it", async () => {
  const server = createSignInServer();
  const { email, accountId } = await createPatient();
  const { flow } = await server.startSignIn(accountId);
  expect(server.sentMail).toMatchObject([{ address: email }]);
  expect((await flow.openPage()).body).not.toContain(email.split('@')[0]);
});
