import { buildFourMedications } from '../support/fourMedications';
import { expect, test } from './support/fixtures';

const MESSAGE = 'Please come and help me.';

const TASKS = [
  {
    name: 'a round of four medications',
    records: buildFourMedications,
    taps: ['Log all 4 as taken'],
    expectedText: '4 medications logged at 06:02',
  },
  {
    name: 'starting an off period',
    taps: ['Off started'],
    expectedText: 'Off period started at 06:02',
  },
  {
    name: 'ending an off period',
    records: (factory) => [factory.buildOffPeriod('2026-05-20T05:30+01:00', null)],
    taps: ['Off ended'],
    expectedText: '32 min, until 06:02',
  },
  {
    name: 'undoing a round',
    records: buildFourMedications,
    setupTap: 'Log all 4 as taken',
    taps: ['Undo'],
    expectedText: 'Log all 4 as taken',
  },
  { name: 'the emergency card', taps: ['Emergency card'], expectedText: 'Speak for me' },
  {
    name: 'a symptom',
    records: buildFourMedications,
    taps: ['Symptom', 'Tremor', /^3/],
    expectedText: 'Severity 3 of 5',
  },
  {
    name: 'a prepared message',
    records: (factory) => [factory.buildContact({ phone: '+442079460123', messages: [MESSAGE] })],
    taps: ['Contacts', new RegExp(MESSAGE)],
    expectedText: 'To: +442079460123',
  },
];

for (const { name, records, setupTap, taps, expectedText } of TASKS) {
  test(`taps from Home for ${name}: ${taps.length}, without scrolling`, async ({ app }) => {
    await app.open({ now: '2026-05-20T06:02+01:00', records });
    if (setupTap) await app.tap(setupTap);
    for (const controlName of taps) {
      await expect(app.getControl(controlName)).toBeInViewport({ ratio: 1 });
      await app.tap(controlName);
    }
    await expect(app.getText(expectedText)).toBeVisible();
  });
}
