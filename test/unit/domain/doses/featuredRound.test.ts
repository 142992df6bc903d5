import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { getRoundsRange, listRounds } from '../../../../src/domain/adherence/rounds';
import { findFeaturedRound } from '../../../../src/domain/doses/featuredRound';
import { EMPTY_EVENTS } from '../../../../src/domain/records/events';

const factory = createRecordFactory('user');
const levodopa = factory.buildMedication({ scheduledTimes: ['07:00', '09:00'] });
const morningLog = factory.buildDose(levodopa, '2027-06-10T07:40Z').record;

function findFeaturedRoundAt(time, doseLogs = []) {
  const now = Date.parse(`2027-06-10T${time}Z`);
  const rounds = listRounds({
    medications: [levodopa.record],
    events: { ...EMPTY_EVENTS, doseLogs },
    range: getRoundsRange('2027-06-10'),
    now,
    zone: { getOffsetMinutes: () => 0 },
  });
  return findFeaturedRound(rounds, now);
}

test.each([
  ['05:29', 'upcoming'],
  ['05:30', 'current'],
  ['08:30', 'current'],
])('at %s, the 07:00 round is %s', (time, kind) => {
  expect(findFeaturedRoundAt(time)).toMatchObject({ kind, round: { time: '07:00' } });
});

test('keeps a round that was just logged, although the next one is within its window', () => {
  expect(findFeaturedRoundAt('07:42', [morningLog])).toMatchObject({
    kind: 'logged',
    round: { time: '07:00' },
    nextRound: { time: '09:00' },
  });
});

test('moves to the next round three minutes after a log', () => {
  expect(findFeaturedRoundAt('07:43', [morningLog]).round.time).toBe('09:00');
});

test('moves to tomorrow after the last window of today', () => {
  expect(findFeaturedRoundAt('10:31').round).toMatchObject({ day: '2027-06-11', time: '07:00' });
});
