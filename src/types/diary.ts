import type { StoreApi } from 'zustand/vanilla';

import type { Contact } from '../domain/records/contact';
import type { DoctorQuestion } from '../domain/records/doctorQuestion';
import type { EmergencyCard } from '../domain/records/emergencyCard';
import type { EntityRecord } from '../domain/records/entities';
import type { DiaryEvents, OffPeriod } from '../domain/records/events';
import type { Medication } from '../domain/records/medication';
import type { Profile } from '../domain/records/profile';
import type { MonthKey } from '../domain/time/calendar';

/** Immutable. A value that a write did not change keeps its identity. */
export interface DiaryState {
  profile: Profile | null;
  emergencyCard: EmergencyCard | null;
  /** Includes deleted medications, whose schedules past figures still need. */
  medications: readonly Medication[];
  /** Ascending by `order`. */
  contacts: readonly Contact[];
  /** Ascending by `order`. */
  doctorQuestions: readonly DoctorQuestion[];
  /** Every open period, whatever its month, earliest first. */
  openOffPeriods: readonly OffPeriod[];
  /** The months in memory. An absent month is not loaded; a loaded month may be empty. */
  months: Readonly<Partial<Record<MonthKey, DiaryEvents>>>;
}

/** One account's records on this device. */
export interface DiaryRepository {
  store: StoreApi<DiaryState>;
  /** Loads the missing months into `store` in one storage call. Rejects if the read fails. */
  loadMonths: (months: readonly MonthKey[]) => Promise<void>;
  /** Reads a month without keeping it in memory. */
  readMonth: (month: MonthKey) => Promise<DiaryEvents>;
  /** Lists the months that may hold events, in ascending order. */
  listStoredMonths: () => Promise<MonthKey[]>;
  /**
   * Validates, stamps `updatedAt`, and saves all of `changes` or none. Resolves once they are
   * durable and visible in `store`. A deletion is a change made with `createTombstone`.
   */
  save: (changes: readonly EntityRecord[]) => Promise<void>;
}
