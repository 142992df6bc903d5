import fc from 'fast-check';

import { collectOverlappingIds } from '../../../../src/domain/off/overlap';
import { MINUTE_MS } from '../../../../src/domain/time/calendar';
import { deleteEvents } from '../../../../src/services/commands/eventCommands';
import {
  endOffPeriod,
  moveOffStart,
  saveOffPeriod,
  startOffPeriod,
} from '../../../../src/services/commands/offCommands';
import { factory, openLoggingDiary } from '../../../support/loggingDiary';

const NOW = '2027-06-10T15:00Z';

function toInstant(time) {
  return Date.parse(`2027-06-10T${time}Z`);
}

function buildPeriod(start, end = null) {
  return factory.buildOffPeriod(`2027-06-10T${start}Z`, end && `2027-06-10T${end}Z`);
}

describe('startOffPeriod', () => {
  test('opens a period at the current time and offset', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [], 'Asia/Kolkata');
    await startOffPeriod(context);
    expect((await readEvents()).offPeriods).toMatchObject([
      { startAt: toInstant('15:00'), endAt: null, offsetMinutes: 330 },
    ]);
  });

  test('accepts only one of two concurrent starts', async () => {
    const { context } = await openLoggingDiary(NOW);
    const results = await Promise.all([startOffPeriod(context), startOffPeriod(context)]);
    expect(results).toMatchObject([{ ok: true }, { refusal: { code: 'already-open' } }]);
  });

  test('is refused while a period from months ago is open', async () => {
    const { context } = await openLoggingDiary(NOW, [
      factory.buildOffPeriod('2027-01-05T09:00Z', null),
    ]);
    expect((await startOffPeriod(context)).refusal.code).toBe('already-open');
  });

  test('is accepted within the minute of the last end', async () => {
    const { context } = await openLoggingDiary(NOW, [buildPeriod('14:00', '15:00:40')]);
    expect((await startOffPeriod(context)).ok).toBe(true);
  });

  test('names a period whose end is still ahead of the clock', async () => {
    const other = buildPeriod('14:00', '15:04');
    const { context } = await openLoggingDiary(NOW, [other]);
    expect((await startOffPeriod(context)).refusal).toEqual({
      code: 'overlap',
      message: 'This overlaps the off period from 14:00 to 15:04.',
      conflict: { id: other.record.id, month: '2027-06' },
    });
  });

  test('undo deletes the period', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW);
    await (await startOffPeriod(context)).value.undo();
    expect((await readEvents()).offPeriods).toEqual([]);
  });
});

describe('endOffPeriod', () => {
  test('confirms the duration', async () => {
    const { context } = await openLoggingDiary(NOW, [buildPeriod('13:55')]);
    expect((await endOffPeriod(context)).value.message).toBe('Off period ended after 1 h 5 min');
  });

  test('closes both open periods from two devices', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [
      buildPeriod('14:00'),
      buildPeriod('14:20'),
    ]);
    await endOffPeriod(context);
    const endAt = toInstant('15:00');
    expect((await readEvents()).offPeriods).toMatchObject([{ endAt }, { endAt }]);
  });

  test('leaves open a period that started after the chosen end', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [
      buildPeriod('02:00'),
      buildPeriod('14:20'),
    ]);
    const endAt = toInstant('03:00');
    await endOffPeriod(context, endAt);
    expect((await readEvents()).offPeriods).toMatchObject([{ endAt }, { endAt: null }]);
  });

  test('is not blocked by an overlap from another device', async () => {
    const { context } = await openLoggingDiary(NOW, [
      buildPeriod('14:00'),
      buildPeriod('14:10', '14:30'),
    ]);
    expect((await endOffPeriod(context)).ok).toBe(true);
  });

  test.each([
    ['2027-06-10T13:00Z', 'not-after-start'],
    ['2027-06-11T14:01Z', 'too-long'],
  ])('refuses to end a 14:00 period when the clock reads %s', async (now, code) => {
    const { context } = await openLoggingDiary(now, [buildPeriod('14:00')]);
    expect((await endOffPeriod(context)).refusal.code).toBe(code);
  });

  test('undo reopens every period that it closed', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [
      buildPeriod('14:00'),
      buildPeriod('14:20'),
    ]);
    await (await endOffPeriod(context)).value.undo();
    const open = { endAt: null, endOffsetMinutes: null };
    expect((await readEvents()).offPeriods).toMatchObject([open, open]);
  });

  test.each([
    ['already-open', buildPeriod('15:01')],
    ['overlap', buildPeriod('15:01', '15:03')],
  ])('undo is refused as %s when a later period exists', async (code, laterPeriod) => {
    const { context, repository } = await openLoggingDiary(NOW, [buildPeriod('14:00')]);
    const { undo } = (await endOffPeriod(context)).value;
    await repository.save([laterPeriod]);
    expect((await undo()).refusal.code).toBe(code);
  });

  test('undo does not restore a period that has been deleted', async () => {
    const period = buildPeriod('14:00');
    const { context, readEvents } = await openLoggingDiary(NOW, [period]);
    const { undo } = (await endOffPeriod(context)).value;
    await deleteEvents(context, [period]);
    await undo();
    expect((await readEvents()).offPeriods).toEqual([]);
  });

  test('undo keeps a note that was added since', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [buildPeriod('14:00')]);
    const { undo } = (await endOffPeriod(context)).value;
    const [existing] = (await readEvents()).offPeriods;
    await saveOffPeriod(context, { ...existing, existing, note: 'In the garden' });
    await undo();
    expect((await readEvents()).offPeriods).toMatchObject([{ endAt: null, note: 'In the garden' }]);
  });
});

describe('moveOffStart', () => {
  test('moves the period into the previous month', async () => {
    const { context, repository } = await openLoggingDiary('2027-07-01T00:10Z');
    await startOffPeriod(context);
    await moveOffStart(context, Date.parse('2027-06-30T23:40Z'));
    expect(repository.store.getState().months).toMatchObject({
      '2027-06': { offPeriods: [{ endAt: null, originMonth: '2027-07' }] },
      '2027-07': { offPeriods: [] },
    });
  });

  test('refuses to reach into the previous period', async () => {
    const { context } = await openLoggingDiary(NOW, [
      buildPeriod('14:00', '14:40'),
      buildPeriod('15:00'),
    ]);
    expect((await moveOffStart(context, toInstant('14:30'))).refusal.code).toBe('overlap');
  });

  test('undo restores the start', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW, [buildPeriod('14:58')]);
    await (await moveOffStart(context, toInstant('14:00'))).value.undo();
    expect((await readEvents()).offPeriods).toMatchObject([{ startAt: toInstant('14:58') }]);
  });
});

test('no sequence of commands, undos and clock changes on one device creates an overlap', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('start', 'end', 'move', 'add', 'undo'),
    clockChangeSeconds: fc.integer({ min: -1200, max: 3600 }),
    minutesAgo: fc.integer({ min: 0, max: 120 }),
    undoIndex: fc.nat(5),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }), async (steps) => {
      const { context, clock, readEvents } = await openLoggingDiary('2027-06-30T21:00Z');
      const undos = [];
      for (const { action, clockChangeSeconds, minutesAgo, undoIndex } of steps) {
        clock.advance(clockChangeSeconds * 1000);
        const startAt = clock.now() - minutesAgo * MINUTE_MS;
        const commands = {
          start: () => startOffPeriod(context),
          end: () => endOffPeriod(context),
          move: () => moveOffStart(context, startAt),
          add: () => saveOffPeriod(context, { startAt, endAt: startAt + 10 * MINUTE_MS, note: '' }),
          undo: () => undos[undoIndex]?.(),
        };
        const result = await commands[action]();
        if (result?.value?.undo) undos.unshift(result.value.undo);
        expect(collectOverlappingIds((await readEvents()).offPeriods).size).toBe(0);
      }
    }),
    { seed: 1817, numRuns: 60 },
  );
});
