import { screen } from '@testing-library/react-native';

import { factory } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

async function exportSpreadsheet(shareFile) {
  await renderApp({
    records: [factory.buildSymptom('2026-05-03T09:00+01:00', { note: 'After breakfast' })],
    platform: { documents: { shareFile } },
  });
  await pressControl('Settings');
  await pressControl('Export');
  await pressControl('Export spreadsheet');
}

test('shows progress until the file has been shared', async () => {
  await exportSpreadsheet(() => new Promise(() => undefined));

  expect(screen.getByRole('progressbar', { name: 'Making the file' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export everything' })).toBeDisabled();
});

test('leaving the screen aborts the export', async () => {
  const shareFile = jest.fn(() => new Promise(() => undefined));
  await exportSpreadsheet(shareFile);
  await pressControl('Back');

  async function readChunks() {
    const chunks = [];
    for await (const chunk of shareFile.mock.lastCall[0].chunks) chunks.push(chunk);
    return chunks;
  }
  await expect(readChunks()).rejects.toThrow('aborted');
});

test('explains that sharing is unavailable', async () => {
  await exportSpreadsheet(async () => 'unavailable');

  expect(await screen.findByText(/cannot share files/)).toBeOnTheScreen();
});

test('explains a failure and allows another attempt', async () => {
  await exportSpreadsheet(() => Promise.reject(new Error('disk full')));

  expect(await screen.findByText(/could not be made/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export spreadsheet' })).toBeEnabled();
});
