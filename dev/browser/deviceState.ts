import type { ReminderRequest } from '../../src/domain/reminders/request';

/** The simulated phone. It is kept in localStorage, so it survives a reload. */
export interface DeviceState {
  /** Stops the clock at this instant; `null` follows the real time. */
  fixedTime: number | null;
  hasDeviceLock: boolean;
  hasSms: boolean;
  notificationPermission: 'granted' | 'denied' | 'undetermined';
  exactAlarms: 'granted' | 'denied' | 'not-applicable';
  pendingReminders: ReminderRequest[];
  isStorageFull: boolean;
  /** Read at launch. localStorage holds 5 MB, so a diary of several years needs IndexedDB. */
  usesIndexedDb: boolean;
}

export const DEVICE_STATE_KEY = 'preview/device';

const DEFAULT_STATE: DeviceState = {
  fixedTime: null,
  hasDeviceLock: true,
  hasSms: true,
  notificationPermission: 'undetermined',
  exactAlarms: 'not-applicable',
  pendingReminders: [],
  isStorageFull: false,
  usesIndexedDb: false,
};

let cachedState: DeviceState | undefined;

export function getDeviceState(): DeviceState {
  cachedState ??= {
    ...DEFAULT_STATE,
    ...(JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as Partial<DeviceState>),
  };
  return cachedState;
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  cachedState = { ...getDeviceState(), ...changes };
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(cachedState));
}
