import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { describeIdleOffStatus } from '../../domain/off/dayStatus';
import { listEarlierStarts } from '../../domain/off/openPeriod';
import type { OffPeriod } from '../../domain/records/events';
import { formatEventTime } from '../../domain/time/eventTime';
import { useDiary } from '../../hooks/useDiary';
import { useNow, useToday } from '../../hooks/useNow';
import { useRecentEvents } from '../../hooks/useRecentEvents';
import { AppText } from '../common/AppText';
import { EarlierStartChoices } from './EarlierStartChoices';

/** The largest text scale at which three choices fit side by side on a 320 pt screen. */
const MAX_CHOICE_SCALE = 1.3;
/** The largest text scale at which three lines of status text fit the row. */
const MAX_STATUS_SCALE = 1.55;
/** In the compact layout, the label of the choices takes a line of its own. */
const COMPACT_LABEL_HEIGHT = 38;

function StatusText({ text }: { text: string }) {
  return (
    <View style={styles.status}>
      <AppText tone="off" maxScale={MAX_STATUS_SCALE} centered>
        {text}
      </AppText>
    </View>
  );
}

function RunningStatus({ period }: { period: OffPeriod }) {
  const today = useToday();
  const choices = listEarlierStarts(period, useNow());
  if (choices.some((choice) => choice.isAvailable)) {
    return <EarlierStartChoices choices={choices} maxScale={MAX_CHOICE_SCALE} />;
  }
  const start = formatEventTime(period.startAt, period.offsetMinutes, today);
  return <StatusText text={`Off since ${start}`} />;
}

function IdleStatus() {
  const today = useToday();
  const query = useRecentEvents();
  if (query.status !== 'ready') return null;
  return <StatusText text={describeIdleOffStatus(query.events, today)} />;
}

/** The row below the main buttons. Its height is fixed, so nothing moves when its content changes. */
export function OffStatusRow() {
  const { textScale, isCompact } = useTheme();
  const period = useDiary((state) => state.openOffPeriods[0]);
  const choiceHeight = Math.round(MIN_TARGET_SIZE * Math.min(textScale, MAX_CHOICE_SCALE));
  return (
    <View style={{ height: choiceHeight + (isCompact ? COMPACT_LABEL_HEIGHT : 0) }}>
      {period ? <RunningStatus period={period} /> : <IdleStatus />}
    </View>
  );
}

const styles = StyleSheet.create({ status: { flex: 1, justifyContent: 'center' } });
