import { createHash } from 'node:crypto';

import escapeHtml from 'escape-html';

import { BASE_POLICY, createResponse, type HttpResponse } from '../http';
import type { AuthorizationRequest } from '../signIn/authorizationRequest';
import { STYLESHEET } from './stylesheet';

const STYLESHEET_HASH = createHash('sha256').update(STYLESHEET).digest('base64');
const BRAND_MARK_PATH = [
  'M0 0V52C34 72 62 34 100 50V0Z',
  'M0 58C34 78 62 40 100 56V67C62 51 34 89 0 69Z',
  'M0 75C34 95 62 57 100 73V81C62 65 34 103 0 83Z',
  'M0 89C34 109 62 71 100 87V100H0Z',
].join('');

interface Page {
  status: number;
  title: string;
  /** Escaped markup. */
  content: string;
  /** Absent on a page without forms. */
  request?: AuthorizationRequest;
}

/** Browsers also apply form-action to the redirect that answers a form. */
function getFormActionSources(request: AuthorizationRequest | undefined): string {
  if (!request) return "'none'";
  const { origin, protocol } = new URL(request.redirect_uri);
  return `'self' ${origin === 'null' ? protocol : origin}`;
}

export function renderPage({ status, title, content, request }: Page): HttpResponse {
  const policy = [
    BASE_POLICY,
    `style-src 'sha256-${STYLESHEET_HASH}'`,
    "font-src 'self'",
    `form-action ${getFormActionSources(request)}`,
  ].join('; ');
  const document = `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${escapeHtml(title)} – Daytide</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><svg viewBox="0 0 100 100" aria-hidden="true"><path d="${BRAND_MARK_PATH}"/></svg>Daytide</header>
    <main><h1>${escapeHtml(title)}</h1>${content}</main>
  </body>
</html>`;
  return createResponse(
    status,
    { 'Content-Type': 'text/html; charset=utf-8', 'Content-Security-Policy': policy },
    document,
  );
}
