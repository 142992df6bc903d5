import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';

import type { NotificationStatus } from '../../../types/notifications';
import { REMINDER_CHANNEL_ID } from './presentation';

/** Android lets the user block one channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationStatus['permission']> {
  const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (status === ExpoNotifications.PermissionStatus.GRANTED) {
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  }
  // From Android 13, `status` is also "denied" before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function getExactAlarmStatus(): Promise<NotificationStatus['exactAlarms']> {
  if (Platform.OS !== 'android') return 'not-applicable';
  return (await canScheduleExactAlarms()) ? 'granted' : 'denied';
}

export async function getStatus(): Promise<NotificationStatus> {
  const [permission, exactAlarms] = await Promise.all([getPermission(), getExactAlarmStatus()]);
  return { permission, exactAlarms };
}
