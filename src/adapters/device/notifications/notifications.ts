import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';

import type { Notifications } from '../../../types/notifications';
import { enableForegroundPresentation, registerChannelAndCategory } from './presentation';
import { getRoundTime, hasTriggerExpired, toRequestInput } from './requests';
import { collectResponses } from './responses';
import { getStatus } from './status';

/** iOS discards notifications beyond 64. Android throws when an app has 500 alarms. */
const PENDING_LIMIT = Platform.OS === 'ios' ? 64 : 400;

/** Call once at launch, so that no response is missed. */
export function createNotifications(): Notifications {
  enableForegroundPresentation();
  const responses = collectResponses();
  let isRegistered = false;

  return {
    pendingLimit: PENDING_LIMIT,
    getStatus,

    async requestPermission() {
      await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return getStatus();
    },

    openExactAlarmSettings: () => openSettings('alarms'),

    async listPendingIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async schedule(request) {
      if (!isRegistered) {
        await registerChannelAndCategory();
        isRegistered = true;
      }
      if (hasTriggerExpired(request.trigger)) return;
      await ExpoNotifications.scheduleNotificationAsync(toRequestInput(request));
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

    async dismissRound(roundTime) {
      for (const notification of await ExpoNotifications.getPresentedNotificationsAsync()) {
        if (getRoundTime(notification) !== roundTime) continue;
        await ExpoNotifications.dismissNotificationAsync(notification.request.identifier);
      }
    },

    async cancelAll() {
      responses.clear();
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },

    subscribeToResponses: responses.subscribe,
  };
}
