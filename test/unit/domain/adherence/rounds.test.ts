import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { findNextRound, listRounds } from '../../../../src/domain/adherence/rounds';
import { createMatchInput } from '../../../support/matchInput';

const { buildMedication, buildDose } = createRecordFactory('user-1');
const DAY = '2026-02-10';
const levodopa = buildMedication({ scheduledTimes: ['08:00', '10:00', '22:00'] });

function buildRoundLog(scheduledTime: string, loggedTime: string, fields = {}) {
  return buildDose(levodopa, `${DAY}T${loggedTime}Z`, {
    scheduledDay: DAY,
    scheduledTime,
    ...fields,
  });
}

function listPendingTimes(records, from = DAY) {
  return listRounds(createMatchInput([levodopa, ...records], { from }))
    .filter((round) => round.pendingDoses.length > 0)
    .map((round) => round.time);
}

function findNextAt(time: string, records) {
  const input = createMatchInput(records, { now: `${DAY}T${time}Z`, to: '2026-02-11' });
  return findNextRound(listRounds(input), input.now);
}

describe('listRounds', () => {
  test('groups the medications that share a time', () => {
    const rasagiline = buildMedication({ name: 'Rasagiline', scheduledTimes: ['08:00'] });
    const rounds = listRounds(createMatchInput([levodopa, rasagiline]));
    expect(rounds.map((round) => round.doses.length)).toEqual([2, 1, 1]);
  });

  test('a round logged late settles itself, not the nearer next round', () => {
    expect(listPendingTimes([buildRoundLog('08:00', '09:20')])).toEqual(['10:00', '22:00']);
  });

  test('a round logged early settles itself, not the nearer previous round', () => {
    expect(listPendingTimes([buildRoundLog('10:00', '08:40')])).toEqual(['08:00', '22:00']);
  });

  test('a round logged outside the match window is settled', () => {
    expect(listPendingTimes([buildRoundLog('10:00', '13:00')])).toEqual(['08:00', '22:00']);
  });

  test('a second log of one round does not settle the next round', () => {
    const logs = [buildRoundLog('08:00', '08:50'), buildRoundLog('08:00', '08:55')];
    expect(listPendingTimes(logs)).toEqual(['10:00', '22:00']);
  });

  test('a log that names no round settles the nearest one', () => {
    expect(listPendingTimes([buildDose(levodopa, `${DAY}T09:45Z`)])).toEqual(['08:00', '22:00']);
  });

  test('a skip marked 15 hours ahead settles its round', () => {
    const skip = buildRoundLog('22:00', '07:00', { status: 'skipped' });
    expect(listPendingTimes([skip])).toEqual(['08:00', '10:00']);
  });

  test("a skip marked 15 hours late leaves the next day's round pending", () => {
    const skip = buildRoundLog('08:00', '23:00', { status: 'skipped' });
    expect(listPendingTimes([skip], '2026-02-11')).toContain('08:00');
  });
});

describe('findNextRound', () => {
  test.each([
    ['07:00', { day: DAY, time: '08:00' }],
    ['09:30', { day: DAY, time: '08:00' }],
    ['09:31', { day: DAY, time: '10:00' }],
    ['23:31', { day: '2026-02-11', time: '08:00' }],
  ])('at %s with nothing logged, returns %j', (time, expected) => {
    expect(findNextAt(time, [levodopa])).toMatchObject(expected);
  });

  test('does not return to an earlier dose once a later one is taken', () => {
    expect(findNextAt('09:00', [levodopa, buildRoundLog('10:00', '09:00')])?.time).toBe('22:00');
  });

  test('moves on when the next dose of the same medication is reached', () => {
    const hourly = buildMedication({ scheduledTimes: ['08:00', '09:00'] });
    expect(findNextAt('09:00', [hourly])?.time).toBe('09:00');
  });

  test('returns null when no medication has times', () => {
    expect(findNextAt('09:00', [buildMedication()])).toBeNull();
  });
});
