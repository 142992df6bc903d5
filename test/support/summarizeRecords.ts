import { createMemoryDiary } from '../../dev/memory/memoryDiary';
import { createRecordFactory } from '../../dev/sample/recordFactory';
import { loadSummary } from '../../src/services/report/loadSummary';

export const factory = createRecordFactory('user-1');

export const TWO_WEEKS = { from: '2026-05-07', to: '2026-05-20' };

/** Returns a UTC time in May 2026. */
export function getMayTime(dayOfMonth, time) {
  return `2026-05-${String(dayOfMonth).padStart(2, '0')}T${time}Z`;
}

export function buildMayOffPeriod(dayOfMonth, start, end) {
  return factory.buildOffPeriod(getMayTime(dayOfMonth, start), end && getMayTime(dayOfMonth, end));
}

/** Saves `records` in a new diary and loads its summary. */
export async function summarizeRecords(
  records,
  { range = TWO_WEEKS, now = '2026-05-20T23:00Z', zone = 'UTC' } = {},
) {
  const { context } = await createMemoryDiary({ now, zone });
  await context.repository.save(records);
  return loadSummary(context, range);
}
