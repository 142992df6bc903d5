import { formatMedicationName } from '../../domain/labels';
import type { MedicationStatus } from '../../domain/medications/status';
import type { Medication } from '../../domain/records/medication';
import { formatDay } from '../../domain/time/format';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RegimenSummary } from './RegimenSummary';

interface MedicationRowProps {
  medication: Medication;
  status: MedicationStatus;
  onPress: () => void;
}

function formatDateNote({ startDate, endDate }: Medication, status: MedicationStatus) {
  if (status === 'upcoming') return `Starts ${formatDay(startDate)}`;
  if (endDate === null) return null;
  return `${status === 'stopped' ? 'Stopped' : 'Until'} ${formatDay(endDate)}`;
}

export function MedicationRow({ medication, status, onPress }: MedicationRowProps) {
  const dateNote = formatDateNote(medication, status);
  const title = formatMedicationName(medication.name, medication.strength);
  if (status === 'stopped') return <ListRow title={title} detail={dateNote} onPress={onPress} />;

  return (
    <ListRow title={title} onPress={onPress}>
      <RegimenSummary medication={medication} />
      {dateNote !== null && (
        <AppText variant="caption" tone="gold" bold>
          {dateNote}
        </AppText>
      )}
    </ListRow>
  );
}
