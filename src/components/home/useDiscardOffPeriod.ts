import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import type { OffPeriod } from '../../domain/records/events';
import { deleteEvents } from '../../services/commands/eventCommands';

export function useDiscardOffPeriod(period: OffPeriod): () => Promise<void> {
  const context = useCommandContext();
  const toaster = useToaster();
  return async () => {
    const result = await deleteEvents(context, [{ entity: 'offPeriods', record: period }]);
    if (result.ok) toaster.showSuccess('Off period discarded');
    else toaster.showError(result.refusal.message);
  };
}
