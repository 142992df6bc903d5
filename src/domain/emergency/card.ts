import type { Contact } from '../records/contact';
import type { EmergencyCard } from '../records/emergencyCard';
import type { Medication } from '../records/medication';

export const DIAGNOSIS_STATEMENT = "I have Parkinson's disease";
export const BYSTANDER_NOTE = 'I may freeze, move slowly or be hard to hear. Please give me time.';

/** The text of an empty field. "None" would tell a paramedic that there are no allergies. */
export const NOT_ENTERED = 'Not entered';

/** Shared by the screen, the form and the wallet card. */
export const CARD_LABELS = {
  fullName: 'Full name',
  birthDate: 'Date of birth',
  allergies: 'Allergies',
  implantedDevices: 'Implanted devices',
  swallowingNeeds: 'Swallowing needs',
  doctorInstructions: "My doctor's instructions",
  conditions: 'Other conditions',
  bloodType: 'Blood type',
  hospitalName: 'Regular hospital',
  hospitalPhone: 'Hospital phone',
  doctorName: 'Regular doctor',
  emergencyNumber: 'Local emergency number',
  notes: 'Notes',
  medications: 'Current medications',
  contacts: 'Emergency contacts',
} as const;

export type CardFields = Omit<EmergencyCard, 'id' | 'userId' | 'updatedAt' | 'deleted'>;

/** Everything that both the screen and the wallet card show. */
export interface CardContent {
  card: CardFields;
  /** Active medications only. */
  medications: readonly Medication[];
  /** Emergency contacts only, in the user's order. */
  contacts: readonly Contact[];
}

/** Returns the fields of a card that was never saved. It starts with the account's name. */
export function createInitialCardFields(displayName = ''): CardFields {
  return {
    fullName: displayName,
    birthDate: null,
    conditions: '',
    allergies: '',
    hospitalName: '',
    hospitalPhone: null,
    doctorName: '',
    bloodType: null,
    notes: null,
    emergencyNumber: null,
    implantedDevices: '',
    swallowingNeeds: '',
    doctorInstructions: '',
    speechPhrases: null,
  };
}

export function formatContactName({ name, relation }: Contact): string {
  return relation ? `${name} (${relation})` : name;
}
