import { z } from 'zod';

import type { Applicant } from '../collections';
import { createResponse, type FormValues, type HttpResponse } from '../http';
import { describeCodeRejection, describeCodeRequest } from '../page/notices';
import {
  renderAccountPage,
  renderCodePage,
  renderErrorPage,
  renderIdentifyPage,
} from '../page/pages';
import type { SignInServices } from '../services';
import { isCodeExpired, readAttempt } from './attempt';
import { issueAuthorizationCode } from './authorizationCode';
import type { AuthorizationRequest } from './authorizationRequest';
import { APPLICANT_FORMS, parseCode } from './input';
import { CODE_LENGTH } from './limits';
import { requestCode } from './requestCode';
import { resolveAccount } from './resolveAccount';
import { verifyCode } from './verifyCode';

interface Submission {
  request: AuthorizationRequest;
  values: FormValues;
  callerAddress: string;
}

const ATTEMPT_ENDED = { status: 400, notice: 'That code no longer works. Ask for a new one.' };

function toFormValues(applicant: Applicant): FormValues {
  const { identifier } = applicant;
  return {
    identifier,
    email: applicant.kind === 'account-id' ? '' : identifier,
    name: applicant.kind === 'new-account' ? applicant.displayName : '',
  };
}

/** Resumes at the code field while a code is pending, for a user whose tab was closed. */
export async function showCurrentStep(
  services: SignInServices,
  request: AuthorizationRequest,
  { isRestart }: { isRestart: boolean },
): Promise<HttpResponse> {
  const attempt = await readAttempt(services.firestore, request);
  if (!attempt) return renderIdentifyPage(request);
  return isRestart || isCodeExpired(attempt, services.getTime())
    ? renderIdentifyPage(request, { values: toFormValues(attempt.applicant) })
    : renderCodePage(request, attempt.applicant);
}

export async function submitApplicant(
  services: SignInServices,
  { request, values, callerAddress }: Submission,
): Promise<HttpResponse> {
  const applicant = APPLICANT_FORMS[request.mode].safeParse(values);
  if (!applicant.success) {
    const errors = z.flattenError(applicant.error).fieldErrors;
    return renderIdentifyPage(request, { status: 400, values, errors });
  }
  const result = await requestCode(services, request, applicant.data, callerAddress);
  if (result.status === 'limited' || result.status === 'mail-failed') {
    return renderIdentifyPage(request, { values, ...describeCodeRequest(result) });
  }
  // Redirects, so that reloading the page does not replace the code.
  return createResponse(303, { Location: `?${new URLSearchParams(request).toString()}` });
}

export async function resendCode(
  services: SignInServices,
  { request, callerAddress }: Submission,
): Promise<HttpResponse> {
  const attempt = await readAttempt(services.firestore, request);
  if (!attempt) return renderIdentifyPage(request, ATTEMPT_ENDED);

  const { applicant } = attempt;
  const result = await requestCode(services, request, applicant, callerAddress);
  const notice = describeCodeRequest(result);
  return result.status === 'mail-failed'
    ? renderIdentifyPage(request, { ...notice, values: toFormValues(applicant) })
    : renderCodePage(request, applicant, notice);
}

export async function submitCode(
  services: SignInServices,
  { request, values }: Submission,
): Promise<HttpResponse> {
  const attempt = await readAttempt(services.firestore, request);
  if (!attempt) return renderIdentifyPage(request, ATTEMPT_ENDED);

  const code = parseCode(values.code ?? '');
  if (code === null) {
    const errors = { code: [`Enter the ${CODE_LENGTH} digits from the e-mail.`] };
    return renderCodePage(request, attempt.applicant, { status: 400, values, errors });
  }
  const result = await verifyCode(services, request, code);
  if (result.status !== 'verified') {
    const { status, notice } = describeCodeRejection(result);
    return renderCodePage(request, attempt.applicant, {
      status,
      values,
      errors: { code: [notice] },
    });
  }

  const account = await resolveAccount(services, result);
  if (!account) return renderErrorPage('account-deleted');
  const { applicant, nonce, requestedAt } = result.attempt;
  if (applicant.kind === 'new-account' && values.step !== 'continue') {
    const isNew = account.createdAt >= requestedAt;
    return renderAccountPage(request, { accountId: account.accountId, isNew, code });
  }

  const location = new URL(request.redirect_uri);
  location.searchParams.set(
    'code',
    await issueAuthorizationCode(services, request, nonce, account.userId),
  );
  location.searchParams.set('state', request.state);
  return createResponse(303, { Location: location.href });
}
