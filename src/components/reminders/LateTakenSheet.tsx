import { usePlatform } from '../../contexts/PlatformContext';
import type { Round } from '../../domain/adherence/rounds';
import { formatDose } from '../../domain/labels';
import { formatRoundTitle } from '../../domain/reminders/content';
import type { Instant } from '../../domain/time/calendar';
import { formatEventTime } from '../../domain/time/eventTime';
import { useToday } from '../../hooks/useNow';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';

interface LateTakenSheetProps {
  round: Round;
  onLog: (takenAt: Instant) => Promise<void>;
  onClose: () => void;
}

/** Asks for the time of a round whose reminder was answered too late to infer it. */
export function LateTakenSheet({ round, onLog, onClose }: LateTakenSheetProps) {
  const { clock } = usePlatform();
  const today = useToday();
  const isRoundPast = round.at <= clock.now();
  const roundTime = formatEventTime(round.at, clock.getOffsetMinutes(round.at), today);
  return (
    <Sheet title="When did you take it?" onClose={onClose}>
      <Card>
        <AppText variant="label">{formatRoundTitle(round.time)}</AppText>
        {round.pendingDoses.map((dose) => (
          <AppText key={dose.medication.id} tone="muted">
            {formatDose(dose)}
          </AppText>
        ))}
      </Card>
      {isRoundPast && <ActionButton label={`At ${roundTime}`} onPress={() => onLog(round.at)} />}
      <ActionButton label="Just now" onPress={() => onLog(clock.now())} />
      <ActionButton label="Do not log it" onPress={onClose} />
      <AppText variant="caption" tone="muted" centered>
        For another time, use Took dose on Home.
      </AppText>
    </Sheet>
  );
}
