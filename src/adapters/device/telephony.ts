import * as Sms from 'expo-sms';
import { Linking } from 'react-native';

import type { Telephony } from '../../types/device';
import { hasErrorCode } from './nativeErrors';

/** The code of `SMSPendingException`, which iOS throws while a composer is already open. */
const COMPOSER_ALREADY_OPEN = 'ERR_S_MS_PENDING';

export const telephony: Telephony = {
  async composeSms(phone, text) {
    if (!(await Sms.isAvailableAsync())) return 'unavailable';
    try {
      await Sms.sendSMSAsync(phone, text);
      return 'opened';
    } catch (error) {
      // The other rejections are a missing SMS app on Android and a failed send on iOS.
      return hasErrorCode(error, COMPOSER_ALREADY_OPEN) ? 'opened' : 'unavailable';
    }
  },

  async startCall(phone) {
    const url = `tel:${phone}`;
    try {
      await Linking.openURL(url);
      return 'opened';
    } catch {
      // iOS also rejects when the user cancels the system's call confirmation.
      return (await Linking.canOpenURL(url)) ? 'opened' : 'unavailable';
    }
  },
};
