import { createAuthGateway } from '../../src/adapters/firebase/authGateway';
import { createRemoteStore } from '../../src/adapters/firebase/remoteStore';
import type { NetworkMonitor } from '../../src/types/device';
import type { Platform } from '../../src/types/platform';
import { createBrowserConnection } from '../backend/emulatorConnection';
import { browserClock } from './clock';
import { browserDocuments } from './documents';
import { browserEmergencyShortcut, browserLifecycle } from './lifecycle';
import { createBrowserNotifications } from './notifications';
import { browserFeedback, browserSpeech, browserSystem } from './output';
import { browserPicker } from './picker';
import { browserStorage } from './storage';
import { browserAddressBook, browserDeviceLock, browserTelephony } from './systemScreens';

export const REDIRECT_PATH = '/sign-in';

const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), controller);
    window.addEventListener('offline', () => listener(false), controller);
    return () => controller.abort();
  },
};

export function createBrowserPlatform(): Platform {
  const connection = createBrowserConnection();
  return {
    clock: browserClock,
    createId: () => crypto.randomUUID(),
    storage: browserStorage,
    auth: createAuthGateway(connection, location.origin + REDIRECT_PATH),
    remote: createRemoteStore(connection),
    network: browserNetwork,
    lifecycle: browserLifecycle,
    deviceLock: browserDeviceLock,
    addressBook: browserAddressBook,
    telephony: browserTelephony,
    speech: browserSpeech,
    feedback: browserFeedback,
    documents: browserDocuments,
    notifications: createBrowserNotifications(),
    emergencyShortcut: browserEmergencyShortcut,
    system: browserSystem,
    picker: browserPicker,
  };
}
