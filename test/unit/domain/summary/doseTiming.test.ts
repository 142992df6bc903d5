import {
  resolveTimingSelection,
  toggleTimingMedication,
} from '../../../../src/domain/summary/timingSelection';
import {
  buildMayOffPeriod,
  factory,
  getMayTime,
  summarizeRecords,
} from '../../../support/summarizeRecords';

const tablet = factory.buildMedication();
const patch = factory.buildMedication({ name: 'Rotigotine', form: 'patch' });

function buildDose(dayOfMonth, time, medication = tablet, fields = {}) {
  return factory.buildDose(medication, getMayTime(dayOfMonth, time), fields);
}

/** Builds one off period from 12:00 to 13:00 for each of `doseTimes`, on alternate days. */
function buildOffDays(doseTimes, medication = tablet) {
  return doseTimes.flatMap((time, index) => [
    buildDose(7 + 2 * index, time, medication),
    buildMayOffPeriod(7 + 2 * index, '12:00', '13:00'),
  ]);
}

async function computeTiming(records) {
  return (await summarizeRecords([tablet, patch, ...records])).doseTiming;
}

test('the median of 60, 120, 150, 180 and 360 minutes to an off start is 150', async () => {
  const timing = await computeTiming(buildOffDays(['09:00', '11:00', '06:00', '10:00', '09:30']));
  expect(timing.doseToOffStart).toEqual({ observationCount: 5, minutes: 150 });
});

test('the median of 10, 20, 30, 35, 50 and 55 minutes to an off end rounds to 33', async () => {
  const timing = await computeTiming(
    buildOffDays(['12:50', '12:40', '12:30', '12:25', '12:10', '12:05']),
  );
  expect(timing.doseToOffEnd).toEqual({ observationCount: 6, minutes: 33 });
});

test('a median is hidden at four observations', async () => {
  const timing = await computeTiming(buildOffDays(['09:00', '09:00', '09:00', '09:00']));
  expect(timing.doseToOffStart).toEqual({ observationCount: 4, minutes: null });
});

test('the last of several doses before an off start counts', async () => {
  const earlierDoses = [7, 9, 11, 13, 15].map((day) => buildDose(day, '06:00'));
  const timing = await computeTiming([...buildOffDays(Array(5).fill('10:00')), ...earlierDoses]);
  expect(timing.doseToOffStart.minutes).toBe(120);
});

test('the first of several doses while off counts', async () => {
  const laterDoses = [7, 9, 11, 13, 15].map((day) => buildDose(day, '12:45'));
  const timing = await computeTiming([...buildOffDays(Array(5).fill('12:10')), ...laterDoses]);
  expect(timing.doseToOffEnd).toEqual({ observationCount: 5, minutes: 50 });
});

const offPeriod = buildMayOffPeriod(7, '12:00', '13:00');

test.each([
  ['a dose in the minute of the start', 0, 1, [buildDose(7, '12:00'), offPeriod]],
  ['a dose in the minute of the end', 0, 0, [buildDose(7, '13:00'), offPeriod]],
  ['a dose 24 hours earlier, before the period', 1, 0, [buildDose(6, '12:00'), offPeriod]],
  ['a dose over 24 hours earlier', 0, 0, [buildDose(6, '11:59'), offPeriod]],
  ['a skipped dose', 0, 0, [buildDose(7, '09:00', tablet, { status: 'skipped' }), offPeriod]],
  ['a patch, by default', 0, 0, [buildDose(7, '09:00', patch), offPeriod]],
  [
    'a chosen patch and an unchosen tablet',
    1,
    0,
    [
      factory.buildProfile({ timingMedicationIds: [patch.record.id] }),
      buildDose(7, '09:00', patch),
      buildDose(7, '12:30'),
      offPeriod,
    ],
  ],
  [
    'two periods that touch',
    1,
    0,
    [buildDose(7, '09:00'), offPeriod, buildMayOffPeriod(7, '13:00', '13:30')],
  ],
  [
    'an open period',
    1,
    0,
    [buildDose(20, '20:00'), buildDose(20, '22:30'), buildMayOffPeriod(20, '22:00', null)],
  ],
])(
  '%s gives %i observations of a start and %i of an end',
  async (_name, startCount, endCount, records) => {
    expect(await computeTiming(records)).toMatchObject({
      doseToOffStart: { observationCount: startCount },
      doseToOffEnd: { observationCount: endCount },
    });
  },
);

test('toggling a medication stores the whole selection', () => {
  const selection = resolveTimingSelection([tablet.record, patch.record], null);
  expect(toggleTimingMedication(selection, patch.record.id)).toEqual([
    tablet.record.id,
    patch.record.id,
  ]);
});

test('a selection that equals the default is stored as the default', () => {
  const selection = resolveTimingSelection([tablet.record, patch.record], []);
  expect(toggleTimingMedication(selection, tablet.record.id)).toBeNull();
});
