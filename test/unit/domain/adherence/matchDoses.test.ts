import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { matchDoses } from '../../../../src/domain/adherence/matchDoses';
import { createMatchInput } from '../../../support/matchInput';

const { buildMedication, buildDose } = createRecordFactory('user-1');

function listDoses(...args: Parameters<typeof createMatchInput>) {
  return matchDoses(createMatchInput(...args)).scheduledDoses;
}

function countDoses(...args: Parameters<typeof createMatchInput>) {
  const { scheduledDoses, unscheduledLogs } = matchDoses(createMatchInput(...args));
  return {
    scheduled: scheduledDoses.filter((dose) => dose.isCounted).length,
    matched: scheduledDoses.filter((dose) => dose.takenLog).length,
    unscheduled: unscheduledLogs.length,
  };
}

describe('matching', () => {
  const morning = buildMedication({ scheduledTimes: ['07:00'] });
  const night = buildMedication({ scheduledTimes: ['23:45'] });

  test('a second log near one time is unscheduled', () => {
    const logs = [buildDose(morning, '2026-02-10T07:00Z'), buildDose(morning, '2026-02-10T07:30Z')];
    expect(countDoses([morning, ...logs])).toEqual({ scheduled: 1, matched: 1, unscheduled: 1 });
  });

  test('a log does not match the dose of another medication', () => {
    const other = buildMedication();
    const records = [morning, other, buildDose(other, '2026-02-10T07:00Z')];
    expect(countDoses(records)).toEqual({ scheduled: 1, matched: 0, unscheduled: 1 });
  });

  test('seconds do not push a log out of the window', () => {
    expect(countDoses([morning, buildDose(morning, '2026-02-10T08:30:59Z')]).matched).toBe(1);
  });

  test('a log after the end of the range credits its last dose', () => {
    expect(countDoses([night, buildDose(night, '2026-02-11T00:20Z')]).matched).toBe(1);
  });

  test('a log that matches a dose before the range is not unscheduled', () => {
    expect(countDoses([night, buildDose(night, '2026-02-10T00:20Z')]).unscheduled).toBe(0);
  });

  test.each([
    ['08:30', 0],
    ['08:31', 1],
  ])('at %s an unlogged 07:00 dose adds %d to the denominator', (time, expectedCount) => {
    expect(countDoses([morning], { now: `2026-02-10T${time}Z` }).scheduled).toBe(expectedCount);
  });

  test('a dose logged early counts before its time', () => {
    const records = [morning, buildDose(morning, '2026-02-10T06:15Z')];
    expect(countDoses(records, { now: '2026-02-10T06:15Z' }).scheduled).toBe(1);
  });

  test('a skipped log is neither matched nor unscheduled', () => {
    const records = [morning, buildDose(morning, '2026-02-10T07:00Z', { status: 'skipped' })];
    expect(countDoses(records)).toEqual({ scheduled: 1, matched: 0, unscheduled: 0 });
  });

  test('a skipped log does not displace a more distant taken log', () => {
    const skipped = buildDose(morning, '2026-02-10T07:00Z', {
      status: 'skipped',
      scheduledDay: '2026-02-10',
      scheduledTime: '07:00',
    });
    const taken = buildDose(morning, '2026-02-10T08:00Z');
    expect(listDoses([morning, skipped, taken])).toMatchObject([
      { takenLog: taken.record, settlingLog: taken.record },
    ]);
  });
});

describe('the day of entry', () => {
  const medication = buildMedication({
    enteredAt: '2026-02-10T07:20Z',
    startDate: '2020-06-01',
    scheduledTimes: ['07:00'],
  });

  test('no dose is scheduled before the medication was entered', () => {
    expect(listDoses([medication], { from: '2026-01-01', to: '2026-02-10' })).toEqual([]);
  });

  test('a dose before entry counts when a log matches it', () => {
    const records = [medication, buildDose(medication, '2026-02-10T07:25Z')];
    expect(countDoses(records)).toEqual({ scheduled: 1, matched: 1, unscheduled: 0 });
  });
});

describe('time zones', () => {
  const zone = 'Europe/Paris';
  const listInstants = (...args: Parameters<typeof createMatchInput>) =>
    listDoses(...args).map((dose) => new Date(dose.at).toISOString().slice(0, 16));

  test('a time that daylight saving skips moves forward by the gap', () => {
    const medication = buildMedication({ scheduledTimes: ['02:30'] });
    expect(listInstants([medication], { zone, from: '2026-03-29' })).toEqual(['2026-03-29T01:30']);
  });

  test('a time that daylight saving repeats counts once', () => {
    const medication = buildMedication({ scheduledTimes: ['02:30'] });
    expect(listInstants([medication], { zone, from: '2026-10-25' })).toEqual(['2026-10-25T00:30']);
  });

  const medication = buildMedication({ scheduledTimes: ['09:00'] });

  test('a past time uses the offset of the nearest log', () => {
    const records = [
      medication,
      buildDose(medication, '2026-02-10T09:00+08:00'),
      buildDose(medication, '2026-02-13T09:00+01:00'),
    ];
    expect(listInstants(records, { zone, from: '2026-02-11', to: '2026-02-12' })).toEqual([
      '2026-02-11T01:00',
      '2026-02-12T08:00',
    ]);
  });

  test.each(['+08:00', '-06:00'])(
    'after travel from %s, a time that can still be logged uses the device zone',
    (offset) => {
      const records = [medication, buildDose(medication, `2026-02-09T09:00${offset}`)];
      const now = '2026-02-10T09:05+01:00';
      expect(listInstants(records, { zone, now })).toEqual(['2026-02-10T08:00']);
    },
  );

  test('after travel east, a past time does not become upcoming again', () => {
    const records = [medication, buildDose(medication, '2026-02-09T09:00-06:00')];
    const now = '2026-02-10T12:00+01:00';
    expect(listInstants(records, { zone, now })).toEqual(['2026-02-10T08:00']);
  });
});
