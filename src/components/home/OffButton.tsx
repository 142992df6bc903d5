import { useState } from 'react';

import { useCommandContext } from '../../contexts/AccountContext';
import { getOpenPeriodStage } from '../../domain/off/openPeriod';
import { getClockTime } from '../../domain/time/calendar';
import { useDiary } from '../../hooks/useDiary';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { endOffPeriod, startOffPeriod } from '../../services/commands/offCommands';
import { EndOffSheet } from './EndOffSheet';
import { MainButton } from './MainButton';
import { OffTimer } from './OffTimer';

export function OffButton() {
  const context = useCommandContext();
  const showResult = useLogFeedback();
  const period = useDiary((state) => state.openOffPeriods[0]);
  // An id rather than a flag, so the sheet closes for good if another device ends the period.
  const [endingPeriodId, setEndingPeriodId] = useState<string | null>(null);

  async function toggleOffPeriod() {
    if (!period) {
      showResult(await startOffPeriod(context));
    } else if (getOpenPeriodStage(period, context.clock.now()) === 'running') {
      showResult(await endOffPeriod(context));
    } else {
      setEndingPeriodId(period.id);
    }
  }

  // Both states are one control, so the tap filter treats a repeat anywhere on it as a tremor.
  return (
    <>
      <MainButton
        variant={period ? 'off-running' : 'off-idle'}
        label={period ? 'Off ended' : 'Off started'}
        hint={period && `Off since ${getClockTime(period.startAt, period.offsetMinutes)}`}
        icon={period ? undefined : 'hourglass-outline'}
        onPress={toggleOffPeriod}
      >
        {period && <OffTimer startAt={period.startAt} />}
      </MainButton>
      {period?.id === endingPeriodId && (
        <EndOffSheet period={period} onClose={() => setEndingPeriodId(null)} />
      )}
    </>
  );
}
