import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '../../src/contexts/SessionContext';
import { useSessionState } from '../../src/hooks/useSessionState';
import { useSyncState } from '../../src/hooks/useSyncState';
import { clearCardRequest } from '../../src/services/session/cardRequest';
import type { StackParams } from '../../src/types/navigation';

interface SessionHostProps {
  navigation: NavigationContainerRef<StackParams>;
}

/** Navigates in response to the session. Mount it once the navigator is ready. */
export function SessionHost({ navigation }: SessionHostProps) {
  const session = useSession();
  const isCardRequested = useSessionState((state) => state.isCardRequested);
  const isAccountDeleted = useSyncState((state) => state.blocker === 'account-deleted');

  useEffect(() => {
    if (!isCardRequested) return;
    navigation.navigate('EmergencyCard');
    clearCardRequest(session);
  }, [isCardRequested, navigation, session]);

  useEffect(() => {
    // It never covers a form or the emergency card; the banner leads to it later.
    const areTabsVisible = navigation.getRootState()?.index === 0;
    if (isAccountDeleted && areTabsVisible) navigation.navigate('AccountDeleted');
  }, [isAccountDeleted, navigation]);

  return null;
}
