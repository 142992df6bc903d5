import { MEDICAL_NOTICE } from '../../domain/labels';
import type { SignedOutReason } from '../../types/session';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { SessionPage } from './SessionPage';
import { SignInActions } from './SignInActions';
import { WelcomeHero } from './WelcomeHero';

const REASON_MESSAGES: Partial<Record<SignedOutReason, string>> = {
  'account-deleted': 'Your account and its records have been deleted.',
  'damaged-session': 'Please sign in again. Your diary is still on this phone.',
};

interface WelcomeProps {
  reason: SignedOutReason;
}

export function Welcome({ reason }: WelcomeProps) {
  const reasonMessage = REASON_MESSAGES[reason];
  return (
    <SessionPage actions={<SignInActions modes={['sign-in', 'create-account']} />}>
      <WelcomeHero />
      {reasonMessage !== undefined && <Notice text={reasonMessage} />}
      <AppText tone="muted" centered>
        {MEDICAL_NOTICE}
      </AppText>
    </SessionPage>
  );
}
