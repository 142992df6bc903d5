import { findFeaturedRound } from '../../domain/doses/featuredRound';
import type { DiaryEvents } from '../../domain/records/events';
import { formatEventTime } from '../../domain/time/eventTime';
import { useRecentEvents } from '../../hooks/useRecentEvents';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NoMedications } from './NoMedications';
import { RoundCard } from './RoundCard';
import { RoundFooter } from './RoundFooter';
import { useDoseSchedule, type DoseSchedule } from './useDoseSchedule';
import { useLastTakenDose } from './useLastTakenDose';

function LastDoseText({ schedule }: { schedule: DoseSchedule }) {
  const { log } = useLastTakenDose(schedule);
  if (!log) return null;
  return (
    <AppText variant="caption" tone="muted">
      Last dose logged at {formatEventTime(log.takenAt, log.offsetMinutes, schedule.today)}
    </AppText>
  );
}

function NextDoseContent({ events }: { events: DiaryEvents }) {
  const schedule = useDoseSchedule(events);
  const featured = findFeaturedRound(schedule.rounds, schedule.now);
  if (featured) {
    return (
      <RoundCard
        title={featured.kind === 'logged' ? 'Logged for' : 'Next dose'}
        round={featured.round}
        takenAt={schedule.now}
        today={schedule.today}
      >
        {featured.kind === 'upcoming' ? (
          <LastDoseText schedule={schedule} />
        ) : (
          <RoundFooter featured={featured} schedule={schedule} />
        )}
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
