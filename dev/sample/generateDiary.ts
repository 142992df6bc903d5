import seedrandom from 'seedrandom';

import type { EntityRecord } from '../../src/domain/records/entities';
import {
  getEventInstant,
  type EventEntity,
  type SymptomType,
} from '../../src/domain/records/events';
import {
  getEpochDay,
  resolveLocalTime,
  toDayKey,
  toMinuteOfDay,
  toZonedInstant,
  type Instant,
  type TimeZone,
} from '../../src/domain/time/calendar';
import type { RecordFactory } from './recordFactory';
import { buildSampleDetails, buildSampleMedications } from './samplePatient';

const COMMON_SYMPTOMS: SymptomType[] = [
  'tremor',
  'tremor',
  'tremor',
  'stiffness',
  'stiffness',
  'slowness',
  'freezing',
  'pain',
  'cramp',
  'dyskinesia',
];
/** Each window holds at most one off period, so periods never overlap. */
const OFF_WINDOWS = [
  { time: '05:20', probability: 0.7 },
  { time: '08:30', probability: 0.3 },
  { time: '11:20', probability: 0.45 },
  { time: '14:20', probability: 0.55 },
  { time: '17:10', probability: 0.8 },
  { time: '20:30', probability: 0.25 },
  { time: '23:20', probability: 0.08 },
];
const DAYS_SINCE_CHANGE = 9;

interface DiaryOptions {
  now: Instant;
  zone: TimeZone;
  dayCount: number;
  seed?: string;
  /** Fills every day to this many events with extra symptoms, and leaves no day unlogged. */
  eventsPerDay?: number;
}

/** Generates the sample patient's whole diary for the `dayCount` days that end at `now`. */
export function generateDiary(
  factory: RecordFactory,
  { now, zone, dayCount, seed = 'daytide', eventsPerDay }: DiaryOptions,
): EntityRecord[] {
  let getRandom = seedrandom(seed);
  const getInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));
  const getTime = (day: number, minute: number) =>
    toZonedInstant(resolveLocalTime(day, minute, zone), zone);

  const today = getEpochDay(now, zone.getOffsetMinutes(now));
  const firstDay = today - dayCount + 1;
  const changeDay = Math.max(firstDay, today - DAYS_SINCE_CHANGE);
  const medications = buildSampleMedications(factory, getTime(firstDay, 0), getTime(changeDay, 1));

  function generateDoses(day: number, medication: EntityRecord<'medications'>) {
    const morning = getTime(day, 60).instant;
    const regimen = medication.record.scheduleHistory.findLast(
      (revision) => revision.effectiveAt <= morning,
    );
    return (regimen?.scheduledTimes ?? []).flatMap((scheduledTime, index) => {
      if (getRandom() < 0.04) return [];
      const delayMinutes = getRandom() < 0.12 ? getInteger(25, 80) : getInteger(-5, 15);
      return factory.buildDose(
        medication,
        getTime(day, toMinuteOfDay(scheduledTime) + delayMinutes),
        {
          scheduledTime,
          scheduledDay: toDayKey(day),
          amount: regimen?.scheduledAmounts[index] ?? 1,
          status: getRandom() < 0.01 ? 'skipped' : 'taken',
        },
      );
    });
  }

  function generateOffTime(day: number): EntityRecord<EventEntity>[] {
    if (day !== today && getRandom() < 0.07) return [factory.buildNoOffDay(getTime(day, 21 * 60))];
    return OFF_WINDOWS.filter(({ probability }) => getRandom() < probability).map(({ time }) => {
      const startMinute = toMinuteOfDay(time) + getInteger(0, 40);
      const note = getRandom() < 0.04 ? 'Froze in the kitchen doorway.' : null;
      return factory.buildOffPeriod(
        getTime(day, startMinute),
        getTime(day, startMinute + getInteger(25, 85)),
        { note },
      );
    });
  }

  function generateSymptom(day: number) {
    const type =
      getRandom() < 0.02
        ? 'falls'
        : (COMMON_SYMPTOMS[getInteger(0, COMMON_SYMPTOMS.length - 1)] ?? 'tremor');
    return factory.buildSymptom(getTime(day, getInteger(6 * 60, 22 * 60)), {
      type,
      severity: getInteger(1, 4),
    });
  }

  function generateDay(day: number) {
    // Seeding each day gives diaries of different lengths the same recent days.
    if (eventsPerDay !== undefined) getRandom = seedrandom(`${seed}/${day}`);
    if (eventsPerDay === undefined && day !== today && getRandom() < 0.06) return [];
    const events = [
      ...medications.flatMap((medication) => generateDoses(day, medication)),
      ...generateOffTime(day),
    ];
    const symptomCount =
      eventsPerDay === undefined ? getInteger(0, 4) : eventsPerDay - events.length;
    return [...events, ...Array.from({ length: symptomCount }, () => generateSymptom(day))];
  }

  const events = Array.from({ length: dayCount }, (_unused, index) => generateDay(firstDay + index))
    .flat()
    .filter(
      ({ entity, record }) =>
        ((entity === 'offPeriods' ? record.endAt : null) ?? getEventInstant(record)) <= now,
    );
  return [...medications, ...buildSampleDetails(factory), ...events];
}
