import { MedicationList } from '../../src/components/medications/MedicationList';
import { RemindersRow } from '../../src/components/reminders/RemindersRow';

export function MedicationsScreen() {
  return <MedicationList listFooter={<RemindersRow />} />;
}
