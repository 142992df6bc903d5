import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Instant } from '../../../domain/time/calendar';
import type { ReminderResponse } from '../../../types/notifications';
import { createEventQueue, type EventQueue } from '../eventQueue';
import { ignoreFailure } from '../nativeErrors';
import { SNOOZE_ACTION_ID, TAKEN_ACTION_ID } from './presentation';
import { getRoundTime } from './requests';

/** `notification.date` is in seconds on iOS and in milliseconds on Android. */
function getDeliveryInstant(notification: ExpoNotifications.Notification): Instant {
  return Platform.OS === 'ios' ? Math.round(notification.date * 1000) : notification.date;
}

function toAction(actionId: string): ReminderResponse['action'] {
  return actionId === TAKEN_ACTION_ID || actionId === SNOOZE_ACTION_ID ? actionId : 'open';
}

/** Starts collecting responses, beginning with the one that launched the app. */
export function collectResponses(): EventQueue<ReminderResponse> {
  const responses = createEventQueue<ReminderResponse>();
  const handledKeys = new Set<string>();

  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    const { notification, actionIdentifier } = response;
    const notificationId = notification.request.identifier;
    ExpoNotifications.clearLastNotificationResponse();

    // A daily reminder keeps its identifier, so the date distinguishes its deliveries.
    const responseKey = `${notificationId} ${notification.date} ${actionIdentifier}`;
    if (handledKeys.has(responseKey)) return;
    handledKeys.add(responseKey);

    // Android keeps a notification on screen after one of its actions is pressed.
    ignoreFailure(ExpoNotifications.dismissNotificationAsync(notificationId));

    const roundTime = getRoundTime(notification);
    if (roundTime === null) return;
    responses.emit({
      action: toAction(actionIdentifier),
      roundTime,
      deliveredAt: getDeliveryInstant(notification),
    });
  }

  ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return responses;
}
