import { defineBoolean, defineInt, defineSecret, defineString } from 'firebase-functions/params';

const MIN_HASH_KEY_LENGTH = 32;

export const REGION = defineString('DEPLOY_REGION', {
  description: 'The region of both functions. Choose one near the Firestore database.',
});
const allowedRedirectUris = defineString('ALLOWED_REDIRECT_URIS', {
  description: 'Comma-separated redirect URIs, compared exactly.',
  default: 'daytide://sign-in',
});
const codesPerCallerPerHour = defineInt('CODES_PER_CALLER_PER_HOUR', {
  description: 'Sign-in codes that one IP address may request in an hour.',
  default: 30,
});
const signInHashKey = defineSecret('SIGN_IN_HASH_KEY');

const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender, such as Daytide <sign-in@example.org>.',
});
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smtpAllowPlaintext = defineBoolean('SMTP_ALLOW_PLAINTEXT', {
  description: 'Whether to send mail when the SMTP server does not offer TLS.',
  default: false,
});

export const SIGN_IN_SECRETS = [signInHashKey, smtpPassword];

export function readSignInSettings() {
  const hashKey = signInHashKey.value();
  if (hashKey.length < MIN_HASH_KEY_LENGTH) {
    throw new Error(`SIGN_IN_HASH_KEY must have at least ${MIN_HASH_KEY_LENGTH} characters.`);
  }
  return {
    hashKey,
    allowedRedirectUris: allowedRedirectUris.value().match(/[^\s,]+/g) ?? [],
    codesPerCallerPerHour: codesPerCallerPerHour.value(),
  };
}

export function readSmtpSettings() {
  return {
    host: smtpHost.value(),
    port: smtpPort.value(),
    user: smtpUser.value(),
    password: smtpPassword.value(),
    allowPlaintext: smtpAllowPlaintext.value(),
    from: mailFrom.value(),
  };
}
