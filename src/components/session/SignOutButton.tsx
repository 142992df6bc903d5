import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { formatCount } from '../../domain/labels';
import { useSyncState } from '../../hooks/useSyncState';
import { signOut } from '../../services/session/signOut';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Sheet } from '../common/Sheet';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const navigation = useNavigation();
  const pendingCount = useSyncState((state) => state.pendingCount);

  function openBackup() {
    onClose();
    navigation.navigate('Backup');
  }

  if (pendingCount === 0) {
    return (
      <ConfirmSheet
        title="Sign out?"
        message="Everything is backed up. Your diary and emergency card leave this phone until you sign in again, and reminders are turned off."
        confirmLabel="Yes, sign out"
        onConfirm={() => signOut(session)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet
      title={`${formatCount(pendingCount, 'item is', 'items are')} not backed up`}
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
