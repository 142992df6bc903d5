import { createManualClock } from '../../dev/memory/manualClock';
import type { EntityRecord } from '../../src/domain/records/entities';
import { EMPTY_EVENTS } from '../../src/domain/records/events';

interface MatchOptions {
  now?: string;
  zone?: string;
  from?: string;
  to?: string;
}

/** Builds the input of `matchDoses`. Dose logs in `records` must be ascending by time. */
export function createMatchInput(records: readonly EntityRecord[], options: MatchOptions = {}) {
  const { now = '2026-12-31T12:00Z', zone = 'UTC', from = '2026-02-10', to = from } = options;
  const clock = createManualClock(now, zone);
  const medications = records.flatMap((item) => (item.entity === 'medications' ? item.record : []));
  const doseLogs = records.flatMap((item) => (item.entity === 'doseLogs' ? item.record : []));
  const events = { ...EMPTY_EVENTS, doseLogs };
  return { medications, events, range: { from, to }, now: clock.now(), zone: clock };
}
