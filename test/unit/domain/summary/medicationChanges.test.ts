import { createMemoryDiary } from '../../../../dev/memory/memoryDiary';
import {
  describeChangesByDay,
  describeTimingMedications,
} from '../../../../src/domain/summary/descriptions';
import { buildAdherenceTable } from '../../../../src/domain/summary/tables';
import {
  addMedication,
  changeMedication,
  deleteMedication,
  resumeMedication,
  stopMedication,
} from '../../../../src/services/commands/medicationCommands';
import { loadSummary } from '../../../../src/services/report/loadSummary';
import {
  factory,
  getMayTime,
  summarizeRecords,
  TWO_WEEKS,
} from '../../../support/summarizeRecords';

const DRAFT = {
  name: 'Levodopa',
  strength: '100 mg',
  form: 'tablet',
  doseAmount: '1',
  doses: [
    { time: '08:00', amount: '1' },
    { time: '14:00', amount: '1' },
  ],
  startDate: '2021-01-01',
  endDate: null,
};

/** Enters a medication on 8 May. */
async function createDiary(fields = {}) {
  const { context, clock } = await createMemoryDiary({ now: getMayTime(8, '07:00'), zone: 'UTC' });
  const { value: medication } = await addMedication(context, { ...DRAFT, ...fields });

  async function runCommand(dayOfMonth, command, changes = {}) {
    clock.setTime(getMayTime(dayOfMonth, '18:00'));
    const result = await command(context, medication.id, { ...DRAFT, ...fields, ...changes });
    expect(result.ok).toBe(true);
  }

  function summarizeRange(range = TWO_WEEKS) {
    clock.setTime(getMayTime(20, '20:00'));
    return loadSummary(context, range);
  }

  async function listChanges() {
    return describeChangesByDay(await summarizeRange()).map(({ day, text }) => `${day} ${text}`);
  }

  return { runCommand, summarizeRange, listChanges };
}

test.each([
  ['2021-01-01', []],
  ['2026-05-08', ['2026-05-08 Entered in the diary: Levodopa.']],
  ['2026-05-12', ['2026-05-12 Started Levodopa.']],
])('a start date of %s lists %j', async (startDate, expectedChanges) => {
  const diary = await createDiary({ startDate });
  expect(await diary.listChanges()).toEqual(expectedChanges);
});

test('a change names each strength, amount and time that differs', async () => {
  const diary = await createDiary();
  await diary.runCommand(10, changeMedication, {
    strength: '150 mg',
    doses: [
      { time: '08:00', amount: '1.5' },
      { time: '13:00', amount: '0.5' },
    ],
  });
  expect(await diary.listChanges()).toEqual([
    '2026-05-10 Levodopa: strength 150 mg (was 100 mg); 1½ at 08:00 (was 1); added ½ at 13:00; removed 1 at 14:00.',
  ]);
});

test('a change made while stopped is dated at the restart', async () => {
  const diary = await createDiary();
  await diary.runCommand(10, stopMedication);
  await diary.runCommand(12, changeMedication, { strength: '50 mg' });
  await diary.runCommand(15, resumeMedication);
  expect(await diary.listChanges()).toEqual([
    '2026-05-15 Restarted Levodopa. Levodopa: strength 50 mg (was 100 mg).',
    '2026-05-10 Stopped Levodopa.',
  ]);
});

test('a typed end date is a stop on that date', async () => {
  const diary = await createDiary();
  await diary.runCommand(10, changeMedication, { endDate: '2026-05-14' });
  expect(await diary.listChanges()).toEqual(['2026-05-14 Stopped Levodopa.']);
});

test('a change names the strength when two medications share a name', async () => {
  const summary = await summarizeRecords([
    factory.buildMedication({ name: 'Madopar', strength: '125 mg', endDate: '2026-05-10' }),
    factory.buildMedication({ name: 'madopar', strength: '62.5 mg' }),
  ]);
  expect(describeChangesByDay(summary)[0].text).toBe('Stopped Madopar 125\u00A0mg.');
});

test('a medication stopped before its start date lists nothing', async () => {
  const diary = await createDiary({ startDate: '2026-05-15' });
  await diary.runCommand(10, stopMedication);
  expect(await diary.listChanges()).toEqual([]);
});

test('a deleted medication without doses lists nothing', async () => {
  const diary = await createDiary({ startDate: '2026-05-09' });
  await diary.runCommand(10, deleteMedication);
  expect(await diary.listChanges()).toEqual([]);
});

test('the typical day of a past period shows the schedule of that time', async () => {
  const diary = await createDiary();
  await diary.runCommand(15, changeMedication, { doses: [{ time: '09:00', amount: '1' }] });
  const { typicalDay } = await diary.summarizeRange({ from: '2026-05-08', to: '2026-05-14' });
  expect(typicalDay.scheduledTimes).toEqual(['08:00', '14:00']);
});

describe('a period before a change of strength', () => {
  async function summarizeEarlierPeriod() {
    const diary = await createDiary();
    await diary.runCommand(15, changeMedication, { strength: '150 mg' });
    return diary.summarizeRange({ from: '2026-05-08', to: '2026-05-14' });
  }

  test('labels its dose counts with the former strength', async () => {
    const { rows } = buildAdherenceTable(await summarizeEarlierPeriod());
    expect(rows[0][0]).toBe('Levodopa 100\u00A0mg');
  });

  test('names the former strength in the dose timing note', async () => {
    const summary = await summarizeEarlierPeriod();
    const timingSelection = { ...summary.timingSelection, isDefault: false };
    expect(describeTimingMedications({ ...summary, timingSelection })).toBe(
      'Counts Levodopa 100\u00A0mg.',
    );
  });
});
