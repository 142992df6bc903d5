import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST, PORTS } from '../../../dev/backend/addresses';
import { createMailer } from '../../../functions/src/mail/mailer';
import { createPatient, createSignInServer, generateEmail } from './support/signInServer';

jest.mock('../../../functions/src/logFailure');

const unavailableSmtpServer = createServer((socket) => socket.end('421 Service not available\r\n'));

beforeAll(() => once(unavailableSmtpServer.listen(0, LOOPBACK_HOST), 'listening'));
afterAll(() => once(unavailableSmtpServer.close(), 'close'));

function createLocalMailer(overrides = {}) {
  return createMailer({
    host: LOOPBACK_HOST,
    port: unavailableSmtpServer.address().port,
    user: 'daytide',
    password: 'unused',
    allowPlaintext: true,
    from: 'sign-in@daytide.example',
    ...overrides,
  });
}

describe('while SMTP is down', () => {
  let server;
  let workingMailer;
  let flow;
  let email;

  beforeEach(async () => {
    server = createSignInServer();
    workingMailer = server.services.mailer;
    server.services.mailer = createLocalMailer();
    flow = server.createFlow();
    ({ email } = await createPatient());
  });

  test('the page reports the failure and keeps what was typed', async () => {
    const { body } = await flow.submitIdentifier(email);
    expect(body).toContain('We could not send the e-mail');
    expect(body).toContain(`value="${email}"`);
  });

  test('both requests of a double submit report the failure', async () => {
    const responses = await Promise.all([
      flow.submitIdentifier(email),
      flow.submitIdentifier(email),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([503, 503]);
  });

  test('a failed mail does not count against the address', async () => {
    await flow.submitIdentifier(email);
    server.services.mailer = workingMailer;
    await flow.submitIdentifier(email);
    expect((await flow.submitCode(server.getLatestCode())).status).toBe(303);
  });
});

test('registration completes when the account ID mail fails', async () => {
  const server = createSignInServer();
  const { flow, code } = await server.startRegistration(generateEmail());
  server.services.mailer = createLocalMailer();
  expect((await flow.submitCode(code)).body).toContain('Your account is ready');
});

test('a server without TLS is refused unless plaintext is allowed', async () => {
  const mailer = createLocalMailer({ port: PORTS.smtp, allowPlaintext: false });
  await expect(mailer.verifyConnection()).rejects.toThrow(/TLS|certificate/);
});
