import { adminFirestore } from '../../../dev/backend/admin';
import { readAttempt } from '../../../functions/src/signIn/attempt';
import { MINUTE_MS } from '../../../functions/src/signIn/limits';
import {
  createPatient,
  createSignInServer,
  deriveWrongCode,
  getAuthorizationCode,
} from './support/signInServer';

jest.mock('../../../functions/src/logFailure');

let server;
let patient;
let flow;
let code;

beforeEach(async () => {
  server = createSignInServer();
  patient = await createPatient();
  ({ flow, code } = await server.startSignIn(patient.email));
});

async function submitWrongCodes(count) {
  for (let index = 0; index < count; index += 1)
    await flow.submitCode(deriveWrongCode(code, index));
}

/**
 * Submits all of `guesses` at once, then repeats one at a time those that contention aborted. The
 * emulator can abort every contender, so concurrent repeats might never finish.
 */
async function submitConcurrently(guesses) {
  const responses = await Promise.all(guesses.map((guess) => flow.submitCode(guess)));
  for (const [index, { status }] of responses.entries()) {
    if (status === 503) responses[index] = await flow.submitCode(guesses[index]);
  }
  return responses;
}

describe('the mailed code', () => {
  test('yields a redirect with only the state and an authorization code', async () => {
    const redirect = await flow.submitCode(code);
    expect(redirect.headers.Location).toBe(
      `daytide://sign-in?code=${getAuthorizationCode(redirect)}&state=${flow.query.state}`,
    );
  });

  test('is not stored in clear', async () => {
    const attempt = await readAttempt(adminFirestore, flow.query);
    expect(JSON.stringify(attempt)).not.toContain(code);
  });

  test.each([
    { elapsedMs: 15 * MINUTE_MS - 1, status: 303 },
    { elapsedMs: 15 * MINUTE_MS, status: 400 },
  ])('gets status $status after $elapsedMs ms', async ({ elapsedMs, status }) => {
    server.advanceTime(elapsedMs);
    expect((await flow.submitCode(code)).status).toBe(status);
  });

  test.each([
    { wrongCount: 4, status: 303 },
    { wrongCount: 5, status: 400 },
  ])('gets status $status after $wrongCount wrong codes', async ({ wrongCount, status }) => {
    await submitWrongCodes(wrongCount);
    expect((await flow.submitCode(code)).status).toBe(status);
  });

  test('is compared with five of 50 concurrent guesses', async () => {
    const guesses = Array.from({ length: 50 }, (_, index) => deriveWrongCode(code, index));
    const responses = await submitConcurrently(guesses);
    const remainingTries = responses.flatMap(
      ({ body }) => /You have (\d) tr/.exec(body)?.[1] ?? [],
    );
    expect(remainingTries.sort()).toEqual(['1', '2', '3', '4']);
    expect((await readAttempt(adminFirestore, flow.query)).wrongCodeHashes).toHaveLength(5);
  });

  test('loses one try to a repeated wrong code', async () => {
    await submitWrongCodes(1);
    expect((await flow.submitCode(deriveWrongCode(code))).body).toContain('4 tries left');
  });

  test('loses no try to an incomplete code', async () => {
    await flow.submitCode('1234');
    expect((await flow.submitCode(deriveWrongCode(code))).body).toContain('4 tries left');
  });

  test('gives both requests of a double submit the same redirect', async () => {
    const [first, second] = await Promise.all([flow.submitCode(code), flow.submitCode(code)]);
    expect(first.status).toBe(303);
    expect(second).toEqual(first);
  });

  test('is refused after it has signed someone in', async () => {
    await flow.exchangeCode(getAuthorizationCode(await flow.submitCode(code)));
    expect((await flow.submitCode(code)).status).toBe(400);
  });

  test('is refused in another flow for the same account', async () => {
    server.advanceTime(MINUTE_MS);
    const other = await server.startSignIn(patient.email);
    expect((await other.flow.submitCode(code)).status).toBe(400);
  });

  test('is replaced by a resent code', async () => {
    server.advanceTime(MINUTE_MS);
    await flow.submitForm('resend');
    expect((await flow.submitCode(code)).status).toBe(400);
    expect((await flow.submitCode(server.getLatestCode())).status).toBe(303);
  });

  test('cannot be skipped with the continue step', async () => {
    expect((await flow.submitForm('continue')).status).toBe(400);
  });
});

describe('reopening the page', () => {
  test('resumes at the code field', async () => {
    expect((await flow.openPage()).body).toContain('8-digit code');
  });

  test('does not redirect, even after the code was verified', async () => {
    await flow.submitCode(code);
    expect((await flow.openPage()).status).toBe(200);
  });

  test('returns to the first form after the code has expired', async () => {
    server.advanceTime(15 * MINUTE_MS);
    expect((await flow.openPage()).body).toContain('Account ID or e-mail');
  });

  test('with Start again keeps what was typed', async () => {
    expect((await flow.openPage({ restart: 'true' })).body).toContain(`value="${patient.email}"`);
  });
});

describe('the authorization code', () => {
  const wrongVerifier = 'x'.repeat(64);
  let authorizationCode;

  beforeEach(async () => {
    authorizationCode = getAuthorizationCode(await flow.submitCode(code));
  });

  test('is accepted once among concurrent exchanges', async () => {
    const responses = await Promise.all([
      flow.exchangeCode(authorizationCode),
      flow.exchangeCode(authorizationCode),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test.each([
    { elapsedMs: MINUTE_MS - 1, status: 200 },
    { elapsedMs: MINUTE_MS, status: 400 },
  ])('gets status $status after $elapsedMs ms', async ({ elapsedMs, status }) => {
    server.advanceTime(elapsedMs);
    expect((await flow.exchangeCode(authorizationCode)).status).toBe(status);
  });

  test('is refused with a wrong verifier', async () => {
    expect((await flow.exchangeCode(authorizationCode, wrongVerifier)).status).toBe(400);
  });

  test('is refused with the challenge as its verifier', async () => {
    expect((await flow.exchangeCode(authorizationCode, flow.query.code_challenge)).status).toBe(
      400,
    );
  });

  test('is consumed by a wrong verifier', async () => {
    await flow.exchangeCode(authorizationCode, wrongVerifier);
    expect((await flow.exchangeCode(authorizationCode)).status).toBe(400);
  });

  test('is refused with a wrong signature', async () => {
    const [attemptId] = authorizationCode.split('.');
    expect((await flow.exchangeCode(`${attemptId}.${'x'.repeat(43)}`)).status).toBe(400);
  });

  test('is refused once the account is being deleted', async () => {
    await adminFirestore.doc(`accounts/${patient.userId}`).update({ status: 'deleting' });
    expect((await flow.exchangeCode(authorizationCode)).status).toBe(400);
  });

  test('cannot be replaced by the account ID', async () => {
    expect((await flow.exchangeCode(patient.accountId)).status).toBe(400);
  });
});
