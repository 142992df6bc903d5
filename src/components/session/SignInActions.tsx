import type { SignInMode } from '../../types/auth';
import { ActionButton } from '../common/ActionButton';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { useSignIn } from './useSignIn';

const MODE_LABELS: Record<SignInMode, string> = {
  'sign-in': 'Sign in',
  'create-account': 'Create account',
};

interface SignInActionsProps {
  /** One button is shown for each mode. After a failure, that mode's button becomes Retry. */
  modes: readonly SignInMode[];
}

export function SignInActions({ modes }: SignInActionsProps) {
  const attempt = useSignIn();
  const { failureMessage, otherIdentity } = attempt;
  return (
    <>
      {failureMessage !== null && <Notice kind="error" text={failureMessage} />}
      {modes.map((mode) => {
        const isCurrentMode = mode === attempt.mode;
        return (
          <ActionButton
            key={mode}
            variant={isCurrentMode ? 'primary' : 'secondary'}
            label={isCurrentMode && failureMessage !== null ? 'Retry' : MODE_LABELS[mode]}
            isBusy={isCurrentMode && attempt.isPending}
            disabled={attempt.isPending}
            onPress={() => attempt.startSignIn(mode)}
          />
        );
      })}
      {otherIdentity && (
        <ConfirmSheet
          title="This is a different account"
          message={`You signed in as ${otherIdentity.displayName}. If you switch, the diary already on this phone is kept but hidden, and its reminders stop, until its own account signs in again.`}
          confirmLabel="Switch account"
          onConfirm={() => attempt.confirmSwitch(otherIdentity)}
          onCancel={() => void attempt.declineSwitch()}
        />
      )}
    </>
  );
}
