import { createTombstone } from '../../../../src/domain/records/entities';
import { logDoses, logRound, saveDoseLog } from '../../../../src/services/commands/doseCommands';
import { changeMedication } from '../../../../src/services/commands/medicationCommands';
import { factory, openLoggingDiary } from '../../../support/loggingDiary';
import { openMedicationDiary } from '../../../support/medicationDiary';
import { buildMedicationDraft } from '../../../support/medicationDraft';

const NOW = '2027-06-10T06:20Z';
const MORNING_ROUND = { day: '2027-06-10', time: '06:00' };

const levodopa = factory.buildMedication({
  scheduledTimes: ['06:00', '12:00'],
  scheduledAmounts: [1.5, 0.5],
});
const rasagiline = factory.buildMedication({ name: 'Rasagiline', scheduledTimes: ['06:00'] });
const doses = [{ medicationId: levodopa.record.id }];

function getAmountsByName({ doseLogs }) {
  return doseLogs.map((log) => [log.medicationName, log.amount]).sort();
}

describe('logDoses', () => {
  test.each([
    ['06:20', 1.5, '06:00'],
    ['11:00', 0.5, '12:00'],
    ['09:00', 1, null],
  ])('at %s logs the amount %s for the scheduled time %s', async (time, amount, scheduledTime) => {
    const { context, readEvents } = await openLoggingDiary(`2027-06-10T${time}Z`, [levodopa]);
    await logDoses(context, { doses });
    expect((await readEvents()).doseLogs).toMatchObject([{ amount, scheduledTime }]);
  });

  test.each([
    ['06:05', ['07:30']],
    ['06:35', []],
  ])(
    'at %s, after entry at 06:00, leaves %j of 05:30 and 07:30 pending',
    async (time, expected) => {
      const draft = buildMedicationDraft(['05:30', '07:30']);
      const { context, clock, id, listDoses } = await openMedicationDiary(draft);
      clock.setTime(`2026-06-01T${time}Z`);
      await logDoses(context, { doses: [{ medicationId: id }] });
      const pendingDoses = (await listDoses('01')).filter((dose) => !dose.settlingLog);
      expect(pendingDoses.map((dose) => dose.time)).toEqual(expected);
    },
  );

  test('uses an amount that changed after the scheduled time', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [levodopa]);
    const draft = {
      ...levodopa.record,
      strength: '',
      doseAmount: '1',
      doses: [{ time: '06:00', amount: '2' }],
    };
    await changeMedication(context, levodopa.record.id, draft);
    await logDoses(context, { doses });
    expect((await readEvents()).doseLogs).toMatchObject([{ amount: 2 }]);
  });

  test.each([
    ['2027-06-09T06:20Z', undefined],
    ['2027-06-09T06:19Z', 'too-old'],
    ['2027-06-10T06:26Z', 'future'],
  ])('has, for the time %s, the refusal code %s', async (time, expected) => {
    const { context } = await openLoggingDiary('2027-06-10T06:20:45Z', [levodopa]);
    const result = await logDoses(context, { doses, takenAt: Date.parse(time) });
    expect(result.refusal?.code).toBe(expected);
  });

  test.each([
    ['05:49', undefined],
    ['05:50', 'Already logged at 06:00 — log again?'],
    ['06:10', 'Already logged at 06:00 — log again?'],
    ['06:11', undefined],
  ])('at %s, near a log at 06:00, has the refusal message %s', async (time, expected) => {
    const { context } = await openLoggingDiary(NOW, [
      levodopa,
      factory.buildDose(levodopa, '2027-06-10T06:00Z'),
    ]);
    const result = await logDoses(context, { doses, takenAt: Date.parse(`2027-06-10T${time}Z`) });
    expect(result.refusal?.message).toBe(expected);
  });

  test('finds a duplicate in the previous month', async () => {
    const { context } = await openLoggingDiary('2027-07-01T00:03Z', [
      levodopa,
      factory.buildDose(levodopa, '2027-06-30T23:58Z'),
    ]);
    expect((await logDoses(context, { doses })).refusal.code).toBe('duplicate');
  });

  test('saves a duplicate when it is allowed', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [
      levodopa,
      factory.buildDose(levodopa, NOW),
    ]);
    await logDoses(context, { doses, allowDuplicate: true });
    expect((await readEvents()).doseLogs).toHaveLength(2);
  });

  test('does not treat a skipped log as a duplicate', async () => {
    const { context } = await openLoggingDiary(NOW, [
      levodopa,
      factory.buildDose(levodopa, NOW, { status: 'skipped' }),
    ]);
    expect((await logDoses(context, { doses })).ok).toBe(true);
  });
});

describe('logRound', () => {
  const expectedRound = [
    ['Levodopa', 1.5],
    ['Rasagiline', 1],
  ];

  test('logs every medication with its scheduled amount', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [levodopa, rasagiline]);
    await logRound(context, MORNING_ROUND);
    expect(getAmountsByName(await readEvents())).toEqual(expectedRound);
  });

  test('omits a medication that was logged alone', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [levodopa, rasagiline]);
    await logDoses(context, { doses });
    await logRound(context, MORNING_ROUND);
    expect(getAmountsByName(await readEvents())).toEqual(expectedRound);
  });

  test('is idempotent after the match window has closed', async () => {
    const { context, clock, readEvents } = await openLoggingDiary('2027-06-10T08:30Z', [
      levodopa,
      rasagiline,
    ]);
    await logRound(context, MORNING_ROUND);
    clock.setTime('2027-06-10T09:00Z');
    await logRound(context, MORNING_ROUND);
    expect(getAmountsByName(await readEvents())).toEqual(expectedRound);
  });

  test('records a dose skipped earlier at its scheduled time', async () => {
    const { context, readEvents } = await openLoggingDiary('2027-06-10T11:30Z', [
      levodopa,
      rasagiline,
    ]);
    await logRound(context, {
      ...MORNING_ROUND,
      status: 'skipped',
      medicationIds: [levodopa.record.id],
    });
    expect((await readEvents()).doseLogs).toMatchObject([
      { status: 'skipped', takenAt: Date.parse('2027-06-10T06:00Z') },
    ]);
  });

  test('undo deletes the whole round', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [levodopa, rasagiline]);
    await (await logRound(context, MORNING_ROUND)).value.undo();
    expect((await readEvents()).doseLogs).toEqual([]);
  });
});

describe('saveDoseLog', () => {
  const log = factory.buildDose(levodopa, '2027-06-09T06:05+09:00', {
    scheduledDay: '2027-06-09',
    scheduledTime: '06:00',
  });
  const draft = { ...log.record, amount: '1', note: '' };
  const edit = { ...draft, existing: log.record };

  test('adds a log on any past day, with the amount as typed', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [levodopa]);
    await saveDoseLog(context, {
      ...draft,
      takenAt: Date.parse('2026-02-03T10:00Z'),
      amount: '１½',
    });
    expect((await readEvents()).doseLogs).toMatchObject([{ amount: 1.5, originMonth: '2026-02' }]);
  });

  test('undo deletes a new log', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [levodopa]);
    await (await saveDoseLog(context, draft)).value.undo();
    expect((await readEvents()).doseLogs).toEqual([]);
  });

  test('keeps the stored offset after travel', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [levodopa, log]);
    const takenAt = Date.parse('2027-06-09T06:10+09:00');
    await saveDoseLog(context, { ...edit, takenAt });
    expect((await readEvents()).doseLogs).toMatchObject([{ takenAt, offsetMinutes: 540 }]);
  });

  test.each([
    ['07:30', '06:00'],
    ['07:31', null],
  ])('gives a log moved to %s the scheduled time %s', async (time, scheduledTime) => {
    const { context, readEvents } = await openLoggingDiary(NOW, [levodopa, log]);
    await saveDoseLog(context, { ...edit, takenAt: Date.parse(`2027-06-09T${time}+09:00`) });
    expect((await readEvents()).doseLogs).toMatchObject([{ scheduledTime }]);
  });

  test('does not repeat the duplicate question for a changed note', async () => {
    const { context } = await openLoggingDiary(NOW, [
      levodopa,
      log,
      factory.buildDose(levodopa, '2027-06-09T06:08+09:00'),
    ]);
    expect((await saveDoseLog(context, { ...edit, note: 'With food' })).ok).toBe(true);
  });

  test('keeps the name of a deleted medication', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [createTombstone(levodopa), log]);
    await saveDoseLog(context, { ...edit, amount: '2' });
    expect(getAmountsByName(await readEvents())).toEqual([['Levodopa', 2]]);
  });

  test('copies the name of a newly chosen medication', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [levodopa, rasagiline, log]);
    await saveDoseLog(context, { ...edit, medicationId: rasagiline.record.id });
    expect(getAmountsByName(await readEvents())).toEqual([['Rasagiline', 1]]);
  });
});
