import { getDeviceState, updateDeviceState } from './deviceState';
import { visibilityStore } from './lifecycle';
import { reminderResponses } from './notifications';
import { deviceOutput } from './output';
import { browserStorage, storageUsage } from './storage';

/** Drives the simulated phone from a test or the browser console, as `window.phone`. */
export const phoneControls = {
  getState: getDeviceState,
  updateState: updateDeviceState,
  setVisibility: visibilityStore.setState,
  respondToReminder: reminderResponses.emit,
  output: deviceOutput,
  storage: browserStorage,
  storageUsage,
};

declare global {
  interface Window {
    phone: typeof phoneControls;
  }
}
