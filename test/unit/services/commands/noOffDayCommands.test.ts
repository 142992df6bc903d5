import { listEffectiveNoOffDays } from '../../../../src/domain/off/offTime';
import { logNoOffDay } from '../../../../src/services/commands/noOffDayCommands';
import { startOffPeriod } from '../../../../src/services/commands/offCommands';
import { factory, openLoggingDiary } from '../../../support/loggingDiary';

const NOW = '2027-07-01T15:00Z';

test('a repeat on the same day saves nothing more', async () => {
  const { context, readEvents } = await openLoggingDiary(NOW);
  await logNoOffDay(context);
  await logNoOffDay(context);
  expect((await readEvents()).noOffDays).toHaveLength(1);
});

test.each([
  ['ended this morning', '2027-07-01T00:30Z'],
  ['is still open', null],
])('is refused when a period from yesterday %s', async (_description, end) => {
  const { context } = await openLoggingDiary(NOW, [
    factory.buildOffPeriod('2027-06-30T23:00Z', end),
  ]);
  expect((await logNoOffDay(context)).refusal.code).toBe('overlap');
});

test('a later off period overrides the entry', async () => {
  const { context, readEvents } = await openLoggingDiary(NOW);
  await logNoOffDay(context);
  await startOffPeriod(context);
  expect(listEffectiveNoOffDays(await readEvents())).toEqual([]);
});

test('undoing that off period restores the entry', async () => {
  const { context, readEvents } = await openLoggingDiary(NOW);
  await logNoOffDay(context);
  await (await startOffPeriod(context)).value.undo();
  expect(listEffectiveNoOffDays(await readEvents())).toHaveLength(1);
});
