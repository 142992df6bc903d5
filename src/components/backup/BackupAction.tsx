import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/SessionContext';
import { useToaster } from '../../contexts/ToastContext';
import { useSyncState } from '../../hooks/useSyncState';
import { requestSignIn } from '../../services/session/signIn';
import type { SyncState } from '../../types/sync';
import { ActionButton } from '../common/ActionButton';
import { describeBackup } from './backupText';

function isBackedUp({ blocker, pendingCount }: SyncState): boolean {
  return blocker === null && pendingCount === 0;
}

/** The action that applies to the current `blocker`. */
export function BackupAction() {
  const navigation = useNavigation();
  const session = useSession();
  const toaster = useToaster();
  const { sync } = useAccount();
  const blocker = useSyncState((state) => state.blocker);
  const isSyncing = useSyncState((state) => state.isSyncing);
  const isUpToDate = useSyncState(isBackedUp);

  async function syncAndReport(): Promise<void> {
    toaster.dismiss();
    await sync.syncNow();
    const state = sync.store.getState();
    const { title } = describeBackup(state);
    if (isBackedUp(state)) toaster.showSuccess('Backup is up to date');
    else if (state.blocker || state.refusedCount > 0) toaster.showError(`Not finished. ${title}.`);
  }

  if (blocker === 'sign-in-required') {
    return (
      <ActionButton
        variant="primary"
        label="Sign in again"
        onPress={() => requestSignIn(session)}
      />
    );
  }
  if (blocker === 'account-deleted') {
    const openChoices = () => navigation.navigate('AccountDeleted');
    return <ActionButton variant="primary" label="See your choices" onPress={openChoices} />;
  }
  return (
    <ActionButton
      variant={isUpToDate ? 'secondary' : 'primary'}
      icon="refresh"
      label={isUpToDate ? 'Check now' : 'Try now'}
      isBusy={isSyncing}
      onPress={syncAndReport}
    />
  );
}
