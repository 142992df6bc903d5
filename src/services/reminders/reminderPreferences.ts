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

function getPreferencesKey(userId: string): string {
  return `${getAccountPrefix(userId)}reminders`;
}

function getNewPhoneKey(userId: string): string {
  return `${getAccountPrefix(userId)}reminders-new-phone`;
}

/** Rejects if the values cannot be read: the defaults would cancel the user's reminders. */
export async function loadReminderValues(storage: KeyValueStore, userId: string) {
  const [text, newPhoneText] = await storage.getMany([
    getPreferencesKey(userId),
    getNewPhoneKey(userId),
  ]);
  return {
    preferences: text ? preferencesSchema.parse(JSON.parse(text)) : DEFAULT_REMINDER_PREFERENCES,
    isNewPhone: newPhoneText === 'true',
  };
}

export function saveNewPhoneFlag(storage: KeyValueStore, userId: string): Promise<void> {
  return storage.setMany([[getNewPhoneKey(userId), 'true']]);
}

export function saveReminderPreferences(
  storage: KeyValueStore,
  userId: string,
  preferences: ReminderPreferences,
): Promise<void> {
  return storage.setMany([[getPreferencesKey(userId), JSON.stringify(preferences)]]);
}
