import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import type { ScheduledDose } from '../../domain/adherence/scheduledDoses';
import { listSkippableDoses, type PlannedDose } from '../../domain/doses/planDose';
import { stepAmount } from '../../domain/input/amount';
import { formatAmount, formatDoseAmount } from '../../domain/labels';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { formatRoundTime } from './roundText';
import type { DoseSchedule } from './useDoseSchedule';

interface DoseOptionsProps {
  dose: PlannedDose;
  schedule: DoseSchedule;
  onLog: (amount: number) => unknown;
  onSkip: (dose: ScheduledDose) => unknown;
}

/** Logs one medication with another amount, or marks one of its scheduled doses as skipped. */
export function DoseOptions({ dose, schedule, onLog, onSkip }: DoseOptionsProps) {
  const { feedback } = usePlatform();
  const [amount, setAmount] = useState(dose.amount);
  const { form } = dose.medication;
  const skippableDoses = listSkippableDoses(dose, schedule.rounds, schedule.now, schedule.today);

  function changeAmount(direction: 1 | -1) {
    const nextAmount = stepAmount(amount, direction);
    setAmount(nextAmount);
    feedback.announce(formatDoseAmount(nextAmount, form));
  }

  return (
    <>
      <Field label="Amount taken">
        <View style={styles.stepper}>
          {/* `outlined` has the full repeat window: a tremor must never change a dose amount. */}
          <IconButton
            variant="outlined"
            icon="remove"
            label="Smaller amount"
            onPress={() => changeAmount(-1)}
            style={styles.step}
          />
          <AppText variant="display" maxScale={1} centered style={styles.amount}>
            {formatAmount(amount)}
          </AppText>
          <IconButton
            variant="outlined"
            icon="add"
            label="Larger amount"
            onPress={() => changeAmount(1)}
            style={styles.step}
          />
        </View>
      </Field>
      <ActionButton
        variant="primary"
        label={`Log ${formatDoseAmount(amount, form)}`}
        onPress={() => onLog(amount)}
      />
      {skippableDoses.length > 0 && (
        <View style={styles.skipped}>
          <Field label="Did not take it?">
            {skippableDoses.map((skippable) => (
              <ActionButton
                key={skippable.at}
                icon="remove-circle-outline"
                label={`Skipped ${formatRoundTime(skippable, schedule.today)}`}
                onPress={() => onSkip(skippable)}
              />
            ))}
          </Field>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  step: { width: 80, height: 72 },
  amount: { flex: 1 },
  skipped: { marginTop: SPACE.md },
});
