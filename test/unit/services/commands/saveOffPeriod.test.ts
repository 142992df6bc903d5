import { endOffPeriod, saveOffPeriod } from '../../../../src/services/commands/offCommands';
import { factory, openLoggingDiary } from '../../../support/loggingDiary';

const NOW = '2027-06-10T15:00Z';

function createDraft(start, end) {
  return { startAt: Date.parse(start), endAt: Date.parse(end), note: '' };
}

function createEdit({ record }, changes) {
  return { existing: record, startAt: record.startAt, endAt: record.endAt, note: '', ...changes };
}

describe('a new period', () => {
  test.each([
    ['2027-06-08T07:00Z', '2027-06-09T07:00Z', undefined],
    ['2027-06-08T07:00Z', '2027-06-09T07:01Z', 'too-long'],
    ['2027-06-10T07:00Z', '2027-06-10T07:00Z', 'not-after-start'],
    ['2027-06-10T14:00Z', '2027-06-10T15:05Z', undefined],
    ['2027-06-10T14:00Z', '2027-06-10T15:06Z', 'future'],
  ])('from %s to %s has the refusal code %s', async (start, end, expected) => {
    const { context } = await openLoggingDiary(NOW);
    expect((await saveOffPeriod(context, createDraft(start, end))).refusal?.code).toBe(expected);
  });

  test('is deleted by undo', async () => {
    const { context, readEvents } = await openLoggingDiary(NOW);
    const draft = createDraft('2027-06-10T14:00Z', '2027-06-10T14:30Z');
    await (await saveOffPeriod(context, draft)).value.undo();
    expect((await readEvents()).offPeriods).toEqual([]);
  });

  test('is checked against an overnight period of the previous month', async () => {
    const { context } = await openLoggingDiary(NOW, [
      factory.buildOffPeriod('2026-10-31T23:00Z', '2026-11-01T02:00Z'),
    ]);
    const result = await saveOffPeriod(
      context,
      createDraft('2026-11-01T01:00Z', '2026-11-01T03:00Z'),
    );
    expect(result.refusal).toMatchObject({ code: 'overlap', conflict: { month: '2026-10' } });
  });

  test('is refused after the start of an open period', async () => {
    const { context } = await openLoggingDiary(NOW, [
      factory.buildOffPeriod('2027-06-10T13:00Z', null),
    ]);
    const result = await saveOffPeriod(
      context,
      createDraft('2027-06-10T14:00Z', '2027-06-10T14:30Z'),
    );
    expect(result.refusal.message).toBe(
      'This overlaps the off period that began at 13:00 and has not ended.',
    );
  });

  test('reports an over-long note beside its field', async () => {
    const { context } = await openLoggingDiary(NOW);
    const draft = { ...createDraft('2027-06-10T14:00Z', NOW), note: 'a'.repeat(501) };
    expect((await saveOffPeriod(context, draft)).refusal.fieldErrors.note).toContain('501');
  });
});

describe('an edit', () => {
  test('keeps the stored offset after travel', async () => {
    const period = factory.buildOffPeriod('2027-06-01T06:00+09:00', '2027-06-01T07:00+09:00');
    const { context, readEvents } = await openLoggingDiary(NOW, [period], 'Europe/London');
    const startAt = Date.parse('2027-06-01T05:30+09:00');
    await saveOffPeriod(context, createEdit(period, { startAt }));
    expect((await readEvents()).offPeriods).toMatchObject([
      { startAt, offsetMinutes: 540, endOffsetMinutes: 540 },
    ]);
  });

  test('takes the other offset across a daylight-saving change', async () => {
    const period = factory.buildOffPeriod('2027-03-28T03:00+01:00', '2027-03-28T04:00+01:00');
    const { context, readEvents } = await openLoggingDiary(NOW, [period], 'Europe/London');
    await saveOffPeriod(context, createEdit(period, { startAt: Date.parse('2027-03-28T00:30Z') }));
    expect((await readEvents()).offPeriods).toMatchObject([
      { offsetMinutes: 0, endOffsetMinutes: 60 },
    ]);
  });

  test('does not reopen a period that ended while the form was open', async () => {
    const period = factory.buildOffPeriod('2027-06-10T14:00Z', null);
    const { context, readEvents } = await openLoggingDiary(NOW, [period]);
    await endOffPeriod(context);
    await saveOffPeriod(context, createEdit(period, { note: 'At the shop' }));
    expect((await readEvents()).offPeriods).toMatchObject([
      { endAt: Date.parse(NOW), note: 'At the shop' },
    ]);
  });

  test('of the note is accepted after the clock was set back', async () => {
    const period = factory.buildOffPeriod('2027-06-11T09:00Z', '2027-06-11T10:00Z');
    const { context } = await openLoggingDiary(NOW, [period]);
    expect((await saveOffPeriod(context, createEdit(period, { note: 'Mild' }))).ok).toBe(true);
  });

  test('is refused when the period is no longer stored', async () => {
    const period = factory.buildOffPeriod('2027-06-10T09:00Z', '2027-06-10T10:00Z');
    const { context } = await openLoggingDiary(NOW);
    const result = await saveOffPeriod(context, createEdit(period, { note: 'Mild' }));
    expect(result.refusal.code).toBe('not-found');
  });
});
