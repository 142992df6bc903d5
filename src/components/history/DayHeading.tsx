import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import type { DayKey } from '../../domain/time/calendar';
import { formatHoursMinutes, formatRelativeDay } from '../../domain/time/format';
import { AppText } from '../common/AppText';
import { SectionHeading } from '../common/SectionHeading';

interface DayHeadingProps {
  day: DayKey;
  today: DayKey;
  offMinutes: number;
}

export const DayHeading = memo(function DayHeading({ day, today, offMinutes }: DayHeadingProps) {
  return (
    <View style={styles.heading}>
      <SectionHeading title={formatRelativeDay(day, today)} />
      {offMinutes > 0 && (
        <AppText variant="caption" tone="muted">
          Self-recorded off time{' '}
          <AppText bold tone="off">
            {formatHoursMinutes(offMinutes)}
          </AppText>
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginTop: SPACE.md,
  },
});
