import { signInNewConnection } from '../../../dev/backend/accounts';
import { HOUR_MS, MINUTE_MS } from '../../../functions/src/signIn/limits';
import { fetchAccountStatus } from '../../../src/adapters/firebase/accountStatus';
import {
  createPatient,
  createSignInServer,
  deriveWrongCode,
  generateEmail,
} from './support/signInServer';

let server;
let patient;

beforeEach(async () => {
  server = createSignInServer();
  patient = await createPatient();
});

function requestCode(identifier = patient.email) {
  return server.createFlow().submitIdentifier(identifier);
}

describe('mail to one address', () => {
  test('is sent once for a double submit', async () => {
    const flow = server.createFlow();
    const responses = await Promise.all([
      flow.submitIdentifier(patient.email),
      flow.submitIdentifier(patient.email),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([303, 303]);
    expect(server.sentMail).toHaveLength(1);
  });

  test.each([
    { elapsedMs: MINUTE_MS - 1, mailCount: 1 },
    { elapsedMs: MINUTE_MS, mailCount: 2 },
  ])('totals $mailCount for two requests $elapsedMs ms apart', async ({ elapsedMs, mailCount }) => {
    await requestCode();
    server.advanceTime(elapsedMs);
    await requestCode();
    expect(server.sentMail).toHaveLength(mailCount);
  });

  test('stops at five an hour, and the page states the delay', async () => {
    for (let index = 0; index < 5; index += 1) {
      await requestCode();
      server.advanceTime(MINUTE_MS);
    }
    expect((await requestCode()).body).toContain('Try again in 55 minutes');
    expect(server.sentMail).toHaveLength(5);
  });

  test('counts requests by account ID and by e-mail together', async () => {
    await requestCode(patient.accountId);
    expect((await requestCode(patient.email.toUpperCase())).status).toBe(429);
  });
});

describe('after 20 wrong codes in a day', () => {
  let existingConnection;
  let latest;

  beforeEach(async () => {
    existingConnection = await signInNewConnection(patient.userId);
    for (let codeIndex = 0; codeIndex < 5; codeIndex += 1) {
      server.advanceTime(HOUR_MS);
      latest = await server.startSignIn(patient.email);
      for (let index = 0; index < 4; index += 1) {
        await latest.flow.submitCode(deriveWrongCode(latest.code, index));
      }
    }
  });

  test('the right code is refused', async () => {
    expect((await latest.flow.submitCode(latest.code)).status).toBe(429);
  });

  test('no new code is sent', async () => {
    server.advanceTime(HOUR_MS);
    expect((await requestCode()).body).toContain('Try again in 19 hours');
  });

  test('sign-in works again a day after the first wrong code', async () => {
    server.advanceTime(20 * HOUR_MS);
    const { flow, code } = await server.startSignIn(patient.email);
    expect((await flow.submitCode(code)).status).toBe(303);
  });

  test('an existing sign-in continues', async () => {
    await existingConnection.getAuth().currentUser.getIdToken(true);
    expect(await fetchAccountStatus(existingConnection, patient.userId)).toBe('active');
  });
});

describe('the cap for a caller address', () => {
  async function requestCodeFrom(forwardedFor) {
    return (await server.createFlow({ forwardedFor }).submitIdentifier(generateEmail())).status;
  }

  beforeEach(async () => {
    server = createSignInServer({ codesPerCallerPerHour: 2 });
    await requestCodeFrom('192.0.2.1');
    await requestCodeFrom('192.0.2.1');
  });

  test('refuses the next request', async () => {
    expect(await requestCodeFrom('192.0.2.1')).toBe(429);
    expect(server.sentMail).toHaveLength(2);
  });

  test('ignores X-Forwarded-For entries that the caller supplied', async () => {
    expect(await requestCodeFrom('192.0.2.200, 192.0.2.1')).toBe(429);
  });

  test('does not affect another caller', async () => {
    expect(await requestCodeFrom('192.0.2.2')).toBe(303);
  });

  test('ends after an hour', async () => {
    server.advanceTime(HOUR_MS);
    expect(await requestCodeFrom('192.0.2.1')).toBe(303);
  });
});
