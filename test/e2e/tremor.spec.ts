import fc from 'fast-check';

import type { AppDriver } from '../../dev/driver/appDriver';
import { readServerRecords } from '../../dev/sample/serverRecords';
import { buildFourMedications } from '../support/fourMedications';
import { expect, test } from './support/fixtures';
import { createTouchScreen, getControlCenter } from './support/touchScreen';

const SEED = 1817;

const DAY_SCRIPT: [time: string, ...controlNames: (string | RegExp)[]][] = [
  ['05:50', 'Off started', 'Began 30 min ago'],
  ['06:02', 'Log all 4 as taken'],
  ['06:40', 'Off ended'],
  ['09:05', 'Log as taken'],
  ['10:00', 'Off started', 'Undo'],
  ['11:30', 'Off started', 'Symptom', 'Freezing', /^4/],
  ['12:01', 'Took dose', /^Log Levodopa/],
  ['12:06', 'Took dose', /^Log Levodopa/, 'No, don’t log it', 'Close'],
  ['12:25', 'Off ended'],
  ['15:35', 'Took dose', 'Other time', '30 min ago', /^Log Levodopa/],
  ['18:10', 'Took dose', /^More for Levodopa/, 'Skipped 18:00'],
  ['19:00', 'Emergency card', 'Back'],
  ['21:00', 'Took dose', /^More for Levodopa/, 'Larger amount', 'Log ¾ tablet'],
];
const EXPECTED_RECORD_COUNTS = { offPeriods: 3, doseLogs: 9, symptoms: 1, noOffDays: 0 };

const TAPS = DAY_SCRIPT.flatMap(([time, ...names]) => names.map((name) => ({ time, name })));

const repeatsArbitrary = fc.array(
  fc.record({
    gapMs: fc.integer({ min: 50, max: 600 }),
    distance: fc.integer({ min: 0, max: 12 }),
    degrees: fc.integer({ min: 0, max: 359 }),
  }),
  { minLength: 1, maxLength: 3 },
);

/** Performs `TAPS`, each followed by the repeats at its index, and returns the user id. */
async function performDay(app: AppDriver, repeatsByTap = []) {
  const { userId } = await app.open({
    now: '2026-05-20T05:00+01:00',
    records: buildFourMedications,
  });
  const { touchPoint } = await createTouchScreen(app.page);
  const frontLayer = app.page.locator('body').or(app.page.getByRole('dialog')).last();

  for (const [index, { time, name }] of TAPS.entries()) {
    await app.setTime(`2026-05-20T${time}+01:00`);
    // The app reads the clock at once on return to the foreground.
    await app.setVisibility('active');
    const center = await getControlCenter(app.getControl(name, frontLayer));
    await touchPoint(center);
    for (const { gapMs, distance, degrees } of repeatsByTap[index] ?? []) {
      const radians = (degrees * Math.PI) / 180;
      const point = {
        x: center.x + distance * Math.cos(radians),
        y: center.y + distance * Math.sin(radians),
      };
      // The real pause lets the next screen appear under the finger.
      await app.page.waitForTimeout(gapMs);
      await touchPoint(point, { gapMs });
    }
  }
  await expect(app.getText('Levodopa logged at 21:00')).toBeVisible();
  await expect
    .poll(() => readServerRecords(userId, 'doseLogs'))
    .toContainEqual(expect.objectContaining({ scheduledTime: '21:00' }));
  return userId;
}

/** Reads every record, deleted ones included, without the fields that differ between accounts. */
async function readComparableRecords(userId: string, entity) {
  const records = await readServerRecords(userId, entity);
  return records
    .map(({ id, userId, medicationId, syncedAt, ...fields }) =>
      JSON.stringify(fields, Object.keys(fields).sort()),
    )
    .sort();
}

test('a day with a tremor on every tap ends with the same diary as a steady hand', async ({
  app,
  otherApp,
}) => {
  test.slow();
  const repeatsByTap = fc.sample(repeatsArbitrary, { seed: SEED, numRuns: TAPS.length });
  const steadyUserId = await performDay(otherApp);
  const tremorUserId = await performDay(app, repeatsByTap);

  for (const [entity, recordCount] of Object.entries(EXPECTED_RECORD_COUNTS)) {
    const expected = await readComparableRecords(steadyUserId, entity);
    expect(expected, entity).toHaveLength(recordCount);
    expect(await readComparableRecords(tremorUserId, entity), entity).toEqual(expected);
  }
});

for (const [description, options] of Object.entries({
  'slides 12 pt': { slide: { x: 7, y: -10 } },
  'rests for two seconds': { durationMs: 2000 },
})) {
  test(`a finger that ${description} still counts`, async ({ app }) => {
    await app.open();
    const { touchPoint } = await createTouchScreen(app.page);
    await touchPoint(await getControlCenter(app.getControl('Off started')), options);
    await expect(app.getControl('Off ended')).toBeVisible();
  });
}
