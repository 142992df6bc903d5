import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { findLastTakenDose, formatLastLogged } from '../../domain/doses/lastLogged';
import { CARD_LABELS } from '../../domain/emergency/card';
import { formatMedicationName } from '../../domain/labels';
import { formatRegimenLines } from '../../domain/medications/regimen';
import type { Medication } from '../../domain/records/medication';
import { listRecentMonths } from '../../domain/time/calendar';
import { useEvents, type EventsQuery } from '../../hooks/useEvents';
import { useToday } from '../../hooks/useNow';
import { useSyncState } from '../../hooks/useSyncState';
import { hasIncompleteMonth } from '../../services/completeness';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LastDoseEntry } from './LastDoseEntry';
import { MissingValue } from './MissingValue';

interface MedicationSectionProps {
  medications: readonly Medication[];
}

/** Reports `loading` while the recent months are incomplete, when the last log may be missing. */
function useCompleteRecentEvents(): EventsQuery {
  const months = listRecentMonths(useToday());
  const query = useEvents(months);
  const isIncomplete = useSyncState((state) => hasIncompleteMonth(state, months));
  return isIncomplete ? { status: 'loading' } : query;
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
