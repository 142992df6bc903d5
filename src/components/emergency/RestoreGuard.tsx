import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useHasReferenceData } from '../../hooks/useHasReferenceData';
import { EmptyState } from '../common/EmptyState';
import { StackPage } from '../common/StackPage';

interface RestoreGuardProps {
  children: ReactNode;
}

/** Mounts a card form only after the restore, so that the form starts from the stored card. */
export function RestoreGuard({ children }: RestoreGuardProps) {
  const navigation = useNavigation();
  if (useHasReferenceData()) return children;
  return (
    <StackPage title="Emergency card">
      <EmptyState
        icon="cloud-download-outline"
        title="Waiting for your backup"
        hint="You can make changes once your saved card has reached this phone. That needs an internet connection."
        action={{ label: 'Open Backup', onPress: () => navigation.navigate('Backup') }}
      />
    </StackPage>
  );
}
