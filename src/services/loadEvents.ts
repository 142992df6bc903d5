import type { DiaryEvents } from '../domain/records/events';
import { joinMonthEvents } from '../domain/records/joinMonthEvents';
import type { MonthKey } from '../domain/time/calendar';
import type { DiaryRepository } from '../types/diary';

/** Returns the events of `months`, which must be ascending. Rejects if the read fails. */
export async function loadEvents(
  repository: DiaryRepository,
  months: readonly MonthKey[],
): Promise<DiaryEvents> {
  await repository.loadMonths(months);
  const state = repository.store.getState();
  return joinMonthEvents(months.map((month) => state.months[month]));
}
