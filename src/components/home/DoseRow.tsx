import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { ScheduledDose } from '../../domain/adherence/scheduledDoses';
import { formatLastLogged, formatNoRecentLog } from '../../domain/doses/lastLogged';
import { listDayDoses, type PlannedDose } from '../../domain/doses/planDose';
import { formatDoseAmount, formatMedicationName } from '../../domain/labels';
import type { Medication } from '../../domain/records/medication';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import type { DoseSchedule } from './useDoseSchedule';
import { useLastTakenDose } from './useLastTakenDose';

const STATUS_ICONS = { taken: 'checkmark-circle', skipped: 'remove-circle-outline' } as const;

interface DoseRowProps {
  dose: PlannedDose;
  schedule: DoseSchedule;
  onLog: () => unknown;
  onShowOptions: () => void;
}

function findStatus(dayDoses: readonly ScheduledDose[], time: string) {
  return dayDoses.find((dose) => dose.time === time)?.settlingLog?.status;
}

function useLastLoggedText(medication: Medication, schedule: DoseSchedule): string {
  const { today } = schedule;
  const { log, isRestoring } = useLastTakenDose(schedule, medication.id);
  if (log) return formatLastLogged(log, today);
  return isRestoring
    ? 'Earlier doses are still being restored'
    : formatNoRecentLog(medication, today);
}

/** One medication in the dose sheet, with today's scheduled times. Tapping it logs a dose. */
export function DoseRow({
  dose: { medication, amount },
  schedule,
  onLog,
  onShowOptions,
}: DoseRowProps) {
  const { palette, isCompact } = useTheme();
  const name = formatMedicationName(medication.name, medication.strength);
  const amountText = formatDoseAmount(amount, medication.form);
  const lastLogged = useLastLoggedText(medication, schedule);
  const dayDoses = listDayDoses(schedule.rounds, medication.id, schedule.today);
  const times = medication.scheduledTimes.map((time) => ({
    time,
    status: findStatus(dayDoses, time),
  }));
  const spokenTimes = times
    .map(({ time, status }) => (status ? `${time} ${status}` : time))
    .join(', ');

  return (
    <View style={[styles.container, !isCompact && styles.row]}>
      <Tappable
        aria-label={`Log ${name}, ${amountText}. ${lastLogged}. ${spokenTimes || 'As needed'}`}
        onPress={onLog}
        style={[styles.main, { backgroundColor: palette.card, borderColor: palette.gold }]}
      >
        <AppText variant="label">{name}</AppText>
        <AppText>{amountText}</AppText>
        <View style={styles.times}>
          {times.length === 0 && (
            <AppText variant="caption" tone="muted">
              As needed
            </AppText>
          )}
          {times.map(({ time, status }) => (
            <View key={time} style={styles.time}>
              {status && <Icon name={STATUS_ICONS[status]} size={18} color={palette.gold} />}
              <AppText variant="caption" tone="muted">
                {time}
              </AppText>
            </View>
          ))}
        </View>
        <AppText variant="caption" tone="gold" bold>
          {lastLogged}
        </AppText>
      </Tappable>
      <ActionButton label="More" accessibleLabel={`More for ${name}`} onPress={onShowOptions} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  times: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  time: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
