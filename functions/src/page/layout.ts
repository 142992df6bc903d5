import { createHash } from 'node:crypto';

import escapeHtml from 'escape-html';

import { STYLESHEET } from './stylesheet';
import { BASE_POLICY, createResponse, type HttpResponse } from '../http';
import type { AuthorizationRequest } from '../signIn/authorizationRequest';

const STYLESHEET_HASH = createHash('sha256').update(STYLESHEET).digest('base64');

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
    <header>Daytide</header>
    <main><h1>${escapeHtml(title)}</h1>${content}</main>
  </body>
</html>`;
  return createResponse(
    status,
    { 'Content-Type': 'text/html; charset=utf-8', 'Content-Security-Policy': policy },
    document,
  );
}
