import { EMPTY_EVENTS, type DiaryEvents } from './events';

/** Joins the events of consecutive months. An `undefined` month contributes nothing. */
export function joinMonthEvents(months: readonly (DiaryEvents | undefined)[]): DiaryEvents {
  const loaded = months.filter((month) => month !== undefined);
  return {
    doseLogs: EMPTY_EVENTS.doseLogs.concat(...loaded.map((month) => month.doseLogs)),
    offPeriods: EMPTY_EVENTS.offPeriods.concat(...loaded.map((month) => month.offPeriods)),
    symptoms: EMPTY_EVENTS.symptoms.concat(...loaded.map((month) => month.symptoms)),
    noOffDays: EMPTY_EVENTS.noOffDays.concat(...loaded.map((month) => month.noOffDays)),
  };
}
