import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

export const REMINDER_CHANNEL_ID = 'dose_reminders';
/** expo-notifications does not support ":" or "-" in a category identifier. */
export const ROUND_CATEGORY_ID = 'dose_round';
export const TAKEN_ACTION_ID = 'taken';
export const SNOOZE_ACTION_ID = 'snooze';

/** Without a handler, a reminder that fires while the app is open is discarded. */
export function enableForegroundPresentation(): void {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
}

export async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: 'Dose reminders',
      importance: ExpoNotifications.AndroidImportance.HIGH,
      enableVibrate: true,
      showBadge: false,
    });
  }

  // An action that does not open the app is lost when the app is not running.
  const options = { opensAppToForeground: true };
  await ExpoNotifications.setNotificationCategoryAsync(ROUND_CATEGORY_ID, [
    { identifier: TAKEN_ACTION_ID, buttonTitle: 'Taken', options },
    { identifier: SNOOZE_ACTION_ID, buttonTitle: 'Snooze', options },
  ]);
}
