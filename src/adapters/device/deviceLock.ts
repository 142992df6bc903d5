import * as LocalAuthentication from 'expo-local-authentication';

import type { DeviceLock } from '../../types/device';

const CANCELLED_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];
const UNAVAILABLE_ERRORS = ['not_enrolled', 'not_available', 'passcode_not_set'];

export const deviceLock: DeviceLock = {
  async isAvailable() {
    // `isEnrolledAsync` would overlook a device that has only a passcode.
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
    return securityLevel !== LocalAuthentication.SecurityLevel.NONE;
  },

  async authenticate(prompt) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: prompt,
      // Android would otherwise require a tap on a small button after face recognition.
      requireConfirmation: false,
    });
    if (result.success) return 'success';
    if (CANCELLED_ERRORS.includes(result.error)) return 'cancelled';
    return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'failed';
  },
};
