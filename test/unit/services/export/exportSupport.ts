import Papa from 'papaparse';

import { createMemoryDiary } from '../../../../dev/memory/memoryDiary';
import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { createExportFile } from '../../../../src/services/export/createExportFile';

export const factory = createRecordFactory('user-1');

export async function createDiary(records = []) {
  const diary = await createMemoryDiary({ now: '2026-06-15T00:30', zone: 'Europe/London' });
  await diary.account.repository.save(records);
  return diary;
}

export async function exportText({ account, clock }, format, controls = {}) {
  let text = '';
  for await (const chunk of createExportFile(account, clock, format, controls).chunks)
    text += chunk;
  return text;
}

export async function exportCsvRows(diary) {
  return Papa.parse(await exportText(diary, 'csv'), {
    header: true,
    skipEmptyLines: true,
    newline: '\r\n',
  }).data;
}

export async function exportJson(diary) {
  return JSON.parse(await exportText(diary, 'json'));
}

export function getDayTotals(rows) {
  return rows
    .filter((row) => row['Self-recorded entry'] === 'Day total')
    .map((row) => [row.Date, Number(row['Off minutes that day'])]);
}
