import { HOUR_MS, MINUTE_MS } from '../signIn/limits';
import type { CodeRequestResult } from '../signIn/requestCode';
import type { CodeRejection } from '../signIn/verifyCode';

interface Notice {
  status: number;
  notice: string;
}

function describeLimit(retryDelayMs: number): Notice {
  const [unit, unitMs] = retryDelayMs > HOUR_MS ? ['hour', HOUR_MS] : ['minute', MINUTE_MS];
  const format = new Intl.NumberFormat('en-GB', { style: 'unit', unit, unitDisplay: 'long' });
  const duration = format.format(Math.ceil(retryDelayMs / unitMs));
  return {
    status: 429,
    notice: `To keep accounts safe, we limit how often codes are sent and tried. Try again in ${duration}.`,
  };
}

export function describeCodeRequest(result: CodeRequestResult): Notice {
  switch (result.status) {
    case 'sent':
      return { status: 200, notice: 'A new code is on its way. Use the newest e-mail.' };
    case 'already-sent':
      return {
        status: 200,
        notice: 'A code has just been sent. You can ask for another in a minute.',
      };
    case 'mail-failed':
      return {
        status: 503,
        notice: 'We could not send the e-mail. Check what you typed, then try again.',
      };
    case 'limited':
      return describeLimit(result.retryDelayMs);
  }
}

function describeWrongCode(remainingTries: number): string {
  if (remainingTries === 0) return 'There are no tries left for that code. Choose Send a new code.';
  const tries = remainingTries === 1 ? '1 try' : `${remainingTries} tries`;
  return `That code is not right. Check the newest e-mail. You have ${tries} left.`;
}

export function describeCodeRejection(rejection: CodeRejection): Notice {
  switch (rejection.status) {
    case 'wrong':
      return { status: 400, notice: describeWrongCode(rejection.remainingTries) };
    case 'expired':
      return { status: 400, notice: 'That code has expired. Choose Send a new code.' };
    case 'limited':
      return describeLimit(rejection.retryDelayMs);
  }
}
