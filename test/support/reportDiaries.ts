// Diaries that stress the layout of the consultation screen and its report.

import { generateDiary } from '../../dev/sample/generateDiary';
import { SYMPTOM_TYPES } from '../../src/domain/records/events';
import { COUNT_LIMITS, TEXT_LIMITS } from '../../src/domain/records/limits';
import { DAY_MS, HOUR_MS, toClockTime, toZonedInstant } from '../../src/domain/time/calendar';

const QUESTION_TEXT =
  'Since the last visit my afternoons have been harder, mostly after a large lunch, and I would like to know what we could try. ';

function fillToLength(text, length) {
  return ''.padEnd(length, text).trim();
}

/** 25 events a day, every symptom type, and the most questions at their greatest length. */
export function buildHeavyDiary(factory, clock, dayCount = 30) {
  const now = clock.now();
  return [
    ...generateDiary(factory, { now, zone: clock, dayCount, eventsPerDay: 25 }).filter(
      ({ entity }) => entity !== 'doctorQuestions',
    ),
    ...SYMPTOM_TYPES.map((type, index) =>
      factory.buildSymptom(toZonedInstant(now - (index + 1) * 7 * HOUR_MS, clock), {
        type,
        otherText: type === 'other' ? 'Nausea' : null,
      }),
    ),
    ...Array.from({ length: COUNT_LIMITS.doctorQuestions }, (_value, index) =>
      factory.buildQuestion(fillToLength(QUESTION_TEXT, TEXT_LIMITS.question), index),
    ),
  ];
}

/** Each medication has a time of its own. */
export function buildExtraMedications(factory, clock, medicationCount, fields = {}) {
  return Array.from({ length: medicationCount }, (_value, index) =>
    factory.buildMedication({
      enteredAt: toZonedInstant(clock.now() - 20 * DAY_MS + index, clock),
      name: `Medication ${index + 1}`,
      strength: '20 mg',
      scheduledTimes: [toClockTime((7 + 2 * index) * 60 + 30)],
      ...fields,
    }),
  );
}

/** A diary whose patient name, medication names and strengths have their greatest length. */
export function buildLongNameDiary(factory, clock) {
  return [
    ...generateDiary(factory, { now: clock.now(), zone: clock, dayCount: 30 }).filter(
      ({ entity }) => entity !== 'emergencyCard',
    ),
    factory.buildEmergencyCard({
      fullName: fillToLength('Wilhelmina Featherstonehaugh-Montgomery ', TEXT_LIMITS.name),
    }),
    ...['Levodopa-carbidopa-entacapone ', 'レボドパ・カルビドパ配合錠', 'W'].flatMap((name) =>
      buildExtraMedications(factory, clock, 1, {
        name: fillToLength(name, TEXT_LIMITS.name),
        strength: fillToLength('100 mg/25 mg/', TEXT_LIMITS.strength),
      }),
    ),
    factory.buildQuestion(fillToLength('W', TEXT_LIMITS.question), 2),
  ];
}
