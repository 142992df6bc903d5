import { EMPTY_EVENTS, type DiaryEvents } from '../../domain/records/events';
import { addMonths, type MonthKey } from '../../domain/time/calendar';
import type { DiaryRepository } from '../../types/diary';

export interface ExportMonth {
  month: MonthKey;
  events: DiaryEvents;
}

export interface ExportSource {
  months: AsyncIterable<ExportMonth>;
  /** Call after the last month: reading a month can reveal that it is damaged. */
  isComplete: () => boolean;
}

export interface ExportControls {
  /** Receives the fraction of months exported so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting makes the export throw before it reads another month. */
  signal?: AbortSignal;
}

/** Lets React render. Reading a month that is already in memory takes only microtasks. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Reads the diary one month at a time, in ascending order. The month after a stored month is
 * included even if it is empty, because an off period can run into it.
 */
export async function* readExportMonths(
  repository: DiaryRepository,
  { onProgress, signal }: ExportControls,
): AsyncGenerator<ExportMonth> {
  const storedMonths = new Set(await repository.listStoredMonths());
  const months = [...new Set([...storedMonths].flatMap((month) => [month, addMonths(month, 1)]))];

  for (const [index, month] of months.entries()) {
    const events = storedMonths.has(month) ? await repository.readMonth(month) : EMPTY_EVENTS;
    yield { month, events };
    onProgress?.((index + 1) / months.length);
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('The export was aborted.');
  }
}
