import { z } from 'zod';

import { idField, instantField, nameField, recordFields } from './fields';
import { COUNT_LIMITS, TEXT_SCALE_RANGE } from './limits';

export const themePreferenceField = z.enum(['system', 'light', 'dark']);
export const textScaleField = z.number().min(TEXT_SCALE_RANGE.min).max(TEXT_SCALE_RANGE.max);

/** The document `users/{uid}`. The server creates it with the account; `id` equals `userId`. */
export const profileSchema = z.object({
  ...recordFields,
  deleted: z.literal(false),
  /** The issued account ID as the user sees it, with dashes. */
  accountSubject: idField,
  displayName: nameField,
  createdAt: instantField,
  textScale: textScaleField,
  quickUnlock: z.boolean(),
  theme: themePreferenceField,
  /** ISO 3166 region for reading phone numbers; `null` follows the device. */
  phoneRegion: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  /** Medications counted in dose timing; `null` counts all except patches. */
  timingMedicationIds: z.array(idField).max(COUNT_LIMITS.timingMedications).nullable(),
});

export type ThemePreference = z.infer<typeof themePreferenceField>;
export type Profile = z.infer<typeof profileSchema>;
