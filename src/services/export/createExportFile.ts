import { getLocalDay } from '../../domain/time/calendar';
import { formatIsoLocalTime } from '../../domain/time/format';
import type { Account } from '../../types/account';
import type { Clock } from '../../types/clock';
import type { SharedFile } from '../../types/device';
import { isDiaryComplete } from '../completeness';
import { readExportMonths, type ExportControls } from './exportSource';
import { generateCsv } from './generateCsv';
import { generateJson } from './generateJson';

export type ExportFormat = SharedFile['format'];

/** The diary is read while `chunks` is consumed. The iteration throws if a read fails. */
export function createExportFile(
  { repository, sync }: Account,
  clock: Clock,
  format: ExportFormat,
  controls: ExportControls = {},
): SharedFile {
  const now = clock.now();
  const exportedAt = formatIsoLocalTime(now, clock.getOffsetMinutes(now));
  const wasComplete = isDiaryComplete(sync.store.getState());
  const source = {
    months: readExportMonths(repository, controls),
    isComplete: () => wasComplete && isDiaryComplete(sync.store.getState()),
  };

  return {
    fileName: `daytide-${getLocalDay(now, clock)}${wasComplete ? '' : '-incomplete'}.${format}`,
    format,
    chunks:
      format === 'csv'
        ? generateCsv(source)
        : generateJson(source, repository.store.getState(), exportedAt),
  };
}
