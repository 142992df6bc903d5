// A snooze is stored only in the ID of its pending notification, so it survives a relaunch.

import type { Round } from '../adherence/rounds';
import { MINUTE_MS, type ClockTime, type DayKey, type Instant } from '../time/calendar';
import { createRoundReminder, formatRoundBody } from './content';
import type { ReminderRequest } from './request';

export const SNOOZE_MINUTES = 10;
const ID_PREFIX = 'snooze';

/** A repeat, at `at`, of the reminder for the round of `day` and `time`. */
export interface Snooze {
  day: DayKey;
  time: ClockTime;
  at: Instant;
}

export function createSnooze({ day, time }: Round, now: Instant): Snooze {
  return { day, time, at: now + SNOOZE_MINUTES * MINUTE_MS };
}

export function parseSnoozeIds(ids: readonly string[]): Snooze[] {
  return ids.flatMap((id) => {
    const [prefix, day = '', time = '', at] = id.split('/');
    return prefix === ID_PREFIX ? { day, time, at: Number(at) } : [];
  });
}

/** Keeps the last of `snoozes` for each round that still has pending doses. */
export function planSnoozes(
  snoozes: readonly Snooze[],
  rounds: readonly Round[],
  showsNames: boolean,
): ReminderRequest[] {
  return rounds.flatMap((round) => {
    const snooze = snoozes.findLast(({ day, time }) => day === round.day && time === round.time);
    if (!snooze || round.pendingDoses.length === 0) return [];
    const { day, time, at } = snooze;
    const id = [ID_PREFIX, day, time, at].join('/');
    return createRoundReminder(id, time, formatRoundBody(round, showsNames), {
      type: 'instant',
      at,
    });
  });
}
