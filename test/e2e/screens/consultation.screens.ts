import { DEFAULT_NOW } from '../../../dev/driver/appDriver';
import { createManualClock } from '../../../dev/memory/manualClock';
import { buildLongNameDiary } from '../../support/reportDiaries';
import { expect } from '../support/fixtures';
import { createSampleRecords } from '../support/sampleRecords';
import { defineScreenTour } from '../support/screens';

const LAST_PARAGRAPH = /^All figures are self-recorded/;

defineScreenTour('empty Consultation', async (app, capture) => {
  await app.open();
  await app.tap('Consultation');
  await expect(app.getText(LAST_PARAGRAPH)).toBeVisible();
  await capture('consultation-empty');
  await app.tap('Custom');
  await app.tap('First day: 1 year later');
  await app.tap('Show this period');
  await capture('consultation-period-sheet');
  await app.tap('Close');
  await app.tap('Add a question');
  await app.tap('Save');
  await capture('consultation-question-form-errors');
  await app.tap('Back');
  await app.tap('Show to doctor');
  await capture('consultation-doctor-empty');
});

defineScreenTour('filled Consultation', async (app, capture) => {
  await app.open({
    records: (factory) => [
      ...createSampleRecords(92)(factory),
      factory.buildSymptom('2026-05-18T16:20+01:00', { type: 'falls' }),
    ],
  });
  await app.tap('Consultation');
  await expect(app.getText(LAST_PARAGRAPH)).toBeVisible();
  await capture('consultation');
  await app.tap('Show to doctor');
  await expect(app.getText(LAST_PARAGRAPH)).toBeVisible();
  await capture('consultation-doctor');
  await app.tap('Back');
  await app.tap('Print or share');
  await capture('consultation-report-sheet');
  await app.tap('Close');
  await app.tap(/^Why are late afternoons/);
  await capture('consultation-question-form');
  await app.tap('Back');
  for (const title of ['Off time each day', 'Day by day', 'Typical day']) {
    await app.tap(`${title}: Table`);
  }
  await capture('consultation-tables');
  await app.tap('3 months');
  await app.tap('Dose timing');
  await app.tap('Previous period');
  await capture('consultation-three-months');
  await app.tap('Choose medications');
  await capture('consultation-timing-sheet');
});

defineScreenTour('Consultation with long names', async (app, capture) => {
  const clock = createManualClock(DEFAULT_NOW, 'Europe/London');
  await app.open({ records: (factory) => buildLongNameDiary(factory, clock) });
  await app.tap('Consultation');
  await app.tap('Doses by medication');
  await capture('consultation-long-names');
});
