import { listMedicationChanges } from '../../../../src/domain/summary/medicationChanges';
import { logDoses } from '../../../../src/services/commands/doseCommands';
import {
  changeMedication,
  resumeMedication,
  stopMedication,
} from '../../../../src/services/commands/medicationCommands';
import { openMedicationDiary } from '../../../support/medicationDiary';
import { buildMedicationDraft } from '../../../support/medicationDraft';

const DRAFT = buildMedicationDraft(['08:00']);

/** Schedules 08:00 daily from 1 June. Each command runs at 12:00 on its day of June. */
async function openDiary() {
  const diary = await openMedicationDiary(DRAFT);

  function runCommand(dayOfMonth: number, command, fields = {}) {
    diary.clock.setTime(`2026-06-0${dayOfMonth}T12:00Z`);
    return command(diary.context, diary.id, { ...DRAFT, ...fields });
  }

  async function listScheduledDays() {
    return (await diary.listDoses('01', '09')).map(({ day }) => Number(day.slice(8)));
  }

  function listChanges() {
    const range = { from: '2026-06-01', to: '2026-06-09' };
    return listMedicationChanges(diary.getMedications(), range).map(({ kind, day }) => [kind, day]);
  }

  return { ...diary, runCommand, listScheduledDays, listChanges };
}

describe('a backdated end date', () => {
  test('removes the doses after it', async () => {
    const { runCommand, listScheduledDays } = await openDiary();
    await runCommand(6, changeMedication, { endDate: '2026-06-02' });
    expect(await listScheduledDays()).toEqual([1, 2]);
  });

  test('makes a later log unscheduled', async () => {
    const { context, clock, id, runCommand, summarizeDays } = await openDiary();
    clock.setTime('2026-06-04T08:00Z');
    await logDoses(context, { doses: [{ medicationId: id }] });
    await runCommand(6, changeMedication, { endDate: '2026-06-02' });
    const { adherence } = await summarizeDays('04');
    expect(adherence.total).toMatchObject({ scheduledCount: 0, unscheduledCount: 1 });
  });

  test('removes the times from a later typical day', async () => {
    const { runCommand, summarizeDays } = await openDiary();
    await runCommand(6, changeMedication, { endDate: '2026-06-02' });
    expect((await summarizeDays('03', '05')).typicalDay.scheduledTimes).toEqual([]);
  });

  test('removes later edits from the medication changes', async () => {
    const { runCommand, listChanges } = await openDiary();
    await runCommand(4, changeMedication, { doseAmount: '2' });
    await runCommand(6, changeMedication, { doseAmount: '2', endDate: '2026-06-02' });
    expect(listChanges()).toEqual([['stopped', '2026-06-02']]);
  });

  test('also applies to the time before a restart', async () => {
    const { runCommand, listScheduledDays } = await openDiary();
    await runCommand(4, stopMedication);
    await runCommand(5, resumeMedication);
    await runCommand(7, changeMedication, { endDate: '2026-06-02' });
    expect(await listScheduledDays()).toEqual([1, 2]);
  });

  test.each([
    ['2026-06-04', [1, 2, 3, 4]],
    ['2026-06-07', [1, 2, 3, 4, 5, 6, 7]],
    [null, [1, 2, 3, 4, 5, 6, 7, 8, 9]],
  ])('corrected to %s on the same day leaves no gap', async (endDate, expectedDays) => {
    const { runCommand, listScheduledDays } = await openDiary();
    await runCommand(6, changeMedication, { endDate: '2026-06-02' });
    await runCommand(6, changeMedication, { endDate });
    expect(await listScheduledDays()).toEqual(expectedDays);
  });

  test('cleared on the same day is not a medication change', async () => {
    const { runCommand, listChanges } = await openDiary();
    await runCommand(6, changeMedication, { endDate: '2026-06-02' });
    await runCommand(6, changeMedication, { endDate: null });
    expect(listChanges()).toEqual([]);
  });

  test.each(['2026-06-30', null])('changed to %s on a later day keeps the gap', async (endDate) => {
    const { runCommand, listScheduledDays } = await openDiary();
    await runCommand(6, changeMedication, { endDate: '2026-06-02' });
    await runCommand(7, changeMedication, { endDate });
    expect(await listScheduledDays()).toEqual([1, 2, 8, 9]);
  });

  test('followed by Start again on the same day keeps the gap', async () => {
    const { runCommand, listScheduledDays } = await openDiary();
    await runCommand(6, changeMedication, { endDate: '2026-06-02' });
    await runCommand(6, resumeMedication);
    expect(await listScheduledDays()).toEqual([1, 2, 7, 8, 9]);
  });
});

describe('the end date of a medication marked as stopped', () => {
  test('can be moved earlier', async () => {
    const { runCommand, listScheduledDays } = await openDiary();
    await runCommand(6, stopMedication);
    await runCommand(7, changeMedication, { endDate: '2026-06-02' });
    expect(await listScheduledDays()).toEqual([1, 2]);
  });

  test('cannot be moved past the stop', async () => {
    const { runCommand } = await openDiary();
    await runCommand(6, stopMedication);
    const { refusal } = await runCommand(8, changeMedication, { endDate: '2026-06-07' });
    expect(refusal.fieldErrors.endDate).toMatch(/stopped on 6 Jun/);
  });
});

describe('a start date moved later', () => {
  test('removes the doses before it', async () => {
    const { runCommand, listScheduledDays } = await openDiary();
    await runCommand(8, changeMedication, { startDate: '2026-06-07' });
    expect(await listScheduledDays()).toEqual([7, 8, 9]);
  });

  test('and moved back restores them', async () => {
    const { runCommand, listScheduledDays } = await openDiary();
    await runCommand(8, changeMedication, { startDate: '2026-06-07' });
    await runCommand(9, changeMedication, { startDate: '2026-06-05' });
    expect(await listScheduledDays()).toEqual([5, 6, 7, 8, 9]);
  });

  test.each([
    ['2026-06-02', [2, 3, 7, 8, 9]],
    ['2026-06-08', [1, 2, 3, 8, 9]],
  ])(
    'to %s after a restart narrows only the course it falls in',
    async (startDate, expectedDays) => {
      const { runCommand, listScheduledDays } = await openDiary();
      await runCommand(3, stopMedication);
      await runCommand(6, resumeMedication);
      await runCommand(9, changeMedication, { startDate });
      expect(await listScheduledDays()).toEqual(expectedDays);
    },
  );
});
