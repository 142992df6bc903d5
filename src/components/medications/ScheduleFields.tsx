import { useFieldArray, useWatch, type Control } from 'react-hook-form';

import { usePlatform } from '../../contexts/PlatformContext';
import { sortByTime, type DoseDraft, type MedicationDraft } from '../../domain/medications/draft';
import type { MedicationForm } from '../../domain/records/medication';
import type { ClockTime } from '../../domain/time/calendar';
import { SwitchRow } from '../common/SwitchRow';
import { FormAmountField } from './FormAmountField';
import { TimesField } from './TimesField';

const AMOUNT_HINTS: Partial<Record<MedicationForm, string>> = {
  tablet: 'Tablets in one dose. Half a tablet is 0.5.',
  capsule: 'Capsules in one dose.',
  patch: 'Patches in one dose.',
};

interface ScheduleFieldsProps {
  control: Control<MedicationDraft>;
}

/** The usual amount, the daily times and, optionally, an amount for each time. */
export function ScheduleFields({ control }: ScheduleFieldsProps) {
  const { feedback } = usePlatform();
  const { fields, replace } = useFieldArray({ control, name: 'doses' });
  const [form, doseAmount, doses] = useWatch({ control, name: ['form', 'doseAmount', 'doses'] });
  const hasOwnAmounts = doses.some((dose) => dose.amount !== null);
  const amountHint = AMOUNT_HINTS[form] ?? 'One dose, in the unit on your prescription.';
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
        hint={hasOwnAmounts ? 'Only for doses outside the times below.' : amountHint}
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
            />
          ),
      )}
    </>
  );
}
