import { z } from 'zod';

import { getAccountPrefix } from '../../data/valueStore';
import type { KeyValueStore } from '../../types/storage';

const preferencesSchema = z.object({
  isEnabled: z.boolean(),
  showsNames: z.boolean(),
  /** True once the user has accepted or declined reminders, so they are not offered again. */
  hasChosen: z.boolean(),
});

/** Stored per device, under the account's key prefix, so that sign-out erases them. */
export type ReminderPreferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  isEnabled: false,
  showsNames: false,
  hasChosen: false,
};

function getStorageKey(userId: string): string {
  return `${getAccountPrefix(userId)}reminders`;
}

/** Rejects if the value cannot be read: the defaults would cancel the user's reminders. */
export async function loadReminderPreferences(
  storage: KeyValueStore,
  userId: string,
): Promise<ReminderPreferences> {
  const [text] = await storage.getMany([getStorageKey(userId)]);
  return text ? preferencesSchema.parse(JSON.parse(text)) : DEFAULT_REMINDER_PREFERENCES;
}

export function saveReminderPreferences(
  storage: KeyValueStore,
  userId: string,
  preferences: ReminderPreferences,
): Promise<void> {
  return storage.setMany([[getStorageKey(userId), JSON.stringify(preferences)]]);
}
