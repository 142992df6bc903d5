import { useNavigation } from '@react-navigation/native';

import { useHasReferenceData } from '../../hooks/useHasReferenceData';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';

interface NoMedicationsProps {
  /** Called before navigating, so that an enclosing sheet can close. */
  onLeave?: () => void;
}

export function NoMedications({ onLeave }: NoMedicationsProps) {
  const navigation = useNavigation();
  const hasReferenceData = useHasReferenceData();

  function openMedications() {
    onLeave?.();
    navigation.navigate('Medications');
  }

  if (!hasReferenceData) {
    return <Notice text="Your medications will appear here once they arrive from your backup." />;
  }
  return (
    <EmptyState
      icon="medkit-outline"
      title="Add your medications first"
      hint="Then a dose takes one tap to log."
      action={{ label: 'Open Medications', onPress: openMedications }}
    />
  );
}
