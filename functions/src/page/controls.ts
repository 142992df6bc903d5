import escapeHtml from 'escape-html';

import type { FormValues } from '../http';
import type { AuthorizationRequest } from '../signIn/authorizationRequest';
import { CODE_LENGTH } from '../signIn/limits';

/** The state of a form that is shown again after a submission. */
export interface FormState {
  status?: number;
  notice?: string;
  values?: FormValues;
  errors?: Partial<Record<string, string[]>>;
}

const EMAIL_ATTRIBUTES =
  'inputmode="email" autocomplete="email" autocapitalize="none" autocorrect="off" spellcheck="false"';

const FIELDS = {
  identifier: { label: 'Account ID or e-mail', attributes: EMAIL_ATTRIBUTES },
  name: { label: 'Your name', attributes: 'autocomplete="name" autocapitalize="words"' },
  email: { label: 'Your e-mail', attributes: EMAIL_ATTRIBUTES },
  code: {
    label: `${CODE_LENGTH}-digit code`,
    attributes: 'inputmode="numeric" autocomplete="one-time-code"',
  },
};

export function renderNotice(text: string | undefined, id = 'notice'): string {
  return text ? `<p class="notice" id="${id}" role="alert">${escapeHtml(text)}</p>` : '';
}

export function renderField(name: keyof typeof FIELDS, { values, errors }: FormState): string {
  const { label, attributes } = FIELDS[name];
  const error = errors?.[name]?.[0];
  const errorAttributes = error ? `aria-invalid="true" aria-describedby="${name}-error"` : '';
  const value = escapeHtml(values?.[name] ?? '');
  return `
    <div class="field">
      <label for="${name}">${label}</label>
      <input id="${name}" name="${name}" value="${value}" ${attributes} ${errorAttributes}>
      ${renderNotice(error, `${name}-error`)}
    </div>`;
}

/** `content` is escaped markup. */
export function renderForm(
  request: AuthorizationRequest,
  step: 'identify' | 'verify' | 'resend' | 'continue',
  content: string,
): string {
  const query = new URLSearchParams(request).toString();
  return `
    <form method="post" action="?${escapeHtml(query)}">
      <input type="hidden" name="step" value="${step}">${content}
    </form>`;
}

/** Links to the first page, even while a code is pending. */
export function renderRestartLink(request: AuthorizationRequest, label: string): string {
  const query = new URLSearchParams({ ...request, restart: 'true' }).toString();
  return `<a class="button" href="?${escapeHtml(query)}">${escapeHtml(label)}</a>`;
}
