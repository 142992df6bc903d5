import { createMemoryDiary } from '../../dev/memory/memoryDiary';
import { matchDoses } from '../../src/domain/adherence/matchDoses';
import { addMedication } from '../../src/services/commands/medicationCommands';
import { loadEvents } from '../../src/services/loadEvents';
import { loadSummary } from '../../src/services/report/loadSummary';
import { buildMedicationDraft } from './medicationDraft';

function getJuneRange(from: string, to: string) {
  return { from: `2026-06-${from}`, to: `2026-06-${to}` };
}

/** Opens a diary on 1 June 2026 at 06:00 with one medication. `from` and `to` are days of June. */
export async function openMedicationDiary(draft = buildMedicationDraft(['08:00', '20:00'])) {
  const { context, clock } = await createMemoryDiary({ now: '2026-06-01T06:00Z' });
  const result = await addMedication(context, draft);
  const getMedications = () => context.repository.store.getState().medications;
  const summarizeDays = (from: string, to = from) => loadSummary(context, getJuneRange(from, to));

  async function listDoses(from: string, to = from) {
    const events = await loadEvents(context.repository, ['2026-06']);
    const range = getJuneRange(from, to);
    const input = { medications: getMedications(), events, range, now: clock.now(), zone: clock };
    return matchDoses(input).scheduledDoses;
  }

  /** Formats each dose as "DD HH:mm". */
  async function listSchedule(from: string, to = from) {
    return (await listDoses(from, to)).map(({ day, time }) => `${day.slice(8)} ${time}`);
  }

  const id = getMedications()[0]?.id ?? '';
  return { context, clock, result, id, getMedications, listDoses, listSchedule, summarizeDays };
}
