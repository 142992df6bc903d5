import { readServerRecords } from '../../dev/sample/serverRecords';
import { buildFourMedications } from '../support/fourMedications';
import { expect, test } from './support/fixtures';

const ROUND_TIME = '2026-05-20T06:02+01:00';
const IPHONE_SAFE_AREA_HEIGHT = 81;

test('acceptance 2: with no medications, Took dose leads to Medications', async ({ app }) => {
  await app.open();
  await app.tap('Took dose');
  await expect(app.page.getByRole('dialog')).toContainText('Add your medications first');
  await app.tap('Open Medications');
  await expect(app.page.getByRole('heading', { name: 'Medications', exact: true })).toBeVisible();
});

test('acceptance 3: a dose at 08:40 is saved, listed and matched to 08:00', async ({ app }) => {
  const now = '2026-05-20T08:40+01:00';
  const { userId } = await app.open({
    now,
    records: (factory) => [
      factory.buildMedication({ scheduledTimes: ['08:00'], enteredAt: '2026-05-20T07:00+01:00' }),
    ],
  });
  await app.tap('Took dose');
  await app.tap(/^Log Levodopa/);

  await expect(app.getControl('08:40 Levodopa 1 tablet')).toBeVisible();
  await expect
    .poll(() => readServerRecords(userId, 'doseLogs'))
    .toMatchObject([{ takenAt: Date.parse(now), scheduledTime: '08:00' }]);
  await app.tap('Consultation');
  await expect(app.page.getByRole('group', { name: /adherence.*100%, 1 of 1/ })).toBeVisible();
});

test('acceptance 4: an off period ended after 45 minutes shows 0:45', async ({ app }) => {
  await app.open({ now: '2026-05-20T10:00+01:00' });
  await app.tap('Off started');
  await app.setTime('2026-05-20T10:45+01:00');
  await expect(app.getControl('Off ended')).toContainText('0:45:00');
  await app.tap('Off ended');

  await expect(app.getControl('10:00 Off period 45 min, until 10:45')).toBeVisible();
  await expect(app.page.getByTestId('today-off-total')).toHaveText('0:45');
});

test('acceptance 5: while a period is open, the button reads "Off ended"', async ({ app }) => {
  await app.open();
  await app.tap('Off started');
  await expect(app.getControl('Off ended')).toBeVisible();
  await app.relaunch();

  await expect(app.getControl('Off ended')).toBeVisible();
  await expect(app.getControl('Off started')).toHaveCount(0);
});

test('the main buttons and a round of four fit an iPhone, clear of Undo', async ({ app }) => {
  await app.page.setViewportSize({ width: 390, height: 844 - IPHONE_SAFE_AREA_HEIGHT });
  await app.open({ now: ROUND_TIME, records: buildFourMedications });
  await app.tap('Off started');

  const toast = await app.page.getByTestId('toast').boundingBox();
  const minHeights = {
    'Off ended': 120,
    'Took dose': 120,
    'Emergency card': 56,
    'Log all 4 as taken': 56,
  };
  for (const [name, minHeight] of Object.entries(minHeights)) {
    const { y, height } = await app.getControl(name).boundingBox();
    expect(height, name).toBeGreaterThanOrEqual(minHeight);
    expect(y + height, name).toBeLessThanOrEqual(toast.y);
  }
});

test('Undo leaves the Emergency card button clear at 320 pt and text scale 2', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open({ profile: { textScale: 2 } });
  await app.tap('Off started');
  await expect(app.getControl('Undo')).toBeVisible();

  const toast = await app.page.getByTestId('toast').boundingBox();
  const { y, height } = await app.getControl('Emergency card').boundingBox();
  expect(y + height).toBeLessThanOrEqual(toast.y);
});

for (const { width, textScale } of [
  { width: 390, textScale: 1 },
  { width: 320, textScale: 2 },
]) {
  test(`no control moves on a log, at ${width} pt and text scale ${textScale}`, async ({ app }) => {
    // The viewport is tall enough that no tap needs scrolling.
    await app.page.setViewportSize({ width, height: 2000 });
    await app.open({ now: ROUND_TIME, records: buildFourMedications, profile: { textScale } });
    const names = [/^Off (started|ended)$/, 'Took dose', 'Emergency card', 'Symptom'];
    const measureControls = () =>
      Promise.all(names.map((name) => app.getControl(name).boundingBox()));
    const expected = await measureControls();

    await app.tap('Off started');
    await app.tap('Log all 4 as taken');
    await expect(app.getText('Next dose 09:00')).toBeVisible();
    expect(await measureControls()).toEqual(expected);
  });
}

test.describe('a forgotten off period', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({
      records: (factory) => [factory.buildOffPeriod('2026-05-18T22:10+01:00', null)],
    });
    await expect(app.getText('Did you forget to end this?')).toBeVisible();
  });

  test('does not block the emergency card', async ({ app }) => {
    await app.tap('Emergency card');
    await expect(app.getControl('Speak for me')).toBeVisible();
  });

  test('ends at the chosen time', async ({ app }) => {
    await app.tap('Set end time');
    await app.tap('Exact time: 5 minutes later');
    await app.tap('End at 23:15');
    await expect(app.getText('Off period ended after 1 h 5 min')).toBeVisible();
  });
});

test('an earlier start that overlaps offers to open the other period', async ({ app }) => {
  await app.open({
    now: '2026-05-20T11:20+01:00',
    records: (factory) => [
      factory.buildOffPeriod('2026-05-20T10:00+01:00', '2026-05-20T11:00+01:00', {
        note: 'On the bus',
      }),
    ],
  });
  await app.tap('Off started');
  await app.tap('Began 30 min ago');
  await expect(app.getText('This overlaps the off period from 10:00 to 11:00.')).toBeVisible();
  await app.tap('Open it');
  await expect(app.page.getByRole('textbox')).toHaveValue('On the bus');
});

test('a new phone does not ask for medications that are yet to be restored', async ({ app }) => {
  await app.goOffline();
  await app.open({ now: ROUND_TIME, records: buildFourMedications, isRestored: false });
  await expect(app.getText(/once they arrive from your backup/)).toBeVisible();
  await expect(app.getText('Add your medications first')).toHaveCount(0);
  await app.goOnline();
  await expect(app.getControl('Log all 4 as taken')).toBeVisible();
});
