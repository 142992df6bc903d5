import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { EmergencyCardButton } from '../../src/components/session/EmergencyCardButton';
import { ProblemView } from '../../src/components/session/ProblemView';
import { AccountProvider } from '../../src/contexts/AccountContext';
import { useSession } from '../../src/contexts/SessionContext';
import { useSessionState } from '../../src/hooks/useSessionState';
import { clearCardRequest, shouldShowCard } from '../../src/services/session/cardRequest';
import { RequestedCard } from './requested-card';

/** Replaces a screen that threw while rendering. It still offers the emergency card. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const session = useSession();
  const phase = useSessionState((state) => state.phase);
  const isCardShown = useSessionState(shouldShowCard);

  if (phase.status === 'signed-in' && isCardShown) {
    return (
      <ErrorBoundary fallback={null} onError={() => clearCardRequest(session)}>
        <AccountProvider account={phase.account}>
          <RequestedCard />
        </AccountProvider>
      </ErrorBoundary>
    );
  }
  return (
    <ProblemView problem="render-failed" onRetry={resetErrorBoundary}>
      {phase.status === 'signed-in' && <EmergencyCardButton />}
    </ProblemView>
  );
}
