import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import type { Platform } from '../../types/platform';
import { addressBook } from './addressBook';
import { deviceLock } from './deviceLock';
import { documents } from './documents/documents';
import { createEmergencyShortcut } from './emergencyShortcut';
import { feedback } from './feedback';
import { appLifecycle } from './lifecycle';
import { ignoreFailure } from './nativeErrors';
import { createNetworkMonitor } from './network';
import { createNotifications } from './notifications/notifications';
import { systemPicker } from './picker';
import { speech } from './speech';
import { deviceStorage } from './storage';
import { systemServices } from './system';
import { telephony } from './telephony';
import { createZoneTrackingClock } from './zoneTrackingClock';

/**
 * Call once, before the first render. The splash screen then stays up until
 * `system.hideSplashScreen` is called.
 */
export function createDeviceServices(): Omit<Platform, 'auth' | 'remote'> {
  ignoreFailure(SplashScreen.preventAutoHideAsync());
  ignoreFailure(documents.removeTemporaryFiles());

  return {
    clock: createZoneTrackingClock(),
    createId: randomUUID,
    storage: deviceStorage,
    network: createNetworkMonitor(),
    lifecycle: appLifecycle,
    deviceLock,
    addressBook,
    telephony,
    speech,
    feedback,
    documents,
    notifications: createNotifications(),
    emergencyShortcut: createEmergencyShortcut(),
    system: systemServices,
    picker: systemPicker,
  };
}
