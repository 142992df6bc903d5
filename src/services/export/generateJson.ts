import type { DiaryState } from '../../types/diary';
import type { ExportMonth, ExportSource } from './exportSource';

const FORMAT_VERSION = 1;

function hasEvents({ events }: ExportMonth): boolean {
  const { doseLogs, offPeriods, symptoms, noOffDays } = events;
  return doseLogs.length + offPeriods.length + symptoms.length + noOffDays.length > 0;
}

/** Yields one JSON object in pieces, with one piece per element of its `months` array. */
export async function* generateJson(
  { months, isComplete }: ExportSource,
  { profile, emergencyCard, medications, contacts, doctorQuestions }: DiaryState,
  exportedAt: string,
): AsyncGenerator<string> {
  const leadingFields = {
    format: 'daytide-export',
    formatVersion: FORMAT_VERSION,
    exportedAt,
    profile,
    emergencyCard,
    medications,
    contacts,
    doctorQuestions,
  };

  yield '{\n';
  for (const [name, value] of Object.entries(leadingFields)) {
    yield `"${name}": ${JSON.stringify(value)},\n`;
  }

  yield '"months": [';
  let separator = '\n';
  for await (const exportMonth of months) {
    if (!hasEvents(exportMonth)) continue;
    yield separator + JSON.stringify({ month: exportMonth.month, ...exportMonth.events });
    separator = ',\n';
  }
  yield `\n],\n"isComplete": ${isComplete()}\n}\n`;
}
