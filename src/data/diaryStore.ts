import { createStore } from 'zustand/vanilla';

import {
  EMPTY_EVENTS,
  getEventEpochDay,
  type DiaryEvent,
  type DiaryEvents,
} from '../domain/records/events';
import { getMonthRange, toEpochDay, type MonthKey } from '../domain/time/calendar';
import type { DiaryState } from '../types/diary';
import {
  isMonthPartition,
  OPEN_OFF_PERIODS,
  type Partition,
  type PartitionName,
  type StoredRecord,
} from './partition';
import type { PartitionCache } from './partitionCache';

const EMPTY_STATE: DiaryState = {
  profile: null,
  emergencyCard: null,
  medications: [],
  contacts: [],
  doctorQuestions: [],
  openOffPeriods: [],
  months: {},
};

/** The input of each result of `filterRecords`. A save replaces only the lists that it changes. */
const inputByResult = new WeakMap<readonly unknown[], readonly unknown[]>();

/** Returns `previous` if the filtered list has the same elements, so that selectors see no change. */
function filterRecords<Item>(
  records: readonly Item[] = [],
  previous: readonly Item[],
  isVisible: (record: Item) => boolean = () => true,
): readonly Item[] {
  if (inputByResult.get(previous) === records) return previous;
  const visible = records.filter(isVisible);
  const isUnchanged =
    visible.length === previous.length && visible.every((item, index) => item === previous[index]);
  const result = isUnchanged ? previous : visible;
  inputByResult.set(result, records);
  return result;
}

function isLive(record: StoredRecord): boolean {
  return !record.deleted;
}

/** Leaves out tombstones, and events that an edit moved to another month. */
export function selectMonthEvents(
  month: MonthKey,
  partition: Partition,
  previous = EMPTY_EVENTS,
): DiaryEvents {
  const range = getMonthRange(month);
  const firstDay = toEpochDay(range.from);
  const lastDay = toEpochDay(range.to);
  function isVisible(event: DiaryEvent): boolean {
    const day = getEventEpochDay(event);
    return !event.deleted && day >= firstDay && day <= lastDay;
  }
  return {
    doseLogs: filterRecords(partition.doseLogs, previous.doseLogs, isVisible),
    offPeriods: filterRecords(partition.offPeriods, previous.offPeriods, isVisible),
    symptoms: filterRecords(partition.symptoms, previous.symptoms, isVisible),
    noOffDays: filterRecords(partition.noOffDays, previous.noOffDays, isVisible),
  };
}

function selectState(
  cache: PartitionCache,
  previous: DiaryState,
  changedMonths: readonly MonthKey[],
): DiaryState {
  const months = { ...previous.months };
  for (const month of changedMonths) {
    months[month] = selectMonthEvents(month, cache.get(month), months[month]);
  }
  const { doctorQuestions } = cache.get('doctorQuestions');
  return {
    profile: cache.get('profile').profile?.[0] ?? null,
    emergencyCard: cache.get('emergencyCard').emergencyCard?.[0] ?? null,
    medications: filterRecords(cache.get('medications').medications, previous.medications),
    contacts: filterRecords(cache.get('contacts').contacts, previous.contacts, isLive),
    doctorQuestions: filterRecords(doctorQuestions, previous.doctorQuestions, isLive),
    openOffPeriods: filterRecords(cache.get(OPEN_OFF_PERIODS).offPeriods, previous.openOffPeriods),
    months: changedMonths.length > 0 ? months : previous.months,
  };
}

/** The screens' view of the pinned partitions. */
export function createDiaryStore(cache: PartitionCache) {
  const store = createStore(() => EMPTY_STATE);
  return {
    store,
    publishPartitions(names: readonly PartitionName[]): void {
      if (names.length === 0) return;
      store.setState((state) => selectState(cache, state, names.filter(isMonthPartition)));
    },
  };
}
