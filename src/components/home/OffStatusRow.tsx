import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { useCommandContext } from '../../contexts/AccountContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatLastOffEnd, getTodayOffStatus } from '../../domain/off/dayStatus';
import { listEarlierStarts } from '../../domain/off/openPeriod';
import type { OffPeriod } from '../../domain/records/events';
import { toEpochDay } from '../../domain/time/calendar';
import { formatEventTime } from '../../domain/time/eventTime';
import { useDiary } from '../../hooks/useDiary';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { useNow, useToday } from '../../hooks/useNow';
import { useRecentEvents } from '../../hooks/useRecentEvents';
import { logNoOffDay } from '../../services/commands/noOffDayCommands';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { EarlierStartChoices } from './EarlierStartChoices';

/** The largest text scale at which three choices fit side by side on a 320 pt screen. */
const MAX_TEXT_SCALE = 1.5;
/** In the compact layout, the label of the choices takes a line of its own. */
const COMPACT_LABEL_HEIGHT = 42;

function StatusText({ text }: { text: string }) {
  const { palette } = useTheme();
  return (
    <View style={[styles.status, { backgroundColor: palette.raised }]}>
      <AppText maxScale={MAX_TEXT_SCALE} centered>
        {text}
      </AppText>
    </View>
  );
}

function RunningStatus({ period }: { period: OffPeriod }) {
  const today = useToday();
  const choices = listEarlierStarts(period, useNow());
  if (choices.some((choice) => choice.isAvailable)) {
    return <EarlierStartChoices choices={choices} maxScale={MAX_TEXT_SCALE} />;
  }
  const start = formatEventTime(period.startAt, period.offsetMinutes, today);
  return <StatusText text={`Off since ${start}`} />;
}

function IdleStatus() {
  const context = useCommandContext();
  const showResult = useLogFeedback();
  const today = useToday();
  const query = useRecentEvents();
  if (query.status !== 'ready') return null;

  switch (getTodayOffStatus(query.events, [], toEpochDay(today))) {
    case 'has-off-time':
      return <StatusText text={formatLastOffEnd(query.events.offPeriods, today)} />;
    case 'no-off-time':
      return <StatusText text="You logged no off time today" />;
    case 'not-stated':
      return (
        <ActionButton
          icon="sunny-outline"
          label="No off time today"
          onPress={() => logNoOffDay(context).then(showResult)}
          style={styles.fill}
        />
      );
  }
}

/** The row below the main buttons. Its height is fixed, so nothing moves when its content changes. */
export function OffStatusRow() {
  const { textScale, isCompact } = useTheme();
  const period = useDiary((state) => state.openOffPeriods[0]);
  const choiceHeight = Math.round(MIN_TARGET_SIZE * Math.min(textScale, MAX_TEXT_SCALE));
  return (
    <View style={{ height: choiceHeight + (isCompact ? COMPACT_LABEL_HEIGHT : 0) }}>
      {period ? <RunningStatus period={period} /> : <IdleStatus />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
});
