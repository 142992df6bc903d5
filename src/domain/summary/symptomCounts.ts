import { SYMPTOM_TYPES, type Symptom, type SymptomType } from '../records/events';
import { getEpochDay, toEpochDay, type DayRange } from '../time/calendar';

export interface SymptomCount {
  type: SymptomType;
  count: number;
  /** Rounded half up to one decimal place. */
  meanSeverity: number;
  /** The distinct texts of the type `other`, latest first. */
  otherTexts: string[];
}

function summarizeEntries(type: SymptomType, entries: readonly Symptom[]): SymptomCount {
  const severitySum = entries.reduce((sum, { severity }) => sum + severity, 0);
  const texts = type === 'other' ? entries.flatMap(({ otherText }) => otherText ?? []) : [];
  return {
    type,
    count: entries.length,
    meanSeverity: Math.round((severitySum * 10) / entries.length) / 10,
    otherTexts: [...new Set(texts.reverse())],
  };
}

/** Returns the types that have entries in `range`, most frequent first. */
export function countSymptoms(symptoms: readonly Symptom[], range: DayRange): SymptomCount[] {
  const firstDay = toEpochDay(range.from);
  const lastDay = toEpochDay(range.to);
  const entriesByType = new Map<SymptomType, Symptom[]>(SYMPTOM_TYPES.map((type) => [type, []]));
  for (const symptom of symptoms) {
    const epochDay = getEpochDay(symptom.at, symptom.offsetMinutes);
    if (epochDay >= firstDay && epochDay <= lastDay) entriesByType.get(symptom.type)?.push(symptom);
  }
  return [...entriesByType]
    .filter(([_type, entries]) => entries.length > 0)
    .map(([type, entries]) => summarizeEntries(type, entries))
    .sort((first, second) => second.count - first.count);
}
