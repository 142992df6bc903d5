import { logDoses, saveDoseLog } from '../../../../src/services/commands/doseCommands';
import {
  changeMedication,
  resumeMedication,
  stopMedication,
} from '../../../../src/services/commands/medicationCommands';
import { loadRounds } from '../../../../src/services/loadRounds';
import { openMedicationDiary } from '../../../support/medicationDiary';
import { buildMedicationDraft } from '../../../support/medicationDraft';

const DAY = '2026-06-01';
const NEXT_DAY = '2026-06-02';

/** Each `clockTime` is on `DAY`. */
async function openDiary(times = ['08:00']) {
  const diary = await openMedicationDiary(buildMedicationDraft(times));
  const { context, clock, id } = diary;

  function logDose(clockTime: string, options = {}) {
    clock.setTime(`${DAY}T${clockTime}Z`);
    return logDoses(context, { doses: [{ medicationId: id }], ...options });
  }

  function changeTimes(clockTime: string, newTimes: string[]) {
    clock.setTime(`${DAY}T${clockTime}Z`);
    return changeMedication(context, id, buildMedicationDraft(newTimes));
  }

  async function listPendingTimes(day = DAY) {
    return (await loadRounds(context, day))
      .filter((round) => round.day === day && round.pendingDoses.length > 0)
      .map((round) => round.time);
  }

  return { ...diary, logDose, changeTimes, listPendingTimes };
}

describe('a dose taken at 08:00', () => {
  async function openLoggedDiary(times?: string[]) {
    const diary = await openDiary(times);
    await diary.logDose('08:00');
    return diary;
  }

  test.each(['08:30', '11:00', '22:00'])('is not pending again at %s', async (newTime) => {
    const { changeTimes, listPendingTimes } = await openLoggedDiary();
    await changeTimes('08:15', [newTime]);
    expect(await listPendingTimes()).toEqual([]);
  });

  test('is pending at its new time on the next day', async () => {
    const { changeTimes, listPendingTimes } = await openLoggedDiary();
    await changeTimes('12:00', ['08:30']);
    expect(await listPendingTimes(NEXT_DAY)).toEqual(['08:30']);
  });

  test('counts once in adherence', async () => {
    const { clock, changeTimes, summarizeDays } = await openLoggedDiary();
    await changeTimes('08:15', ['08:30']);
    clock.setTime(`${DAY}T23:00Z`);
    const { adherence } = await summarizeDays('01');
    expect(adherence.total).toMatchObject({ scheduledCount: 1, matchedCount: 1 });
  });

  test('counts twice if it is also logged at its new time', async () => {
    const { changeTimes, logDose, summarizeDays } = await openLoggedDiary();
    await changeTimes('08:15', ['20:00']);
    await logDose('20:00');
    const { adherence } = await summarizeDays('01');
    expect(adherence.total).toMatchObject({ scheduledCount: 2, matchedCount: 2 });
  });

  test('is not pending after a second move', async () => {
    const { changeTimes, listPendingTimes } = await openLoggedDiary();
    await changeTimes('08:15', ['08:30']);
    await changeTimes('08:40', ['09:00']);
    expect(await listPendingTimes()).toEqual([]);
  });

  test('is not pending after a stop, a move and a restart', async () => {
    const { context, clock, id, changeTimes, listPendingTimes } = await openLoggedDiary();
    clock.setTime(`${DAY}T08:10Z`);
    await stopMedication(context, id);
    await changeTimes('08:15', ['08:30']);
    await resumeMedication(context, id);
    expect(await listPendingTimes()).toEqual([]);
  });

  test.each([
    ['every time moves', ['09:00', '15:00'], ['15:00']],
    ['a time is added', ['08:00', '09:00', '14:00'], ['09:00', '14:00']],
    ['it moves and a time is added', ['08:30', '11:00', '14:00'], ['11:00', '14:00']],
    ['it is removed and another moves', ['15:00'], ['15:00']],
  ])('leaves the other doses pending when %s', async (_description, newTimes, expectedTimes) => {
    const { changeTimes, listPendingTimes } = await openLoggedDiary(['08:00', '14:00']);
    await changeTimes('08:15', newTimes);
    expect(await listPendingTimes()).toEqual(expectedTimes);
  });
});

test('a dose taken early and moved before its old time is settled', async () => {
  const { logDose, changeTimes, listPendingTimes } = await openDiary();
  await logDose('07:30');
  await changeTimes('07:45', ['10:00']);
  expect(await listPendingTimes()).toEqual([]);
});

describe('a dose added in History at 07:30, before 08:00 moves to 10:00,', () => {
  async function moveAfterHistoryLog(otherTimes: string[]) {
    const diary = await openDiary([...otherTimes, '08:00']);
    diary.clock.setTime(`${DAY}T07:30Z`);
    await saveDoseLog(diary.context, {
      medicationId: diary.id,
      takenAt: diary.clock.now(),
      amount: '1',
      status: 'taken',
      note: '',
    });
    await diary.changeTimes('07:45', [...otherTimes, '10:00']);
    return diary;
  }

  test('settles the new time', async () => {
    const { listPendingTimes } = await moveAfterHistoryLog([]);
    expect(await listPendingTimes()).toEqual([]);
  });

  test('leaves the new time pending if it settles another dose', async () => {
    const { listPendingTimes } = await moveAfterHistoryLog(['07:15']);
    expect(await listPendingTimes()).toEqual(['10:00']);
  });
});

test('an extra dose near an already removed time leaves the new time pending', async () => {
  const { logDose, changeTimes, listPendingTimes } = await openDiary();
  await changeTimes('06:15', ['11:00']);
  await logDose('08:00');
  expect(await listPendingTimes()).toEqual(['11:00']);
});

test('a dose logged under its old time after the move is settled', async () => {
  const { logDose, changeTimes, listPendingTimes } = await openDiary();
  await changeTimes('08:15', ['08:30']);
  await logDose('08:20');
  expect(await listPendingTimes()).toEqual([]);
});

test('a dose taken early stays settled through a stop and a restart', async () => {
  const { context, id, logDose, listPendingTimes } = await openDiary();
  await logDose('07:30');
  await stopMedication(context, id);
  await resumeMedication(context, id);
  expect(await listPendingTimes()).toEqual([]);
});

test('a taken dose moved past midnight is not pending that night', async () => {
  const { logDose, changeTimes, listPendingTimes } = await openDiary(['23:00']);
  await logDose('23:00');
  await changeTimes('23:10', ['00:30']);
  expect(await listPendingTimes(NEXT_DAY)).toEqual([]);
});

describe('when one of several moved times crosses midnight', () => {
  test('a taken dose is not pending at its later time', async () => {
    const { logDose, changeTimes, listPendingTimes } = await openDiary(['08:00', '16:00', '23:00']);
    await logDose('08:00');
    await changeTimes('08:15', ['00:00', '09:00', '17:00']);
    expect(await listPendingTimes()).toEqual(['17:00']);
  });

  test('an untaken dose stays pending at its earlier time', async () => {
    const { logDose, changeTimes, listPendingTimes } = await openDiary(['00:00', '08:00', '16:00']);
    await logDose('08:00');
    await changeTimes('10:00', ['07:00', '15:00', '23:00']);
    expect(await listPendingTimes()).toEqual(['15:00', '23:00']);
  });
});

test('a taken dose moved past midnight is not pending when a time is also added', async () => {
  const { logDose, changeTimes, listPendingTimes } = await openDiary(['23:30']);
  await logDose('23:30');
  await changeTimes('23:40', ['00:15', '12:00']);
  expect(await listPendingTimes(NEXT_DAY)).toEqual(['12:00']);
});

test('a skipped dose is pending at its new time', async () => {
  const { logDose, changeTimes, listPendingTimes } = await openDiary();
  await logDose('08:00', { status: 'skipped' });
  await changeTimes('08:15', ['10:00']);
  expect(await listPendingTimes()).toEqual(['10:00']);
});
