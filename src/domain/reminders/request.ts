import type { ClockTime, DayKey, Instant } from '../time/calendar';

export type ReminderTrigger =
  /** Repeats at a wall-clock time, with no start or end date. */
  | { type: 'daily'; time: ClockTime }
  /** Repeats like `daily`, on one day of the week. `weekday` is 1 (Sunday) to 7 (Saturday). */
  | { type: 'weekly'; weekday: number; time: ClockTime }
  /** Fires once at a wall-clock time; `at` is that time in the current time zone. */
  | { type: 'calendar'; day: DayKey; time: ClockTime; at: Instant }
  /** Fires once at a fixed instant. */
  | { type: 'instant'; at: Instant };

export interface ReminderRequest {
  /** Scheduling an `id` again replaces the pending request. */
  id: string;
  title: string;
  body: string;
  trigger: ReminderTrigger;
  /** The round that Taken and Snooze apply to; `null` shows no actions. */
  roundTime: ClockTime | null;
}
