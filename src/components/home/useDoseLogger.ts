import { useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import type { Refusal, Result } from '../../domain/refusal';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import type { LogReceipt } from '../../services/commands/logReceipt';

type DoseCommand = (allowDuplicate: boolean) => Promise<Result<LogReceipt>>;

export interface DuplicateQuestion {
  refusal: Refusal;
  confirm: () => Promise<void>;
  cancel: () => void;
}

interface DoseLogger {
  submitCommand: (command: DoseCommand) => Promise<void>;
  duplicateQuestion: DuplicateQuestion | null;
}

/** Runs a dose command and shows its result. A duplicate is held until the user answers. */
export function useDoseLogger(onFinish?: () => void): DoseLogger {
  const { feedback } = usePlatform();
  const showResult = useLogFeedback();
  const [duplicateQuestion, setDuplicateQuestion] = useState<DuplicateQuestion | null>(null);

  async function runCommand(command: DoseCommand, allowDuplicate: boolean) {
    const result = await command(allowDuplicate);
    if (!result.ok && result.refusal.code === 'duplicate') {
      feedback.announce(result.refusal.message);
      setDuplicateQuestion({
        refusal: result.refusal,
        confirm: () => runCommand(command, true),
        cancel: () => setDuplicateQuestion(null),
      });
      return;
    }
    setDuplicateQuestion(null);
    onFinish?.();
    showResult(result);
  }

  return { submitCommand: (command) => runCommand(command, false), duplicateQuestion };
}
