import {
  SchedulableTriggerInputTypes,
  type Notification,
  type NotificationRequestInput,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderRequest, ReminderTrigger } from '../../../domain/reminders/request';
import type { ClockTime } from '../../../domain/time/calendar';
import { REMINDER_CHANNEL_ID, ROUND_CATEGORY_ID } from './presentation';

/** iOS truncates a trigger date to whole seconds, and throws unless the result is in the future. */
const MINIMUM_LEAD_TIME_MS = 1500;

function toTriggerInput(trigger: ReminderTrigger): SchedulableNotificationTriggerInput {
  const channelId = REMINDER_CHANNEL_ID;
  if (trigger.type === 'daily') {
    return { type: SchedulableTriggerInputTypes.DAILY, ...splitTime(trigger.time), channelId };
  }
  if (trigger.type === 'weekly') {
    const { weekday, time } = trigger;
    return { type: SchedulableTriggerInputTypes.WEEKLY, weekday, ...splitTime(time), channelId };
  }
  // Only iOS has a one-off trigger that follows a change of time zone.
  if (trigger.type === 'calendar' && Platform.OS === 'ios') {
    const [year, month, day] = trigger.day.split('-').map(Number);
    const type = SchedulableTriggerInputTypes.CALENDAR;
    return { type, year, month, day, ...splitTime(trigger.time) };
  }
  return { type: SchedulableTriggerInputTypes.DATE, date: trigger.at, channelId };
}

function splitTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function hasTriggerExpired(trigger: ReminderTrigger): boolean {
  return 'at' in trigger && trigger.at < Date.now() + MINIMUM_LEAD_TIME_MS;
}

export function toRequestInput(request: ReminderRequest): NotificationRequestInput {
  const { id, title, body, trigger, roundTime } = request;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      // Delivered during a Focus, and never deferred to the iOS notification summary.
      interruptionLevel: 'timeSensitive',
      ...(roundTime !== null && { categoryIdentifier: ROUND_CATEGORY_ID, data: { roundTime } }),
    },
    trigger: toTriggerInput(trigger),
  };
}

/** Reads back the `roundTime` that `toRequestInput` stored. */
export function getRoundTime(notification: Notification): ClockTime | null {
  const roundTime = notification.request.content.data?.roundTime;
  return typeof roundTime === 'string' ? roundTime : null;
}
