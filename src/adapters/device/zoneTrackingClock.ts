import { getCalendars } from 'expo-localization';

import type { TimeZone } from '../../domain/time/calendar';
import type { Clock } from '../../types/clock';
import { deviceClock } from './clock';
import { appLifecycle } from './lifecycle';

/** Does not match an offset of zero that is formatted as "GMT" alone. */
const OFFSET_PATTERN = /GMT([+-])(\d{1,2})(?::(\d{2}))?/;

function getSystemZoneName(): string | null {
  return getCalendars()[0].timeZone;
}

function createSystemZone(): TimeZone {
  // `timeZone` defaults to the system's. Hermes on iOS rejects some valid names passed explicitly.
  const formatter = new Intl.DateTimeFormat('en-US', { timeZoneName: 'longOffset' });
  return {
    getOffsetMinutes(instant) {
      const [, sign, hours = 0, minutes = 0] = OFFSET_PATTERN.exec(formatter.format(instant)) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },
  };
}

/**
 * Hermes caches the offsets of `Date`, and React Native does not reset that cache when the time
 * zone changes. After a change this clock reads offsets from `Intl`, which is slower. Create it
 * before any other lifecycle listener is added, so that those see the new zone.
 */
export function createZoneTrackingClock(): Clock {
  let zoneName = getSystemZoneName();
  let zone: TimeZone = deviceClock;

  appLifecycle.subscribe(() => {
    const currentZoneName = getSystemZoneName();
    if (currentZoneName === zoneName) return;
    zoneName = currentZoneName;
    zone = createSystemZone();
  });

  return { now: deviceClock.now, getOffsetMinutes: (instant) => zone.getOffsetMinutes(instant) };
}
