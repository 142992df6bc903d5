import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { OffSegment } from '../../domain/off/offTime';
import type { DoseLog } from '../../domain/records/events';
import { getMinuteOfDay, MINUTES_PER_DAY } from '../../domain/time/calendar';
import { AppText } from '../common/AppText';

const AXIS_TIMES = ['06:00', '12:00', '18:00'];
const DOSE_MARK_SIZE = 10;

interface DayStripProps {
  offSegments: readonly OffSegment[];
  doseLogs: readonly DoseLog[];
}

function toDayPercentage(minutes: number) {
  return `${(minutes / MINUTES_PER_DAY) * 100}%` as const;
}

const StripLabels = memo(function StripLabels() {
  const { palette } = useTheme();
  return (
    <>
      <View style={styles.axis}>
        {AXIS_TIMES.map((time) => (
          <AppText
            key={time}
            variant="caption"
            tone="muted"
            maxScale={1.3}
            centered
            style={styles.axisLabel}
          >
            {time}
          </AppText>
        ))}
      </View>
      <View style={styles.legend}>
        <View style={[styles.offSwatch, { backgroundColor: palette.off }]} />
        <AppText variant="caption" tone="muted" style={styles.legendLabel}>
          Off
        </AppText>
        <View style={[styles.doseMark, { backgroundColor: palette.gold }]} />
        <AppText variant="caption" tone="muted">
          Dose
        </AppText>
      </View>
    </>
  );
});

/** One day from midnight to midnight. The timeline below it is its text alternative. */
export function DayStrip({ offSegments, doseLogs }: DayStripProps) {
  const { palette } = useTheme();
  const takenLogs = doseLogs.filter((log) => log.status === 'taken');
  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.doseTrack}>
        {takenLogs.map(({ id, takenAt, offsetMinutes }) => (
          <View
            key={id}
            style={[
              styles.doseMark,
              styles.positionedMark,
              {
                backgroundColor: palette.gold,
                left: toDayPercentage(getMinuteOfDay(takenAt, offsetMinutes)),
              },
            ]}
          />
        ))}
      </View>
      <View style={[styles.offTrack, { backgroundColor: palette.divider }]}>
        {AXIS_TIMES.map((time) => (
          <View key={time} style={[styles.gridLine, { backgroundColor: palette.card }]} />
        ))}
        {offSegments.map(({ startMinute, endMinute }, index) => (
          <View
            key={index}
            style={[
              styles.offBand,
              {
                backgroundColor: palette.off,
                left: toDayPercentage(startMinute),
                width: toDayPercentage(endMinute - startMinute),
              },
            ]}
          />
        ))}
      </View>
      <StripLabels />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACE.xs },
  doseTrack: { height: DOSE_MARK_SIZE },
  doseMark: { width: DOSE_MARK_SIZE, height: DOSE_MARK_SIZE, borderRadius: DOSE_MARK_SIZE / 2 },
  positionedMark: { position: 'absolute', marginLeft: -DOSE_MARK_SIZE / 2 },
  offTrack: {
    height: 24,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderRadius: 6,
    overflow: 'hidden',
  },
  gridLine: { width: 2 },
  offBand: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
  axis: { flexDirection: 'row', justifyContent: 'center' },
  axisLabel: { width: '25%' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  legendLabel: { marginRight: SPACE.sm },
  offSwatch: { width: 18, height: DOSE_MARK_SIZE },
});
