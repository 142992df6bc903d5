import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Snooze } from '../../domain/reminders/snoozes';
import type { Account } from '../../types/account';
import type { Unsubscribe } from '../../types/device';
import type { NotificationStatus } from '../../types/notifications';
import type { Platform } from '../../types/platform';
import { hasReferenceData } from '../completeness';
import { createReconciler, TEST_REQUEST_ID } from './reconciler';
import {
  DEFAULT_REMINDER_PREFERENCES,
  loadReminderValues,
  saveNewPhoneFlag,
  saveReminderPreferences,
  type ReminderPreferences,
} from './reminderPreferences';

/** Keeps planning out of the frames that show the first screen or confirm a log. */
const RECONCILE_DELAY_MS = 500;
export const TEST_DELAY_SECONDS = 5;

type ReminderPlatform = Pick<Platform, 'clock' | 'lifecycle' | 'notifications' | 'storage'>;

export interface ReminderState {
  /** `null` until read from storage. */
  preferences: ReminderPreferences | null;
  status: NotificationStatus | null;
  /** True if the last operation failed, so the pending notifications may be out of date. */
  hasFailed: boolean;
  isOfferVisible: boolean;
  /** True if the diary on this device began with a restore. */
  isNewPhone: boolean;
}

/** Its asynchronous methods never reject: they resolve to `false` on failure. */
function createReminderService({ userId, repository, sync }: Account, platform: ReminderPlatform) {
  const { clock, lifecycle, notifications, storage } = platform;
  const reconcileNotifications = createReconciler(repository, platform);
  const mutex = new Mutex();
  const store = createStore<ReminderState>(() => ({
    preferences: null,
    status: null,
    hasFailed: false,
    isOfferVisible: false,
    isNewPhone: false,
  }));
  let isClosed = false;

  function runOperation(operation: () => Promise<void>): Promise<boolean> {
    return mutex.runExclusive(async () => {
      if (isClosed) return false;
      try {
        await operation();
        return true;
      } catch (error) {
        console.warn('Reminder operation failed:', error);
        store.setState({ hasFailed: true });
        return false;
      }
    });
  }

  async function loadPreferences(): Promise<ReminderPreferences> {
    const values = await loadReminderValues(storage, userId);
    store.setState(values);
    return values.preferences;
  }

  async function reconcileReminders(newSnoozes: readonly Snooze[] = []) {
    const preferences = store.getState().preferences ?? (await loadPreferences());
    const status = await notifications.getStatus();
    store.setState({ status });
    const hasAllMedications = hasReferenceData(sync.store.getState());
    await reconcileNotifications({ preferences, status, newSnoozes, hasAllMedications });
    store.setState({ hasFailed: false });
  }

  const refreshReminders = () => runOperation(reconcileReminders);

  function updatePreferences(patch: Partial<ReminderPreferences>) {
    store.setState({ isOfferVisible: false });
    return runOperation(async () => {
      const current = store.getState().preferences ?? DEFAULT_REMINDER_PREFERENCES;
      const preferences = { ...current, ...patch, hasChosen: true };
      await saveReminderPreferences(storage, userId, preferences);
      store.setState({ preferences });
      if (patch.isEnabled) await notifications.requestPermission();
      await reconcileReminders();
    });
  }

  /** Reconciles until the returned function is called. Pending notifications outlive it. */
  function watchDiary(): Unsubscribe {
    const startTimer = () => setTimeout(() => void refreshReminders(), RECONCILE_DELAY_MS);
    let timer = startTimer();
    const unsubscribeFromDiary = repository.store.subscribe(() => {
      if (!store.getState().preferences?.isEnabled) return;
      clearTimeout(timer);
      // A pull can finish in the background, where the timer would not fire.
      if (lifecycle.getVisibility() === 'background') void refreshReminders();
      else timer = startTimer();
    });
    // Timers pause in the background, and the time zone or permission can change there.
    const unsubscribeFromLifecycle = lifecycle.subscribe(() => void refreshReminders());
    return () => {
      clearTimeout(timer);
      unsubscribeFromDiary();
      unsubscribeFromLifecycle();
    };
  }

  async function offerReminders() {
    await refreshReminders();
    store.setState(({ preferences }) => ({ isOfferVisible: preferences?.hasChosen === false }));
  }

  /** The flag is stored, so that the offer on Home outlasts a relaunch until it is answered. */
  const markNewPhone = () =>
    runOperation(async () => {
      await saveNewPhoneFlag(storage, userId);
      store.setState({ isNewPhone: true });
    });

  /** Resolves to `false` if reminders were turned off after this one was delivered. */
  async function snoozeRound(snooze: Snooze) {
    const isReconciled = await runOperation(() => reconcileReminders([snooze]));
    return isReconciled && store.getState().preferences?.isEnabled === true;
  }

  const sendTestReminder = () =>
    runOperation(() =>
      notifications.schedule({
        id: TEST_REQUEST_ID,
        title: 'Test reminder',
        body: 'This is how a Daytide reminder looks and sounds.',
        trigger: { type: 'instant', at: clock.now() + TEST_DELAY_SECONDS * 1000 },
        roundTime: null,
      }),
    );

  function close() {
    isClosed = true;
    return mutex.waitForUnlock();
  }

  return {
    store,
    watchDiary,
    refreshReminders,
    updatePreferences,
    offerReminders,
    markNewPhone,
    snoozeRound,
    sendTestReminder,
    close,
  };
}

export type ReminderService = ReturnType<typeof createReminderService>;

const serviceByAccount = new WeakMap<Account, ReminderService>();

/** Returns the one service of an open account. It outlives the lock screen. */
export function getReminderService(account: Account, platform: ReminderPlatform): ReminderService {
  const service = serviceByAccount.get(account) ?? createReminderService(account, platform);
  serviceByAccount.set(account, service);
  return service;
}

/** Waits for the operation in flight and refuses later ones. Call it before `cancelAll`. */
export async function closeReminders(account: Account): Promise<void> {
  await serviceByAccount.get(account)?.close();
}
