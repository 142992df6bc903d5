import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

const rootModule: { default: ExpoConfig } = requireTypeScript('../app.config.ts', __filename);

const config: ExpoConfig = {
  ...rootModule.default,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  web: { favicon: path.join(__dirname, '../assets/icon.png') },
  plugins: [],
};

export default config;
