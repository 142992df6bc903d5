import fc from 'fast-check';

import { createMemoryDiary } from '../../../../dev/memory/memoryDiary';
import { matchDoses } from '../../../../src/domain/adherence/matchDoses';
import { listActiveMedications } from '../../../../src/domain/medications/status';
import { HOUR_MS } from '../../../../src/domain/time/calendar';
import { logDoses } from '../../../../src/services/commands/doseCommands';
import {
  addMedication,
  changeMedication,
  deleteMedication,
  resumeMedication,
  stopMedication,
} from '../../../../src/services/commands/medicationCommands';
import { loadEvents } from '../../../../src/services/loadEvents';
import { buildMedicationDraft } from '../../../support/medicationDraft';

/** Opens a diary on 1 June 2026 at 06:00 with one medication. */
async function openDiary(draft = buildMedicationDraft(['08:00', '20:00'])) {
  const { context, clock } = await createMemoryDiary({ now: '2026-06-01T06:00Z' });
  const result = await addMedication(context, draft);
  const getMedications = () => context.repository.store.getState().medications;

  async function listDoses(from: string, to = from) {
    const events = await loadEvents(context.repository, ['2026-06']);
    const range = { from: `2026-06-${from}`, to: `2026-06-${to}` };
    const input = { medications: getMedications(), events, range, now: clock.now(), zone: clock };
    return matchDoses(input).scheduledDoses;
  }

  /** Formats each dose as "DD HH:mm". */
  async function listSchedule(from: string, to = from) {
    return (await listDoses(from, to)).map(({ day, time }) => `${day.slice(8)} ${time}`);
  }

  const id = getMedications()[0]?.id;
  return { context, clock, result, id, getMedications, listDoses, listSchedule };
}

describe('addMedication', () => {
  test('sorts the times and keeps each amount with its time', async () => {
    const doses = [
      { time: '09:00', amount: '½' },
      { time: '12:00', amount: null },
      { time: '06:00', amount: '1 1/2' },
    ];
    const { getMedications } = await openDiary(buildMedicationDraft([], { doses }));
    expect(getMedications()).toMatchObject([
      { scheduledTimes: ['06:00', '09:00', '12:00'], scheduledAmounts: [1.5, 0.5, 1] },
    ]);
  });

  const nineTimes = Array.from({ length: 9 }, (_value, index) => `1${index}:00`);
  test.each([
    ['a blank name', 'name', buildMedicationDraft([], { name: '  ' })],
    ['a long name', 'name', buildMedicationDraft([], { name: 'a'.repeat(81) })],
    ['nine times', 'doses', buildMedicationDraft(nineTimes)],
    ['a repeated time', 'doses', buildMedicationDraft(['08:00', '08:00'])],
    ['an end before the start', 'endDate', buildMedicationDraft([], { endDate: '2025-12-31' })],
    [
      'a zero amount at one time',
      'doses.0.amount',
      buildMedicationDraft([], { doses: [{ time: '08:00', amount: '0' }] }),
    ],
  ])('refuses %s with an error on %s', async (_description, path, draft) => {
    const { result } = await openDiary(draft);
    expect(result).toMatchObject({ refusal: { fieldErrors: { [path]: expect.any(String) } } });
  });
});

describe('changeMedication', () => {
  test('new times apply from the moment of the change', async () => {
    const { context, clock, id, listSchedule } = await openDiary();
    clock.setTime('2026-06-02T12:00Z');
    await changeMedication(context, id, buildMedicationDraft(['09:00', '18:00']));
    expect(await listSchedule('02', '03')).toEqual([
      '02 08:00',
      '02 18:00',
      '03 09:00',
      '03 18:00',
    ]);
  });

  test('a new name adds no revision', async () => {
    const { context, id, getMedications } = await openDiary(buildMedicationDraft([]));
    await changeMedication(context, id, buildMedicationDraft([], { name: 'Madopar' }));
    expect(getMedications()).toMatchObject([
      { name: 'Madopar', scheduleHistory: [{ kind: 'entered' }] },
    ]);
  });

  test('an end date includes its day', async () => {
    const { context, id, listSchedule } = await openDiary();
    await changeMedication(context, id, buildMedicationDraft(['20:00'], { endDate: '2026-06-02' }));
    expect(await listSchedule('01', '05')).toEqual(['01 20:00', '02 20:00']);
  });

  test('extending an expired end date keeps the gap', async () => {
    const draft = buildMedicationDraft(['08:00'], { endDate: '2026-06-01' });
    const { context, clock, id, listSchedule } = await openDiary(draft);
    clock.setTime('2026-06-04T06:00Z');
    await changeMedication(context, id, { ...draft, endDate: null });
    expect(await listSchedule('01', '04')).toEqual(['01 08:00', '04 08:00']);
  });

  test('an edit of a stopped medication does not start it again', async () => {
    const { context, id, listSchedule } = await openDiary();
    await stopMedication(context, id);
    await changeMedication(context, id, buildMedicationDraft(['09:00']));
    expect(await listSchedule('01', '02')).toEqual([]);
  });

  test('a clock set back does not backdate a revision', async () => {
    const { context, clock, id, getMedications } = await openDiary();
    clock.setTime('2026-05-30T06:00Z');
    await changeMedication(context, id, buildMedicationDraft(['09:00']));
    expect(getMedications()[0].scheduleHistory[1].effectiveAt).toBe(
      Date.parse('2026-06-01T06:00Z'),
    );
  });
});

describe('stopMedication and resumeMedication', () => {
  test("a stop keeps the day's earlier doses and drops its later ones", async () => {
    const { context, clock, id, listSchedule } = await openDiary();
    clock.setTime('2026-06-02T12:00Z');
    await stopMedication(context, id);
    expect(await listSchedule('02', '03')).toEqual(['02 08:00']);
  });

  test('a stop sets the end date', async () => {
    const { context, id } = await openDiary();
    expect(await stopMedication(context, id)).toMatchObject({ value: { endDate: '2026-06-01' } });
  });

  test('a stopped medication is inactive on the same day', async () => {
    const { context, clock, id, getMedications } = await openDiary();
    await stopMedication(context, id);
    expect(listActiveMedications(getMedications(), clock.now(), clock)).toEqual([]);
  });

  test('starting again keeps the gap', async () => {
    const { context, clock, id, listSchedule } = await openDiary();
    clock.setTime('2026-06-01T12:00Z');
    await stopMedication(context, id);
    clock.setTime('2026-06-04T12:00Z');
    await resumeMedication(context, id);
    expect(await listSchedule('01', '04')).toEqual(['01 08:00', '04 20:00']);
  });
});

describe('deleteMedication', () => {
  test('a deleted medication without logs leaves the figures', async () => {
    const { context, clock, id, listSchedule } = await openDiary();
    clock.setTime('2026-06-03T12:00Z');
    await deleteMedication(context, id);
    expect(await listSchedule('01', '03')).toEqual([]);
  });

  test('a deleted medication with logs keeps its past doses, under the logged name', async () => {
    const { context, clock, id, listDoses } = await openDiary();
    clock.setTime('2026-06-01T08:05Z');
    await logDoses(context, { doses: [{ medicationId: id }] });
    await deleteMedication(context, id);
    expect(await listDoses('01', '03')).toMatchObject([
      { time: '08:00', medication: { name: 'Levodopa' } },
    ]);
  });

  test('a deleted medication cannot be changed', async () => {
    const { context, id } = await openDiary();
    await deleteMedication(context, id);
    const result = await changeMedication(context, id, buildMedicationDraft([]));
    expect(result).toMatchObject({ refusal: { code: 'not-found' } });
  });
});

describe('with a full schedule history', () => {
  async function openFullDiary() {
    const diary = await openDiary();
    const [medication] = diary.getMedications();
    const scheduleHistory = Array(499).fill(medication.scheduleHistory[0]);
    const record = { ...medication, scheduleHistory };
    await diary.context.repository.save([{ entity: 'medications', record }]);
    return diary;
  }

  test('a change is refused', async () => {
    const { context, id } = await openFullDiary();
    const result = await changeMedication(context, id, buildMedicationDraft(['09:00']));
    expect(result).toMatchObject({ refusal: { code: 'limit-reached' } });
  });

  test('a stop succeeds', async () => {
    const { context, id } = await openFullDiary();
    expect((await stopMedication(context, id)).ok).toBe(true);
  });
});

test('no sequence of edits, stops and restarts changes a past dose', async () => {
  const day = fc.integer({ min: 1, max: 9 }).map((dayOfMonth) => `2026-06-0${dayOfMonth}`);
  const edit = fc.record({
    times: fc.subarray(['00:00', '08:00', '13:00', '23:30']),
    doseAmount: fc.constantFrom('1', '2'),
    startDate: day,
    endDate: fc.option(day),
  });
  const step = fc.tuple(fc.nat(40), fc.oneof(edit, fc.constantFrom('stop', 'resume')));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const { context, clock, id, listDoses } = await openDiary();
      const listPastDoses = async () =>
        (await listDoses('01', '20'))
          .filter(({ at }) => at < clock.now())
          .map(({ at, amount }) => ({ at, amount }));

      for (const [elapsedHours, action] of steps) {
        clock.advance(elapsedHours * HOUR_MS);
        const expected = await listPastDoses();
        if (action === 'stop') await stopMedication(context, id);
        else if (action === 'resume') await resumeMedication(context, id);
        else await changeMedication(context, id, buildMedicationDraft(action.times, action));
        expect(await listPastDoses()).toEqual(expected);
      }
    }),
    { seed: 3, numRuns: 100 },
  );
});
