import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { listRounds } from '../../../../src/domain/adherence/rounds';
import { resolveReminder } from '../../../../src/domain/reminders/resolveReminder';
import { createMatchInput } from '../../../support/matchInput';

const { buildMedication, buildDose } = createRecordFactory('user-1');
const medication = buildMedication({ scheduledTimes: ['08:00', '23:50'] });

/** Times are "DDTHH:mm" in February 2026. */
function resolveResponse(roundTime: string, deliveryTime: string, responseTime: string, logs = []) {
  const input = createMatchInput([medication, ...logs], {
    now: `2026-02-${responseTime}Z`,
    from: '2026-02-09',
    to: '2026-02-12',
  });
  const deliveredAt = Date.parse(`2026-02-${deliveryTime}Z`);
  return resolveReminder({ roundTime, deliveredAt }, listRounds(input), input.now);
}

test('a response within 30 minutes of delivery is current', () => {
  expect(resolveResponse('08:00', '10T08:00', '10T08:30').state).toBe('current');
});

test('a response more than 30 minutes after delivery is late', () => {
  expect(resolveResponse('08:00', '10T08:00', '10T08:31').state).toBe('late');
});

test('a prompt response to a reminder delivered hours from its time is late', () => {
  expect(resolveResponse('08:00', '10T03:00', '10T03:01').state).toBe('late');
});

test('a snoozed reminder delivered after midnight belongs to the previous day', () => {
  expect(resolveResponse('23:50', '11T00:05', '11T00:06')).toMatchObject({
    state: 'current',
    round: { day: '2026-02-10' },
  });
});

test("yesterday's reminder does not resolve to today's round", () => {
  expect(resolveResponse('08:00', '10T08:00', '11T08:05')).toEqual({ state: 'out-of-date' });
});

test.each([
  ['06:29', 'late'],
  ['06:30', 'out-of-date'],
])("at %s, yesterday's 08:00 reminder is %s", (time, expected) => {
  expect(resolveResponse('08:00', '10T08:00', `11T${time}`).state).toBe(expected);
});

test('a reminder for a time that is no longer scheduled is out of date', () => {
  expect(resolveResponse('09:00', '10T09:00', '10T09:01')).toEqual({ state: 'out-of-date' });
});

test('a reminder for a taken round is already logged', () => {
  const logs = [buildDose(medication, '2026-02-10T08:01Z')];
  expect(resolveResponse('08:00', '10T08:00', '10T08:20', logs).state).toBe('already-logged');
});
