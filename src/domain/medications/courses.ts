import type { Medication, ScheduleRevision } from '../records/medication';
import { getDayKey, type DayKey } from '../time/calendar';

/** The revisions from entry or a restart until the next restart, with their final dates. */
interface Course {
  revisions: ScheduleRevision[];
  startDate: DayKey;
  endDate: DayKey | null;
}

export function getRevisionDay({ effectiveAt, offsetMinutes }: ScheduleRevision): DayKey {
  return getDayKey(effectiveAt, offsetMinutes);
}

function selectLaterStart(first: DayKey, second: DayKey): DayKey {
  return first > second ? first : second;
}

function selectEarlierEnd(first: DayKey | null, second: DayKey | null): DayKey | null {
  if (first === null || second === null) return first ?? second;
  return first < second ? first : second;
}

function groupRevisions(history: readonly ScheduleRevision[]): Course[] {
  const courses: Course[] = [];
  for (const revision of history) {
    const { kind, startDate, endDate } = revision;
    const course = courses.at(-1);
    if (!course || kind === 'resumed') {
      courses.push({ revisions: [revision], startDate, endDate });
      continue;
    }
    course.revisions.push(revision);
    course.endDate = endDate;
    // A stop lowers a future `startDate` only to keep it from exceeding `endDate`.
    if (kind !== 'stopped') course.startDate = startDate;
  }
  return courses;
}

/** Lists the courses in ascending order. A date typed in a later course corrects earlier ones. */
export function listCourses({ scheduleHistory }: Medication): Course[] {
  const courses = groupRevisions(scheduleHistory);
  return courses.map(({ revisions, startDate, endDate }, index) => {
    for (const laterCourse of courses.slice(index + 1)) {
      endDate = selectEarlierEnd(endDate, laterCourse.endDate);
      // A `startDate` after this course's end refers to the restart.
      const isWithinCourse = endDate !== null && laterCourse.startDate <= endDate;
      if (isWithinCourse) startDate = selectLaterStart(startDate, laterCourse.startDate);
    }
    return { revisions, startDate, endDate };
  });
}

/**
 * Returns the history with each revision's dates narrowed to those of its course. The stored
 * revisions keep their own dates, so correcting a mistyped date restores the days that it removed.
 */
export function listEffectiveRevisions(medication: Medication): ScheduleRevision[] {
  return listCourses(medication).flatMap(({ revisions, startDate, endDate }) =>
    revisions.map((revision) => ({
      ...revision,
      startDate: selectLaterStart(revision.startDate, startDate),
      endDate: selectEarlierEnd(revision.endDate, endDate),
    })),
  );
}
