import { createEventQueue } from '../../src/adapters/device/eventQueue';
import type { ReminderRequest, ReminderTrigger } from '../../src/domain/reminders/request';
import {
  getEpochDay,
  resolveLocalTime,
  toMinuteOfDay,
  type Instant,
} from '../../src/domain/time/calendar';
import type { Notifications, ReminderResponse } from '../../src/types/notifications';
import { browserClock } from './clock';
import { getDeviceState, updateDeviceState } from './deviceState';
import { showSystemDialog } from './systemDialog';

const POLL_INTERVAL_MS = 1000;
const IOS_PENDING_LIMIT = 64;

export const reminderResponses = createEventQueue<ReminderResponse>();

/** Returns when `trigger` fires on the day of `now`, or `null` if it skips that day. */
function getFireTime(trigger: ReminderTrigger, now: Instant): Instant | null {
  if ('at' in trigger) return trigger.at;
  if (trigger.type === 'weekly' && trigger.weekday !== new Date(now).getDay() + 1) return null;
  const today = getEpochDay(now, browserClock.getOffsetMinutes(now));
  return resolveLocalTime(today, toMinuteOfDay(trigger.time), browserClock);
}

function removeRequest(id: string) {
  updateDeviceState({
    pendingReminders: getDeviceState().pendingReminders.filter((request) => request.id !== id),
  });
}

async function deliverRequest({ id, title, body, trigger, roundTime }: ReminderRequest) {
  if ('at' in trigger) removeRequest(id);
  const deliveredAt = browserClock.now();
  const actions = roundTime === null ? [] : ['Taken', 'Snooze'];
  const choice = await showSystemDialog('Notification', [title, body], [...actions, 'Dismiss']);
  if (roundTime !== null && (choice === 'Taken' || choice === 'Snooze')) {
    reminderResponses.emit({
      action: choice === 'Taken' ? 'taken' : 'snooze',
      roundTime,
      deliveredAt,
    });
  }
}

/** Delivers reminders while the page is open. */
export function createBrowserNotifications(): Notifications {
  let polledAt = browserClock.now();
  setInterval(() => {
    const now = browserClock.now();
    for (const request of getDeviceState().pendingReminders) {
      const fireTime = getFireTime(request.trigger, now);
      if (fireTime !== null && fireTime > polledAt && fireTime <= now) void deliverRequest(request);
    }
    polledAt = now;
  }, POLL_INTERVAL_MS);

  async function getStatus() {
    const { notificationPermission, exactAlarms } = getDeviceState();
    return { permission: notificationPermission, exactAlarms };
  }

  return {
    pendingLimit: IOS_PENDING_LIMIT,
    getStatus,
    async requestPermission() {
      if (getDeviceState().notificationPermission === 'undetermined') {
        const choice = await showSystemDialog('Allow notifications?', [], ['Allow', 'Deny']);
        updateDeviceState({ notificationPermission: choice === 'Allow' ? 'granted' : 'denied' });
      }
      return getStatus();
    },
    async openExactAlarmSettings() {
      await showSystemDialog('Phone settings', ['Alarms and reminders'], ['Close']);
    },
    listPendingIds: async () => getDeviceState().pendingReminders.map(({ id }) => id),
    async schedule(request) {
      removeRequest(request.id);
      updateDeviceState({ pendingReminders: [...getDeviceState().pendingReminders, request] });
    },
    cancel: async (id) => removeRequest(id),
    async dismissRound() {
      // A delivered reminder is a modal dialog here, so it is closed before the app can be used.
    },
    async cancelAll() {
      updateDeviceState({ pendingReminders: [] });
      reminderResponses.clear();
    },
    subscribeToResponses: reminderResponses.subscribe,
  };
}
