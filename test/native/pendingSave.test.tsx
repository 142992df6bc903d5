import { act, screen } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';

import { factory } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

/** Presses each control of `names` before any storage write completes. */
async function pressDuringSave({ storage }, names) {
  const mutex = new Mutex();
  const releaseWrites = await mutex.acquire();
  const { setMany } = storage;
  storage.setMany = (entries) => mutex.runExclusive(() => setMany(entries));
  for (const name of names) await pressControl(name);
  await act(async () => releaseWrites());
}

test('taps on two severities log one symptom', async () => {
  const { platform } = await renderApp();
  await pressControl('Symptom');
  await pressControl('Tremor');

  await pressDuringSave(platform, ['3 – Moderate', '4 – Severe']);

  expect((await screen.findAllByText(/^Severity \d of 5/)).length).toBe(1);
});

test('taps on "Log again" and Save log one dose', async () => {
  const levodopa = factory.buildMedication();
  const { platform } = await renderApp({
    records: [levodopa, factory.buildDose(levodopa, '2026-05-04T09:55+01:00')],
  });
  await pressControl('History', 'tab');
  await pressControl('Add entry');
  await pressControl('Dose');
  await pressControl('Save');

  await pressDuringSave(platform, ['Log again', 'Save']);

  expect((await screen.findAllByRole('button', { name: /^10:00/ })).length).toBe(1);
});
