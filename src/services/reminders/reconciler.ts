import { listRounds, type Round } from '../../domain/adherence/rounds';
import { getPlanRange, planReminders } from '../../domain/reminders/planReminders';
import type { ReminderRequest } from '../../domain/reminders/request';
import { parseSnoozeIds, planSnoozes, type Snooze } from '../../domain/reminders/snoozes';
import { addDays, DAY_MS, getLocalDay, listMonths } from '../../domain/time/calendar';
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

  async function applyPlan(
    plan: readonly ReminderRequest[],
    pendingIds: readonly string[],
    status: NotificationStatus,
  ) {
    const obsoleteIds = pendingIds.filter((id) => !plan.some((request) => request.id === id));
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
    const now = clock.now();
    for (const { at, time, pendingDoses } of rounds) {
      const isLatestOccurrence = at <= now && now - at < DAY_MS;
      if (!isLatestOccurrence || pendingDoses.length > 0 || dismissedRoundInstants.has(at))
        continue;
      await notifications.dismissRound(time);
      dismissedRoundInstants.add(at);
    }
  }

  return async function reconcileNotifications({
    preferences,
    status,
    newSnoozes,
  }: ReconcileInput) {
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

    await applyPlan([...snoozes, ...reminders], pendingIds, status);
    await dismissSettledRounds(rounds);
  };
}
