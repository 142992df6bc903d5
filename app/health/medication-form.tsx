import { MedicationEditor } from '../../src/components/medications/MedicationEditor';
import { useReminderService } from '../../src/components/reminders/useReminderService';
import type { Medication } from '../../src/domain/records/medication';
import { useDiary } from '../../src/hooks/useDiary';
import type { ScreenProps } from '../../src/types/navigation';

export function MedicationFormScreen({ route }: ScreenProps<'MedicationForm'>) {
  const reminders = useReminderService();
  const medication = useDiary((state) =>
    state.medications.find(({ id }) => id === route.params.medicationId),
  );

  function offerReminders({ scheduledTimes }: Medication) {
    if (scheduledTimes.length > 0) void reminders.offerReminders();
  }

  return <MedicationEditor medication={medication} onSaved={offerReminders} />;
}
