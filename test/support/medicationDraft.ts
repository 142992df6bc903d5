import { createEmptyDraft, type MedicationDraft } from '../../src/domain/medications/draft';

/** Builds a valid draft with the usual amount at each of `times`. */
export function buildMedicationDraft(
  times: readonly string[],
  fields: Partial<MedicationDraft> = {},
): MedicationDraft {
  const doses = times.map((time) => ({ time, amount: null }));
  return { ...createEmptyDraft('2026-01-01'), name: 'Levodopa', doses, ...fields };
}
