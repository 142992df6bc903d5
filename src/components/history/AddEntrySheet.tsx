import { useNavigation } from '@react-navigation/native';

import type { DayKey } from '../../domain/time/calendar';
import { ENTRY_KINDS } from '../common/EventRow';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const CHOICES = [
  { title: 'Off period', ...ENTRY_KINDS.offPeriods },
  { title: 'Dose', ...ENTRY_KINDS.doseLogs },
  { title: 'Symptom', ...ENTRY_KINDS.symptoms },
];

interface AddEntrySheetProps {
  day?: DayKey;
  onClose: () => void;
}

export function AddEntrySheet({ day, onClose }: AddEntrySheetProps) {
  const navigation = useNavigation();
  return (
    <Sheet title="Add a past entry" onClose={onClose}>
      {CHOICES.map(({ title, icon, route }) => (
        <ListRow
          key={route}
          title={title}
          icon={icon}
          onPress={() => {
            onClose();
            navigation.navigate(route, { day });
          }}
        />
      ))}
    </Sheet>
  );
}
