import { listRounds, type Round } from '../../domain/adherence/rounds';
import { getPlanRange, planReminders } from '../../domain/reminders/planReminders';
import type { ReminderRequest } from '../../domain/reminders/request';
import { parseSnoozeIds, planSnoozes, type Snooze } from '../../domain/reminders/snoozes';
import { addDays, getLocalDay, listMonths } from '../../domain/time/calendar';
import type { DiaryRepository } from '../../types/diary';
import type { NotificationStatus } from '../../types/notifications';
import type { Platform } from '../../types/platform';
import { loadEvents } from '../loadEvents';
import type { ReminderPreferences } from './reminderPreferences';

/** The reconciler never cancels this request, and keeps one pending slot free for it. */
export const TEST_REQUEST_ID = 'test';

interface ReconcileInput {
  preferences: ReminderPreferences;
  status: NotificationStatus;
  newSnoozes: readonly Snooze[];
  /** False while a restore or a damaged partition may have left medications out of the diary. */
  hasAllMedications: boolean;
}

/** Returns a function that makes the pending notifications match the diary. It is not reentrant. */
export function createReconciler(
  repository: DiaryRepository,
  { clock, notifications }: Pick<Platform, 'clock' | 'notifications'>,
) {
  // Android lists a request even after its alarm is lost, so only this process's calls are trusted.
  const signatureById = new Map<string, string>();
  const dismissedRoundInstants = new Set<number>();

  async function loadPlanRounds(): Promise<Round[]> {
    const today = getLocalDay(clock.now(), clock);
    // Later months of the plan hold no logs, so they are not loaded.
    const months = listMonths({ from: addDays(today, -2), to: addDays(today, 1) });
    const events = await loadEvents(repository, months);
    const { medications } = repository.store.getState();
    return listRounds({
      medications,
      events,
      range: getPlanRange(today),
      now: clock.now(),
      zone: clock,
    });
  }

  function listObsoleteIds(
    plan: readonly ReminderRequest[],
    pendingIds: readonly string[],
    { preferences, hasAllMedications }: ReconcileInput,
  ): string[] {
    const unplannedIds = pendingIds.filter((id) => !plan.some((request) => request.id === id));
    if (hasAllMedications || !preferences.isEnabled) return unplannedIds;
    // A request from an earlier launch may belong to a medication that is missing.
    return unplannedIds.filter((id) => signatureById.has(id));
  }

  async function applyPlan(
    plan: readonly ReminderRequest[],
    pendingIds: readonly string[],
    input: ReconcileInput,
  ) {
    const { status } = input;
    const obsoleteIds = listObsoleteIds(plan, pendingIds, input);
    let freeSlotCount = notifications.pendingLimit - 1 - pendingIds.length;

    // Obsolete requests go last or one at a time, so an interruption leaves reminders in place.
    for (const request of plan) {
      // Android fixes an alarm's instant and exactness when it is scheduled.
      const signature = JSON.stringify([request, status, clock.getOffsetMinutes(clock.now())]);
      const isPending = pendingIds.includes(request.id);
      if (isPending && signatureById.get(request.id) === signature) continue;

      if (!isPending) freeSlotCount -= 1;
      const evictedId = !isPending && freeSlotCount < 0 ? obsoleteIds.pop() : undefined;
      if (evictedId !== undefined) await notifications.cancel(evictedId);
      await notifications.schedule(request);
      signatureById.set(request.id, signature);
    }
    for (const id of obsoleteIds) await notifications.cancel(id);
  }

  async function dismissSettledRounds(rounds: readonly Round[]) {
    const pastRounds = rounds.filter((round) => round.at <= clock.now());
    const latestRoundByTime = new Map(pastRounds.map((round) => [round.time, round]));
    for (const { at, time, pendingDoses } of latestRoundByTime.values()) {
      if (pendingDoses.length > 0 || dismissedRoundInstants.has(at)) continue;
      await notifications.dismissRound(time);
      dismissedRoundInstants.add(at);
    }
  }

  return async function reconcileNotifications(input: ReconcileInput) {
    const { preferences, newSnoozes } = input;
    const { isEnabled, showsNames } = preferences;
    const pendingIds = (await notifications.listPendingIds()).filter(
      (id) => id !== TEST_REQUEST_ID,
    );
    const rounds = isEnabled ? await loadPlanRounds() : [];
    const snoozes = planSnoozes([...parseSnoozeIds(pendingIds), ...newSnoozes], rounds, showsNames);
    const maxRequestCount = notifications.pendingLimit - 1 - snoozes.length;
    const reminders = planReminders({
      rounds,
      now: clock.now(),
      zone: clock,
      showsNames,
      maxRequestCount,
    });

    await applyPlan([...snoozes, ...reminders], pendingIds, input);
    await dismissSettledRounds(rounds);
  };
}
