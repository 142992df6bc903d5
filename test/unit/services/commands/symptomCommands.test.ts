import { createMemoryDiary } from '../../../../dev/memory/memoryDiary';
import { deleteEvents } from '../../../../src/services/commands/eventCommands';
import { logSymptom, updateSymptom } from '../../../../src/services/commands/symptomCommands';

const NOW = '2026-05-01T09:00+09:00';
const TREMOR = { type: 'tremor', severity: 3 };

let diary;
beforeEach(async () => {
  diary = await createMemoryDiary({ now: NOW, zone: 'Asia/Tokyo' });
});
afterEach(() => diary.account.close());

async function readSymptoms(month = '2026-05') {
  return (await diary.context.repository.readMonth(month)).symptoms;
}

test('a symptom is logged at the current time and offset', async () => {
  await logSymptom(diary.context, TREMOR);
  expect(await readSymptoms()).toMatchObject([
    { ...TREMOR, at: Date.parse(NOW), offsetMinutes: 540 },
  ]);
});

test('undo removes the symptom', async () => {
  const result = await logSymptom(diary.context, TREMOR);
  await result.value.undo();
  expect(await readSymptoms()).toEqual([]);
});

test.each([
  [{ type: null }, ['type']],
  [{ severity: 6 }, ['severity']],
  [{ type: 'other', otherText: ' ', severity: null }, ['severity', 'otherText']],
  [{ note: 'x'.repeat(501) }, ['note']],
  [{ at: Date.parse('2026-05-01T09:06+09:00') }, ['at']],
])(
  'invalid draft %# is refused with an error for each invalid field',
  async (fields, expectedFields) => {
    const { refusal } = await logSymptom(diary.context, { ...TREMOR, ...fields });
    expect(Object.keys(refusal.fieldErrors)).toEqual(expectedFields);
  },
);

describe('a logged symptom', () => {
  let existing;
  beforeEach(async () => {
    await logSymptom(diary.context, { type: 'other', otherText: 'Nausea', severity: 2 });
    [existing] = await readSymptoms();
  });

  test('loses its free text when its type changes', async () => {
    await updateSymptom(diary.context, existing, { ...TREMOR, otherText: 'Nausea' });
    expect(await readSymptoms()).toMatchObject([{ type: 'tremor', otherText: null }]);
  });

  test('keeps its offset when edited after travel', async () => {
    diary.clock.setZone('America/New_York');
    await updateSymptom(diary.context, existing, { ...TREMOR, at: existing.at - 60_000 });
    expect(await readSymptoms()).toMatchObject([{ offsetMinutes: 540 }]);
  });

  test('stays editable after the clock is set back', async () => {
    diary.clock.setTime('2026-05-01T08:00+09:00');
    await updateSymptom(diary.context, existing, { ...TREMOR, at: existing.at });
    expect(await readSymptoms()).toMatchObject([TREMOR]);
  });

  test('cannot be moved to the future', async () => {
    const at = Date.parse('2026-05-01T09:06+09:00');
    const { refusal } = await updateSymptom(diary.context, existing, { ...TREMOR, at });
    expect(refusal.code).toBe('future');
  });

  test('moves to the month of its new time', async () => {
    await updateSymptom(diary.context, existing, {
      ...TREMOR,
      at: Date.parse('2026-04-30T09:00+09:00'),
    });
    expect([await readSymptoms('2026-04'), await readSymptoms()]).toMatchObject([
      [{ id: existing.id }],
      [],
    ]);
  });

  test('is not revived by a form that was open when it was deleted', async () => {
    await deleteEvents(diary.context, [{ entity: 'symptoms', record: existing }]);
    expect((await updateSymptom(diary.context, existing, TREMOR)).refusal.code).toBe('not-found');
  });
});
