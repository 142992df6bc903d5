import { ErasingView } from '../../src/components/session/ErasingView';
import { ProblemView } from '../../src/components/session/ProblemView';
import { Welcome } from '../../src/components/session/Welcome';
import { PrivacyView } from '../../src/components/settings/PrivacyView';
import { AccountProvider } from '../../src/contexts/AccountContext';
import { useSession } from '../../src/contexts/SessionContext';
import { useSessionState } from '../../src/hooks/useSessionState';
import { loadSession } from '../../src/services/session/launch';
import { AccountScreen } from './account-screen';

export function SessionScreen() {
  const session = useSession();
  const phase = useSessionState((state) => state.phase);
  switch (phase.status) {
    case 'loading':
      // The native splash screen is still visible.
      return null;
    case 'signed-out':
      return <Welcome reason={phase.reason} privacyContent={<PrivacyView />} />;
    case 'signed-in':
      return (
        <AccountProvider key={phase.account.userId} account={phase.account}>
          <AccountScreen />
        </AccountProvider>
      );
    case 'erasing':
      return <ErasingView />;
    case 'erase-failed':
      return <ProblemView problem="erase-failed" onRetry={phase.retry} />;
    case 'read-failed':
      return <ProblemView problem="read-failed" onRetry={() => loadSession(session)} />;
    case 'newer-format':
      return <ProblemView problem="newer-format" />;
  }
}
