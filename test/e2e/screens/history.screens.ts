import { expect } from '../support/fixtures';
import { createSampleRecords } from '../support/sampleRecords';
import { defineScreenTour } from '../support/screens';

defineScreenTour('empty History and Symptoms', async (app, capture) => {
  await app.open();
  await app.tap('History');
  await expect(app.getText('No records to show')).toBeVisible();
  await capture('history-empty');
  await app.tap('Add entry');
  await capture('history-add-sheet');
  await app.tap('Dose');
  await capture('history-dose-form-empty');
  await app.tap('Back');
  await app.tap('Health');
  await capture('health-empty');
  await app.tap(/^Symptoms/);
  await expect(app.getText('No symptoms logged yet')).toBeVisible();
  await capture('symptoms-empty');
  await app.tap('Add a symptom');
  await capture('symptom-type-sheet');
  await app.tap('Cramp (dystonia)');
  await capture('symptom-severity-sheet');
  await app.tap('Different symptom');
  await app.tap('Other');
  await app.tap('Save');
  await capture('symptom-form-errors');
});

defineScreenTour('filled History and Symptoms', async (app, capture) => {
  await app.open({
    records: (factory) => [
      ...createSampleRecords(3)(factory),
      factory.buildNoOffDay('2026-04-20T21:00+01:00'),
    ],
  });
  await app.tap('History');
  await capture('history');
  await app.tap(app.getControl(/Entacapone/).first());
  await capture('history-dose-form');
  await app.tap(/^Medication:/);
  await capture('history-medication-sheet');
  await app.tap(/^Amantadine/);
  await app.tap('Back');
  await capture('discard-sheet');
  await app.tap('Discard');
  await app.tap('Off');
  await app.tap(app.getControl(/Off period/).first());
  await capture('history-off-form');
  await app.tap('Started: Use the clock');
  await capture('time-picker-sheet');
  await app.tap('Done');
  await app.tap('Delete');
  await capture('history-delete-sheet');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.tap('Go to date');
  await capture('history-date-sheet');
  await app.tap('Date: 1 month earlier');
  await app.tap('Show this day');
  await capture('history-earlier-day');
  await app.tap('No off time');
  await capture('history-no-off-day');
  await app.tap('Back');
  await app.tap('Health');
  await capture('health');
  await app.tap(/^Symptoms/);
  await capture('symptoms');
});
