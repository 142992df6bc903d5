import { useState } from 'react';

import { getOpenPeriodStage } from '../../domain/off/openPeriod';
import type { OffPeriod } from '../../domain/records/events';
import { formatEventTime } from '../../domain/time/eventTime';
import { useDiary } from '../../hooks/useDiary';
import { useNow, useToday } from '../../hooks/useNow';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { ConfirmedButton } from '../common/ConfirmedButton';
import { EndOffSheet } from './EndOffSheet';
import { useDiscardOffPeriod } from './useDiscardOffPeriod';

function ForgottenOffPrompt({ period }: { period: OffPeriod }) {
  const discardOffPeriod = useDiscardOffPeriod(period);
  const [isSettingEnd, setIsSettingEnd] = useState(false);
  const start = formatEventTime(period.startAt, period.offsetMinutes, useToday());
  return (
    <Card title="Did you forget to end this?">
      <AppText>An off period began at {start}. It is not counted until it has an end.</AppText>
      <Columns>
        <ActionButton
          variant="primary"
          label="Set end time"
          onPress={() => setIsSettingEnd(true)}
        />
        <ConfirmedButton
          isDestructive
          label="Discard"
          question="Discard this off period?"
          message="It will be removed from your diary."
          confirmLabel="Discard it"
          onConfirm={discardOffPeriod}
        />
      </Columns>
      {isSettingEnd && <EndOffSheet period={period} onClose={() => setIsSettingEnd(false)} />}
    </Card>
  );
}

/** A card rather than a dialog, so that it never covers the emergency button. */
export function ForgottenOffCard() {
  const period = useDiary((state) => state.openOffPeriods[0]);
  const now = useNow();
  if (!period || getOpenPeriodStage(period, now) !== 'forgotten') return null;
  return <ForgottenOffPrompt key={period.id} period={period} />;
}
