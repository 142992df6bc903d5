import { useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import type { Refusal, Result } from '../../domain/refusal';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import type { LogReceipt } from '../../services/commands/logReceipt';

type DoseCommand = (allowDuplicate: boolean) => Promise<Result<LogReceipt>>;

/** A refused command that waits for the user's answer. */
export interface DoseQuestion {
  title: string;
  refusal: Refusal;
  onRetry: () => Promise<void>;
  onCancel: () => void;
}

interface DoseLogger {
  submitCommand: (command: DoseCommand) => Promise<void>;
  question: DoseQuestion | null;
}

/** Runs a dose command. A refusal becomes a question, so the chosen time and amount are kept. */
export function useDoseLogger(onLogged?: () => void): DoseLogger {
  const { feedback } = usePlatform();
  const showResult = useLogFeedback();
  const [question, setQuestion] = useState<DoseQuestion | null>(null);

  async function runCommand(command: DoseCommand, allowDuplicate: boolean) {
    const result = await command(allowDuplicate);
    if (result.ok) {
      setQuestion(null);
      onLogged?.();
      showResult(result);
      return;
    }

    const { refusal } = result;
    const isDuplicate = refusal.code === 'duplicate';
    feedback.vibrate('error');
    feedback.announce(refusal.message);
    setQuestion({
      title: isDuplicate ? refusal.message : 'Not logged',
      refusal,
      onRetry: () => runCommand(command, allowDuplicate || isDuplicate),
      onCancel: () => setQuestion(null),
    });
  }

  return { submitCommand: (command) => runCommand(command, false), question };
}
