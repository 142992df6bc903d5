import { z } from 'zod';

import { dayField, nameField, phoneField, recordFields } from './fields';
import { COUNT_LIMITS, TEXT_LIMITS } from './limits';

export const EMERGENCY_CARD_ID = 'main';

const cardTextField = z.string().max(TEXT_LIMITS.cardText);

/** A local short code such as 112, which has no E.164 form. */
export const emergencyNumberField = z.string().regex(/^\d{2,6}$/);

export const emergencyCardSchema = z.object({
  ...recordFields,
  id: z.literal(EMERGENCY_CARD_ID),
  deleted: z.literal(false),
  fullName: nameField,
  birthDate: dayField.nullable(),
  conditions: cardTextField,
  allergies: cardTextField,
  hospitalName: nameField,
  hospitalPhone: phoneField.nullable(),
  doctorName: nameField,
  bloodType: z.string().max(TEXT_LIMITS.bloodType).nullable(),
  notes: cardTextField.nullable(),
  emergencyNumber: emergencyNumberField.nullable(),
  implantedDevices: cardTextField,
  swallowingNeeds: cardTextField,
  doctorInstructions: cardTextField,
  /** `null` until the user edits the default phrases. */
  speechPhrases: z
    .array(z.string().min(1).max(TEXT_LIMITS.phrase))
    .max(COUNT_LIMITS.speechPhrases)
    .nullable(),
});

export type EmergencyCard = z.infer<typeof emergencyCardSchema>;
