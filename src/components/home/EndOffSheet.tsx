import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCommandContext } from '../../contexts/AccountContext';
import { getOpenPeriodStage } from '../../domain/off/openPeriod';
import type { OffPeriod } from '../../domain/records/events';
import { HOUR_MS, MINUTE_MS, type Instant } from '../../domain/time/calendar';
import { formatEventTime, getEventReference } from '../../domain/time/eventTime';
import { formatDuration } from '../../domain/time/format';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { useToday } from '../../hooks/useNow';
import { endOffPeriod } from '../../services/commands/offCommands';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Sheet } from '../common/Sheet';
import { TimeChooser } from './TimeChooser';
import { useDiscardOffPeriod } from './useDiscardOffPeriod';

const QUICK_DURATION_MINUTES = [15, 30, 60, 120];

interface EndOffSheetProps {
  period: OffPeriod;
  onClose: () => void;
}

/** Asks before ending a period that is under a minute old, very long, or ahead of the clock. */
export function EndOffSheet({ period, onClose }: EndOffSheetProps) {
  const navigation = useNavigation();
  const context = useCommandContext();
  const showResult = useLogFeedback();
  const discardOffPeriod = useDiscardOffPeriod(period);
  // Fixed on opening, so the question does not change while it is being read.
  const [stage] = useState(() => getOpenPeriodStage(period, context.clock.now()));
  const start = formatEventTime(period.startAt, period.offsetMinutes, useToday());

  async function endNow() {
    onClose();
    showResult(await endOffPeriod(context));
  }

  async function endAtChosenTime(endAt: Instant) {
    const result = await endOffPeriod(context, endAt);
    if (!result.ok) return result.refusal;
    onClose();
    showResult(result);
    return null;
  }

  function discardPeriod() {
    onClose();
    return discardOffPeriod();
  }

  function editPeriod() {
    onClose();
    navigation.navigate('OffPeriodForm', { event: getEventReference(period) });
  }

  if (stage === 'not-started') {
    return (
      <ConfirmSheet
        title="Check the times"
        message={`This off period starts at ${start}, which is later than your phone’s clock shows.`}
        confirmLabel="Change its times"
        onConfirm={editPeriod}
        onCancel={onClose}
      />
    );
  }
  if (stage === 'just-started') {
    return (
      <Sheet title="End it already?" onClose={onClose}>
        <AppText>This off period began less than a minute ago.</AppText>
        <ActionButton variant="primary" label="Keep it running" onPress={onClose} />
        <ActionButton label="End it now" onPress={endNow} />
        <ActionButton variant="delete" label="Discard it" onPress={discardPeriod} />
      </Sheet>
    );
  }
  return (
    <Sheet title="When did it end?" onClose={onClose}>
      <AppText>This off period began at {start}.</AppText>
      {stage === 'long' && <ActionButton label="Just now" onPress={endNow} />}
      <TimeChooser
        quickChoices={QUICK_DURATION_MINUTES.map((minutes) => ({
          label: `After ${formatDuration(minutes)}`,
          getInstant: () => period.startAt + minutes * MINUTE_MS,
        }))}
        initialValue={period.startAt + HOUR_MS}
        confirmPrefix="End at"
        onChoose={endAtChosenTime}
      />
    </Sheet>
  );
}
