import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import {
  findLastTakenDose,
  formatLastLogged,
  listRecentMonths,
} from '../../domain/doses/lastLogged';
import { CARD_LABELS } from '../../domain/emergency/card';
import { formatMedicationName } from '../../domain/labels';
import { formatRegimenLines } from '../../domain/medications/regimen';
import type { Medication } from '../../domain/records/medication';
import type { EventsQuery } from '../../hooks/useEvents';
import { useToday } from '../../hooks/useNow';
import { useRecentEvents } from '../../hooks/useRecentEvents';
import { useSyncState } from '../../hooks/useSyncState';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LastDoseEntry } from './LastDoseEntry';
import { MissingValue } from './MissingValue';

interface MedicationSectionProps {
  medications: readonly Medication[];
}

/** Reports `loading` while the current month is incomplete, when its last log may be missing. */
function useCompleteRecentEvents(): EventsQuery {
  const [, currentMonth] = listRecentMonths(useToday());
  const query = useRecentEvents();
  const isComplete = useSyncState(({ restore, damagedMonths }) => {
    const isRestored = restore === null || restore.completeFromMonth !== null;
    return isRestored && !damagedMonths.includes(currentMonth);
  });
  return isComplete ? query : { status: 'loading' };
}

export function MedicationSection({ medications }: MedicationSectionProps) {
  const { palette } = useTheme();
  const today = useToday();
  const query = useCompleteRecentEvents();
  const doseLogs = query.status === 'ready' ? query.events.doseLogs : [];
  return (
    <Card title={CARD_LABELS.medications}>
      {medications.length === 0 && <MissingValue />}
      <LastDoseEntry query={query} />
      {medications.map((medication) => {
        const lastLog = findLastTakenDose(doseLogs, medication.id);
        return (
          <View
            key={medication.id}
            accessible
            style={[styles.medication, { borderColor: palette.divider }]}
          >
            <AppText variant="label">
              {formatMedicationName(medication.name, medication.strength)}
            </AppText>
            {formatRegimenLines(medication, medication.form).map((line) => (
              <AppText key={line}>{line}</AppText>
            ))}
            {lastLog && <AppText tone="muted">{formatLastLogged(lastLog, today)}</AppText>}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ medication: { paddingTop: SPACE.md, borderTopWidth: 1 } });
