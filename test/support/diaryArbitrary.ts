import fc from 'fast-check';

import { SYMPTOM_TYPES } from '../../src/domain/records/events';
import { DAY_MS } from '../../src/domain/time/calendar';

/** Generates events of 5 to 19 May 2026 in mixed offsets. Off periods may overlap. */
export function createDiaryArbitrary(factory) {
  const medication = factory.buildMedication({ scheduledTimes: ['08:00', '14:00', '23:30'] });
  const time = fc.record({
    instant: fc.nat(14 * DAY_MS).map((elapsedMs) => Date.parse('2026-05-05T00:00Z') + elapsedMs),
    offsetMinutes: fc.constantFrom(0, 60, -300, 345),
  });
  const offPeriod = fc
    .tuple(time, fc.integer({ min: 1, max: DAY_MS }))
    .map(([start, durationMs]) =>
      factory.buildOffPeriod(start, { ...start, instant: start.instant + durationMs }),
    );
  const symptom = fc
    .tuple(time, fc.constantFrom(...SYMPTOM_TYPES), fc.integer({ min: 1, max: 5 }))
    .map(([at, type, severity]) => factory.buildSymptom(at, { type, severity }));
  const dose = time.map((at) => factory.buildDose(medication, at));
  const noOffDay = time.map((at) => factory.buildNoOffDay(at));

  return fc
    .array(fc.oneof(offPeriod, symptom, dose, noOffDay), { minLength: 15, maxLength: 40 })
    .map((events) => [medication, factory.buildSymptom('2026-05-12T12:00Z'), ...events]);
}
