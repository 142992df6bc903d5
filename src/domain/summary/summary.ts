import { getMatchingRange } from '../adherence/matchDoses';
import { listPeriodMedications, selectDoseLogs } from '../medications/periodMedications';
import { listActiveMedications } from '../medications/status';
import type { DoctorQuestion } from '../records/doctorQuestion';
import type { EmergencyCard } from '../records/emergencyCard';
import type { DiaryEvents, DoseLog } from '../records/events';
import type { Medication } from '../records/medication';
import type { Profile } from '../records/profile';
import { sliceEvents } from '../records/sliceEvents';
import {
  getLocalDay,
  type DayKey,
  type DayRange,
  type Instant,
  type TimeZone,
} from '../time/calendar';
import { computeAdherence, type Adherence } from './adherence';
import { listSummaryDays, type SummaryDay } from './days';
import { computeDoseTiming, type DoseTiming } from './doseTiming';
import { listMedicationChanges, type MedicationChange } from './medicationChanges';
import {
  computeOffAverage,
  indexOffTime,
  listMonthlyAverages,
  listYearlyAverages,
  type CalendarAverage,
  type OffAverage,
} from './offAverages';
import { listOffEpisodes, selectOffEpisodes, type OffEpisode } from './offEpisodes';
import { shiftRange } from './period';
import { countSymptoms, type SymptomCount } from './symptomCounts';
import { resolveTimingSelection, type TimingSelection } from './timingSelection';
import { listScheduledTimes, listTypicalHours, type TypicalDay } from './typicalDay';

interface SummaryInput {
  profile: Profile | null;
  emergencyCard: EmergencyCard | null;
  /** Includes stopped and deleted medications. */
  medications: readonly Medication[];
  doctorQuestions: readonly DoctorQuestion[];
  /** Must cover `listSummaryMonths(range)`. */
  events: DiaryEvents;
  /** True while this device lacks records that the summary reads. */
  isIncomplete: boolean;
  range: DayRange;
  now: Instant;
  zone: TimeZone;
}

/** The figures that are computed for both the period and the one before it. */
export interface PeriodFigures {
  range: DayRange;
  offAverage: OffAverage;
  offEpisodes: OffEpisode[];
  adherence: Adherence;
  symptoms: SymptomCount[];
}

/** Everything that the consultation screen and the report show. See docs/figures.md. */
export interface Summary extends PeriodFigures {
  patientName: string;
  today: DayKey;
  isIncomplete: boolean;
  /** Ascending. */
  days: SummaryDay[];
  monthlyAverages: CalendarAverage[];
  yearlyAverages: CalendarAverage[];
  typicalDay: TypicalDay;
  doseTiming: DoseTiming;
  timingSelection: TimingSelection;
  takenDoses: DoseLog[];
  currentMedications: Medication[];
  medicationChanges: MedicationChange[];
  /** The days of `medicationChanges`, ascending. */
  changeDays: ReadonlySet<DayKey>;
  previousRange: DayRange;
  /** Computed on demand: it doubles the dose matching, and the screen shows it collapsed. */
  computePreviousFigures: () => PeriodFigures;
  questions: readonly DoctorQuestion[];
}

export function buildSummary(input: SummaryInput): Summary {
  const { profile, emergencyCard, medications, events, range, now, zone } = input;
  const offTime = indexOffTime(events);
  const offEpisodes = listOffEpisodes(events.offPeriods);

  function computeFigures(periodRange: DayRange): PeriodFigures {
    return {
      range: periodRange,
      offAverage: computeOffAverage(offTime, periodRange),
      offEpisodes: selectOffEpisodes(offEpisodes, periodRange),
      adherence: computeAdherence({ medications, events, range: periodRange, now, zone }),
      symptoms: countSymptoms(sliceEvents(events, periodRange).symptoms, periodRange),
    };
  }

  const figures = computeFigures(range);
  const previousRange = shiftRange(range, -1);
  // Dose timing looks up to one day beyond each end of the period.
  const nearbyEvents = sliceEvents(events, getMatchingRange(range));
  const days = listSummaryDays(nearbyEvents, offTime, range, now);
  const doseLogs = selectDoseLogs(nearbyEvents.doseLogs, range);
  const periodMedications = listPeriodMedications(medications, doseLogs, range);
  const medicationChanges = listMedicationChanges(periodMedications, range);
  const timingSelection = resolveTimingSelection(
    periodMedications,
    profile?.timingMedicationIds ?? null,
  );

  return {
    ...figures,
    patientName: emergencyCard?.fullName || profile?.displayName || '',
    today: getLocalDay(now, zone),
    isIncomplete: input.isIncomplete,
    days,
    typicalDay: {
      hours: listTypicalHours(days),
      scheduledTimes: listScheduledTimes(periodMedications, range.to),
    },
    monthlyAverages: listMonthlyAverages(offTime, range),
    yearlyAverages: listYearlyAverages(offTime, range),
    doseTiming: computeDoseTiming(
      figures.offEpisodes,
      nearbyEvents.doseLogs,
      timingSelection.selected,
    ),
    timingSelection,
    takenDoses: doseLogs.filter((log) => log.status === 'taken'),
    currentMedications: listActiveMedications(medications, now, zone),
    medicationChanges,
    changeDays: new Set(medicationChanges.map(({ day }) => day)),
    previousRange,
    computePreviousFigures: () => computeFigures(previousRange),
    questions: input.doctorQuestions,
  };
}

export function hasRecords({ offAverage }: PeriodFigures): boolean {
  return offAverage.loggedDayCount > 0;
}
