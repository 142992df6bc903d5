import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../contexts/SessionContext';
import { useSessionRecord } from '../../hooks/useSessionState';
import { signOut } from '../../services/session/signOut';
import { ActionButton } from '../common/ActionButton';
import { ConfirmedButton } from '../common/ConfirmedButton';
import { EmptyState } from '../common/EmptyState';

/** Explains that the server reports the account as deleted. It clears nothing by itself. */
export function AccountDeletedView() {
  const session = useSession();
  const navigation = useNavigation();
  const { isDeletionRequested } = useSessionRecord();
  const exportAction = { label: 'Export a copy', onPress: () => navigation.navigate('Export') };

  if (isDeletionRequested) {
    return (
      <>
        <EmptyState
          icon="cloud-offline-outline"
          title="Deleting may not have finished"
          hint="Your account is closed, but part of your backup may remain. Retry to delete the rest and clear this phone."
          action={{ label: 'Retry', onPress: () => navigation.navigate('DeleteAccount') }}
        />
        <ActionButton {...exportAction} />
      </>
    );
  }
  return (
    <>
      <EmptyState
        icon="cloud-offline-outline"
        title="Your diary is still on this phone"
        hint="This account and its backup were deleted, probably from another phone. What is here stays until you clear it, but it can no longer be backed up."
        action={exportAction}
      />
      <ConfirmedButton
        isDestructive
        label="Clear this diary"
        question="Clear this diary?"
        message="Your diary and emergency card will be removed from this phone. This cannot be undone."
        confirmLabel="Yes, clear it"
        onConfirm={() => signOut(session, 'account-deleted')}
      />
    </>
  );
}
