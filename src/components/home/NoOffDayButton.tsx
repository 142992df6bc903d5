import type { StyleProp, ViewStyle } from 'react-native';

import { useCommandContext } from '../../contexts/AccountContext';
import { getTodayOffStatus } from '../../domain/off/dayStatus';
import { toEpochDay } from '../../domain/time/calendar';
import { useDiary } from '../../hooks/useDiary';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { useToday } from '../../hooks/useNow';
import { useRecentEvents } from '../../hooks/useRecentEvents';
import { logNoOffDay } from '../../services/commands/noOffDayCommands';
import { ActionButton } from '../common/ActionButton';

/** Disabled rather than removed once it no longer applies, so that nothing below it moves. */
export function NoOffDayButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const context = useCommandContext();
  const showResult = useLogFeedback();
  const today = useToday();
  const query = useRecentEvents();
  const openPeriods = useDiary((state) => state.openOffPeriods);
  const isAvailable =
    query.status === 'ready' &&
    getTodayOffStatus(query.events, openPeriods, toEpochDay(today)) === 'not-stated';
  return (
    <ActionButton
      label="No off time today"
      disabled={!isAvailable}
      onPress={() => logNoOffDay(context).then(showResult)}
      style={style}
    />
  );
}
