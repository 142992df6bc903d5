import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { SystemServices } from '../../types/device';
import { ignoreFailure } from './nativeErrors';

export const systemServices: SystemServices = {
  getAppVersion: () => Constants.expoConfig?.version ?? 'unknown',

  getRegion: () => getLocales()[0].regionCode,

  openAppSettings: () => Linking.openSettings(),

  keepScreenAwake() {
    // Each caller has its own tag, so that it cannot release another caller's request.
    const tag = randomUUID();
    ignoreFailure(activateKeepAwakeAsync(tag));
    return () => ignoreFailure(deactivateKeepAwake(tag));
  },

  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplashScreen: () => SplashScreen.hide(),
};
