import fc from 'fast-check';

import { addDays, DAY_MS, getLocalDay, toClockTime } from '../../../../src/domain/time/calendar';
import { logRound } from '../../../../src/services/commands/doseCommands';
import { buildMedicationDraft } from '../../../support/medicationDraft';
import { openReminderDiary } from '../../../support/reminderDiary';

// The month after FIRST_DAY has a daylight-saving change in the first three zones.
const FIRST_DAY = '2026-03-07';
const DAY_COUNT = 31;
const zones = fc.constantFrom(
  'Europe/London',
  'America/Chicago',
  'Australia/Sydney',
  'Asia/Kolkata',
);

/** Lists `timeCount` hourly times from 06:00. */
function listHourlyTimes(timeCount: number) {
  return Array.from({ length: timeCount }, (_value, index) => toClockTime((6 + index) * 60));
}

function generateDrafts(timeCount: number, dates: fc.Arbitrary<object>) {
  const times = fc.subarray(listHourlyTimes(timeCount), { minLength: 1, maxLength: 8 });
  const draft = fc.tuple(times, dates).map((values) => buildMedicationDraft(...values));
  return fc.array(draft, { minLength: 1, maxLength: 4 });
}

const noDates = fc.constant({});
const endDates = fc.record({
  endDate: fc.option(fc.nat(40).map((count) => addDays(FIRST_DAY, count))),
});
const anyDates = fc
  .tuple(fc.integer({ min: -10, max: 20 }), fc.option(fc.nat(40)))
  .map(([startIndex, duration]) => ({
    startDate: addDays(FIRST_DAY, startIndex),
    endDate: duration === null ? null : addDays(FIRST_DAY, startIndex + duration),
  }));

/** Lists each "YYYY-MM-DD HH:mm" at which a medication is scheduled and was not logged. */
function listExpectedTimes(drafts, loggedRounds: string[] = []) {
  const days = Array.from({ length: DAY_COUNT }, (_value, index) => addDays(FIRST_DAY, index));
  const localTimes = days.flatMap((day) =>
    drafts
      .filter(({ startDate, endDate }) => startDate <= day && day <= (endDate ?? day))
      .flatMap(({ doses }) => doses.map(({ time }) => `${day} ${time}`)),
  );
  return [...new Set(localTimes)].filter((time) => !loggedRounds.includes(time)).sort();
}

function selectRoundTimes(deliveries): string[] {
  return deliveries.filter(({ roundTime }) => roundTime).map(({ localTime }) => localTime);
}

/** Settles today's rounds at `times` ahead of time, and lists them as "YYYY-MM-DD HH:mm". */
async function settleRounds({ context, clock, service }, times: string[]) {
  const day = getLocalDay(clock.now(), clock);
  for (const time of times) await logRound(context, { day, time, status: 'skipped' });
  await service.refreshReminders();
  return times.map((time) => `${day} ${time}`);
}

const now = `${FIRST_DAY}T04:00`;
const options = { seed: 4, numRuns: 30 };

test('unopened for a month, 16 daily times with up to 4 rounds logged ahead remind exactly', async () => {
  const loggedTimes = fc.subarray(listHourlyTimes(16), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      generateDrafts(16, noDates),
      loggedTimes,
      zones,
      async (drafts, times, zone) => {
        const diary = await openReminderDiary(drafts, { now, zone });
        const loggedRounds = await settleRounds(diary, times);
        const deliveries = diary.advanceTime(DAY_COUNT * DAY_MS);
        expect(selectRoundTimes(deliveries)).toEqual(listExpectedTimes(drafts, loggedRounds));
      },
    ),
    options,
  );
});

test('opened daily, any start and end dates remind exactly', async () => {
  const loggedTimes = fc.subarray(listHourlyTimes(16), { maxLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      generateDrafts(16, anyDates),
      loggedTimes,
      zones,
      async (drafts, times, zone) => {
        const diary = await openReminderDiary(drafts, { now, zone });
        const loggedRounds = [];
        const deliveries = [];
        for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
          loggedRounds.push(...(await settleRounds(diary, times)));
          deliveries.push(...diary.advanceTime(DAY_MS));
        }
        expect(selectRoundTimes(deliveries)).toEqual(listExpectedTimes(drafts, loggedRounds));
      },
    ),
    { ...options, numRuns: 10 },
  );
});

test('unopened for a month, end dates never cause a reminder to be omitted', async () => {
  await fc.assert(
    fc.asyncProperty(generateDrafts(16, endDates), zones, async (drafts, zone) => {
      const { advanceTime } = await openReminderDiary(drafts, { now, zone });
      const deliveredTimes = selectRoundTimes(advanceTime(DAY_COUNT * DAY_MS));
      expect(listExpectedTimes(drafts).filter((time) => !deliveredTimes.includes(time))).toEqual(
        [],
      );
    }),
    options,
  );
});

test('unopened, any dates remind exactly through the day that asks to open the app', async () => {
  await fc.assert(
    fc.asyncProperty(generateDrafts(16, anyDates), zones, async (drafts, zone) => {
      const { advanceTime } = await openReminderDiary(drafts, { now, zone });
      const deliveries = advanceTime(DAY_COUNT * DAY_MS);
      const renewal = deliveries.find(({ roundTime }) => roundTime === null);
      const isCovered = (time: string) => !renewal || time.slice(0, 10) <= renewal.localTime;
      expect(selectRoundTimes(deliveries).filter(isCovered)).toEqual(
        listExpectedTimes(drafts).filter(isCovered),
      );
    }),
    options,
  );
});

test("unopened for a month, any dates on 12 daily times remind exactly at Android's limit", async () => {
  await fc.assert(
    fc.asyncProperty(generateDrafts(12, anyDates), zones, async (drafts, zone) => {
      const { advanceTime } = await openReminderDiary(drafts, { now, zone, pendingLimit: 400 });
      expect(selectRoundTimes(advanceTime(DAY_COUNT * DAY_MS))).toEqual(listExpectedTimes(drafts));
    }),
    options,
  );
});
