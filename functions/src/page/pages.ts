import escapeHtml from 'escape-html';

import type { Applicant } from '../collections';
import type { HttpResponse } from '../http';
import type { AuthorizationRequest } from '../signIn/authorizationRequest';
import { CODE_LIFETIME_MINUTES } from '../signIn/limits';
import {
  renderField,
  renderForm,
  renderNotice,
  renderRestartLink,
  type FormState,
} from './controls';
import { renderPage } from './layout';

const IDENTIFY_PAGES = {
  'sign-in': {
    title: 'Sign in',
    fields: ['identifier'],
    alternative: { mode: 'create-account', hint: 'New to Daytide?', label: 'Create a new account' },
  },
  'create-account': {
    title: 'Create account',
    fields: ['name', 'email'],
    alternative: { mode: 'sign-in', hint: 'Already have an account?', label: 'Sign in instead' },
  },
} as const;

export function renderIdentifyPage(
  request: AuthorizationRequest,
  form: FormState = {},
): HttpResponse {
  const { title, fields, alternative } = IDENTIFY_PAGES[request.mode];
  const inputs = fields.map((name) => renderField(name, form)).join('');
  const content = `
    <p class="hint">We will e-mail you a code.</p>
    ${renderNotice(form.notice)}
    ${renderForm(request, 'identify', `${inputs}<button class="button primary">Send code</button>`)}
    <p class="hint alternatives">${alternative.hint}</p>
    ${renderRestartLink({ ...request, mode: alternative.mode }, alternative.label)}`;
  return renderPage({ status: form.status ?? 200, title, content, request });
}

function renderDestination({ kind, identifier }: Applicant): string {
  // <wbr> lets a long address wrap at its punctuation.
  const name = `<strong>${escapeHtml(identifier).replace(/[.@]/g, '<wbr>$&')}</strong>`;
  if (kind === 'new-account') return `We have sent a code to ${name}.`;
  return `If there is an account for ${name}, we have e-mailed it a code.`;
}

export function renderCodePage(
  request: AuthorizationRequest,
  applicant: Applicant,
  form: FormState = {},
): HttpResponse {
  const input = renderField('code', form);
  const content = `
    <p class="hint">${renderDestination(applicant)} It works for ${CODE_LIFETIME_MINUTES} minutes.</p>
    ${renderNotice(form.notice)}
    ${renderForm(request, 'verify', `${input}<button class="button primary">Continue</button>`)}
    <p class="hint alternatives">No e-mail? Look in your junk folder too.</p>
    ${renderForm(request, 'resend', '<button class="button">Send a new code</button>')}
    ${renderRestartLink(request, 'Start again')}`;
  return renderPage({ status: form.status ?? 200, title: 'Check your e-mail', content, request });
}

export function renderAccountPage(
  request: AuthorizationRequest,
  { accountId, isNew, code }: { accountId: string; isNew: boolean; code: string },
): HttpResponse {
  const controls = `
    <input type="hidden" name="code" value="${escapeHtml(code)}">
    <button class="button primary">Open Daytide</button>`;
  const content = `
    <p>This is your account ID:</p>
    <p class="account-id">${escapeHtml(accountId)}</p>
    <p class="hint">You do not need to remember it. It is in Settings, and you can also sign in with your e-mail address.</p>
    ${renderForm(request, 'continue', controls)}`;
  const title = isNew ? 'Your account is ready' : 'You already have an account';
  return renderPage({ status: 200, title, content, request });
}

const ERROR_PAGES = {
  'invalid-link': {
    status: 400,
    title: 'This link does not work',
    advice: 'Close this page, open the Daytide app and choose Sign in.',
  },
  'account-deleted': {
    status: 410,
    title: 'This account has been deleted',
    advice: 'Its records have been removed. Close this page to go back to Daytide.',
  },
  'too-large': {
    status: 413,
    title: 'That was too long',
    advice: 'Go back, shorten what you typed and try again.',
  },
  unavailable: {
    status: 503,
    title: 'Something went wrong',
    advice: 'We could not finish that. Close this page and try again in a few minutes.',
  },
};

export function renderErrorPage(reason: keyof typeof ERROR_PAGES): HttpResponse {
  const { status, title, advice } = ERROR_PAGES[reason];
  return renderPage({ status, title, content: `<p>${advice}</p>` });
}
