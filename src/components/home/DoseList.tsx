import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Round } from '../../domain/adherence/rounds';
import { findCurrentRound, type PlannedDose } from '../../domain/doses/planDose';
import type { Instant } from '../../domain/time/calendar';
import { formatEventTime } from '../../domain/time/eventTime';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { DoseRow } from './DoseRow';
import { RoundCard } from './RoundCard';
import { formatRoundAction } from './roundText';
import type { DoseSchedule } from './useDoseSchedule';

interface DoseListProps {
  doses: readonly PlannedDose[];
  schedule: DoseSchedule;
  /** The time chosen with "Other time"; `undefined` means now. */
  takenAt: Instant | undefined;
  onChooseTime: () => void;
  onLogRound: (round: Round) => unknown;
  onLogMedication: (medicationId: string, amount: number) => unknown;
  onShowOptions: (medicationId: string) => void;
}

/** The first step of the dose sheet: the time, the current round, then each medication. */
export function DoseList({
  doses,
  schedule,
  takenAt,
  onChooseTime,
  onLogRound,
  onLogMedication,
  onShowOptions,
}: DoseListProps) {
  const { clock } = usePlatform();
  const { isCompact } = useTheme();
  const { now, today, rounds } = schedule;
  const round = findCurrentRound(rounds, takenAt ?? now);
  const hasRoundChoice = round !== null && round.pendingDoses.length > 1;
  const timeText =
    takenAt === undefined
      ? 'just now'
      : `at ${formatEventTime(takenAt, clock.getOffsetMinutes(takenAt), today)}`;

  return (
    <>
      <View style={[styles.time, !isCompact && styles.row]}>
        <AppText variant="label" tone={takenAt === undefined ? 'text' : 'gold'}>
          Taken {timeText}
        </AppText>
        <ActionButton icon="time-outline" label="Other time" onPress={onChooseTime} />
      </View>
      {hasRoundChoice && (
        <RoundCard title="Scheduled" round={round} takenAt={takenAt ?? now} today={today}>
          <ActionButton
            variant="primary"
            label={formatRoundAction(round)}
            onPress={() => onLogRound(round)}
          />
        </RoundCard>
      )}
      <AppText tone="muted">
        {hasRoundChoice ? 'Or tap one to log it alone' : 'Tap one to log it'}
      </AppText>
      {doses.map((dose) => (
        <DoseRow
          key={dose.medication.id}
          dose={dose}
          schedule={schedule}
          onLog={() => onLogMedication(dose.medication.id, dose.amount)}
          onShowOptions={() => onShowOptions(dose.medication.id)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  time: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
