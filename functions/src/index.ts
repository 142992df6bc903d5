import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, onRequest } from 'firebase-functions/https';

import { handleDeleteAccount } from './accounts/handleDeleteAccount';
import { createMailer } from './mail/mailer';
import type { AccountServices, SignInServices } from './services';
import { readSignInSettings, readSmtpSettings, REGION, SIGN_IN_SECRETS } from './settings';
import { handleIssueToken } from './signIn/handleIssueToken';

const SHARED_OPTIONS = {
  region: REGION,
  // Bounds the cost of a flood of requests.
  maxInstances: 10,
  // Both functions can run `eraseAccount`, which the Admin SDK limits to 500 deletes a second.
  timeoutSeconds: 540,
  memory: '512MiB',
} as const;

initializeApp();

function createAccountServices(): AccountServices {
  return { auth: getAuth(), firestore: getFirestore() };
}

function createSignInServices(): SignInServices {
  return {
    ...createAccountServices(),
    ...readSignInSettings(),
    mailer: createMailer(readSmtpSettings()),
    getTime: Date.now,
  };
}

export const issueToken = onRequest(
  { ...SHARED_OPTIONS, invoker: 'public', secrets: SIGN_IN_SECRETS },
  async (request, response) => {
    const { status, headers, body } = await handleIssueToken(createSignInServices(), {
      method: request.method,
      path: request.path,
      query: request.query,
      body: request.rawBody,
      forwardedFor: request.get('X-Forwarded-For'),
    });
    response.status(status).set(headers).end(body);
  },
);

export const deleteAccount = onCall(SHARED_OPTIONS, (request) =>
  handleDeleteAccount(createAccountServices(), request.auth?.token),
);
