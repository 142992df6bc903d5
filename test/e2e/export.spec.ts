import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

const NOTE = '=1+1 café 震え';

async function downloadExport(app, buttonName) {
  await app.open({
    records: (factory) => [
      factory.buildOffPeriod('2024-02-10T10:00+09:00', '2024-02-10T10:45+09:00', { note: NOTE }),
      factory.buildEmergencyCard({ allergies: 'Penicillin' }),
    ],
  });
  await app.tap('Settings');
  await app.tap('Export');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(buttonName)]);
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('exports a spreadsheet that includes earlier years', async ({ app }) => {
  const { fileName, text } = await downloadExport(app, 'Export spreadsheet');

  expect(fileName).toBe('daytide-2026-05-20.csv');
  expect(text).toContain(
    `2024-02-10,10:00,Off period,,,,,,45,,"'${NOTE}",2024-02-10T10:00:00+09:00`,
  );
});

test('exports a complete copy', async ({ app }) => {
  const { text } = await downloadExport(app, 'Export everything');

  expect(JSON.parse(text)).toMatchObject({
    emergencyCard: { allergies: 'Penicillin' },
    months: [{ month: '2024-02', offPeriods: [{ note: NOTE }] }],
    isComplete: true,
  });
});
