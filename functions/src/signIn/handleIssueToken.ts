import {
  createJsonResponse,
  createResponse,
  type FormValues,
  type HttpRequest,
  type HttpResponse,
} from '../http';
import { logFailure } from '../logFailure';
import { serveFont } from '../page/fonts';
import { renderErrorPage } from '../page/pages';
import type { SignInServices } from '../services';
import { exchangeAuthorizationCode } from './authorizationCode';
import { parseAuthorizationRequest } from './authorizationRequest';
import { getCallerAddress } from './callerAddress';
import { resendCode, showCurrentStep, submitApplicant, submitCode } from './steps';

const MAX_BODY_BYTES = 8192;

function parseForm({ body }: HttpRequest): FormValues {
  return Object.fromEntries(new URLSearchParams(body?.toString()));
}

async function routePageRequest(
  services: SignInServices,
  http: HttpRequest,
): Promise<HttpResponse> {
  const request = parseAuthorizationRequest(http.query, services.allowedRedirectUris);
  if (!request) return renderErrorPage('invalid-link');
  if (http.method === 'GET') {
    return showCurrentStep(services, request, { isRestart: http.query.restart === 'true' });
  }

  const values = parseForm(http);
  const submission = { request, values, callerAddress: getCallerAddress(http.forwardedFor) };
  switch (values.step) {
    case 'identify':
      return submitApplicant(services, submission);
    case 'resend':
      return resendCode(services, submission);
    case 'verify':
    case 'continue':
      return submitCode(services, submission);
    default:
      return renderErrorPage('invalid-link');
  }
}

async function routeRequest(services: SignInServices, http: HttpRequest): Promise<HttpResponse> {
  if (http.method !== 'GET' && http.method !== 'POST') {
    return createResponse(405, { Allow: 'GET, POST' });
  }
  if (http.body && http.body.length > MAX_BODY_BYTES) return renderErrorPage('too-large');
  if (http.path.endsWith('/health')) return createResponse(204);
  if (http.path.endsWith('/token')) {
    const token = await exchangeAuthorizationCode(services, parseForm(http));
    return createJsonResponse(token ? 200 : 400, token ?? { error: 'invalid_grant' });
  }
  return http.query.font ? serveFont(http.query.font) : routePageRequest(services, http);
}

export async function handleIssueToken(
  services: SignInServices,
  http: HttpRequest,
): Promise<HttpResponse> {
  try {
    return await routeRequest(services, http);
  } catch (error) {
    logFailure('Sign-in request', error);
    return renderErrorPage('unavailable');
  }
}
