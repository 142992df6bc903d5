import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { formatCount } from '../../domain/labels';
import { useSyncState } from '../../hooks/useSyncState';
import { signOut } from '../../services/session/signOut';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const navigation = useNavigation();
  const pendingCount = useSyncState((state) => state.pendingCount);
  const isAccountDeleted = useSyncState((state) => state.blocker === 'account-deleted');

  // A deleted account has no backup, whatever its pending count.
  useEffect(() => {
    if (!isAccountDeleted) return;
    onClose();
    navigation.navigate('AccountDeleted');
  }, [isAccountDeleted, navigation, onClose]);

  function openBackup() {
    onClose();
    navigation.navigate('Backup');
  }

  if (isAccountDeleted) return null;
  // A backup can finish while the sheet is open, so both versions put sign-out last.
  if (pendingCount === 0) {
    return (
      <Sheet title="Sign out?" onClose={onClose}>
        <AppText>
          Everything is backed up. Your diary and emergency card leave this phone until you sign in
          again, and reminders are turned off.
        </AppText>
        <ActionButton variant="primary" label="Stay signed in" onPress={onClose} />
        <ActionButton label="Yes, sign out" onPress={() => signOut(session)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`${formatCount(pendingCount, 'record is', 'records are')} not backed up`}
      onClose={onClose}
    >
      <AppText>
        Signing out clears this phone, so anything that is not backed up is lost for good.
      </AppText>
      <ActionButton variant="primary" label="Back up first" onPress={openBackup} />
      <ActionButton variant="delete" label="Sign out anyway" onPress={() => signOut(session)} />
    </Sheet>
  );
}

export function SignOutButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionButton icon="log-out-outline" label="Sign out" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
