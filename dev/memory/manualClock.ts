import moment from 'moment-timezone';

import type { Clock } from '../../src/types/clock';

export interface ManualClock extends Clock {
  /** An `isoTime` without an offset is read in the clock's zone. */
  setTime: (isoTime: string) => void;
  advance: (durationMs: number) => void;
  setZone: (ianaZone: string) => void;
}

function findZone(ianaZone: string): moment.MomentZone {
  const zone = moment.tz.zone(ianaZone);
  if (!zone) throw new RangeError(`ianaZone "${ianaZone}" is not a known time zone`);
  return zone;
}

function parseTime(isoTime: string, zone: moment.MomentZone): number {
  const time = moment.tz(isoTime, moment.ISO_8601, zone.name);
  if (!time.isValid()) throw new RangeError(`isoTime "${isoTime}" is not an ISO 8601 time`);
  return time.valueOf();
}

export function createManualClock(isoTime: string, ianaZone = 'UTC'): ManualClock {
  let zone = findZone(ianaZone);
  let now = parseTime(isoTime, zone);
  return {
    now: () => now,
    // moment-timezone counts minutes west of UTC. Subtracting from 0 avoids a negative zero.
    getOffsetMinutes: (instant) => 0 - zone.utcOffset(instant),
    setTime: (time) => {
      now = parseTime(time, zone);
    },
    advance: (durationMs) => {
      now += durationMs;
    },
    setZone: (name) => {
      zone = findZone(name);
    },
  };
}
