import { createSignInServer, generateEmail } from './support/signInServer';

let server;

beforeEach(() => {
  server = createSignInServer();
});

describe.each([
  { redirect_uri: 'https://other.example/sign-in' },
  { redirect_uri: 'daytide://sign-in/extra' },
  { redirect_uri: 'daytide://sign-in?next=other' },
  { redirect_uri: ['daytide://sign-in'] },
  { redirect_uri: undefined },
  { code_challenge: undefined },
  { code_challenge: 'short' },
  { code_challenge_method: 'plain' },
  { state: undefined },
  { state: '"><b>markup</b>' },
  { mode: 'admin' },
])('with the query override %p', (override) => {
  test('the page is an error without a form', async () => {
    const { status, body } = await server.createFlow(override).openPage();
    expect(status).toBe(400);
    expect(body).not.toContain('<form');
  });

  test('a submission sends no mail', async () => {
    await server.createFlow(override).submitIdentifier(generateEmail());
    expect(server.sentMail).toEqual([]);
  });
});

test('markup in a name or an address is shown as text', async () => {
  const markup = '"><script>alert(1)</script>';
  const flow = server.createFlow({ mode: 'create-account' });
  const { body } = await flow.submitForm('identify', { name: markup, email: markup });
  expect(body).toContain('&quot;&gt;&lt;script&gt;');
  expect(body).not.toContain('<script');
});

test('each invalid field gets its own error', async () => {
  const flow = server.createFlow({ mode: 'create-account' });
  const { body } = await flow.submitForm('identify', { name: ' ', email: 'ann' });
  expect(body).toMatch(/id="name-error"[^>]*>Enter your name/);
  expect(body).toMatch(/id="email-error"[^>]*>Enter one e-mail address/);
});

test('an oversize body gets status 413', async () => {
  const fields = { identifier: generateEmail(), padding: 'x'.repeat(8192) };
  expect((await server.createFlow().submitForm('identify', fields)).status).toBe(413);
});

test('an unknown step gets status 400', async () => {
  expect((await server.createFlow().submitForm('grant')).status).toBe(400);
});

test('an unsupported method gets status 405', async () => {
  expect((await server.sendRequest({ method: 'PUT' })).status).toBe(405);
});

test('the font parameter cannot name a file', async () => {
  expect((await server.sendRequest({ query: { font: '../package.json' } })).status).toBe(404);
});
