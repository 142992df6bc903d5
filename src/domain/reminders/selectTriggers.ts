import type { CalendarDay } from '../adherence/scheduledDoses';
import type { ClockTime, Instant } from '../time/calendar';
import { createRoundReminder, PRIVATE_BODY } from './content';
import type { ReminderRequest } from './request';

export const DAYS_PER_WEEK = 7;

/** An upcoming occurrence of one clock time. */
export interface ReminderSlot extends CalendarDay {
  /** Days from today. */
  dayIndex: number;
  at: Instant;
  /** `null` when no reminder may fire: the round is logged, or nothing is scheduled that day. */
  body: string | null;
}

export interface PlanCoverage {
  /** For this many days, no repeating trigger fires on a slot that needs no reminder. */
  exactDayCount: number;
  /** For this many days, every slot that needs a reminder has one. */
  coveredDayCount: number;
}

/** Returns 1 (Sunday) to 7 (Saturday). Epoch day 0 was a Thursday. */
function getWeekday(epochDay: number): number {
  return ((epochDay + 4) % DAYS_PER_WEEK) + 1;
}

/** Returns the body of one repeating request for `slots`, or `null` if they differ too soon. */
function findRepeatingBody(slots: readonly ReminderSlot[], exactDayCount: number): string | null {
  const body = slots[0]?.body ?? null;
  if (body === null) return null;
  const firstChange = slots.find((slot) => slot.body !== body);
  if (!firstChange) return body;
  // A request that outlasts a change must not name a medication that has ended.
  return firstChange.dayIndex < exactDayCount ? null : PRIVATE_BODY;
}

function createDatedRequests(time: ClockTime, slots: readonly ReminderSlot[]): ReminderRequest[] {
  return slots.flatMap(({ day, at, body }) =>
    body === null
      ? []
      : createRoundReminder(`dated/${day}/${time}`, time, body, {
          type: 'calendar',
          day,
          time,
          at,
        }),
  );
}

/**
 * Covers the `slots` of one clock time (consecutive days) with a daily trigger if possible.
 * Otherwise each day of the week gets a weekly trigger if possible, or else dated ones.
 */
export function selectTriggers(
  time: ClockTime,
  slots: readonly ReminderSlot[],
  { exactDayCount, coveredDayCount }: PlanCoverage,
): ReminderRequest[] {
  const dailyBody = findRepeatingBody(slots, exactDayCount);
  if (dailyBody !== null) {
    return [createRoundReminder(`daily/${time}`, time, dailyBody, { type: 'daily', time })];
  }

  return slots.slice(0, DAYS_PER_WEEK).flatMap(({ epochDay }, firstIndex) => {
    const weekdaySlots = slots.filter((_slot, index) => index % DAYS_PER_WEEK === firstIndex);
    const weeklyBody = findRepeatingBody(weekdaySlots, exactDayCount);
    if (weeklyBody === null) {
      const coveredSlots = weekdaySlots.filter((slot) => slot.dayIndex < coveredDayCount);
      return createDatedRequests(time, coveredSlots);
    }
    const trigger = { type: 'weekly', weekday: getWeekday(epochDay), time } as const;
    return createRoundReminder(`weekly/${trigger.weekday}/${time}`, time, weeklyBody, trigger);
  });
}
