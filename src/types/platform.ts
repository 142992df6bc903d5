import type { AuthGateway } from './auth';
import type { Clock } from './clock';
import type {
  AddressBook,
  AppLifecycle,
  DeviceLock,
  Documents,
  EmergencyShortcut,
  Feedback,
  NetworkMonitor,
  Speech,
  SystemPicker,
  SystemServices,
  Telephony,
} from './device';
import type { Notifications } from './notifications';
import type { RemoteStore } from './remote';
import type { KeyValueStore } from './storage';

/** Everything outside the app. An entry point builds it and passes it to the root component. */
export interface Platform {
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  storage: KeyValueStore;
  auth: AuthGateway;
  remote: RemoteStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  deviceLock: DeviceLock;
  addressBook: AddressBook;
  telephony: Telephony;
  speech: Speech;
  feedback: Feedback;
  documents: Documents;
  notifications: Notifications;
  emergencyShortcut: EmergencyShortcut;
  system: SystemServices;
  picker: SystemPicker;
}
