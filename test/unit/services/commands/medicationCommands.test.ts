import fc from 'fast-check';

import { listActiveMedications } from '../../../../src/domain/medications/status';
import { HOUR_MS } from '../../../../src/domain/time/calendar';
import { logDoses } from '../../../../src/services/commands/doseCommands';
import {
  changeMedication,
  deleteMedication,
  resumeMedication,
  stopMedication,
} from '../../../../src/services/commands/medicationCommands';
import { openMedicationDiary } from '../../../support/medicationDiary';
import { buildMedicationDraft } from '../../../support/medicationDraft';

describe('addMedication', () => {
  test('sorts the times and keeps each amount with its time', async () => {
    const doses = [
      { time: '09:00', amount: '½' },
      { time: '12:00', amount: null },
      { time: '06:00', amount: '1 1/2' },
    ];
    const { getMedications } = await openMedicationDiary(buildMedicationDraft([], { doses }));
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
    const { result } = await openMedicationDiary(draft);
    expect(result).toMatchObject({ refusal: { fieldErrors: { [path]: expect.any(String) } } });
  });
});

describe('changeMedication', () => {
  test('new times apply from the moment of the change', async () => {
    const { context, clock, id, listSchedule } = await openMedicationDiary();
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
    const { context, id, getMedications } = await openMedicationDiary(buildMedicationDraft([]));
    await changeMedication(context, id, buildMedicationDraft([], { name: 'Madopar' }));
    expect(getMedications()).toMatchObject([
      { name: 'Madopar', scheduleHistory: [{ kind: 'entered' }] },
    ]);
  });

  test('an end date includes its day', async () => {
    const { context, id, listSchedule } = await openMedicationDiary();
    await changeMedication(context, id, buildMedicationDraft(['20:00'], { endDate: '2026-06-02' }));
    expect(await listSchedule('01', '05')).toEqual(['01 20:00', '02 20:00']);
  });

  test('extending an expired end date keeps the gap', async () => {
    const draft = buildMedicationDraft(['08:00'], { endDate: '2026-06-01' });
    const { context, clock, id, listSchedule } = await openMedicationDiary(draft);
    clock.setTime('2026-06-04T06:00Z');
    await changeMedication(context, id, { ...draft, endDate: null });
    expect(await listSchedule('01', '04')).toEqual(['01 08:00', '04 08:00']);
  });

  test('an edit of a stopped medication does not start it again', async () => {
    const { context, id, listSchedule } = await openMedicationDiary();
    await stopMedication(context, id);
    await changeMedication(context, id, buildMedicationDraft(['09:00']));
    expect(await listSchedule('01', '02')).toEqual([]);
  });

  test('a clock set back does not backdate a revision', async () => {
    const { context, clock, id, getMedications } = await openMedicationDiary();
    clock.setTime('2026-05-30T06:00Z');
    await changeMedication(context, id, buildMedicationDraft(['09:00']));
    expect(getMedications()[0].scheduleHistory[1].effectiveAt).toBe(
      Date.parse('2026-06-01T06:00Z'),
    );
  });
});

describe('stopMedication and resumeMedication', () => {
  test("a stop keeps the day's earlier doses and drops its later ones", async () => {
    const { context, clock, id, listSchedule } = await openMedicationDiary();
    clock.setTime('2026-06-02T12:00Z');
    await stopMedication(context, id);
    expect(await listSchedule('02', '03')).toEqual(['02 08:00']);
  });

  test('a stop sets the end date', async () => {
    const { context, id } = await openMedicationDiary();
    expect(await stopMedication(context, id)).toMatchObject({ value: { endDate: '2026-06-01' } });
  });

  test('a stopped medication is inactive on the same day', async () => {
    const { context, clock, id, getMedications } = await openMedicationDiary();
    await stopMedication(context, id);
    expect(listActiveMedications(getMedications(), clock.now(), clock)).toEqual([]);
  });

  test('starting again keeps the gap', async () => {
    const { context, clock, id, listSchedule } = await openMedicationDiary();
    clock.setTime('2026-06-01T12:00Z');
    await stopMedication(context, id);
    clock.setTime('2026-06-04T12:00Z');
    await resumeMedication(context, id);
    expect(await listSchedule('01', '04')).toEqual(['01 08:00', '04 20:00']);
  });
});

describe('deleteMedication', () => {
  test('a deleted medication without logs leaves the figures', async () => {
    const { context, clock, id, listSchedule } = await openMedicationDiary();
    clock.setTime('2026-06-03T12:00Z');
    await deleteMedication(context, id);
    expect(await listSchedule('01', '03')).toEqual([]);
  });

  test('a deleted medication with logs keeps its past doses, under the logged name', async () => {
    const { context, clock, id, listDoses } = await openMedicationDiary();
    clock.setTime('2026-06-01T08:05Z');
    await logDoses(context, { doses: [{ medicationId: id }] });
    await deleteMedication(context, id);
    expect(await listDoses('01', '03')).toMatchObject([
      { time: '08:00', medication: { name: 'Levodopa' } },
    ]);
  });

  test('a deleted medication cannot be changed', async () => {
    const { context, id } = await openMedicationDiary();
    await deleteMedication(context, id);
    const result = await changeMedication(context, id, buildMedicationDraft([]));
    expect(result).toMatchObject({ refusal: { code: 'not-found' } });
  });
});

describe('with a full schedule history', () => {
  async function openFullDiary() {
    const diary = await openMedicationDiary();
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

describe('for any sequence of edits, stops and restarts', () => {
  const day = fc.integer({ min: 1, max: 9 }).map((dayOfMonth) => `2026-06-0${dayOfMonth}`);

  /** After each step, passes the past doses and every dose that was in force at its own time. */
  function assertAfterEachStep(dateFields, assertDoses) {
    const edit = fc.record({
      times: fc.subarray(['00:00', '08:00', '13:00', '23:30']),
      doseAmount: fc.constantFrom('1', '2'),
      ...dateFields,
    });
    const step = fc.tuple(fc.nat(40), fc.oneof(edit, fc.constantFrom('stop', 'resume')));

    const property = fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const { context, clock, id, listDoses } = await openMedicationDiary();
      const listPastDoses = async () =>
        (await listDoses('01', '20'))
          .filter(({ at }) => at < clock.now())
          .map(({ at, amount }) => ({ at, amount }));
      const originalDoses = [];

      for (const [elapsedHours, action] of steps) {
        const previousStepAt = clock.now();
        clock.advance(elapsedHours * HOUR_MS);
        originalDoses.push(...(await listPastDoses()).filter(({ at }) => at >= previousStepAt));
        if (action === 'stop') await stopMedication(context, id);
        else if (action === 'resume') await resumeMedication(context, id);
        else await changeMedication(context, id, buildMedicationDraft(action.times, action));
        assertDoses(await listPastDoses(), originalDoses);
      }
    });
    return fc.assert(property, { seed: 3, numRuns: 100 });
  }

  test('past doses do not change unless a date is edited', () =>
    assertAfterEachStep({}, (pastDoses, originalDoses) => {
      expect(pastDoses).toEqual(originalDoses);
    }));

  test('an edit of dates never adds or alters a past dose', () =>
    assertAfterEachStep({ startDate: day, endDate: fc.option(day) }, (pastDoses, originalDoses) => {
      expect(originalDoses).toEqual(expect.arrayContaining(pastDoses));
    }));
});
