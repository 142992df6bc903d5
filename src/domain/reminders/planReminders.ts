import type { Round } from '../adherence/rounds';
import { listCalendarDays, type CalendarDay } from '../adherence/scheduledDoses';
import {
  addDays,
  getLocalDay,
  resolveLocalTime,
  toEpochDay,
  toMinuteOfDay,
  type ClockTime,
  type DayKey,
  type DayRange,
  type Instant,
  type TimeZone,
} from '../time/calendar';
import { formatRoundBody } from './content';
import type { ReminderRequest } from './request';
import {
  DAYS_PER_WEEK,
  selectTriggers,
  type PlanCoverage,
  type ReminderSlot,
} from './selectTriggers';

/** Today and the 31 days after it. */
const PLAN_DAY_COUNT = 32;
const RENEWAL_TIME: ClockTime = '12:00';

interface PlanInput {
  /** The rounds of `getPlanRange(today)`. */
  rounds: readonly Round[];
  now: Instant;
  zone: TimeZone;
  showsNames: boolean;
  maxRequestCount: number;
}

/** Starts yesterday, whose rounds can still have a snoozed or delivered reminder. */
export function getPlanRange(today: DayKey): DayRange {
  return { from: addDays(today, -1), to: addDays(today, PLAN_DAY_COUNT - 1) };
}

function listSlots(
  time: ClockTime,
  days: readonly CalendarDay[],
  input: PlanInput,
): ReminderSlot[] {
  const { rounds, now, zone, showsNames } = input;
  const minuteOfDay = toMinuteOfDay(time);
  const pendingRounds = rounds.filter(
    (round) => round.time === time && round.pendingDoses.length > 0,
  );
  return days
    .map(({ epochDay, day }, dayIndex) => {
      const round = pendingRounds.find((candidate) => candidate.day === day);
      const at = round?.at ?? resolveLocalTime(epochDay, minuteOfDay, zone);
      const body = round ? formatRoundBody(round, showsNames) : null;
      return { epochDay, day, dayIndex, at, body };
    })
    .filter((slot) => slot.at > now);
}

/** Lists coverages from best to worst: a surplus reminder does less harm than an absent one. */
function listCoverages(): PlanCoverage[] {
  const dayCounts = Array.from(
    { length: PLAN_DAY_COUNT },
    (_value, index) => PLAN_DAY_COUNT - index,
  );
  return [
    ...dayCounts.map((count) => ({ exactDayCount: count, coveredDayCount: PLAN_DAY_COUNT })),
    ...dayCounts.map((count) => ({ exactDayCount: count, coveredDayCount: count })),
  ];
}

/** Asks the user to open the app on the last exact day, if `requests` go out of date after it. */
function listRenewalRequests(
  requests: readonly ReminderRequest[],
  { exactDayCount }: PlanCoverage,
  { now, zone }: PlanInput,
): ReminderRequest[] {
  const day = addDays(getLocalDay(now, zone), exactDayCount - 1);
  const weekBefore = addDays(day, -DAYS_PER_WEEK);
  const hasExpiringSeries = requests.some(
    ({ trigger }) => trigger.type === 'calendar' && trigger.day > weekBefore,
  );
  const at = resolveLocalTime(toEpochDay(day), toMinuteOfDay(RENEWAL_TIME), zone);
  const needsRenewal = exactDayCount < PLAN_DAY_COUNT || hasExpiringSeries;
  if (!needsRenewal || at <= now) return [];
  return [
    {
      id: 'renewal',
      title: 'Please open Daytide',
      body: 'Opening the app keeps your reminders up to date.',
      trigger: { type: 'calendar', day, time: RENEWAL_TIME, at },
      roundTime: null,
    },
  ];
}

/** Plans one reminder per pending round, with the best coverage that `maxRequestCount` allows. */
export function planReminders(input: PlanInput): ReminderRequest[] {
  const today = getLocalDay(input.now, input.zone);
  const days = listCalendarDays({ ...getPlanRange(today), from: today });
  const times = [...new Set(input.rounds.map((round) => round.time))];
  const series = times
    .map((time) => ({ time, slots: listSlots(time, days, input) }))
    .sort((first, second) => (first.slots[0]?.at ?? 0) - (second.slots[0]?.at ?? 0));

  let plan: ReminderRequest[] = [];
  for (const coverage of listCoverages()) {
    const requests = series.flatMap(({ time, slots }) => selectTriggers(time, slots, coverage));
    plan = [...requests, ...listRenewalRequests(requests, coverage, input)];
    if (plan.length <= input.maxRequestCount) break;
  }
  // If even the smallest plan is too large, the soonest times keep their reminders.
  return plan.slice(0, input.maxRequestCount);
}
