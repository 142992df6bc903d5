import { useAccount } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { getReminderService, type ReminderService } from '../../services/reminders/reminderService';

export function useReminderService(): ReminderService {
  return getReminderService(useAccount(), usePlatform());
}
