import { formatLoggedDose } from '../../domain/labels';
import type { DoseLog } from '../../domain/records/events';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import type { DoseQuestion } from './useDoseLogger';

interface DoseQuestionBodyProps {
  question: DoseQuestion;
  doseLogs: readonly DoseLog[];
}

export function DoseQuestionBody({
  question: { refusal, onRetry, onCancel },
  doseLogs,
}: DoseQuestionBodyProps) {
  if (refusal.code !== 'duplicate') {
    return (
      <>
        <Notice kind="error" text={refusal.message} />
        {refusal.code === 'storage-failure' && (
          <ActionButton variant="primary" label="Try again" onPress={onRetry} />
        )}
        <ActionButton label="Go back" onPress={onCancel} />
      </>
    );
  }

  const log = doseLogs.find(({ id }) => id === refusal.conflict?.id);
  return (
    <>
      {log && <AppText>{formatLoggedDose(log)}</AppText>}
      <ActionButton variant="primary" label="No, don’t log it" onPress={onCancel} />
      <ActionButton label="Log again" onPress={onRetry} />
    </>
  );
}
