import type { ReactNode } from 'react';

import { ActionButton } from '../common/ActionButton';
import { SessionMessage } from './SessionMessage';
import { SessionPage } from './SessionPage';

const PROBLEMS = {
  'read-failed': {
    icon: 'book-outline',
    title: 'Your diary could not be opened',
    text: 'Nothing has been removed. If Retry does not help, restart your phone and check that it has free space.',
  },
  'newer-format': {
    icon: 'arrow-up-circle-outline',
    title: 'Please update Daytide',
    text: 'The diary on this phone was saved by a newer version, and has been left as it is. To open it, update Daytide in your app store.',
  },
  'erase-failed': {
    icon: 'log-out-outline',
    title: 'This phone is not cleared yet',
    text: 'Some of your diary may still be here. Check that your phone has free space, then retry.',
  },
  'render-failed': {
    icon: 'construct-outline',
    title: 'Something went wrong',
    text: 'Daytide could not show that screen. Everything you saved is still on this phone.',
  },
} as const;

interface ProblemViewProps {
  problem: keyof typeof PROBLEMS;
  onRetry?: () => unknown;
  /** Further controls, above Retry. */
  children?: ReactNode;
}

export function ProblemView({ problem, onRetry, children }: ProblemViewProps) {
  const actions = (
    <>
      {children}
      {onRetry && <ActionButton variant="primary" label="Retry" onPress={onRetry} />}
    </>
  );
  return (
    <SessionPage actions={actions}>
      <SessionMessage {...PROBLEMS[problem]} />
    </SessionPage>
  );
}
