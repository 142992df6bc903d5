import { DEFAULT_NOW } from '../../../dev/driver/appDriver';
import { createManualClock } from '../../../dev/memory/manualClock';
import { generateDiary } from '../../../dev/sample/generateDiary';
import type { RecordFactory } from '../../../dev/sample/recordFactory';

/** Returns a `records` option with the sample patient's last `dayCount` days. */
export function createSampleRecords(dayCount: number, now = DEFAULT_NOW) {
  const zone = createManualClock(now, 'Europe/London');
  return (factory: RecordFactory) => generateDiary(factory, { now: zone.now(), zone, dayCount });
}
