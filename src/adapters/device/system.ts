import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { SystemServices } from '../../types/device';
import { keepScreenAwake } from './keepScreenAwake';

export const systemServices: SystemServices = {
  getAppVersion: () => Constants.expoConfig?.version ?? 'unknown',

  getRegion: () => getLocales()[0].regionCode,

  openAppSettings: () => Linking.openSettings(),

  keepScreenAwake,

  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplashScreen: () => SplashScreen.hide(),
};
