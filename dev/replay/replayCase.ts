import type { RefusalCode } from '../../src/domain/refusal';
import type { Summary } from '../../src/domain/summary/summary';
import { formatAverage } from '../../src/domain/summary/wording';
import { loadSummary } from '../../src/services/report/loadSummary';
import type { ManualClock } from '../memory/manualClock';
import { createMemoryDiary } from '../memory/memoryDiary';
import type { ReplayCase } from './caseFile';
import { runStep } from './runStep';

interface ReplayResult {
  /** Refusal codes by step index. */
  refused: Record<number, RefusalCode>;
  summary: Summary;
}

function setClock(clock: ManualClock, { at, zone }: { at: string; zone?: string }) {
  if (zone) clock.setZone(zone);
  clock.setTime(at);
}

/** Performs the steps on an empty diary, then loads the summary that Consultation shows. */
export async function replayCase({ zone, steps, view }: ReplayCase): Promise<ReplayResult> {
  const { context, account, clock } = await createMemoryDiary({ now: (steps[0] ?? view).at, zone });
  try {
    const refused: ReplayResult['refused'] = {};
    for (const [index, step] of steps.entries()) {
      setClock(clock, step);
      const result = await runStep(context, step);
      if (!result.ok) refused[index] = result.refusal.code;
    }
    setClock(clock, view);
    return { refused, summary: await loadSummary(context, { from: view.from, to: view.to }) };
  } finally {
    await account.close();
  }
}

function formatAverages(averages: Summary['monthlyAverages']) {
  return Object.fromEntries(averages.map((average) => [average.key, formatAverage(average)]));
}

/** Selects the figures that the command line prints. */
export function selectFigures({ refused, summary }: ReplayResult) {
  const { scheduledCount, matchedCount, unscheduledCount } = summary.adherence.total;
  const offDays = summary.days.filter((day) => day.offMinutes > 0);
  return {
    refused,
    offMinutes: Object.fromEntries(offDays.map(({ day, offMinutes }) => [day, offMinutes])),
    monthlyAverage: formatAverages(summary.monthlyAverages),
    yearlyAverage: formatAverages(summary.yearlyAverages),
    adherence: { scheduled: scheduledCount, matched: matchedCount, unscheduled: unscheduledCount },
    doseAmounts: summary.takenDoses.map((log) => log.amount),
  };
}
