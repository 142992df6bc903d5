// Runs the issueToken handler in process against the emulators, with a manual clock and an
// in-memory mailer.

import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { provisionAccount } from '../../../../dev/backend/accounts';
import { adminAuth, adminFirestore } from '../../../../dev/backend/admin';
import { extractSignInCode } from '../../../../dev/backend/inbox';
import { handleIssueToken } from '../../../../functions/src/signIn/handleIssueToken';

const REDIRECT_URI = 'daytide://sign-in';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createPatient() {
  const email = generateEmail();
  return { email, ...(await provisionAccount({ email, displayName: 'Ann Lee' })) };
}

/** Returns an eight-digit code that differs from `code`, and differs for each `index`. */
export function deriveWrongCode(code, index = 0) {
  return String((Number(code) + index + 1) % 1e8).padStart(8, '0');
}

export function createAuthorizationQuery(overrides = {}) {
  const verifier = randomBytes(48).toString('base64url');
  const query = {
    mode: 'sign-in',
    state: randomUUID(),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    redirect_uri: REDIRECT_URI,
    ...overrides,
  };
  return { verifier, query };
}

export function getAuthorizationCode(redirect) {
  return new URL(redirect.headers.Location).searchParams.get('code');
}

export function createSignInServer(overrides = {}) {
  const sentMail = [];
  let now = Date.now();
  const services = {
    auth: adminAuth,
    firestore: adminFirestore,
    mailer: {
      sendMail: async (address, content) => void sentMail.push({ address, ...content }),
      verifyConnection: async () => {},
    },
    hashKey: randomUUID(),
    allowedRedirectUris: [REDIRECT_URI],
    codesPerCallerPerHour: 100,
    getTime: () => now,
    ...overrides,
  };

  function sendRequest({ form, ...request }) {
    const body = form && Buffer.from(new URLSearchParams(form).toString());
    return handleIssueToken(services, {
      method: form ? 'POST' : 'GET',
      path: '/',
      query: {},
      body,
      ...request,
    });
  }

  function getLatestCode() {
    return sentMail.map(({ subject }) => extractSignInCode(subject)).findLast(Boolean);
  }

  /** A flow is one authorization request from the app. */
  function createFlow({ forwardedFor, ...queryOverrides } = {}) {
    const { verifier, query } = createAuthorizationQuery(queryOverrides);
    const submitForm = (step, fields) =>
      sendRequest({ query, forwardedFor, form: { step, ...fields } });
    return {
      query,
      submitForm,
      openPage: (extraQuery = {}) => sendRequest({ query: { ...query, ...extraQuery } }),
      submitIdentifier: (identifier) => submitForm('identify', { identifier }),
      submitCode: (code) => submitForm('verify', { code }),
      exchangeCode: (code, codeVerifier = verifier) =>
        sendRequest({ path: '/token', form: { code, code_verifier: codeVerifier } }),
    };
  }

  return {
    services,
    sentMail,
    sendRequest,
    getLatestCode,
    createFlow,
    advanceTime: (durationMs) => {
      now += durationMs;
    },
    /** Returns a flow at the code page, and its mailed code. */
    startSignIn: async (identifier) => {
      const flow = createFlow();
      await flow.submitIdentifier(identifier);
      return { flow, code: getLatestCode() };
    },
    startRegistration: async (email, name = 'Ann Lee') => {
      const flow = createFlow({ mode: 'create-account' });
      await flow.submitForm('identify', { name, email });
      return { flow, code: getLatestCode() };
    },
  };
}
