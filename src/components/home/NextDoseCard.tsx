import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { useCommandContext } from '../../contexts/AccountContext';
import { useTheme } from '../../contexts/ThemeContext';
import { findFeaturedRound, type FeaturedRound } from '../../domain/doses/featuredRound';
import { findLastTakenDose } from '../../domain/doses/lastLogged';
import type { DiaryEvents } from '../../domain/records/events';
import { formatEventTime } from '../../domain/time/eventTime';
import { useRecentEvents } from '../../hooks/useRecentEvents';
import { createRoundRequest, logRound } from '../../services/commands/doseCommands';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { DuplicateAnswers } from './DuplicateAnswers';
import { NoMedications } from './NoMedications';
import { RoundCard } from './RoundCard';
import { formatRoundAction, formatRoundTime } from './roundText';
import { useDoseLogger } from './useDoseLogger';
import { useDoseSchedule, type DoseSchedule } from './useDoseSchedule';

interface RoundFooterProps {
  featured: FeaturedRound;
  schedule: DoseSchedule;
}

function LastDoseText({ schedule: { doseLogs, today } }: { schedule: DoseSchedule }) {
  const log = findLastTakenDose(doseLogs);
  if (!log) return null;
  return (
    <AppText variant="caption" tone="muted">
      Last dose logged at {formatEventTime(log.takenAt, log.offsetMinutes, today)}
    </AppText>
  );
}

function RoundFooter({ featured, schedule }: RoundFooterProps) {
  const context = useCommandContext();
  const { palette, textScale, isCompact } = useTheme();
  const { submitCommand, duplicateQuestion } = useDoseLogger();
  // The button and the text that replaces it share one height, so logging moves nothing.
  const size = { minHeight: Math.round(MIN_TARGET_SIZE * textScale) };

  if (featured.kind === 'upcoming') return <LastDoseText schedule={schedule} />;
  if (featured.kind === 'logged') {
    const { nextRound } = featured;
    return (
      <View style={[styles.logged, size, { backgroundColor: palette.goldTint }]}>
        {!isCompact && <Icon name="checkmark-circle" color={palette.gold} />}
        <AppText variant="label" centered>
          {nextRound ? `Next dose ${formatRoundTime(nextRound, schedule.today)}` : 'All logged'}
        </AppText>
      </View>
    );
  }

  const request = createRoundRequest(featured.round);
  return (
    <>
      <ActionButton
        variant="primary"
        label={formatRoundAction(featured.round)}
        onPress={() =>
          submitCommand((allowDuplicate) => logRound(context, { ...request, allowDuplicate }))
        }
        style={size}
      />
      {duplicateQuestion && (
        <Sheet title={duplicateQuestion.refusal.message} onClose={duplicateQuestion.cancel}>
          <DuplicateAnswers question={duplicateQuestion} doseLogs={schedule.doseLogs} />
        </Sheet>
      )}
    </>
  );
}

function NextDoseContent({ events }: { events: DiaryEvents }) {
  const schedule = useDoseSchedule(events);
  const featured = findFeaturedRound(schedule.rounds, schedule.now);
  if (featured) {
    return (
      <RoundCard
        title={featured.kind === 'logged' ? 'Logged' : 'Next dose'}
        round={featured.round}
        takenAt={schedule.now}
        today={schedule.today}
      >
        <RoundFooter featured={featured} schedule={schedule} />
      </RoundCard>
    );
  }
  if (schedule.activeMedications.length === 0) {
    return (
      <Card>
        <NoMedications />
      </Card>
    );
  }
  return (
    <Card title="Next dose">
      <AppText>Nothing is scheduled for the rest of today or tomorrow.</AppText>
      <LastDoseText schedule={schedule} />
    </Card>
  );
}

export function NextDoseCard() {
  const query = useRecentEvents();
  return query.status === 'ready' ? <NextDoseContent events={query.events} /> : null;
}

const styles = StyleSheet.create({
  logged: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
