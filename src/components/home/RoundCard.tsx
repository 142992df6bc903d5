import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { Round } from '../../domain/adherence/rounds';
import type { ScheduledDose } from '../../domain/adherence/scheduledDoses';
import { planScheduledDose } from '../../domain/doses/planDose';
import { formatDoseAmount, formatMedicationName } from '../../domain/labels';
import { getClockTime, type DayKey, type Instant } from '../../domain/time/calendar';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';
import { formatRoundTime } from './roundText';

interface RoundCardProps {
  title: string;
  round: Round;
  takenAt: Instant;
  today: DayKey;
  /** The footer. */
  children: ReactNode;
}

/** A fully logged round keeps showing amounts, so that logging it wraps no line differently. */
function describeDose(dose: ScheduledDose, round: Round, takenAt: Instant): string {
  const { settlingLog: log, medication } = dose;
  if (!log) return formatDoseAmount(planScheduledDose(dose, takenAt).amount, medication.form);
  if (log.status === 'skipped') return 'Skipped';
  if (round.pendingDoses.length === 0) return formatDoseAmount(log.amount, medication.form);
  return `Logged ${getClockTime(log.takenAt, log.offsetMinutes)}`;
}

/** Lists the medications of one scheduled time. */
export function RoundCard({ title, round, takenAt, today, children }: RoundCardProps) {
  const { isCompact } = useTheme();
  const doses = round.doses.filter((dose) => dose.settlingLog || round.pendingDoses.includes(dose));
  return (
    <Card style={styles.card}>
      <View style={!isCompact && styles.row}>
        <SectionHeading title={title} />
        <AppText variant="heading" tone="gold">
          {formatRoundTime(round, today)}
        </AppText>
      </View>
      <View style={isCompact && styles.spacedList}>
        {doses.map((dose) => (
          <View key={dose.medication.id} accessible style={!isCompact && styles.row}>
            <AppText>
              {formatMedicationName(dose.medication.name, dose.medication.strength)}
            </AppText>
            <AppText tone="muted" style={styles.amount}>
              {describeDose(dose, round, takenAt)}
            </AppText>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.md },
  spacedList: { gap: SPACE.md },
  amount: { flexShrink: 0 },
});
