import { createSampleRecords } from '../support/sampleRecords';
import { defineScreenTour } from '../support/screens';

defineScreenTour('empty emergency card', async (app, capture) => {
  await app.open({ path: '/#emergency' });
  await capture('card-empty');
  await app.tap('Speak for me');
  await capture('speak-no-contact');
  await app.tap('Back');
  await app.tap('Edit card');
  await app.page.getByLabel('Year of birth').fill('1950');
  await app.tap('Save');
  await capture('card-form-errors');
});

defineScreenTour('filled emergency card', async (app, capture) => {
  await app.open({ records: createSampleRecords(2), path: '/#emergency' });
  await capture('card');
  await app.tap('Edit card');
  await capture('card-form');
  await app.tap('Back');
  await app.tap('Speak for me');
  await capture('speak');
  await app.tap('Edit phrases');
  await capture('phrases-form');
  await app.tap('Delete phrase 2');
  await capture('phrase-delete-sheet');
});

defineScreenTour('emergency card before the restore', async (app, capture) => {
  await app.goOffline();
  await app.open({ isRestored: false, path: '/#emergency' });
  await capture('card-restoring');
  await app.tap('Edit card');
  await capture('card-form-restoring');
});
