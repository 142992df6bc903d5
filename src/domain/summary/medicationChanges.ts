import { formatAmount } from '../labels';
import { getRevisionDay, listCourses } from '../medications/courses';
import { listRegimenDoses } from '../medications/regimen';
import type { Medication, Regimen, ScheduleRevision } from '../records/medication';
import type { DayKey, DayRange } from '../time/calendar';
import { getStrengthOnDay } from './strengthOnDay';

export interface MedicationChange {
  day: DayKey;
  name: string;
  /** `null` unless another medication has the same name. */
  strength: string | null;
  kind: 'added' | 'started' | 'changed' | 'stopped' | 'restarted';
  /** What differs, for the kind `changed`. */
  differences: string[];
}

function getAmountsByTime(regimen: Regimen): Map<string, string> {
  return new Map(listRegimenDoses(regimen).map(({ time, amount }) => [time, formatAmount(amount)]));
}

function listDifferences(before: Regimen, after: Regimen): string[] {
  const oldAmounts = getAmountsByTime(before);
  const newAmounts = getAmountsByTime(after);
  const differences: string[] = [];

  if (before.strength !== after.strength) {
    differences.push(
      `strength ${after.strength ?? 'not entered'} (was ${before.strength ?? 'not entered'})`,
    );
  }
  if (newAmounts.size === 0 && before.doseAmount !== after.doseAmount) {
    differences.push(
      `amount ${formatAmount(after.doseAmount)} (was ${formatAmount(before.doseAmount)})`,
    );
  }
  for (const [time, amount] of newAmounts) {
    const oldAmount = oldAmounts.get(time) ?? amount;
    if (oldAmount !== amount) differences.push(`${amount} at ${time} (was ${oldAmount})`);
  }

  const formatDoses = (doses: [string, string][]) =>
    doses.map(([time, amount]) => `${amount} at ${time}`).join(', ');
  const addedDoses = [...newAmounts].filter(([time]) => !oldAmounts.has(time));
  const removedDoses = [...oldAmounts].filter(([time]) => !newAmounts.has(time));
  if (addedDoses.length > 0) differences.push(`added ${formatDoses(addedDoses)}`);
  if (removedDoses.length > 0) differences.push(`removed ${formatDoses(removedDoses)}`);
  return differences;
}

function hasDuplicateName({ id, name }: Medication, medications: readonly Medication[]): boolean {
  return medications.some(
    (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
}

function listChanges(medication: Medication, includesStrength: boolean): MedicationChange[] {
  const changes: MedicationChange[] = [];
  function addChange(day: DayKey, kind: MedicationChange['kind'], differences: string[] = []) {
    const strength = includesStrength ? getStrengthOnDay(medication, day) : null;
    changes.push({ day, name: medication.name, strength, kind, differences });
  }

  let previous: ScheduleRevision | undefined;
  for (const { revisions, startDate, endDate } of listCourses(medication)) {
    let hasStarted = false;
    for (const revision of revisions) {
      const editDay = getRevisionDay(revision);
      const day = revision.kind === 'entered' || editDay < startDate ? startDate : editDay;
      if (revision.kind === 'stopped' || (endDate !== null && day > endDate)) continue;

      // The start date defaults to the day of entry, so that day may not be the start of treatment.
      if (revision.kind === 'entered') addChange(day, day === editDay ? 'added' : 'started');
      if (revision.kind === 'resumed') addChange(day, previous ? 'restarted' : 'started');

      const isInUse = revision.kind === 'resumed' || editDay >= startDate;
      const differences = previous && isInUse ? listDifferences(previous, revision) : [];
      if (differences.length > 0) addChange(day, 'changed', differences);
      previous = revision;
      hasStarted = true;
    }
    if (hasStarted && endDate !== null) addChange(endDate, 'stopped');
  }
  return changes;
}

/** Lists the changes dated within `range`, in ascending order. */
export function listMedicationChanges(
  medications: readonly Medication[],
  range: DayRange,
): MedicationChange[] {
  return medications
    .flatMap((medication) => listChanges(medication, hasDuplicateName(medication, medications)))
    .filter(({ day }) => day >= range.from && day <= range.to)
    .sort((first, second) => Date.parse(first.day) - Date.parse(second.day));
}
