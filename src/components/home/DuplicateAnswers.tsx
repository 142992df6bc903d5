import { formatDoseAmount, formatMedicationName } from '../../domain/labels';
import type { DoseLog } from '../../domain/records/events';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import type { DuplicateQuestion } from './useDoseLogger';

interface DuplicateAnswersProps {
  question: DuplicateQuestion;
  doseLogs: readonly DoseLog[];
}

/** The body of a sheet whose title is the duplicate question. */
export function DuplicateAnswers({ question, doseLogs }: DuplicateAnswersProps) {
  const log = doseLogs.find(({ id }) => id === question.refusal.conflict?.id);
  return (
    <>
      {log && (
        <AppText>
          {formatMedicationName(log.medicationName, log.medicationStrength)},{' '}
          {formatDoseAmount(log.amount, log.medicationForm)}
        </AppText>
      )}
      <ActionButton variant="primary" label="No, don’t log it" onPress={question.cancel} />
      <ActionButton label="Log again" onPress={question.confirm} />
    </>
  );
}
