import { getLocalDay } from '../../domain/time/calendar';
import type { Account } from '../../types/account';
import type { Clock } from '../../types/clock';
import type { SharedFile } from '../../types/device';
import { isDiaryComplete, readExportMonths, type ExportControls } from './exportSource';
import { generateCsv } from './generateCsv';
import { generateJson } from './generateJson';

export type ExportFormat = SharedFile['format'];

/** Describes the export. The diary is read as `chunks` is consumed, which throws if a read fails. */
export function createExportFile(
  account: Account,
  clock: Clock,
  format: ExportFormat,
  controls: ExportControls = {},
): SharedFile {
  const months = readExportMonths(account.repository, controls);
  const suffix = isDiaryComplete(account.sync.store.getState()) ? '' : '-incomplete';
  return {
    fileName: `daytide-${getLocalDay(clock.now(), clock)}${suffix}.${format}`,
    format,
    chunks: format === 'csv' ? generateCsv(months) : generateJson(months, account, clock),
  };
}
