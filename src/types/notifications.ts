import type { ReminderRequest } from '../domain/reminders/request';
import type { ClockTime, Instant } from '../domain/time/calendar';
import type { Unsubscribe } from './device';

export interface ReminderResponse {
  action: 'taken' | 'snooze' | 'open';
  roundTime: ClockTime;
  deliveredAt: Instant;
}

export interface NotificationStatus {
  /** `undetermined` means that `requestPermission` can still show the system prompt. */
  permission: 'granted' | 'denied' | 'undetermined';
  /** Android delays reminders without the exact-alarm permission. */
  exactAlarms: 'granted' | 'denied' | 'not-applicable';
}

export interface Notifications {
  /** The number of pending notifications that the operating system keeps. */
  pendingLimit: number;
  getStatus: () => Promise<NotificationStatus>;
  requestPermission: () => Promise<NotificationStatus>;
  openExactAlarmSettings: () => Promise<void>;
  /** On Android, an ID stays listed after a force stop has removed its alarm. */
  listPendingIds: () => Promise<string[]>;
  /** Ignores a one-off request whose time has passed. */
  schedule: (request: ReminderRequest) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Removes the delivered notifications of one round from the notification centre. */
  dismissRound: (roundTime: ClockTime) => Promise<void>;
  /** Removes every pending and delivered notification, and every undelivered response. */
  cancelAll: () => Promise<void>;
  /** Delivers each response once, including one that arrived while nothing was subscribed. */
  subscribeToResponses: (listener: (response: ReminderResponse) => void) => Unsubscribe;
}
