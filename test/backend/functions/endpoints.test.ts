// Calls the built functions over HTTP, with mail delivered by SMTP.

import { signInWithCustomToken } from 'firebase/auth';

import { createNodeConnection } from '../../../dev/backend/accounts';
import { getFunctionsUrl } from '../../../dev/backend/addresses';
import { readSignInCode } from '../../../dev/backend/inbox';
import { fetchAccountStatus } from '../../../src/adapters/firebase/accountStatus';
import { createAuthorizationQuery, createPatient } from './support/signInServer';

const ISSUE_TOKEN_URL = `${getFunctionsUrl()}/issueToken`;

function postForm(url, fields) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

test('a mailed code leads to a token that Auth and the rules accept', async () => {
  const { email, userId } = await createPatient();
  const { query, verifier } = createAuthorizationQuery();
  const pageUrl = `${ISSUE_TOKEN_URL}?${new URLSearchParams(query)}`;

  await postForm(pageUrl, { step: 'identify', identifier: email });
  const redirect = await postForm(pageUrl, { step: 'verify', code: await readSignInCode(email) });
  const code = new URL(redirect.headers.get('Location')).searchParams.get('code');
  const response = await postForm(`${ISSUE_TOKEN_URL}/token`, { code, code_verifier: verifier });
  const connection = createNodeConnection();
  await signInWithCustomToken(connection.getAuth(), (await response.json()).customToken);

  expect(await fetchAccountStatus(connection, userId)).toBe('active');
});

describe.each([
  { page: 'sign-in', query: createAuthorizationQuery().query, formAction: "'self' daytide:" },
  { page: 'error', query: {}, formAction: "'none'" },
])('the $page page', ({ query, formAction }) => {
  let headers;

  beforeAll(async () => {
    ({ headers } = await fetch(`${ISSUE_TOKEN_URL}?${new URLSearchParams(query)}`));
  });

  test('allows no script, framing or third-party resource', () => {
    expect(headers.get('Content-Security-Policy').split('; ')).toEqual([
      "default-src 'none'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
      expect.stringMatching(/^style-src 'sha256-[^' ]+'$/),
      "font-src 'self'",
      `form-action ${formAction}`,
    ]);
  });

  test('is never cached', () => {
    expect(headers.get('Cache-Control')).toBe('no-store');
  });
});

test.each(['regular', 'bold'])('the function serves the %s font', async (weight) => {
  const response = await fetch(`${ISSUE_TOKEN_URL}?font=${weight}`);
  expect(response.headers.get('Content-Type')).toBe('font/ttf');
});

test('deleteAccount refuses a call without an ID token', async () => {
  const { userId } = await createPatient();
  const response = await fetch(`${getFunctionsUrl()}/deleteAccount`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { userId } }),
  });
  expect(response.status).toBe(401);
});
