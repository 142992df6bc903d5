import type { Medication } from '../records/medication';

/** The medications whose doses count in dose timing. */
export interface TimingSelection {
  available: readonly Medication[];
  selected: readonly Medication[];
  isDefault: boolean;
}

function isSelectedByDefault({ form }: Medication): boolean {
  return form !== 'patch';
}

/** `storedIds` is the profile's `timingMedicationIds`. */
export function resolveTimingSelection(
  available: readonly Medication[],
  storedIds: readonly string[] | null,
): TimingSelection {
  const selected = available.filter(
    (medication) => storedIds?.includes(medication.id) ?? isSelectedByDefault(medication),
  );
  return { available, selected, isDefault: storedIds === null };
}

/**
 * Returns the next `timingMedicationIds`. A selection equal to the default is stored as `null`,
 * so that it includes medications that are added later.
 */
export function toggleTimingMedication(
  { available, selected }: TimingSelection,
  medicationId: string,
): string[] | null {
  const isSelected = (medication: Medication) =>
    medication.id === medicationId ? !selected.includes(medication) : selected.includes(medication);
  const isDefault = available.every(
    (medication) => isSelected(medication) === isSelectedByDefault(medication),
  );
  return isDefault ? null : available.filter(isSelected).map(({ id }) => id);
}
