import { createMemoryDiary } from '../../dev/memory/memoryDiary';
import type { MedicationDraft } from '../../src/domain/medications/draft';
import { addMedication } from '../../src/services/commands/medicationCommands';
import { getReminderService } from '../../src/services/reminders/reminderService';
import { createSimulatedNotifications } from './simulatedNotifications';

/** Opens a diary with `drafts` saved, and the real reminder service on a simulated system. */
export async function openReminderDiary(
  drafts: readonly MedicationDraft[],
  { now = '2026-03-10T05:00', zone = 'Europe/London', pendingLimit = 64, isEnabled = true } = {},
) {
  const { context, account, clock, storage, server } = await createMemoryDiary({ now, zone });
  for (const draft of drafts) await addMedication(context, draft);
  const medicationIds = account.repository.store.getState().medications.map(({ id }) => id);

  const { notifications, advanceTime } = createSimulatedNotifications(clock, pendingLimit);
  const lifecycle = { getVisibility: jest.fn(), subscribe: jest.fn().mockReturnValue(jest.fn()) };
  const platform = { clock, storage, notifications, lifecycle };
  const service = getReminderService(account, platform);
  if (isEnabled) await service.updatePreferences({ isEnabled });

  /** Returns a service with no memory of earlier calls, as after a relaunch. */
  const relaunchService = () => getReminderService({ ...account }, platform);
  return {
    ...platform,
    context,
    account,
    server,
    medicationIds,
    service,
    advanceTime,
    relaunchService,
  };
}
