import type { DoseLog, Symptom, SymptomType } from './records/events';
import type { Medication, MedicationForm } from './records/medication';
import { isolateDirection } from './textDirection';

interface Dose {
  medication: Pick<Medication, 'name' | 'strength' | 'form'>;
  amount: number;
}

export const MEDICAL_NOTICE =
  'Daytide is not a medical device. It keeps a record of what you enter and gives no medical advice. Ask your doctor about your treatment.';

export const SYMPTOM_LABELS: Record<SymptomType, string> = {
  tremor: 'Tremor',
  stiffness: 'Stiffness',
  slowness: 'Slowness',
  dyskinesia: 'Dyskinesia',
  freezing: 'Freezing',
  falls: 'Fall',
  pain: 'Pain',
  cramp: 'Cramp (dystonia)',
  dizziness: 'Dizziness',
  swallowing: 'Swallowing',
  sleep: 'Sleep',
  mood: 'Mood',
  other: 'Other',
};

export const MEDICATION_FORM_LABELS: Record<MedicationForm, string> = {
  tablet: 'Tablet',
  capsule: 'Capsule',
  patch: 'Patch',
  liquid: 'Liquid',
  injection: 'Injection',
  other: 'Other',
};

// The unit of a liquid or an injection (ml, drops, mg) is unknown, so those amounts have none.
const COUNTED_UNITS: Partial<Record<MedicationForm, [singular: string, plural: string]>> = {
  tablet: ['tablet', 'tablets'],
  capsule: ['capsule', 'capsules'],
  patch: ['patch', 'patches'],
};

const FRACTION_GLYPHS: Partial<Record<number, string>> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** Formats an amount as "2", "1½" or "0.3". */
export function formatAmount(amount: number): string {
  const glyph = FRACTION_GLYPHS[amount % 1];
  if (!glyph) return String(amount);
  return amount < 1 ? glyph : `${Math.floor(amount)}${glyph}`;
}

/** Formats an amount with its unit: "1½ tablets", or "amount 2.5" where the unit is unknown. */
export function formatDoseAmount(amount: number, form: MedicationForm): string {
  const units = COUNTED_UNITS[form];
  if (!units) return `amount ${amount}`;
  return bindNumbersToUnits(`${formatAmount(amount)} ${amount > 1 ? units[1] : units[0]}`);
}

/**
 * Stops a line from breaking inside "1 mg", where the number alone could be read as a tablet count.
 * A zero-width space lets "100 mg/25 mg" break after the slash instead of inside a number.
 */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/(\p{N}) +(?=[\p{L}%])/gu, '$1\u00A0').replace(/\p{L}\/(?=\d)/gu, '$&\u200B');
}

/** Returns the name and strength as typed, for data files. */
export function joinMedicationName(name: string, strength: string | null): string {
  return strength ? `${name} ${strength}` : name;
}

/** Returns the name and strength for the screen and for print. */
export function formatMedicationName(name: string, strength: string | null): string {
  const formatPart = (text: string) => isolateDirection(bindNumbersToUnits(text));
  return joinMedicationName(formatPart(name), strength && formatPart(strength));
}

/** Formats a dose as "Levodopa 100 mg, 1½ tablets". */
export function formatDose({ medication: { name, strength, form }, amount }: Dose): string {
  return `${formatMedicationName(name, strength)}, ${formatDoseAmount(amount, form)}`;
}

/** As `formatDose`, with the medication as it was when `log` was made. */
export function formatLoggedDose(log: DoseLog): string {
  const { medicationName: name, medicationStrength: strength, medicationForm: form, amount } = log;
  return formatDose({ medication: { name, strength, form }, amount });
}

export function formatSymptomName({
  type,
  otherText,
}: Pick<Symptom, 'type' | 'otherText'>): string {
  return type === 'other' && otherText ? otherText : SYMPTOM_LABELS[type];
}

/** Formats a count with its noun: "1 dose", "3 doses". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
