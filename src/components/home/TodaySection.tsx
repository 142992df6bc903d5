import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { selectDayDiary } from '../../domain/dayDiary';
import { collectOverlappingIds } from '../../domain/off/overlap';
import type { DiaryEvents } from '../../domain/records/events';
import type { DayKey } from '../../domain/time/calendar';
import { formatDay, formatDuration, formatHoursMinutes } from '../../domain/time/format';
import { listTimelineEntries } from '../../domain/timeline';
import { useToday } from '../../hooks/useNow';
import { useRecentEvents } from '../../hooks/useRecentEvents';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EventRow } from '../common/EventRow';
import { QueryStatus } from '../common/QueryStatus';
import { SectionHeading } from '../common/SectionHeading';
import { DayStrip } from './DayStrip';

interface TodayDiaryProps {
  recentEvents: DiaryEvents;
  today: DayKey;
}

function TodayDiary({ recentEvents, today }: TodayDiaryProps) {
  const { isCompact } = useTheme();
  const { events, offSegments, offMinutes } = selectDayDiary(recentEvents, today);
  const entries = listTimelineEntries(events);
  const overlappingIds = collectOverlappingIds(events.offPeriods);

  return (
    <View testID="today" style={styles.section}>
      <View style={!isCompact && styles.row}>
        <SectionHeading title="Today" />
        <AppText tone="muted">{formatDay(today, 'weekday')}</AppText>
      </View>
      <Card>
        <View
          accessible
          role="group"
          aria-label={`Off time today: ${formatDuration(offMinutes)}. Self-recorded`}
          style={!isCompact && styles.row}
        >
          <View style={styles.totalLabel}>
            <AppText variant="label">Off time</AppText>
            <AppText variant="caption" tone="muted">
              Self-recorded
            </AppText>
          </View>
          <AppText testID="today-off-total" variant="display" tone="off" style={styles.total}>
            {formatHoursMinutes(offMinutes)}
          </AppText>
        </View>
        <DayStrip offSegments={offSegments} doseLogs={events.doseLogs} />
      </Card>
      {entries.length === 0 && (
        <AppText tone="muted" centered>
          Nothing logged yet today.
        </AppText>
      )}
      {entries.map((entry) => (
        <EventRow
          key={entry.record.id}
          entry={entry}
          isOverlapping={overlappingIds.has(entry.record.id)}
        />
      ))}
    </View>
  );
}

/** Today's off total and timeline. */
export function TodaySection() {
  const today = useToday();
  const query = useRecentEvents();
  if (query.status !== 'ready') return <QueryStatus query={query} />;
  return <TodayDiary recentEvents={query.events} today={today} />;
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  totalLabel: { flexShrink: 1 },
  total: { flexShrink: 0 },
});
