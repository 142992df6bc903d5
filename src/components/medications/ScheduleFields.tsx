import { useFieldArray, useWatch, type Control } from 'react-hook-form';

import { usePlatform } from '../../contexts/PlatformContext';
import { sortByTime, type DoseDraft, type MedicationDraft } from '../../domain/medications/draft';
import type { ClockTime } from '../../domain/time/calendar';
import { SwitchRow } from '../common/SwitchRow';
import { FormAmountField } from './FormAmountField';
import { TimesField } from './TimesField';

interface ScheduleFieldsProps {
  control: Control<MedicationDraft>;
}

/** The usual amount, the daily times and, optionally, an amount for each time. */
export function ScheduleFields({ control }: ScheduleFieldsProps) {
  const { feedback } = usePlatform();
  const { fields, replace } = useFieldArray({ control, name: 'doses' });
  const [form, doseAmount, doses] = useWatch({ control, name: ['form', 'doseAmount', 'doses'] });
  const hasOwnAmounts = doses.some((dose) => dose.amount !== null);
  const setDoses = (nextDoses: DoseDraft[]) => replace(sortByTime(nextDoses));

  function addTime(time: ClockTime) {
    setDoses([...doses, { time, amount: hasOwnAmounts ? doseAmount : null }]);
    feedback.announce(`${time} added`);
  }

  return (
    <>
      <FormAmountField
        control={control}
        name="doseAmount"
        label="Usual amount"
        dosageForm={form}
        extraHint={hasOwnAmounts ? 'Only for doses outside the times below.' : undefined}
      />
      <TimesField
        times={doses.map((dose) => dose.time)}
        onAdd={addTime}
        onReplace={(previousTime, time) =>
          setDoses(doses.map((dose) => (dose.time === previousTime ? { ...dose, time } : dose)))
        }
        onRemove={(time) => setDoses(doses.filter((dose) => dose.time !== time))}
      />
      {(doses.length > 1 || hasOwnAmounts) && (
        <SwitchRow
          label="Amount differs by time"
          value={hasOwnAmounts}
          onChange={(isOn) =>
            setDoses(doses.map(({ time }) => ({ time, amount: isOn ? doseAmount : null })))
          }
        />
      )}
      {fields.map(
        ({ id, time, amount }, index) =>
          amount !== null && (
            <FormAmountField
              key={id}
              control={control}
              name={`doses.${index}.amount`}
              label={`Amount at ${time}`}
              dosageForm={form}
            />
          ),
      )}
    </>
  );
}
