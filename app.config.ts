import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.daytide.diary';

const config: ExpoConfig = {
  name: 'Daytide',
  slug: 'daytide',
  version: '1.0.0',
  scheme: 'daytide',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, allowBackup: false },
};

export default config;
