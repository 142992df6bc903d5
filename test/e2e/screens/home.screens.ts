import { buildFourMedications } from '../../support/fourMedications';
import { expect } from '../support/fixtures';
import { createSampleRecords } from '../support/sampleRecords';
import { defineScreenTour } from '../support/screens';

defineScreenTour('empty Home and its off period questions', async (app, capture) => {
  await app.open({ now: '2026-05-20T12:05+01:00' });
  await capture('home-empty');
  await app.tap('Took dose');
  await capture('home-dose-sheet-empty');
  await app.tap('Close');
  await app.tap('Off started');
  await app.tap('Off ended');
  await capture('home-off-just-started-sheet');
  await app.tap('Keep it running');
  await app.setTime('2026-05-20T11:00+01:00');
  await app.tap('Off ended');
  await capture('home-off-clock-sheet');
  await app.tap('Cancel');
  await app.setTime('2026-05-20T18:00+01:00');
  await app.tap('Off ended');
  await capture('home-off-long-sheet');
  await app.setTime('2026-05-22T09:00+01:00');
  await app.relaunch();
  await expect(app.getText('Did you forget to end this?')).toBeVisible();
  await capture('home-off-forgotten');
});

defineScreenTour('a round of four and the dose sheet', async (app, capture) => {
  await app.open({ now: '2026-05-20T06:02+01:00', records: buildFourMedications });
  await capture('home-round');
  await app.tap('Took dose');
  await capture('home-dose-sheet');
  await app.tap('Other time');
  await capture('home-dose-time-sheet');
  await app.tap('30 min ago');
  await app.tap(/^More for Levodopa/);
  await capture('home-dose-options-sheet');
  await app.relaunch();
  await app.tap('Log all 4 as taken');
  await app.tap('Off started');
  await capture('home-off-running');
  await app.tap('Took dose');
  await app.tap(/^Log Levodopa/);
  await expect(app.getControl('Log again')).toBeVisible();
  await capture('home-duplicate-sheet');
});

defineScreenTour('filled Home', async (app, capture) => {
  const now = '2026-05-20T16:20+01:00';
  await app.open({ now, records: createSampleRecords(2, now) });
  await capture('home');
  await app.tap('Took dose');
  await capture('home-dose-sheet-filled');
});
