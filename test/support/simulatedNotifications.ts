import type { ManualClock } from '../../dev/memory/manualClock';
import type { ReminderRequest, ReminderTrigger } from '../../src/domain/reminders/request';
import { MINUTE_MS } from '../../src/domain/time/calendar';

/** Simulated triggers fire only on multiples of this interval. */
const TICK_MS = 30 * MINUTE_MS;

/**
 * Simulates the stricter behaviour of each system: iOS's limit on pending requests, and Android's
 * alarms, whose next instant is fixed when they are scheduled.
 */
export function createSimulatedNotifications(clock: ManualClock, pendingLimit: number) {
  const alarms = new Map<string, { request: ReminderRequest; fireAt: number }>();
  const getWallClock = (instant: number) =>
    new Date(instant + clock.getOffsetMinutes(instant) * MINUTE_MS);

  function findFireInstant(trigger: ReminderTrigger, after: number): number {
    if ('at' in trigger) return trigger.at;
    const [hour, minute] = trigger.time.split(':').map(Number);
    for (let instant = after - (after % TICK_MS) + TICK_MS; ; instant += TICK_MS) {
      const wallClock = getWallClock(instant);
      const isWeekday = trigger.type === 'daily' || wallClock.getUTCDay() + 1 === trigger.weekday;
      const isTime = wallClock.getUTCHours() === hour && wallClock.getUTCMinutes() === minute;
      if (isWeekday && isTime) return instant;
    }
  }

  function setAlarm(request: ReminderRequest, after: number) {
    const fireAt = findFireInstant(request.trigger, after);
    if (fireAt > after) alarms.set(request.id, { request, fireAt });
  }

  /** Advances the clock. Returns the deliveries in order, each with its "YYYY-MM-DD HH:mm". */
  function advanceTime(durationMs: number) {
    clock.advance(durationMs);
    const deliveries: (ReminderRequest & { localTime: string })[] = [];
    // A repeating alarm is deleted and inserted again, so the iterator visits its next instant.
    for (const { request, fireAt } of alarms.values()) {
      if (fireAt > clock.now()) continue;
      const localTime = getWallClock(fireAt).toISOString().slice(0, 16).replace('T', ' ');
      deliveries.push({ ...request, localTime });
      alarms.delete(request.id);
      setAlarm(request, fireAt);
    }
    return deliveries.sort((first, second) => first.localTime.localeCompare(second.localTime));
  }

  const status = { permission: 'granted', exactAlarms: 'granted' };
  const notifications = {
    pendingLimit,
    getStatus: jest.fn().mockResolvedValue(status),
    requestPermission: jest.fn().mockResolvedValue(status),
    listPendingIds: jest.fn(async () => [...alarms.keys()]),
    schedule: jest.fn(async (request: ReminderRequest) => {
      // iOS discards a request over the limit without an error.
      if (alarms.has(request.id) || alarms.size < pendingLimit) setAlarm(request, clock.now());
    }),
    cancel: jest.fn(async (id: string) => void alarms.delete(id)),
    cancelAll: jest.fn(async () => alarms.clear()),
    dismissRound: jest.fn(),
    openExactAlarmSettings: jest.fn(),
    subscribeToResponses: jest.fn(),
  };
  return { notifications, advanceTime };
}
