import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../contexts/SessionContext';
import { useSessionRecord } from '../../hooks/useSessionState';
import { signOut } from '../../services/session/signOut';
import { ActionButton } from '../common/ActionButton';
import { ConfirmedButton } from '../common/ConfirmedButton';
import { SessionMessage } from './SessionMessage';

const DELETED_ELSEWHERE_MESSAGE = {
  title: 'Your diary is still on this phone',
  text: 'This account and its backup were deleted, probably from another phone. What is here stays until you clear it, but it can no longer be backed up.',
};

const INTERRUPTED_DELETION_MESSAGE = {
  title: 'Deleting may not have finished',
  text: 'Your account is closed, but part of your backup may remain. Retry to delete the rest and clear this phone.',
};

/** Explains that the server reports the account as deleted. It clears nothing by itself. */
export function AccountDeletedView() {
  const session = useSession();
  const navigation = useNavigation();
  const { isDeletionRequested } = useSessionRecord();
  const message = isDeletionRequested ? INTERRUPTED_DELETION_MESSAGE : DELETED_ELSEWHERE_MESSAGE;
  return (
    <>
      <SessionMessage icon="cloud-offline-outline" {...message} />
      {isDeletionRequested && (
        <ActionButton
          variant="primary"
          label="Retry"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
      <ActionButton
        variant={isDeletionRequested ? 'secondary' : 'primary'}
        icon="download-outline"
        label="Export a copy"
        onPress={() => navigation.navigate('Export')}
      />
      <ConfirmedButton
        isDestructive
        label="Clear this diary"
        question="Clear this diary?"
        message="Your diary and emergency card will be removed from this phone. This cannot be undone."
        confirmLabel="Yes, clear it"
        onConfirm={() => signOut(session)}
      />
    </>
  );
}
