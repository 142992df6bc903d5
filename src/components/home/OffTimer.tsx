import { useTheme } from '../../contexts/ThemeContext';
import type { Instant } from '../../domain/time/calendar';
import { formatHoursMinutes } from '../../domain/time/format';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/AppText';

const SECOND_MS = 1000;

/** Shows the time since `startAt` as "h:mm:ss". No other component re-renders every second. */
export function OffTimer({ startAt }: { startAt: Instant }) {
  const { palette } = useTheme();
  const seconds = Math.max(0, Math.ceil((useNow(SECOND_MS) - startAt) / SECOND_MS));
  return (
    <AppText variant="title" bold={false} color={palette.onOff} maxScale={1} centered>
      {formatHoursMinutes(Math.floor(seconds / 60))}:{String(seconds % 60).padStart(2, '0')}
    </AppText>
  );
}
