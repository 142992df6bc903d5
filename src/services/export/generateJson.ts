import { formatIsoLocalTime } from '../../domain/time/format';
import type { Account } from '../../types/account';
import type { Clock } from '../../types/clock';
import { isDiaryComplete, type ExportMonth } from './exportSource';

const FORMAT_VERSION = 1;

function hasEvents({ events }: ExportMonth): boolean {
  const { doseLogs, offPeriods, symptoms, noOffDays } = events;
  return doseLogs.length + offPeriods.length + symptoms.length + noOffDays.length > 0;
}

/** Yields one JSON object in pieces, with one piece per element of its `months` array. */
export async function* generateJson(
  months: AsyncIterable<ExportMonth>,
  { repository, sync }: Account,
  clock: Clock,
): AsyncGenerator<string> {
  const now = clock.now();
  const wasComplete = isDiaryComplete(sync.store.getState());
  const { profile, emergencyCard, medications, contacts, doctorQuestions } =
    repository.store.getState();
  const leadingFields = {
    format: 'daytide-export',
    formatVersion: FORMAT_VERSION,
    exportedAt: formatIsoLocalTime(now, clock.getOffsetMinutes(now)),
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

  // Reading a month can reveal that it is damaged, so this field comes last.
  const isComplete = wasComplete && isDiaryComplete(sync.store.getState());
  yield `\n],\n"isComplete": ${isComplete}\n}\n`;
}
