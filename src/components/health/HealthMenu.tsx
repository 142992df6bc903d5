import { useNavigation } from '@react-navigation/native';

import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatSymptomName } from '../../domain/labels';
import { listActiveMedications } from '../../domain/medications/status';
import { formatEventTime } from '../../domain/time/eventTime';
import { useDiary } from '../../hooks/useDiary';
import { useNow, useToday } from '../../hooks/useNow';
import { useRecentEvents } from '../../hooks/useRecentEvents';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Page';

export function HealthMenu() {
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const { palette } = useTheme();
  const now = useNow();
  const today = useToday();
  const medications = useDiary((state) => state.medications);
  const query = useRecentEvents();

  const medicationNames = listActiveMedications(medications, now, clock).map(({ name }) => name);
  const lastSymptom = query.status === 'ready' ? query.events.symptoms.at(-1) : undefined;
  const symptomDetail = lastSymptom
    ? `Last logged: ${formatSymptomName(lastSymptom)} at ${formatEventTime(lastSymptom.at, lastSymptom.offsetMinutes, today)}`
    : 'Tremor, stiffness, pain and anything else you notice';

  return (
    <Page>
      <ListRow
        icon="pill"
        title="Medications"
        detail={medicationNames.join(', ') || 'What you take, and at what times'}
        onPress={() => navigation.navigate('Medications')}
      />
      <ListRow
        icon="pulse-outline"
        title="Symptoms"
        detail={symptomDetail}
        onPress={() => navigation.navigate('Symptoms')}
      />
      <ListRow
        icon="notifications-outline"
        title="Dose reminders"
        detail="A notification at each of your scheduled times"
        onPress={() => navigation.navigate('Reminders')}
      />
      <ListRow
        icon="id-card-outline"
        iconColor={palette.danger}
        title="Emergency card"
        detail="Allergies, hospital, doctor and who to call"
        onPress={() => navigation.navigate('EmergencyCard')}
      />
    </Page>
  );
}
